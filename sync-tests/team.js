import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after } from 'node:test';
import { selectFeed } from '../app/src/store/feedSlice.js';
import { roomOpened } from '../app/src/store/roomsSlice.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { backUp } from '../server/operator/storage/backUp.js';
import { restoreBackup } from '../server/operator/storage/restoreBackup.js';
import { startFaultyProxy } from './faultyProxy.js';
import { memoryFiles } from './memoryFiles.js';

export const isSettled = (state) => state.outbox.pending.length === 0;
export const isWrite = (request) => request.method !== 'GET';

/** Ana's device, showing a room that she shares with Ben, behind a network that can fail. */
export async function anasDevice(server, overrides) {
  const { room, path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const network = await startFaultyProxy(server.url);
  const device = await startDevice(network.url, ana, { queuedFiles: memoryFiles(), ...overrides });
  after(() => {
    device.stop();
    network.close();
  });
  device.dispatch(roomOpened(room.id));
  await device.waitFor(selectFeed);
  // Going to the background saves the cache at once.
  device.setVisible(false);
  device.setVisible(true);
  return { room, path, ana, ben, device, network };
}

/** Also puts the app in the background, which saves its cache. Returns the way back. */
export function goOffline(device, network) {
  network.faultFor = () => ({ dropRequest: true });
  network.dropConnections();
  device.setVisible(false);
  return () => {
    network.faultFor = () => null;
    device.setVisible(true);
  };
}

/** Resolves with all of the room's to-dos. */
export async function addTodos(person, path, count, fields = { title: 'Read' }) {
  for (let left = count; left > 0; left -= 100) {
    await person.post(`${path}/todos/batch`, { todos: Array(Math.min(left, 100)).fill(fields) });
  }
  return person.get(`${path}/todos`);
}

export async function takeBackup({ settings }) {
  const folder = join(await mkdtemp(join(tmpdir(), 'goalrooms-backup-')), 'backup');
  await backUp(settings, folder);
  return folder;
}

/** As an operator would: into an empty data folder. It uses the backup up. */
export async function restoreFrom(server, folder) {
  await server.stop();
  await rm(server.settings.dataDir, { recursive: true });
  await restoreBackup(server.settings, folder);
  await rm(dirname(folder), { recursive: true });
  await server.start();
  // A first request may meet a connection that the stopped server left behind.
  await waitUntil(() => server.guest.get('/health').catch(() => false));
}
