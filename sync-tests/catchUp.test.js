import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { selectRoomList, selectRoomState } from '../app/src/store/roomSelectors.js';
import { roomChanged } from '../app/src/store/roomsSlice.js';
import { refreshRoom } from '../app/src/store/sync/catchUp.js';
import { createRoom } from '../server/testing/people.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { addTodos, anasDevice, goOffline, restoreFrom, takeBackup } from './team.js';

const server = await serverForTests();

/** From now on, the answers to the device's requests for snapshots and changes. */
function recordFetches({ services: { api } }) {
  const fetched = { snapshot: [], changes: [] };
  const { get } = api;
  api.get = async (path, options) => {
    const answer = await get(path, options);
    fetched[path.split('/')[3]]?.push(answer);
    return answer;
  };
  return fetched;
}

async function untilEqual(device, person, path) {
  const snapshot = await person.get(`${path}/snapshot`);
  await device.waitFor((state) =>
    isDeepStrictEqual(selectRoomState(state, snapshot.room.id), snapshot),
  );
}

test('five missed changes in a room of 2,000 to-dos move under 10 kB, and no snapshot', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  const [gone, ...ticked] = (await addTodos(ben, path, 2000)).slice(0, 5);
  await untilEqual(device, ben, path);

  const goOnline = goOffline(device, network);
  await ben.delete(`/todos/${gone.id}`);
  for (const { id } of ticked) await ben.patch(`/todos/${id}`, { status: 'done' });
  const fetched = recordFetches(device);
  goOnline();
  await untilEqual(device, ben, path);
  assert.equal(fetched.snapshot.length, 0);
  assert.ok(Buffer.byteLength(JSON.stringify(fetched.changes)) < 10_000);
  assert.deepEqual(fetched.changes[0].remove, { todos: [gone.id] });
});

test('a room that is not open arrives once, stays fresh, opens offline, and goes when left', async () => {
  const { ana, ben, device, network } = await anasDevice(server);
  const fetched = recordFetches(device);
  const other = await createRoom([ben, ana]);
  const path = `/rooms/${other.id}`;
  await untilEqual(device, ben, path);
  await ben.post(`${path}/todos`, { title: 'Elsewhere' });
  await untilEqual(device, ben, path);
  assert.equal(fetched.snapshot.length, 1);

  const goOnline = goOffline(device, network);
  await device.restart();
  assert.equal(device.select(selectRoomState, other.id).todos[0].title, 'Elsewhere');

  goOnline();
  await ana.post(`${path}/leave`);
  await device.waitFor((state) => selectRoomList(state).length === 1);
});

test('a room that moves on while its changes are under way still ends up whole', async () => {
  const { room, path, ben, device, network } = await anasDevice(server);
  await untilEqual(device, ben, path);
  goOffline(device, network);
  const since = device.select(selectRoomState).room.revision;
  await ben.post(`${path}/todos`, { title: 'First' });
  const first = await ben.get(`${path}/changes?since=${since}`);
  await ben.post(`${path}/todos`, { title: 'Second' });

  const holdReply = () => device.dispatch(roomChanged(first));
  network.faultFor = ({ url }) =>
    url.includes('/changes') ? { holdReply } : { dropRequest: true };
  await device.dispatch(refreshRoom(room.id));
  assert.deepEqual(device.select(selectRoomState), await ben.get(`${path}/snapshot`));
});

test('after a restore every room is fetched whole, and then by changes again', async () => {
  const { path, ana, ben, device, network } = await anasDevice(server);
  const paths = [path, `/rooms/${(await createRoom([ben, ana])).id}`];
  async function addToEach(title) {
    for (const each of paths) await ben.post(`${each}/todos`, { title });
  }
  async function untilAllEqual() {
    for (const each of paths) await untilEqual(device, ben, each);
  }
  const backup = await takeBackup(server);
  await addToEach('Lost');
  await untilAllEqual();

  let goOnline = goOffline(device, network);
  await restoreFrom(server, backup);
  await addToEach('Kept');
  goOnline();
  await untilAllEqual();
  await device.waitFor((state) => state.feeds[path.split('/')[2]].items[0].text.includes('Kept'));

  goOnline = goOffline(device, network);
  await addToEach('Later');
  const fetched = recordFetches(device);
  goOnline();
  await untilAllEqual();
  assert.equal(fetched.snapshot.length, 0);
});

test('an updated app fetches the collection that its older self passed over', async () => {
  const { room, path, ben, device, network } = await anasDevice(server);
  await ben.post(`${path}/events`, { title: 'Talk', date: room.endDate, allDay: true });
  await untilEqual(device, ben, path);
  const goOnline = goOffline(device, network);
  device.stop();
  await device.services.storage.loadInvite();
  const key = [...device.entries.keys()].find((name) => name.includes('/room/'));
  const { events: _events, ...older } = await ben.get(`${path}/snapshot`);
  const collections = Object.keys(older).slice(1).join();
  device.entries.set(key, JSON.stringify({ ...older, collections }));

  await device.start();
  assert.deepEqual(device.select(selectRoomState).events, []);
  goOnline();
  await untilEqual(device, ben, path);
});
