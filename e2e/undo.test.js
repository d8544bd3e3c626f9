import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { button, choose } from './support/steps.js';
import { clearInbox, inDays, startTeam } from './support/team.js';

/** Ana looks at Ben's page, where he holds one to-do and needs help with it. */
async function helpingBen(t) {
  const team = await startTeam(t, ({ ben }) => [{ title: 'Poster', assigneeId: ben.id }]);
  const { product, ana, ben, todos } = team;
  const edit = (body) => ben.patch(`/todos/${todos[0].id}`, body);
  const todo = await edit({ needsHelp: true });
  await clearInbox(ana);
  const page = await product.open(ana, { path: `/app/team/${ben.id}` });
  await button(page, 'Take this one').waitFor();
  return { ...team, todo, edit, page };
}

test('Undo shows beside a notification, and gives a to-do back as it was', async (t) => {
  const { ana, ben, room, todo, page, stored } = await helpingBen(t);
  const inbox = await ben.get('/me/notifications');
  await button(page, 'Take this one').click();
  await stored(([{ assigneeId }]) => assigneeId === ana.id);
  await ben.post(`/rooms/${room.id}/nudges`, { toId: ana.id, message: 'Thank you' });
  await page.getByRole('alert').filter({ hasText: 'Thank you' }).waitFor();
  await button(page, 'Undo').click();
  await seeText(page, 'Needs help');
  const [back] = await stored(([{ assigneeId }]) => assigneeId === ben.id);
  assert.deepEqual({ ...back, updatedAt: null }, { ...todo, updatedAt: null });
  assert.deepEqual(await ben.get('/me/notifications'), inbox);
  await assertAccessible(page);
});

test('Undo leaves a date that a teammate has moved again, and says so', async (t) => {
  const { edit, page, stored } = await helpingBen(t);
  await button(page, 'Options for Poster').click();
  await choose(page, 'Set a date');
  await choose(page, /today/i);
  await stored(([{ dueDate }]) => dueDate === inDays(0));
  await edit({ dueDate: inDays(1) });
  await button(page, 'Undo').click();
  await seeText(page, 'This has been changed since, so it stays as it is.');
  assert.equal((await stored(Boolean))[0].dueDate, inDays(1));
});

test('whoever takes a to-do just after its holder finished it is told', async (t) => {
  const { ben, edit, page, stored } = await helpingBen(t);
  await page.route('**/todos/*', async (route) => {
    await edit({ status: 'done' });
    await route.continue();
  });
  await button(page, 'Take this one').click();
  await seeText(page, 'Ben has just finished this one.');
  assert.equal(await page.getByText('It is yours now').count(), 0);
  assert.equal((await stored(Boolean))[0].assigneeId, ben.id);
});
