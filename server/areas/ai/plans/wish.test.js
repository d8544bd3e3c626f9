import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../../../testing/people.js';
import { languageOf } from '../language.js';
import { startWithModel } from '../testing/startWithModel.js';
import { isRuledOut } from './wish.js';

const goal = 'Give a class presentation on rivers';
const plan = [
  { name: 'Research', todos: ['Find sources', 'Take notes', 'Write the script'] },
  { name: 'Slides', todos: ['Draw a poster', 'Add a map to each slide', 'Design the slides'] },
  { name: 'Present', todos: ['Rehearse twice', 'Give the talk'] },
];
const titlesOf = (todos) => todos.map(({ title }) => title);

test('what a wish rules out is in no to-do, heading or idea', async (t) => {
  const { ask, model } = await startWithModel(t);
  for (const [steer, remove, unwanted, left] of [
    ['remove slides', ['slides'], /slide/i, 6],
    ['no slides or notes', ['slides', 'notes'], /slide|note/i, 4],
    ['no script please', ['script'], /\bscript/i, 7],
  ]) {
    model.script({ plan, wish: { remove } });
    const { todos, events } = await ask({ goal, steer });
    assert.deepEqual(events[0], { event: 'wish', data: { add: null, remove, shorter: false } });
    assert.equal(todos.length, left);
    assert.doesNotMatch(JSON.stringify(todos), unwanted);
    const ideas = model.requests
      .at(-1)
      .messages.at(-1)
      .content.match(/^Idea: .*/gm);
    assert.ok(ideas.includes('Idea: Outline the presentation'));
    assert.doesNotMatch(ideas.join(), unwanted);
  }
});

test('a topic that is wished for gets a stage of a new plan, and all of an addition', async (t) => {
  const { ana, ask } = await startWithModel(t, { wish: { add: 'user testing' } });
  const steer = 'more on user testing';
  const { categories, wish } = await ana.post('/ai/todos', { goal, steer });
  assert.deepEqual(wish, { add: 'user testing', remove: [], shorter: false });
  assert.equal(categories[2].name, 'User testing');

  const todos = ['Sketch it', 'Build it', 'Ship it'].map((title) => ({ title }));
  const room = await createRoom([ana], { todos });
  const added = await ask({ roomId: room.id, steer });
  assert.deepEqual(
    added.todos.map(({ category }) => category),
    Array(5).fill('User testing'),
  );
});

test('a topic is found in the wish whatever its ending', async (t) => {
  const { ask, model } = await startWithModel(t);
  for (const add of ['quiz', 'activities']) {
    model.script({ wish: { add } });
    assert.equal((await ask({ goal, steer: `add some ${add}` })).wish.add, add);
  }
});

test('a wish for less gives a shorter plan', async (t) => {
  const { ask } = await startWithModel(t, { plan, wish: { shorter: true } });
  assert.equal((await ask({ goal, steer: 'too long' })).todos.length, 6);
});

test('a topic that the wish does not name is not enforced, and the wish goes to the model', async (t) => {
  const { ask, model } = await startWithModel(t, { plan, wish: { remove: ['slides'] } });
  const { todos, wish } = await ask({ goal, steer: 'make it funnier' });
  assert.deepEqual(wish, { add: null, remove: [], shorter: false });
  assert.ok(titlesOf(todos).includes('Design the slides'));
  assert.match(model.requests[0].messages.at(-1).content, /make it funnier/);
});

test('a topic is found inside a word, or by its root, only in languages that join or bend words', () => {
  const rulesOut = (topic, title, language) => isRuledOut({ remove: [topic] }, title, language);
  assert.ok(rulesOut('Folien', 'Vortragsfolien gestalten', { name: 'German' }));
  for (const title of ['Comprar las decoraciones', 'Decorar la sala']) {
    assert.ok(rulesOut('decoración', title, { name: 'Spanish' }));
  }
  assert.ok(!rulesOut('decoración', 'Decidir la fecha', { name: 'Spanish' }));
  assert.ok(rulesOut('대본', '발표대본을 쓰기', languageOf('대본')));
  assert.ok(rulesOut('スライド', '発表スライドを作る', languageOf('スライド')));
  assert.ok(!rulesOut('script', 'Write a description', { name: 'English' }));
});
