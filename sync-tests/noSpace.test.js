import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queueImage } from '../app/src/store/mediaUploads.js';
import { discardWrite, retryWrite } from '../app/src/store/outbox/outboxActions.js';
import { selectRefusedWrites } from '../app/src/store/outbox/outboxSlice.js';
import { selectRefusedChanges } from '../app/src/store/outbox/photoLinks.js';
import { statusOfImage } from '../server/areas/media/testImages.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice, isSettled } from './team.js';

const server = await serverForTests();
server.app.log.level = 'silent';
const ENOUGH = { storageQuota: 1e9, diskReserve: 0 };

async function addPhotoThenTick(shortage) {
  Object.assign(server.settings, ENOUGH, shortage);
  const team = await anasDevice(server);
  const { device } = team;
  const { id } = device.save('todo.create', { body: { title: 'Map' } });
  const photo = await device.dispatch(queueImage('photo.jpg'));
  device.save('todo.update', { id, body: { addPhotoKeys: [photo.id] } });
  device.save('todo.update', { id, body: { status: 'done' } });
  await device.waitFor(isSettled);
  return { ...team, key: photo.id, files: device.services.queuedFiles.keys };
}

for (const [cause, shortage, message] of [
  ['a full quota', { storageQuota: 0 }, /Your photos fill/],
  ["the server's reserve", { diskReserve: Infinity }, /no space for more photos/],
]) {
  test(`a photo refused for ${cause} stays, holds nothing up, and can be sent later`, async () => {
    const { device, ben, path, key, files } = await addPhotoThenTick(shortage);
    const [ticked] = await ben.get(`${path}/todos`);
    assert.deepEqual([ticked.status, ticked.photoKeys], ['done', []]);

    await device.restart();
    const [change, ...others] = device.select(selectRefusedChanges);
    assert.deepEqual([change.subject, others, [...files]], ['Map', [], [key]]);
    assert.match(change.refusal.message, message);

    Object.assign(server.settings, ENOUGH);
    device.dispatch(retryWrite(change));
    await device.waitFor(isSettled);
    assert.deepEqual(device.select(selectRefusedWrites), []);
    assert.deepEqual((await ben.get(`${path}/todos`))[0].photoKeys, [key]);
    assert.equal(await statusOfImage(ben, key), 200);
  });
}

test('discarding the change takes its photo off the device', async () => {
  const { device, files } = await addPhotoThenTick({ storageQuota: 0 });
  await device.dispatch(discardWrite(device.select(selectRefusedChanges)[0]));
  assert.deepEqual([device.select(selectRefusedWrites), files.size], [[], 0]);
});
