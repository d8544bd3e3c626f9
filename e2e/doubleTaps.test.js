import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHONE, SMALL_PHONE } from './support/browser.js';
import { button, checkbox, choose, field, tab } from './support/steps.js';
import { startTeam } from './support/team.js';

const stopClock = async (page) => page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

/** Two taps a little apart, as a thumb makes them. The clock stands still, however busy we are. */
async function doubleTap(control, afterFirst, tap) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width * 0.7, y + height / 2];
  await stopClock(page);
  await tap(...spot);
  await page.clock.runFor(250);
  await afterFirst();
  const hit = await page.evaluate(
    (at) => globalThis.document.elementFromPoint(...at).dataset.testid,
    spot,
  );
  assert.equal(hit, 'tap-cover');
  await tap(spot[0] + 8, spot[1] - 8);
  await page.clock.resume();
  await page.getByTestId('tap-cover').first().waitFor({ state: 'detached' });
}

for (const [viewport, hasTouch] of [
  [PHONE, true],
  [SMALL_PHONE, false],
]) {
  test(`a second tap lands on nothing that the first uncovered, ${viewport.width} wide`, async (t) => {
    const { product, ana, room } = await startTeam(t, () => [{ title: 'Pack' }]);
    const page = await product.open(ana, { path: '/app/my', viewport, hasTouch, now: Date.now() });
    const tap = (x, y) => (hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
    const dialog = page.getByRole('dialog');

    for (const name of [/^Leave room/, 'Delete account']) {
      await doubleTap(button(page, name), () => dialog.waitFor(), tap);
      await choose(page, 'Cancel');
    }
    assert.equal((await ana.get(`/rooms/${room.id}`)).members.length, 2);

    await tab(page, 'Calendar').click();
    await doubleTap(button(page, 'Add event').first(), () => dialog.waitFor(), tap);
    await field(page, 'Title').fill('Trip');
    await doubleTap(button(dialog, 'Save'), () => dialog.waitFor({ state: 'detached' }), tap);
    assert.equal(await tab(page, 'Calendar').getAttribute('aria-selected'), 'true');

    await tab(page, 'To-dos').click();
    await doubleTap(button(page, /^Pack/), () => field(page, 'Memo').waitFor(), tap);
    await doubleTap(button(page, 'Back'), () => button(page, 'All rooms').waitFor(), tap);
    assert.equal(new URL(page.url()).pathname, '/app/todos');
  });
}

test('taps elsewhere, and on a control that stays, go through at once', async (t) => {
  const { product, ana } = await startTeam(t, () => [{ title: 'Pack' }]);
  const page = await product.open(ana, { path: '/app/todos', now: Date.now() });
  await checkbox(page, /Pack/).click();
  assert.equal(await page.getByTestId('tap-cover').count(), 0);

  await stopClock(page);
  await tab(page, 'My').click();
  await tab(page, 'Calendar').click();
  assert.equal(await tab(page, 'Calendar').getAttribute('aria-selected'), 'true');
});
