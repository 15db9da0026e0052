import { Dimensions } from "react-native";

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] *, input, textarea';
const SCALED_ATTRIBUTE = "data-font-scaled";
// In a row, a phone's text does not shrink unless a style says so, has no minimum width, and wraps at the row's width.
const SCALED_RULE = `:where([${SCALED_ATTRIBUTE}]) { flex-shrink: 0; min-width: 0; max-width: 100%; }
[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the props of the element's React ancestors. */
function getMaxMultiplier(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier) return multiplier;
  }
  return Infinity;
}

function scaleText(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  if (fontScale === 1) return;

  const baseStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of baseStyles) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const scaleLength = (length) => (length === "normal" ? length : `${parseFloat(length) * multiplier}px`);
    element.style.setProperty("--scaled-font-size", scaleLength(fontSize));
    element.style.setProperty("--scaled-line-height", scaleLength(lineHeight));
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }
}

/**
 * Returns `setFontScale(scale)`, which stands in for the phone's text size setting. As on a phone, it multiplies font
 * sizes and line heights up to each text's `maxFontSizeMultiplier`, and `useWindowDimensions` reports it.
 * Call it before the first render, so that its `Dimensions` listener precedes the app's.
 */
export function createFontScaleSetter() {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleText(fontScale));
  document.head.appendChild(document.createElement("style")).textContent = SCALED_RULE;
  Dimensions.addEventListener("change", (dimensions) => (dimensions.window.fontScale = fontScale));

  return function setFontScale(scale) {
    fontScale = scale;
    if (scale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleText(scale);
    window.visualViewport.dispatchEvent(new Event("resize"));
  };
}
