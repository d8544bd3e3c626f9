import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { buttonLike, lineOf, openTeamView, startPlannedTeam } from './support/plannedTeam.js';
import { button, choose, tab } from './support/steps.js';

const OFFER = /Give a to-do a size to compare hours/;

async function openTodo(page, title) {
  await tab(page, 'To-dos').click();
  await buttonLike(page.getByTestId('todo-list'), new RegExp(`^${title}`)).click();
}

async function setDeadline(page, category, menuItem, date) {
  await tab(page, 'To-dos').click();
  await button(page, `Options for ${category}`).click();
  await buttonLike(page.getByRole('dialog'), menuItem).click();
  if (date >= '2027-04') await choose(page, 'Next month');
  await page.getByRole('dialog').getByTestId(`day-${date}`).click();
}

test("one tap sizes a to-do and puts hours on a teammate's team view, and another takes them off", async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(2, { assigneeId: ana.id, dueDate: '2027-04-09' });
  const [anas, bens] = [await openHome(ana), await openHome(ben)];
  await openTeamView(bens);
  await seeText(bens, OFFER);
  assert.equal(await bens.getByText(/\d h\b|deadline/i).count(), 0);

  await openTodo(anas, 'Task 1');
  await button(anas, 'Large').click();
  await seeText(lineOf(bens, ana), '0 of 11 h');
  await assertAccessible(anas);
  await assertAccessible(bens);
  await button(anas, 'Large').click();
  await seeText(bens, OFFER);
});

test('starting ends the risk on the last day, and teammates see it', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(1, { assigneeId: ana.id });
  const now = '2027-04-11T09:00Z';
  const [anas, bens] = [await openHome(ana, { now }), await openHome(ben, { now })];
  await seeText(bens.getByTestId('member-row'), 'At risk');
  await seeText(bens, '1 person yet to start');

  await openTodo(anas, 'Task 1');
  await button(anas, 'Start').click();
  await seeText(bens, 'On track');
  await openTodo(bens, 'Task 1\\s*Due today · Started');
  await seeText(bens, 'Started 11 Apr');
  assert.equal(await button(bens, 'Started 11 Apr').count(), 0);
});

test('a deadline set offline shows in the list, on home, in the week and in the calendar', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  const [first] = await add(2, { category: 'Proposal', assigneeId: ben.id });
  await add(1, { category: 'Proposal', assigneeId: ana.id, dueDate: '2027-04-02' });
  await ben.patch(`/todos/${first.id}`, { status: 'done' });
  const [anas, bens] = [await openHome(ana), await openHome(ben)];

  await anas.context().setOffline(true);
  await setDeadline(anas, 'Proposal', 'Set a deadline', '2027-03-27');
  await seeText(anas, 'That brings 1 to-do forward from a later date.');
  await buttonLike(anas, /^Proposal\s*D-5\s*1 of 3 done/).waitFor();
  await buttonLike(anas, /^Task 3\s*Due 27 Mar/).waitFor();
  await anas.context().setOffline(false);

  await buttonLike(bens, /^Proposal · D-5 · 1 of 3\s*Open: you, Ana/).waitFor();
  await assertAccessible(bens);
  await buttonLike(bens, 'Sat 27 March: Proposal, Deadline').click();
  await button(bens, 'Sat 27 March, 1 deadline').waitFor();
  await seeText(bens, 'Proposal · D-5 · 1 of 3');
  await assertAccessible(bens);

  await button(anas, 'Options for Proposal').click();
  await choose(anas, 'Remove the deadline');
  await button(bens, 'Sat 27 March').waitFor();
});

test("a date past its deadline, and a deadline past the room's end, say so", async (t) => {
  const { ana, add, openHome } = await startPlannedTeam(t);
  await add(1, { category: 'Proposal', assigneeId: ana.id });
  const page = await openHome(ana);
  await setDeadline(page, 'Proposal', 'Set a deadline', '2027-03-24');
  await openTodo(page, 'Task 1');
  await buttonLike(page, /^Due date/).click();
  await page.getByRole('dialog').getByTestId('day-2027-03-30').click();
  await seeText(page, 'That is after the deadline for Proposal, so it counts as due on 24 Mar.');

  await button(page, 'Back').click();
  await setDeadline(page, 'Proposal', 'Move the deadline', '2027-04-20');
  await seeText(page, 'That is after the room’s end, so its to-dos count as due on 11 Apr.');
});
