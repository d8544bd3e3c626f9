import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as cleanStoredAddresses } from '../../../migrations/006-typeable-addresses.js';
import { apiClient } from '../../../testing/apiClient.js';
import { PASSWORD } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/serverForTests.js';
import { hashPassword } from './emailAccounts.js';

const server = await serverForTests();
const post = (body) => server.guest.request('POST', '/auth/email', body);

test('an address ignores case and outer spaces', async () => {
  const ana = await server.signUp('Ana');
  const account = { email: ` ${ana.email.toUpperCase()} `, password: PASSWORD };
  assert.equal((await post(account)).body.user.id, ana.id);
  const again = await post({ ...account, create: true, displayName: 'Ana' });
  assert.deepEqual([again.status, Object.keys(again.body.fields)], [409, ['email']]);
});

test('an address is the same with what pasting brings along', async () => {
  const ana = await server.signUp('Ana');
  for (const email of [`\u200e${ana.email}`, `\u2066${ana.email}\u2069`, `mailto:${ana.email}`]) {
    assert.equal((await post({ email, password: PASSWORD })).body.user.id, ana.id);
  }
});

test('an account stored with a pasted mark still opens after the upgrade', async () => {
  const ana = await server.signUp('Ana');
  const email = `\u200e${ana.email}`;
  await server.app.database.transact(async ({ db }) => {
    const update = db.updateTable('users').set({ authSubject: `email:${email}` });
    await update.where('id', '=', ana.id).execute();
    await cleanStoredAddresses(db);
  });
  assert.equal((await post({ email, password: PASSWORD })).body.user.id, ana.id);
});

test('a new address with a slip in it is refused', async () => {
  const account = { password: PASSWORD, create: true, displayName: 'Ana' };
  for (const email of ['ana@example.com;', '"ana@example.com"', 'ana@example..com']) {
    const { body } = await post({ ...account, email });
    assert.equal(body.fields.email, 'Enter an address such as name@example.com.');
  }
  assert.equal((await post({ ...account, email: "o'neil+rooms@example.co.kr" })).status, 200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const ana = await server.signUp('Ana');
  for (const email of [ana.email, 'nobody@example.com']) {
    const { status, body } = await post({ email, password: 'not the password' });
    assert.deepEqual([status, body.message], [401, 'Sign-in failed, try again']);
  }
});

test('a sign-in under way is refused once the password has been reset', async (t) => {
  const ana = await server.signUp('Ana');
  const { database } = server.app;
  const { transact } = database;
  const passwordHash = await hashPassword('a new password');
  t.mock.method(database, 'transact', async (work) => {
    await transact(({ db }) =>
      db.updateTable('users').set({ passwordHash }).where('id', '=', ana.id).execute(),
    );
    return transact(work);
  });
  assert.equal((await post({ email: ana.email, password: PASSWORD })).status, 401);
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
