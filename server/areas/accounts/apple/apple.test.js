// Apple is stood in for on loopback, from its documented endpoints.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { apiClient } from '../../../testing/apiClient.js';
import { startTestServer } from '../../../testing/startTestServer.js';

const ISSUER = 'https://appleid.apple.com';
const NONCE = 'a random nonce';
const appleKey = await generateKeyPair('RS256');
const keys = [{ ...(await exportJWK(appleKey.publicKey)), kid: 'apple', alg: 'RS256', use: 'sig' }];

const claimsWith = (claims) => ({
  iss: ISSUER,
  aud: 'app.goalrooms',
  sub: '001234.abcd',
  exp: Math.floor(Date.now() / 1000) + 600,
  nonce: createHash('sha256').update(NONCE).digest('hex'),
  ...claims,
});

const tokenWith = (claims, { key = appleKey.privateKey, ...header } = {}) =>
  new SignJWT(claimsWith(claims))
    .setProtectedHeader({ alg: 'RS256', kid: 'apple', ...header })
    .sign(key);

async function start(t) {
  const answers = { '/auth/keys': { keys }, '/auth/token': { refresh_token: 'refresh' } };
  const calls = [];
  const apple = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    calls.push({ path: request.url, form });
    apple.emit(request.url, form);
    response.writeHead(answers[request.url] ? 200 : 500, { 'content-type': 'application/json' });
    response.end(JSON.stringify(answers[request.url] ?? {}));
  });
  await once(apple.listen(0, '127.0.0.1'), 'listening');
  const server = await startTestServer(
    {},
    { appleUrl: `http://127.0.0.1:${apple.address().port}` },
  );
  t.after(() => server.close().finally(() => apple.close()));

  const signIn = async (token = tokenWith(), fields) =>
    server.guest.request('POST', '/auth/apple', {
      identityToken: await token,
      nonce: NONCE,
      ...fields,
    });
  async function giveOperatorKey() {
    const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
    const appleKeyFile = join(server.settings.dataDir, 'key.p8');
    await writeFile(appleKeyFile, await exportPKCS8(privateKey));
    Object.assign(server.settings, { appleTeamId: 'TEAM', appleKeyId: 'KEY', appleKeyFile });
    return publicKey;
  }
  return { server, apple, answers, calls, signIn, giveOperatorKey };
}

test('the first sign-in makes the account, and later ones find it from any build', async (t) => {
  const { server, signIn, calls } = await start(t);
  const first = (await signIn(tokenWith(), { displayName: 'Ana', authorizationCode: 'code' })).body;
  const later = (await signIn(tokenWith({ aud: 'app.goalrooms.dev' }), { displayName: null })).body;
  const me = await apiClient(server.url, later.token).get('/me');
  assert.deepEqual([me.id, me.displayName], [first.user.id, 'Ana']);
  assert.deepEqual(
    calls.map(({ path }) => path),
    ['/auth/keys'],
  );
});

test('a missing or long name is made to fit, and an address joins no accounts', async (t) => {
  const { server, signIn } = await start(t);
  const ana = await server.signUp('Ana');
  const { user } = (await signIn(tokenWith({ email: ana.email }))).body;
  assert.notEqual(user.id, ana.id);
  assert.equal(user.displayName, 'New member');
  const fitting = `${'a'.repeat(19)}👨‍👩‍👧‍👦`;
  const { body } = await signIn(tokenWith({ sub: 'other' }), { displayName: `${fitting} Kim` });
  assert.equal(body.user.displayName, fitting);
});

test("a token that is not Apple's, for us, now and with this nonce is refused", async (t) => {
  const { signIn } = await start(t);
  for (const token of [
    'not a token',
    new UnsecuredJWT(claimsWith()).encode(),
    tokenWith({}, { key: (await generateKeyPair('RS256')).privateKey }),
    tokenWith({}, { alg: 'HS256', key: Buffer.from(keys[0].n) }),
    tokenWith({}, { kid: 'unknown' }),
    tokenWith({ iss: 'https://example.com' }),
    tokenWith({ aud: 'com.example.other' }),
    tokenWith({ exp: Math.floor(Date.now() / 1000) - 1 }),
    tokenWith({ exp: undefined }),
    tokenWith({ sub: undefined }),
    tokenWith({ nonce: NONCE }),
    tokenWith({ nonce: undefined }),
  ]) {
    const { status, body } = await signIn(token);
    assert.deepEqual([status, body.message], [401, 'Sign-in failed, try again']);
  }
});

test("an outage of Apple's keys is told apart from a bad token, and passes", async (t) => {
  const { signIn, answers } = await start(t);
  delete answers['/auth/keys'];
  assert.equal((await signIn()).status, 503);
  answers['/auth/keys'] = { keys };
  assert.equal((await signIn()).status, 200);
});

test('deleting the account revokes its grant, and goes through though Apple fails', async (t) => {
  const { server, apple, calls, signIn, giveOperatorKey } = await start(t);
  const publicKey = await giveOperatorKey();
  const { body } = await signIn(tokenWith(), { authorizationCode: 'code' });
  assert.deepEqual([calls[1].form.code, calls[1].form.grant_type], ['code', 'authorization_code']);

  const revoking = once(apple, '/auth/revoke');
  assert.equal((await apiClient(server.url, body.token).request('DELETE', '/me')).status, 204);
  const [{ client_secret: secret, ...form }] = await revoking;
  assert.deepEqual(form, {
    client_id: 'app.goalrooms',
    token: 'refresh',
    token_type_hint: 'refresh_token',
  });
  const expected = { issuer: 'TEAM', subject: 'app.goalrooms', audience: ISSUER };
  assert.equal((await jwtVerify(secret, publicKey, expected)).protectedHeader.kid, 'KEY');
});

test('signing in works when the code cannot be exchanged', async (t) => {
  const { signIn, answers, giveOperatorKey } = await start(t);
  await giveOperatorKey();
  delete answers['/auth/token'];
  assert.equal((await signIn(tokenWith(), { authorizationCode: 'code' })).status, 200);
});
