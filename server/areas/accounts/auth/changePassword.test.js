import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../../testing/apiClient.js';
import { PASSWORD } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/serverForTests.js';

const server = await serverForTests({ RATE_LIMITS: 'on' });
const NEW = 'a newer password';
const signIn = ({ email }, password) =>
  server.guest.request('POST', '/auth/email', { email, password });
const change = (person, body, headers) =>
  person.request(
    'POST',
    '/me/password',
    { password: PASSWORD, newPassword: NEW, ...body },
    headers,
  );

test('a new password ends the other sessions, with their streams, and keeps this one', async () => {
  const ana = await server.signUp('Ana');
  const other = apiClient(server.url, (await signIn(ana, PASSWORD)).body.token);
  const stream = await other.stream('/me/feed');

  assert.equal((await change(ana)).status, 204);
  assert.equal(await stream.next('notification'), null);
  assert.equal((await other.request('GET', '/me')).status, 401);
  assert.equal((await ana.request('GET', '/me')).status, 200);
  assert.equal((await signIn(ana, PASSWORD)).status, 401);
  assert.equal((await signIn(ana, NEW)).status, 200);
});

test('a wrong password, or a short new one, is refused by its field', async () => {
  const ana = await server.signUp('Ana');
  for (const body of [{ password: 'not the one' }, { newPassword: 'short' }]) {
    const refused = await change(ana, body);
    assert.deepEqual([refused.status, Object.keys(refused.body.fields)], [400, Object.keys(body)]);
  }
  assert.equal((await signIn(ana, PASSWORD)).status, 200);
});

test('a repeat with its key succeeds, though the password has changed', async () => {
  const ana = await server.signUp('Ana');
  const headers = { 'idempotency-key': 'once' };
  assert.equal((await change(ana, {}, headers)).status, 204);
  assert.equal((await change(ana, {}, headers)).status, 204);
  assert.equal((await change(ana)).status, 400);
});

test('of two changes at once, one wins', async () => {
  const ana = await server.signUp('Ana');
  const wanted = [NEW, 'another password'];
  const answers = await Promise.all(wanted.map((newPassword) => change(ana, { newPassword })));
  const statuses = answers.map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [204, 400]);
  assert.equal((await signIn(ana, wanted[statuses.indexOf(204)])).status, 200);
});

test('an Apple account has no password to change', async () => {
  const ana = await server.signUp('Ana');
  await server.app.database.transact(({ db }) =>
    db.updateTable('users').set({ passwordHash: null }).where('id', '=', ana.id).execute(),
  );
  assert.equal((await change(ana)).body.fields.password, 'This account signs in with Apple.');
});

test('whoever holds a session cannot guess at its password for long', async () => {
  const ana = await server.signUp('Ana');
  for (let guess = 0; guess < 10; guess += 1) await change(ana, { password: `guess ${guess}` });
  assert.equal((await change(ana)).status, 429);
});
