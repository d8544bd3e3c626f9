import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTimeZone, testRoom } from '../progress/testRoom.js';
import { canMoveToTomorrow } from './items.js';
import { todayAcross, todayIn } from './today.js';

const WEDNESDAY = '2027-04-14';
const THURSDAY = '2027-04-15';

function start(endDate = '2027-04-30') {
  const room = testRoom({ startDate: '2027-04-05', endDate });
  const add = (title, dueDate, fields) =>
    room.add(1, { title, dueDate, assigneeId: 'Ann', ...fields })[0];
  const day = (date = WEDNESDAY) => todayIn(room.state, 'Ann', date);
  return { room, add, day };
}

const titles = ({ items }) => items.map(({ title }) => title);
const counts = ({ done, left, isFinished }) => [done, left, isFinished];
const addEvent = (room, title, fields) =>
  room.write('Ben', 'event.create', title, { title, date: WEDNESDAY, ...fields });

test('a day holds my overdue and due to-dos, then routines, then events', () => {
  const { room, add, day } = start();
  addEvent(room, 'Call', { startTime: '19:00', endTime: '20:00' });
  addEvent(room, 'Fair', { allDay: true });
  addEvent(room, 'Exam', { allDay: true, date: THURSDAY });
  room.write('Ben', 'routine.create', 'words', { title: 'Words', weekdays: [3] });
  add('Due', WEDNESDAY);
  add('Late', '2027-04-12');
  add('By its deadline', null, { categoryId: room.addCategory('Draft', '2027-04-13') });
  add('Later', THURSDAY);
  add('Ben’s', WEDNESDAY, { assigneeId: 'Ben' });
  add('Nobody’s', WEDNESDAY, { assigneeId: null });

  assert.deepEqual(titles(day()), ['Late', 'By its deadline', 'Due', 'Words', 'Fair', 'Call']);
  assert.deepEqual([...counts(day()), day().next], [0, 4, false, null]);
  assert.deepEqual(titles(day(THURSDAY)), ['Late', 'By its deadline', 'Due', 'Later', 'Exam']);
});

test('with nothing left comes the next thing due, and a tick stays until midnight', () => {
  const { room, add, day } = start();
  add('Undated', null);
  const soon = add('Soon', '2027-04-20');
  assert.deepEqual([titles(day()), day().next.title, day().isFinished], [[], 'Soon', false]);

  room.at(`${WEDNESDAY}T23:59`).tick('Ann', soon);
  assert.deepEqual([titles(day()), day().next.title], [['Soon'], 'Undated']);
  assert.deepEqual(counts(day()), [1, 0, true]);
  assert.deepEqual([titles(day(THURSDAY)), day(THURSDAY).isFinished], [[], false]);
});

test('of an Everyone to-do it holds my own copy, whatever the others do', () => {
  const { room, add, day } = start();
  const id = add('Read', WEDNESDAY, { assigneeId: 'everyone' });
  room.at(`${WEDNESDAY}T10:00`).tick('Ben', id);
  assert.deepEqual([titles(day()), counts(day())], [['Read'], [0, 1, false]]);
  room.tick('Ann', id);
  assert.deepEqual([titles(day()), counts(day())], [['Read'], [1, 0, true]]);
});

test('a skipped routine, or one that can wait this week, does not hold up the day', () => {
  const { room, add, day } = start();
  room.write('Ben', 'routine.create', 'run', { title: 'Run', timesPerWeek: 2 });
  room.write('Ben', 'routine.create', 'words', { title: 'Words', weekdays: [3] });
  const due = add('Due', WEDNESDAY);
  room.at(`${WEDNESDAY}T10:00`).tick('Ann', due);
  assert.deepEqual(
    [titles(day()), counts(day())],
    [
      ['Words', 'Run', 'Due'],
      [1, 1, false],
    ],
  );

  room.write('Ann', 'routine.setDay', 'words', {
    date: WEDNESDAY,
    today: WEDNESDAY,
    state: 'skipped',
  });
  assert.deepEqual([...counts(day()), day().hasOptional], [1, 0, true, true]);

  room.write('Ann', 'routine.setDay', 'run', { date: WEDNESDAY, today: WEDNESDAY, state: 'done' });
  assert.deepEqual([...counts(day()), day().hasOptional], [2, 0, true, false]);
});

test('what is left in an ended room shows only in that room', () => {
  const [ended, running] = [start('2027-04-13'), start()];
  ended.add('Left over', null);
  addEvent(ended.room, 'Party', { allDay: true });
  running.add('Later', THURSDAY);
  const across = todayAcross([ended.room.state, running.room.state], 'Ann', WEDNESDAY);

  assert.deepEqual(titles(ended.day()), ['Left over', 'Party']);
  assert.deepEqual([titles(across), across.left, across.next.title], [['Party'], 0, 'Later']);
});

test('across rooms the most overdue comes first, and nothing is next while any is left', () => {
  const rooms = [start(), start(), start()];
  rooms[0].add('Later', THURSDAY);
  rooms[1].add('Due', WEDNESDAY);
  rooms[2].add('Late', '2027-04-10');
  const across = todayAcross(
    rooms.map(({ room }) => room.state),
    'Ann',
    WEDNESDAY,
  );
  assert.deepEqual([titles(across), across.next], [['Late', 'Due'], null]);
});

test('an event is on the day on which it starts here', () => {
  const { room, day } = start();
  addEvent(room, 'Call', {
    date: THURSDAY,
    startTime: '06:00',
    endTime: '07:00',
    timeZone: 'Asia/Seoul',
  });
  assert.deepEqual(
    inTimeZone('Europe/Berlin', () => titles(day())),
    ['Call'],
  );
  assert.deepEqual(
    inTimeZone('Asia/Tokyo', () => titles(day())),
    [],
  );
});

test('a to-do moves to tomorrow only if it would then be due tomorrow', () => {
  const { room, add } = start();
  add('Late', '2027-04-12');
  add('At its deadline', null, { categoryId: room.addCategory('Draft', WEDNESDAY) });
  add('Later', '2027-04-20');
  const movable = room.state.todos.filter((todo) => canMoveToTomorrow(room.state, todo, WEDNESDAY));
  assert.deepEqual(titles({ items: movable }), ['Late']);
});

test('a promise brings its to-do into the day, and leaves its due day alone', () => {
  const { room, add } = start();
  add('Sooner', '2027-04-20');
  const promiseTodoId = add('Promised', '2027-04-28');
  const promise = { roomId: 'room', fromId: 'Ben', toId: 'Ann', promiseTodoId, by: THURSDAY };
  const day = (date) => todayIn(room.state, 'Ann', date, [promise]);
  assert.deepEqual([titles(day(WEDNESDAY)), day(WEDNESDAY).next.title], [[], 'Promised']);
  const [{ title, dueDay, promisedDay, isLeft }] = day(THURSDAY).items;
  assert.deepEqual(
    [title, dueDay, promisedDay, isLeft],
    ['Promised', '2027-04-28', THURSDAY, true],
  );
  assert.deepEqual(titles(day('2027-04-21')), ['Promised', 'Sooner']);
});
