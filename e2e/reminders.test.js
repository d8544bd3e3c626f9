import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, checkbox, choose } from './support/steps.js';

const TODAY = '2077-03-22';

// Headless Chromium has no tray.
const WITH_TRAY = `
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { raised.push(Object.assign(this, { title, body })); }
    close() {}
  };`;

async function openTab(context, path) {
  const tab = await context.newPage();
  const streaming = tab.waitForResponse(/\/me\/feed/);
  await tab.goto(path);
  await streaming;
  return tab;
}

test('one open tab reminds at the chosen time, and a click opens Today', async (t) => {
  const product = await startProduct(t);
  const ana = await product.signUp('Ana');
  const room = await createRoom([ana], { startDate: TODAY, endDate: '2077-04-30' });
  await ana.post(`/rooms/${room.id}/todos`, { title: 'Read', dueDate: TODAY, assigneeId: ana.id });
  const context = (await product.open(ana, { path: '/health', timezoneId: 'UTC' })).context();
  await context.addInitScript(WITH_TRAY);
  await context.clock.install({ time: `${TODAY}T08:00Z` });
  const other = await openTab(context, '/app/home');
  await checkbox(other, 'Read').waitFor();
  const page = await openTab(context, '/app/reminders');
  await seeText(page, 'In a browser, reminders come only while Goal Rooms is open in a tab.');
  await assertAccessible(page);

  await button(page, 'Morning time: 09:00').click();
  await page.getByRole('listbox', { name: 'Hour' }).press('ArrowDown');
  await choose(page, 'Confirm');
  await button(page, 'Morning time: 10:00').waitFor();
  const raisedIn = (tab) => tab.evaluate('raised.map(({ title, body }) => `${title}: ${body}`)');
  await context.clock.fastForward('01:30:00');
  assert.deepEqual(await raisedIn(page), []);
  await context.clock.fastForward('00:31:00');
  await page.waitForFunction('raised.length > 0');

  assert.deepEqual(await raisedIn(page), ['Your day · Biology project: Planned for today: Read']);
  assert.deepEqual(await raisedIn(other), []);
  await page.evaluate('raised[0].onclick()');
  await checkbox(page, 'Read').waitFor();
});
