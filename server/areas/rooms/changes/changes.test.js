import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChange, NO_ROOM } from '../../../../core/roomState.js';
import { furnishedRoom } from '../../../testing/furnishedRoom.js';
import { serverForTests } from '../../../testing/serverForTests.js';
import { startWithSite } from '../../links/testing/startWithSite.js';

const server = await serverForTests();

const changesOf = (person, { room }) =>
  person.get(`/rooms/${room.id}/changes?since=${room.revision}`);

test('from every earlier revision, the changes lead to the room as it is', async () => {
  const { path, room, owner, mate, ids } = await furnishedRoom(server, 'Maps');
  const cho = await server.signUp('Cho');
  const { id } = await owner.post(`${path}/todos`, { title: 'First', memo: 'A private memo' });
  const steps = [
    () => cho.post('/rooms/join', { code: room.inviteCode }),
    () => owner.post(`${path}/todos`, { title: 'Second', categoryId: ids.categories }),
    () => owner.patch(`/todos/${id}`, { assigneeId: cho.id, status: 'done' }),
    () => mate.patch('/me', { displayName: 'Renamed' }),
    () => cho.post(`${path}/leave`),
    () => owner.delete(`/todos/${id}`),
    () => owner.post(`${path}/todos`, { id, title: 'First, made again' }),
    () => owner.delete(`/categories/${ids.categories}`),
    () => owner.delete(`/folders/${ids.folders}`),
    () => owner.delete(`/events/${ids.events}`),
    () => owner.patch(path, { name: 'River study' }),
    () => cho.delete('/me'),
  ];
  const earlier = [{ ...NO_ROOM, room: { id: room.id, revision: 0 } }];
  for (const step of steps) {
    earlier.push(await owner.get(`${path}/snapshot`));
    await step();
  }
  const now = await owner.get(`${path}/snapshot`);

  async function assertEachCatchesUp() {
    for (const state of [...earlier, now]) {
      const change = await changesOf(owner, state);
      assert.deepEqual(applyChange(state, change), now);
      assert.doesNotMatch(JSON.stringify(change), /A private memo|Cho/);
    }
  }
  await assertEachCatchesUp();
  await server.stop().then(server.start);
  // A first request may meet a connection that the stopped server left behind.
  while (!(await owner.get(path).catch(() => false)));
  await assertEachCatchesUp();
});

test('five changes in a room of 2,000 to-dos are as few bytes as in a room of 60', async () => {
  async function bytesAfterFiveChanges(batches) {
    const { path, people } = await server.team('Ana', 'Ben');
    const [ana, ben] = people;
    for (const length of batches) {
      await ana.post(`${path}/todos/batch`, { todos: Array(length).fill({ title: 'Read' }) });
    }
    const held = await ana.get(`${path}/snapshot`);
    const [gone, ...ticked] = held.todos.slice(0, 5);
    await ben.delete(`/todos/${gone.id}`);
    for (const { id } of ticked) await ben.patch(`/todos/${id}`, { status: 'done' });
    return JSON.stringify(await changesOf(ana, held)).length;
  }
  const small = await bytesAfterFiveChanges([60]);
  const large = await bytesAfterFiveChanges(Array(10).fill(200));
  assert.ok(large < 10_000 && large < small * 1.05, `${small} and ${large} bytes`);
});

test('a link’s title and summary arrive as changes', async (t) => {
  const { ana, room, save, settled } = await startWithSite(t);
  const { revision } = await ana.get(`/rooms/${room.id}`);
  const link = await settled(await save('/article'));
  const { put } = await ana.get(`/rooms/${room.id}/changes?since=${revision + 1}`);
  assert.notEqual(link.title, link.domain);
  assert.deepEqual(put, { resources: [link] });
});

test('a revision that the room never had is gone, and anything else is invalid', async () => {
  const { path, people } = await server.team('Ana');
  const statusOf = async (query) =>
    (await people[0].request('GET', `${path}/changes${query}`)).status;
  assert.equal(await statusOf('?since=2'), 410);
  assert.equal(await statusOf('?since=999999999999999'), 410);
  for (const query of ['', '?since=', '?since=-1', '?since=1.5', '?since=x', '?since=1&since=1']) {
    assert.equal(await statusOf(query), 400, query);
  }
});

test('a user’s own stream names each of their rooms that changes, until they have left', async () => {
  const { room, path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const stream = await ana.stream('/me/feed?cards=true');
  const { revision } = await ana.get(path);
  assert.deepEqual(await stream.next('ready'), { rooms: [{ id: room.id, revision }] });

  for (const [index, step] of [
    () => ben.post(`${path}/todos`, { title: 'Read' }),
    () => ana.post(`${path}/leave`),
  ].entries()) {
    await step();
    let signal;
    do signal = await stream.next('room');
    while (signal.revision <= revision + index);
    assert.deepEqual(signal, { roomId: room.id, revision: revision + index + 1 });
  }
  stream.close();
});
