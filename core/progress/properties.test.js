import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, HOUR_MS } from '../dates.js';
import { isMember } from '../roomState.js';
import { burnUp } from './burnUp.js';
import { chartInWords } from './chartWords.js';
import { splitEvenly } from './splitEvenly.js';
import { statusReason } from './standingWords.js';
import { summaryOf, summaryText } from './summary.js';
import { inTimeZone, testRoom } from './testRoom.js';

const NAMES = ['Ann', 'Ben', 'Cy', 'Dee'];
// The periods cross the spring clock changes of America and Europe.
const START = '2027-03-08';
const FIRST_WRITE = Date.parse('2027-03-04T00:00Z');

const dueDate = fc.option(
  fc.integer({ min: -3, max: 45 }).map((day) => addDays(START, day)),
  { freq: 2 },
);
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
      ),
      hoursLater: fc.integer({ min: 0, max: 40 }),
      who: fc.constantFrom(null, ...NAMES),
      pick: fc.nat(),
      dueDate,
    }),
    { maxLength: 60, size: 'max' },
  ),
});

function play({ days, steps }) {
  const dates = { startDate: START, endDate: addDays(START, days - 1) };
  const room = testRoom({ ...dates, members: NAMES, createdAt: FIRST_WRITE });
  let time = FIRST_WRITE;
  for (const { act, hoursLater, who, pick, dueDate } of steps) {
    room.at((time += hoursLater * HOUR_MS));
    const assigneeId = isMember(room.state, who) ? who : null;
    const todo = room.state.todos[pick % room.state.todos.length];
    if (act === 'add') room.add(1 + (pick % 3), { assigneeId, dueDate });
    if (act === 'tick' && todo) room.tick(assigneeId ?? 'Ann', todo.id);
    if (act === 'untick' && todo) room.edit('Ann', todo.id, { status: 'open' });
    if (act === 'assign' && todo) room.edit('Ann', todo.id, { assigneeId });
    if (act === 'leave' && assigneeId === 'Dee') room.write('Dee', 'room.leave');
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

test('people plus Unassigned add up to the room, and so do the categories, in any time zone', () => {
  forAnyRoom((room) => {
    const { team, members, unassigned, categories } = room.progress();
    assert.equal(team.total, room.state.todos.length);
    for (const field of ['total', 'done', 'open', 'overdue', 'doneThisWeek', 'expected']) {
      for (const lines of [[...members, unassigned], categories]) {
        assert.ok(Math.abs(sumOf(lines, field) - team[field]) < 1e-6, field);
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
    const { days } = burnUp(room.state.todos, period);
    days.forEach(({ done, scope }, n) =>
      assert.ok(done <= scope && done >= (days[n - 1]?.done ?? 0)),
    );
    assert.deepEqual([days.at(-1).scope, days.at(-1).done], [team.total, team.done]);
  });
});

test('leaving and reassigning change neither the chart nor the forecast', () => {
  forAnyRoom((room) => {
    const picture = () => [
      burnUp(room.state.todos, room.progress().period),
      room.progress().forecast,
    ];
    const before = picture();
    room.write('Ben', 'room.leave');
    room.state.todos.forEach(({ id }, n) => n % 2 && room.edit('Ann', id, { assigneeId: 'Cy' }));
    assert.deepEqual(picture(), before);
  });
});

test('the forecast lies within its range, and a tick never makes it later', () => {
  forAnyRoom((room) => {
    const { forecast, period } = room.progress();
    if (forecast.kind !== 'dated') return;
    const { earliest, finish, latest } = forecast;
    assert.ok(period.todayIndex <= earliest.day && earliest.day <= finish.day);
    assert.ok(finish.day <= (latest?.day ?? Infinity));
    room.tick('Ann', room.state.todos.find(({ status }) => status === 'open').id);
    assert.ok(room.progress().forecast.finish.day <= finish.day);
  });
});

test('after Split evenly, nobody who was dealt to has two more than anyone else', () => {
  forAnyRoom(
    (room, items) => {
      const dealt = splitEvenly(room.state, items);
      const loads = room.progress().members.map(({ id, open }) => {
        const received = dealt.filter((assigneeId) => assigneeId === id).length;
        return { received, load: open + received };
      });
      const lightest = Math.min(...loads.map(({ load }) => load));
      assert.equal(sumOf(loads, 'received'), items.length);
      assert.ok(loads.every(({ received, load }) => received === 0 || load <= lightest + 1));
    },
    fc.array(fc.record({ dueDate }), { maxLength: 30, size: 'max' }),
  );
});

test('every state of a room can be put into words', () => {
  forAnyRoom((room) => {
    const progress = room.progress();
    const reasons = progress.members.map((member) => statusReason(member, progress.period));
    const words = [
      chartInWords(progress),
      summaryText(summaryOf(room.state, progress)),
      ...reasons,
    ];
    assert.doesNotMatch(words.join('\n'), /NaN|null|undefined|Infinity| -\d/);
  });
});
