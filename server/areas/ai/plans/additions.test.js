import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../../../testing/people.js';
import { startWithModel } from '../testing/startWithModel.js';

const PERIOD = { startDate: '2027-02-01', endDate: '2027-03-07' };
const TODAY = '2027-02-01';
const APP_PLAN = [
  { title: 'Design the screens', category: 'Plan', dueDate: '2027-02-10' },
  { title: 'Build the app and database', category: 'Build', dueDate: '2027-02-24' },
  { title: 'Release the app', category: 'Launch', dueDate: '2027-03-06' },
];

const linesOf = (todos) => todos.map((todo) => `${todo.dueDate} ${todo.category}: ${todo.title}`);
const writing = (...todos) => ({ plan: [{ todos }] });
const lastAsk = (model) => model.requests.at(-1).messages.at(-1).content;

test('more suggestions are the missing work, each dated before the to-do that needs it', async (t) => {
  const { ana, ask, model, server } = await startWithModel(t, {
    ...writing('Interview five users', 'Write the app and database', '', 'Test with beta users'),
    sameWork: ['Write the app and database'],
  });
  const room = await createRoom([ana], { ...PERIOD, todos: APP_PLAN });
  const expected = [
    '2027-02-05 Plan: Interview five users',
    '2027-03-01 Launch: Test with beta users',
  ];
  assert.deepEqual(linesOf((await ask({ roomId: room.id, today: TODAY })).todos), expected);
  for (const fact of [room.goal, 'Design the screens'])
    assert.ok(lastAsk(model).includes(fact), fact);

  const underReview = await ask({ goal: room.goal, ...PERIOD, today: TODAY, planned: APP_PLAN });
  assert.deepEqual(linesOf(underReview.todos), expected);
  const outsider = await server.signUp('Cy');
  assert.equal((await ask({ roomId: room.id }, outsider)).refusal.code, 'not_found');
});

test('a plan that stops short, or is all done, gets what comes after it', async (t) => {
  const script = writing(
    'Buy a domain',
    'Set up hosting',
    'Write the help page',
    'Tell the club',
    'Go live',
  );
  const { ana, ask } = await startWithModel(t, script);
  const room = await createRoom([ana], { ...PERIOD, endDate: '2027-04-05', todos: APP_PLAN });
  const request = { roomId: room.id, today: TODAY };
  const datesOf = async () => (await ask(request)).todos.map(({ dueDate }) => dueDate.slice(5));
  assert.deepEqual(await datesOf(), ['02-17', '03-01', '03-16', '03-26', '04-05']);

  for (const { id } of await ana.get(`/rooms/${room.id}/todos`)) {
    await ana.patch(`/todos/${id}`, { status: 'done' });
  }
  assert.deepEqual(await datesOf(), ['02-13', '02-26', '03-11', '03-24', '04-05']);
});

test('additions are never due in the past, and have no date once the room has ended', async (t) => {
  const { ana, ask } = await startWithModel(t);
  const room = await createRoom([ana], { ...PERIOD, todos: APP_PLAN });
  const datesOn = async (today) =>
    (await ask({ roomId: room.id, today })).todos.map((todo) => todo.dueDate);
  assert.deepEqual(await datesOn('2027-02-26'), [
    ...Array(3).fill('2027-02-26'),
    '2027-03-02',
    '2027-03-02',
  ]);
  assert.deepEqual(await datesOn('2027-03-20'), Array(5).fill(null));
});

test('with only repeats to offer, the answer says that nothing is new', async (t) => {
  const { ana, ask } = await startWithModel(t, writing('design the screens', 'Tell the club'));
  const room = await createRoom([ana], { ...PERIOD, todos: APP_PLAN });
  const { refusal } = await ask({ roomId: room.id, avoid: ['Tell the club'] });
  assert.equal(refusal.why, 'exhausted');
});

test('a to-do’s steps are smaller than it, in its category, due by its date and not other to-dos', async (t) => {
  const { ana, ask, model } = await startWithModel(t, {
    ...writing(
      'Count the guests | large all',
      'Choose a venue',
      'Draw the tables | small',
      'Print name cards | daily',
    ),
    sameWork: ['Choose a venue'],
  });
  const todos = [
    { title: 'Arrange the seating', category: 'Day', dueDate: '2027-02-15', size: 'large' },
    { title: 'Book the venue', category: 'Plan' },
  ];
  const room = await createRoom([ana], { ...PERIOD, todos });
  const [{ id: todoId }] = await ana.get(`/rooms/${room.id}/todos`);

  const steps = await ask({ roomId: room.id, todoId, today: '2027-02-10' });
  assert.deepEqual(steps.todos, [
    {
      title: 'Count the guests',
      size: 'medium',
      everyone: false,
      category: 'Day',
      dueDate: '2027-02-11',
    },
    {
      title: 'Draw the tables',
      size: 'small',
      everyone: false,
      category: 'Day',
      dueDate: '2027-02-12',
    },
    {
      title: 'Print name cards',
      size: 'medium',
      everyone: false,
      category: 'Day',
      dueDate: '2027-02-15',
    },
  ]);
  assert.match(lastAsk(model), /only this to-do.*"Arrange the seating"/);
  const overdue = await ask({ roomId: room.id, todoId, today: '2027-02-20' });
  assert.ok(overdue.todos[0].dueDate >= '2027-02-20');

  const otherRoom = await createRoom([ana]);
  assert.equal((await ask({ roomId: otherRoom.id, todoId })).refusal.code, 'not_found');
});

test('steps are in their to-do’s language, whatever the goal’s', async (t) => {
  const { ana, ask } = await startWithModel(t, writing('목차 짜기', 'Draw the charts'));
  const room = await createRoom([ana], { todos: [{ title: '슬라이드 만들기' }] });
  const [{ id: todoId }] = await ana.get(`/rooms/${room.id}/todos`);
  const { todos } = await ask({ roomId: room.id, todoId });
  assert.deepEqual(
    todos.map(({ title }) => title),
    ['목차 짜기'],
  );
});
