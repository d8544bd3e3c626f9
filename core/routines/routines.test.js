import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates.js';
import { RECORDS_PER_ROOM } from '../limits.js';
import { roomStanding, statusReason } from '../progress/standingWords.js';
import { undoBetween } from '../writes/undoSteps.js';
import { keptLabel, scheduleLabel, streakLabel, weekLabel } from './routineWords.js';
import { routinesOn } from './routinesOn.js';
import { MONDAY, routineRoom, WEEKDAYS } from './testRoutines.js';

const daily = { weekdays: [1, 2, 3, 4, 5, 6, 7] };

test('a day is due once it is done, or past', () => {
  const room = routineRoom(WEEKDAYS);
  assert.deepEqual(room.figures('Ann'), [0, 0, 0]);
  assert.deepEqual(room.does('Ann', 0).figures('Ann'), [1, 1, 1]);
  assert.deepEqual(room.on(1).figures('Ann'), [1, 1, 1]);
  assert.deepEqual(room.on(2).figures('Ann'), [1, 2, 0]);
  assert.deepEqual(room.does('Ann', 2, 3, 4, 7).figures('Ann'), [5, 6, 4]);
  assert.equal(room.week('Ann', 0), 'done missed done done done off off');
  assert.equal(keptLabel(room.kept('Ann')), '5 of 6 kept');
  assert.equal(streakLabel(room.kept('Ann')), '4 in a row');
});

test('a skipped day, a day away and a day off neither count nor break a streak', () => {
  const room = routineRoom(WEEKDAYS).does('Ann', 0);
  room.on(1).mark('Ann', 1, 'skipped');
  room.on(2).away('Ann', 3);
  room.does('Ann', 4, 5, 7);
  assert.deepEqual(room.figures('Ann'), [3, 3, 3]);
  assert.equal(room.week('Ann', 0), 'done skipped away away done done off');
});

test('the last seven days can be filled in, and only today skipped', () => {
  const room = routineRoom(daily).on(10);
  assert.throws(() => room.mark('Ann', 11, 'done'), /still to come/);
  assert.throws(() => room.mark('Ann', 2, 'done'), /Only the last 7 days/);
  assert.throws(() => room.mark('Ann', 9, 'skipped'), /Only today/);
  room.mark('Ann', 3, 'done').mark('Ann', 10, 'done');
  assert.deepEqual(
    [3, 10].map((day) => room.day('Ann', day).isFilledIn),
    [true, false],
  );
  assert.deepEqual(room.figures('Ann'), [2, 11, 1]);
});

test('a tick at 23:59 that is sent next morning was made on its day', () => {
  const room = routineRoom(daily).on(1);
  room.mark('Ann', 0, 'done', { today: MONDAY }).mark('Ben', 0, 'skipped', { today: MONDAY });
  assert.deepEqual([room.day('Ann', 0).state, room.day('Ann', 0).isFilledIn], ['done', false]);
  assert.equal(room.day('Ben', 0).state, 'skipped');
});

test('a second device takes nothing from a tick', () => {
  const room = routineRoom(daily).mark('Ann', 0, 'done', { note: 'Unit 1' });
  room.on(1).mark('Ann', 0, 'done');
  room.mark('Ann', 0, 'skipped', { today: MONDAY, unlessDone: true });
  assert.throws(() => room.mark('Ann', 0, 'done', { note: 'Unit 2', baseNote: '' }), /Another/);
  const { state, isFilledIn, hasNote } = room.day('Ann', 0);
  assert.deepEqual([state, isFilledIn, hasNote], ['done', false, true]);
  assert.equal(room.state.routineNotes[0].note, 'Unit 1');
});

test('each member’s day ends at their own midnight', () => {
  const room = routineRoom(daily, { zones: { Ann: 'Asia/Seoul', Ben: 'America/Los_Angeles' } });
  const due = (time) => ['Ann', 'Ben'].map((name) => room.at(time).kept(name).due);
  assert.deepEqual(due('2027-03-01T14:59Z'), [0, 0]);
  assert.deepEqual(due('2027-03-01T15:00Z'), [1, 0]);
  // Los Angeles puts its clocks forward on 14 March.
  assert.deepEqual(due('2027-03-15T06:59Z'), [14, 13]);
  assert.deepEqual(due('2027-03-15T07:00Z'), [14, 14]);
});

test('nobody misses a day from before the routine was made', () => {
  const room = routineRoom(WEEKDAYS).on(7);
  room.write('Ann', 'routine.create', 'late', { title: 'Late', ...daily, startDate: MONDAY });
  const [, late] = room.progress().routines;
  assert.deepEqual([late.kept, late.due], [0, 0]);
});

test('n times a week counts weeks, and a shortened week asks for less', () => {
  const room = routineRoom({ timesPerWeek: 3 }).does('Ann', 0, 2);
  assert.equal(weekLabel(room.kept('Ann')), '2 of 3 this week');
  assert.deepEqual(room.does('Ann', 4, 5).figures('Ann'), [4, 4, 1]);
  room.on(7).away('Ann', 11);
  assert.equal(weekLabel(room.kept('Ann')), '0 of 1 this week');
  assert.deepEqual(room.does('Ann', 12).on(14).figures('Ann'), [5, 5, 2]);
  assert.equal(streakLabel(room.kept('Ann')), '2 weeks in a row');
  assert.deepEqual(room.does('Ann', 14).on(21).figures('Ann'), [6, 8, 0]);
});

