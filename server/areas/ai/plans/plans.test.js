import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { languagesOf, MODELS } from '../models/catalogue.js';
import { startWithModel } from '../testing/startWithModel.js';
import { closestPlan } from './closestPlan.js';
import { readMarked } from './marks.js';
import { SHOWN_IN } from './shownInLanguages.js';
import { WORKED_PLANS } from './workedPlans.js';

test('every worked plan would itself pass as a plan', () => {
  assert.ok(WORKED_PLANS.length >= 100);
  for (const { goal, kind, stages, text } of WORKED_PLANS) {
    const titles = stages.flatMap(({ todos }) => todos.map(({ title }) => title));
    for (const [line] of text.matchAll(/ \| (small|medium|large)[^;\n]*/g)) {
      assert.equal(` | ${readMarked(line).marks.replace(' once', '')}`, line.toLowerCase());
    }
    assert.ok(kind && stages.length === 3 && titles.length >= 5 && titles.length <= 10, goal);
    for (const title of titles) assert.equal(cleanTitle(title), title);
    for (const { name } of stages) assert.equal(cleanCategory(name), name);
  }
});

test('each language of the default model has an example of its own', () => {
  const languages = languagesOf(MODELS.default.name).filter((name) => name !== 'English');
  assert.deepEqual(Object.keys(SHOWN_IN).sort(), languages.sort());
});

test('a first stage without a usable name loses none of its to-dos', async (t) => {
  const { ask } = await startWithModel(t, { plan: [{ name: '<b>', todos: ['Dig the pond'] }] });
  const [{ category, title }] = (await ask({ goal: 'Frog pond' })).todos;
  assert.deepEqual([category, title], ['Frog pond', 'Dig the pond']);
});

test('the worked plan is chosen by the kind of goal, not by its subject or a common word', () => {
  const kinds = {
    'A podcast about marathons': /podcast/,
    'Organize a charity run': /sponsored walk/,
    'Run 10k': /marathon/,
    'Invent a card game': /board game/,
    'Learn to play the guitar': /ukulele/,
    'Write the final thesis on tourism': /thesis/,
    'Raise £1,500 for the food bank': /Raise \$/,
    '토익 900점': /오픽/,
    '게임 리뷰 유튜브 시작하기': /유튜브/,
  };
  for (const [goal, kind] of Object.entries(kinds)) assert.match(closestPlan(goal).plan.goal, kind);
  for (const goal of ['Make and open something by night', '아이들에게 그림책 읽어 주기']) {
    assert.deepEqual(closestPlan(goal), {});
  }
});

test('a kind that is named only in passing lends its ideas only if the model agrees', async (t) => {
  const { ask, model } = await startWithModel(t);
  const isGivenIdeas = async (goal, isOtherKind) => {
    model.script({ isOtherKind });
    await ask({ goal });
    return model.requests.at(-1).messages.at(-1).content.includes('Ideas');
  };
  assert.equal(await isGivenIdeas('Bake a wedding cake', true), false);
  assert.equal(await isGivenIdeas('Bake a wedding cake', false), true);
  assert.equal(await isGivenIdeas('Plan a wedding', true), true);
});
