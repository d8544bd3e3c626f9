import assert from 'node:assert/strict';
import { AxeBuilder } from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'option', 'slider', 'switch', 'tab'];
const CONTROLS = `a, button, input, textarea, ${CONTROL_ROLES.map((role) => `[role=${role}]`)}`;
const LEAST_TARGET = 44;
const LONG_PRESS_MS = 900;
// React Native animates in JavaScript, where Playwright cannot tell that it has finished.
const SETTLE_MS = 400;

export const longPress = (locator) => locator.click({ delay: LONG_PRESS_MS });

/** Waits for text that a person can see; screens further down the stack stay in the page. */
export const seeText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

/** The controls in reach that are too small for a thumb. axe asks for only 24 points. */
function smallTargets(page) {
  return page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls.flatMap((control) => {
        const { offsetWidth: width, offsetHeight: height, ariaLabel, textContent } = control;
        const isInReach =
          control.checkVisibility({ visibilityProperty: true }) &&
          !control.closest('[aria-hidden=true]');
        const isSmall = isInReach && Math.min(width, height) < least;
        return isSmall ? `target of ${width}×${height}: ${ariaLabel ?? textContent}` : [];
      }),
    LEAST_TARGET,
  );
}

/** axe's WCAG 2.2 AA rules, and a target of 44 points for every control. */
export async function assertAccessible(page) {
  await page.waitForTimeout(SETTLE_MS);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
  const faults = violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id}: ${help}: ${html}`),
  );
  assert.deepEqual([...faults, ...(await smallTargets(page))], []);
}
