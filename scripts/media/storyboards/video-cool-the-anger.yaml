heading: Anger builds up
background: "#FCEBDD"
ground: "#F6D8C0"
sprites:
  rings: { type: rings, colour: sky, x: 480, y: 340, scale: 0.9 }
  thermometer: { type: thermometer, x: 110, level: 0.1, opacity: 1 }
  hero: { type: avatar, shape: block, colour: rose, face: [dots, flat], x: 350, scale: 2.4, opacity: 1 }
  night: { type: label, text: Bad night, width: 330, x: 720, y: 385 }
  lunch: { type: label, text: No lunch, width: 330, x: 720, y: 305 }
  comment: { type: label, text: That comment, width: 330, x: 720, y: 225, colour: apricot }
  face: { type: label, text: Hot face, width: 240, x: 680, y: 250 }
  jaw: { type: label, text: Tight jaw, width: 240, x: 680, y: 340 }
  pause: { type: label, text: I need ten minutes, width: 360, tail: -1, x: 730, y: 190 }
  event: { type: label, text: When you…, width: 280, tail: -1, x: 690, y: 170 }
  feeling: { type: label, text: I felt…, width: 280, tail: -1, x: 690, y: 270 }
  request: { type: label, text: I need…, width: 280, tail: -1, x: 690, y: 370 }
keyframes:
  - {
      at: [0, 2],
      set: { night: { opacity: 1 }, thermometer: { level: 0.4 }, hero: { face: [tired, flat], intensity: 3 } },
    }
  - {
      at: [0, 2],
      delaySeconds: 1.1,
      set: { lunch: { opacity: 1 }, thermometer: { level: 0.65 }, hero: { intensity: 6 } },
    }
  - at: [0, 2]
    delaySeconds: 2.3
    set: { comment: { opacity: 1 }, thermometer: { level: 0.9 }, hero: { face: [angry, frown], intensity: 9 } }
  - at: [1, 0]
    heading: Notice your signal
    set: { night: { opacity: 0 }, lunch: { opacity: 0 }, comment: { opacity: 0 }, hero: { tremor: 0.7 } }
  - { at: [1, 1], set: { face: { opacity: 1 } } }
  - { at: [1, 2], set: { jaw: { opacity: 1 }, hero: { face: [angry, wavy] } } }
  - at: [2, 0]
    heading: Step away
    set: { face: { opacity: 0 }, jaw: { opacity: 0 }, thermometer: { level: 1 }, hero: { intensity: 10, tremor: 1.2 } }
  - { at: [2, 1], transitionSeconds: 1.6, set: { hero: { x: 480, tremor: 0, intensity: 7, face: [angry, flat] } } }
  - { at: [2, 2], set: { pause: { opacity: 1 }, thermometer: { level: 0.8 } } }
  - {
      at: [3, 0],
      heading: Slow your body down,
      set: { pause: { opacity: 0 }, rings: { opacity: 1 }, hero: { face: [calm, flat] } },
    }
  - { at: [3, 1], transitionSeconds: 3.2, set: { hero: { scale: 2.75 }, rings: { scale: 1.35 } } }
  - at: [3, 2]
    transitionSeconds: 7
    set: { hero: { scale: 2.4, intensity: 0, face: [calm, open] }, rings: { scale: 0.85 }, thermometer: { level: 0.1 } }
  - { at: [4, 0], heading: Then say it, set: { rings: { opacity: 0 }, hero: { x: 350, face: [dots, flat] } } }
  - { at: [4, 0], delaySeconds: 1.6, set: { event: { opacity: 1 } } }
  - { at: [4, 0], delaySeconds: 2.8, set: { feeling: { opacity: 1 } } }
  - { at: [4, 0], delaySeconds: 4, set: { request: { opacity: 1 } } }
  - { at: [5, 0], heading: You’re the one in charge, set: { hero: { face: [dots, smile] } } }
  - { at: [5, 1], delaySeconds: 2, set: { hero: { face: [calm, smile], bounce: 5 } } }
