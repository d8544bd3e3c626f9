import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS } from '../../../../core/dates.js';
import { HISTORY_PAGE_SIZE } from '../../../../core/history/lines.js';
import { serverForTests } from '../../../testing/serverForTests.js';
import { tablesHolding } from '../../../testing/tablesHolding.js';
import { LINES_A_DAY } from './keepHistory.js';

const server = await serverForTests();

async function team(...names) {
  const { room, path, people } = await server.team(...names);
  const name = (value) => names[people.findIndex(({ id }) => id === value)] ?? value;
  const lines = (query = '') => people[0].get(`${path}/history${query}`);
  /** Oldest first, such as "Ana size null→small". */
  const told = async (query) =>
    (await lines(query))
      .reverse()
      .map(({ actorId, field, from, to, cause }) =>
        [name(actorId), field, (from ?? to) && `${name(from)}→${name(to)}`, cause]
          .filter(Boolean)
          .join(' '),
      );
  const add = (fields) => people[0].post(`${path}/todos`, { title: 'Read', ...fields });
  return { room, path, people, lines, told, add };
}

test('a to-do shows who made it and who changed what, and keeps no memo', async () => {
  const { people, lines, told, add } = await team('Ana', 'Ben');
  const [ana, ben] = people;
  const { id } = await add({ dueDate: '2027-04-01' });
  await add({ title: 'Another' });
  await ben.patch(`/todos/${id}`, { assigneeId: ben.id, title: 'Skim', memo: 'Private words' });
  await ben.patch(`/todos/${id}`, { dueDate: '2027-04-08', size: 'small' });
  await ben.patch(`/todos/${id}`, { dueDate: '2027-04-08' });
  await ana.patch(`/todos/${id}`, { status: 'done' });
  await ben.delete(`/todos/${id}`);
  assert.deepEqual(await told(`?todoId=${id}`), [
    'Ana created',
    'Ben assigneeId null→Ben',
    'Ben title Read→Skim',
    'Ben dueDate 2027-04-01→2027-04-08',
    'Ben size null→small',
    'Ana status open→done',
    'Ben deleted',
  ]);
  const [deletion] = await lines();
  assert.deepEqual([deletion.todoId, deletion.title, deletion.ownerId], [id, 'Skim', ben.id]);
  assert.deepEqual(await tablesHolding(server, 'Private words'), []);
});

test('a tick that came late has both its times', async () => {
  const { people, lines, add } = await team('Ana');
  const { id } = await add({ assigneeId: people[0].id });
  const doneAt = '2020-02-03T04:05:06.000Z';
  const { updatedAt } = await people[0].patch(`/todos/${id}`, { status: 'done', doneAt });
  const [tick] = await lines();
  assert.equal(tick.doneAt, doneAt);
  assert.ok(tick.at >= updatedAt);
});

test('deadlines and the end date are in the room’s list, however they move', async () => {
  const { room, path, people, lines, told } = await team('Ana');
  const [ana] = people;
  const { id } = await ana.post(`${path}/categories`, { name: 'Draft', dueDate: '2027-04-01' });
  await ana.patch(`/categories/${id}`, { dueDate: '2027-04-05' });
  await ana.patch(`/categories/${id}`, { name: 'Drafts' });
  await ana.delete(`/categories/${id}`);
  await ana.patch(path, { endDate: '2099-01-01', name: 'Renamed' });
  assert.deepEqual(await told(), [
    'Ana dueDate null→2027-04-01',
    'Ana dueDate 2027-04-01→2027-04-05',
    'Ana dueDate 2027-04-05→null',
    `Ana endDate ${room.endDate}→2099-01-01`,
  ]);
  const [, { todoId, categoryId, title }] = await lines();
  assert.deepEqual([todoId, categoryId, title], [null, id, 'Drafts']);
  assert.equal(room.historyFrom, room.createdAt);
});

