import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field, roomSwitcher, tab, waitUntilStored } from './support/steps.js';

async function start(t) {
  const product = await startProduct(t);
  return { product, ana: await product.signUp('Ana') };
}

test('Acceptance check 1: a new user sees the empty Room list', async (t) => {
  const { product, ana } = await start(t);
  const page = await product.open(ana);
  await seeText(page, 'No rooms yet — create one or enter a code.');
  await page.waitForURL('/app/rooms');
  await assertAccessible(page);

  await button(page, 'My').click();
  await button(page, 'Sign out').waitFor();
});

test('Acceptance check 2: a room that ends before it starts is not saved', async (t) => {
  const { product, ana } = await start(t);
  const page = await product.open(ana, { now: '2027-04-10T09:00Z' });
  await button(page, 'Create room').click();
  await field(page, 'Room name').fill('Choir');
  await field(page, 'Goal').fill('Sing at the spring fair');
  await button(page, '2 weeks').click();
  await page.getByRole('button', { name: /^End date/ }).click();
  await page.getByTestId('day-2027-04-09').click();
  await button(page, 'Create room').click();
  await seeText(page, 'The end date must be on or after the start date.');
  await assertAccessible(page);
  assert.deepEqual(await ana.get('/rooms'), []);

  await button(page, '2 weeks').click();
  await button(page, 'Create room').click();
  await seeText(page, 'Ana joined the room');
  await seeText(page, 'D-13');
  await seeText(page, 'Get started');
  await assertAccessible(page);
  assert.deepEqual(
    (await ana.get('/rooms')).map(({ endDate }) => endDate),
    ['2027-04-23'],
  );

  await page.goBack();
  await page.getByTestId('room-card').waitFor();
});

test('leaving a half-written room asks first, by either way back', async (t) => {
  const { product, ana } = await start(t);
  const page = await product.open(ana);
  await button(page, 'Create room').click();
  await field(page, 'Room name').fill('Choir');
  await page.goBack();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Room name').inputValue(), 'Choir');
  await page.waitForURL('/app/new-room');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.waitForURL('/app/rooms');
});

test("editing a room keeps a teammate's edit of another field", async (t) => {
  const { product, ana } = await start(t);
  const ben = await product.signUp('Ben');
  const room = await createRoom([ana, ben]);
  const page = await product.open(ana);
  await button(page, 'Edit room').click();
  await field(page, 'Room name').fill('River study');
  await assertAccessible(page);
  await ben.patch(`/rooms/${room.id}`, { goal: 'Win the science fair' });
  await button(page, 'Save').click();
  await roomSwitcher(page, 'River study').waitFor();
  await seeText(page, 'Win the science fair');
});

test("the list counts days on the device's calendar, with ended rooms last", async (t) => {
  const { product, ana } = await start(t);
  for (const day of ['13', '20', '14', '15']) {
    await createRoom([ana], { startDate: '2027-03-01', endDate: `2027-03-${day}` });
  }
  // The clocks went forward there on the 14th, and in UTC it is the 16th already.
  const page = await product.open(ana, {
    timezoneId: 'America/New_York',
    now: '2027-03-16T02:00Z',
  });
  await seeText(page, 'Ended +2');
  assert.deepEqual(
    await page
      .getByTestId('room-card')
      .getByText(/^(D-|Ended \+)/)
      .allTextContents(),
    ['D-Day', 'D-5', 'Ended +1', 'Ended +2'],
  );
  await assertAccessible(page);
});

test("the list follows a teammate's work while it shows", async (t) => {
  const { product, ana } = await start(t);
  const room = await createRoom([ana]);
  const todo = await ana.post(`/rooms/${room.id}/todos`, { title: 'Read' });
  const page = await product.open(ana, { path: '/app/rooms', now: Date.now() });
  await seeText(page, '0%');
  await ana.patch(`/todos/${todo.id}`, { status: 'done' });
  await page.clock.fastForward(10_000);
  await seeText(page.getByTestId('room-card'), '100%');
});

test('the last room and its tab survive a reload, and the list returns when the room goes', async (t) => {
  const { product, ana } = await start(t);
  await createRoom([ana], { name: 'Choir' });
  const thesis = await createRoom([ana], { name: 'Thesis' });
  const page = await product.open(ana);
  await page.getByRole('button', { name: /^Choir/ }).click();
  await roomSwitcher(page, 'Choir').click();
  await assertAccessible(page);
  await page.getByRole('button', { name: /^Thesis/ }).click();
  await tab(page, 'To-dos').click();
  await page.waitForURL('/app/todos');
  await page.getByText('Get started').waitFor({ state: 'hidden' });
  await assertAccessible(page);
  await page.goBack();
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  await page.goForward();
  await waitUntilStored(page, `currentRoomId":"\\"${thesis.id}`);
  await page.reload();
  await page.getByRole('tab', { name: 'To-dos', selected: true }).waitFor();

  await page.goto('/app/no-such-page');
  await roomSwitcher(page, 'Thesis').waitFor();
  await page.getByRole('button', { name: 'Edit room' }).click();
  await ana.post(`/rooms/${thesis.id}/leave`, {});
  await page.waitForURL('/app/rooms');
  assert.equal(await page.getByTestId('room-card').count(), 1);
});
