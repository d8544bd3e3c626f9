import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepInvite, selectPendingInvite } from '../app/src/store/inviteSlice.js';
import { signIn, signOut } from '../app/src/store/sessionActions.js';
import { selectUserId } from '../app/src/store/sessionSlice.js';
import { selectShare, shareReceived } from '../app/src/store/shareSlice.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { PASSWORD } from '../server/testing/people.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice } from './team.js';

const server = await serverForTests();

test('a session left offline is ended later, without signing the next user out', async () => {
  const { ana, ben, device, network } = await anasDevice(server);
  const { loadUnended } = device.services.savedSession;
  network.faultFor = ({ url }) => url === '/auth/sign-out' && { dropRequest: true };
  await device.dispatch(signOut());
  await device.restart();
  assert.equal(device.select(selectUserId), null);
  await device.dispatch(signIn('email', { email: ben.email, password: PASSWORD }));
  assert.equal((await ana.request('GET', '/me')).status, 200);

  // Sent twice, so that the answer is a 401.
  network.faultFor = ({ url }) => url === '/auth/sign-out' && { repeat: true };
  await waitUntil(async () => (await loadUnended()).length === 0);
  assert.equal((await ana.request('GET', '/me')).status, 401);
  assert.equal(device.select(selectUserId), ben.id);
});

test('an unanswered invite or shared link does not wait for the next user', async () => {
  const { device } = await anasDevice(server);
  await device.dispatch(keepInvite('ABC234'));
  device.dispatch(shareReceived('https://example.com/'));
  await device.dispatch(signOut());
  assert.deepEqual([device.select(selectPendingInvite), device.select(selectShare)], [null, null]);
  await device.restart();
  assert.equal(device.select(selectPendingInvite), null);
});
