import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { imagePath } from '../media/files.js';
import { statusOfImage, uploadPicture } from '../media/testImages.js';
import { createRoom } from '../../testing/people.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { listInquiries, readInquiry } from './queries.js';

const server = await startTestServer();
after(server.close);
const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
await createRoom([ana, ben]);
const { db } = server.app.database;

test('an inquiry is stored once, and only its sender and the operator see the screenshot', async () => {
  const screenshotKey = await uploadPicture(ana);
  const body = { message: ' 안 돼요\r\nHelp ', screenshotKey, appVersion: '1.0' };
  const send = () => ana.post('/inquiries', body, { 'idempotency-key': 'once' });
  const inquiry = await send();
  assert.deepEqual(await send(), inquiry);
  assert.deepEqual(
    (await listInquiries(db)).map(({ id }) => id),
    [inquiry.id],
  );

  const read = await readInquiry(db, inquiry.id);
  assert.deepEqual([read.message, read.displayName], ['안 돼요\nHelp', 'Ana']);
  const file = sharp(imagePath(server.settings, read.screenshotFileName));
  assert.equal((await file.metadata()).width, 80);
  assert.equal(await statusOfImage(ana, screenshotKey), 200);
  assert.equal(await statusOfImage(ben, screenshotKey), 404);
});

test("an empty or long message, and someone else's screenshot, are refused by field", async () => {
  const faultsOf = async (fields) => {
    const body = { message: 'Help', appVersion: '1.0', ...fields };
    return Object.keys((await ben.request('POST', '/inquiries', body)).body.fields);
  };
  assert.deepEqual(await faultsOf({ message: ' ' }), ['message']);
  assert.deepEqual(await faultsOf({ message: 'a'.repeat(2001) }), ['message']);
  assert.deepEqual(await faultsOf({ screenshotKey: await uploadPicture(ana) }), ['screenshotKey']);
});
