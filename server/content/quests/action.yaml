- slug: put-screens-away-30-minutes-before-bed
  title: Put screens away 30 minutes before bed
  area: sleep
  xp: 20
- slug: get-some-daylight-soon-after-waking
  title: Get some daylight soon after waking
  area: sleep
  xp: 15
- slug: swap-a-late-caffeine-drink-for-water
  title: Swap a late caffeine drink for water
  area: sleep
  xp: 15
- slug: breathe-slowly-before-bed
  title: Breathe slowly before bed
  area: sleep
  xp: 15
  activity: breathing
- slug: check-one-unhelpful-thought
  title: Check one unhelpful thought
  area: stress
  xp: 20
  activity: thought_check
- slug: take-five-mindful-minutes
  title: Take five mindful minutes
  area: stress
  xp: 20
  activity: mindfulness
- slug: do-one-small-thing-youve-been-avoiding
  title: Do one small thing you’ve been avoiding
  area: stress
  xp: 25
- slug: pause-and-ground-yourself-mid-day
  title: Pause and ground yourself mid-day
  area: stress
  xp: 15
  activity: grounding
- slug: take-one-step-towards-a-goal
  title: Take one step towards a goal
  area: habits
  xp: 20
  activity: goals
- slug: swap-ten-minutes-of-scrolling-for-a-hobby
  title: Swap ten minutes of scrolling for a hobby
  area: habits
  xp: 20
- slug: mute-one-account-that-brings-you-down
  title: Mute one account that brings you down
  area: habits
  xp: 15
- slug: start-a-conversation
  title: Start a conversation
  area: social
  xp: 20
- slug: invite-someone-to-do-something
  title: Invite someone to do something
  area: social
  xp: 25
- slug: thank-someone-and-tell-them-why
  title: Thank someone and tell them why
  area: social
  xp: 15
- slug: walk-or-wheel-for-ten-minutes
  title: Walk or wheel for ten minutes
  area: movement
  xp: 20
- slug: dance-to-one-whole-song
  title: Dance to one whole song
  area: movement
  xp: 15
- slug: stretch-on-your-next-break
  title: Stretch on your next break
  area: movement
  xp: 15
- slug: write-down-one-effort-youre-proud-of
  title: Write down one effort you’re proud of
  area: other
  xp: 15
  activity: journal
- slug: make-something-however-rough
  title: Make something, however rough
  area: other
  xp: 20
- slug: reward-yourself-for-trying
  title: Reward yourself for trying
  area: other
  xp: 10
