import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, HOUR_MS } from '../dates.js';
import { isMember } from '../roomState.js';
import { EVERYONE, SIZES } from '../schemas/todo.js';
import { burnUp } from './burnUp.js';
import { chartInWords } from './chartWords.js';
import { workOf } from './personWork.js';
import { hoursOf, totalHours } from './sizes.js';
import { splitEvenly } from './splitEvenly.js';
import { roomStanding, statusReason } from './standingWords.js';
import { summaryOf, summaryText } from '../report/summary.js';
import { inTimeZone, testRoom } from './testRoom.js';

const NAMES = ['Ann', 'Ben', 'Cy', 'Dee'];
// The periods cross the spring clock changes of America and Europe.
const START = '2027-03-08';
const FIRST_WRITE = Date.parse('2027-03-04T00:00Z');

const dueDate = fc.option(
  fc.integer({ min: -3, max: 45 }).map((day) => addDays(START, day)),
  { freq: 2 },
);
const size = fc.constantFrom(null, ...SIZES);
const history = fc.record({
  zone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  days: fc.integer({ min: 1, max: 45 }),
  steps: fc.array(
    fc.record({
      act: fc.constantFrom(
        'add',
        'add',
        'add',
        'tick',
        'tick',
        'tick',
        'untick',
        'assign',
        'leave',
        'join',
        'everyone',
        'start',
        'deadline',
        'remove',
      ),
      hoursLater: fc.integer({ min: 0, max: 40 }),
      who: fc.constantFrom(null, ...NAMES),
      pick: fc.nat(),
      size,
      dueDate,
    }),
    { maxLength: 60, size: 'max' },
  ),
});

function play({ days, steps }) {
  const dates = { startDate: START, endDate: addDays(START, days - 1) };
  const room = testRoom({ ...dates, members: NAMES.slice(0, 3), createdAt: FIRST_WRITE });
  let time = FIRST_WRITE;
  const categoryId = room.addCategory('Proposal', null);
  for (const { act, hoursLater, who, pick, size, dueDate } of steps) {
    room.at((time += hoursLater * HOUR_MS));
    const assigneeId = isMember(room.state, who) ? who : null;
    const todo = room.state.todos[pick % room.state.todos.length];
    const fields = { size, dueDate, categoryId: pick % 2 ? categoryId : null };
    if (act === 'add') room.add(1 + (pick % 3), { ...fields, assigneeId });
    if (act === 'everyone') room.add(1, { ...fields, assigneeId: EVERYONE });
    if (act === 'tick' && todo) room.tick(assigneeId ?? 'Ann', todo.id);
    if (act === 'untick' && todo) room.edit('Ann', todo.id, { status: 'open' });
    if (act === 'assign' && todo) room.edit('Ann', todo.id, { assigneeId });
    if (act === 'start' && todo) room.edit('Ann', todo.id, { started: true, size });
    if (act === 'remove' && todo) room.write('Ann', 'todo.remove', todo.id);
    if (act === 'deadline') room.write('Ann', 'category.update', categoryId, { dueDate });
    if (act === 'leave' && assigneeId && who !== 'Ann') room.write(who, 'room.leave');
    if (act === 'join' && who && !assigneeId) room.join(who);
    // As a screen does, so that what is remembered between counts is put to the test.
    room.progress();
  }
  return room;
}

const forAnyRoom = (check, extra = fc.constant(null)) =>
  fc.assert(
    fc.property(history, extra, (played, value) => {
      inTimeZone(played.zone, () => check(play(played), value));
    }),
    { seed: 20270106, numRuns: 150 },
  );
const sumOf = (lines, field) => lines.reduce((sum, line) => sum + line[field], 0);

test('a room counted after each write ends with the figures of one counted afresh', () => {
  forAnyRoom((room) => {
    const followed = room.progress();
    room.state = structuredClone(room.state);
    assert.deepEqual(followed, room.progress());
  });
});

