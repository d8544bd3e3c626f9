import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/serverForTests.js';

const LIMITED = { RATE_LIMITS: 'on' };
// With its own weight, 9 kB.
const LONG = { title: 'Read', memo: '📚'.repeat(2000) };
// A small body that makes a large change.
const MANY = { todos: Array(100).fill({ title: 'Read' }) };
const addLong = (person, path, count) =>
  person.request('POST', `${path}/todos/batch`, { todos: Array(count).fill(LONG) });

test('a user who has changed a great deal waits, and loses nothing', async () => {
  const pace = { bytesPerSecond: 90_000, burstBytes: 0 };
  const { path, people } = await (await serverForTests(LIMITED, { pace })).team('Eve');
  const started = performance.now();
  for (const count of [10, 1]) assert.equal((await addLong(people[0], path, count)).status, 201);
  // A busy machine can only lengthen this.
  assert.ok(performance.now() - started > 950);
});

test('of many large writes at once, those far ahead are refused, and nobody else is', async () => {
  const pace = { bytesPerSecond: 1, burstBytes: 10_000 };
  const { path, people } = await (await serverForTests(LIMITED, { pace })).team('Eve', 'Ben');
  const [eve, ben] = people;
  const answers = await Promise.all(
    Array.from({ length: 40 }, () => eve.request('POST', `${path}/todos/batch`, MANY)),
  );
  const saved = answers.filter(({ status }) => status === 201).length;
  assert.equal(answers.filter(({ status }) => status === 429).length, answers.length - saved);
  // On PostgreSQL each of the pool's 16 connections may have begun one.
  assert.ok(saved >= 1 && saved <= 16, `${saved} were saved`);
  assert.equal((await eve.get(`${path}/todos`)).length, saved * MANY.todos.length);
  assert.equal((await ben.request('POST', `${path}/todos`, { title: 'Map' })).status, 201);
});

test('large bodies count even when refused, and do not stop a sign-in from that address', async () => {
  const server = await serverForTests(LIMITED, { pace: { bytesPerSecond: 1, burstBytes: 0 } });
  const { email } = await server.signUp('Ana');
  const signIn = async (password) =>
    (await server.guest.request('POST', '/auth/email', { email, password })).status;
  const long = 'a'.repeat(20_000);
  assert.deepEqual(
    [await signIn(long), await signIn(long), await signIn(PASSWORD)],
    [400, 429, 200],
  );
});

test('a body that is sent in chunks counts for what it holds', async () => {
  const server = await serverForTests(LIMITED, { pace: { bytesPerSecond: 1, burstBytes: 0 } });
  const { email } = await server.signUp('Ana');
  async function signIn(password) {
    const response = await fetch(`${server.url}/auth/email`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: new Blob([JSON.stringify({ email, password })]).stream(),
      duplex: 'half',
    });
    return response.status;
  }
  const long = 'a'.repeat(20_000);
  assert.deepEqual(
    [await signIn(PASSWORD), await signIn(PASSWORD), await signIn(long), await signIn(long)],
    [200, 200, 400, 429],
  );
});
