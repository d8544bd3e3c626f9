import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, choose, field, tab } from './support/steps.js';
import { inDays, startTeam } from './support/team.js';

const titlesOf = (todos) => todos.map(({ title }) => title);
const addField = (page, category = 'Uncategorised') => field(page, `Add a to-do to ${category}`);

async function seeRows(page, titles) {
  const names = () => [...document.querySelectorAll('[role=checkbox]')].map((box) => box.ariaLabel);
  await page.waitForFunction(`JSON.stringify((${names})()) === '${JSON.stringify(titles)}'`);
}

async function assertAddFieldInView(page) {
  const [input, tabBar] = await Promise.all(
    [addField(page), tab(page, 'To-dos')].map((locator) => locator.boundingBox()),
  );
  assert.ok(input.y + input.height <= tabBar.y);
}

test('to-dos typed one after another stay in view and reach a teammate', async (t) => {
  const { ana, ben, openList, stored } = await startTeam(t);
  const [page, bens] = await Promise.all([openList(ana), openList(ben)]);
  await seeText(page, 'No to-dos yet');
  await assertAccessible(page);

  const titles = Array.from({ length: 16 }, (_, at) => `Step ${at + 1}`);
  await addField(page).click();
  for (const title of titles) {
    await page.keyboard.type(`  ${title} `);
    await page.keyboard.press('Enter');
  }
  await page.keyboard.press('Enter');
  assert.deepEqual(titlesOf(await stored((todos) => todos.length === 16)), titles);
  await seeText(bens, 'Step 1');
  await assertAccessible(page);
  await assertAddFieldInView(page);
});

test('the add field stays in view when the list has not yet heard of its last scroll', async (t) => {
  const { ana, openList, stored } = await startTeam(t);
  const page = await openList(ana);
  await addField(page).click();
  await page.evaluate(() =>
    globalThis.addEventListener('scroll', (event) => event.stopPropagation(), true),
  );
  for (let step = 1; step <= 16; step += 1) {
    await page.keyboard.type(`Step ${step}`);
    await page.keyboard.press('Enter');
    await checkbox(page, `Step ${step}`).waitFor();
  }
  await stored((todos) => todos.length === 16);
  await assertAccessible(page);
  await assertAddFieldInView(page);
});

test('a pasted list makes a to-do of each line, and a long line is named and kept', async (t) => {
  const { ana, openList, stored } = await startTeam(t);
  const page = await openList(ana);
  const tooLong = `Short\n${'x'.repeat(101)}`;
  await addField(page).fill(tooLong);
  await page.keyboard.press('Enter');
  await seeText(page, 'Use 100 characters or fewer in line 2.');
  assert.equal(await addField(page).inputValue(), tooLong);

  await addField(page).fill('1. Book the room\n\n- [ ] 자료 조사\n• Run 3.5 km');
  await button(page, 'Add 3').click();
  await button(page, 'Add 3 to-dos').click();
  await seeText(page, 'Added 3 to-dos');
  const todos = await stored((all) => all.length > 0);
  assert.deepEqual(titlesOf(todos), ['Book the room', '자료 조사', 'Run 3.5 km']);
});

test('assigning and ticking from the row show in each filter on both devices', async (t) => {
  const { ana, ben, openList } = await startTeam(t, () => [
    { title: 'Book the room', dueDate: inDays(-2) },
    { title: 'Print the poster', dueDate: inDays(0) },
  ]);
  const [page, bens] = await Promise.all([openList(ana), openList(ben)]);
  await seeText(page, '2 days overdue');
  await seeText(page, 'Due today');
  assert.equal(await page.getByTestId('overdue-edge').count(), 1);

  await tab(bens, 'Mine').click();
  await seeText(bens, 'Nothing is yours yet');
  await button(page, 'Assign Book the room, now Unassigned').click();
  await assertAccessible(page);
  await choose(page, /^Ben/);
  await seeRows(bens, ['Book the room']);

  await checkbox(page, 'Book the room').click();
  await seeText(bens, 'ticked by Ana');
  assert.equal(await page.getByTestId('overdue-edge').count(), 0);
  await addField(bens).fill('Buy tape');
  await bens.keyboard.press('Enter');
  await button(page, 'Assign Buy tape, now Ben').waitFor();

  await tab(page, 'Unassigned').click();
  await seeRows(page, ['Print the poster']);
  await tab(page, 'Done').click();
  await seeRows(page, ['Book the room']);
  await checkbox(bens, 'Book the room').click();
  await seeText(page, 'Nothing is done yet');
});

