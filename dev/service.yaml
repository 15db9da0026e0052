# Sample service configuration for development, open at all hours. docs/service-configuration.md describes each key.
name: Fretless Demo Counselling
# From the range that Ofcom reserves for drama, so that it never reaches anyone.
phone_number: 0808 157 0192
time_zone: Europe/London
opening_hours:
  monday: ["00:00-24:00"]
  tuesday: ["00:00-24:00"]
  wednesday: ["00:00-24:00"]
  thursday: ["00:00-24:00"]
  friday: ["00:00-24:00"]
  saturday: ["00:00-24:00"]
  sunday: ["00:00-24:00"]
closed_dates: []
minimum_age: 12
transcript_retention_days: 90
confidentiality_limits: >-
  What you say stays between you and our counselling team. If we think you or someone else is in serious danger, we
  may need to tell someone who can help. We will try to talk to you about it first.
escalation_steps:
  - Stay in the chat. Ask directly whether they are safe right now.
  - Ask where they are and whether someone they trust is nearby.
  - Tell the supervisor on duty.
  - If a life is in danger, call the emergency services, and tell the young person what you are doing.
  - Record what happened and what you did in the close note.
saved_replies:
  - title: Welcome
    body: Hi, I'm glad you got in touch. Take your time. What's going on for you today?
  - title: Still here
    body: I'm still here. There's no rush.
  - title: Check safety
    body: I want to check something important. Are you safe right now?
  - title: Handing over
    body: I need to pass our chat to another counsellor. They'll be able to read it, so you won't have to start again.
  - title: Wrapping up
    body: Before we finish, what's one small thing you could do for yourself after this chat?
