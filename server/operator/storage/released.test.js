import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { apiClient } from '../../testing/apiClient.js';
import { PASSWORD } from '../../testing/people.js';
import {
  answers,
  assertHolds,
  copyDataFolder,
  releasedPath,
  startFilled,
} from '../../testing/released.js';
import { moveDatabase } from './moveDatabase.js';
import { restoreBackup } from './restoreBackup.js';

const ROOM = `/rooms/${answers.roomId}`;
const { revision } = answers.people.ben.reads[ROOM];

// A restore moves revisions ahead.
const withoutRevisions = (value) =>
  JSON.parse(JSON.stringify(value, (name, field) => (name === 'revision' ? undefined : field)));

async function assertWhole(server) {
  for (const [name, { email, token, reads }] of Object.entries(answers.people)) {
    for (const [path, answer] of Object.entries(withoutRevisions(reads))) {
      assertHolds(await apiClient(server.url, token).get(path), answer, `${name}: ${path}`);
    }
    const { user } = await server.guest.post('/auth/email', { email, password: PASSWORD });
    assert.equal(user.id, reads['/me'].id);
  }

  const ben = apiClient(server.url, answers.people.ben.token);
  for (const [path, hash] of Object.entries(answers.images)) {
    const image = createHash('sha256').update(await ben.get(path));
    assert.equal(image.digest('hex'), hash, path);
  }
  const [inquiry] = await server.app.database.db.selectFrom('inquiries').selectAll().execute();
  assert.equal(inquiry.message, 'Can we export the list?');
  assert.ok((await ben.get(`/media/${inquiry.screenshotKey}`)).length > 0);

  const before = await ben.get(`${ROOM}/snapshot`);
  assert.notEqual(before.room.historyFrom ?? before.room.createdAt, before.room.createdAt);
  assert.deepEqual(await ben.get(`${ROOM}/history`), []);
  for (const { method, path, body, key, status, ids } of answers.keyed) {
    const repeat = await ben.request(method, path, body, { 'idempotency-key': key });
    const repeatIds = [repeat.body].flat().flatMap(({ id }) => id ?? []);
    assert.deepEqual([repeat.status, repeatIds], [status, ids], `${method} ${path}`);
  }
  assert.deepEqual(await ben.get(`${ROOM}/snapshot`), before);
  return ben;
}

test('a data folder of the first release opens whole', async (t) => {
  const server = await startFilled(t, async (settings) => {
    await copyDataFolder(settings);
    if (settings.databaseUrl) await moveDatabase(settings);
  });
  const ben = await assertWhole(server);
  assert.equal((await ben.request('GET', `${ROOM}/changes?since=${revision - 1}`)).status, 410);
});

test('a backup of the first release is restored whole', async (t) => {
  const server = await startFilled(t, (settings) =>
    restoreBackup(settings, releasedPath('backup')),
  );
  const ben = await assertWhole(server);
  for (const since of [revision, revision + 1]) {
    assert.equal((await ben.request('GET', `${ROOM}/changes?since=${since}`)).status, 410);
  }
});
