const path = require("node:path");

const { fonts, lightColours, radii } = require("./src/styles/tokens");

// ThemeProvider sets one CSS variable per colour token, so a class such as `bg-card` follows the colour scheme.
const colors = Object.fromEntries(Object.keys(lightColours).map((name) => [name, `var(--${name})`]));
const borderRadius = Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]));

module.exports = {
  content: [path.join(__dirname, "src/**/*.js")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: { borderRadius, fontFamily: fonts },
  },
};
