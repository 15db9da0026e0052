heading: Why your mind goes blank
background: "#EDDFF3"
ground: "#DCC8EA"
sprites:
  rings: { type: rings, colour: lilac, x: 480, y: 340, scale: 0.9 }
  page: { type: page, x: 650, lineCount: 5, opacity: 1 }
  alarm: { type: alarm, x: 130, y: 240 }
  hero: { type: avatar, shape: ghost, colour: sun, face: [dots, smile], x: 350, scale: 2.6, opacity: 1 }
  feet: { type: label, text: Feet, width: 330, x: 680, y: 185 }
  breath: { type: label, text: Breath, width: 330, x: 680, y: 275 }
  fact: { type: label, text: One thing I know, width: 330, x: 680, y: 365 }
keyframes:
  - { at: [0, 1], transitionSeconds: 2, set: { page: { lineCount: 0 } } }
  - { at: [0, 1], delaySeconds: 1.6, set: { hero: { face: [wide, open], intensity: 3 } } }
  - { at: [1, 0], heading: It’s a false alarm, set: { hero: { face: [wide, wavy], intensity: 6 } } }
  - { at: [1, 1], set: { alarm: { opacity: 1 }, hero: { intensity: 10, tremor: 0.8 } } }
  - { at: [2, 0], heading: It’s all still in there, set: { page: { lineCount: 5, opacity: 0.25 } } }
  - { at: [2, 2], transitionSeconds: 2, set: { alarm: { opacity: 0, scale: 0.4 }, page: { opacity: 0 } } }
  - at: [3, 0]
    heading: Feet on the floor
    set:
      { hero: { x: 480, tremor: 0, intensity: 7, face: [dots, flat] }, rings: { opacity: 1 }, page: { lineCount: 0 } }
  - at: [3, 1]
    heading: Breathe in
    transitionSeconds: 3.6
    set: { hero: { scale: 2.9, face: [calm, flat] }, rings: { scale: 1.35 } }
  - at: [3, 2]
    heading: And slowly out
    transitionSeconds: 6
    set: { hero: { scale: 2.5, intensity: 2, face: [calm, open] }, rings: { scale: 0.85 } }
  - at: [4, 0]
    heading: Start with one thing you know
    set: { hero: { x: 350, face: [dots, flat] }, rings: { opacity: 0 }, page: { opacity: 1 } }
  - { at: [4, 2], set: { page: { lineCount: 1 } } }
  - { at: [4, 3], transitionSeconds: 2.6, set: { page: { lineCount: 5 }, hero: { face: [dots, smile] } } }
  - { at: [5, 0], heading: Nervous and doing it anyway, set: { page: { opacity: 0 }, hero: { x: 290 } } }
  - { at: [5, 1], set: { feet: { opacity: 1 } } }
  - { at: [5, 1], delaySeconds: 0.6, set: { breath: { opacity: 1 } } }
  - { at: [5, 1], delaySeconds: 1.3, set: { fact: { opacity: 1 } } }
  - { at: [5, 2], set: { hero: { face: [calm, smile], bounce: 6, intensity: 0 } } }
