import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectIsOnline } from '../app/src/store/deviceSlice.js';
import {
  selectIsDeviceFull,
  selectPendingWrites,
  selectRefusedWrites,
} from '../app/src/store/outbox/outboxSlice.js';
import { selectRecord, selectRoomList, selectRoomState } from '../app/src/store/roomSelectors.js';
import { signIn, signOut } from '../app/src/store/sessionActions.js';
import { selectSessionStatus } from '../app/src/store/sessionSlice.js';
import { DAY_MS } from '../core/dates.js';
import { PASSWORD } from '../server/testing/people.js';
import { serverForTests } from '../server/testing/serverForTests.js';
import { anasDevice, isSettled, isWrite } from './team.js';

const server = await serverForTests();
const isOffline = (state) => !selectIsOnline(state);
const titlesOf = (todos) => todos.map(({ title }) => title);
const addTodo = (device, title) => device.save('todo.create', { body: { title } });
const signInAs = (device, { email }) =>
  device.dispatch(signIn('email', { email, password: PASSWORD }));

test('a lost reply and a restart give one to-do, one feed entry and one push', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  network.faultFor = () => ({ dropReply: true });
  const { id } = addTodo(device, 'Draft');
  device.save('todo.update', { id, body: { title: 'Final' } });
  device.save('todo.update', { id, body: { assigneeId: ben.id } });
  while ((await ben.get(`${path}/todos`)).length === 0);
  await device.restart();
  network.faultFor = () => null;
  await device.waitFor(isSettled);

  const todos = await ben.get(`${path}/todos`);
  assert.deepEqual(
    todos.map((todo) => [todo.id, todo.title, todo.assigneeId]),
    [[id, 'Final', ben.id]],
  );
  const feed = await ben.get(`${path}/activity`);
  assert.equal(feed.filter(({ type }) => type === 'todo_created').length, 1);
  assert.deepEqual(
    (await ben.get('/me/notifications')).map(({ type }) => type),
    ['assigned'],
  );
  assert.deepEqual(device.select(selectRoomState).todos, todos);
});

for (const [cause, fault] of Object.entries({
  'the server answers 503': { status: 503 },
  'a Wi-Fi sign-in page answers 200': { status: 200, body: '<h1>Welcome</h1>' },
  'a proxy answers 404': { status: 404, body: 'Not found' },
})) {
  test(`while ${cause}, writes wait through a restart and then arrive once`, async () => {
    const { path, ben, device, network } = await anasDevice(server);
    network.faultFor = () => fault;
    for (const title of ['One', 'Two', 'Three']) addTodo(device, title);
    await device.restart();
    await device.waitFor(isOffline);
    assert.equal(device.select(selectPendingWrites).length, 3);
    assert.deepEqual(titlesOf(device.select(selectRoomState).todos), ['One', 'Two', 'Three']);
    network.faultFor = () => null;
    await device.waitFor(isSettled);
    assert.deepEqual(titlesOf(await ben.get(`${path}/todos`)), ['One', 'Two', 'Three']);
  });
}

test('edits that lose to a teammate are kept with their text, and the rest go on', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  const [shared, doomed] = [addTodo(device, 'Shared'), addTodo(device, 'Doomed')];
  await device.waitFor(isSettled);
  network.faultFor = () => ({ dropRequest: true });
  device.save('todo.update', { id: shared.id, body: { memo: 'From Ana', baseMemo: '' } });
  device.save('todo.update', { id: doomed.id, body: { memo: 'Long notes', baseMemo: '' } });
  addTodo(device, 'Later');
  await ben.patch(`/todos/${shared.id}`, { memo: 'From Ben', baseMemo: '' });
  await ben.delete(`/todos/${doomed.id}`);
  network.faultFor = () => null;
  await device.waitFor(isSettled);
  await device.restart();

  assert.deepEqual(
    device
      .select(selectRefusedWrites)
      .map(({ subject, body, refusal }) => [subject, body.memo, refusal.code]),
    [
      ['Shared', 'From Ana', 'memo_changed'],
      ['Doomed', 'Long notes', 'not_found'],
    ],
  );
  await device.waitFor((state) => selectRecord(state, 'todos', shared.id)?.memo === 'From Ben');
  assert.deepEqual(titlesOf(await ben.get(`${path}/todos`)), ['Shared', 'Later']);
});

