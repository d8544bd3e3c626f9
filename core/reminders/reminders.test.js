import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { inTimeZone, testRoom } from '../progress/testRoom.js';
import { clockIn } from '../timeZones.js';
import { todayAcross } from '../today/today.js';
import { outlookOf } from './outlook.js';
import { DEFAULT_SETTINGS, MOST_REMINDERS, planReminders } from './planReminders.js';

const MONDAY = '2027-04-05';
const day = (count) => addDays(MONDAY, count);

function start(endDate = '2027-12-31') {
  const room = testRoom({ startDate: MONDAY, endDate, createdAt: `${MONDAY}T07:00` });
  room.mine = (title, dueDate, fields) =>
    room.add(1, { title, dueDate, assigneeId: 'Ann', ...fields })[0];
  room.event = (title, date, fields) =>
    room.write('Ben', 'event.create', title, {
      ...{ title, date, startTime: '19:00', endTime: '20:00' },
      ...fields,
    });
  room.routine = (title, terms) => room.write('Ben', 'routine.create', title, { title, ...terms });
  return room;
}

function plan(rooms, { now = `${MONDAY}T08:00`, nudges, ...settings } = {}) {
  return planReminders({
    rooms: [rooms].flat().map(({ state }) => state),
    userId: 'Ann',
    nudges,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    now: new Date(now).getTime(),
  });
}

/** "07 09:00 morning: text", by the day of the month. */
const lines = (reminders) =>
  reminders.map(({ at, kind, text }) => {
    const { date, time } = clockIn(null, at);
    return `${date.slice(8)} ${time} ${kind}: ${text.replaceAll('\n', ' / ')}`;
  });

test('someone who stops is reminded, called back twice, and then told only of dates', () => {
  const room = start();
  room.mine('Read', day(1));
  room.mine('Write', day(10), { categoryId: room.addCategory('Draft', day(13)) });
  assert.deepEqual(lines(plan(room)), [
    '06 09:00 morning: Planned for today: Read',
    '06 20:00 evening: Planned for today: Read',
    '07 09:00 morning: Planned for earlier: Read',
    '07 20:00 evening: Planned for earlier: Read',
    '08 09:00 waiting: Planned for earlier: Read / You also had: Write',
    '08 20:00 evening: Planned for earlier: Read',
    ...['09', '10', '11'].flatMap((date) => [
      `${date} 09:00 morning: Planned for earlier: Read`,
      `${date} 20:00 evening: Planned for earlier: Read`,
    ]),
    '12 09:00 waiting: Planned for earlier: Read / You also had: Write',
    '12 20:00 evening: Planned for earlier: Read',
    '15 09:00 morning: Planned for today: Write / Set for three days from now: Draft deadline',
    '15 20:00 evening: Planned for today: Write',
    '17 09:00 morning: Set for tomorrow: Draft deadline',
  ]);
});

test('planning again while the app is closed calls nobody back a third time', () => {
  const room = start();
  room.mine('Undated', null);
  const calls = (now) => lines(plan(room, { now: `${day(now)}T08:00` }));
  const [first, second] = ['08', '12'].map((date) => `${date} 09:00 waiting: You had: Undated`);
  assert.deepEqual([0, 5, 7, 8, 40].map(calls), [[first, second], [second], [second], [], []]);

  room.at(`${day(9)}T10:00`).add(1, { assigneeId: 'Ben' });
  assert.deepEqual(
    calls(10).map((text) => text.slice(0, 2)),
    ['17', '21'],
  );
});

test('the first call comes on the day on which the team would see Quiet', () => {
  for (const [endDate, dueDate] of [
    [day(9), null],
    [day(40), null],
    [day(40), day(12)],
  ]) {
    const room = start(endDate);
    room.mine('Read', dueDate);
    const { date } = clockIn(null, plan(room).find(({ kind }) => kind === 'waiting').at);
    const isQuiet = (on) => room.at(`${on}T23:59`).line('Ann').quiet;
    assert.deepEqual([isQuiet(addDays(date, -1)), isQuiet(date)], [false, true]);
  }
});

test('work handed to someone long silent starts their calls anew', () => {
  const room = start();
  room.at(`${day(20)}T07:00`).write('Ben', 'todo.create', 'a', { title: 'A', assigneeId: 'Ann' });
  assert.deepEqual(lines(plan(room, { now: `${day(20)}T08:00` })), [
    '28 09:00 waiting: You had: A',
    '02 09:00 waiting: You had: A',
  ]);
});

test('a forgotten room fades by itself, and does not silence the one in use', () => {
  const [forgotten, used] = [start(), start()];
  for (const room of [forgotten, used])
    room.routine(room === used ? 'Run' : 'Words', { weekdays: [1] });
  used.at(`${day(21)}T07:00`).mine('Read', day(21));
  assert.deepEqual(lines(plan([forgotten, used], { now: `${day(21)}T08:00` })).slice(0, 2), [
    '26 09:00 morning: Planned for today: Read, Run',
    '26 20:00 evening: Planned for today: Read, Run',
  ]);
});

test('nothing comes for finished work, a teammate’s, an Away day or an ended room', () => {
  const room = start();
  const categoryId = room.addCategory('Draft', day(3));
  room.tick('Ben', room.mine('Finished', day(1), { categoryId }));
  room.mine('His', day(1), { assigneeId: 'Ben', categoryId });
  assert.deepEqual(plan(room), []);

  room.mine('Read', day(1));
  room.event('Call', day(2));
  room.write('Ann', 'member.setAway', 'room', { awayUntil: day(2), today: MONDAY });
  assert.equal(lines(plan(room))[0], '08 09:00 morning: Planned for earlier: Read');

  const short = start(day(1));
  short.mine('Undated', null);
  short.event('Party', day(2));
  assert.deepEqual(lines(plan(short)), [
    '05 09:00 morning: Set for tomorrow: the end of Study group',
    '06 09:00 morning: Planned for today: Undated',
    '06 20:00 evening: Planned for today: Undated',
  ]);
});

