import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertRows } from '../../../platform/db/insertRows.js';
import { picture, statusOfImage, uploadForm, uploadPicture } from '../../media/testImages.js';
import { createRoom, PASSWORD } from '../../../testing/people.js';
import { startTestServer } from '../../../testing/startTestServer.js';
import { tablesHolding } from '../../../testing/tablesHolding.js';
import { ROWS_PER_STEP } from './clearBacklog.js';

const server = await startTestServer();
after(server.close);
const KEY = { 'idempotency-key': 'k' };

test('a deleted user leaves their rooms and streams, and their work stays', async () => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const room = await createRoom([ana, ben]);
  const alone = await createRoom([ana]);
  const photoKeys = [await uploadPicture(ana)];
  await ana.post(`/rooms/${room.id}/todos`, { title: 'Map', assigneeId: ana.id, photoKeys });
  const [own, teammates] = await Promise.all(
    [ana, ben].map((person) => person.stream(`/rooms/${room.id}/feed`)),
  );

  assert.equal((await ana.request('DELETE', '/me', undefined, KEY)).status, 204);

  assert.equal(await own.next('change'), null);
  assert.deepEqual((await teammates.next('change')).remove.people, [ana.id]);
  teammates.close();
  const { people, todos } = await ben.get(`/rooms/${room.id}/snapshot`);
  assert.deepEqual(
    people.map(({ id }) => id),
    [ben.id],
  );
  assert.deepEqual([todos[0].assigneeId, todos[0].createdBy], [null, ana.id]);
  assert.equal(await statusOfImage(ben, photoKeys[0]), 200);
  assert.equal((await ben.request('GET', `/invites/${alone.inviteCode}`)).status, 404);
  assert.equal((await ana.request('GET', '/me')).status, 401);
  const signIn = { email: ana.email, password: PASSWORD };
  assert.equal((await server.guest.request('POST', '/auth/email', signIn)).status, 401);
});

test('nothing keeps the name, address, avatar or inquiries of a deleted user', async () => {
  const [zelda, ben] = await Promise.all(['Zelda Quill', 'Ben'].map(server.signUp));
  const current = await createRoom([ben, zelda]);
  const left = await createRoom([ben, zelda]);
  const [avatarKey, screenshotKey] = [await uploadPicture(zelda), await uploadPicture(zelda)];
  await zelda.patch('/me', { avatarKey }, { 'idempotency-key': 'avatar' });
  await zelda.post('/inquiries', { message: 'From Zelda Quill', screenshotKey, appVersion: '1' });
  await zelda.post(`/rooms/${current.id}/todos`, { title: 'Map', assigneeId: ben.id });
  await zelda.post(`/rooms/${left.id}/leave`);
  const rename = (room) =>
    ben.patch(`/rooms/${room.id}`, { name: 'River' }, { 'idempotency-key': 'rename' });
  await rename(current);
  const { revision } = await rename(left);
  assert.ok((await tablesHolding(server, 'Zelda Quill')).includes('users'));

  await zelda.delete('/me');

  for (const trace of ['Zelda Quill', zelda.email, avatarKey, screenshotKey]) {
    assert.deepEqual(await tablesHolding(server, trace), []);
  }
  assert.deepEqual((await rename(current)).memberIds, [ben.id]);
  const now = await ben.get(`/rooms/${left.id}`);
  assert.deepEqual([now.revision, now.formerMembers], [revision + 1, []]);
});

test("beside an account's deletion, its writes succeed or get 401, and a teammate's go on", async () => {
  const photo = await picture(80, 60).jpeg().toBuffer();
  const ben = await server.signUp('Ben');
  for (let round = 0; round < 12; round += 1) {
    const ana = await server.signUp('Ana');
    const [path, other] = [`/rooms/${(await createRoom([ben, ana])).id}`, await createRoom([ben])];
    const key = await uploadPicture(ana);
    const todo = await ana.post(`${path}/todos`, { title: 'Map', photoKeys: [key] });
    await ben.patch(`/todos/${todo.id}`, { assigneeId: ana.id });
    const ids = (await ana.get('/me/notifications')).map(({ id }) => id);
    const calls = [
      ['POST', `${path}/todos`, { title: 'Read', assigneeId: ben.id }],
      ['PATCH', `/todos/${todo.id}`, { status: 'done' }],
      ['POST', '/media', uploadForm(photo)],
      ['PATCH', '/me', { displayName: 'Anna' }],
      ['POST', '/me/notifications/ack', { ids }],
      ['POST', '/me/push-tokens', { token: ana.id }],
      ['POST', '/inquiries', { message: 'Bye', screenshotKey: key, appVersion: '1' }],
      ['POST', `${path}/nudges`, { toId: ben.id }],
      ['POST', '/rooms/join', { code: other.inviteCode }],
      ['DELETE', '/me'],
    ].toSpliced(round, 0, ['DELETE', '/me']);
    const [answers] = await Promise.all([
      Promise.all(calls.map(([method, url, body]) => ana.request(method, url, body, KEY))),
      ben.post(`${path}/events`, { title: 'Meet', date: other.startDate, allDay: true }),
    ]);
    answers.forEach(({ status }, at) =>
      assert.ok(status < 300 || status === 401, `${calls[at][1]} gave ${status}`),
    );
    assert.equal((await ana.request('GET', '/me')).status, 401);
  }
});

test("a long history is deleted in short steps, and a teammate's stays", async (t) => {
  const { database, now } = server.app;
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const keyOf = ({ id }, at) => ({ userId: id, key: `k${at}`, route: 'r', createdAt: now() });
  const keys = Array.from({ length: 3 * ROWS_PER_STEP }, (_, at) => keyOf(ana, at));
  await insertRows(database.db, 'idempotencyKeys', [...keys, keyOf(ben, 0)]);
  const countFor = async ({ id }) => {
    const theirs = database.db.selectFrom('idempotencyKeys').where('userId', '=', id);
    return (await theirs.select('key').execute()).length;
  };
  const { transact } = database;
  const left = new Set();
  t.mock.method(database, 'transact', async (work) => {
    left.add(await countFor(ana));
    return transact(work);
  });

  await ana.delete('/me');

  assert.deepEqual(
    [...left],
    [3, 2, 1, 0].map((steps) => steps * ROWS_PER_STEP),
  );
  assert.equal(await countFor(ben), 1);
});