test('a write that keeps failing on a healthy server stops blocking the rest', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  const fault = {
    status: 500,
    type: 'application/json',
    body: '{"code":"server_error","message":"No."}',
  };
  const poison = addTodo(device, 'Poison');
  let tries = 0;
  network.faultFor = ({ headers }) => headers['idempotency-key'] === poison.key && ++tries && fault;
  addTodo(device, 'Fine');
  await device.waitFor(isSettled);
  assert.deepEqual([tries, device.select(selectRefusedWrites)[0].key], [5, poison.key]);
  assert.deepEqual(titlesOf(await ben.get(`${path}/todos`)), ['Fine']);
});

test('a write first sent before the server’s oldest key is not sent again by itself', async () => {
  let offset = 0;
  const { device, network } = await anasDevice(server, { now: () => Date.now() + offset });
  network.faultFor = (request) => isWrite(request) && { dropRequest: true };
  addTodo(device, 'Old');
  await device.waitFor(isOffline);
  offset = 91 * DAY_MS;
  await device.restart();
  const refused = await device.waitFor((state) => selectRefusedWrites(state)[0]);
  assert.deepEqual([refused.body.title, refused.refusal.code], ['Old', 'too_old']);
});

test('the next user of a device neither sees nor sends what the last one left', async () => {
  const { path, ana, ben, device, network } = await anasDevice(server);
  network.faultFor = ({ url }) => url.endsWith('/todos') && { dropRequest: true };
  addTodo(device, 'Unsent');
  await device.dispatch(signOut());
  network.faultFor = () => null;
  assert.deepEqual(
    [...device.entries.keys()].filter((key) => key.includes('/cache/')),
    [],
  );

  await signInAs(device, await server.signUp('Cho'));
  await device.waitFor((state) => state.rooms.loaded);
  assert.deepEqual([device.select(selectRoomList), device.select(selectPendingWrites)], [[], []]);
  assert.deepEqual(await ben.get(`${path}/todos`), []);

  await device.dispatch(signOut());
  await signInAs(device, ana);
  await device.waitFor(isSettled);
  assert.deepEqual(
    (await ben.get(`${path}/todos`)).map(({ createdBy }) => createdBy),
    [ana.id],
  );
});

test('a session that the server ended pauses the outbox until the same user returns', async () => {
  const { path, ana, ben, device, network } = await anasDevice(server);
  network.faultFor = () => ({ dropRequest: true });
  addTodo(device, 'Kept');
  await ana.post('/auth/sign-out');
  network.faultFor = () => null;
  await device.waitFor((state) => selectSessionStatus(state) === 'signedOut');
  await signInAs(device, ana);
  await device.waitFor(isSettled);
  assert.deepEqual(titlesOf(await ben.get(`${path}/todos`)), ['Kept']);
});

test('on a full device the cache gives way; with no space at all, the user is told', async () => {
  const { path, ben, device, network } = await anasDevice(server);
  network.faultFor = () => ({ dropRequest: true });
  const { setItem } = device.backend;
  const hasCache = () => [...device.entries.keys()].some((key) => key.includes('/cache/'));
  const full = () => Promise.reject(new Error('database or disk is full'));
  device.backend.setItem = (key, value) =>
    hasCache() || key.includes('/cache/') ? full() : setItem(key, value);
  const stored = addTodo(device, 'Stored');
  device.backend.setItem = await device.services.storage.loadInvite().then(() => full);
  assert.ok([...device.entries.keys()].some((key) => key.endsWith(stored.key)));

  addTodo(device, 'Only in memory');
  await device.waitFor(selectIsDeviceFull);
  network.faultFor = () => null;
  await device.waitFor(isSettled);
  assert.deepEqual(titlesOf(await ben.get(`${path}/todos`)), ['Stored', 'Only in memory']);
  assert.equal(device.select(selectIsDeviceFull), false);
});
