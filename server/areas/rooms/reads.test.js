import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { COLLECTIONS } from '../../../core/roomState.js';
import { createInstallation } from '../../operator/storage/testing/installation.js';
import { createRoom } from '../../testing/people.js';
import { serverForTests } from '../../testing/serverForTests.js';

const server = await serverForTests();
const READS = ['', '/snapshot', '/activity', ...COLLECTIONS.map((name) => `/${name}`)];

const tagOf = async (person, path) => (await person.request('GET', path)).headers.get('etag');
const askAgain = (person, path, tag) =>
  person.request('GET', path, undefined, { 'if-none-match': tag });

test('an unchanged room answers 304, and no cache may keep it', async () => {
  const { path, people } = await server.team('Ana');
  for (const address of READS.map((read) => path + read)) {
    const first = await people[0].request('GET', address);
    const tag = first.headers.get('etag');
    const again = await askAgain(people[0], address, `"other", ${tag}`);
    assert.deepEqual([again.status, again.body.length], [304, 0], address);
    for (const { headers } of [first, again]) {
      assert.equal(headers.get('etag'), tag);
      assert.equal(headers.get('cache-control'), 'no-store');
      assert.equal(headers.get('x-content-type-options'), 'nosniff');
    }
  }
});

test("no cache may keep a user's other answers either", async () => {
  const { path, people } = await server.team('Ana');
  const calls = [
    ...['/me', '/rooms', '/me/nudges', '/me/notifications'].map((address) => ['GET', address]),
    ['POST', `${path}/todos`, { title: 'Read' }],
  ];
  for (const call of calls) {
    assert.equal((await people[0].request(...call)).headers.get('cache-control'), 'no-store');
  }
});

test('whatever changes how a room reads gives it a new tag', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const changes = [
    () => ben.post(`${path}/todos`, { title: 'Read' }),
    () => ben.post(`${path}/nudges`, { toId: ana.id }),
    () => ben.post(`${path}/invite-code`),
    () => ben.patch('/me', { displayName: 'Benedict' }),
    () => ben.post(`${path}/leave`),
    () => ben.delete('/me'),
  ];
  for (const change of changes) {
    const tag = await tagOf(ana, path);
    await change();
    for (const read of READS) assert.equal((await askAgain(ana, path + read, tag)).status, 200);
  }
});

test('a current tag gets nothing for a guest, a stranger or someone who left', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const stranger = await server.signUp('Cy');
  await ben.post(`${path}/leave`);
  for (const tag of [await tagOf(ana, path), '*']) {
    for (const address of READS.map((read) => path + read)) {
      const answers = await Promise.all(
        [server.guest, stranger, ben].map((person) => askAgain(person, address, tag)),
      );
      assert.deepEqual(
        answers.map(({ status, headers }) => `${status} ${headers.get('etag')}`),
        ['401 null', '404 null', '404 null'],
      );
    }
  }
});

test('after a restore, neither a lost revision nor its tag comes again', async (t) => {
  const original = await createInstallation(t);
  const ana = await (await original.serve()).signUp('Ana');
  const path = `/rooms/${(await createRoom([ana])).id}`;
  const backup = join(original.folder, 'backup');
  await original.run(['backup', backup]);
  const lost = await ana.patch(path, { name: 'Lost' });
  const tag = await tagOf(ana, path);

  const fresh = await createInstallation(t);
  await fresh.run(['restore', backup]);
  const anaAgain = (await fresh.serve()).as(ana);
  await anaAgain.patch(path, { name: 'Written again' });
  const { status, body } = await askAgain(anaAgain, path, tag);
  assert.deepEqual([status, body.name], [200, 'Written again']);
  assert.ok(body.revision > lost.revision + 1);
});

test('a long list is the same with and without gzip, also after changes', async () => {
  const { path, people } = await server.team('Ana');
  const [ana] = people;
  const titles = Array.from({ length: 100 }, (_, index) => ({
    title: `발표 "${index}" 📚`,
    memo: 'm'.repeat(2000),
  }));
  const todos = await ana.post(`${path}/todos/batch`, { todos: titles });
  const read = (encoding) =>
    server.app.inject({
      url: `${path}/todos`,
      headers: { authorization: `Bearer ${ana.token}`, 'accept-encoding': encoding },
    });

  async function assertListed() {
    for (const encoding of ['gzip', 'br;q=1, GZIP;q=0.5']) {
      const { rawPayload, headers } = await read(encoding);
      assert.equal(headers['content-encoding'], 'gzip');
      assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), todos);
    }
    for (const encoding of ['', 'br', 'gzip;q=0']) {
      assert.deepEqual((await read(encoding)).json(), todos);
    }
    assert.deepEqual(await ana.get(`${path}/todos`), todos);
  }
  await assertListed();
  todos[50] = await ana.patch(`/todos/${todos[50].id}`, { status: 'done' });
  await assertListed();
  await ana.delete(`/todos/${todos.shift().id}`);
  await assertListed();
});
