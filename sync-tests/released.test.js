import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { selectFeed } from '../app/src/store/feedSlice.js';
import { selectPendingInvite } from '../app/src/store/inviteSlice.js';
import { selectNudges } from '../app/src/store/notifications/nudgeSelectors.js';
import { selectPendingWrites, selectRefusedWrites } from '../app/src/store/outbox/outboxSlice.js';
import { selectMemberProgress } from '../app/src/store/progressSelectors.js';
import { selectRoomList, selectRoomState } from '../app/src/store/roomSelectors.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
import { statusOfImage } from '../server/areas/media/testImages.js';
import { apiClient } from '../server/testing/apiClient.js';
import {
  answers,
  assertHolds,
  copyDataFolder,
  readReleased,
  releasedPath,
  startFilled,
} from '../server/testing/released.js';
import { startFaultyProxy } from './faultyProxy.js';
import { isSettled } from './team.js';

const { token, reads } = answers.people.ana;
const [ana, ben] = [reads['/me'], answers.people.ben.reads['/me']];
const stored = Object.entries(await readReleased('device/storage.json'));
const storedWrites = stored.filter(([key]) => key.includes('/outbox/'));

const queuedFiles = {
  read: async (userId, key) =>
    new Blob([await readFile(releasedPath(`device/queued/${userId}/${key}.jpg`))]),
  remove: async () => {},
};

/** For each collection, the records that go by each name once the queued writes have been made. */
const RESULTS = {
  categories: { Poster: [{}], 'The talk': [{}], Spare: [] },
  todos: {
    'Sent but never answered': [{}],
    'Sketch the poster': [{ assigneeId: ana.id, memo: 'A1, upright', photoKeys: { length: 1 } }],
    'Practise twice': { length: 3 },
    'Time the talk': [{ source: 'ai' }],
    'Make eight slides': [{ dueDate: '2027-01-16', memo: 'Eight at most' }],
    'Book the hall': [{ assigneeId: ben.id }],
    'Print handouts': [],
    'Check the sources': [{}],
  },
  events: {
    'Poster day': [{ note: 'Bring glue' }],
    Rehearsal: [{ note: 'Room 14' }],
    'Field trip': [],
  },
  folders: { Maps: [{}], '참고 자료': [{}], Old: [] },
  resources: { 'Rivers, in short': [{ aiState: 'done' }], '127.0.0.1': [{ addedBy: ana.id }] },
};

function assertShowsEverything(device) {
  const state = device.select(selectRoomState);
  for (const [collection, named] of Object.entries(RESULTS)) {
    for (const [name, records] of Object.entries(named)) {
      const found = state[collection].filter((record) => (record.title ?? record.name) === name);
      assertHolds(found, records, name);
    }
  }
  const mine = (name) =>
    state.todos.find((todo) => todo.title === name && todo.assigneeId === ana.id);
  assert.deepEqual(
    [mine('Practise twice').status, mine('Read the brief').status],
    ['done', 'open'],
  );
  assert.equal(state.people.find(({ id }) => id === ana.id).awayUntil, '2026-12-27');
  assertHolds(device.select(selectMemberProgress, ana.id), { done: 3, total: 6 }, 'Ana');

  const rooms = [{ room: { name: 'River study' } }, { room: { name: 'Spring exam' }, todos: [{}] }];
  assertHolds(device.select(selectRoomList), rooms, 'rooms');
  assertHolds(
    device.select(selectRefusedWrites),
    [{ body: { memo: 'Twelve, with a map' } }],
    'refused',
  );
  const received = device.select(selectNudges).filter(({ toId }) => toId === ana.id);
  assertHolds(received, [{ message: 'How is it going?', reply: 'on_it' }], 'nudges');
  assert.ok(device.select(selectFeed).items.length >= 30);
  assert.equal(device.select(selectPendingInvite), 'ABC234');
  assert.deepEqual(device.errors, []);
}

test('a device of the first release opens offline, and then sends all that it had queued', async (t) => {
  const server = await startFilled(t, copyDataFolder);
  const network = await startFaultyProxy(server.url);
  network.faultFor = () => ({ dropRequest: true });
  const options = { stored, queuedFiles, now: server.clock.now };
  const device = await startDevice(network.url, { token, user: ana }, options);
  t.after(() => [device.stop(), network.close()]);

  assertShowsEverything(device);
  device.setVisible(false);
  await device.restart();
  assertShowsEverything(device);
  assert.equal(device.select(selectPendingWrites).length, storedWrites.length - 1);

  network.faultFor = () => null;
  await device.waitFor(isSettled);
  const isRead = ({ aiState }) => aiState !== 'pending';
  await device.waitFor((state) => selectRoomState(state).resources.every(isRead));
  assertShowsEverything(device);

  const api = apiClient(server.url, token);
  const snapshot = await api.get(`/rooms/${answers.roomId}/snapshot`);
  assert.deepEqual(device.select(selectRoomState), snapshot);
  const [photoKey] = snapshot.todos.find(({ title }) => title === 'Sketch the poster').photoKeys;
  assert.equal(await statusOfImage(apiClient(server.url, answers.people.ben.token), photoKey), 200);
  assertHolds(
    await api.get('/me'),
    { displayName: 'Ana Lúcia', notifyPrefs: { assigned: false } },
    'me',
  );
  const inquiries = server.app.database.db.selectFrom('inquiries').select('message');
  assertHolds(
    await inquiries.where('userId', '=', ana.id).execute(),
    [{ message: 'Written on the train' }],
    'inquiries',
  );
});
