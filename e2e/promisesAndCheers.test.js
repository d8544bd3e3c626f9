import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '../core/dates.js';
import { inboxOf, startTeam } from '../server/areas/nudges/testTeam.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, checkbox, tab } from './support/steps.js';
import { clearInbox } from './support/team.js';

async function start(t) {
  const product = await startProduct(t);
  product.clock.set(`${new Date().getUTCFullYear() + 1}-04-05T09:00:00Z`);
  const open = (person, options) =>
    product.open(person, { now: product.app.now(), timezoneId: 'UTC', ...options });
  const inDays = (days) => addDays(product.app.now().slice(0, 10), days);
  const team = await startTeam(product);
  await team.ana.patch(team.path, { startDate: inDays(0), endDate: inDays(40) });
  return { ...team, clock: product.clock, open, inDays };
}

test('On it becomes a promise in one more tap, enters Today, and its keeping is told and cheered', async (t) => {
  const { ana, ben, open, inDays, addTodo, nudge } = await start(t);
  await addTodo('Count the fish', { dueDate: inDays(3) });
  const todo = await addTodo('Draw the map', { dueDate: inDays(9) });
  await nudge({ todoId: todo.id });
  const [anas, bens] = [await open(ana), await open(ben)];
  const dot = tab(bens, 'Home').getByRole('img', { name: 'A nudge is waiting' });
  await dot.waitFor();

  await button(bens, 'On it').click();
  await dot.waitFor({ state: 'detached' });
  await seeText(bens, 'When will you do it?');
  await assertAccessible(bens);
  await button(bens.getByTestId('promise-offer'), 'Today').click();
  await seeText(anas.getByTestId('sent-nudge'), 'Ben will do it today');
  await bens.getByText(/Promised for today/).waitFor();
  await checkbox(bens, 'Draw the map').click();
  await seeText(anas.getByTestId('sent-nudge'), 'Ben kept the promise');

  await button(anas, 'Cheer: Draw the map').click();
  await seeText(bens.getByTestId('cheers'), 'Ana cheered you');
  await button(anas, 'Cheered: Draw the map').waitFor();
  await assertAccessible(anas);
  await button(bens, 'Dismiss the cheers').click();
  await bens.goto(`/app/todos/${todo.id}`);
  await seeText(bens, 'Ana cheered');
});

test('Remind the rest says who is left out, and makes one card and one row of Activity', async (t) => {
  const { ana, ben, cy, path, open, nudge } = await start(t);
  const todo = await ana.post(`${path}/todos`, { title: 'Read chapter 3', assigneeId: 'everyone' });
  await nudge({ toId: cy.id });
  const page = await open(ana, { path: `/app/todos/${todo.id}` });
  await button(page, 'Remind the rest').click();
  await seeText(page, 'Goes to Ben.');
  await seeText(page, 'Nudged by you in the last 6 hours: Cy.');
  await assertAccessible(page);
  await button(page, 'Send reminder').click();
  await seeText(page, 'Reminded Ben');
  assert.equal((await inboxOf(ben)).at(-1).todoTitle, 'Read chapter 3');

  const cys = await open(cy, { path: `/app/todos/${todo.id}` });
  await button(cys, 'Remind the rest').click();
  await button(cys, 'Send reminder').click();
  await seeText(cys, 'Reminded Ana and Ben');
  await cys.goto('/app/home');
  await button(cys, 'Dismiss without replying').click();
  await seeText(cys.getByTestId('sent-nudge'), /You reminded (Ana and Ben|Ben and Ana)/);
  await seeText(cys, 'Cy nudged Ana and Ben');
});

test('help is asked for without a nudge, and the asker hears who took it', async (t) => {
  const { ana, ben, open, addTodo } = await start(t);
  const todo = await addTodo('Draw the map');
  await clearInbox(ben);
  const [anas, bens] = [await open(ana), await open(ben, { path: `/app/todos/${todo.id}` })];
  await button(bens, 'Ask for help').click();
  await anas.getByText('Ben could use a hand · Biology project').click();
  await button(anas, 'Take this one').click();
  await seeText(bens, 'Ana took it over for you · Biology project');
});

test('after two unanswered nudges, Re-plan is offered in place of a third, and hands the work on', async (t) => {
  const { ana, clock, open, inDays, addTodo, nudge } = await start(t);
  await addTodo('Draw the map', { dueDate: inDays(1) });
  for (const days of [2, 2]) {
    await nudge();
    clock.advance(days * DAY_MS);
  }
  const page = await open(ana);
  await button(page, 'Not now').click();
  const card = page.getByTestId('nudge-suggestion');
  await seeText(card, 'No answer from Ben');
  await button(card, 'Re-plan').click();
  await seeText(page.getByRole('dialog', { name: 'Re-plan' }), /Ben → (Ana|Cy)/);
  await button(page, 'Apply 1 new date and 1 hand-over').click();
  await card.waitFor({ state: 'detached' });
});

test('a muted teammate’s nudge shows only in Activity, and My unmutes', async (t) => {
  const { ana, ben, open, nudge } = await start(t);
  const page = await open(ben, { path: `/app/team/${ana.id}` });
  const saved = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/mutes'),
  );
  await page.getByRole('switch', { name: /^Mute Ana/ }).click();
  await saved;
  await page.goto('/app/home');
  await nudge({ message: 'Hello?' });
  await page
    .getByText(/nudged you/)
    .first()
    .waitFor();
  assert.equal(await page.getByTestId('received-nudges').count(), 0);
  assert.equal(await page.getByText('Hello?').count(), 0);

  await tab(page, 'My').click();
  await assertAccessible(page);
  await button(page, 'Unmute Ana').click();
  await button(page, 'Unmute Ana').waitFor({ state: 'detached' });
});
