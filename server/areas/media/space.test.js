import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../../../core/dates.js';
import { createRoom, PASSWORD } from '../../testing/people.js';
import { serverForTests } from '../../testing/serverForTests.js';
import { tablesHolding } from '../../testing/tablesHolding.js';
import { waitUntil } from '../ai/testing/waitUntil.js';
import { removeUnusedMedia } from './cleanUp.js';
import { mediaFolder, uploadsFolder } from './files.js';
import { UPLOADS_AT_ONCE } from './receiveUpload.js';
import { picture, startUpload, statusOfImage, uploadForm, uploadPicture } from './testImages.js';

const filesIn = async (folder) =>
  (await fs.readdir(folder, { recursive: true }).catch(() => [])).filter((name) => name.length > 2);
const times = (count, task) => Promise.all(Array.from({ length: count }, task));
const small = await picture(80, 60).jpeg().toBuffer();
const tryUpload = (person, headers) => person.request('POST', '/media', uploadForm(small), headers);

function pretendDisk(t, { free, size }) {
  t.mock.method(fs, 'statfs', async () => ({ bavail: free, blocks: size, bsize: 1 }));
  syncBuiltinESMExports();
  t.after(() => {
    t.mock.restoreAll();
    syncBuiltinESMExports();
  });
}

test('unfinished uploads wait on disk, a few at a time, and hold up nobody else', async () => {
  const { url, settings, signUp } = await serverForTests();
  const [eve, ben] = await Promise.all(['Eve', 'Ben'].map(signUp));
  const folder = uploadsFolder(settings);
  const sent = Buffer.alloc(300_000);
  const uploads = await times(20, () => startUpload(url, eve, { length: 19.9e6, sent }));
  await waitUntil(async () => {
    const files = await Promise.all((await filesIn(folder)).map((n) => fs.stat(join(folder, n))));
    return files.filter(({ size }) => size === sent.length).length === UPLOADS_AT_ONCE.mostEach;
  });

  assert.equal(await statusOfImage(ben, await uploadPicture(ben)), 200);
  assert.equal((await filesIn(folder)).length, UPLOADS_AT_ONCE.mostEach);
  uploads.forEach((upload) => upload.destroy());
  await times(UPLOADS_AT_ONCE.mostEach, () => uploadPicture(eve));
  await waitUntil(async () => (await filesIn(folder)).length === 0);
});

test("one user's large images are read one by one, and another's photo passes them", async () => {
  const { signUp } = await serverForTests();
  const [eve, ben] = await Promise.all(['Eve', 'Ben'].map(signUp));
  const large = await picture(4000, 4000).png({ progressive: true }).toBuffer();
  let finished = 0;
  const uploads = Array.from({ length: 8 }, async () => {
    await eve.post('/media', uploadForm(large));
    finished += 1;
  });
  await Promise.race(uploads);
  await uploadPicture(ben);
  assert.ok(finished < uploads.length, 'Ben waited for all of them');
  await Promise.all(uploads);
});

test('an upload that a crash left behind is cleared', async () => {
  const { app, settings, clock } = await serverForTests();
  await fs.mkdir(uploadsFolder(settings));
  await fs.writeFile(join(uploadsFolder(settings), 'left-behind'), 'half');
  await removeUnusedMedia(app);
  assert.deepEqual(await filesIn(uploadsFolder(settings)), ['left-behind']);
  clock.advance(DAY_MS);
  await removeUnusedMedia(app);
  assert.deepEqual(await filesIn(uploadsFolder(settings)), []);
});

// A small picture is charged 50 kB, so 1 MB holds 20, and 4 that are not attached.
test('images that are never attached have a smaller quota, even when sent at once', async () => {
  const server = await serverForTests({ STORAGE_QUOTA_MB: '1' });
  const { path, people } = await server.team('Eve', 'Ben');
  const [eve, ben] = people;
  const KEY = { 'idempotency-key': 'first' };
  const first = await tryUpload(eve, KEY);
  const answers = await times(7, () => tryUpload(eve));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 409, 409, 409, 409]);
  assert.match((await tryUpload(eve)).body.message, /0.2 MB of photos that were never added/);
  assert.equal((await filesIn(mediaFolder(server.settings))).length, 4 * 2);

  assert.deepEqual((await tryUpload(eve, KEY)).body, first.body);
  assert.equal((await tryUpload(ben)).status, 201);
  await eve.post(`${path}/todos`, { title: 'Map', photoKeys: [first.body.key] });
  assert.equal((await tryUpload(eve)).status, 201);
});

