import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { nestedLists, piledMarks } from '../core/testing/awkwardInput.js';
import { startWithSite } from './areas/links/testing/startWithSite.js';
import { furnishedRoom } from './testing/furnishedRoom.js';
import { serverForTests } from './testing/serverForTests.js';
import { validValue } from './testing/validValues.js';

const PILE = piledMarks(128_000);
// 2,000 characters that the first release took as a memo: 126 kB.
const HEAVY_MEMO = `x${'\u0316'.repeat(31)}`.repeat(2000);

const server = await serverForTests();

async function refusal(person, method, path, body) {
  const answer = await person.request(method, path, body);
  assert.ok(JSON.stringify(answer.body).length < 1000);
  return [answer.status, ...Object.keys(answer.body.fields ?? {})];
}

/** Stores records as they are, past every limit, as an earlier release could have. */
const storeUnchecked = (roomId, changeOf) =>
  server.app.database.transact(async (tx) => {
    const state = await server.app.rooms.lock(tx, roomId);
    await server.app.rooms.commit(tx, state, changeOf(state), { actorId: state.room.createdBy });
  });

test('every text field of every route refuses a pile of marks without normalising it', async (t) => {
  const place = await furnishedRoom(server, 'Title');
  const normalize = t.mock.method(String.prototype, 'normalize');
  const tried = [];
  for (const { method, url, schema } of server.app.routeTable) {
    for (const [name, { type }] of Object.entries(schema?.body?.fields ?? {})) {
      if (type !== 'string') continue;
      const body = { ...validValue(schema.body, place, server), [name]: PILE };
      const path = url.replace(/:\w+/g, randomUUID());
      const [status, ...fields] = await refusal(place.owner, method, path, body);
      assert.ok(status === 400 && fields.includes(name), `${method} ${url} ${name}`);
      tried.push(name);
    }
  }
  assert.ok(tried.includes('password') && tried.includes('memo'));
  assert.ok(normalize.mock.calls.every((call) => call.this.length < 1000));
});

test('so do a query and a path', async () => {
  const { path, people } = await server.team('Ana');
  const pile = encodeURIComponent(piledMarks(2000));
  assert.deepEqual(await refusal(people[0], 'GET', `${path}/activity?since=${pile}`), [
    400,
    'since',
  ]);
  for (const start of ['/invites', '/join', '/rooms', '/media']) {
    assert.deepEqual(await refusal(people[0], 'GET', `${start}/${pile}`), [414]);
  }
  const { body } = await server.guest.request('GET', '/invites/%E0%A4%A');
  assert.deepEqual(Object.keys(body), ['code', 'message']);
  assert.equal(body.code, 'invalid');
});

test('a fetched page made of piled marks gives a preview by its domain', async (t) => {
  const page = `<title>${PILE}</title><meta property="og:description" content="${PILE}"><p>${PILE}`;
  const { preview } = await startWithSite(t, { pages: { '/pile': page } });
  assert.equal((await preview('/pile')).title, '127.0.0.1');
});

test('a batch of deeply nested values gets a short refusal that repeats none of it', async () => {
  const { path, people } = await server.team('Ana');
  const send = (source) =>
    people[0].request('POST', `${path}/todos/batch`, {
      todos: Array(200).fill({ title: 'Read', source }),
    });
  const deep = await send(nestedLists(2000));
  assert.deepEqual(
    [deep.status, deep.body.message],
    [400, 'JSON can be nested up to 16 levels deep.'],
  );
  const shallow = await send([[['my secret']]]);
  const text = JSON.stringify(shallow.body);
  assert.ok(shallow.status === 400 && text.length < 4096 && !text.includes('secret'));
});

test('a memo holds 2,000 of any real character, but not marks without end', async () => {
  const { path, people } = await server.team('Ana');
  for (const character of ['😀', '👩🏽‍❤️‍💋‍👨🏿', 'क्षि', '가']) {
    const memo = character.repeat(2000);
    assert.equal((await people[0].post(`${path}/todos`, { title: 'Read', memo })).memo, memo);
  }
  const { status, body } = await people[0].request('POST', `${path}/todos`, {
    title: 'Read',
    memo: HEAVY_MEMO,
  });
  assert.deepEqual([status, body.fields], [400, { memo: 'Use fewer accents and other marks.' }]);
});

