import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, HOUR_MS } from '../core/dates.js';
import { inboxOf, startTeam } from '../server/areas/nudges/testTeam.js';
import { assertAccessible, longPress, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, tab } from './support/steps.js';

const receivedCard = (page) => page.getByTestId('received-nudges');

async function openSheetFor(page, name) {
  await longPress(page.getByTestId('member-row').getByRole('button', { name }));
  return page.getByRole('dialog', { name: `Nudge ${name}` });
}

async function start(t) {
  const product = await startProduct(t);
  const open = (person, options) => product.open(person, { now: product.app.now(), ...options });
  const inDays = (days) => addDays(product.app.now().slice(0, 10), days);
  return { ...(await startTeam(product)), clock: product.clock, open, inDays };
}

test('Acceptance check 9: a second nudge within 6 hours is refused, with no push', async (t) => {
  const { ana, ben, clock, open, nudge } = await start(t);
  await nudge();
  const pushes = await inboxOf(ben);
  clock.advance(HOUR_MS);

  const page = await open(ana);
  const sheet = await openSheetFor(page, 'Ben');
  await sheet.getByText(/You nudged Ben lately. You can nudge again/).waitFor();
  await button(sheet, 'Send nudge').click();
  await seeText(sheet, 'Already nudged recently.');
  assert.equal(pushes.length, 1);
  assert.deepEqual(await inboxOf(ben), pushes);
  await assertAccessible(page);

  clock.advance(5 * HOUR_MS);
  await button(sheet, 'Send nudge').click();
  await seeText(page, 'Nudge sent to Ben');
  assert.equal((await inboxOf(ben)).length, 2);
});

test('quiet, suggested, nudged, Need help, taken over, done', async (t) => {
  const { ana, ben, clock, open, inDays, addTodo } = await start(t);
  await addTodo('Draw the map', { dueDate: inDays(1) });
  await addTodo('Count the fish', { dueDate: inDays(2) });
  clock.advance(4 * DAY_MS + HOUR_MS);
  const [anas, bens] = [await open(ana), await open(ben)];

  await button(anas, 'Not now').click();
  await seeText(
    anas.getByTestId('nudge-suggestion'),
    '2 to-dos are overdue. No activity for 4 days.',
  );
  await button(anas, 'Nudge Ben').click();
  await seeText(anas.getByRole('dialog'), 'Draw the map');
  await button(anas, 'Send nudge').click();
  const sent = anas.getByTestId('sent-nudge');
  await seeText(sent, 'You nudged Ben');
  assert.equal(await anas.getByTestId('nudge-suggestion').count(), 0);

  await seeText(bens.getByRole('alert'), 'Ana nudged you · Biology project');
  await seeText(receivedCard(bens), 'How is it going? No pressure, just checking in.');
  await assertAccessible(bens);
  await button(bens, 'Need help').click();
  await bens.getByRole('dialog').getByText('Draw the map').click();
  await seeText(bens, '“Draw the map” is marked as needing help.');
  await button(bens, 'Change').click();
  await bens.getByRole('dialog').getByText('Count the fish').click();

  await seeText(sent, 'Ben could use a hand');
  await seeText(sent, 'Count the fish');
  await assertAccessible(anas);
  await anas.goto(`/app/team/${ben.id}`);
  await button(anas, 'Take this one').click();
  await anas.goto('/app/todos');
  await anas.getByRole('checkbox', { name: /Count the fish/ }).waitFor();
  await anas.getByRole('tab', { name: 'Home' }).click();
  await seeText(sent, 'You took it over');
  await anas.getByRole('tab', { name: 'To-dos' }).click();
  await anas.getByRole('checkbox', { name: /Count the fish/ }).click();
  await anas.getByRole('tab', { name: 'Home' }).click();
  await seeText(sent, 'You got it done');
  await bens.getByText(/finished “Count the fish”/).waitFor();
  assert.equal(await receivedCard(bens).count(), 0);
});

test('own words are kept through an error and offline, and arrive as text', async (t) => {
  const { ana, ben, cy, open, addTodo, nudge } = await start(t);
  await addTodo('Draw the map');
  await nudge({}, cy);
  const page = await open(ana);
  await longPress(page.getByTestId('member-row').getByRole('button', { name: 'Ana' }));
  assert.equal(await page.getByRole('dialog', { name: /Nudge/ }).count(), 0);
  await page.reload();

  const sheet = await openSheetFor(page, 'Ben');
  await seeText(sheet, 'Cy nudged Ben just now.');
  await button(sheet, 'My own words').click();
  await button(sheet, 'Send nudge').click();
  await seeText(sheet, 'Write a few words, or pick a message above.');
  await sheet.getByLabel('Your message').fill('가'.repeat(101));
  await seeText(sheet, 'Use 100 characters or fewer.');
  await assertAccessible(page);
  const message = '<b>화이팅</b> 💪';
  await sheet.getByLabel('Your message').fill(message);
  await sheet.getByRole('button', { name: /^About a to-do/ }).click();
  await button(page.getByRole('dialog', { name: /which/ }), 'Draw the map').click();

  await page.context().setOffline(true);
  await button(sheet, 'Send nudge').click();
  await sheet.getByText(/This needs a connection/).waitFor();
  await page.context().setOffline(false);
  assert.equal((await inboxOf(ben)).length, 1);
  await button(sheet, 'Send nudge').click();
  await seeText(page, 'Nudge sent to Ben');

  const bens = await open(ben);
  await seeText(receivedCard(bens), 'Ana and Cy nudged you');
  await seeText(receivedCard(bens), message);
  await bens.getByText('2 new notifications').click();
  await bens.getByRole('dialog').getByText(message).click();
  await seeText(receivedCard(bens), 'Draw the map');
});

