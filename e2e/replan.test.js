import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../core/dates.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { assertAccessible, seeText } from './support/page.js';
import { buttonLike, openTeamView, startPlannedTeam } from './support/plannedTeam.js';
import { tab } from './support/steps.js';

const day = (offset) => addDays('2027-03-22', offset);
const sheetIn = (page) => page.getByRole('dialog', { name: 'Re-plan' });
const lineOf = (page, title) =>
  page.getByTestId('plan-line').filter({ has: page.getByText(title, { exact: true }) });

async function storedWhen({ ana, room }, holds) {
  let todos;
  await waitUntil(async () => holds((todos = await ana.get(`/rooms/${room.id}/todos`))));
  return todos;
}

test('four people a week behind, past a deadline, have a plan that fits in four taps', async (t) => {
  const team = await startPlannedTeam(t);
  const people = [team.ana, team.ben, await team.join('Cho'), await team.join('Dev')];
  const path = `/rooms/${team.room.id}`;
  const proposal = await team.ana.post(`${path}/categories`, {
    name: 'Proposal',
    dueDate: day(-4),
  });
  for (let index = 0; index < 20; index += 1) {
    const categoryId = index < 3 ? proposal.id : null;
    await team.add(1, { assigneeId: people[index % 4].id, dueDate: day(index - 7), categoryId });
  }
  const page = await team.openHome(team.ana);

  await openTeamView(page);
  await buttonLike(page, /^Re-plan/).click();
  await seeText(page, '3 to-dos would stay overdue.');
  await assertAccessible(page);
  await buttonLike(page, 'Move Proposal to 23 Mar').click();
  await seeText(page, 'This plan fits');
  await buttonLike(page, /^Apply/).click();

  const todos = await storedWhen(team, (all) => all.every(({ dueDate }) => dueDate >= day(0)));
  assert.equal(todos.length, 20);
  assert.equal((await team.ana.get(`${path}/progress?today=${day(0)}`)).behindBy, 0);
});

test('lines are changed and left out offline, and one Undo takes it all back', async (t) => {
  const team = await startPlannedTeam(t);
  const before = await team.add(3, { assigneeId: team.ana.id, dueDate: day(-2), size: 'small' });
  const page = await team.openHome(team.ana);
  await openTeamView(page);
  await page.context().setOffline(true);
  await buttonLike(page, /^Re-plan/).click();

  await lineOf(page, 'Task 1').getByRole('checkbox').click();
  await seeText(page, '1 to-do would stay overdue.');
  await buttonLike(page, 'Ana has Task 2').click();
  await buttonLike(page, /^Ben/).click();
  await buttonLike(page, /, Task 3$/).click();
  await buttonLike(page, /26 March/).click();
  await buttonLike(page, 'Apply 2 new dates and 1 hand-over').click();
  await sheetIn(page).waitFor({ state: 'hidden' });
  await seeText(page, '1 overdue · 1 person');
  const undo = buttonLike(page, 'Undo');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));

  await page.context().setOffline(false);
  await page.clock.runFor(1000);
  const todos = await storedWhen(team, (all) => all[2].dueDate === day(4));
  assert.deepEqual([todos[0].dueDate, todos[1].assigneeId], [day(-2), team.ben.id]);

  await page.clock.resume();
  await undo.click();
  const restored = await storedWhen(team, (all) => all[2].dueDate === day(-2));
  const plain = ({ assigneeId, assignedAt, dueDate }) => [assigneeId, assignedAt, dueDate];
  assert.deepEqual(restored.map(plain), before.map(plain));
});

test('moving a deadline offers a plan, and has Undo', async (t) => {
  const team = await startPlannedTeam(t);
  const path = `/rooms/${team.room.id}/categories`;
  const { id } = await team.ana.post(path, { name: 'Slides', dueDate: day(3) });
  await team.add(1, { assigneeId: team.ben.id, dueDate: day(1), categoryId: id });
  const page = await team.openHome(team.ana);
  await buttonLike(page, /^Slides · D-3/).click();
  async function moveDeadline() {
    await buttonLike(page, /^Options for Slides/).click();
    await buttonLike(page, /^Move the deadline/).click();
    await buttonLike(page, /29 March/).click();
  }
  const deadlineIs = (date) =>
    waitUntil(async () => (await team.ana.get(path)).some(({ dueDate }) => dueDate === date));

  await moveDeadline();
  await deadlineIs(day(7));
  await buttonLike(page, 'Undo').click();
  await deadlineIs(day(3));

  await moveDeadline();
  await buttonLike(page, /^Re-plan around this/).click();
  await buttonLike(page, 'Apply 1 new date').click();
  await storedWhen(team, ([todo]) => todo.dueDate === day(3));
});

test('a leaver’s work is offered to the rest', async (t) => {
  const team = await startPlannedTeam(t);
  await team.add(2, { assigneeId: team.ben.id, dueDate: day(9) });
  const page = await team.openHome(team.ana);
  await openTeamView(page);
  await team.ben.post(`/rooms/${team.room.id}/leave`, {});
  await buttonLike(page, /^Re-plan.*Ben left 2 to-dos open/).click();
  await buttonLike(page, 'Apply 2 hand-overs').click();
  await storedWhen(team, (all) => all.every(({ assigneeId }) => assigneeId === team.ana.id));
});

test('a deadline opens its own category, far down a long list and under another filter', async (t) => {
  const team = await startPlannedTeam(t);
  for (let part = 1; part <= 25; part += 1) await team.add(3, { category: `Part ${part}` });
  const path = `/rooms/${team.room.id}/categories`;
  const { id } = await team.ana.post(path, { name: 'Slides', dueDate: day(3) });
  await team.add(20, { categoryId: id });
  const page = await team.openHome(team.ana);
  await tab(page, 'To-dos').click();
  await tab(page, 'Done').click();
  await tab(page, 'Home').click();
  await buttonLike(page, /^Slides · D-3/).click();
  const first = page.getByText('Task 76', { exact: true }).filter({ visible: true }).last();
  await waitUntil(async () => (await first.boundingBox()).y < 300);
});
