import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from './testing/people.js';
import { serverForTests } from './testing/serverForTests.js';

const server = await serverForTests({ RATE_LIMITS: 'on' });
const times = (count, task) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

// These addresses are header text for the proxy setting; nothing connects to them.
const signInFrom = (target, address, email, password) =>
  target.guest.request('POST', '/auth/email', { email, password }, { 'X-Forwarded-For': address });

test('a class of 200 behind one address signs up and joins', async () => {
  const teams = await times(10, () => server.team('Founder'));
  const answers = await times(190, async (index) => {
    const student = await server.signUp('Student');
    return student.request('POST', '/rooms/join', { code: teams[index % 10].room.inviteCode });
  });
  assert.equal(countOf(answers, 200), 190);
});

test('a device empties an outbox of 200 writes', async () => {
  const { path, people } = await server.team('Ana');
  const answers = await times(200, () =>
    people[0].request('POST', `${path}/todos`, { title: 'x' }),
  );
  assert.equal(countOf(answers, 201), 200);
});

test('guessing a password is slowed, without locking its owner out elsewhere', async () => {
  const { email } = await server.signUp('Ana');
  const guesses = await times(15, () => signInFrom(server, '127.0.0.7', email, 'a wrong guess'));
  assert.deepEqual([countOf(guesses, 401), countOf(guesses, 429)], [10, 5]);
  const blocked = await signInFrom(server, '127.0.0.7', email, PASSWORD);
  assert.equal(blocked.body.message, 'Too many tries. Try again in 15 minutes.');
  assert.equal((await signInFrom(server, '127.0.0.8', email, PASSWORD)).status, 200);
});

test('by default, failures behind a proxy on this machine lock nobody else out', async () => {
  const { email } = await server.signUp('Ana');
  // Apple's route spends the same allowance of an address, and hashes no password.
  const guess = () =>
    server.guest.request(
      'POST',
      '/auth/apple',
      { identityToken: 'x', nonce: 'x' },
      { 'X-Forwarded-For': '127.0.2.1' },
    );
  assert.equal(countOf(await times(301, guess), 429), 1);
  assert.equal((await signInFrom(server, '127.0.2.1', email, PASSWORD)).status, 429);
  assert.equal((await signInFrom(server, '127.0.2.2', email, PASSWORD)).status, 200);
});

// A test server listens on loopback, whatever its HOST.
for (const [environment, isBelieved] of [
  [{ HOST: '0.0.0.0' }, false],
  [{ HOST: '0.0.0.0', TRUSTED_PROXIES: '127.0.0.1' }, true],
  [{ TRUSTED_PROXIES: '127.0.0.9' }, false],
]) {
  test(`with ${JSON.stringify(environment)}, a forwarded address is ${isBelieved ? '' : 'not '}believed`, async () => {
    const other = await serverForTests({ RATE_LIMITS: 'on', ...environment });
    const guesses = await times(12, (index) =>
      signInFrom(other, `127.0.1.${index}`, 'a@example.com', 'a wrong guess'),
    );
    assert.equal(countOf(guesses, 429), isBelieved ? 0 : 2);
  });
}

test('guessing invite codes is slowed', async () => {
  const ana = await server.signUp('Ana');
  const guesses = await times(25, () => ana.request('GET', '/invites/OOOOOO'));
  assert.deepEqual([countOf(guesses, 404), countOf(guesses, 429)], [20, 5]);
});

test('oversized, deeply nested and malformed bodies are refused clearly', async () => {
  const ana = await server.signUp('Ana');
  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'application/json' };
  const deep = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  const bodies = [
    [JSON.stringify({ name: 'x'.repeat(1_100_000) }), 413],
    [`{"name":${deep},"goal":${deep}}`, 400],
    [`{"todos":[{"title":${deep},"source":${deep}}]}`, 400],
    [`{"todos":[${'{},'.repeat(100_000)}{}]}`, 400],
    ['{"name":', 400],
    ['{"__proto__":{"name":"x"}}', 400],
    ['{"constructor":1,"toString":2}', 400],
    ['[]', 400],
  ];
  for (const [payload, status] of bodies) {
    const answer = await server.app.inject({ method: 'POST', url: '/rooms', headers, payload });
    assert.equal(answer.statusCode, status, payload.slice(0, 30));
    assert.ok(answer.json().code && answer.json().message);
  }
});

test('answers carry the security headers', async () => {
  const { headers } = await server.guest.request('GET', '/health');
  assert.match(
    headers.get('content-security-policy'),
    /default-src 'self'.*frame-ancestors 'none'/,
  );
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});
