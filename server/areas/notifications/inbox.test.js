import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../testing/serverForTests.js';
import { INBOX_SIZE } from './inbox.js';

test('a long inbox gives its latest pushes, and the rest once those are acknowledged', async () => {
  const server = await serverForTests();
  const { path, room, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const titles = Array.from({ length: INBOX_SIZE + 3 }, (_, at) => `Meeting ${at}`);
  for (const title of titles) {
    await ana.post(`${path}/events`, { title, date: room.endDate, allDay: true });
  }
  const titlesOf = (pushes) => pushes.map(({ eventTitle }) => eventTitle);

  const latest = await ben.get('/me/notifications');
  assert.deepEqual(titlesOf(latest), titles.slice(3));
  await ben.post('/me/notifications/ack', { ids: latest.map(({ id }) => id) });
  assert.deepEqual(titlesOf(await ben.get('/me/notifications')), titles.slice(0, 3));
});
