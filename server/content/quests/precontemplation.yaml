- slug: notice-how-rested-you-feel-today
  title: Notice how rested you feel today
  area: sleep
  xp: 10
- slug: spot-the-last-thing-you-do-before-sleep
  title: Spot the last thing you do before sleep
  area: sleep
  xp: 10
- slug: read-or-listen-to-something-about-sleep
  title: Read or listen to something about sleep
  area: sleep
  xp: 15
  activity: library
- slug: notice-when-you-first-feel-sleepy-tonight
  title: Notice when you first feel sleepy tonight
  area: sleep
  xp: 10
- slug: try-one-minute-of-slow-breathing
  title: Try one minute of slow breathing
  area: stress
  xp: 10
  activity: breathing
- slug: notice-where-your-body-feels-tense
  title: Notice where your body feels tense
  area: stress
  xp: 10
- slug: give-one-worry-a-face
  title: Give one worry a face
  area: stress
  xp: 15
  activity: new_worry
- slug: name-five-things-you-can-see
  title: Name five things you can see
  area: stress
  xp: 10
  activity: grounding
- slug: pick-the-face-that-fits-your-day
  title: Pick the face that fits your day
  area: habits
  xp: 10
  activity: mood_check_in
- slug: notice-how-you-feel-after-scrolling
  title: Notice how you feel after scrolling
  area: habits
  xp: 10
- slug: spot-what-you-do-when-youre-bored
  title: Spot what you do when you’re bored
  area: habits
  xp: 10
- slug: notice-who-is-easy-to-be-around
  title: Notice who is easy to be around
  area: social
  xp: 10
- slug: spot-someone-being-kind-today
  title: Spot someone being kind today
  area: social
  xp: 10
- slug: read-a-story-about-someone-your-age
  title: Read a story about someone your age
  area: social
  xp: 15
  activity: library
- slug: have-one-big-stretch
  title: Have one big stretch
  area: movement
  xp: 10
- slug: look-at-the-sky-for-a-minute
  title: Look at the sky for a minute
  area: movement
  xp: 10
- slug: notice-how-you-feel-after-moving-about
  title: Notice how you feel after moving about
  area: movement
  xp: 10
- slug: write-one-line-about-today
  title: Write one line about today
  area: other
  xp: 10
  activity: journal
- slug: listen-properly-to-a-song-you-love
  title: Listen properly to a song you love
  area: other
  xp: 10
- slug: try-a-quiz-just-out-of-curiosity
  title: Try a quiz, just out of curiosity
  area: other
  xp: 15
  activity: library
