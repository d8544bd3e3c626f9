import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dDayLabel, dueLabel } from '../dateLabels.js';
import { burnUp } from './burnUp.js';
import { percentLabel, percentOf } from './percent.js';
import { silenceLabel, statusLabel, statusReason } from './standingWords.js';
import { inTimeZone, testRoom } from './testRoom.js';

const sixWeeks = (options) =>
  testRoom({ startDate: '2027-03-01', endDate: '2027-04-11', ...options });
const reading = (line) => `${percentLabel(line.percent)}, ${statusLabel(line)}`;

test('100% means all and 0% means none', () => {
  const rates = [percentOf(999, 1000), percentOf(1, 1000), percentOf(2, 3), percentOf(0, 0)];
  assert.deepEqual(rates, [99, 1, 67, null]);
});

test('halfway through, 1 of 4 undated is behind and 0 of 2 due next week is on track', () => {
  const room = sixWeeks({ members: ['Ann', 'Ben', 'Cy'] });
  room.tick('Ben', room.add(4, { assigneeId: 'Ben' })[0]);
  room.add(2, { assigneeId: 'Ann', dueDate: '2027-03-29' });
  const { period, members } = room.at('2027-03-22T12:00').progress();
  assert.deepEqual([period.daysGone, period.days, period.percentGone], [21, 42, 50]);
  assert.deepEqual(members.map(reading), [
    '0%, On track',
    '25%, Behind by 1',
    '—, Nothing assigned',
  ]);
  assert.equal(
    statusReason(members[1], period),
    'An even pace would have 2 done by now, and the count is 1.',
  );
});

test('a to-do is overdue from the midnight after its due day, whatever else is done early', () => {
  const room = sixWeeks();
  room.add(1, { assigneeId: 'Ben', dueDate: '2027-03-10' });
  room.tick('Ben', ...room.add(3, { assigneeId: 'Ben', dueDate: '2027-04-01' }));
  assert.equal(reading(room.at('2027-03-10T23:59:59').line('Ben')), '75%, On track');
  assert.equal(room.line('Ben').aheadBy, 3);
  assert.equal(reading(room.at('2027-03-11T00:00').line('Ben')), '75%, Behind by 1');
});

test('undated work is expected from when it was assigned', () => {
  const room = sixWeeks();
  const ids = room.add(4);
  room.at('2027-03-22T12:00');
  assert.equal(room.progress().unassigned.behindBy, 2);
  ids.forEach((id) => room.edit('Ann', id, { assigneeId: 'Ben' }));
  assert.equal(room.line('Ben').expected, 0);
  assert.equal(room.at('2027-04-12T00:00').line('Ben').behindBy, 4);
});

test('shares that add up to a whole to-do count as one', () => {
  const room = testRoom({ startDate: '2027-03-01', endDate: '2027-03-10' });
  room.add(10, { assigneeId: 'Ben' });
  assert.equal(room.at('2027-03-02T08:00').line('Ben').behindBy, 1);
});

test('a one-day room, and work assigned after the end, are expected from the next day', () => {
  const room = testRoom({ startDate: '2027-03-01', endDate: '2027-03-01' });
  room.add(2, { assigneeId: 'Ben' });
  assert.equal(room.at('2027-03-01T23:00').line('Ben').behindBy, 0);
  assert.equal(room.at('2027-03-02T00:00').line('Ben').behindBy, 2);
  room.at('2027-03-05T10:00').add(1, { assigneeId: 'Ann' });
  assert.equal(room.line('Ann').behindBy, 0);
  assert.equal(room.at('2027-03-06T00:00').line('Ann').behindBy, 1);
});

test('before the start nobody is behind or quiet', () => {
  const room = sixWeeks({ createdAt: '2027-02-01T09:00' });
  room.add(2, { assigneeId: 'Ben', dueDate: '2027-02-10' });
  const { status, quiet } = room.at('2027-02-28T23:00').line('Ben');
  assert.deepEqual([status, quiet], ['onTrack', false]);
  assert.equal(room.at('2027-03-03T23:59').line('Ben').quiet, false);
  assert.equal(room.at('2027-03-04T00:00').line('Ben').quiet, true);
});

test('quiet takes open to-dos and 72 hours without a write of their own', () => {
  const room = sixWeeks({ members: ['Ann', 'Ben', 'Cy'] });
  const [id] = room.add(2, { assigneeId: 'Ben', dueDate: '2027-03-02' });
  room.at('2027-03-03T09:00').edit('Ann', id, { title: 'Renamed by someone else' });
  assert.equal(room.at('2027-03-04T08:59').line('Ben').quiet, false);
  assert.equal(room.at('2027-03-04T09:00').line('Ben').quiet, true);
  assert.equal(room.line('Cy').quiet, false);
  assert.equal(silenceLabel(room.at('2027-03-05T10:00').line('Ben')), 'No activity for 4 days');
  room.edit('Ben', id, { memo: 'Started' });
  assert.equal(room.line('Ben').quiet, false);
});

test('nobody is quiet once the room has ended, though they stay behind', () => {
  const room = sixWeeks({ endDate: '2027-04-11' });
  room.add(1, { assigneeId: 'Ben' });
  assert.equal(room.at('2027-04-11T23:59').line('Ben').quiet, true);
  const { status, quiet, quietDays } = room.at('2027-04-12T00:00').line('Ben');
  assert.deepEqual([status, quiet, quietDays], ['behind', false, 0]);
});

