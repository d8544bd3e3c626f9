import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { readMarked } from './marks.js';
import { closestPlan, WORKED_PLANS } from './workedPlans.js';

test('every worked plan would itself pass as a plan', () => {
  assert.ok(WORKED_PLANS.length >= 100);
  for (const { goal, kind, stages, text } of WORKED_PLANS) {
    const titles = stages.flatMap(({ todos }) => todos.map(({ title }) => title));
    for (const [line] of text.matchAll(/ \| (small|medium|large)[^;\n]*/g)) {
      assert.equal(` | ${readMarked(line).marks.replace(' once', '')}`, line.toLowerCase());
    }
    assert.ok(kind && stages.length >= 2 && titles.length >= 5 && titles.length <= 10, goal);
    for (const title of titles) assert.equal(cleanTitle(title), title);
    for (const { name } of stages) assert.equal(cleanCategory(name), name);
  }
});

test('the worked plan is chosen by the kind of goal, not by its subject or a common word', () => {
  const kinds = {
    'A podcast about marathons': /podcast/,
    'Organize a charity run': /sponsored walk/,
    'Run 10k': /marathon/,
    'Invent a card game': /board game/,
    '토익 900점': /오픽/,
  };
  for (const [goal, kind] of Object.entries(kinds)) assert.match(closestPlan(goal).goal, kind);
  assert.equal(closestPlan('Make and open something by night'), undefined);
});
