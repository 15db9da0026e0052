import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { waitForStableRender } from "./rendering";

const MIN_TARGET_SIZE = 44;
const FAILING_IMPACTS = ["serious", "critical"];
const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch", "slider", "menuitem"];
const CONTROL_SELECTOR = [
  "a[href]",
  "button",
  "input",
  "textarea",
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();
/** These rules concern the Tab key in a browser, which has no counterpart in the phone app. */
const KEYBOARD_RULES = ["aria-hidden-focus", "scrollable-region-focusable"];

async function listViolations(axeBuilder) {
  // Legacy mode saves a second page for each scan. It only lacks cross-origin frames, and the app has none.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html.slice(0, 300)}`),
    );
}

function listSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility({ visibilityProperty: true }) && !control.closest("[aria-hidden=true], [inert]"),
        )
        // WCAG exempts a link inside a sentence.
        .filter((control) => getComputedStyle(control).display !== "inline")
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `target-size: "${control.ariaLabel ?? control.textContent}" is ${control.offsetWidth}x${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Fails the test, after it ends, on a serious axe violation or a small touch target. Contrast is checked in both themes. */
export async function checkAccessibility(page, name) {
  await waitForStableRender(page);
  const problems = [
    ...(await listViolations(new AxeBuilder({ page }).disableRules(KEYBOARD_RULES))),
    ...(await listSmallTargets(page)),
  ];

  await page.emulateMedia({ colorScheme: "dark" });
  await waitForStableRender(page);
  const darkProblems = await listViolations(new AxeBuilder({ page }).withRules("color-contrast"));
  await page.emulateMedia({ colorScheme: "light" });

  expect
    .soft([...problems, ...darkProblems.map((problem) => `dark ${problem}`)], `accessibility of "${name}"`)
    .toEqual([]);
}
