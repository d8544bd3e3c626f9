import assert from 'node:assert/strict';
import { AxeBuilder } from '@axe-core/playwright';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The themes differ only in colour, so the second one needs only these.
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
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

async function faultsOf(axe, scheme) {
  // The legacy mode opens no second page, which only frames from other sites need.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id} (${scheme}): ${help}: ${html}`),
  );
}

/** Changes the system's theme, and waits until the page is drawn in it. */
export async function setSystemScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // A frame tells the page of the change, and React draws it before the frame's observers run.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.body);
      }),
  );
}

/** axe's WCAG 2.2 AA rules in both themes, and a target of 44 points for every control. */
export async function assertAccessible(page) {
  await page.waitForTimeout(SETTLE_MS);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [own, other] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  const axe = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  const faults = await faultsOf(axe().withTags(WCAG_AA), own);
  await setSystemScheme(page, other);
  faults.push(...(await faultsOf(axe().withRules(COLOUR_RULES), other)));
  await setSystemScheme(page, own);
  assert.deepEqual([...faults, ...(await smallTargets(page))], []);
}