test('a category is added, renamed and deleted without losing a to-do or typed text', async (t) => {
  const { ana, ben, openList } = await startTeam(t);
  const [page, bens] = await Promise.all([openList(ana), openList(ben)]);
  await button(page, 'Add category').click();
  await field(page, 'Category name').fill(' uncategorised');
  await page.keyboard.press('Enter');
  await seeText(page, 'There is a category “Uncategorised” already.');
  await field(page, 'Category name').fill('Reserch');
  await page.keyboard.press('Enter');
  await addField(page, 'Reserch').fill('Find sources');
  await page.keyboard.press('Enter');

  await button(page, 'Options for Reserch').click();
  await choose(page, 'Rename');
  await field(page, 'Category name').fill('Research');
  await choose(page, 'Save');
  await addField(bens, 'Research').fill('Half a thou');
  await button(page, /^Research/).click();
  await seeRows(page, []);

  await button(page, 'Options for Research').click();
  await choose(page, 'Delete category');
  await seeText(page, 'Its 1 to-do will move to Uncategorised.');
  await choose(page, 'Delete');
  await addField(bens, 'Research').waitFor({ state: 'detached' });
  await seeRows(page, ['Find sources']);
  assert.equal(await addField(bens).inputValue(), 'Half a thou');
  assert.equal(await button(page, 'Options for Uncategorised').count(), 0);
});

test('an Everyone to-do is one row that follows who joins and leaves', async (t) => {
  const team = await startTeam(t, () => [{ title: 'Read chapter 3' }]);
  const { product, ana, ben, room, openList } = team;
  const [page, bens] = await Promise.all([openList(ana), openList(ben)]);
  await button(page, /^Assign Read/).click();
  await choose(page, /^Everyone/);
  await seeText(bens, '0 of 2');
  await checkbox(bens, 'Read chapter 3').click();
  await seeText(page, '1 of 2');
  await seeRows(page, ['Read chapter 3']);
  assert.equal(await checkbox(page, 'Read chapter 3').isChecked(), false);

  const cy = await product.signUp('Cy');
  await cy.post('/rooms/join', { code: room.inviteCode });
  const cys = await openList(cy);
  await checkbox(cys, 'Read chapter 3').click();
  await seeText(page, '2 of 3');

  await button(page, /^Read chapter 3/).click();
  await button(page, /^Ben.*Done/).waitFor();
  await assertAccessible(page);
  await cy.patch(`/todos/${(await team.stored(Boolean))[0].id}`, { status: 'open' });
  await seeText(page, '1 of 3');
  for (const person of [ben, cy]) await person.post(`/rooms/${room.id}/leave`, {});
  await seeText(page, '1 of 2');
  await button(page, /^Ben.*Done/).waitFor();
});

test('to-dos added and ticked offline show at once and arrive later', async (t) => {
  const { ana, openList, stored } = await startTeam(t);
  const page = await openList(ana);
  await seeText(page, 'No to-dos yet');
  await page.context().setOffline(true);
  await addField(page).fill('Pack the kit');
  await page.keyboard.press('Enter');
  await checkbox(page, 'Pack the kit').click();
  await seeText(page, '1 of 1 done');
  await page.context().setOffline(false);
  const [todo] = await stored(([first]) => first?.status === 'done');
  assert.equal(todo.assigneeId, ana.id);
});
