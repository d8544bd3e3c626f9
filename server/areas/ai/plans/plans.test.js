import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { languagesOf, MODELS } from '../models/catalogue.js';
import { startWithModel } from '../testing/startWithModel.js';
import { closestPlans } from './closestPlan.js';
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
  for (const [goal, kind] of Object.entries(kinds))
    assert.match(closestPlans(goal)[0].plan.goal, kind);
  for (const goal of [
    'Make and open something by night',
    '아이들에게 그림책 읽어 주기',
    '운동장에 표지판 세우기',
    '유학생에게 길 안내해 주기',
  ]) {
    assert.deepEqual(closestPlans(goal), []);
  }
});

test('a kind that is named only in passing lends its ideas only if the model agrees', async (t) => {
  const { ask, model } = await startWithModel(t);
  const isGivenIdeas = async (goal, isOtherKind) => {
    model.script({ isOtherKind });
    await ask({ goal });
    return model.requests.at(-1).messages.at(-1).content.includes('Idea:');
  };
  assert.equal(await isGivenIdeas('Bake a wedding cake', true), false);
  assert.equal(await isGivenIdeas('Bake a wedding cake', false), true);
  assert.equal(await isGivenIdeas('Plan a wedding', true), true);
  assert.equal(await isGivenIdeas('Sell our old piano', true), false);
  assert.equal(await isGivenIdeas('Learn the piano', true), true);
});

const ideasGiven = (model) =>
  model.requests
    .at(-1)
    .messages.at(-1)
    .content.match(/(?<=^Idea: ).*/gm);

test('a to-do has the marks of its idea, unless the model writes its own', async (t) => {
  const plan = [
    { name: 'Prepare', todos: ['Write the ghost story', 'Sketch each shot | small all'] },
    { name: 'Shoot', todos: ['Borrow a camera', 'Rehearse in the cellar', 'Film at night'] },
  ];
  const { ask } = await startWithModel(t, { plan });
  const { todos } = await ask({ goal: 'Make a short horror film' });
  assert.deepEqual(
    todos.slice(1).map(({ size, everyone }) => [size, everyone]),
    [
      ['small', true],
      ['small', false],
      ['medium', true],
      ['large', true],
    ],
  );
});

test('a stage that is cut short keeps the idea that it leads up to', async (t) => {
  const { ask, model } = await startWithModel(t, { wish: { shorter: true } });
  await ask({ goal: 'Make a short horror film', steer: 'shorter' });
  assert.deepEqual(ideasGiven(model).slice(3, 6), [
    'Shoot',
    'Borrow camera and sound gear',
    'Shoot every scene',
  ]);
});

test('a Korean goal of an unknown kind gets the ideas for its last verb', async (t) => {
  const plan = [{ name: '준비', todos: ['자료 찾아보기'] }];
  const { ask, model } = await startWithModel(t, { plan, isOtherKind: true });
  for (const [goal, firstStage] of [
    ['여행 가방 바퀴 고치기', '진단'],
    ['낡은 소파 고치기', '진단'],
    ['지명 유래 조사해서 안내판 세우기', '설계'],
    ['아이들에게 그림책 읽어 주기', '준비'],
  ]) {
    await ask({ goal });
    assert.equal(ideasGiven(model)[0], firstStage);
  }
});

test('a plan from a brief follows no worked plan', async (t) => {
  const { ask, model } = await startWithModel(t);
  await ask({ goal: 'Make a short horror film', brief: 'Interview 5 projectionists.' });
  assert.equal(ideasGiven(model), null);
});

test('a line is refused for a word of an example, not for sharing letters with it', async (t) => {
  const wanted = ['ポスターを作る', 'プランを選ぶ'];
  const plan = [{ name: '準備', todos: [...wanted, 'スタンプラリーを開く'] }];
  const { ask } = await startWithModel(t, { plan, inEnglish: 'Hang nameplates' });
  const { todos } = await ask({ goal: '桜の木に名札を付ける' });
  assert.deepEqual(
    todos.map(({ title }) => title),
    wanted,
  );
});