test('text stored above its limit in bytes blocks no other edit, and can be shortened', async () => {
  const { room, path, owner, ids } = await furnishedRoom(server, 'Title');
  await storeUnchecked(room.id, (state) => ({
    room: { ...state.room, goal: HEAVY_MEMO.slice(0, 6400) },
    put: {
      todos: state.todos.map((todo) => ({ ...todo, memo: HEAVY_MEMO })),
      events: state.events.map((event) => ({ ...event, note: HEAVY_MEMO })),
    },
  }));
  assert.equal((await owner.patch(path, { name: 'Renamed' })).name, 'Renamed');
  assert.equal((await owner.patch(`/events/${ids.events}`, { title: 'Meet' })).note, HEAVY_MEMO);
  const event = await owner.patch(`/events/${ids.events}`, { note: 'Short', baseNote: HEAVY_MEMO });
  const todo = await owner.patch(`/todos/${ids.todos}`, { memo: 'Short', baseMemo: HEAVY_MEMO });
  assert.deepEqual([event.note, todo.memo], ['Short', 'Short']);
});

test('a room past 50 MB of text opens and shrinks, and grows again only below that', async () => {
  const { room, path, people } = await server.team('Ana');
  const [ana] = people;
  const first = await ana.post(`${path}/todos`, { title: 'Read' });
  // 396 such memos fit, and 397 do not.
  const todos = Array.from({ length: 399 }, () => ({
    ...first,
    id: randomUUID(),
    memo: HEAVY_MEMO,
  }));
  await storeUnchecked(room.id, () => ({ put: { todos } }));
  await server.stop();
  await server.start();

  const grow = async (memo) => (await ana.request('PATCH', `/todos/${first.id}`, { memo })).body;
  const full = {
    code: 'room_limit',
    message: 'A room holds up to 50 MB of text. Delete some first.',
  };
  assert.equal((await ana.get(`${path}/snapshot`)).todos.length, 400);
  assert.deepEqual(await grow('More'), full);
  assert.deepEqual((await ana.request('POST', `${path}/todos`, { title: 'More' })).body, full);

  assert.equal((await ana.patch(`/todos/${todos[0].id}`, { status: 'done' })).status, 'done');
  await ana.patch(`/todos/${todos[0].id}`, { memo: 'Short' });
  await ana.delete(`/todos/${todos[1].id}`);
  assert.deepEqual(await grow('More'), full);
  await ana.delete(`/todos/${todos[2].id}`);
  assert.equal((await grow('More')).memo, 'More');
});

test('an impossible time, a name that draws nothing and a password of four emoji are refused', async () => {
  const { owner, ids } = await furnishedRoom(server, 'Title');
  for (const doneAt of ['0000-01-01T00:00:00Z', '2027-02-31T00:00:00Z', '2027-01-01T25:00:00Z']) {
    const body = { status: 'done', doneAt };
    assert.deepEqual(await refusal(owner, 'PATCH', `/todos/${ids.todos}`, body), [400, 'doneAt']);
  }
  const account = {
    create: true,
    email: 'new@example.com',
    displayName: 'Ana',
    password: '😀'.repeat(8),
  };
  const signUp = (fields) =>
    refusal(server.guest, 'POST', '/auth/email', { ...account, ...fields });
  for (const displayName of ['\u{e0100}', '\u17b4', PILE]) {
    assert.deepEqual(await signUp({ displayName }), [400, 'displayName']);
    assert.deepEqual(await refusal(owner, 'PATCH', '/me', { displayName }), [400, 'displayName']);
  }
  assert.deepEqual(await signUp({ password: '😀'.repeat(4) }), [400, 'password']);
  assert.deepEqual(await signUp({}), [200]);
});
