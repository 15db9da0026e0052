- slug: get-up-at-about-your-usual-time
  title: Get up at about your usual time
  area: sleep
  xp: 15
- slug: plan-how-to-reset-after-a-late-night
  title: Plan how to reset after a late night
  area: sleep
  xp: 15
- slug: keep-your-favourite-bit-of-winding-down
  title: Keep your favourite bit of winding down
  area: sleep
  xp: 15
- slug: breathe-slowly-even-if-today-is-fine
  title: Breathe slowly, even if today is fine
  area: stress
  xp: 15
  activity: breathing
- slug: write-down-your-early-signs-of-stress
  title: Write down your early signs of stress
  area: stress
  xp: 20
  activity: journal
- slug: try-a-slightly-longer-mindful-break
  title: Try a slightly longer mindful break
  area: stress
  xp: 20
  activity: mindfulness
- slug: take-a-fresh-look-at-an-old-thought
  title: Take a fresh look at an old thought
  area: stress
  xp: 20
  activity: thought_check
- slug: check-that-your-goals-still-fit
  title: Check that your goals still fit
  area: habits
  xp: 15
  activity: goals
- slug: restart-something-good-that-has-slipped
  title: Restart something good that has slipped
  area: habits
  xp: 20
- slug: log-your-mood-and-look-for-a-pattern
  title: Log your mood and look for a pattern
  area: habits
  xp: 15
  activity: mood_check_in
- slug: check-in-on-a-friend
  title: Check in on a friend
  area: social
  xp: 15
- slug: share-something-that-has-helped-you
  title: Share something that has helped you
  area: social
  xp: 20
- slug: plan-your-next-catch-up-with-someone
  title: Plan your next catch-up with someone
  area: social
  xp: 15
- slug: try-a-new-route-or-a-new-way-to-move
  title: Try a new route or a new way to move
  area: movement
  xp: 20
- slug: pick-a-rainy-day-way-to-stay-active
  title: Pick a rainy-day way to stay active
  area: movement
  xp: 15
- slug: move-or-rest-whichever-your-body-needs
  title: Move or rest, whichever your body needs
  area: movement
  xp: 15
- slug: check-your-safety-plan-is-up-to-date
  title: Check your safety plan is up to date
  area: other
  xp: 20
  activity: safety_plan
- slug: write-a-note-for-a-harder-day
  title: Write a note for a harder day
  area: other
  xp: 20
  activity: journal
- slug: name-one-thing-thats-easier-than-before
  title: Name one thing that’s easier than before
  area: other
  xp: 10
- slug: explore-a-topic-thats-new-to-you
  title: Explore a topic that’s new to you
  area: other
  xp: 15
  activity: library
