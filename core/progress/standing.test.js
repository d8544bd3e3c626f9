import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todoForReply } from '../nudges/rules.js';
import { EVERYONE } from '../schemas/todo.js';
import { deadlineLabel, deadlineNote, holdersLabel, nextDeadline } from './deadlines.js';
import { dueDayOf, overrunNote } from './dueDay.js';
import { roomStanding, statusLabel, statusReason } from './standingWords.js';
import { testRoom } from './testRoom.js';

const HALFWAY = '2027-03-22T12:00';
const sixWeeks = (members) => testRoom({ startDate: '2027-03-01', endDate: '2027-04-11', members });
const statusOf = (room, name) => statusLabel(room.line(name));
const headline = (room) => Object.values(roomStanding(room.progress())).join(': ');

test('a to-do is due at the earliest of its date, its deadline and the end, and a later date is pointed out', () => {
  const room = sixWeeks();
  const categoryId = room.addCategory('Proposal', '2027-03-15');
  const read = (todo) => [dueDayOf(room.state, todo), overrunNote(room.state, todo, '2027-03-01')];
  assert.deepEqual(read({}), ['2027-04-11', null]);
  assert.deepEqual(read({ categoryId }), ['2027-03-15', null]);
  assert.deepEqual(read({ categoryId, dueDate: '2027-03-10' }), ['2027-03-10', null]);
  assert.deepEqual(read({ categoryId, dueDate: '2027-05-01' }), [
    '2027-03-15',
    'That is after the deadline for Proposal, so it counts as due on 15 Mar.',
  ]);
  assert.deepEqual(read({ dueDate: '2027-05-01' }), [
    '2027-04-11',
    'That is after the room’s end, so it counts as due on 11 Apr.',
  ]);
});

test('undated work is expected evenly up to its deadline, and is overdue after it', () => {
  const room = sixWeeks();
  room.add(4, { assigneeId: 'Ben', categoryId: room.addCategory('Proposal', '2027-03-10') });
  assert.equal(headline(room.at('2027-03-06T12:00')), 'Behind: 2 short of the plan · 1 person');
  assert.equal(headline(room.at('2027-03-11T00:00')), 'Behind: 4 overdue · 1 person');
});

test('work that a teammate ticked stays with its holder through leaving and joining again', () => {
  const room = sixWeeks(['Ann', 'Ben', 'Cy']);
  room.tick('Ann', ...room.add(2, { assigneeId: 'Cy' }));
  room.add(1);
  function counts() {
    const { members, leavers, unassigned } = room.progress();
    return [...members, ...leavers, unassigned].map(({ id, done, total }) => [id, done, total]);
  }
  const expected = [
    ['Ann', 0, 0],
    ['Ben', 0, 0],
    ['Cy', 2, 2],
    [undefined, 0, 1],
  ];
  assert.deepEqual(counts(), expected);
  room.write('Cy', 'room.leave');
  assert.deepEqual(counts(), expected);
  room.join('Cy');
  assert.deepEqual(counts(), expected);
});

test('an end moved to tomorrow puts later work at risk, and then behind', () => {
  const room = testRoom({ startDate: '2027-03-01', endDate: '2027-04-30' });
  for (const day of ['01', '06', '11', '16', '21', '26']) {
    room.add(1, { assigneeId: 'Ben', dueDate: `2027-04-${day}` });
  }
  assert.equal(statusOf(room.at(HALFWAY), 'Ben'), 'On track');
  room.write('Ann', 'room.update', null, { endDate: '2027-03-23' });
  assert.equal(statusOf(room, 'Ben'), 'At risk');
  assert.equal(statusOf(room.at('2027-03-24T00:00'), 'Ben'), 'Behind by 6');
});

test('one undated to-do each, none done, is at risk on the last day until it is started', () => {
  const room = sixWeeks();
  const [anns] = ['Ann', 'Ben'].flatMap((assigneeId) => room.add(1, { assigneeId }));
  assert.equal(headline(room.at('2027-04-11T12:00')), 'At risk: 2 people yet to start');
  room.edit('Ann', anns, { started: true });
  assert.deepEqual([statusOf(room, 'Ann'), statusOf(room, 'Ben')], ['On track', 'At risk']);
});

test('the risk begins when three quarters of the days from assignment to due day have gone', () => {
  const room = sixWeeks().at('2027-03-11T09:00');
  room.add(1, { assigneeId: 'Ben', dueDate: '2027-03-18' });
  assert.equal(statusOf(room.at('2027-03-16T23:59'), 'Ben'), 'On track');
  assert.equal(statusOf(room.at('2027-03-17T00:00'), 'Ben'), 'At risk');
});

test('over four chosen hours a day in the next three days is a risk', () => {
  function holding(sizes, dueDate) {
    const room = sixWeeks().at(HALFWAY);
    for (const size of sizes) room.add(1, { assigneeId: 'Ben', size, dueDate });
    return room;
  }
  const status = (...plan) => statusOf(holding(...plan), 'Ben');
  assert.equal(status(['large', 'medium', 'small'], '2027-03-24'), 'On track');
  assert.equal(status(['large', 'large'], '2027-03-25'), 'On track');
  assert.equal(status(['large', 'large', 'small'], '2027-03-25'), 'At risk');
  assert.equal(status(Array(9).fill('large'), '2027-03-26'), 'On track');
  assert.equal(status(Array(9).fill(null), '2027-03-23'), 'On track');
  assert.equal(status(['large'], '2027-03-22'), 'At risk');

  const busy = holding(['large', 'large'], '2027-03-24');
  assert.equal(headline(busy), 'At risk: 1 person with too much due');
  assert.equal(
    statusReason(busy.line('Ben'), busy.progress().period),
    'About 16 hours of work is due by 24 Mar, which is over 4 hours a day.',
  );
  const away = holding(['large'], '2027-03-24');
  away.write('Ben', 'member.setAway', null, { awayUntil: '2027-03-23' });
  assert.equal(statusOf(away, 'Ben'), 'At risk');
});

