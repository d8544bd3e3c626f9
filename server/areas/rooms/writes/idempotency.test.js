import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { up as stripKeys } from '../../../migrations/009-keys-without-content.js';
import { serverForTests } from '../../../testing/serverForTests.js';
import { tablesHolding } from '../../../testing/tablesHolding.js';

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

const keysOf = ({ id }) =>
  server.app.database.db.selectFrom('idempotencyKeys').selectAll().where('userId', '=', id);

test('a repeat gets the first status, with the records as they now stand', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const add = () => ana.request('POST', `${path}/todos`, { title: 'Map', memo: 'Gate 4711' }, KEY);
  const batch = { todos: [{ title: 'Kept' }, { title: 'Dropped' }] };
  const addMany = () => ana.post(`${path}/todos/batch`, batch, KEY);
  const nudge = () => ana.post(`${path}/nudges`, { toId: ben.id, message: 'Psst' }, KEY);
  const rename = () => ana.patch('/me', { displayName: 'Anna' }, KEY);
  const inquire = () => ana.post('/inquiries', { message: 'Whisper', appVersion: '1' }, KEY);
  const [{ body: todo }, [kept, dropped], sent, , inquiry] = await Promise.all(
    [add, addMany, nudge, rename, inquire].map((write) => write()),
  );

  const ticked = await ben.patch(`/todos/${todo.id}`, { status: 'done' });
  assert.deepEqual((await add()).body, ticked);
  for (const { id } of [todo, dropped]) await ben.delete(`/todos/${id}`);
  await ben.post(`/nudges/${sent.id}/reply`, { reply: 'on_it' });
  await ana.patch('/me', { displayName: 'Annie' });

  const { status, body } = await add();
  assert.deepEqual([status, body], [201, { id: todo.id }]);
  assert.deepEqual([await addMany(), await ana.get(`${path}/todos`)], [[kept], [kept]]);
  assert.deepEqual([(await nudge()).reply, (await rename()).displayName], ['on_it', 'Annie']);
  assert.deepEqual(await inquire(), inquiry);
  assert.deepEqual(await tablesHolding(server, 'Gate 4711'), []);
  assert.doesNotMatch(JSON.stringify(await keysOf(ana).execute()), /Map|Kept|Psst|Ann|Whisper/);
});

test('a key costs little, however much its write changed', async () => {
  const { path, people } = await server.team('Ana');
  const [ana] = people;
  const batch = { todos: Array(100).fill({ title: 'Read', memo: '📚'.repeat(2000) }) };
  const todos = await ana.post(`${path}/todos/batch`, batch);
  const assignments = todos.map(({ id }) => ({ id, from: null, to: ana.id }));
  const assign = () => ana.post(`${path}/todos/assign`, { assignments }, KEY);
  const first = await assign();
  assert.deepEqual([first.length, await assign()], [100, first]);
  assert.ok(JSON.stringify(await keysOf(ana).execute()).length < 400);
});

test('keys stored with their answers lose them, and still stop a repeat', async () => {
  const { db } = server.app.database;
  const { path, room, people } = await server.team('Ana');
  const [ana] = people;
  const fields = { title: 'Map', memo: 'Locker 0815' };
  const body = await ana.post(`${path}/todos`, fields, KEY);
  const stored = await keysOf(ana).executeTakeFirst();
  const outcome = JSON.stringify({ status: 201, body, roomId: room.id, revision: 2 });
  const old = Array.from({ length: 501 }, (_, at) => ({ ...stored, key: `old ${at}`, outcome }));
  await db.insertInto('idempotencyKeys').values(old).execute();

  await db.transaction().execute(stripKeys);

  assert.deepEqual(await tablesHolding(server, fields.memo), ['memos']);
  const repeat = await ana.request('POST', `${path}/todos`, fields, { 'idempotency-key': 'old 9' });
  assert.deepEqual([repeat.status, repeat.body], [201, body]);
  assert.deepEqual(await ana.get(`${path}/todos`), [body]);
});
