// Edits made offline, which arrive after a teammate has changed the room.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queueImage } from '../app/src/store/mediaUploads.js';
import { selectRefusedWrites } from '../app/src/store/outbox/outboxSlice.js';
import { addAgain, keepBoth } from '../app/src/store/outbox/rescueWrites.js';
import { selectRoomState } from '../app/src/store/roomSelectors.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice, isSettled } from './team.js';

const server = await serverForTests();

async function whileOffline({ device, network }, work) {
  await device.waitFor(isSettled);
  network.faultFor = () => ({ dropRequest: true });
  await work();
  network.faultFor = () => null;
  await device.waitFor(isSettled);
  return device.select(selectRefusedWrites);
}

const untilRoom = (device, holds) => device.waitFor((state) => holds(selectRoomState(state)));

test('to-dos for a category that has gone land in Uncategorised, with their photo', async () => {
  const team = await anasDevice(server);
  const { path, ben, device } = team;
  const { id: categoryId } = device.save('category.create', { body: { name: 'Trip' } });
  const refused = await whileOffline(team, async () => {
    const [first] = ['Map', 'Jars', 'Nets'].map((title) =>
      device.save('todo.create', { body: { title, categoryId } }),
    );
    const photo = await device.dispatch(queueImage('file:///map.jpg'));
    device.save('todo.update', { id: first.id, body: { addPhotoKeys: [photo.id] } });
    await ben.delete(`/categories/${categoryId}`);
  });

  const [{ id }] = await ben.get(`${path}/categories`);
  const todos = await ben.get(`${path}/todos`);
  assert.deepEqual(refused, []);
  assert.deepEqual(
    todos.map((todo) => todo.categoryId),
    [id, id, id],
  );
  assert.equal((await ben.request('GET', `/media/${todos[0].photoKeys[0]}`)).status, 200);
});

test('lines added to one long memo are both kept, with the old text once', async () => {
  const team = await anasDevice(server);
  const { path, ben, device } = team;
  const memo = 'word '.repeat(224) + 'last';
  const { id } = device.save('todo.create', { body: { title: 'Pack', memo } });
  const [refused] = await whileOffline(team, async () => {
    device.save('todo.update', { id, body: { memo: `${memo}\nnets`, baseMemo: memo } });
    await ben.patch(`/todos/${id}`, { memo: `${memo}\njars` });
  });

  await untilRoom(device, ({ todos }) => todos[0].memo.endsWith('jars'));
  device.dispatch(keepBoth(refused));
  await device.waitFor(isSettled);
  assert.equal((await ben.get(`${path}/todos`))[0].memo, `${memo}\njars\nnets`);
  assert.deepEqual(device.select(selectRefusedWrites), []);
});

test('a deleted event is added again once, with each edit and without its old note', async () => {
  const team = await anasDevice(server);
  const { path, ben, device } = team;
  const trip = { title: 'Trip', date: '2027-04-09', startTime: '09:00', endTime: '10:00' };
  const { id } = device.save('event.create', { body: { ...trip, note: 'Erased' } });
  const refused = await whileOffline(team, async () => {
    device.save('event.update', { id, body: { title: 'Outing' } });
    device.save('event.update', { id, body: { endTime: '12:00' } });
    await ben.delete(`/events/${id}`);
  });

  await untilRoom(device, ({ events }) => events.length === 0);
  device.dispatch(addAgain(refused[1]));
  await device.waitFor(isSettled);
  const events = await ben.get(`${path}/events`);
  assert.deepEqual(
    events.map(({ title, endTime, note }) => [title, endTime, note]),
    [['Outing', '12:00', '']],
  );
  assert.deepEqual(device.select(selectRefusedWrites), []);
});
