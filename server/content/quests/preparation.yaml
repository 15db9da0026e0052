- slug: pick-tonights-screens-off-time
  title: Pick tonight’s screens-off time
  area: sleep
  xp: 15
- slug: choose-a-charging-spot-away-from-your-bed
  title: Choose a charging spot away from your bed
  area: sleep
  xp: 15
- slug: plan-a-ten-minute-wind-down
  title: Plan a ten-minute wind-down
  area: sleep
  xp: 15
- slug: find-the-breathing-pattern-you-like-best
  title: Find the breathing pattern you like best
  area: stress
  xp: 15
  activity: breathing
- slug: split-one-big-job-into-three-small-steps
  title: Split one big job into three small steps
  area: stress
  xp: 15
- slug: practise-grounding-while-you-feel-okay
  title: Practise grounding while you feel okay
  area: stress
  xp: 15
  activity: grounding
- slug: book-ten-minutes-of-worry-time
  title: Book ten minutes of worry time
  area: stress
  xp: 15
- slug: set-one-small-goal-for-this-week
  title: Set one small goal for this week
  area: habits
  xp: 20
  activity: goals
- slug: write-one-if-this-then-that-plan
  title: Write one “if this, then that” plan
  area: habits
  xp: 15
  activity: journal
- slug: get-tomorrows-things-ready-tonight
  title: Get tomorrow’s things ready tonight
  area: habits
  xp: 15
- slug: message-someone-you-trust
  title: Message someone you trust
  area: social
  xp: 15
- slug: tell-someone-what-youre-working-on
  title: Tell someone what you’re working on
  area: social
  xp: 20
- slug: look-up-one-club-or-group-to-try
  title: Look up one club or group to try
  area: social
  xp: 15
- slug: choose-a-time-to-get-moving-this-week
  title: Choose a time to get moving this week
  area: movement
  xp: 10
- slug: pick-three-songs-to-move-to
  title: Pick three songs to move to
  area: movement
  xp: 10
- slug: ask-someone-to-join-you-for-fresh-air
  title: Ask someone to join you for fresh air
  area: movement
  xp: 20
- slug: add-one-thing-to-your-safety-plan
  title: Add one thing to your safety plan
  area: other
  xp: 20
  activity: safety_plan
- slug: save-something-helpful-for-later
  title: Save something helpful for later
  area: other
  xp: 10
  activity: library
- slug: draft-how-youd-ask-for-help
  title: Draft how you’d ask for help
  area: other
  xp: 15
  activity: journal
- slug: choose-a-treat-for-after-your-first-step
  title: Choose a treat for after your first step
  area: other
  xp: 10
