import { PASSWORD } from '../../server/testing/people.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const roomSwitcher = (page, roomName) => button(page, `${roomName}, switch room`);

/** Presses a button of the open sheet or dialog. */
export const choose = (page, name) => button(page.getByRole('dialog'), name).click();

export async function signIn(page, { email }, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Waits until the device has stored this text, so that a restart will find it. */
export function waitUntilStored(page, text) {
  return page.waitForFunction(
    (wanted) => JSON.stringify(globalThis.localStorage).includes(wanted),
    text,
  );
}

/** Starts counting a page's taps, and gives the function that reads the count. */
export async function countTaps(page) {
  const count = await page.evaluateHandle(() => {
    const taps = { soFar: 0 };
    globalThis.addEventListener('pointerdown', () => (taps.soFar += 1), { capture: true });
    return taps;
  });
  return () => count.evaluate(({ soFar }) => soFar);
}
