import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitEvenly } from './splitEvenly.js';
import { testRoom } from './testRoom.js';

const pair = () => testRoom({ startDate: '2027-03-01', endDate: '2027-03-31' });
const dueOn = (...days) => days.map((day) => ({ dueDate: `2027-03-${day}` }));

test('levels the open load, and done work is no load', () => {
  const room = pair();
  room.add(3, { assigneeId: 'Ann' });
  room.tick('Ben', ...room.add(9));
  const dealt = splitEvenly(room.state, [{}, {}, {}, {}, {}]);
  assert.deepEqual(dealt.sort(), ['Ann', 'Ben', 'Ben', 'Ben', 'Ben']);
});

test('deadlines alternate, and the answer keeps the order of the items', () => {
  assert.deepEqual(splitEvenly(pair().state, dueOn(20, 10, 11, 21)), ['Ann', 'Ann', 'Ben', 'Ben']);
});

test('with equal loads, a to-do goes to whoever has less due by then', () => {
  const room = pair();
  room.add(2, { assigneeId: 'Ann', dueDate: '2027-03-10' });
  room.add(2, { assigneeId: 'Ben', dueDate: '2027-03-30' });
  assert.deepEqual(splitEvenly(room.state, dueOn(10)), ['Ben']);
});

test('nobody gets a to-do that is due while they are away', () => {
  const room = pair();
  room.write('Ann', 'member.setAway', null, { awayUntil: '2027-03-15' });
  assert.deepEqual(splitEvenly(room.state, dueOn(10, 12, 15, 16)), ['Ben', 'Ben', 'Ben', 'Ann']);
});