test('an n-times routine is on today’s list until its week is met', () => {
  const room = routineRoom({ timesPerWeek: 2 });
  const listed = (day) =>
    routinesOn(room.state, 'Ann', addDays(MONDAY, day)).map((on) => [on.state, on.isNeeded]);
  assert.deepEqual([listed(0), listed(5)], [[['open', false]], [['open', true]]]);
  room.does('Ann', 0, 1);
  assert.deepEqual([listed(1), listed(2)], [[['done', false]], []]);
  assert.deepEqual(
    [room.on(7).away('Ann', 12).kept('Ann').week.target, listed(13)],
    [0, [['open', false]]],
  );
});

test('two missed days in a row put a member at risk, until the next tick', () => {
  const room = routineRoom(WEEKDAYS).does('Ann', 0, 1, 2, 3);
  assert.equal(room.on(7).line('Ann').status, 'onTrack');
  const { period } = room.on(8).progress();
  assert.equal(room.line('Ann').status, 'atRisk');
  assert.equal(statusReason(room.line('Ann'), period), '“Words” was missed 2 times in a row.');
  assert.deepEqual(roomStanding(room.progress()), {
    title: 'At risk',
    facts: '2 people slipping on a routine',
  });
  assert.equal(room.does('Ann', 8).line('Ann').status, 'onTrack');
  assert.equal(room.away('Ben', 9).line('Ben').status, 'onTrack');
  room.write('Ann', 'routine.update', 'words', { endDate: addDays(MONDAY, 8) });
  assert.equal(room.on(12).line('Ben').status, 'nothing');
});

test('a week that can no longer be met puts a member at risk, until Monday', () => {
  const room = routineRoom({ timesPerWeek: 3 });
  const statuses = [4, 5, 6, 7].map((day) => room.on(day).line('Ben').status);
  assert.deepEqual(statuses, ['onTrack', 'atRisk', 'atRisk', 'onTrack']);
});

test('a silence is Quiet only once a day has fallen due in it', () => {
  const room = routineRoom({ weekdays: [6] });
  assert.equal(room.on(5).line('Ben').quiet, false);
  room.write('Ben', 'member.setTimeZone', undefined, { timeZone: 'Europe/London' });
  assert.equal(room.on(6).line('Ben').quiet, true);
});

test('a room of routines says how it stands, and its rates count no day', () => {
  const room = routineRoom(WEEKDAYS).does('Ann', 0).does('Ben', 0).does('Ann', 1);
  assert.deepEqual(roomStanding(room.progress()), {
    title: 'On track',
    facts: 'Routines: 3 of 3 kept',
  });
  const marks = room.progress().members.map((line) => [line.percent, line.routines.isDoneToday]);
  assert.deepEqual(marks, [
    [null, true],
    [null, false],
  ]);
});

test('leaving and joining again leaves the days between out', () => {
  const room = routineRoom(daily).does('Ben', 0);
  room.on(2).write('Ben', 'room.leave');
  assert.deepEqual(room.on(4).figures('Ben'), [1, 2, 0]);
  room.join('Ben');
  assert.equal(room.on(5).week('Ben', 0), 'done missed off off missed open upcoming');
});

test('extending a room that has ended asks nothing of the days between', () => {
  const room = routineRoom(daily);
  room.write('Ann', 'room.update', undefined, { endDate: addDays(MONDAY, 1) });
  room.on(4).write('Ann', 'room.update', undefined, { endDate: addDays(MONDAY, 20) });
  assert.equal(room.week('Ben', 0), 'missed missed off off open upcoming upcoming');
});

test('only those whom a routine is for can tick it', () => {
  const room = routineRoom({ ...daily, memberIds: ['Ann'] });
  assert.throws(() => room.mark('Ben', 0, 'done'), /for other members/);
  const edit = (body) => () => room.on(2).write('Ann', 'routine.update', 'words', body);
  assert.throws(edit({ memberIds: ['Stranger'] }), /in this room/);
  assert.throws(edit({ startDate: addDays(MONDAY, 3) }), /has begun/);
  assert.throws(edit({ ...daily, timesPerWeek: 2 }), /not both/);
  assert.throws(edit({ weekdays: null }), /Choose weekdays/);
  edit({ memberIds: null })();
  assert.deepEqual(room.on(3).figures('Ben'), [0, 1, 0]);
});

test('Undo takes back a mark or an edit, unless it has been changed since', () => {
  const room = routineRoom(WEEKDAYS).on(1).mark('Ann', 0, 'done');
  function undoOf(act) {
    const before = room.state;
    act();
    const undo = undoBetween(before, room.state);
    return () => room.write('Ann', 'room.undo', undefined, undo);
  }
  undoOf(() => room.mark('Ann', 0, 'open'))();
  assert.equal(room.day('Ann', 0).isFilledIn, true);
  undoOf(() => room.write('Ann', 'routine.update', 'words', { timesPerWeek: 2 }))();
  assert.equal(scheduleLabel(room.state.routines[0]), 'Weekdays');

  const unskip = undoOf(() => room.mark('Ann', 1, 'skipped'));
  room.mark('Ann', 1, 'done');
  assert.throws(unskip, /changed since/);
});

test('a person keeps only the earlier zones that date something', () => {
  const room = routineRoom(daily);
  for (let day = 1; day < 9; day += 1) {
    room.on(day).write('Ann', 'routine.create', 'brief', { title: 'Brief', ...daily });
    const timeZone = day % 2 ? 'Asia/Seoul' : 'UTC';
    room.on(day + 1).write('Ann', 'member.setTimeZone', undefined, { timeZone });
    room.write('Ann', 'routine.remove', 'brief');
  }
  assert.equal(room.line('Ann').earlierZones.length, 2);
});

test('a room holds a limited number of routines', () => {
  const room = routineRoom(daily);
  const add = (id) => room.write('Ann', 'routine.create', id, { title: 'More', ...daily });
  for (let count = 1; count < RECORDS_PER_ROOM.routines; count += 1) add(`more-${count}`);
  assert.throws(() => add('too-many'), /up to 30 routines/);
});
