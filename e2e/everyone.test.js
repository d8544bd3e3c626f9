import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPicture } from '../server/areas/media/testImages.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, field } from './support/steps.js';
import { inDays, startTeam } from './support/team.js';

const TITLE = 'Read chapter 3';
const work = (todos) => todos.map(({ assigneeId, status, memo }) => [assigneeId, status, memo]);

async function newcomer({ product, room }) {
  const cy = await product.signUp('Cy');
  await cy.post('/rooms/join', { code: room.inviteCode });
  return cy;
}

test('a teammate’s copy opens as my own, and theirs can be read but not changed', async (t) => {
  const { ana, ben, todos, openTodo, stored } = await startTeam(t, () => [
    { title: TITLE, assigneeId: 'everyone' },
  ]);
  const addPhotoKeys = [await uploadPicture(ana)];
  await ana.patch(`/todos/${todos[0].id}`, { status: 'done', memo: 'My notes', addPhotoKeys });
  const page = await openTodo(ben, todos[0]);
  await checkbox(page, 'Mark as done').waitFor();
  assert.equal(await field(page, 'Memo').inputValue(), '');

  await button(page, /^Ana.*Memo · 1 photo/).click();
  await seeText(page.getByRole('dialog'), 'My notes');
  await assertAccessible(page);
  await button(page, 'Ana’s photo 1').click();
  await seeText(page, 'Photo 1 of 1');
  assert.equal(await button(page, 'Remove photo').count(), 0);
  assert.deepEqual(work(await stored(Boolean)), [
    [ana.id, 'done', 'My notes'],
    [ben.id, 'open', ''],
  ]);
});

test('a joiner sees as open what the others have finished, and ticks a copy of their own', async (t) => {
  const team = await startTeam(t, () => [{ title: TITLE, assigneeId: 'everyone' }]);
  const { ana, ben, todos, openList, stored } = team;
  for (const person of [ana, ben]) await person.patch(`/todos/${todos[0].id}`, { status: 'done' });
  const cy = await newcomer(team);
  const page = await openList(cy);
  await button(page, `Add my copy of ${TITLE}`).waitFor();
  await button(page, /^Read chapter 3/).click();
  await checkbox(page, 'Mark as done').click();
  await field(page, 'Memo').waitFor();
  const all = await stored(({ length }) => length === 3);
  assert.deepEqual(
    work(all),
    [ana, ben, cy].map(({ id }) => [id, 'done', '']),
  );
});

test('a joiner is offered what is past due, and is not shown as late for it', async (t) => {
  const team = await startTeam(t, () => [
    { title: TITLE, assigneeId: 'everyone', dueDate: inDays(-3) },
  ]);
  const page = await team.openList(await newcomer(team));
  await seeText(page, '1 to-do for everyone');
  assert.equal(await page.getByText('3 days overdue').count(), 0);
  await assertAccessible(page);
  await button(page, 'Add mine').click();
  await checkbox(page, TITLE).waitFor();
  await seeText(page, '3 days overdue');
});

test('a memo typed while the to-do is given to everyone goes on the writer’s copy', async (t) => {
  const { ana, ben, todos, openTodo, stored } = await startTeam(t, () => [{ title: TITLE }]);
  const page = await openTodo(ben, todos[0]);
  await field(page, 'Memo').fill('Half way');
  await ana.patch(`/todos/${todos[0].id}`, { assigneeId: 'everyone' });
  await seeText(page, 'Who has done theirs');
  await checkbox(page, 'Mark as done').click();
  const all = await stored(([, bens]) => bens.status === 'done' && bens.memo !== '');
  assert.deepEqual(work(all), [
    [ana.id, 'open', ''],
    [ben.id, 'done', 'Half way'],
  ]);
});
