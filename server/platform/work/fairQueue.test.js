import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createFairQueue } from './fairQueue.js';

/** A job is named by its owner's letter and a number, and runs until it is finished or aborted. */
function setUp(limits) {
  const queue = createFairQueue({ running: { most: 1 }, waiting: { most: 9 }, ...limits });
  const begun = [];
  const ends = new Map();
  const job = (name) => (signal) =>
    new Promise((resolve, reject) => {
      begun.push(name);
      ends.set(name, resolve);
      signal.addEventListener('abort', () => reject(signal.reason));
    });
  const add = (name, options) => queue.run(name[0], job(name), options);
  async function finish(...names) {
    for (const name of names) {
      await settle();
      ends.get(name)(name);
    }
    await settle();
  }
  return { queue, begun, add, finish };
}

test('owners take turns, and each hears its place in the line', async () => {
  const { add, begun, finish } = setUp();
  const places = [];
  const results = ['a1', 'a2', 'a3', 'b1', 'b2'].map((name) => add(name));
  results.push(add('c1', { onWaiting: (ahead) => places.push(ahead) }));
  const order = ['a1', 'b1', 'c1', 'a2', 'b2', 'a3'];
  await finish(...order);
  assert.deepEqual([begun, places], [order, [2, 1, 0]]);
  assert.deepEqual(await Promise.all(results), order.toSorted());
});

test('one owner fills neither all the slots nor the whole line', async () => {
  const { add, begun } = setUp({
    running: { most: 2, mostEach: 1 },
    waiting: { most: 3, mostEach: 2 },
  });
  ['a1', 'a2', 'a3'].forEach((name) => add(name));
  assert.throws(() => add('a4'), { status: 503, code: 'busy' });
  ['b1', 'c1'].forEach((name) => add(name));
  assert.throws(() => add('d1'), { code: 'busy' });
  await settle();
  assert.deepEqual(begun, ['a1', 'b1']);
});

test('an aborted job never begins, or keeps its slot until it has stopped', async () => {
  const { queue, add, begun } = setUp();
  const leaving = new AbortController();
  let stop;
  const stubborn = () => new Promise((resolve) => (stop = resolve));
  const results = [queue.run('a', stubborn, leaving), add('b1', leaving)];
  add('c1');
  await settle();
  leaving.abort(new Error('left'));
  for (const result of results) await assert.rejects(result, /left/);
  await settle();
  assert.deepEqual(begun, []);
  stop();
  await settle();
  assert.deepEqual(begun, ['c1']);
});

test('background work gives way, and is begun again', async () => {
  const { add, begun, finish } = setUp();
  const result = add('a1', { background: true });
  add('a2', { background: true });
  await settle();
  add('b1');
  await finish('b1', 'a1');
  assert.deepEqual([await result, begun], ['a1', ['a1', 'b1', 'a1', 'a2']]);
});

test('a job that takes too long is stopped, and so are all when the queue closes', async () => {
  await assert.rejects(setUp({ jobMs: 1 }).add('a1'), { code: 'slow' });
  const { queue, add } = setUp();
  const results = [add('a1'), add('b1')];
  queue.close();
  for (const result of results) await assert.rejects(result, { code: 'stopping' });
  assert.throws(() => add('c1'), { code: 'stopping' });
});
