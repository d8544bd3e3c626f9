// Built from the route table: a new route, or a new id in a body, fails here until it is covered.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { furnishedRoom, unusedLink } from './testing/furnishedRoom.js';
import { serverForTests } from './testing/serverForTests.js';

const SECRET = 'Their secret';
const server = await serverForTests();
const routes = server.app.routeTable
  .filter(({ method }) => method !== 'HEAD')
  .map((route) => ({ ...route, name: `${route.method} ${route.url.replace(/(.)\/$/, '$1')}` }));
const guarded = routes.filter((route) => !route.config?.public);

const PUBLIC = [
  'GET /',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /_expo/*',
  'GET /app',
  'GET /app/*',
  'GET /assets/*',
  'GET /calendars/:secret/goalrooms.ics',
  'GET /favicon.ico',
  'GET /health',
  'GET /icon-192.png',
  'GET /icon-512.png',
  'GET /invite-icon.png',
  'GET /join/:code',
  'GET /manifest.webmanifest',
  'GET /openapi.json',
  'GET /privacy',
  'GET /service-worker.js',
  'GET /terms',
  'POST /auth/apple',
  'POST /auth/email',
];

/** A valid value for each body field, naming the records of one room where it names any. */
function valuesFor({ ids, mate, routine }) {
  const references = {
    roomId: ids.rooms,
    categoryId: ids.categories,
    todoId: ids.todos,
    folderId: ids.folders,
    resourceId: ids.resources,
    assigneeId: mate.id,
    toId: mate.id,
    toIds: [mate.id],
    userId: mate.id,
    routineId: ids.routines,
    memberIds: [mate.id],
    photoKey: ids.media,
    photoKeys: [ids.media],
    addPhotoKeys: [ids.media],
    avatarKey: ids.media,
    screenshotKey: ids.media,
  };
  const plain = {
    name: 'Name',
    title: 'Title',
    goal: 'Pass the biology exam in April',
    message: 'Hello',
    appVersion: '1',
    startDate: '2027-01-01',
    endDate: '2099-01-01',
    date: routine.startDate,
    timesPerWeek: 2,
    allDay: true,
    muted: true,
    awayUntil: null,
    reply: 'need_help',
    url: unusedLink(server),
    todos: [{ id: randomUUID(), title: 'Title' }],
    moves: [{ id: ids.todos, from: mate.id, to: null, fromDate: null, toDate: null }],
    assignments: [{ id: ids.todos, from: mate.id, to: null }],
  };
  return { references, all: { ...plain, ...references } };
}

const fieldsOf = (route) => Object.keys(route.schema?.body?.fields ?? {});
const isReference = (field) => /(Ids?|Keys?)$/.test(field) && field !== 'removePhotoKeys';
const namesRecord = (route) => /:(?!code)/.test(route.url);

function call(person, route, place, overrides) {
  const path = route.url.replace(
    /\/(\w+)\/:\w+/g,
    (_, kind) => `/${kind}/${place.ids[kind] ?? 'X'}`,
  );
  const { all } = valuesFor(place);
  const body = Object.fromEntries(fieldsOf(route).map((field) => [field, all[field]]));
  return person.request(
    route.method,
    path.replace(/changes$/, '$&?since=0').replace(/days$/, `$&?from=${all.date}&to=${all.date}`),
    route.method === 'GET' ? undefined : { ...body, ...overrides },
  );
}

async function expectRefused(person, place) {
  const { todos } = await place.owner.get(`${place.path}/snapshot`);
  for (const route of guarded.filter(namesRecord)) {
    const [, kind] = route.url.split('/');
    assert.ok(place.ids[kind], `${route.name} needs a record in furnishedRoom`);
    assert.equal((await call(person, route, place)).status, 404, route.name);
  }
  for (const route of guarded.filter((each) => each.method === 'GET' && !each.url.includes(':'))) {
    if (route.url.endsWith('/feed')) continue;
    assert.ok(!JSON.stringify(await person.get(route.url)).includes(place.room.id), route.name);
  }
  assert.deepEqual((await place.owner.get(`${place.path}/snapshot`)).todos, todos);
}

test('only the listed routes are public', () => {
  const open = routes.filter((route) => route.config?.public);
  assert.deepEqual(
    open.filter(({ name }) => !PUBLIC.includes(name)),
    [],
  );
});

test('every other route refuses someone signed out', async () => {
  const place = await furnishedRoom(server, SECRET);
  for (const route of guarded) {
    assert.equal((await call(server.guest, route, place)).status, 401, route.name);
  }
});

test('an outsider finds nothing in a room', async () => {
  await expectRefused(await server.signUp('Outsider'), await furnishedRoom(server, SECRET));
});

test('someone who left finds nothing in it', async () => {
  const place = await furnishedRoom(server, SECRET);
  await place.mate.post(`${place.path}/leave`);
  await expectRefused(place.mate, place);
});

test('no id from another room is accepted in a body', async () => {
  const [ours, theirs] = [await furnishedRoom(server, 'Ours'), await furnishedRoom(server, SECRET)];
  const { references } = valuesFor(theirs);
  const attempts = guarded.flatMap((route) =>
    fieldsOf(route)
      .filter(isReference)
      .map((field) => {
        assert.ok(references[field], `${route.name} needs a value for ${field}`);
        return [route, { [field]: references[field] }];
      }),
  );
  const named = (name) => guarded.find((route) => route.name === name);
  for (const field of ['categoryId', 'assigneeId', 'photoKeys']) {
    const todos = [{ title: 'Title', [field]: references[field] }];
    attempts.push(
      [named('POST /rooms'), { todos }],
      [named('POST /rooms/:roomId/todos/batch'), { todos }],
    );
  }
  const single = await ours.owner.post(`${ours.path}/todos`, { title: 'Title' });
  const assignments = [{ id: single.id, from: null, to: theirs.mate.id }];
  attempts.unshift([named('POST /rooms/:roomId/todos/assign'), { assignments }]);

  for (const [route, overrides] of attempts) {
    const person = route.url.startsWith('/nudges') ? ours.mate : ours.owner;
    const { status, body } = await call(person, route, ours, overrides);
    const attempt = `${route.name} ${JSON.stringify(overrides)} gave ${status} ${body.message}`;
    // A reply may have waited in an outbox, so an unknown to-do gives way to one of their own.
    if (route.url === '/nudges/:id/reply') assert.notEqual(body.helpTodoId, theirs.ids.todos);
    // An unknown category may be one that has just gone, so Uncategorised stands in for it.
    else if (/categoryId/.test(attempt))
      assert.ok(!JSON.stringify(body).includes(references.categoryId), attempt);
    else assert.ok([400, 404].includes(status), attempt);
    assert.ok(!JSON.stringify(body).includes(SECRET), attempt);
  }
});

test('teammates never receive each other’s address, tokens or settings', async () => {
  const place = await furnishedRoom(server, SECRET);
  const { owner, mate } = place;
  const stream = await mate.stream(`${place.path}/feed`);
  await owner.post('/me/push-tokens', { token: 'owner-push-token' });
  await owner.patch('/me', { displayName: 'Renamed', notifyPrefs: { nudge: false } });
  const seen = [
    await stream.next('change'),
    await mate.post('/rooms/join', { code: place.room.inviteCode }),
  ];
  stream.close();
  for (const route of guarded) {
    const isReadable = route.method === 'GET' && !/\/(feed|me)$/.test(route.url);
    if (isReadable) seen.push((await call(mate, route, place)).body);
  }
  const text = JSON.stringify(seen);
  assert.ok(text.includes('Renamed') && text.includes(SECRET));
  for (const secret of [owner.email, owner.token, 'owner-push-token', 'notifyPrefs', 'argon2']) {
    assert.ok(!text.includes(secret), secret);
  }
});
