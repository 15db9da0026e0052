import { ENUMS } from "./generated/contract";

export const AVATAR_OPTIONS = {
  shape: ENUMS.AvatarShape,
  colour: ENUMS.AvatarColour,
  eyes: ENUMS.AvatarEyes,
  mouth: ENUMS.AvatarMouth,
};

/** Eyes and mouths that read as one expression. */
const EXPRESSIONS = [
  { eyes: "wide", mouth: "wavy" },
  { eyes: "wide", mouth: "open" },
  { eyes: "wide", mouth: "gritted" },
  { eyes: "tired", mouth: "frown" },
  { eyes: "tired", mouth: "wavy" },
  { eyes: "dots", mouth: "flat" },
  { eyes: "dots", mouth: "wavy" },
];

function pickRandom(values) {
  return values[Math.floor(Math.random() * values.length)];
}

export function createRandomAvatar() {
  return {
    shape: pickRandom(AVATAR_OPTIONS.shape),
    colour: pickRandom(AVATAR_OPTIONS.colour),
    ...pickRandom(EXPRESSIONS),
  };
}

/** Text equivalent of an avatar, for example "Apricot spiky shape with wide eyes and a wavy mouth". */
export function describeAvatar({ shape, colour, eyes, mouth }) {
  const article = mouth === "open" ? "an" : "a";
  return `${colour[0].toUpperCase()}${colour.slice(1)} ${shape} shape with ${eyes} eyes and ${article} ${mouth} mouth`;
}
