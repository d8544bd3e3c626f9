import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, choose, field } from './support/steps.js';
import { inDays, startTeam } from './support/team.js';

const POSTER = () => [{ title: 'Print the poster', memo: 'A1 size' }];

function recordEdits(page) {
  const bodies = [];
  page.on('request', (sent) => sent.method() === 'PATCH' && bodies.push(sent.postDataJSON()));
  return bodies;
}

test('each field is saved by itself, and going back saves the memo', async (t) => {
  const { ana, ben, openList, stored } = await startTeam(t, POSTER);
  const page = await openList(ana);
  const edits = recordEdits(page);
  await button(page, /^Print the poster/).click();
  await assertAccessible(page);
  await field(page, 'Title').fill('Print two posters ');
  await page.keyboard.press('Enter');
  await button(page, 'Assignee: Unassigned').click();
  await choose(page, /^Ben/);
  await button(page, 'Tomorrow').click();
  await button(page, 'Category: Uncategorised').click();
  await choose(page, 'New category');
  await field(page, 'Category name').fill('Fair');
  await choose(page, 'Add category');
  await button(page, 'Category: Fair').waitFor();
  await field(page, 'Memo').fill('A1 size\nMatte');
  await page.goBack();
  await checkbox(page, 'Print two posters').waitFor();

  const [{ categoryId }] = await stored(([{ memo }]) => memo === 'A1 size\nMatte');
  assert.deepEqual(edits, [
    { title: 'Print two posters' },
    { assigneeId: ben.id, ifHeldBy: null },
    { dueDate: inDays(1) },
    { categoryId },
    { memo: 'A1 size\nMatte', baseMemo: 'A1 size' },
  ]);
});

test('text that cannot be saved stays, and leaving asks first', async (t) => {
  const { ana, todos, openTodo } = await startTeam(t, POSTER);
  const page = await openTodo(ana, todos[0]);
  const edits = recordEdits(page);
  await field(page, 'Title').fill('가'.repeat(101));
  await seeText(page, 'Use 100 characters or fewer.');
  await button(page, 'Back').click();
  await choose(page, 'Keep editing');
  assert.equal(await field(page, 'Title').inputValue(), '가'.repeat(101));
  await field(page, 'Title').fill(' ');
  await seeText(page, 'Enter a title.');
  await button(page, 'Back').click();
  await choose(page, 'Discard');
  await field(page, 'Title').waitFor({ state: 'detached' });
  assert.deepEqual(edits, []);
});

test('two people writing one memo both keep their words', async (t) => {
  const { ana, ben, todos, openTodo, stored } = await startTeam(t, POSTER);
  const [page, bens] = await Promise.all([ana, ben].map((person) => openTodo(person, todos[0])));
  await field(page, 'Memo').fill('Ask about the price');
  await field(bens, 'Title').fill('Print it');
  await field(bens, 'Memo').fill('The shop shuts at five');
  await button(bens, 'Save memo').click();

  await seeText(page, 'A teammate changed the memo while you were writing');
  assert.equal(await field(page, 'Title').inputValue(), 'Print it');
  assert.equal(await field(page, 'Memo').inputValue(), 'Ask about the price');
  await assertAccessible(page);
  await button(page, 'Keep both').click();
  await stored(([{ memo }]) => memo === 'The shop shuts at five\nAsk about the price');
});

test('a to-do deleted while someone writes in it can be added again with their words', async (t) => {
  const { ana, ben, todos, openTodo, stored } = await startTeam(t, POSTER);
  const [page, bens] = await Promise.all([ana, ben].map((person) => openTodo(person, todos[0])));
  await field(page, 'Memo').fill('A1 size, and a spare');
  await button(bens, 'Delete to-do').click();
  await choose(bens, 'Cancel');
  await button(bens, 'Delete to-do').click();
  await choose(bens, 'Delete');
  await field(bens, 'Title').waitFor({ state: 'detached' });

  await seeText(page, 'This to-do has been deleted');
  await button(page, 'Add it again').click();
  await checkbox(page, 'Mark as done').waitFor();
  const [{ title, memo }] = await stored((all) => all.length === 1);
  assert.deepEqual([title, memo], ['Print the poster', 'A1 size, and a spare']);
  await seeText(await openTodo(ben, todos[0]), 'This to-do is not here');
});

test('a teammate’s overdue to-do can be nudged about, and taken over when it needs help', async (t) => {
  const { ana, ben, todos, openList, openTodo } = await startTeam(t, ({ ben }) => [
    { title: 'Collect samples', assigneeId: ben.id, dueDate: inDays(-1) },
  ]);
  const [page, bens] = await Promise.all([openTodo(ana, todos[0]), openList(ben)]);
  await button(page, /^Nudge/).waitFor();
  assert.equal(await button(page, 'Take this one').count(), 0);
  await ben.patch(`/todos/${todos[0].id}`, { needsHelp: true });
  await seeText(bens, 'Needs help');
  await button(page, 'Take this one').click();
  await button(bens, 'Assign Collect samples, now Ana').waitFor();
  assert.equal(await bens.getByText('Needs help').count(), 0);
  assert.equal(await button(page, /^Nudge/).count(), 0);
});

test('giving an Everyone to-do to one person keeps their copy, and stays on it', async (t) => {
  const { ana, ben, todos, openTodo, stored } = await startTeam(t, () => [
    { title: 'Read chapter 3', assigneeId: 'everyone' },
  ]);
  const copyOf = ({ id }) => todos.find(({ assigneeId }) => assigneeId === id);
  const page = await openTodo(ana, copyOf(ana));
  await button(page, 'Assignee: Everyone').click();
  await choose(page, /^Ben/);
  await button(page, 'Assignee: Ben').waitFor();
  const [kept] = await stored((all) => all.length === 1);
  assert.deepEqual([kept.id, kept.groupId], [copyOf(ben).id, null]);
});
