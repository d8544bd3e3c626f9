import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../../../core/dates.js';
import { fitToSpan } from './dates.js';
import {
  allTicked,
  asked,
  dateOrderChosen,
  deadlineCorrected,
  deadlineFound,
  deadlineTicked,
  EMPTY_PLAN,
  itemSaved,
  planReducer,
  sizesKept,
  suggested,
} from './plan.js';
import { groupsOf, keptLabel, keptOf, lastDeadline, reviewOf } from './review.js';

const march = (day) => addDays('2027-02-28', day);
const SETTING = { span: { first: march(1), last: march(28) }, firstDay: march(1), categories: [] };
const UNCLEAR = { dayFirst: '2027-04-03', monthFirst: '2027-03-04' };

// A step is an action, or a function from the plan so far to one.
const play = (...steps) =>
  steps.reduce((plan, step) => planReducer(plan, step.type ? step : step(plan)), EMPTY_PLAN);
const ask =
  (request = { brief: 'The brief' }, hasWork = false) =>
  (plan) =>
    asked({ request, basis: { ...reviewOf(plan, SETTING).basis, hasWork } });
const due = (name, dueDate, more) => deadlineFound({ name, dueDate, quote: `On ${name}`, ...more });
const todo = (category, title, dueDate, more) =>
  suggested({ category, title, dueDate, size: 'medium', everyone: false, ...more });
const edit = (title, fields) => (plan) =>
  itemSaved({ ...plan.items.find((item) => item.title === title), ...fields });
const datesIn = (plan, setting) =>
  reviewOf(plan, { ...SETTING, ...setting }).items.map(({ dueDate }) => dueDate);
const keep = (plan, setting) => keptOf(reviewOf(plan, { ...SETTING, ...setting }), null);
const deadlinesIn = (kept) => kept.deadlines.map(({ name, dueDate }) => [name, dueDate]);

const BRIEF = [
  ask(),
  due('Report', march(20)),
  due('Proposal', march(10)),
  todo('Proposal', 'Read', march(5), { everyone: true }),
  todo('Proposal', 'Write', march(10)),
  todo('Report', 'Measure', march(15), { repeat: { timesPerWeek: 3 } }),
  todo('Report', 'Edit', march(20), { size: 'small' }),
];
const [REPORT, PROPOSAL] = [1, 2];

test('no size, Everyone or routine is saved until it is accepted', () => {
  const kept = keep(play(...BRIEF, allTicked(true)));
  assert.equal(keptLabel(kept), '4 to-dos and 2 deadlines');
  assert.ok(kept.todos.every(({ size, assigneeId }) => size === null && assigneeId === null));
});

test('sizes are accepted together, around those that a person chose or cleared', () => {
  const chosen = [edit('Read', { size: 'large', everyone: true }), edit('Write', { size: null })];
  const routine = edit('Measure', { repeat: { timesPerWeek: 3 } });
  const kept = keep(play(...BRIEF, allTicked(true), ...chosen, routine, sizesKept(true)));
  assert.deepEqual(
    kept.todos.map(({ size, assigneeId }) => `${size} ${assigneeId}`),
    ['large everyone', 'null null', 'small null'],
  );
  assert.deepEqual(kept.routines, [{ title: 'Measure', timesPerWeek: 3, memberIds: null }]);
  assert.equal(keptLabel(kept), '3 to-dos, 2 deadlines and 1 routine');
});

test('a routine goes to one person with the rest, and is everyone’s in a split', () => {
  const review = reviewOf(
    play(...BRIEF, edit('Measure', { repeat: { timesPerWeek: 3 } })),
    SETTING,
  );
  assert.deepEqual(keptOf(review, 'ben').routines[0].memberIds, ['ben']);
  assert.equal(keptOf(review, new Map()).routines[0].memberIds, null);
});

test('a deadline goes with its to-dos unless it is unticked', () => {
  const ticked = [...BRIEF, edit('Edit')];
  assert.deepEqual(deadlinesIn(keep(play(...ticked))), [['Report', march(20)]]);
  const refused = play(...ticked, deadlineTicked({ key: REPORT, ticked: false }));
  assert.deepEqual(keep(refused).deadlines, []);
  assert.equal(lastDeadline(reviewOf(refused, SETTING).deadlines).name, 'Proposal');
});

