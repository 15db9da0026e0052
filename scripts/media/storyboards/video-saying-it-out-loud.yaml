heading: Saying it out loud
background: "#E3F4EC"
ground: "#C6E7D6"
sprites:
  sun: { type: sun, x: 520, y: 200 }
  cloud: { type: rainCloud, x: 300, y: 185, rainOpacity: 1, fallHeight: 70, opacity: 1 }
  hero: { type: avatar, shape: drop, colour: sky, face: [tired, frown], x: 300, scale: 2.1, opacity: 1 }
  friend: { type: avatar, shape: cloud, colour: lilac, face: [dots, smile], x: 1100, scale: 2.1, opacity: 1, phase: 2 }
  fine: { type: label, text: I’m fine, width: 190, tail: -1, x: 500, y: 270 }
  doubt: { type: label, text: Is it bad enough?, width: 340, x: 660, y: 230 }
  burden: { type: label, text: Am I a bother?, width: 340, x: 660, y: 320 }
  opener: { type: label, text: I’m not doing so well, width: 400, tail: -1, x: 620, y: 200 }
  question: { type: label, text: Can we talk?, width: 260, tail: -1, x: 540, y: 230 }
  reply: { type: label, text: I’m glad you told me, width: 390, tail: 1, x: 610, y: 200, colour: sun }
keyframes:
  - { at: [0, 1], delaySeconds: 1.4, set: { fine: { opacity: 1 }, hero: { face: [tired, smile] } } }
  - { at: [1, 0], set: { fine: { opacity: 0 }, doubt: { opacity: 1 }, hero: { face: [wide, wavy] } } }
  - { at: [1, 1], set: { burden: { opacity: 1 } } }
  - at: [1, 2]
    heading: If it matters to you, it’s enough
    transitionSeconds: 1.6
    set: { doubt: { opacity: 0, y: 190 }, burden: { opacity: 0, y: 280 }, hero: { face: [dots, flat] } }
  - { at: [2, 0], heading: Pick one person, transitionSeconds: 2.4, set: { friend: { x: 740, bounce: 8 } } }
  - { at: [2, 1], set: { friend: { bounce: 0 } } }
  - { at: [3, 0], heading: Just the first sentence, set: { hero: { face: [wide, flat] } } }
  - {
      at: [3, 2],
      transitionSeconds: 0.4,
      set: { opener: { opacity: 1 }, hero: { face: [dots, open] }, friend: { face: [dots, flat] } },
    }
  - { at: [3, 3], transitionSeconds: 0.4, set: { opener: { opacity: 0 }, question: { opacity: 1 } } }
  - { at: [3, 4], set: { hero: { face: [dots, wavy] } } }
  - { at: [4, 0], heading: You’re right to ask, set: { question: { opacity: 0 } } }
  - { at: [4, 2], set: { reply: { opacity: 1 }, friend: { face: [calm, smile] }, hero: { face: [dots, flat] } } }
  - { at: [5, 0], delaySeconds: 0.6, heading: It’s easier with company, set: { reply: { opacity: 0 } } }
  - at: [5, 0]
    delaySeconds: 1
    transitionSeconds: 2.6
    set: { hero: { x: 390 }, friend: { x: 570 }, cloud: { x: 420, y: 205, scale: 0.8, rainOpacity: 0.4 } }
  - { at: [5, 1], transitionSeconds: 2, set: { sun: { opacity: 1 }, hero: { face: [calm, smile] } } }
  - { at: [5, 2], heading: Can’t wait? Tap “Need help now” }
