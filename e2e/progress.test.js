import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../core/dates.js';
import { EVERYONE } from '../core/schemas/todo.js';
import { assertAccessible, longPress, seeText } from './support/page.js';
import {
  buttonLike as button,
  lineOf,
  openTeamView,
  PERIOD,
  startPlannedTeam,
} from './support/plannedTeam.js';
import { tab } from './support/steps.js';

const setStatus = (person, { id }, status) => person.patch(`/todos/${id}`, { status });
const openPageOf = (page, person) => lineOf(page, person).getByRole('button').first().click();

test("Acceptance check 6: one of four done is 25%, live on a teammate's device", async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  const [first] = await add(4, { assigneeId: ben.id });
  const page = await openHome(ana);
  await button(page, 'Ben, 0%, Behind by 2, Quiet').waitFor();
  await button(page, 'Ana, Nothing assigned').waitFor();
  await assertAccessible(page);

  await setStatus(ben, first, 'done');
  await button(page, /^Ben, 25%, Behind by 1$/).waitFor();
  await openTeamView(page);
  for (const text of ['25%', 'Behind by 1']) await seeText(lineOf(page, ben), text);
  await seeText(lineOf(page, ana), '—');
  await assertAccessible(page);
});

test('deleting the last open to-do shows 100% on both devices without a refresh', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  const [first, second] = await add(2, { assigneeId: ben.id });
  const [anas, bens] = [await openHome(ana), await openHome(ben)];
  await openTeamView(anas);
  await setStatus(ben, first, 'done');
  await seeText(lineOf(anas, ben), '50%');

  await ana.delete(`/todos/${second.id}`);
  for (const text of ['100%', 'All done']) await seeText(lineOf(anas, ben), text);
  await button(bens, 'Ben, 100%').waitFor();
  await seeText(bens, 'Everything is done');
  await button(bens, 'Report').click();
  for (const text of ['1 of 1 done (100%)', 'Task 1'])
    await seeText(bens.getByRole('dialog'), text);
  await assertAccessible(bens);
});

test('when someone leaves, their work stays theirs and the chart does not move', async (t) => {
  const { ana, ben, room, clock, add, openHome } = await startPlannedTeam(t);
  const todos = await add(5, { assigneeId: ben.id });
  for (const [index, day] of ['05', '10', '15'].entries()) {
    clock.set(`2027-03-${day}T12:00Z`);
    await setStatus(ben, todos[index], 'done');
  }
  const page = await openHome(ana);
  await openTeamView(page);
  const chart = page.getByRole('slider', { name: /3 of 5 done, with 21 of 42 days gone/ });
  await chart.click({ position: { x: 5, y: 80 } });
  for (let day = 0; day < 9; day += 1) await chart.press('ArrowRight');
  await seeText(page, 'Wed 10 Mar · 2 of 5 done · plan 1');
  const drawing = await chart.innerHTML();

  await ben.post(`/rooms/${room.id}/leave`);
  for (const text of ['100%', 'Left the room']) await seeText(lineOf(page, ben), text);
  await seeText(lineOf(page, null), '0 of 2');
  // The chart is redrawn with the workload, after the people.
  await page.getByRole('img', { name: 'Unassigned: 2 open' }).waitFor();
  assert.equal(await chart.innerHTML(), drawing);
  await openPageOf(page, ben);
  for (const day of [5, 10, 15]) await seeText(page, `Done ${day} Mar`);
});

test("a teammate's tick is named as theirs, and unticking takes it back", async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  const [first] = await add(4, { assigneeId: ben.id, dueDate: '2027-03-20' });
  const page = await openHome(ana);
  await openTeamView(page);
  await openPageOf(page, ben);

  await setStatus(ana, first, 'done');
  for (const text of ['25%', 'Done 22 Mar, ticked by Ana']) await seeText(page, text);
  await assertAccessible(page);
  await setStatus(ana, first, 'open');
  await seeText(page, '0 of 4 done');
  await seeText(page, '4 to-dos are past their due dates.');
  await seeText(page, 'No activity for 21 days');
});

test('Split evenly shows at once offline, can be undone, and is sent on reconnecting', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(2, { assigneeId: ana.id });
  await add(4);
  const [anas, bens] = [await openHome(ana), await openHome(ben)];
  for (const page of [anas, bens]) await openTeamView(page);
  const loadIn = (page, name) => page.getByRole('img', { name }).waitFor();
  async function split() {
    await button(anas, 'Split evenly').click();
    for (const text of ['2 → 3 open', '0 → 3 open']) await seeText(anas, text);
    await assertAccessible(anas);
    await button(anas, 'Assign 4 to-dos').click();
    await loadIn(anas, 'Ben: 3 open');
  }

  await anas.context().setOffline(true);
  await split();
  await button(anas, 'Undo').click();
  await loadIn(anas, 'Unassigned: 4 open');
  await split();
  await loadIn(bens, 'Ben: 0 open');
  await anas.context().setOffline(false);
  await loadIn(bens, 'Ben: 3 open');
});

