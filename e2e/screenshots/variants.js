const { resolveFromRoot } = require("../../dev/stack/paths");
const { SetupError } = require("../../dev/stack/SetupError");

const OUTPUT_DIRECTORY = resolveFromRoot("build/screenshots");

const VIEWPORTS = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
  tall: { width: 390, height: 1700 },
  large: { width: 320, height: 568 },
};

const FONT_SCALES = { large: 2 };
const OPT_IN_SIZES = ["tall", "large"];

const VARIANTS = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  ["light", "dark"].map((colorScheme) => ({
    name: `${colorScheme}-${size}`,
    colorScheme,
    size,
    viewport,
    fontScale: FONT_SCALES[size] ?? 1,
  })),
);

/**
 * Returns the variants that a comma-separated `selector` names: whole names, colour schemes or sizes.
 * The tall size, which shows scrolled content, and the large size, with 200% text, are included only when named.
 */
function selectVariants(selector) {
  const terms = (selector || "light,dark").split(",").map((term) => term.trim().toLowerCase());
  const isMatch = ({ name, colorScheme, size }, term) =>
    term === name || term === size || (term === colorScheme && !OPT_IN_SIZES.includes(size));
  const unknownTerm = terms.find((term) => !VARIANTS.some((variant) => isMatch(variant, term)));
  if (unknownTerm !== undefined) {
    throw new SetupError(
      `Unknown variant "${unknownTerm}". Use light, dark, ${Object.keys(VIEWPORTS).join(", ")} or a pair such as dark-320.`,
    );
  }
  return VARIANTS.filter((variant) => terms.some((term) => isMatch(variant, term)));
}

module.exports = { OUTPUT_DIRECTORY, selectVariants };
