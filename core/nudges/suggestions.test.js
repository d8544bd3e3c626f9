import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { roomProgress } from '../progress/roomProgress.js';
import { routineRoom, WEEKDAYS } from '../routines/testRoutines.js';
import { suggestNudges } from './suggestions.js';

const at = (day) => new Date(`2027-03-${day}T12:00`).toISOString();
const TEAM = ['Ann', 'Ben', 'Cy', 'Dee', 'Eve', 'Fay'];

function start() {
  const room = testRoom({ startDate: '2027-03-01', endDate: '2027-06-30', members: TEAM });
  const give = (assigneeId, title, dueDate, size) =>
    room.add(1, { assigneeId, title, dueDate, size })[0];
  const suggest = (nudges = [], now = at(10)) =>
    suggestNudges('Ann', nudges, room.state, roomProgress(room.state, now), now);
  return { room, give, suggest };
}

const nudge = (day, fields) => ({
  roomId: 'room',
  fromId: 'Ann',
  toId: 'Ben',
  createdAt: at(day),
  ...fields,
});
const promise = (promiseTodoId, by, fields) =>
  nudge('05', { reply: 'on_it', promiseTodoId, by, ...fields });
const names = (suggestions) => suggestions.map(({ member }) => member.id);

test('a broken promise comes first, then overdue hours, a near deadline and silence', () => {
  const { room, give, suggest } = start();
  const silent = give('Ben', 'Undated', null);
  const near = give('Cy', 'Poster', '2027-03-11');
  const small = give('Dee', 'Email', '2027-03-03', 'small');
  const large = give('Eve', 'Report', '2027-03-09', 'large');
  give('Eve', 'Notes', '2027-03-09', 'small');
  const promised = give('Fay', 'Slides', '2027-03-09', 'small');
  for (const [name, id] of [
    ['Dee', small],
    ['Eve', large],
    ['Fay', promised],
  ]) {
    room.at(at('09')).edit(name, id, { memo: 'Here' });
  }
  const found = suggest([promise(promised, '2027-03-08', { toId: 'Fay' })]);
  assert.deepEqual(
    found.map(({ member, todoId, why }) => [member.id, todoId, why]),
    [
      ['Fay', promised, 'Promised you “Slides” by 8 Mar.'],
      ['Eve', large, '2 to-dos are overdue, about 9\u00a0h of work.'],
      ['Dee', small, '“Email” is 7 days overdue, about 1\u00a0h of work.'],
      ['Cy', near, '“Poster” is due tomorrow. No activity for 9 days.'],
      ['Ben', silent, 'No activity for 9 days.'],
    ],
  );
});

test('of those who owe the same, the one who has gone silent comes first', () => {
  const { room, give, suggest } = start();
  give('everyone', 'Register', '2027-03-09');
  for (const name of ['Ben', 'Cy', 'Eve', 'Fay']) {
    const copy = room.state.todos.find(({ assigneeId }) => assigneeId === name);
    room.at(at('09')).edit(name, copy.id, { memo: 'Here' });
  }
  assert.deepEqual(names(suggest()), ['Dee', 'Ben', 'Cy', 'Eve', 'Fay']);
});

test('after two unanswered nudges, Re-plan is offered only with something to hand on', () => {
  const { give, suggest } = start();
  give('everyone', 'Register', '2027-03-03');
  const forBen = () =>
    suggest([nudge('05'), nudge('07')]).find(({ member }) => member.id === 'Ben');
  assert.equal(forBen(), undefined);
  give('Ben', 'Poster', '2027-03-20');
  assert.equal(forBen().wantsReplan, true);
});

test('nobody is suggested who is away, inside a promise, or on track and active, nor after the end', () => {
  const { room, give, suggest } = start();
  const [bens] = ['Ben', 'Cy', 'Dee', 'Ann'].map((name) => give(name, 'Late', '2027-03-03'));
  const eves = give('Eve', 'Soon', '2027-03-11');
  room.at(at('09')).edit('Eve', eves, { started: true });
  room.write('Cy', 'member.setAway', undefined, { awayUntil: '2027-03-10' });
  const nudges = [promise(bens, '2027-03-10'), promise(eves, '2027-03-08', { toId: 'Eve' })];
  assert.deepEqual(names(suggest(nudges)), ['Dee']);
  assert.deepEqual(names(suggest(nudges, at(11))), ['Ben', 'Dee', 'Cy']);
  assert.deepEqual(suggest([], new Date('2027-07-01T12:00').toISOString()), []);
});

test('two nudges without an answer turn the third into Re-plan, and only my own count', () => {
  const { give, suggest } = start();
  const late = give('Ben', 'Late', '2027-03-03');
  const replans = (...nudges) => suggest(nudges).map(({ wantsReplan }) => wantsReplan);
  assert.deepEqual(replans(nudge('06')), [false]);
  assert.deepEqual(replans(nudge('06'), nudge('08')), [true]);
  assert.deepEqual(replans(nudge('06'), nudge('10')), []);
  assert.deepEqual(replans(nudge('04'), nudge('06', { reply: 'on_it' }), nudge('08')), [false]);
  assert.deepEqual(replans(nudge('06', { clearedAt: at('07') }), nudge('08')), [false]);
  const cys = { fromId: 'Cy' };
  assert.deepEqual(replans(promise(late, '2027-03-12', cys), nudge('06', cys), nudge('10', cys)), [
    false,
  ]);
});

test('work that its holder has asked for help with is no reason to nudge', () => {
  const { room, give, suggest } = start();
  const late = give('Ben', 'Late', '2027-03-03');
  room.at(at('09')).edit('Ben', late, { needsHelp: true });
  assert.deepEqual(suggest(), []);
});

test('a teammate further west is not suggested while the due day lasts for them', () => {
  const { room, give } = start();
  room.write('Ben', 'member.setTimeZone', null, { timeZone: 'America/Los_Angeles' });
  give('Ben', 'Hotel', '2027-03-03');
  const inSeoul = (now) => {
    const progress = roomProgress(room.state, now, { timeZone: 'Asia/Seoul' });
    return names(suggestNudges('Ann', [], room.state, progress, now));
  };
  assert.deepEqual(inSeoul('2027-03-04T00:30:00.000Z'), []);
  assert.deepEqual(inSeoul('2027-03-04T08:30:00.000Z'), ['Ben']);
});

test('missed routine days name the routine', () => {
  const room = routineRoom(WEEKDAYS).does('Ben', 0).on(3);
  const now = '2027-03-04T11:00:00.000Z';
  const progress = roomProgress(room.state, now, { timeZone: 'UTC' });
  const [{ kind, routineId, why }] = suggestNudges('Ann', [], room.state, progress, now);
  assert.deepEqual(
    [kind, routineId, why],
    ['routine', 'words', '“Words” was missed 2 times in a row.'],
  );
});