test("a teammate moves a date, takes a to-do and reassigns one from a person's page", async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(3, { assigneeId: ben.id, dueDate: '2027-03-20' });
  const page = await openHome(ana);
  await openTeamView(page);
  await openPageOf(page, ben);
  async function choose(title, option) {
    await button(page, `Options for ${title}`).click();
    await button(page.getByRole('dialog'), option).click();
  }

  await choose('Task 1', 'Move the date');
  await page.getByTestId('day-2027-03-25').click();
  await seeText(page, 'Due 25 Mar');
  await choose('Task 2', 'Take this one');
  await seeText(page, '0 of 2 done');
  await choose('Task 3', 'Reassign');
  await button(page.getByRole('dialog'), 'Unassigned').click();
  await seeText(page, '0 of 1 done');
  await seeText(page, 'Nothing is done or started, and time is running out on 1 to-do.');
});

test("figures follow the device's date and roll over at its midnight", async (t) => {
  const { ana, add, openHome } = await startPlannedTeam(t);
  await add(1, { assigneeId: ana.id, dueDate: '2027-04-11' });
  const now = '2027-04-10T18:00Z';
  const newYork = await openHome(ana, { now, timezoneId: 'America/New_York' });
  await seeText(newYork, 'Next for you · Due tomorrow');
  const bangkok = await openHome(ana, { now, timezoneId: 'Asia/Bangkok' });
  await seeText(bangkok, 'Due today');
  await seeText(bangkok, 'To finish by the end, do 1 to-do today');

  await bangkok.clock.fastForward('23:01:00');
  await seeText(bangkok, '1 day overdue');
  await seeText(bangkok, 'The end date has passed with 1 to-do open');
});

test('a room that ended across a clock change offers to extend', async (t) => {
  const { ana, add, openHome } = await startPlannedTeam(t, { ...PERIOD, endDate: '2027-03-13' });
  await add(4, { dueDate: '2027-03-13' });
  const page = await openHome(ana, { now: '2027-03-15T04:30Z', timezoneId: 'America/New_York' });
  await seeText(page, 'Nobody has this yet · 2 days overdue');
  await seeText(page, '4 overdue · unassigned work');
  await button(page, 'Extend').click();
  await assertAccessible(page);
  await button(page, 'One more week').click();
  await seeText(page, 'Extended to 22 March');
  await seeText(page, 'To finish by the end, do 4 to-dos a week');
});

test('a long press on a member and the button on their line both offer a nudge', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(1, { assigneeId: ben.id });
  const page = await openHome(ana);
  const sheet = page.getByRole('dialog', { name: /Ben/ });
  await longPress(button(page, /^Ben, 0%/));
  await button(sheet, 'Close').click();
  await openTeamView(page);
  await button(lineOf(page, ben), 'Nudge Ben').click();
  await sheet.waitFor();
});

test('the room list shows the same standing as home', async (t) => {
  const { ana, ben, clock, add, openHome } = await startPlannedTeam(t);
  const todos = await add(24);
  for (let day = 0; day < 14; day += 1) {
    clock.set(`${addDays(PERIOD.startDate, day)}T12:00Z`);
    await setStatus(ben, todos[day], 'done');
  }
  const page = await openHome(ana, { now: '2027-03-15T12:00Z' });
  await seeText(page, 'At this pace, most or all of the 24 by 11 April');
  await page.goto('/app/rooms');
  for (const text of ['58%', '14 of 24 done', 'On track']) await seeText(page, text);
});

test('the To-dos tab and the team view count the copies of an Everyone to-do alike', async (t) => {
  const { ana, ben, room, add, openHome } = await startPlannedTeam(t);
  await add(2, { assigneeId: EVERYONE, category: 'Reading' });
  const copies = await ana.get(`/rooms/${room.id}/todos`);
  // The team view lists categories only where there are several.
  await add(1, { category: 'Writing' });
  await setStatus(
    ben,
    copies.find(({ assigneeId }) => assigneeId === ben.id),
    'done',
  );
  const page = await openHome(ana);
  await tab(page, 'To-dos').click();
  await button(page, /^Reading\s*1 of 4 done/).waitFor();
  await tab(page, 'Home').click();
  await openTeamView(page);
  await seeText(page, '1 of 4');
});

test('a plan that nobody has yet is shared out from home, or from the Unassigned page', async (t) => {
  const { ana, ben, add, openHome } = await startPlannedTeam(t);
  await add(4, { dueDate: PERIOD.endDate });
  const page = await openHome(ana);
  await button(page, /^Share out 4 to-dos/).click();
  await button(page, 'Assign 4 to-dos').click();
  await seeText(page, 'Next for you · Due 11 Apr');
  await button(page, 'Undo').click();

  await openTeamView(page);
  await seeText(lineOf(page, null), '4 to share out');
  await openPageOf(page, ana);
  await button(page, 'Pick an unassigned to-do').click();
  await seeText(page, 'Open work that nobody has taken yet.');
  await assertAccessible(page);
  await page.getByRole('button', { name: 'Split evenly' }).last().click();
  await button(page, 'Assign 4 to-dos').click();
  await button(await openHome(ben), /^Task \d\s*Next for you/).waitFor();
});
