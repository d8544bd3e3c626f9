import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  allTicked,
  asked,
  EMPTY_PLAN,
  itemSaved,
  itemTicked,
  planReducer,
  statusChanged,
  suggested,
  titlesToAvoid,
} from './plan.js';

const REQUEST = { goal: 'Dig a pond' };
const ask = asked({ request: REQUEST, basis: { span: null, dates: {} } });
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

test('one part joins what is listed, and repeats none of it', () => {
  const request = { ...REQUEST, part: { name: 'Work' } };
  const first = [ask, offer('Measure'), done];
  assert.deepEqual(titlesToAvoid(play(...first), request, { isAddition: false }), ['Measure']);
  const plan = play(...first, asked({ ...ask.payload, request }), offer('Dig'));
  assert.deepEqual(listed(plan), ['· Measure', '· Dig']);
});
