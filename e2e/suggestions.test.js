import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireKnown } from '../server/areas/ai/askLanguage.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, choose, field, tab } from './support/steps.js';
import { startModel, startNewRoom, suggestion } from './support/suggestions.js';
import { inDays, startTeam } from './support/team.js';

const titlesOf = (todos) => todos.map(({ title }) => title);
const lastAsk = (model) => model.requests.at(-1).messages.at(-1).content;

test('Acceptance check 5: keeping 3 suggestions makes exactly 3 to-dos with source ai', async (t) => {
  const { page, suggest, create } = await startNewRoom(t, await startModel(t));
  await suggest();
  const kept = ['Agree on the scope', 'Outline the work', 'Hand in the final version'];
  for (const title of kept) await suggestion(page, title).click();
  await seeText(page, '3 of 8 ticked');
  await assertAccessible(page);

  const { todos } = await create();
  assert.deepEqual(
    todos.map(({ title, source }) => [title, source]),
    kept.map((title) => [title, 'ai']),
  );
  await tab(page, 'To-dos').click();
  for (const text of [...kept, 'Research', 'Make', 'Finish']) await seeText(page, text);
});

test('suggestions arrive one by one, and a steered retry keeps what was chosen', async (t) => {
  const model = await startModel(t, { holdAfter: 3 });
  const { page, suggest, create } = await startNewRoom(t, model);
  await suggest();
  await suggestion(page, 'Agree on the scope').click();
  await button(page, 'Edit Compare notes').click();
  await field(page, 'Title').fill('Compare our notes');
  await choose(page, 'Tomorrow');
  await choose(page, 'Save');
  await button(page, 'Add my own').click();
  await field(page, 'Title').fill('Ask the teacher');
  await choose(page, 'Add to the list');
  await seeText(page, '3 of 4 ticked');
  await button(page, 'Stop').click();
  await model.requests[0].closed;

  model.script({ fail: true });
  await button(page, 'Try again').click();
  await seeText(page, 'Suggestions unavailable');
  await seeText(page, '3 of 4 ticked');

  model.script({
    wish: { add: 'slides' },
    parts: { slides: ['Draw the charts', 'Rehearse the talk'] },
  });
  await field(page, 'Ask for a change (optional)').fill('more on the slides');
  await page.keyboard.press('Enter');
  await seeText(page, '3 of 5 ticked');
  await seeText(page, 'More on “slides”');
  await button(page, 'Tick all').click();
  const { todos } = await create();
  assert.deepEqual(
    todos.map(({ title, source }) => `${source}: ${title}`),
    [
      'ai: Agree on the scope',
      'ai: Compare our notes',
      'manual: Ask the teacher',
      'ai: Draw the charts',
      'ai: Rehearse the talk',
    ],
  );
  assert.equal(todos[1].dueDate, inDays(1));
});

test('Try again with nothing ticked asks for a whole plan again, not for leftovers', async (t) => {
  const model = await startModel(t);
  const { page, suggest } = await startNewRoom(t, model);
  await suggest();
  await seeText(page, '0 of 8 ticked');
  const firstAsk = lastAsk(model);
  model.script({ plan: [{ name: 'Make', todos: ['Outline the work', 'Draw the charts'] }] });
  await button(page, 'Try again').click();
  await seeText(page, '0 of 2 ticked');
  assert.equal(lastAsk(model), firstAsk);
});

test('shortening the period moves the suggested dates inside it', async (t) => {
  const { page, suggest, create } = await startNewRoom(t, await startModel(t));
  await suggest();
  await seeText(page, '0 of 8 ticked');
  await button(page, 'Tick all').click();
  await button(page, '2 weeks').click();
  const { room, todos } = await create();
  assert.equal(todos.length, 8);
  assert.ok(todos.every(({ dueDate }) => dueDate >= room.startDate && dueDate <= room.endDate));
});

test('without a model, suggestions are unavailable and the room is still created', async (t) => {
  const { page, suggest, create } = await startNewRoom(t);
  await suggest();
  await seeText(page, 'Suggestions unavailable');
  await seeText(page, 'AI is turned off on this server.');
  await assertAccessible(page);
  const { room, todos } = await create();
  assert.deepEqual([room.name, todos], ['Biology', []]);
});