test('a routine counts until it is done, and a weekly one only when it cannot wait', () => {
  const room = start();
  room.routine('Words', { weekdays: [1, 2] });
  room.routine('Run', { timesPerWeek: 5 });
  room.write('Ann', 'routine.setDay', 'Words', { date: MONDAY, today: MONDAY, state: 'done' });
  assert.deepEqual(lines(plan(room, { morning: false, waiting: false })).slice(0, 2), [
    '06 20:00 evening: Planned for today: Words',
    '07 20:00 evening: Planned for today: Run',
  ]);
});

test('a promise is announced on its day, and the due date still on its own', () => {
  const room = start();
  const id = room.mine('Read', day(20));
  const promise = { id: 'n', roomId: 'room', fromId: 'Ben', toId: 'Ann', reply: 'on_it' };
  const nudges = [
    { ...promise, createdAt: new Date(day(1)).toISOString(), promiseTodoId: id, by: day(1) },
  ];
  const announced = lines(plan(room, { nudges, evening: false })).filter((text) =>
    text.includes('today: Read'),
  );
  assert.deepEqual(
    announced.map((text) => text.slice(0, 2)),
    ['06', '25'],
  );
});

test('times and switches are followed, and an event comes at this device’s time', () => {
  const room = start();
  room.event('Call', day(1), { timeZone: 'Asia/Seoul' });
  room.event('Fair', day(2), { allDay: true, startTime: null, endTime: null });
  const inBerlin = (settings) => inTimeZone('Europe/Berlin', () => lines(plan(room, settings)));
  assert.deepEqual(inBerlin({ morningTime: '07:15' }), [
    '06 07:15 morning: Put in the calendar: 12:00 Call',
    '06 11:30 event: Planned for 12:00–13:00',
    '07 07:15 morning: Put in the calendar: Fair',
  ]);
  assert.deepEqual(inBerlin({ morning: false, eventMinutes: 60 }), [
    '06 11:00 event: Planned for 12:00–13:00',
  ]);
  assert.deepEqual(inBerlin({ event: false }), []);
});

test('a long list is counted, and a long title is cut between characters', () => {
  const rooms = [start(), start()];
  rooms[0].mine('👨‍👩‍👧'.repeat(50), MONDAY);
  rooms[1].add(6, { assigneeId: 'Ann', dueDate: MONDAY });
  const [{ title, text, roomId }] = plan(rooms);
  assert.deepEqual([title, roomId], ['Your day · 2 rooms', null]);
  assert.equal(
    text,
    `Planned for today: ${'👨‍👩‍👧'.repeat(40)}…, Task 1, Task 2, Task 3, Task 4 and 2 more`,
  );
});

test('days outrank later events, and do not crowd out the nearest ones', () => {
  const room = start();
  for (let count = 0; count < 50; count += 1) room.mine(`Part ${count}`, day(count));
  for (let count = 0; count < 90; count += 1) room.event(`Call ${count}`, day(count % 9));
  const reminders = plan(room);
  const events = reminders.filter(({ kind }) => kind === 'event');
  assert.deepEqual([reminders.length, events.length], [MOST_REMINDERS, 16]);
  assert.deepEqual(
    [events[0].title, reminders.at(-1).id],
    ['Call 0 · Study group', `${day(21)}/evening`],
  );
});

test('a change in one room leaves the work done for the others in place', () => {
  const [room, nudges] = [start(), []];
  const outlook = () => outlookOf(room.state, 'Ann', nudges, MONDAY);
  const before = outlook();
  assert.equal(outlook(), before);
  room.mine('Read', day(1));
  assert.notEqual(outlook(), before);
});

test('whatever Today would show as due is announced that day, in at most two', () => {
  const todo = fc.record({
    due: fc.nat(20),
    assigneeId: fc.constantFrom('Ann', 'Ben', 'everyone'),
    isDone: fc.boolean(),
  });
  const roomWith = fc.record({ days: fc.nat(25), todos: fc.array(todo, { maxLength: 2 }) });
  const property = fc.property(fc.array(roomWith, { maxLength: 2 }), (wanted) => {
    const rooms = wanted.map(({ days, todos }, place) => {
      const room = start(day(days));
      todos.forEach(({ due, assigneeId, isDone }, at) => {
        const id = room.mine(`${isDone ? 'Finished' : 'Open'} ${place}${at}`, day(due), {
          assigneeId,
        });
        if (isDone) room.tick('Ann', id);
      });
      return room;
    });
    const reminders = plan(rooms);
    assert.doesNotMatch(JSON.stringify(reminders), /Finished/);
    for (let count = 0; count <= 25; count += 1) {
      const shown = reminders.filter(({ at }) => clockIn(null, at).date === day(count));
      const { items } = todayAcross(
        rooms.map(({ state }) => state),
        'Ann',
        day(count),
      );
      assert.ok(shown.length <= 2);
      for (const { title } of items.filter((item) => item.isLeft && item.dueDay === day(count))) {
        assert.match(shown[0].text, new RegExp(`^Planned for today: .*${title}`));
      }
    }
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});
