import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteAccount } from '../app/src/store/accountActions.js';
import { selectIsOnline } from '../app/src/store/deviceSlice.js';
import { selectSessionStatus } from '../app/src/store/sessionSlice.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice } from './team.js';

const server = await serverForTests();
const isSignedOut = (state) => selectSessionStatus(state) === 'signedOut';
const storedFor = (device, { id }) => [...device.entries.keys()].filter((key) => key.includes(id));
const unlessTodo = (faultFor) => (request) =>
  request.url.endsWith('/todos') ? { dropRequest: true } : faultFor(request);

async function withUnsentWrite(faultFor) {
  const team = await anasDevice(server);
  team.network.faultFor = unlessTodo(faultFor);
  return { ...team, write: team.device.save('todo.create', { body: { title: 'Unsent' } }) };
}

test('a deletion succeeds although the session is refused before its reply arrives', async () => {
  const { ana, device } = await withUnsentWrite(
    ({ method }) => method === 'DELETE' && { holdReply: () => device.waitFor(isSignedOut) },
  );
  await device.dispatch(deleteAccount());
  assert.deepEqual(storedFor(device, ana), []);
});

test('a deletion whose one reply is lost is confirmed by asking again', async () => {
  let tries = 0;
  const { ana, device } = await withUnsentWrite(
    ({ method }) => method === 'DELETE' && (tries += 1) === 1 && { dropReply: true },
  );
  assert.equal(await device.dispatch(deleteAccount()), true);
  await waitUntil(() => storedFor(device, ana).length === 0);
});

test('a deletion whose reply is lost still erases unsent writes, also after a restart', async () => {
  let isCut = false;
  const { ana, device, network } = await withUnsentWrite(({ method }) => {
    isCut ||= method === 'DELETE';
    return isCut && { dropReply: true };
  });
  assert.equal(await device.dispatch(deleteAccount()), false);
  await device.restart();
  network.faultFor = () => null;
  await device.waitFor(isSignedOut);
  await waitUntil(() => storedFor(device, ana).length === 0);
});

test('after a deletion that never arrived, an ended session keeps unsent writes', async () => {
  const { ana, device, write } = await withUnsentWrite(
    ({ method }) => method === 'DELETE' && { dropRequest: true },
  );
  assert.equal(await device.dispatch(deleteAccount()), false);
  await device.waitFor(selectIsOnline);
  await waitUntil(() => !storedFor(device, ana).some((key) => key.includes('/deleting/')));
  await ana.post('/auth/sign-out');
  await device.waitFor(isSignedOut);
  await device.restart();
  assert.ok(storedFor(device, ana).some((key) => key.endsWith(write.key)));
});