test('a silence counts only with work that is overdue, undated or due within three days', () => {
  const isQuietWith = (dueDate) => {
    const room = sixWeeks();
    room.add(1, { assigneeId: 'Ben', dueDate });
    return room.at(HALFWAY).line('Ben').quiet;
  };
  const dates = ['2027-03-20', null, '2027-03-25', '2027-03-26'];
  assert.deepEqual(dates.map(isQuietWith), [true, true, true, false]);
});

test('work that is handed to someone silent makes them quiet only once they have held it', () => {
  const room = sixWeeks();
  room.at('2027-03-10T12:00').edit('Ann', room.add(1)[0], { assigneeId: 'Ben' });
  assert.equal(room.line('Ben').quiet, false);
  assert.equal(room.at('2027-03-13T11:59').line('Ben').quiet, false);
  room.at('2027-03-13T12:00').add(1, { assigneeId: 'Ben' });
  const { quiet, quietDays } = room.line('Ben');
  assert.deepEqual([quiet, quietDays], [true, 12]);
});

test('a team that has met every date is on track, however much is due later', () => {
  const room = sixWeeks();
  for (const assigneeId of ['Ann', 'Ben']) {
    room.add(12, { assigneeId, dueDate: '2027-04-09' });
    room.tick(assigneeId, ...room.add(2, { assigneeId, dueDate: '2027-03-10' }));
  }
  assert.equal(headline(room.at(HALFWAY)), 'On track: Nothing overdue');
  assert.equal(room.progress().forecast.likely, 28);
});

test('unassigned work makes the room behind only when overdue, or when the whole room is short', () => {
  function havingDone(count) {
    const room = sixWeeks();
    const ids = room.add(20);
    room.at(HALFWAY).tick('Ann', ...ids.slice(0, count));
    return room;
  }
  assert.equal(headline(havingDone(8)), 'Behind: 2 short of the plan · unassigned work');
  const room = havingDone(16);
  assert.equal(headline(room), 'On track: Nothing overdue');
  room.add(1, { dueDate: '2027-03-21' });
  assert.equal(headline(room), 'Behind: 1 overdue · unassigned work');
});

test("one person's lead does not hide the others' overdue work", () => {
  const room = sixWeeks(['Ann', 'Ben', 'Cy']);
  room.tick('Ann', ...room.add(20, { assigneeId: 'Ann' }));
  for (const assigneeId of ['Ben', 'Ben', 'Cy']) room.add(1, { assigneeId, dueDate: '2027-03-20' });
  assert.equal(headline(room.at(HALFWAY)), 'Behind: 3 overdue · 2 people');
});

test('sizes give hours and leave the rate a count, and no size counts as medium', () => {
  const room = sixWeeks();
  room.add(1, { assigneeId: 'Ben' });
  assert.equal(room.progress().usesSizes, false);
  room.add(1, { assigneeId: 'Ben', size: 'large' });
  room.tick('Ben', ...room.add(2, { assigneeId: 'Ben', size: 'small' }));
  const { percent, hoursDone, hours } = room.line('Ben');
  assert.deepEqual([room.progress().usesSizes, percent, hoursDone, hours], [true, 50, 2, 13]);
});

test('the next deadline is the soonest still to be met, with who has work in it', () => {
  const room = sixWeeks(['Ann', 'Ben', 'Cy']);
  room.add(1, { categoryId: room.addCategory('Report', '2027-04-05') });
  const categoryId = room.addCategory('Proposal', '2027-03-27');
  room.tick('Cy', ...room.add(3, { categoryId, assigneeId: 'Cy' }));
  const open = ['Ann', 'Ben'].flatMap((assigneeId) => room.add(2, { categoryId, assigneeId }));
  function next() {
    const deadline = nextDeadline(room.progress());
    const { today } = room.progress().period;
    return [deadlineLabel(deadline, today), holdersLabel(room.state, deadline, 'Ben')];
  }
  room.at(HALFWAY);
  assert.deepEqual(next(), ['Proposal · D-5 · 3 of 7', 'Open: you, Ann']);
  room.tick('Ann', ...open);
  assert.deepEqual(next(), ['Report · D-14 · 0 of 1', 'Open: unassigned']);
  room.at('2027-04-07T12:00');
  assert.equal(next()[0], 'Report · 2 days overdue · 0 of 1');
});

test('a new deadline says how many open to-dos it brings forward, an Everyone to-do as one', () => {
  const room = sixWeeks();
  const categoryId = room.addCategory('Proposal');
  room.add(1, { categoryId, assigneeId: EVERYONE, dueDate: '2027-03-20' });
  room.add(1, { categoryId });
  room.tick('Ann', ...room.add(1, { categoryId, dueDate: '2027-03-20' }));
  const noteFor = (dueDate) => deadlineNote(room.state, { id: categoryId, dueDate }, '2027-03-01');
  assert.equal(noteFor('2027-03-19'), 'That brings 1 to-do forward from a later date.');
  assert.equal(noteFor('2027-03-20'), null);
  assert.match(noteFor('2027-04-12'), /after the room’s end.*11 Apr/);
});

test('a call for help falls on the to-do whose deadline comes first', () => {
  const room = sixWeeks();
  room.add(1, { assigneeId: 'Ben', dueDate: '2027-03-20' });
  const [id] = room.add(1, {
    assigneeId: 'Ben',
    categoryId: room.addCategory('Plan', '2027-03-10'),
  });
  assert.equal(todoForReply(room.state, 'Ben').id, id);
});