test('a missing or vague goal gets a hint, and a better one gets a plan', async (t) => {
  const { page, suggest } = await startNewRoom(t, await startModel(t), '');
  await suggest();
  await seeText(page, 'Write the goal first.');
  await field(page, 'Goal').fill('do stuff');
  await suggest();
  await page.getByText('Add what you want to have finished').waitFor();
  await field(page, 'Goal').fill('Present our river study');
  await button(page, 'Try again').click();
  await seeText(page, '0 of 8 ticked');
  await field(page, 'Goal').fill('Present our lake study');
  await seeText(page, 'The goal has changed since these were written.');
});

test('a request waits out being offline, a download and the line, then runs by itself', async (t) => {
  const model = await startModel(t, { holdAfter: 0 });
  const { product, page, suggest } = await startNewRoom(t, model);
  const ben = await product.signUp('Ben');
  await ben.stream('/ai/todos', { goal: 'Plan a wedding' });
  await model.asked(1);
  const status = t.mock.method(product.app.ai, 'status', () => ({
    state: 'downloading',
    progress: 0.42,
  }));

  await page.context().setOffline(true);
  await suggest();
  await seeText(page, 'Waiting for a connection');
  await page.context().setOffline(false);
  await seeText(page, 'Downloading the language model, 42%');
  await assertAccessible(page);
  status.mock.restore();
  await seeText(page, 'Waiting in line');
  model.script();
  model.release();
  await seeText(page, '0 of 8 ticked');
});

test('an empty room’s plan is split evenly, and Suggest more adds one for everyone', async (t) => {
  const model = await startModel(t);
  const { ana, ben, openList, stored } = await startTeam(t, undefined, { AI_URL: model.url });
  const [page, bens] = await Promise.all([openList(ana), openList(ben)]);
  await button(page, 'Suggest to-dos').click();
  await seeText(page, '0 of 8 ticked');
  await button(page, 'Tick all').click();
  await button(page, /^Who does them/).click();
  await choose(page, /^Split evenly/);
  await seeText(page, 'For Ben');
  await assertAccessible(page);
  await button(page, 'Add 8 to-dos').click();
  const split = await stored((todos) => todos.length === 8);
  assert.equal(split.filter(({ assigneeId }) => assigneeId === ben.id).length, 4);

  model.script({ plan: [{ name: 'Finish', todos: ['Compare notes', 'Rehearse the talk'] }] });
  await button(page, 'Suggest more').click();
  await suggestion(page, 'Rehearse the talk').click();
  await seeText(page, '1 of 1 ticked');
  await button(page, 'Try again').click();
  await seeText(page, 'Nothing new to add');
  await button(page, /^Who does them/).click();
  await choose(page, /^Everyone/);
  await button(page, 'Add 1 to-do').click();
  await button(bens, 'Assign Rehearse the talk, now Everyone').waitFor();
});

test('Break this down adds steps beside the to-do, for its assignee', async (t) => {
  const steps = ['Choose a layout', 'Draw the charts'];
  const model = await startModel(t, { plan: [{ name: 'Steps', todos: steps }] });
  const { ana, ben, todos, openTodo, stored } = await startTeam(
    t,
    ({ ben }) => [{ title: 'Make the poster', category: 'Fair', assigneeId: ben.id }],
    { AI_URL: model.url },
  );
  const page = await openTodo(ana, todos[0]);
  await button(page, 'Break this down').click();
  await seeText(page, '0 of 2 ticked');
  await button(page, 'Tick all').click();
  await button(page, 'Back').click();
  await choose(page, 'Keep editing');
  await button(page, 'Add 2 to-dos').click();
  await checkbox(page, 'Draw the charts').waitFor();

  const [, ...added] = await stored((all) => all.length === 3);
  assert.deepEqual(titlesOf(added), steps);
  for (const { categoryId, assigneeId } of added) {
    assert.deepEqual([categoryId, assigneeId], [todos[0].categoryId, ben.id]);
  }
});

