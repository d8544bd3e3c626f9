import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { routineRoom, WEEKDAYS } from '../routines/testRoutines.js';
import { undoBetween } from '../writes/undoSteps.js';
import { reportOf } from './report.js';
import { reportPage } from './reportPage.js';
import { reportTable } from './reportTable.js';
import { recordLabel, reportFileName } from './reportWords.js';

const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

function newRoom() {
  const [startDate, endDate] = [march(1), march(31)];
  const members = ['Ann', 'Ben', 'Cho'];
  const room = testRoom({ startDate, endDate, members, createdAt: `${startDate}T09:00Z` });
  return Object.assign(room, { on: (day) => room.at(`${march(day)}T12:00Z`) });
}

function reportIn(room, { timeZone = 'UTC', from = room.state.room.historyFrom } = {}) {
  return reportOf(room.state, { lines: room.history, from }, `${march(25)}T12:00Z`, { timeZone });
}
const figure = (room, name, options) => reportIn(room, options).people.map((each) => each[name]);

function undoLast(room, name, edit) {
  const before = room.state;
  edit();
  room.write(name, 'room.undo', null, undoBetween(before, room.state));
}

test('on time is by the date in force at the tick, whatever has moved since', () => {
  const room = newRoom();
  const categoryId = room.addCategory('Draft', march(5));
  const [hidden] = room.add(1, { assigneeId: 'Ann', dueDate: march(5) });
  const [blamed] = room.add(1, { assigneeId: 'Ben', dueDate: march(20) });
  const [pastDeadline] = room.add(1, { assigneeId: 'Cho', categoryId });
  room.on(8).tick('Ann', hidden, blamed, pastDeadline);
  room.on(9).edit('Ann', hidden, { dueDate: march(20) });
  room.edit('Ann', blamed, { dueDate: march(2) });
  room.write('Cho', 'category.remove', categoryId, {});
  room.write('Cho', 'room.update', null, { endDate: march(6) });
  assert.deepEqual(figure(room, 'onTime'), [0, 1, 0]);
  assert.deepEqual(figure(room, 'putOff'), [0, 0, 0]);
});

test('a date moved in the same instant as the tick, but before it, is in force', () => {
  const room = newRoom();
  const [id] = room.add(1, { assigneeId: 'Ann', dueDate: march(5) });
  room.on(8).add(30, {});
  room.edit('Ann', id, { dueDate: march(9) });
  room.tick('Ann', id);
  assert.equal(recordLabel(reportIn(room).people[0], {}), '1 of 1 on time · put off 1 date');
});

test('a tick on the due day where its owner lives is on time for a reader further east', () => {
  const room = newRoom();
  room.write('Ann', 'member.setTimeZone', null, { timeZone: 'America/Los_Angeles' });
  const [id] = room.add(1, { assigneeId: 'Ann', dueDate: march(5) });
  room.at(`${march(6)}T02:00Z`).tick('Ann', id);
  assert.deepEqual(figure(room, 'onTime', { timeZone: 'Asia/Seoul' }), [1, 0, 0]);
  assert.doesNotMatch(reportPage(reportIn(room)), /tick received/);
});

test('a tick counts on its own day in the reader’s zone, and says when it arrived later', () => {
  const room = newRoom();
  const [id] = room.add(1, { assigneeId: 'Ann', dueDate: march(5) });
  room.on(9).edit('Ann', id, { status: 'done', doneAt: `${march(5)}T20:00:00.000Z` });
  assert.deepEqual(figure(room, 'onTime'), [1, 0, 0]);
  assert.deepEqual(figure(room, 'onTime', { timeZone: 'Asia/Seoul' }), [0, 0, 0]);
  assert.match(reportPage(reportIn(room)), /tick received 9 Mar/);
});

test('work taken over when overdue is never late, unless it was one’s own', () => {
  const room = newRoom();
  const [rescued, juggled, early] = room.add(3, { assigneeId: 'Ann', dueDate: march(5) });
  const [free] = room.add(1, { dueDate: march(5) });
  room.on(3).edit('Cho', early, { assigneeId: 'Cho' });
  room.on(8).edit('Ben', rescued, { assigneeId: 'Ben' });
  room.edit('Ann', juggled, { assigneeId: null });
  room.edit('Ann', juggled, { assigneeId: 'Ann' });
  room.on(12).tick('Ben', rescued, juggled, early, free);
  assert.deepEqual(figure(room, 'done'), [1, 2, 1]);
  assert.deepEqual(figure(room, 'onTime'), [0, 2, 0]);
  assert.deepEqual(figure(room, 'tookOver'), [0, 1, 1]);
  assert.deepEqual(figure(room, 'handedOn'), [2, 0, 0]);
});

