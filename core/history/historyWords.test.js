import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTimeZone, testRoom } from '../progress/testRoom.js';
import { deedOf, whenOf } from './historyWords.js';

const today = '2027-03-10';
const { state } = testRoom({
  startDate: '2027-03-01',
  endDate: '2027-03-31',
  members: ['Ann', 'Ben', 'Cy'],
});

test('each kind of line reads as a sentence', () => {
  const dates = { from: '2027-03-03', to: '2027-03-09' };
  const cases = [
    [{ field: 'created', ownerId: 'Ben' }, 'added “Read” for Ben'],
    [{ field: 'created', ownerId: 'Ann', isEcho: true }, 'got a copy of “Read”'],
    [
      { field: 'deleted', todoId: 't', ownerId: 'Gone' },
      'deleted “Read”, which was Former member’s',
    ],
    [{ field: 'deleted' }, 'deleted the routine “Read”'],
    [{ field: 'status', to: 'done', ownerId: 'Ben' }, 'ticked “Read” for Ben'],
    [{ field: 'assigneeId', from: 'Ben', to: 'Ann' }, 'took “Read” over from Ben'],
    [{ field: 'assigneeId', from: 'Ben', to: 'Cy' }, 'handed “Read” from Ben to Cy'],
    [{ field: 'assigneeId', from: 'Ann', to: 'everyone' }, 'handed “Read” to everyone'],
    [{ field: 'assigneeId', from: 'Ann', cause: 'leave' }, 'left the room, so nobody has “Read”'],
    [{ field: 'size', from: 'small', to: 'large' }, 'changed “Read” from small to large'],
    [{ field: 'dueDate', ...dates }, 'moved the date of “Read” from 3 Mar to 9 Mar'],
    [
      { field: 'dueDate', categoryId: 'c', from: dates.from },
      'removed the deadline of “Read”, which was 3 Mar',
    ],
    [{ field: 'endDate', ...dates }, 'moved the room’s end from 3 Mar to 9 Mar'],
    [{ field: 'unheardOf' }, 'changed “Read”'],
  ];
  for (const [line, words] of cases) {
    assert.equal(deedOf({ title: 'Read', actorId: 'Ann', ...line }, state, { today }), words);
  }
});

test('a tick shows both its times only when it came well after it was made', () => {
  inTimeZone('Asia/Seoul', () => {
    const when = (doneAt) => whenOf({ at: '2027-03-09T15:30:00Z', doneAt }, today);
    assert.equal(when('2027-03-09T15:00:00Z'), '10 Mar, 00:30');
    assert.equal(when('2027-03-07T01:00:00Z'), 'Dated 7 Mar, 10:00\nReceived 10 Mar, 00:30');
  });
});
