import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../../core/dates.js';
import { endSessions } from '../../accounts/auth/sessions.js';
import { serverForTests } from '../../../testing/serverForTests.js';
import { STREAMS_PER_USER } from '../../accounts/auth/subscribe.js';

const server = await serverForTests();

test('a write reaches a teammate as a change and an activity', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const stream = await people[1].stream(`${path}/feed`);
  const { revision } = await stream.next('ready');
  const todo = await people[0].post(`${path}/todos`, { title: '발표 준비\n\ndata: x' });
  const change = await stream.next('change');
  assert.deepEqual([change.revision, change.put.todos], [revision + 1, [todo]]);
  assert.deepEqual(await stream.next('activity'), (await people[1].get(`${path}/activity`))[0]);
  stream.close();
});

test('paging either way loses nothing, though entries share a millisecond', async () => {
  server.clock.set(Date.now());
  const { path, people } = await server.team('Ana');
  const page = (query = '') => people[0].get(`${path}/activity${query}`);
  const [joined] = await page();
  await Promise.all(
    Array.from({ length: 35 }, (_, index) =>
      people[0].post(`${path}/todos`, { title: `${index}` }),
    ),
  );

  const newest = await page();
  const backwards = [...newest, ...(await page(`?before=${newest.at(-1).createdAt}`))];
  const oldest = await page(`?since=${joined.createdAt}`);
  const forwards = [joined, ...oldest, ...(await page(`?since=${oldest.at(-1).createdAt}`))];
  assert.deepEqual([newest.length, oldest.length], [30, 30]);
  assert.equal(new Set(forwards.map(({ createdAt }) => createdAt)).size, 36);
  assert.deepEqual(backwards.reverse(), forwards);
  assert.equal((await people[0].request('GET', `${path}/activity?since=soon`)).status, 400);
});

test('one account holds a limited number of streams', async () => {
  const { path, people } = await server.team('Ana');
  const streams = await Promise.all(
    Array.from({ length: STREAMS_PER_USER + 1 }, () => people[0].stream(`${path}/feed`)),
  );
  assert.equal(streams.filter(({ status }) => status === 429).length, 1);
  streams.forEach((stream) => stream.close());
});

for (const [name, address] of [
  ["a room's stream", (path) => `${path}/feed`],
  ["a user's stream", () => '/me/feed'],
]) {
  test(`${name} ends if its session ends while it opens`, async (t) => {
    const { path, people } = await server.team('Ana');
    const [ana] = people;
    server.clock.advance(2 * DAY_MS);
    // An old session is marked as used just after it is checked: the moment to end it.
    const { transact } = server.app.database;
    t.mock.method(server.app.database, 'transact', () => transact((tx) => endSessions(tx, ana.id)));
    const stream = await ana.stream(address(path));
    assert.deepEqual([stream.status, await stream.next('ready')], [200, null]);
  });
}