test('a deadline that the room has is moved only by a tick of its own', () => {
  const categories = [{ id: 'c', name: 'proposal', dueDate: march(4) }];
  const plan = play(...BRIEF, edit('Write'));
  assert.deepEqual(keep(plan, { categories }).deadlines, []);
  assert.deepEqual(datesIn(plan, { categories }).slice(0, 2), [march(2), march(4)]);
  const moved = planReducer(plan, deadlineTicked({ key: PROPOSAL, ticked: true }));
  assert.equal(keep(moved, { categories }).deadlines[0].moves.id, 'c');
});

test('to-dos follow a corrected deadline, and not the room’s end', () => {
  const span = { first: march(1), last: march(60) };
  assert.deepEqual(datesIn(play(...BRIEF), { span }), [5, 10, 15, 20].map(march));
  const corrected = deadlineCorrected({ key: PROPOSAL, name: 'Pitch', dueDate: march(16) });
  const plan = play(...BRIEF, corrected);
  assert.deepEqual(datesIn(plan), [8, 16, 18, 20].map(march));
  assert.deepEqual(
    groupsOf(reviewOf(plan, SETTING)).map(({ name, items }) => [name, items.length]),
    [
      ['Pitch', 2],
      ['Report', 2],
    ],
  );
});

test('a changed size moves the dates of its own part, but never one that a person chose', () => {
  const larger = edit('Read', { size: 'large' });
  assert.deepEqual(datesIn(play(...BRIEF, larger)), [8, 10, 15, 20].map(march));
  const chosen = edit('Read', { dueDate: march(2), basis: null });
  assert.equal(datesIn(play(...BRIEF, chosen, larger))[0], march(2));
});

test('an addition keeps its place among the existing work whatever its size', () => {
  const additions = [todo('Build', 'Test', march(6)), todo('Build', 'Ship', march(25))];
  const plan = play(ask({}, true), ...additions, edit('Test', { size: 'large' }));
  assert.deepEqual(datesIn(plan), [6, 25].map(march));
});

test('one answer settles every unclear date, and dates the stages that lead up to them', () => {
  const unclear = [
    ask(),
    due('Essay', null, { dateChoices: UNCLEAR }),
    due('Talk', null, { dateChoices: { dayFirst: '2027-06-05', monthFirst: '2027-05-06' } }),
    todo('Research', 'Read', null),
    todo('Essay', 'Write', null),
    allTicked(true),
  ];
  assert.deepEqual(keep(play(...unclear)).deadlines, []);
  const plan = play(...unclear, dateOrderChosen('monthFirst'));
  assert.deepEqual(deadlinesIn(keep(plan)), [
    ['Essay', march(4)],
    ['Talk', '2027-05-06'],
  ]);
  assert.deepEqual(datesIn(plan), [2, 4].map(march));
  const names = groupsOf(reviewOf(plan, SETTING)).map(({ name }) => name);
  assert.deepEqual(names, ['Research', 'Essay', 'Talk']);
});

test('a new try keeps a corrected deadline, and dates its new to-dos by the correction', () => {
  const corrected = deadlineCorrected({ key: PROPOSAL, name: 'Pitch', dueDate: march(16) });
  const again = due('Outline', march(10), { quote: 'On Proposal' });
  const plan = play(...BRIEF, corrected, ask(), again, todo('Outline', 'Draft', march(10)));
  assert.deepEqual(
    plan.deadlines.map(({ name }) => name),
    ['Pitch'],
  );
  const [{ category, dueDate }] = reviewOf(plan, SETTING).items;
  assert.deepEqual([category, dueDate], ['Pitch', march(16)]);
});

test('a changed brief gives a ticked deadline its new date', () => {
  const plan = play(...BRIEF, edit('Edit'), ask({ brief: 'Newer' }), due('Report', march(25)));
  assert.deepEqual(deadlinesIn(keep(plan)), [['Report', march(25)]]);
  assert.deepEqual(datesIn(plan), [march(25)]);
});

test('a computed date lands inside any new span, and stays put in the same one', () => {
  const spans = fc
    .tuple(fc.nat(400), fc.nat(400))
    .map(([start, days]) => ({ first: march(start), last: march(start + days), days }));
  const holds = fc.property(spans, spans, fc.nat(), (from, to, pick) => {
    const date = addDays(from.first, pick % (from.days + 1));
    const fitted = fitToSpan(date, from, to);
    assert.ok(fitted >= to.first && fitted <= to.last);
    assert.equal(fitToSpan(date, from, { ...from }), date);
  });
  fc.assert(holds, { seed: 4 });
});
