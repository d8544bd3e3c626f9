import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { loadOlderActivity, selectFeed } from '../app/src/store/feedSlice.js';
import { keepInvite, selectPendingInvite } from '../app/src/store/inviteSlice.js';
import { selectMemberProgress } from '../app/src/store/progressSelectors.js';
import { selectRoom } from '../app/src/store/roomSelectors.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice } from './team.js';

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
  for (let tries = 0; tries < 500 && server.app.streams.countFor(ana.id) > 0; tries += 1)
    await sleep(10);
  assert.equal(server.app.streams.countFor(ana.id), 0);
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

test('a rate follows a teammate’s tick and a deletion without a refresh', async () => {
  const { room, path, ben, device } = await anasDevice(server);
  const add = (title) => ben.post(`${path}/todos`, { title, assigneeId: ben.id });
  const [first, second] = [await add('First'), await add('Second')];
  const rate = (state) => selectMemberProgress(state, room.id, ben.id).percent;
  await ben.patch(`/todos/${first.id}`, { status: 'done' });
  await device.waitFor((state) => rate(state) === 50);
  device.save('todo.remove', { id: second.id });
  assert.equal(device.select(rate), 100);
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
