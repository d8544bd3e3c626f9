import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYONE } from '../schemas/todo.js';
import { burnUp } from './burnUp.js';
import { dayInWords } from './chartWords.js';
import { nextStep } from './nextStep.js';
import { activityByDay, workOf } from './personWork.js';
import { summaryOf, summaryText } from '../report/summary.js';
import { routineRoom, WEEKDAYS } from '../routines/testRoutines.js';
import { testRoom } from './testRoom.js';

const march = (members) => testRoom({ startDate: '2027-03-01', endDate: '2027-03-31', members });
const chartOf = (room) => burnUp(room.state, room.progress().period);

test('added work explains a falling percentage for a week, and the first plan does not', () => {
  const room = march();
  room.tick('Ann', ...room.add(5).slice(0, 3));
  assert.equal(chartOf(room).growth, null);
  room.at('2027-03-04T12:00').add(5);
  assert.deepEqual(chartOf(room).growth, { added: 5, percentWithout: 60 });
  assert.deepEqual(chartOf(room).days[3], { scope: 10, done: 3, added: 5, finished: 0 });
  assert.equal(chartOf(room.at('2027-03-11T00:00')).growth, null);
});

test('a to-do made and ticked offline is in scope from its tick', () => {
  const room = march().at('2027-03-03T12:00');
  const doneAt = new Date('2027-03-02T12:00').toISOString();
  room.edit('Ann', room.add(1)[0], { status: 'done', doneAt });
  assert.deepEqual(chartOf(room).days[1], { scope: 1, done: 1, added: 1, finished: 1 });
});

test("a finished room's chart stops at its end", () => {
  const room = march();
  room.tick('Ann', ...room.add(1));
  assert.equal(chartOf(room.at('2028-01-01T12:00')).days.length, 31);
});

test('next comes my most pressing to-do, then a call for help, then one that nobody has', () => {
  const room = march();
  const [free] = room.add(1);
  const [stuck] = room.add(2, { assigneeId: 'Ben' });
  const [undated] = room.add(1, { assigneeId: 'Ann' });
  const [dated] = room.add(1, { assigneeId: 'Ann', dueDate: '2027-03-20' });
  room.edit('Ben', stuck, { needsHelp: true });
  const steps = [];
  for (let step; (step = nextStep(room.state, 'Ann')); room.tick('Ann', step.todo.id)) {
    steps.push(`${step.kind} ${step.todo.id}`);
  }
  assert.deepEqual(steps, [`mine ${dated}`, `mine ${undated}`, `help ${stuck}`, `take ${free}`]);
});

test("a person's work is sorted into overdue, upcoming and done, and counted by day", () => {
  const room = march();
  const [undated, later, late, first, second] = [
    null,
    '2027-03-20',
    '2027-03-05',
    null,
    null,
  ].flatMap((dueDate) => room.add(1, { assigneeId: 'Ben', dueDate }));
  room.at('2027-03-08T12:00').tick('Ben', first);
  room.at('2027-03-10T12:00').tick('Ann', second);
  const ids = Object.values(workOf(room.state, 'Ben', '2027-03-10')).map((todos) =>
    todos.map(({ id }) => id),
  );
  assert.deepEqual(ids, [[late], [later, undated], [second, first]]);
  assert.deepEqual(activityByDay(room.state.todos, 'Ben', '2027-03-10').slice(-3), [
    { date: '2027-03-08', done: 1, added: 0 },
    { date: '2027-03-09', done: 0, added: 0 },
    { date: '2027-03-10', done: 1, added: 0 },
  ]);
});

test('the summary says who did what, a member who left included', () => {
  const room = march(['Ann', 'Ben', 'Cy', '민지']);
  room.at('2027-03-02T12:00').tick('Ann', room.add(2, { assigneeId: 'Ben' })[0]);
  room.tick('Cy', room.add(2, { assigneeId: 'Cy' })[0]);
  room.tick('민지', ...room.add(1));
  room.write('Cy', 'room.leave');
  assert.equal(
    summaryText(summaryOf(room.state, room.progress())),
    `Study group: Pass the exam
1 March to 31 March
3 of 5 done (60%). To finish by the end, do 1 to-do every 15 days.

Ann: nothing assigned

Ben: 1 of 2 done (50%)
✓ Task 1 (2 Mar, ticked by Ann)

민지: 1 of 1 done (100%)
✓ Task 5 (2 Mar)

Cy: 1 of 1 done (100%) · left 2 Mar
✓ Task 3 (2 Mar)

Still open: 2
○ Task 2 (Ben)
○ Task 4 (unassigned)`,
  );
});

test('the summary names someone who left with nothing finished', () => {
  const room = march(['Ann', 'Ben']);
  room.add(1, { assigneeId: 'Ben' });
  room.at('2027-03-09T12:00').write('Ben', 'room.leave');
  assert.match(summaryText(summaryOf(room.state, room.progress())), /^Ben: left 9 Mar$/m);
});

test('the summary of a room with only routines says what each person kept', () => {
  const room = routineRoom(WEEKDAYS).does('Ben', 0).does('Ann', 0, 1, 2).on(3);
  assert.deepEqual(summaryText(summaryOf(room.state, room.progress())).split('\n').slice(2), [
    'Routines: 4 of 6 kept.',
    '',
    'Ann: 3 of 3 kept',
    '↻ Words (3 of 3 kept)',
    '',
    'Ben: 1 of 3 kept',
    '↻ Words (1 of 3 kept)',
  ]);
});

test('the summary names an open Everyone to-do once, with those who have yet to do it', () => {
  const room = march(['Ann', 'Ben', 'Cy']);
  room.tick('Ann', ...room.add(1, { assigneeId: EVERYONE }));
  assert.match(
    summaryText(summaryOf(room.state, room.progress())),
    /Still open: 2\n○ Task 1 \(Ben, Cy\)$/,
  );
});

test('a day of the chart is read out with its figures, past or to come', () => {
  const room = march();
  const ids = room.add(28);
  [1, 2, 3, 4].forEach((day) => room.at(`2027-03-0${day}T12:00`).tick('Ann', ids[day]));
  room.add(3);
  const progress = room.at('2027-03-05T12:00').progress();
  const read = (day) => Object.values(dayInWords(day, chartOf(room), progress)).flat();
  assert.deepEqual(read(1), ['Tue 2 Mar', '2 of 28 done', 'plan 2']);
  assert.deepEqual(read(3), ['Thu 4 Mar', '4 of 31 done', 'plan 4', '3 added']);
  assert.deepEqual(read(9), ['Wed 10 Mar', 'forecast 9 of 31', 'plan 10']);
});

test("the chart's plan steps up on due dates, and rises evenly to a deadline", () => {
  const room = march();
  room.add(10, { categoryId: room.addCategory('Proposal', '2027-03-10') });
  room.add(4, { dueDate: '2027-03-20' });
  const chart = chartOf(room);
  assert.deepEqual(
    [4, 9, 18, 19, 30].map((day) => Math.round(chart.plan[day])),
    [5, 10, 10, 14, 14],
  );
  assert.deepEqual(dayInWords(9, chart, room.progress()).figures, [
    'plan 10 of 14',
    'Proposal due',
  ]);
});
