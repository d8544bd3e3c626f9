import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../testing/apiClient.js';
import { PASSWORD } from '../testing/people.js';
import { serverForTests } from '../testing/serverForTests.js';

const server = await serverForTests();
const post = (body) => server.guest.request('POST', '/auth/email', body);

test('an address ignores case and outer spaces', async () => {
  const ana = await server.signUp('Ana');
  const account = { email: ` ${ana.email.toUpperCase()} `, password: PASSWORD };
  assert.equal((await post(account)).body.user.id, ana.id);
  const again = await post({ ...account, create: true, displayName: 'Ana' });
  assert.deepEqual([again.status, Object.keys(again.body.fields)], [409, ['email']]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const ana = await server.signUp('Ana');
  for (const email of [ana.email, 'nobody@example.com']) {
    const { status, body } = await post({ email, password: 'not the password' });
    assert.deepEqual([status, body.message], [401, 'Sign-in failed, try again']);
  }
});

test('signing up names each wrong field', async () => {
  const { status, body } = await post({ email: 'ana', password: 'short', create: true });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), ['displayName', 'email', 'password']);
});

test('the database holds neither a password nor a token', async () => {
  const ana = await server.signUp('Ana');
  const read = (table) => server.app.database.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await read('users'), await read('sessions')]);
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(ana.token));
});

test('signing out ends that session and its streams, and no other', async () => {
  const { path, people } = await server.team('Ana');
  const [phone] = people;
  const { token } = (await post({ email: phone.email, password: PASSWORD })).body;
  const stream = await phone.stream(`${path}/feed`);
  await phone.post('/auth/sign-out');
  assert.equal(await stream.next('change'), null);
  assert.equal((await phone.request('GET', '/me')).status, 401);
  assert.equal((await apiClient(server.url, token).get('/me')).id, phone.id);
});
