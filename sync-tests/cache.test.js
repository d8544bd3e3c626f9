import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDeviceStorage } from '../app/src/services/deviceStorage.js';
import { selectRoomList, selectRoomState } from '../app/src/store/roomSelectors.js';
import { phoneStorage } from '../app/src/store/testing/phoneStorage.js';
import { addDays } from '../core/dates.js';
import { createRoom } from '../server/testing/people.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { addTodos, anasDevice, goOffline, isSettled } from './team.js';

const server = await serverForTests();

const WORDY = { title: '발표 자료', memo: '강물 조사 🧪'.repeat(20) };
const countTodos = (state) => selectRoomList(state).flatMap(({ todos }) => todos).length;
const bytesOf = (texts) => Buffer.byteLength([...texts].join(''));

function saveNow(device) {
  device.setVisible(false);
  device.setVisible(true);
  return device.services.storage.loadInvite();
}

test('a room of several megabytes opens offline, and a tick writes a few kilobytes', async (t) => {
  const { path, ben, device, network } = await anasDevice(server);
  const [{ id }] = await addTodos(ben, path, 3000, WORDY);
  await device.waitFor((state) => countTodos(state) === 3000);
  await device.waitFor((state) => state.feeds[path.split('/')[2]].items.length > 2);
  await saveNow(device);
  assert.ok(bytesOf(device.entries.values()) > 2_000_000);

  const { mock } = t.mock.method(device.backend, 'setItem');
  device.save('todo.update', { id, body: { status: 'done' } });
  await device.waitFor(isSettled);
  goOffline(device, network);
  await device.restart();
  const written = mock.calls.map((call) => call.arguments).filter(([key]) => !/feed\//.test(key));
  assert.ok(bytesOf(written.flat()) < 5000, String(written.map(([key]) => key)));
  assert.deepEqual(device.select(selectRoomState), await ben.get(`${path}/snapshot`));
});

test('on a full device the ended room gives way, to a running one and then to the outbox', async () => {
  const { room, path, ana, ben, device, network } = await anasDevice(server);
  const past = {
    name: 'Ended',
    startDate: addDays(room.startDate, -30),
    endDate: addDays(room.startDate, -9),
  };
  const ended = await createRoom([ana], past);
  await addTodos(ana, `/rooms/${ended.id}`, 200, WORDY);
  await device.waitFor((state) => countTodos(state) === 200);
  await saveNow(device);
  const limitTo = (spare) =>
    Object.assign(
      device.backend,
      phoneStorage(device.entries, bytesOf(device.entries.values()) + spare),
    );
  const namesOffline = () => device.select(selectRoomList).map((state) => state.room.name);

  limitTo(20_000);
  await addTodos(ben, path, 100, WORDY);
  await device.waitFor((state) => countTodos(state) === 300);
  const goOnline = goOffline(device, network);
  await device.restart();
  assert.deepEqual([namesOffline(), device.select(countTodos)], [[room.name], 100]);

  limitTo(1_000_000);
  goOnline();
  await device.waitFor((state) => countTodos(state) === 300);
  goOffline(device, network);
  await device.restart();
  assert.deepEqual(namesOffline(), ['Ended', room.name]);

  await saveNow(device);
  limitTo(0);
  device.save('todo.create', { body: { title: 'Must be kept' } });
  await device.restart();
  assert.deepEqual([namesOffline(), device.select(countTodos)], [[room.name], 101]);
});

test('a long value is whole wherever its saving is cut off, and leaves nothing behind', async () => {
  // Of odd length, so that a part would end inside an emoji.
  const versions = ['short', '🧪'.repeat(200_000), `.${'한🧪'.repeat(150_000)}`, 'short again'];
  const entries = new Map();
  const moments = [];
  const backend = phoneStorage(entries);
  const { setItem } = backend;
  backend.setItem = (key, text) => setItem(key, text).then(() => moments.push(new Map(entries)));
  const storage = createDeviceStorage(backend);
  const load = async (held) =>
    (await createDeviceStorage(phoneStorage(held)).loadCache('ana')).text;

  for (const [index, text] of versions.entries()) {
    await storage.saveCache('ana', [{ text }]);
    assert.ok((await load(entries)) === text);
    for (const moment of moments.splice(0)) {
      assert.ok([versions[index - 1], text].includes(await load(moment)));
    }
  }
  assert.equal(entries.size, 1);
});

test('a waiting write over the size of an entry is kept, and removed whole', async () => {
  const entries = new Map();
  const storage = createDeviceStorage(phoneStorage(entries));
  const write = { key: 'plan', body: { todos: Array(200).fill({ memo: '한'.repeat(2000) }) } };
  await storage.saveWrite('ana', write);
  assert.deepEqual(await storage.loadWrites('ana'), [write]);
  await storage.removeWrite('ana', write.key);
  assert.equal(entries.size, 0);
});
