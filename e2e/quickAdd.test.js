import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, countTaps, field, tab } from './support/steps.js';
import { inDays, startTeam } from './support/team.js';

const list = (page) => page.getByTestId('todo-list');
const titles = (page) =>
  list(page)
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

test('a to-do with an owner and a date takes four taps, and the next one none', async (t) => {
  const { product, ana, ben, stored } = await startTeam(t);
  const page = await product.open(ana);
  const taps = await countTaps(page);
  const type = (title) => page.keyboard.type(`${title}\n`);

  await tab(page, 'To-dos').click();
  await field(page, 'Add a to-do to Uncategorised').click();
  await button(list(page), 'Ben').click();
  await button(list(page), 'Tomorrow').click();
  await type('Slides');
  await type('Script');
  assert.equal(await taps(), 4);

  await button(list(page), 'Large').click();
  await button(list(page), 'Ben').click();
  await type('Report');
  const todos = await stored((all) => all.length === 3);
  assert.deepEqual(
    todos.map(({ title, assigneeId, dueDate, size }) => [title, assigneeId, dueDate, size]),
    [
      ['Slides', ben.id, inDays(1), null],
      ['Script', ben.id, inDays(1), null],
      ['Report', null, inDays(1), 'large'],
    ],
  );
  await assertAccessible(page);
});

test('open to-dos come first, soonest due first, but only on coming back', async (t) => {
  const { ana, openList } = await startTeam(t, () => [
    { title: 'Undated' },
    { title: 'Later', dueDate: inDays(5) },
    { title: 'Soon', dueDate: inDays(2) },
  ]);
  const page = await openList(ana);
  await checkbox(page, 'Soon').click();
  await field(page, 'Add a to-do to Uncategorised').click();
  await button(list(page), 'Today').click();
  await page.keyboard.type('Now\n');
  await seeText(page, '1 of 4 done');
  assert.deepEqual(await titles(page), ['Soon', 'Later', 'Undated', 'Now']);

  await tab(page, 'Calendar').click();
  await tab(page, 'To-dos').click();
  await list(page).getByRole('checkbox').first().and(checkbox(page, 'Now')).waitFor();
  assert.deepEqual(await titles(page), ['Now', 'Later', 'Undated', 'Soon']);
});
