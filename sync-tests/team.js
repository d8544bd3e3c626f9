import { after } from 'node:test';
import { selectFeed } from '../app/src/store/feedSlice.js';
import { roomOpened } from '../app/src/store/roomsSlice.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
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
