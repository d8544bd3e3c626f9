import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitEvenly } from './splitEvenly.js';
import { testRoom } from './testRoom.js';

const pair = () => testRoom({ startDate: '2027-03-01', endDate: '2027-03-31' });
const split = (room, items, today = '2027-03-01') => splitEvenly(room.state, items, today);
const dueOn = (...days) => days.map((day) => ({ dueDate: `2027-03-${day}` }));

test('levels the open load, and done work is no load', () => {
  const room = pair();
  room.add(3, { assigneeId: 'Ann' });
  room.tick('Ben', ...room.add(9));
  const dealt = split(room, [{}, {}, {}, {}, {}]);
  assert.deepEqual(dealt.sort(), ['Ann', 'Ben', 'Ben', 'Ben', 'Ben']);
});

test('deadlines alternate, and the answer keeps the order of the items', () => {
  assert.deepEqual(split(pair(), dueOn(20, 10, 11, 21)), ['Ann', 'Ann', 'Ben', 'Ben']);
});

test('with equal loads, a to-do goes to whoever has less due by then', () => {
  const room = pair();
  room.add(2, { assigneeId: 'Ann', dueDate: '2027-03-10' });
  room.add(2, { assigneeId: 'Ben', dueDate: '2027-03-30' });
  assert.deepEqual(split(room, dueOn(10)), ['Ben']);
});

test('nobody gets a to-do that is due while they are away', () => {
  const room = pair();
  room.write('Ann', 'member.setAway', null, { awayUntil: '2027-03-15' });
  assert.deepEqual(split(room, dueOn(10, 12, 15, 16)), ['Ben', 'Ben', 'Ben', 'Ann']);
});

test('someone away for 13 of the 14 days gets a share for the day that they have', () => {
  const room = pair().at('2027-03-18T09:00');
  room.write('Ben', 'member.setAway', null, { awayUntil: '2027-03-30' });
  const bensOf = (count) =>
    split(room, Array(count).fill({}), '2027-03-18').filter((name) => name === 'Ben').length;
  assert.deepEqual([6, 15, 30].map(bensOf), [0, 1, 2]);
});

test('levels hours, so that one large to-do weighs as much as eight small ones', () => {
  const items = [...Array(8).fill({ size: 'small' }), { size: 'large' }];
  assert.deepEqual(split(pair(), items), [...Array(8).fill('Ben'), 'Ann']);
});

test("a category's deadline keeps its work from someone who is away until after it", () => {
  const room = pair();
  const categoryId = room.addCategory('Proposal', '2027-03-05');
  room.write('Ann', 'member.setAway', null, { awayUntil: '2027-03-06' });
  assert.deepEqual(split(room, [{ categoryId }, { categoryId }]), ['Ben', 'Ben']);
});

test('still deals evenly after the end, and when everyone is away', () => {
  const room = pair();
  assert.deepEqual(split(room, [{}, {}], '2027-05-01'), ['Ann', 'Ben']);
  for (const name of ['Ann', 'Ben']) {
    room.write(name, 'member.setAway', null, { awayUntil: '2027-04-30' });
  }
  assert.deepEqual(split(room, [{}, {}]), ['Ann', 'Ben']);
});
