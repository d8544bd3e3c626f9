import assert from 'node:assert/strict';
import { getEventListeners } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createApiClient } from '../app/src/services/apiClient.js';
import { loadOlderActivity, selectFeed } from '../app/src/store/feedSlice.js';
import { keepInvite, selectPendingInvite } from '../app/src/store/inviteSlice.js';
import { selectMemberProgress } from '../app/src/store/progressSelectors.js';
import {
  selectConfirmedRoom,
  selectRoom,
  selectRoomState,
} from '../app/src/store/roomSelectors.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { sqliteFile } from '../server/platform/db/openDatabase.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice, isSettled, isWrite } from './team.js';

const server = await serverForTests();

async function addTodos(person, path, count) {
  for (let index = 0; index < count; index += 1)
    await person.post(`${path}/todos`, { title: `${index}` });
}
const expectedTexts = (count) =>
  Array.from({ length: count }, (_, index) => `added “${index}”`).reverse();

test('a device that slept gets every entry once, in order, and leaks no stream', async () => {
  const { path, ana, ben, device } = await anasDevice(server);
  device.setVisible(false);
  server.clock.set(Date.now());
  await addTodos(ben, path, 35);
  device.setVisible(true);
  await device.waitFor((state) => selectFeed(state).items.length >= 37);
  assert.deepEqual(
    device
      .select(selectFeed)
      .items.slice(0, -2)
      .map(({ text }) => text),
    expectedTexts(35),
  );

  device.stop();
  await waitUntil(() => server.app.streams.countFor(ana.id) === 0);
});

test('writes, sleeps and dropped connections leave no listener behind on the session', async (t) => {
  const { device, network } = await anasDevice(server);
  const { mock } = t.mock.method(device.services.api, 'request');
  async function countAfterRound() {
    network.dropConnections();
    device.setVisible(false);
    device.setVisible(true);
    device.save('todo.create', { body: { title: 'Again' } });
    await device.waitFor(isSettled);
    await setImmediate();
    const [, , { signal }] = mock.calls[0].arguments;
    return getEventListeners(signal, 'abort').length;
  }
  const first = await countAfterRound();
  for (let round = 0; round < 5; round += 1) assert.equal(await countAfterRound(), first);
});

test('a fault in handling an event is reported, and does not pass for being offline', async (t) => {
  const [reportError, onReachable] = [t.mock.fn(), t.mock.fn()];
  const api = createApiClient({ baseUrl: server.url, fetch, reportError });
  api.listen({ onReachable });
  api.setToken((await server.signUp('Ana')).token);
  const fault = new TypeError('A mistake of ours');
  const stream = api.stream('/me/feed', { onEvent: () => Promise.reject(fault) });
  await assert.rejects(stream, { code: 'app_fault' });
  const argumentsOf = ({ mock }) => mock.calls.flatMap((call) => call.arguments);
  assert.deepEqual([argumentsOf(reportError), argumentsOf(onReachable)], [[fault], [true]]);
});

test('after a long absence the feed starts from the newest page and pages back without a gap', async () => {
  const { room, path, ben, device } = await anasDevice(server);
  device.setVisible(false);
  await addTodos(ben, path, 200);
  device.setVisible(true);
  await device.waitFor((state) => selectFeed(state).items[0].text === 'added “199”');
  while (device.select(selectFeed).hasOlder) await device.dispatch(loadOlderActivity(room.id));
  assert.deepEqual(
    device
      .select(selectFeed)
      .items.slice(0, -2)
      .map(({ text }) => text),
    expectedTexts(200),
  );
});

test('the feed catches up before its stream opens, and misses nothing in between', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  const newest = (state) => selectFeed(state).items[0].text;
  device.setVisible(false);
  network.faultFor = ({ url }) => url === `${path}/feed` && { dropRequest: true };
  await ben.post(`${path}/todos`, { title: 'Missed' });
  device.setVisible(true);
  await device.waitFor((state) => newest(state) === 'added “Missed”');

  await ben.post(`${path}/todos`, { title: 'Between' });
  network.faultFor = () => null;
  await device.waitFor((state) => newest(state) === 'added “Between”');
  assert.deepEqual(device.select(selectFeed).items, await ben.get(`${path}/activity`));
});

test('a device takes a restored room, even when its revision has caught up again', async () => {
  const { path, ben, device } = await anasDevice(server);
  const file = sqliteFile(server.settings);
  async function copyWhileStopped(from, to) {
    await server.stop();
    await copyFile(from, to);
    await server.start();
  }
  const newest = (state) => selectFeed(state).items[0].text;
  // A first request may meet a connection that the stopped server left behind.
  const add = (title) => waitUntil(() => ben.post(`${path}/todos`, { title }).catch(() => false));
  await copyWhileStopped(file, `${file}.backup`);
  await add('Lost');
  await device.waitFor((state) => newest(state) === 'added “Lost”');
  device.setVisible(false);
  await copyWhileStopped(`${file}.backup`, file);
  await add('Kept');

  device.setVisible(true);
  await device.waitFor((state) => newest(state) === 'added “Kept”');
  assert.deepEqual(device.select(selectFeed).items, await ben.get(`${path}/activity`));
  assert.deepEqual(device.select(selectRoomState), await ben.get(`${path}/snapshot`));
});

test('a rate follows a teammate’s tick and a deletion without a refresh', async () => {
  const { path, ben, device } = await anasDevice(server);
  const add = (title) => ben.post(`${path}/todos`, { title, assigneeId: ben.id });
  const [first, second] = [await add('First'), await add('Second')];
  const rate = (state) => selectMemberProgress(state, ben.id).percent;
  await ben.patch(`/todos/${first.id}`, { status: 'done' });
  await device.waitFor((state) => rate(state) === 50);
  device.save('todo.remove', { id: second.id });
  assert.equal(device.select(rate), 100);
});

test('a tick that the stream has told of leaves its answer nothing to redraw', async () => {
  const { room, path, ben, device, network } = await anasDevice(server);
  const { id } = await ben.post(`${path}/todos`, { title: 'Read' });
  const confirmed = (state) => selectConfirmedRoom(state, room.id);
  await device.waitFor((state) => confirmed(state).todos.length === 1);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  network.faultFor = (request) => isWrite(request) && { holdReply: () => held };

  device.save('todo.update', { id, body: { status: 'done' } });
  assert.equal(device.select(selectRoomState).todos[0].status, 'done');
  await device.waitFor((state) => confirmed(state).todos[0].status === 'done');
  const shown = device.select(selectRoomState);
  assert.equal(device.select(isSettled), false);
  letThrough();
  await device.waitFor(isSettled);
  assert.equal(device.select(selectRoomState), shown);
});

test('a room left on another device goes from this one', async () => {
  const { path, ana, device } = await anasDevice(server);
  await ana.post(`${path}/leave`);
  await device.waitFor((state) => !selectRoom(state));
  assert.deepEqual(device.store.getState().rooms.byId, {});
});

test('an invite opened while signed out survives a restart', async (t) => {
  const device = await startDevice(server.url, null);
  t.after(() => device.stop());
  await device.dispatch(keepInvite('ABC234'));
  await device.restart();
  assert.equal(device.select(selectPendingInvite), 'ABC234');
});
