import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';

const server = await serverForTests();

async function roomWithTodo(fields) {
  const { path, people } = await server.team('Ana', 'Ben', 'Cho');
  const todo = await people[0].post(`${path}/todos`, { title: 'Read', ...fields });
  return {
    path,
    people,
    todo,
    todoPath: `/todos/${todo.id}`,
    list: () => people[0].get(`${path}/todos`),
  };
}

test('a patch changes only the fields sent', async () => {
  const { people, todo, todoPath } = await roomWithTodo({
    memo: 'Pages 1–9',
    dueDate: '2027-04-11',
  });
  const edited = await people[1].patch(todoPath, { title: 'Skim', source: 'ai', doneBy: todo.id });
  assert.deepEqual(edited, { ...todo, title: 'Skim', updatedAt: edited.updatedAt });
});

test('each limit is refused with its field', async () => {
  const { people, todo, todoPath } = await roomWithTodo();
  const wrong = {
    title: 'x'.repeat(101),
    memo: 'x'.repeat(2001),
    dueDate: '11/04/2027',
    status: 'finished',
    assigneeId: todo.id,
    photoKeys: Array(5).fill(todo.id),
  };
  for (const [field, value] of Object.entries(wrong)) {
    const { status, body } = await people[0].request('PATCH', todoPath, { [field]: value });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
});

test('ticking records who and when, once, and unticking clears it', async () => {
  const { path, people, todoPath } = await roomWithTodo();
  const [ana, ben] = people;
  const done = await ben.patch(todoPath, { status: 'done', doneAt: '2027-01-01T09:00:00+09:00' });
  assert.deepEqual(
    [done.assigneeId, done.doneBy, done.doneAt],
    [ben.id, ben.id, '2027-01-01T00:00:00.000Z'],
  );
  assert.equal((await ana.patch(todoPath, { status: 'done' })).doneBy, ben.id);
  const feed = await ana.get(`${path}/activity`);
  assert.equal(feed.filter(({ type }) => type === 'todo_done').length, 1);

  const open = await ana.patch(todoPath, { status: 'open' });
  assert.deepEqual(
    [open.assigneeId, open.creditedTo, open.doneBy, open.doneAt],
    Array(4).fill(null),
  );
  await ana.patch(todoPath, { assigneeId: ben.id });
  const early = await ana.patch(todoPath, { status: 'done', doneAt: '2099-01-01T00:00:00Z' });
  assert.deepEqual(
    [early.creditedTo, early.doneBy, early.doneAt],
    [ben.id, ana.id, early.updatedAt],
  );
});

test('a memo written over text that the writer never saw is refused', async () => {
  const { people, todoPath, list } = await roomWithTodo({ memo: 'Start' });
  await people[0].patch(todoPath, { memo: 'From Ana', baseMemo: 'Start' });
  const late = await people[1].request('PATCH', todoPath, { memo: 'From Ben', baseMemo: 'Start' });
  assert.deepEqual([late.status, late.body.code], [409, 'memo_changed']);
  assert.equal((await list())[0].memo, 'From Ana');
});

test('deleting a category moves its to-dos to Uncategorised, which stays', async () => {
  const { path, people, todo, todoPath, list } = await roomWithTodo();
  const [ana] = people;
  const category = await ana.post(`${path}/categories`, { name: 'Slides' });
  assert.equal((await ana.patch(todoPath, { categoryId: category.id })).categoryId, category.id);
  await ana.delete(`/categories/${category.id}`);
  assert.equal((await list())[0].categoryId, todo.categoryId);
  assert.equal((await ana.request('DELETE', `/categories/${todo.categoryId}`)).status, 409);
});

test('Everyone gives each member a copy that shares its title and keeps its own tick', async () => {
  const { people, todoPath, list } = await roomWithTodo({ assigneeId: 'everyone' });
  await people[0].patch(todoPath, { title: 'Read twice', dueDate: '2027-04-11', status: 'done' });
  assert.deepEqual(
    (await list()).map((copy) => [copy.assigneeId, copy.title, copy.dueDate, copy.status]),
    people.map(({ id }, index) => [id, 'Read twice', '2027-04-11', index ? 'open' : 'done']),
  );
  await people[1].delete(todoPath);
  assert.deepEqual(await list(), []);
});

test('a joiner gets what is not due by their own date, and may take the rest once', async () => {
  const { path, people, todo, list } = await roomWithTodo({
    assigneeId: 'everyone',
    dueDate: '2027-04-11',
  });
  const { inviteCode: code } = await people[0].patch(path, { endDate: '2099-01-01' });
  const [dan, eve] = [await server.signUp('Dan'), await server.signUp('Eve')];
  await dan.post('/rooms/join', { code, today: '2027-04-11' });
  await eve.post('/rooms/join', { code, today: '2027-04-12' });
  const take = async (person) =>
    (await person.request('POST', `${path}/todos/copies`, { todoId: todo.id })).status;
  assert.deepEqual([await take(dan), await take(eve), await take(eve)], [409, 201, 409]);
  assert.deepEqual(
    (await list()).map(({ assigneeId, groupId }) => [assigneeId, groupId]),
    [...people, dan, eve].map(({ id }) => [id, todo.groupId]),
  );
});

test('a tick sent to a teammate’s copy is answered with my own', async () => {
  const { people, todoPath, list } = await roomWithTodo({ assigneeId: 'everyone' });
  const answer = await people[1].patch(todoPath, { status: 'done', title: 'Skim' });
  assert.deepEqual([answer, answer.status], [(await list())[1], 'done']);
});

test('a deleted account’s open copy goes with it', async () => {
  const { people, list } = await roomWithTodo({ assigneeId: 'everyone' });
  await people[1].delete('/me');
  assert.deepEqual(
    (await list()).map(({ assigneeId }) => assigneeId),
    [people[0].id, people[2].id],
  );
});

test('turning Everyone back into one to-do keeps copies that hold someone’s work', async () => {
  const { people, todoPath, list } = await roomWithTodo({ assigneeId: 'everyone' });
  await people[1].patch(`/todos/${(await list())[1].id}`, { memo: 'My notes' });
  await people[0].patch(todoPath, { assigneeId: people[0].id, ungroup: true });
  assert.deepEqual(
    (await list()).map(({ memo, groupId }) => [memo, groupId]),
    [
      ['', null],
      ['My notes', null],
    ],
  );
});

test('assigning many leaves alone what changed hands meanwhile', async () => {
  const { path, people, todo, list } = await roomWithTodo();
  const [ana, ben, cho] = people;
  const taken = await ana.post(`${path}/todos`, { title: 'Taken', assigneeId: cho.id });
  const assignments = [todo, taken].map(({ id }) => ({ id, from: null, to: ben.id }));
  await ana.post(`${path}/todos/assign`, { assignments });
  assert.deepEqual(
    (await list()).map(({ assigneeId }) => assigneeId),
    [ben.id, cho.id],
  );
});

test('a room refuses records past its limit', async () => {
  const { path, people } = await server.team('Ana');
  const todos = Array.from({ length: 100 }, (_, index) => ({ title: 'x', category: `C${index}` }));
  const { status, body } = await people[0].request('POST', `${path}/todos/batch`, { todos });
  assert.deepEqual([status, body.code], [409, 'room_limit']);
});