test('an Everyone to-do is told once in the room’s list, and whole for each copy', async () => {
  const { room, path, people, told, add } = await team('Ana', 'Ben', 'Cy');
  const [ana, ben, cy] = people;
  const { id } = await add({ assigneeId: 'everyone' });
  const [, bens] = await ana.get(`${path}/todos`);
  await ana.patch(`/todos/${id}`, { size: 'large' });
  await ben.patch(`/todos/${id}`, { status: 'done' });
  await cy.post(`${path}/leave`);
  await cy.post('/rooms/join', { code: room.inviteCode });
  await ana.delete(`/todos/${id}`);
  const story = ['Ana created', 'Ana size null→large', 'Ben status open→done', 'Ana deleted'];
  assert.deepEqual([await told(), await told(`?todoId=${bens.id}`)], [story, story]);
  const feed = await ana.get(`${path}/activity`);
  assert.equal(feed.filter(({ type }) => type === 'todo_created').length, 1);
});

test('leaving hands on open work only, and a deleted account leaves its lines but no name', async () => {
  const { people, told, add } = await team('Ana', 'Xiomara');
  const [, leaver] = people;
  const [finished] = [await add({ assigneeId: leaver.id }), await add({ assigneeId: leaver.id })];
  await leaver.patch(`/todos/${finished.id}`, { status: 'done' });
  await leaver.delete('/me');
  assert.deepEqual((await told()).slice(2), [
    'Xiomara status open→done',
    'Xiomara assigneeId Xiomara→null leave',
  ]);
  assert.deepEqual(await tablesHolding(server, 'Xiomara'), []);
});

test('paging loses nothing, through a repeat, a restart and a clock that goes back', async () => {
  const own = await serverForTests();
  const { path, people } = await own.team('Ana');
  const titles = Array.from({ length: HISTORY_PAGE_SIZE + 5 }, (_, n) => `Task ${n}`);
  const batch = { todos: titles.map((title) => ({ title })) };
  const send = () =>
    people[0].request('POST', `${path}/todos/batch`, batch, { 'idempotency-key': 'once' });
  await send();
  await send();
  await own.stop();
  own.clock.advance(-60_000);
  await own.start();
  await people[0].post(`${path}/todos`, { title: 'Last' });
  const first = await people[0].get(`${path}/history`);
  const second = await people[0].get(`${path}/history?before=${first.at(-1).at}`);
  assert.deepEqual([...first, ...second].map(({ title }) => title).reverse(), [...titles, 'Last']);
});

test('another room’s to-do has no history here', async () => {
  const [ours, theirs] = [await team('Ana'), await team('Ben')];
  assert.deepEqual(await ours.lines(`?todoId=${(await theirs.add()).id}`), []);
});

test('past a day’s allowance only changes in bulk are refused, and only for that day', async () => {
  const own = await serverForTests({ RATE_LIMITS: undefined });
  const { room, path, people } = await own.team('Ana');
  const todos = Array(30).fill({ title: 'Task', assigneeId: people[0].id });
  const addMany = async () =>
    (await people[0].request('POST', `${path}/todos/batch`, { todos })).status;
  await own.app.database.transact((tx) =>
    sql`
      with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${sql.lit(LINES_A_DAY)})
      insert into history ("roomId", "at", "actorId", title, field, "forEveryone", "isEcho")
      select ${sql.lit(room.id)}, ${sql.lit(room.createdAt)} || n, '', '', 'created', 0, 0 from numbers
    `.execute(tx.db),
  );
  assert.equal(await addMany(), 409);
  await people[0].post(`${path}/todos`, todos[0]);
  own.clock.advance(DAY_MS + 1000);
  assert.equal(await addMany(), 201);
});

test('a deleted routine leaves its title, and who deleted it', async () => {
  const { people, path, lines, told } = await team('Ana', 'Ben');
  const [ana, ben] = people;
  const { id } = await ana.post(`${path}/routines`, { title: 'Words', timesPerWeek: 3 });
  await ben.delete(`/routines/${id}`);
  assert.deepEqual(await told(), ['Ben deleted']);
  const [{ title, todoId }] = await lines();
  assert.deepEqual([title, todoId], ['Words', null]);
});
