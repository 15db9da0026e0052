- slug: think-what-better-sleep-would-change
  title: Think what better sleep would change
  area: sleep
  xp: 10
- slug: list-what-keeps-you-up-at-night
  title: List what keeps you up at night
  area: sleep
  xp: 15
  activity: journal
- slug: compare-a-good-night-with-a-bad-one
  title: Compare a good night with a bad one
  area: sleep
  xp: 10
- slug: ask-if-a-worry-is-a-fact-or-a-guess
  title: Ask if a worry is a fact or a guess
  area: stress
  xp: 15
  activity: thought_check
- slug: name-the-worry-that-takes-most-room
  title: Name the worry that takes most room
  area: stress
  xp: 15
  activity: new_worry
- slug: sit-with-your-thoughts-for-two-minutes
  title: Sit with your thoughts for two minutes
  area: stress
  xp: 15
  activity: mindfulness
- slug: see-how-you-feel-after-ten-slow-breaths
  title: See how you feel after ten slow breaths
  area: stress
  xp: 10
  activity: breathing
- slug: weigh-up-the-good-and-bad-of-one-habit
  title: Weigh up the good and bad of one habit
  area: habits
  xp: 15
  activity: journal
- slug: guess-your-screen-time-then-check-it
  title: Guess your screen time, then check it
  area: habits
  xp: 10
- slug: log-your-mood-and-what-shaped-it
  title: Log your mood and what shaped it
  area: habits
  xp: 10
  activity: mood_check_in
- slug: think-of-one-person-you-could-talk-to
  title: Think of one person you could talk to
  area: social
  xp: 10
- slug: write-what-makes-a-good-friend
  title: Write what makes a good friend
  area: social
  xp: 15
  activity: journal
- slug: ask-someone-what-helps-on-a-bad-day
  title: Ask someone what helps on a bad day
  area: social
  xp: 20
- slug: remember-a-way-of-moving-you-enjoyed
  title: Remember a way of moving you enjoyed
  area: movement
  xp: 10
- slug: move-for-five-minutes-and-see-how-it-feels
  title: Move for five minutes and see how it feels
  area: movement
  xp: 15
- slug: spot-what-gets-in-the-way-of-going-out
  title: Spot what gets in the way of going out
  area: movement
  xp: 10
- slug: name-three-things-that-matter-to-you
  title: Name three things that matter to you
  area: other
  xp: 15
  activity: journal
- slug: picture-a-good-day-a-month-from-now
  title: Picture a good day, a month from now
  area: other
  xp: 10
- slug: find-out-what-counselling-is-like
  title: Find out what counselling is like
  area: other
  xp: 15
  activity: library
- slug: think-of-a-hard-thing-you-got-through
  title: Think of a hard thing you got through
  area: other
  xp: 10
