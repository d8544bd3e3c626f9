import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../server/areas/nudges/testTeam.js';
import { createRoom } from '../server/testing/people.js';
import { seeText } from './support/page.js';
import { startProduct } from './support/product.js';

const TOAST = 'Ana nudged you · Biology project';
const receivedCard = (page) => page.getByTestId('received-nudges');

async function openTab(page) {
  const tab = await page.context().newPage();
  const streaming = tab.waitForResponse(/\/me\/feed/);
  await tab.goto('/');
  await streaming;
  return tab;
}

test('two tabs both show the card, one shows the push, and the last one takes over', async (t) => {
  const product = await startProduct(t);
  const { ben, cy, nudge } = await startTeam(product);
  const first = await product.open(ben);
  await first.getByTestId('member-row').waitFor();
  const second = await openTab(first);

  await nudge();
  await seeText(second, TOAST);
  await Promise.all([first, second].map((tab) => receivedCard(tab).waitFor()));
  assert.equal(await first.getByText(TOAST).count(), 0);

  await second.close();
  await nudge({}, cy);
  await seeText(first, 'Cy nudged you · Biology project');
});

test('a page without Web Locks still gets its nudges', async (t) => {
  const product = await startProduct(t);
  const { ben, nudge } = await startTeam(product);
  const blank = await product.open(ben, { path: '/health' });
  await blank.context().addInitScript('delete Navigator.prototype.locks');
  const page = await openTab(blank);
  await nudge();
  await seeText(page, TOAST);
  await receivedCard(page).waitFor();
});

// Headless Chromium has no tray and never hides a tab.
const HIDE_WITH_TRAY = `
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title) { raised.push(Object.assign(this, { title })); }
    close() {}
  };
  window.setVisibility = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  setVisibility('hidden');`;

test("a hidden tab uses the browser's notifications, and a click opens the room", async (t) => {
  const product = await startProduct(t);
  const { ben, nudge } = await startTeam(product);
  const other = await createRoom([ben], { name: 'Choir' });
  const page = await product.open(ben, { path: `/app/rooms/${other.id}` });
  await page.getByTestId('member-row').waitFor();
  await page.evaluate(HIDE_WITH_TRAY);

  await nudge();
  await page.getByRole('img', { name: 'A nudge is waiting in another room' }).waitFor();
  await page.evaluate("setVisibility('visible'); raised[0].onclick()");
  await receivedCard(page).waitFor();
  assert.deepEqual(await page.evaluate('raised.map(({ title }) => title)'), [TOAST]);
  assert.equal(await page.getByText(TOAST).count(), 0);
});