test('a full quota says so, and deleting photos makes space', async () => {
  const server = await serverForTests({ STORAGE_QUOTA_MB: '1' });
  const { path, people } = await server.team('Eve');
  const [eve] = people;
  let todo;
  for (let count = 0; count < 5; count += 1) {
    const photoKeys = await times(4, () => uploadPicture(eve));
    todo = await eve.post(`${path}/todos`, { title: 'Map', photoKeys });
  }
  const { status, body } = await tryUpload(eve);
  assert.deepEqual([status, body.code], [409, 'quota_full']);
  assert.match(body.message, /fill your 1 MB/);
  await eve.patch(`/todos/${todo.id}`, { removePhotoKeys: [todo.photoKeys[0]] });
  assert.equal((await tryUpload(eve)).status, 201);
});

test('uploads stop at the reserve, while ticks, sign-ins and deletions go on', async () => {
  const server = await serverForTests({ DISK_RESERVE_MB: '999999999' });
  server.app.log.level = 'silent';
  const { path, people } = await server.team('Ana');
  const [ana] = people;
  const { status, body } = await tryUpload(ana);
  assert.deepEqual([status, body.code], [507, 'server_full']);
  assert.equal((await server.guest.get('/health')).status, 'low_disk');

  const todo = await ana.post(`${path}/todos`, { title: 'Map' });
  assert.equal((await ana.patch(`/todos/${todo.id}`, { status: 'done' })).status, 'done');
  assert.ok(await server.guest.post('/auth/email', { email: ana.email, password: PASSWORD }));
  assert.equal((await ana.request('DELETE', '/me')).status, 204);
});

for (const [disk, expected] of [
  [{ free: 1.1e9, size: 100e9 }, [200, 'ok']],
  [{ free: 0.9e9, size: 100e9 }, [200, 'low_disk']],
  [{ free: 0.9e9, size: 2e9 }, [200, 'ok']],
  [{ free: 0.1e9, size: 2e9 }, [200, 'low_disk']],
  [{ free: 0, size: 2e9 }, [507, 'server_full']],
]) {
  test(`with ${disk.free} of ${disk.size} bytes free, health is ${expected[1]}`, async (t) => {
    const server = await serverForTests();
    server.app.log.level = 'silent';
    pretendDisk(t, disk);
    const { status, body } = await server.guest.request('GET', '/health');
    assert.deepEqual([status, body.status ?? body.code], expected);
  });
}

test('uploads under way count against the reserve', async (t) => {
  const { url, settings, signUp, app } = await serverForTests({ DISK_RESERVE_MB: '100' });
  app.log.level = 'silent';
  const eve = await signUp('Eve');
  pretendDisk(t, { free: 120e6, size: 1e9 });
  const upload = startUpload(url, eve, { length: 20e6, sent: 'x' });
  await waitUntil(async () => (await filesIn(uploadsFolder(settings))).length === 1);
  assert.equal((await tryUpload(eve)).status, 507);
  upload.destroy();
  await waitUntil(async () => (await tryUpload(eve)).status === 201);
});

test("a deleted to-do's memo and photos go at once, except a photo shown elsewhere", async () => {
  const server = await serverForTests();
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const photoKeys = await times(3, () => uploadPicture(ana));
  const [only, shared, inOtherRoom] = photoKeys;
  const fields = { title: 'Map', memo: 'Gate 4711', photoKeys };
  const todo = await ana.post(`${path}/todos`, fields, { 'idempotency-key': 'add' });
  await ana.post(`${path}/todos`, { title: 'Poster', photoKeys: [shared] });
  await createRoom([ana], { todos: [{ title: 'Album', photoKeys: [inOtherRoom] }] });

  await ben.delete(`/todos/${todo.id}`);

  const statuses = (person) => Promise.all(photoKeys.map((key) => statusOfImage(person, key)));
  assert.deepEqual(await statuses(ana), [404, 200, 200]);
  assert.deepEqual(await statuses(ben), [404, 200, 404]);
  for (const trace of [fields.memo, only]) assert.deepEqual(await tablesHolding(server, trace), []);
  await waitUntil(async () => (await filesIn(mediaFolder(server.settings))).length === 2 * 2);
});

test('attaching a photo while it is deleted leaves it whole, or is refused', async () => {
  const server = await serverForTests();
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const other = `/rooms/${(await createRoom([ana])).id}`;
  for (let round = 0; round < 10; round += 1) {
    const photoKeys = await times(2, () => uploadPicture(ana));
    const todo = await ana.post(`${path}/todos`, { title: 'Map', photoKeys });
    const [{ status }] = await Promise.all([
      ana.request('POST', `${other}/todos`, { title: 'Copy', photoKeys: photoKeys.toReversed() }),
      ben.delete(`/todos/${todo.id}`),
    ]);
    assert.equal(await statusOfImage(ana, photoKeys[0]), { 201: 200, 400: 404 }[status]);
  }
});
