import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';
import { withSlowRelay } from '../../../testing/slowRelay.js';
import { createTestDatabase, isTestingPostgres } from '../../../testing/testDatabase.js';

const server = await serverForTests(
  isTestingPostgres ? { DATABASE_URL: await withSlowRelay(await createTestDatabase()) } : {},
);

test('a stream is not sent the changes that were stored before it opened', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  await ana.post(`${path}/todos`, { title: 'Before' });
  const streams = await Promise.all(people.map((person) => person.stream(`${path}/feed`)));
  const after = await ben.post(`${path}/todos`, { title: 'After' });
  for (const stream of streams) assert.deepEqual((await stream.next('change')).put.todos, [after]);
});

test('a stream is not sent the nudge that came before it opened', async () => {
  const { path, people } = await server.team('Ana', 'Ben', 'Cho');
  const [ana, ben, cho] = people;
  await ana.post(`${path}/nudges`, { toId: ben.id });
  const stream = await ben.stream('/me/feed');
  await cho.post(`${path}/nudges`, { toId: ben.id });
  assert.equal((await stream.next('notification')).fromId, cho.id);
});

test('having left a room does not end the stream of someone who is back', async () => {
  const { room, path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  await ben.post(`${path}/leave`);
  await ben.post('/rooms/join', { code: room.inviteCode });
  const stream = await ben.stream(`${path}/feed`);
  const todo = await ana.post(`${path}/todos`, { title: 'Welcome back' });
  assert.deepEqual((await stream.next('change'))?.put.todos, [todo]);
});