test('Away stops a person counting as quiet, and ends on their own page', async (t) => {
  const { ana, ben, cy, clock, open, inDays, addTodo, nudge } = await start(t);
  clock.set(`${new Date().getUTCFullYear() + 1}-04-05T09:00:00Z`);
  await addTodo('Draw the map');
  await nudge({}, cy);
  const bens = await open(ben);
  await button(bens, 'Away until…').click();
  await bens.getByTestId(`day-${inDays(9)}`).click();
  await seeText(await open(cy), 'Ben is away until 14 Apr');

  clock.advance(5 * DAY_MS);
  const anas = await open(ana);
  await button(anas, 'Not now').click();
  await seeText(await openSheetFor(anas, 'Ben'), 'Ben is away until 14 Apr.');
  assert.equal(await anas.getByTestId('nudge-suggestion').count(), 0);

  await bens.goto(`/app/team/${ben.id}`);
  await button(bens, 'I’m back').click();
  await anas.getByText('Ben is away until 14 Apr.').waitFor({ state: 'detached' });
  await assertAccessible(bens);
});

test('a nudge about a to-do finished before it was seen leaves no trace', async (t) => {
  const { ben, cy, open, addTodo, nudge } = await start(t);
  const todo = await addTodo('Draw the map');
  await nudge({ todoId: todo.id, message: 'Stale words' });
  await ben.patch(`/todos/${todo.id}`, { status: 'done' });
  await nudge({ message: 'Fresh words' }, cy);

  const page = await open(ben);
  await seeText(page.getByRole('alert'), 'Cy nudged you · Biology project');
  await seeText(receivedCard(page), 'Cy nudged you');
  assert.equal(await page.getByText('Stale words').count(), 0);

  await page.reload();
  await button(page, 'Dismiss without replying').click();
  assert.equal(await page.getByRole('alert').count(), 0);
  await receivedCard(page).waitFor({ state: 'detached' });
});

test('the toggles in My are saved, and silence only the push', async (t) => {
  const { ben, open, nudge } = await start(t);
  const page = await open(ben, { path: '/app/my' });
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: /^Nudges/ }).click();
  await saved;
  await assertAccessible(page);
  assert.deepEqual((await ben.get('/me')).notifyPrefs, {
    nudge: false,
    assigned: true,
    event: true,
  });

  await nudge();
  await page.getByRole('tab', { name: 'Home' }).click();
  await receivedCard(page).waitFor();
  assert.equal(await page.getByRole('alert').count(), 0);
});

test('the sender’s card follows I’m back and I can manage', async (t) => {
  const { ana, ben, path, open, inDays, addTodo, nudge } = await start(t);
  const todo = await addTodo('Draw the map');
  const { id } = await nudge();
  const card = (await open(ana)).getByTestId('sent-nudge');
  await ben.post(`/nudges/${id}/reply`, { reply: 'away', until: inDays(3) });
  await seeText(card, /Ben is away until/);
  await ben.patch(`${path}/me`, { awayUntil: null });
  await seeText(card, 'Ben is back');
  await ben.post(`/nudges/${id}/reply`, { reply: 'need_help' });
  await seeText(card, 'Ben could use a hand');
  await ben.patch(`/todos/${todo.id}`, { needsHelp: false });
  await seeText(card, 'Ben can manage now');
});

test('a nudge whose answer was lost is sent once when tried again', async (t) => {
  const { ana, ben, open } = await start(t);
  const page = await open(ana);
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/rooms/*/nudges', loseAnswer, { times: 1 });
  const sheet = await openSheetFor(page, 'Ben');
  await button(sheet, 'Send nudge').click();
  await seeText(sheet, 'Couldn’t send');
  await button(sheet, 'Send nudge').click();
  await seeText(page, 'Nudge sent to Ben');
  assert.equal((await inboxOf(ben)).length, 1);
});

test('a tap on a nudge’s notification brings its words and replies into view', async (t) => {
  const { ben, cy, open, inDays, addTodo, nudge } = await start(t);
  const todos = [];
  for (let count = 0; count < 25; count += 1)
    todos.push(await addTodo(`Part ${count}`, { dueDate: inDays(0) }));
  const page = await open(ben, { viewport: { width: 320, height: 568 } });
  await page.getByTestId('feed-entry').first().scrollIntoViewIfNeeded();
  const isInView = (locator) =>
    locator.evaluate(
      (element) =>
        new Promise((resolve, reject) => {
          setTimeout(reject, 10_000, new Error(`${element.textContent} is not in view`));
          const notice = (entries) => entries.at(-1).intersectionRatio > 0.99 && resolve();
          new globalThis.IntersectionObserver(notice, { threshold: 1 }).observe(element);
        }),
    );

  for (const [from, name] of [
    [undefined, 'Ana'],
    [cy, 'Cy'],
  ]) {
    await nudge({ todoId: todos[0].id, message: `Words from ${name}` }, from);
    await page.getByText(`${name} nudged you · Biology project`).click();
    await isInView(receivedCard(page).getByText(`Words from ${name}`));
    await isInView(button(page, 'Away until…'));
    await button(page, 'Dismiss without replying').click();
    await tab(page, 'Calendar').click();
    // Or the two notifications would be gathered into one.
    await page.clock.fastForward(5000);
  }
});
