import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';

const server = await serverForTests();
const KEY = { 'Idempotency-Key': 'one' };

test('repeats, even simultaneous ones, change nothing and get the first answer', async () => {
  const { path, people } = await server.team('Ana');
  const send = () => people[0].request('POST', `${path}/todos`, { title: 'Once' }, KEY);
  const answers = await Promise.all(Array.from({ length: 10 }, send));
  const todos = await people[0].get(`${path}/todos`);
  assert.equal(todos.length, 1);
  for (const { status, body } of answers) assert.deepEqual([status, body], [201, todos[0]]);
});

test('a key belongs to one user and one route', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  for (const person of people) await person.post(`${path}/todos`, { title: 'Mine' }, KEY);
  assert.equal((await people[0].post(`${path}/categories`, { name: 'New' }, KEY)).name, 'New');
  assert.equal((await people[0].get(`${path}/todos`)).length, 2);
});

test('a repeated delete succeeds, and a refusal does not use up its key', async () => {
  const { path, people } = await server.team('Ana');
  const [ana] = people;
  const refused = await ana.request(
    'POST',
    `${path}/todos`,
    { title: 'x', assigneeId: randomUUID() },
    KEY,
  );
  const todo = await ana.post(`${path}/todos`, { title: 'x' }, KEY);
  const remove = async () =>
    (await ana.request('DELETE', `/todos/${todo.id}`, undefined, KEY)).status;
  assert.deepEqual([refused.status, await remove(), await remove()], [400, 204, 204]);
});

test('someone who left no longer gets the first answer', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const send = () => people[1].request('POST', `${path}/todos`, { title: 'Secret' }, KEY);
  await send();
  await people[1].post(`${path}/leave`);
  assert.equal((await send()).status, 404);
});

test('an id in use elsewhere is refused, and harms no write that shares its commit', async () => {
  const [ours, theirs] = [await server.team('Ana'), await server.team('Ben')];
  const { id } = await theirs.people[0].post(`${theirs.path}/todos`, { title: 'Theirs' });
  const create = (body) => ours.people[0].request('POST', `${ours.path}/todos`, body);
  const answers = await Promise.all([create({ id, title: 'Clash' }), create({ title: 'Ours' })]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    [409, 201],
  );
  const titles = async ({ path, people }) =>
    (await people[0].get(`${path}/todos`)).map(({ title }) => title);
  assert.deepEqual([await titles(ours), await titles(theirs)], [['Ours'], ['Theirs']]);
});