test('people, leavers and Unassigned add up to the room, and so do the categories, in any time zone', () => {
  forAnyRoom((room) => {
    const { team, members, leavers, unassigned, categories } = room.progress();
    assert.equal(team.total, room.state.todos.length);
    for (const field of [
      'total',
      'done',
      'open',
      'overdue',
      'doneThisWeek',
      'hours',
      'hoursDone',
    ]) {
      for (const lines of [[...members, ...leavers, unassigned], categories]) {
        assert.equal(sumOf(lines, field), team[field], field);
      }
    }
  });
});

test('nobody is behind by more than they have open, or behind or quiet before the start', () => {
  forAnyRoom((room) => {
    const { members, period } = room.progress();
    for (const { behindBy, overdue, open, quiet } of members) {
      if (period.phase === 'before') assert.deepEqual([behindBy, quiet], [0, false]);
      else assert.ok(behindBy >= overdue && behindBy <= open);
    }
  });
});

test("the chart only rises, stays under the scope and ends on today's figures", () => {
  forAnyRoom((room) => {
    const { team, period } = room.progress();
    const { days } = burnUp(room.state, period);
    days.forEach(({ done, scope }, n) =>
      assert.ok(done <= scope && done >= (days[n - 1]?.done ?? 0)),
    );
    assert.deepEqual([days.at(-1).scope, days.at(-1).done], [team.total, team.done]);
  });
});

test('joining, reassigning and leaving change neither the chart nor the forecast', () => {
  forAnyRoom((room) => {
    const picture = () => [burnUp(room.state, room.progress().period), room.progress().forecast];
    const before = picture();
    room.join('Eve');
    const single = room.state.todos.filter(({ groupId }) => !groupId);
    single.forEach(({ id }, n) => n % 2 && room.edit('Ann', id, { assigneeId: 'Eve' }));
    room.write('Eve', 'room.leave');
    assert.deepEqual(picture(), before);
  });
});

test('the forecast lies within its band, between what is done and all there is', () => {
  forAnyRoom((room) => {
    const { forecast, team } = room.progress();
    if (!forecast) return;
    const counts = [team.done, forecast.low, forecast.likely, forecast.high, team.total];
    assert.ok(
      counts.every((count, n) => count >= (counts[n - 1] ?? 0)),
      counts.join(),
    );
  });
});

test('the room stands as its worst line does, and every heading agrees with its list', () => {
  forAnyRoom((room) => {
    const { team, members, leavers, unassigned, period } = room.progress();
    const lines = [...members, ...leavers, unassigned];
    const worst = ['behind', 'atRisk', 'onTrack', 'done', 'nothing'].find((status) =>
      lines.some((line) => line.status === status),
    );
    assert.equal(team.status, worst);
    assert.equal(unassigned.done, 0);
    for (const { id = null, overdue, open, done } of lines) {
      const lists = Object.values(workOf(room.state, id, period.today));
      assert.deepEqual(
        lists.map(({ length }) => length),
        [overdue, open - overdue, done],
      );
    }
  });
});

test('after Split evenly, handing one dealt to-do on could not make the hours more level', () => {
  forAnyRoom(
    (room, items) => {
      const { members, period } = room.progress();
      const dealt = splitEvenly(room.state, items, period.today);
      const loadOf = ({ id, hoursOpen }) =>
        hoursOpen + totalHours(items.filter((_, n) => dealt[n] === id));
      const lightest = Math.min(...members.map(loadOf));
      items.forEach((item, n) => {
        const taker = members.find(({ id }) => id === dealt[n]);
        assert.ok(loadOf(taker) - hoursOf(item) <= lightest);
      });
    },
    fc.array(fc.record({ dueDate, size }), { maxLength: 30, size: 'max' }),
  );
});

test('every state of a room can be put into words', () => {
  forAnyRoom((room) => {
    const progress = room.progress();
    const reasons = [...progress.members, progress.unassigned].map((line) =>
      statusReason(line, progress.period),
    );
    const words = [
      chartInWords(progress),
      summaryText(summaryOf(room.state, progress)),
      ...reasons,
      ...Object.values(roomStanding(progress)).map(String),
    ];
    assert.doesNotMatch(words.join('\n'), /NaN|null|undefined|Infinity| -\d/);
  });
});
