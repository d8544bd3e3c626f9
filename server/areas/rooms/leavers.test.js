import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../testing/serverForTests.js';
import { uploadPicture } from '../media/testImages.js';
import { loadRoom } from './loadRoom.js';

const server = await serverForTests();

test('a room keeps the name that a person left under, until they join again', async () => {
  const { room, path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  // Also from the tables, as after a restart.
  async function assertShown(...profile) {
    const { state } = await loadRoom(server.app.database.db, room.id);
    for (const { people } of [state, await ana.get(`${path}/snapshot`)]) {
      assert.deepEqual([people[1].displayName, people[1].avatarUrl], profile);
    }
  }

  await ben.post(`${path}/leave`);
  const before = await ana.get(path);
  const avatarKey = await uploadPicture(ben);
  const { avatarUrl } = await ben.patch('/me', { displayName: 'Benjamin', avatarKey });
  assert.deepEqual(await ana.get(path), before);
  await assertShown('Ben', null);
  assert.equal((await ana.request('GET', avatarUrl)).status, 404);

  await ben.post('/rooms/join', { code: room.inviteCode });
  await assertShown('Benjamin', avatarUrl);
});