test('quiet takes 48 hours in the last week, and in a room of 14 days or less', () => {
  const quietTwoDaysAfter = (endDate, lastWrite, twoDaysOn) => {
    const room = sixWeeks({ endDate });
    room.at(`${lastWrite}T12:00`).edit('Ben', room.add(1, { assigneeId: 'Ben' })[0], { memo: 'x' });
    return room.at(`${twoDaysOn}T13:00`).line('Ben').quiet;
  };
  assert.equal(quietTwoDaysAfter('2027-03-14', '2027-03-01', '2027-03-03'), true);
  assert.equal(quietTwoDaysAfter('2027-03-15', '2027-03-01', '2027-03-03'), false);
  assert.equal(quietTwoDaysAfter('2027-04-18', '2027-04-09', '2027-04-11'), false);
  assert.equal(quietTwoDaysAfter('2027-04-18', '2027-04-10', '2027-04-12'), true);
});

test('someone away is not quiet, and the count starts again when they are back', () => {
  const room = sixWeeks();
  room.add(1, { assigneeId: 'Ben' });
  room.write('Ben', 'member.setAway', null, { awayUntil: '2027-03-07' });
  const presenceAt = (time) => ['away', 'quiet'].filter((mark) => room.at(time).line('Ben')[mark]);
  assert.deepEqual(presenceAt('2027-03-07T23:59'), ['away']);
  assert.deepEqual(presenceAt('2027-03-10T23:59'), []);
  assert.deepEqual(presenceAt('2027-03-11T00:00'), ['quiet']);
});

test('needing help marks the person until the to-do is done', () => {
  const room = sixWeeks();
  const [id] = room.add(1, { assigneeId: 'Ben' });
  room.edit('Ben', id, { needsHelp: true });
  assert.equal(room.line('Ben').needsHelp, 1);
  room.tick('Ben', id);
  assert.equal(room.line('Ben').needsHelp, 0);
});

test('"this week" starts on Monday', () => {
  const room = sixWeeks();
  room.at('2027-03-07T23:30').tick('Ben', ...room.add(1));
  assert.equal(room.line('Ben').doneThisWeek, 1);
  assert.equal(room.at('2027-03-08T00:00').line('Ben').doneThisWeek, 0);
});

test('deleting the last open to-do makes it 100% everywhere', () => {
  const room = sixWeeks();
  const [first, second] = room.add(2, { assigneeId: 'Ben' });
  room.tick('Ben', first);
  room.write('Ann', 'todo.remove', second);
  const { team, members, categories } = room.progress();
  assert.deepEqual([team, members[1], ...categories].map(reading), Array(3).fill('100%, All done'));
});

test('leaving moves neither the percentage nor past days of the chart', () => {
  const room = sixWeeks();
  const ids = room.add(5, { assigneeId: 'Ben' });
  [2, 3, 5].forEach((day, n) => room.at(`2027-03-0${day}T12:00`).tick('Ben', ids[n]));
  const chart = () => burnUp(room.state, room.progress().period);
  room.at('2027-03-08T12:00');
  const before = chart();
  room.write('Ben', 'room.leave');
  assert.deepEqual(chart(), before);
  assert.deepEqual(
    before.days.map(({ done }) => done),
    [0, 1, 2, 2, 3, 3, 3, 3],
  );
  const { team, unassigned, members } = room.progress();
  assert.deepEqual([team.percent, unassigned.total, members.length], [60, 2, 1]);
});

test("a teammate's tick credits the assignee, and unticking takes it out of everything", () => {
  const room = sixWeeks();
  const [id] = room.add(4, { assigneeId: 'Ben' });
  room.tick('Ann', ...room.add(2));
  room.at('2027-03-10T12:00').tick('Ann', id);
  assert.deepEqual([room.line('Ben').percent, Boolean(room.progress().forecast)], [25, true]);
  room.edit('Ann', id, { status: 'open' });
  assert.deepEqual([room.line('Ben').percent, room.progress().forecast], [0, null]);
});

test("today is the device's date", () => {
  const dueOnLastDay = (time) => {
    const room = sixWeeks();
    room.add(1, { dueDate: '2027-04-11' });
    const { period, team } = room.at(time).progress();
    const { endDate, today, daysLeft } = period;
    return [dDayLabel(endDate, today), dueLabel(endDate, today), daysLeft, team.overdue];
  };
  const readIn = (zone, time) => inTimeZone(zone, () => dueOnLastDay(time));
  assert.deepEqual(readIn('Asia/Bangkok', '2027-04-10T18:00Z'), ['D-Day', 'Due today', 1, 0]);
  assert.deepEqual(readIn('America/New_York', '2027-04-10T18:00Z'), ['D-1', 'Due tomorrow', 2, 0]);
  assert.deepEqual(readIn('Asia/Bangkok', '2027-04-11T18:00Z'), [
    'Ended +1',
    '1 day overdue',
    0,
    1,
  ]);
});

test('a day that loses an hour to summer time is still a day', () => {
  inTimeZone('America/New_York', () => {
    const pastTheEnd = (endDate) => {
      const { period } = sixWeeks({ endDate }).at('2027-03-15T00:10').progress();
      return [dDayLabel(endDate, period.today), period.todayIndex, period.phase];
    };
    assert.deepEqual(pastTheEnd('2027-03-14'), ['Ended +1', 14, 'ended']);
    assert.deepEqual(pastTheEnd('2027-03-13'), ['Ended +2', 14, 'ended']);
  });
});
