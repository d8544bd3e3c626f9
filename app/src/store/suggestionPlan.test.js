import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../../core/dates.js';
import {
  allTicked,
  asked,
  EMPTY_PLAN,
  fitToSpan,
  itemSaved,
  itemTicked,
  planReducer,
  statusChanged,
  suggested,
  titlesToAvoid,
} from './suggestionPlan.js';

const REQUEST = { goal: 'Dig a pond' };
const ask = asked({ request: REQUEST, span: null });
const done = statusChanged({ phase: 'done' });
const offer = (title) => suggested({ category: 'Work', title, dueDate: null });
const tick = (key) => itemTicked({ key, ticked: true });
const play = (...actions) => actions.reduce(planReducer, EMPTY_PLAN);
const listed = ({ items }) => items.map(({ title, ticked }) => `${ticked ? '✓' : '·'} ${title}`);

test('Tick all while the model writes also ticks the rest of that try, and no later one', () => {
  const first = [ask, offer('Measure'), allTicked(true), offer('Dig'), done];
  assert.deepEqual(listed(play(...first, ask, offer('Fill'))), ['✓ Measure', '✓ Dig', '· Fill']);
});

test('a new try replaces only untouched items, and repeats none that was kept', () => {
  const plan = play(ask, offer('Measure'), offer('Dig'), tick(1), done, ask, offer('measure'));
  assert.deepEqual(listed(plan), ['✓ Measure']);
});

test('an item being edited while a new try replaces it comes back with the edit', () => {
  const [item] = play(ask, offer('Dig')).items;
  const replaced = [ask, offer('Dig'), done, ask, offer('Fill'), tick(item.key)];
  const plan = play(...replaced, itemSaved({ ...item, title: 'Dig deep' }));
  assert.deepEqual(listed(plan), ['· Fill', '✓ Dig deep']);
  assert.equal(plan.items[1].source, 'ai');
});

test('a first plan is tried again afresh, avoiding only what was kept', () => {
  const plan = play(ask, offer('Measure'), offer('Dig'), done);
  assert.deepEqual(titlesToAvoid(plan, REQUEST, { isAddition: false }), []);
  assert.deepEqual(titlesToAvoid(planReducer(plan, tick(2)), REQUEST, { isAddition: false }), [
    'Dig',
  ]);
});

test('the same addition again avoids all that was shown, and a steered one only what was kept', () => {
  const plan = play(ask, offer('Measure'), offer('Dig'), tick(2), done);
  const avoided = (request) => titlesToAvoid(plan, request, { isAddition: true });
  assert.deepEqual(avoided(REQUEST), ['Measure', 'Dig']);
  assert.deepEqual(avoided({ ...REQUEST, steer: 'fish' }), ['Dig']);
});

test('a computed date lands inside any new period, and stays put in the same one', () => {
  const spanOf = (start, days) => {
    const first = addDays('2027-01-01', start);
    return { first, last: addDays(first, days) };
  };
  const spans = fc.tuple(fc.nat(400), fc.nat(400));
  const holds = fc.property(spans, spans, fc.nat(), ([start, days], next, pick) => {
    const span = spanOf(start, days);
    const to = spanOf(...next);
    const item = { span, dueDate: addDays(span.first, pick % (days + 1)) };
    const { dueDate } = fitToSpan(item, to);
    assert.ok(dueDate >= to.first && dueDate <= to.last);
    assert.equal(fitToSpan(item, span).dueDate, item.dueDate);
    assert.equal(fitToSpan({ ...item, span: null }, to).dueDate, item.dueDate);
  });
  fc.assert(holds, { seed: 4 });
});
