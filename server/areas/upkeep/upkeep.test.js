import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../core/dates.js';
import { waitUntil } from '../ai/testing/waitUntil.js';
import { statusOfImage, uploadPicture } from '../media/testImages.js';
import { serverForTests } from '../../testing/serverForTests.js';
import { clearOldRecords } from './clearOldRecords.js';

const rowsOf = ({ app }, table) => app.database.db.selectFrom(table).selectAll().execute();

test('keys, unread pushes and unattached uploads go after 90 days, and unused sessions after 180', async () => {
  const server = await serverForTests();
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const [attached, loose] = [await uploadPicture(ana), await uploadPicture(ana)];
  const todo = { title: 'Sample', assigneeId: ben.id, photoKeys: [attached] };
  await ana.post(`${path}/todos`, todo, { 'idempotency-key': 'first' });

  async function leftAfter(days) {
    server.clock.advance(days * DAY_MS);
    await clearOldRecords(server.app);
    return {
      keys: (await rowsOf(server, 'idempotencyKeys')).length,
      pushes: (await rowsOf(server, 'notifications')).length,
      sessions: (await rowsOf(server, 'sessions')).length,
      images: [await statusOfImage(ana, attached), await statusOfImage(ana, loose)],
    };
  }
  assert.deepEqual(await leftAfter(89), { keys: 1, pushes: 1, sessions: 2, images: [200, 200] });
  assert.deepEqual(await leftAfter(2), { keys: 0, pushes: 0, sessions: 2, images: [200, 404] });
  assert.deepEqual(await leftAfter(88), { keys: 0, pushes: 0, sessions: 2, images: [200, 404] });
  assert.deepEqual(await leftAfter(2), { keys: 0, pushes: 0, sessions: 1, images: [200, 404] });
  assert.equal((await ben.request('GET', '/me')).status, 401);
});

test('the server clears by itself, for every user', { timeout: 60_000 }, async () => {
  const server = await serverForTests();
  await Promise.all(Array.from({ length: 25 }, () => server.signUp('Ana')));
  await server.stop();
  server.clock.advance(181 * DAY_MS);
  server.settings.firstClearingMs = 1;
  await server.start();
  await waitUntil(async () => (await rowsOf(server, 'sessions')).length === 0);
  assert.equal((await rowsOf(server, 'users')).length, 25);
});
