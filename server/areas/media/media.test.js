import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../../core/dates.js';
import { mediaKeyOf } from '../../../core/media.js';
import { apiClient } from '../../testing/apiClient.js';
import { createRoom } from '../../testing/people.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { removeUnusedMedia } from './cleanUp.js';
import { mediaFolder, writeImageFiles } from './files.js';
import { showInRoom } from './queries.js';
import {
  colourAt,
  HEIC_START,
  picture,
  sidewaysPhoto,
  statusOfImage,
  uploadForm,
  uploadPicture,
} from './testImages.js';

async function start(t) {
  const server = await startTestServer();
  t.after(server.close);
  const [ana, ben, eve] = await Promise.all(['Ana', 'Ben', 'Eve'].map(server.signUp));
  const room = await createRoom([ana, ben]);
  const addTodo = (person, fields) =>
    person.post(`/rooms/${room.id}/todos`, { title: 'Map', ...fields });
  const whoSees = async (key) => {
    const statuses = await Promise.all([ana, ben, eve].map((person) => statusOfImage(person, key)));
    return ['Ana', 'Ben', 'Eve'].filter((_, index) => statuses[index] === 200);
  };
  const countImages = async () => {
    const paths = await fs.readdir(server.settings.dataDir, { recursive: true });
    return paths.filter((path) => path.endsWith('.jpg')).length / 2;
  };
  return { server, ana, ben, eve, room, addTodo, whoSees, countImages };
}

test('a sideways photo is stored upright, at 1600 px, without its position', async (t) => {
  const { ana } = await start(t);
  const original = await sidewaysPhoto();
  assert.equal((await sharp(original).metadata()).orientation, 6);
  const { key } = await ana.post('/media', uploadForm(original));
  const stored = await ana.get(`/media/${key}`);
  const { format, width, height, exif } = await sharp(stored).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 1200, 1600, undefined]);
  assert.deepEqual(await colourAt(stored, 1100, 100), [1, 0, 0]);
  const thumbnail = await sharp(await ana.get(`/media/${key}?size=thumbnail`)).metadata();
  assert.deepEqual([thumbnail.width, thumbnail.height], [320, 320]);
});

test('a small transparent image keeps its size, on white', async (t) => {
  const { ana } = await start(t);
  const { key } = await ana.post(
    '/media',
    uploadForm(await picture(80, 60, '#0000').png().toBuffer()),
  );
  const stored = await ana.get(`/media/${key}`);
  assert.equal((await sharp(stored).metadata()).width, 80);
  assert.deepEqual(await colourAt(stored, 5, 5), [1, 1, 1]);
});

test('what is not an acceptable image is refused with its cause, and leaves no file', async (t) => {
  const { ana, countImages } = await start(t);
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const textOnly = new FormData();
  textOnly.append('file', 'photo.jpg');
  for (const [body, status, message] of [
    [uploadForm('notes'), 400, /not a readable image/],
    [uploadForm(''), 400, /not a readable image/],
    [uploadForm(svg), 400, /not a readable image/],
    [uploadForm(jpeg.subarray(0, jpeg.length / 2)), 400, /not a readable image/],
    [uploadForm(HEIC_START), 400, /HEIC/],
    [uploadForm(jpeg, 'my-photo'), 400, /not a valid id/],
    [textOnly, 400, /multipart field/],
    [{ file: 'photo.jpg' }, 400, /multipart field/],
    [uploadForm(await picture(8001, 8000).png().toBuffer()), 413, /64 megapixels/],
    [uploadForm(Buffer.alloc(20_000_001)), 413, /20 MB/],
    [uploadForm(Buffer.alloc(25_000_000)), 413, /20 MB/],
  ]) {
    const answer = await ana.request('POST', '/media', body);
    assert.match(answer.body.message, message);
    assert.equal(answer.status, status);
  }
  assert.equal(await countImages(), 0);
});

test("a repeated upload is stored once, and nobody can replace another's image", async (t) => {
  const { server, ana, eve, countImages } = await start(t);
  const id = randomUUID();
  const form = async (colour) => uploadForm(await picture(9, 9, colour).png().toBuffer(), id);
  const send = async () => ana.post('/media', await form('red'), { 'idempotency-key': 'once' });
  assert.deepEqual(await Promise.all([send(), send()]), [{ key: id }, { key: id }]);
  assert.equal((await eve.request('POST', '/media', await form('blue'))).status, 409);
  assert.deepEqual(await colourAt(await ana.get(`/media/${id}`), 1, 1), [1, 0, 0]);
  await server.stop();
  assert.equal(await countImages(), 1);
});

test('a full disk is named, and leaves nothing behind', async (t) => {
  const { ana, countImages } = await start(t);
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  t.mock.method(fs, 'writeFile').mock.mockImplementationOnce(() => Promise.reject(full), 1);
  syncBuiltinESMExports();
  await assert.rejects(uploadPicture(ana), /507.*out of disk space/);
  t.mock.restoreAll();
  syncBuiltinESMExports();
  assert.equal(await countImages(), 0);
});

