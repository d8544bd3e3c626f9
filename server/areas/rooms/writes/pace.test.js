import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';

const LIMITED = { RATE_LIMITS: 'on' };
// With its own weight, 9 kB.
const LONG = { title: 'Read', memo: '📚'.repeat(2000) };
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
  const pace = { bytesPerSecond: 1, burstBytes: 50_000 };
  const { path, people } = await (await serverForTests(LIMITED, { pace })).team('Eve', 'Ben');
  const [eve, ben] = people;
  const answers = await Promise.all(Array.from({ length: 40 }, () => addLong(eve, path, 10)));
  const saved = answers.filter(({ status }) => status === 201).length;
  assert.equal(answers.filter(({ status }) => status === 429).length, answers.length - saved);
  // On PostgreSQL each of the pool's 16 connections may have begun one.
  assert.ok(saved >= 1 && saved <= 16, `${saved} were saved`);
  assert.equal((await eve.get(`${path}/todos`)).length, saved * 10);
  assert.equal((await addLong(ben, path, 1)).status, 201);
});