test('putting off is making one’s own date later, by any road but a re-plan', () => {
  const room = newRoom();
  const categoryId = room.addCategory('Draft', march(5));
  const [id, doomed] = room.add(2, { assigneeId: 'Ann', dueDate: march(5) });
  const [under] = room.add(1, { assigneeId: 'Ben', categoryId });
  const [shared] = room.add(1, { assigneeId: 'everyone', dueDate: march(5) });
  room.on(4).edit('Ann', id, { dueDate: march(7) });
  room.edit('Ann', id, { dueDate: march(6) });
  room.edit('Cho', id, { dueDate: march(8) });
  undoLast(room, 'Ann', () => room.edit('Ann', id, { dueDate: march(9), assigneeId: 'Cho' }));
  const move = { id, from: 'Ann', to: 'Ann', fromDate: march(8), toDate: march(12) };
  room.write('Ann', 'room.replan', null, { moves: [move] });
  room.edit('Ann', shared, { dueDate: march(9) });
  room.edit('Ann', doomed, { dueDate: null });
  room.write('Ann', 'todo.remove', doomed, {});
  room.edit('Ben', under, { categoryId: null });

  assert.deepEqual(figure(room, 'putOff'), [2, 1, 0]);
  assert.deepEqual(figure(room, 'handedOn'), [0, 0, 0]);
  const report = reportIn(room);
  assert.deepEqual(report.replannedOn, [march(4)]);
  assert.equal(report.stories.find(({ todo }) => todo.id === id).firstDate, march(5));
});

test('a leaver keeps their line, and a joiner is not late for what was due before they came', () => {
  const room = newRoom();
  const [finished, left] = room.add(2, { assigneeId: 'Cho', size: 'large' });
  const [shared] = room.add(1, { assigneeId: 'everyone', dueDate: march(5) });
  room.on(4).tick('Cho', finished);
  room.on(10).write('Cho', 'room.leave', null, {});
  room.on(11).join('Dev');
  room.edit('Dev', left, { assigneeId: 'Dev' });
  room.tick('Dev', shared);
  const [, , dev, cho] = reportIn(room).people;
  assert.deepEqual([cho.name, cho.hoursDone, cho.handedOn], ['Cho', 8, 0]);
  assert.equal(recordLabel(dev, {}), '1 of 1 on time · took over 1');
  const page = reportPage(reportIn(room));
  for (const words of ['left 10 Mar with 1 open', 'joined 11 Mar']) assert.ok(page.includes(words));
});

test('deadlines are met, finished late, missed or ahead, and keep their first date', () => {
  const room = newRoom();
  const ids = [10, 5, 20, 28].flatMap((day) =>
    room.add(1, { assigneeId: 'Ann', categoryId: room.addCategory(`By ${day}`, march(day)) }),
  );
  room.write('Ann', 'category.update', 'By 20', { dueDate: march(22) });
  room.on(10).tick('Ann', ids[0], ids[1]);
  const report = reportIn(room);
  const outcomes = report.deadlines.map(({ outcome }) => outcome);
  assert.deepEqual(outcomes, ['late', 'met', 'missed', 'ahead']);
  assert.match(reportPage(report), /<b>1 of 3<\/b>deadlines met[^]*first 20 Mar/);
});

test('the page says whose estimates the hours are, and since when history was kept', () => {
  const room = newRoom();
  const [id] = room.add(1, { assigneeId: 'Ann' });
  assert.doesNotMatch(reportPage(reportIn(room)), /Hours|Deadlines|estimate/);
  room.edit('Ann', id, { size: 'small' });
  const page = reportPage(reportIn(room, { from: `${march(12)}T08:00:00.000Z` }));
  assert.match(page, /the team’s own estimates/);
  assert.match(page, /kept from 12 March 2027; earlier changes of dates and owners are not known/);
});

test('each person’s routines are in the page, also in a room without to-dos', () => {
  const room = routineRoom(WEEKDAYS).does('Ann', 0, 1, 2);
  const page = reportPage(reportIn(room));
  assert.match(page, /Ann.*Words.*3 of 18 kept[^]*Ben.*Words.*0 of 18 kept/);
  assert.doesNotMatch(page, /NaN|undefined/);
});

test('the table of people has their days kept, and to-dos only where there are any', () => {
  const room = routineRoom(WEEKDAYS).does('Ann', 0, 1, 2);
  const page = () => reportPage(reportIn(room));
  assert.match(page(), /Days kept.*Ann.*3 of 18<[^]*<b>Kept/);
  assert.doesNotMatch(page(), /On time|Handed on/);
  room.add(1, { assigneeId: 'Ann' });
  assert.match(page(), /On time.*Days kept.*Ann.*0 of 1 \(0%\).*3 of 18</);
  assert.doesNotMatch(reportPage(reportIn(newRoom())), /kept<|<b>Kept/);
});

test('the routine days of a deleted account are listed, as they count in the total', () => {
  const room = routineRoom(WEEKDAYS).does('Ben', 0, 1);
  room.state = { ...room.state, people: room.state.people.filter(({ id }) => id !== 'Ben') };
  const { name, left, routines } = reportIn(room).people.at(-1);
  assert.deepEqual([name, left, routines[0].kept], ['Former member', true, 2]);
});

test('what people typed stays text in the page and in a file’s name', () => {
  const typed = '</title><img src=x>"&';
  const room = newRoom();
  room.join(typed);
  room.write('Ann', 'room.update', null, { name: typed, goal: typed });
  room.write('Ann', 'routine.create', 'words', { title: typed, startDate: march(1), ...WEEKDAYS });
  const categoryId = room.addCategory(typed, march(9));
  const [id] = room.add(1, { title: typed, assigneeId: 'Ann', categoryId });
  room.tick(typed, id);
  assert.doesNotMatch(reportPage(reportIn(room)), /<img|>"&/);
  assert.equal(reportTable(reportIn(room))[1][0], typed);
  assert.equal(reportFileName({ name: '../3조: 생물?' }, march(9)), '3조 생물 report 2027-03-09');
});