test('a second server on the same data serves what the first stored', async (t) => {
  const { server, ana } = await start(t);
  const { dataDir, databaseUrl } = server.settings;
  const second = await startTestServer({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  const status = await statusOfImage(apiClient(second.url, ana.token), await uploadPicture(ana));
  await second.close();
  assert.equal(status, 200);
});

test("a photo is its uploader's until attached, and then the room's", async (t) => {
  const { server, ana, room, addTodo, whoSees } = await start(t);
  const key = await uploadPicture(ana);
  assert.deepEqual(await whoSees(key), ['Ana']);
  await addTodo(ana, { photoKeys: [key] });
  assert.deepEqual(await whoSees(key), ['Ana', 'Ben']);
  await ana.post(`/rooms/${room.id}/leave`);
  assert.deepEqual(await whoSees(key), ['Ben']);
  assert.equal(await statusOfImage(server.guest, key), 401);
});

test("only one's own uploads and the room's photos can be attached", async (t) => {
  const { ana, ben, addTodo } = await start(t);
  const photoKeys = [await uploadPicture(ana)];
  const refused = /400.*not available/;
  await assert.rejects(addTodo(ben, { photoKeys }), refused);
  await assert.rejects(addTodo(ana, { photoKeys: [randomUUID()] }), refused);
  const todo = await addTodo(ana, { photoKeys });
  await ben.patch(`/todos/${todo.id}`, { assigneeId: 'everyone' });
  const todos = await ben.get(`/rooms/${todo.roomId}/todos`);
  assert.deepEqual(
    todos.map((copy) => copy.photoKeys),
    [photoKeys, photoKeys],
  );
  await assert.rejects(createRoom([ben], { todos: [{ title: 'Copy', photoKeys }] }), refused);
  await assert.rejects(ben.patch('/me', { avatarKey: photoKeys[0] }), refused);
});

test('two people adding photos at once keep both', async (t) => {
  const { ana, ben, room, addTodo } = await start(t);
  const { id } = await addTodo(ana);
  const keys = await Promise.all([ana, ben].map((person) => uploadPicture(person)));
  await Promise.all(
    [ana, ben].map((person, index) =>
      person.patch(`/todos/${id}`, { addPhotoKeys: [keys[index]] }),
    ),
  );
  const [todo] = await ana.get(`/rooms/${room.id}/todos`);
  assert.deepEqual(todo.photoKeys.sort(), keys.sort());
});

test('an avatar is shown to teammates until it is removed', async (t) => {
  const { ana, ben, room, whoSees } = await start(t);
  const avatarKey = await uploadPicture(ana);
  await ana.patch('/me', { avatarKey });
  await ana.patch('/me', { displayName: 'Anna' });
  assert.equal((await ben.get(`/rooms/${room.id}`)).members[0].avatarUrl, `/media/${avatarKey}`);
  assert.deepEqual(await whoSees(avatarKey), ['Ana', 'Ben']);
  assert.equal((await ana.patch('/me', { avatarKey: null })).avatarUrl, null);
  assert.deepEqual(await whoSees(avatarKey), ['Ana']);
});

test('an image that the server stores for a room is shown to its members', async (t) => {
  const { server, ben, room, whoSees } = await start(t);
  const url = await server.app.images.store(await picture(9, 9).webp().toBuffer(), {
    userId: ben.id,
    roomId: room.id,
  });
  assert.deepEqual(await whoSees(mediaKeyOf(url)), ['Ana', 'Ben']);
});

test('the clean-up waits 90 days, and takes only what nothing refers to', async (t) => {
  const { server, ana, room, addTodo, countImages } = await start(t);
  assert.equal(await removeUnusedMedia(server.app), 0);
  const keys = await Promise.all(Array.from({ length: 5 }, () => uploadPicture(ana)));
  const [photo, avatarKey, screenshotKey, neverShown] = keys;
  await addTodo(ana, { photoKeys: [photo] });
  await server.app.database.transact((tx) => showInRoom(tx, room.id, [neverShown]));
  await ana.patch('/me', { avatarKey });
  await ana.post('/inquiries', { message: 'Help', screenshotKey, appVersion: '1' });
  await writeImageFiles(server.settings, randomUUID(), { full: 'stray', thumbnail: 'stray' });

  server.clock.advance(89 * DAY_MS);
  assert.deepEqual([await removeUnusedMedia(server.app), await countImages()], [0, 6]);
  server.clock.advance(2 * DAY_MS);
  assert.deepEqual([await removeUnusedMedia(server.app), await countImages()], [2, 3]);
  const statuses = await Promise.all(keys.map((key) => statusOfImage(ana, key)));
  assert.deepEqual(statuses, [200, 200, 200, 404, 404]);
});

test('an image whose files are gone is not found', async (t) => {
  const { server, ana } = await start(t);
  const key = await uploadPicture(ana);
  await fs.rm(mediaFolder(server.settings), { recursive: true });
  assert.equal(await statusOfImage(ana, key), 404);
});
