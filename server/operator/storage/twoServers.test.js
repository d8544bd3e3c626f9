import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS_PER_ROOM } from '../../../core/limits.js';
import { applyChange } from '../../../core/roomState.js';
import { waitUntil } from '../../areas/ai/testing/waitUntil.js';
import { uploadPicture } from '../../areas/media/testImages.js';
import { createRoom } from '../../testing/people.js';
import { administer, isTestingPostgres } from '../../testing/testDatabase.js';
import { createInstallation } from './testing/installation.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));
const statusesOf = (answers) => answers.map(({ status }) => status).sort();

async function listen(client, path) {
  const stream = await client.stream(path);
  assert.ok(await stream.next('ready'));
  return stream;
}

/** As the app does: takes each change in turn, and after a break reconnects and refetches. */
async function followUntil(client, path, revision) {
  let breaks = 0;
  let state;
  while (state?.room.revision !== revision) {
    try {
      const stream = await listen(client, `${path}/feed`);
      state = await client.get(`${path}/snapshot`);
      while (state.room.revision < revision) {
        const change = await stream.next('change');
        if (change.revision > state.room.revision + 1) break;
        if (change.revision > state.room.revision) state = applyChange(state, change);
      }
      stream.close();
    } catch (error) {
      // A stream that stays open and silent is the loss that this looks for.
      assert.doesNotMatch(error.message, /event came/);
      breaks += 1;
    }
  }
  return { state, breaks };
}

/** As the outbox does: sends a write again, under its key, until some server confirms it. */
function deliver(clients, path, title) {
  const send = (client) => client.post(`${path}/todos`, { title }, { 'idempotency-key': title });
  let tries = 0;
  return waitUntil(() => send(clients[tries++ % clients.length]).catch(() => false));
}

test('two server processes on one PostgreSQL', { skip: !isTestingPostgres }, async (t) => {
  const { serve, environment } = await createInstallation(t);
  // Together, so that both find the database empty.
  const servers = await times(2, () => serve());
  const [one, two] = servers;

  async function team() {
    const [ana, ben] = await Promise.all([one.signUp('Ana'), two.signUp('Ben')]);
    const room = await createRoom([ana, ben]);
    return { ana, ben, room, path: `/rooms/${room.id}` };
  }

  await t.test('a write on one reaches a stream on the other, whatever its size', async () => {
    const { ana, ben, path } = await team();
    const stream = await listen(ben, `${path}/feed`);
    const photoKeys = [await uploadPicture(ana)];
    const small = await ana.post(`${path}/todos`, { title: 'Small', photoKeys });
    assert.deepEqual((await stream.next('change')).put.todos, [small]);
    assert.deepEqual(await ben.get(`/media/${photoKeys}`), await ana.get(`/media/${photoKeys}`));

    const todos = await times(50, (index) => ({ title: `${index}`, memo: '가'.repeat(2000) }));
    const large = await ana.post(`${path}/todos/batch`, { todos });
    assert.deepEqual((await stream.next('change')).put.todos, large);
  });

  await t.test('a rush to join through both stops at 20 members', async () => {
    const { ana, room, path } = await team();
    const people = await times(24, (index) => servers[index % 2].signUp(`P${index}`));
    const join = (person) => person.request('POST', '/rooms/join', { code: room.inviteCode });
    const statuses = statusesOf(await Promise.all(people.map(join)));
    assert.deepEqual(statuses, [...Array(18).fill(200), ...Array(6).fill(409)]);
    assert.equal((await ana.get(path)).members.length, MEMBERS_PER_ROOM);
  });

  await t.test('of ten nudges at once, through both and in two rooms, one is sent', async () => {
    const { ana, ben, path } = await team();
    const paths = [path, `/rooms/${(await createRoom([ana, ben])).id}`];
    const nudge = (index) =>
      servers[index % 2].as(ana).request('POST', `${paths[+(index < 5)]}/nudges`, { toId: ben.id });
    assert.deepEqual(statusesOf(await times(10, nudge)), [201, ...Array(9).fill(409)]);
    assert.equal((await ben.get('/me/notifications')).length, 1);
  });

  await t.test('leaving or signing out on one closes streams on the other', async () => {
    const { ana, ben, path } = await team();
    const roomStream = await listen(ben, `${path}/feed`);
    const ownStream = await listen(ben, '/me/feed');
    await one.as(ben).post(`${path}/leave`);
    await ana.post(`${path}/todos`, { title: 'Not for Ben' });
    assert.equal(await roomStream.next('change'), null);
    await one.as(ben).post('/auth/sign-out');
    assert.equal(await ownStream.next('nothing'), null);
    assert.equal((await ben.request('GET', '/me')).status, 401);
  });

  /** Four writers make 100 writes through either server while Ben follows on the second. */
  async function survives(mishap) {
    const { ana, ben, path } = await team();
    const { revision } = await ana.get(path);
    const following = followUntil(ben, path, revision + 100);
    const writing = times(4, async (writer) => {
      for (let index = 0; index < 25; index += 1) {
        await deliver([ana, two.as(ana)], path, `${writer}.${index}`);
        if (writer === 0 && index % 8 === 4) await mishap();
      }
    });
    const [{ state, breaks }] = await Promise.all([following, writing]);
    assert.equal(new Set(state.todos.map(({ title }) => title)).size, 100);
    assert.deepEqual(state.todos, await ben.get(`${path}/todos`));
    return breaks;
  }

  await t.test('losing every database connection loses no update', async () => {
    const name = new URL(environment.DATABASE_URL).pathname.slice(1);
    const cut = 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1';
    assert.ok((await survives(() => administer(cut, [name]))) > 0);
  });

  await t.test('losing a server loses no update', () => survives(() => one.stop('SIGKILL')));
});