test('steps can take the place of their to-do and keep its memo, until Undo brings it back', async (t) => {
  const steps = ['Choose a layout', 'Draw the charts'];
  const model = await startModel(t, { plan: [{ name: 'Steps', todos: steps }] });
  const wanted = () => [{ title: 'Make the poster', memo: 'A1, in colour' }];
  const { ana, todos, openTodo, stored } = await startTeam(t, wanted, { AI_URL: model.url });
  const page = await openTodo(ana, todos[0]);
  await button(page, 'Break this down').click();
  await seeText(page, '0 of 2 ticked');
  await button(page, 'Tick all').click();
  await page.getByRole('switch', { name: /^Replace the to-do/ }).click();
  await assertAccessible(page);
  await button(page, 'Replace it with 2 steps').click();

  const left = await stored((all) => all.length === 2);
  assert.deepEqual(titlesOf(left), steps);
  assert.equal(left[0].memo, 'A1, in colour');

  await button(page, 'Undo').click();
  await checkbox(page, 'Make the poster').waitFor();
  const [back] = await stored((all) => all.length === 1);
  assert.deepEqual(back, { ...todos[0], updatedAt: back.updatedAt });
});

test('a wish shows how it was understood, or that it was not', async (t) => {
  const model = await startModel(t);
  const { page, suggest } = await startNewRoom(t, model);
  await suggest();
  async function wishFor(words, wish) {
    model.script({ wish });
    await field(page, 'Ask for a change (optional)').fill(words);
    await button(page, 'Try again').click();
  }
  await wishFor('no notes please', { remove: ['notes'] });
  await seeText(page, 'Nothing on “notes”');
  await seeText(page, '0 of 7 ticked');
  await wishFor('make it fun');
  await seeText(page, 'Passed on as you wrote it');
});

test('a small model says what it cannot do, and why it refuses a language', async (t) => {
  const model = await startModel(t);
  const { product, page, suggest } = await startNewRoom(t, model, '강에 대한 발표 준비하기');
  t.mock.method(product.app.ai, 'status', () => ({ state: 'ready', englishOnly: true }));
  t.mock.method(product.app.ai, 'suggestTodos', () =>
    requireKnown({ name: 'Korean' }, ['English']),
  );
  await suggest();
  await page.getByText('writes only English. Try it in English.').waitFor();
  await page.getByText('This server runs a small model.').waitFor();
});

test('sizes, Everyone and a routine are saved once accepted, after the hours are shown', async (t) => {
  const todos = [
    'Build the model | large',
    'Book a room | small',
    'Print the handout | small',
    'Read the paper | medium all',
    'Log the water level | small all daily',
  ];
  const plan = [todos.slice(0, 3), todos.slice(3)].map((some, at) => ({
    name: ['Make', 'Study'][at],
    todos: some,
  }));
  const model = await startModel(t, { plan });
  const { ana, room, openList, stored } = await startTeam(t, undefined, { AI_URL: model.url });
  const page = await openList(ana);
  await button(page, 'Suggest to-dos').click();
  await seeText(page, '0 of 5 ticked');
  await button(page, 'Tick all').click();
  await button(page, 'Everyone: Read the paper').click();
  await button(page, 'Routine · Every day: Log the water level').click();
  await button(page, /change the size of Print the handout$/).click();
  await button(page, /^Who does them/).click();
  await choose(page, /^Split evenly/);
  await seeText(page, '9 h');
  await button(page, 'Split by the suggested sizes').click();
  await seeText(page, '11 h');
  await seeText(page, '7 h');
  await assertAccessible(page);
  assert.deepEqual(await stored(() => true), []);

  await page.context().setOffline(true);
  await button(page, 'Add 4 to-dos and 1 routine').click();
  await page.getByText('Log the water level').first().waitFor();
  const routineSaved = page.waitForResponse((answer) => answer.url().endsWith('/routines'));
  await page.context().setOffline(false);
  await routineSaved;
  const saved = await stored((all) => all.length === 5);
  assert.deepEqual(
    saved.map(({ size }) => size),
    ['large', 'small', 'medium', 'medium', 'medium'],
  );
  assert.equal(saved.filter(({ groupId }) => groupId).length, 2);
  const [{ title, weekdays }] = await ana.get(`/rooms/${room.id}/routines`);
  assert.deepEqual([title, weekdays.length], ['Log the water level', 7]);
});
