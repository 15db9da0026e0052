heading: How worries grow and shrink
background: "#DFF3FA"
ground: "#C3E5F1"
sprites:
  stairs: { type: stairs, x: 450 }
  worry: { type: avatar, shape: spiky, colour: apricot, face: [wide, wavy], x: 170, scale: 0.2, intensity: 2, phase: 1 }
  hero: { type: avatar, shape: blob, colour: mint, face: [dots, smile], x: 480, scale: 1.7, opacity: 1 }
  warning: { type: label, text: Stay quiet!, width: 240, tail: -1, x: 330, y: 235 }
  hello: { type: label, text: Hello, width: 150, tail: 1, x: 450, y: 205 }
  question: { type: label, text: Can I ask…?, width: 240, tail: 1, x: 550, y: 165 }
  idea: { type: label, text: I’ve got an idea, width: 300, tail: 1, x: 620, y: 150 }
keyframes:
  - { at: [0, 0], set: { worry: { opacity: 1, scale: 1.2, x: 250 }, hero: { face: [dots, flat] } } }
  - {
      at: [1, 0],
      heading: Avoiding feels good at first,
      set: { warning: { opacity: 1 }, hero: { face: [wide, wavy] } },
    }
  - { at: [1, 1], set: { warning: { opacity: 0 }, hero: { face: [calm, smile], x: 560 } } }
  - {
      at: [2, 0],
      heading: But it feeds the worry,
      set: { worry: { scale: 1.8, intensity: 5 }, hero: { face: [dots, flat] } },
    }
  - { at: [2, 1], set: { worry: { scale: 2.3, intensity: 7, x: 300 }, hero: { x: 630, scale: 1.5 } } }
  - at: [2, 1]
    delaySeconds: 1.8
    set: { worry: { scale: 2.8, intensity: 10, x: 380 }, hero: { x: 720, scale: 1.3, face: [wide, frown] } }
  - at: [3, 0]
    heading: Take one small step
    transitionSeconds: 1.6
    set: { worry: { x: 160, scale: 2.6 }, hero: { x: 375, scale: 1.6, face: [dots, flat] } }
  - { at: [3, 1], set: { stairs: { opacity: 1 } } }
  - {
      at: [3, 2],
      transitionSeconds: 0.5,
      set: { hero: { x: 522, y: 396, face: [dots, smile] }, hello: { opacity: 1 } },
    }
  - at: [3, 3]
    transitionSeconds: 0.5
    set: { hero: { x: 672, y: 352 }, hello: { opacity: 0 }, question: { opacity: 1 }, worry: { x: 220 } }
  - at: [3, 4]
    transitionSeconds: 0.5
    set: { hero: { x: 825, y: 308 }, question: { opacity: 0 }, idea: { opacity: 1 }, worry: { x: 280 } }
  - { at: [4, 0], heading: You can handle it, set: { idea: { opacity: 0 }, worry: { face: [dots, open] } } }
  - { at: [4, 1], set: { hero: { face: [calm, smile], bounce: 8 } } }
  - { at: [4, 2], transitionSeconds: 2.2, set: { worry: { scale: 1, intensity: 2, x: 370 } } }
  - { at: [5, 0], heading: You choose where you go, set: { hero: { bounce: 0, face: [dots, smile] } } }
  - { at: [5, 1], transitionSeconds: 0.5, set: { worry: { x: 470, y: 396, bounce: 14, face: [dots, flat] } } }
  - { at: [5, 1], delaySeconds: 0.6, set: { worry: { x: 550 } } }
  - { at: [5, 1], delaySeconds: 1.5, transitionSeconds: 0.5, set: { worry: { x: 680, y: 352 } } }
  - {
      at: [5, 2],
      heading: What’s your first small step?,
      set: { worry: { bounce: 0, intensity: 0, face: [calm, smile] } },
    }
