import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { serverForTests } from '../../testing/serverForTests.js';
import { isTestingPostgres } from '../../testing/testDatabase.js';
import { changesSince } from './changes/trace.js';
import { createRoomStore } from './roomStore.js';

const server = await serverForTests();
const { database } = server.app;

/** A room that takes several pages to read. Every other to-do has the memo. */
async function longRoom(memo = 'Chapter 1') {
  const team = await server.team('Ana', 'Ben');
  const todos = Array.from({ length: 200 }, (_, at) => ({
    title: 'Read',
    memo: at % 2 ? memo : '',
  }));
  for (let batch = 0; batch < 5; batch += 1)
    await team.people[0].post(`${team.path}/todos/batch`, { todos });
  return { ...team, state: await server.app.rooms.find(team.room.id) };
}

test('readers who arrive together get one copy of a room, and a failed load is not kept', async (t) => {
  const { room } = await server.team('Ana');
  const rooms = createRoomStore({
    ...database,
    isOneAtATime: false,
    snapshot: (work) => load(work),
  });
  const load = t.mock.fn(database.snapshot);
  load.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')));
  await assert.rejects(rooms.find(room.id), /Connection lost/);

  const states = await Promise.all(Array.from({ length: 8 }, () => rooms.find(room.id)));
  assert.equal(new Set(states).size, 1);
  assert.equal(load.mock.callCount(), 2);
});

test('a long room is read back as it was written, memos that changed or went included', async () => {
  const { room, people, state } = await longRoom();
  for (const [at, memo] of ['New', 'Changed', '', ''].entries())
    await people[0].patch(`/todos/${state.todos[at].id}`, { memo });
  await people[0].delete(`/todos/${state.todos[5].id}`);
  const loaded = await createRoomStore(database).find(room.id);
  assert.deepEqual(loaded, await server.app.rooms.find(room.id));
  assert.deepEqual(
    loaded.todos.slice(0, 4).map(({ memo }) => memo),
    ['New', 'Changed', '', ''],
  );
});

test('a room that changes while it is being read is read as it was at one moment', async () => {
  const { room, people, state } = await longRoom();
  const { rooms } = server.app;
  const reading = createRoomStore(database).find(room.id);
  await nextTurn();
  const todos = [state.todos[0], state.todos.at(-1)].map((todo) => ({ ...todo, title: 'Write' }));
  const changed = await database.transact(async (tx) =>
    rooms.commit(tx, await rooms.lock(tx, room.id), { put: { todos } }, { actorId: people[0].id }),
  );
  const loaded = await reading;
  assert.deepEqual(loaded, loaded.room.revision === state.room.revision ? state : changed.state);
});

test(
  'a write that has to load its room lets other transactions go first',
  { skip: !database.isOneAtATime },
  async () => {
    const { room } = await longRoom();
    const rooms = createRoomStore(database);
    const loading = database.transact((tx) => rooms.lock(tx, room.id));
    await nextTurn();
    const other = database.transact(() => 'other');
    assert.equal(await Promise.race([loading, other]), 'other');
    assert.equal((await loading).todos.length, 1000);
  },
);

test(
  'a room that another server changes is kept current without being read again',
  { skip: !isTestingPostgres },
  async (t) => {
    const { room, path, people, state } = await longRoom();
    const [ana, ben] = people;
    const snapshot = t.mock.fn(database.snapshot);
    const other = createRoomStore({ ...database, snapshot });
    await other.find(room.id);
    const stream = await ana.stream(`${path}/feed`);
    const { revision } = await stream.next('ready');
    for (const write of [
      () => ben.patch(`/todos/${state.todos[0].id}`, { status: 'done' }),
      () => ben.delete(`/todos/${state.todos[1].id}`),
      () => ben.post(`${path}/leave`),
    ]) {
      await write();
      while ((await stream.next('change')).revision <= revision);
    }
    stream.close();
    const followed = await other.find(room.id);
    assert.deepEqual(followed, await createRoomStore(database).find(room.id));
    assert.deepEqual(
      structuredClone(await changesSince(database.db, followed, revision)),
      await ana.get(`${path}/changes?since=${revision}`),
    );
    await assert.rejects(other.read(room.id, ben.id), { status: 404 });
    assert.equal(snapshot.mock.callCount(), 1);
  },
);

test('a very large change is streamed as its revision, to be fetched', async () => {
  const { room, path, people, state } = await longRoom('📚'.repeat(1500));
  const [ana, ben] = people;
  const stream = await ben.stream(`${path}/feed`);
  const { revision } = await stream.next('ready');
  const assignments = state.todos.map(({ id }) => ({ id, from: null, to: ben.id }));
  await ana.post(`${path}/todos/assign`, { assignments });
  assert.deepEqual(await stream.next('change'), { roomId: room.id, revision: revision + 1 });
  stream.close();
  assert.equal((await ben.get(`${path}/changes?since=${revision}`)).put.todos.length, 1000);
});
