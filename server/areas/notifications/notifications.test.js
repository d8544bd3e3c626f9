import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inboxOf, startTeam } from '../nudges/testTeam.js';
import { apiClient } from '../../testing/apiClient.js';
import { PASSWORD } from '../../testing/people.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { isTestingPostgres } from '../../testing/testDatabase.js';

const server = await startTestServer();
after(() => server.close());

const EVENT = { title: 'Rehearsal', date: '2031-04-09', allDay: true };

test('a push is streamed, kept until its owner acknowledges it, and named when read', async () => {
  const { ana, ben, room, nudge } = await startTeam(server);
  const stream = await ben.stream('/me/feed');
  await stream.next('ready');
  await nudge({ message: 'Hello' });
  const push = await stream.next('notification');
  stream.close();
  assert.deepEqual([push.type, push.roomId, push.message], ['nudge', room.id, 'Hello']);

  await ana.post('/me/notifications/ack', { ids: [push.id] });
  await ana.patch('/me', { displayName: 'Anna' });
  assert.deepEqual(await inboxOf(ben), [{ ...push, fromName: 'Anna' }]);
  await ben.post('/me/notifications/ack', { ids: [push.id] });
  assert.deepEqual(await inboxOf(ben), []);
});

const signInAgain = async ({ email }) =>
  apiClient(
    server.url,
    (await server.guest.post('/auth/email', { email, password: PASSWORD })).token,
  );

async function show(device) {
  const pushes = await inboxOf(device);
  await device.post('/me/notifications/ack', { ids: pushes.map(({ id }) => id) });
  return pushes.map(({ type }) => type);
}

test('each device is told once, unless the nudge was answered meanwhile', async () => {
  const { ben: laptop, cy, nudge } = await startTeam(server);
  const phone = await signInAgain(laptop);
  await nudge();
  assert.deepEqual([await show(laptop), await show(laptop)], [['nudge'], []]);
  assert.deepEqual([await show(phone), await show(phone)], [['nudge'], []]);
  const kept = server.app.database.db.selectFrom('notifications').select('id');
  assert.deepEqual(await kept.where('userId', '=', laptop.id).execute(), []);

  const second = await nudge({}, cy);
  await show(laptop);
  await laptop.post(`/nudges/${second.id}/reply`, { reply: 'on_it' });
  assert.deepEqual(await show(phone), []);
});

test('a new sign-in gets only what no device has shown', async () => {
  const { ana, ben, path, nudge } = await startTeam(server);
  await signInAgain(ben);
  await nudge();
  await show(ben);
  await ana.post(`${path}/events`, EVENT);
  assert.deepEqual(await show(await signInAgain(ben)), ['event']);
});

test('many to-dos make one push for each person, and none for whoever gave them', async () => {
  const { ana, ben, cy, path } = await startTeam(server);
  const todos = [ana, ben, ben, ben].map(({ id }, n) => ({ title: `Part ${n}`, assigneeId: id }));
  const [, first] = await ana.post(`${path}/todos/batch`, { todos });
  await ana.patch(`/todos/${first.id}`, { title: 'Renamed' });
  const pushes = await inboxOf(ben);
  assert.deepEqual(
    pushes.map(({ type, count, todoTitle }) => [type, count, todoTitle]),
    [['assigned', 3, 'Renamed']],
  );
  assert.deepEqual([await inboxOf(ana), await inboxOf(cy)], [[], []]);
});

test('a to-do handed back and forth is news once, to whoever holds it', async () => {
  const { ana, ben, cy, path } = await startTeam(server);
  const todo = await ana.post(`${path}/todos`, { title: 'Slides', assigneeId: ben.id });
  for (const { id } of [cy, ben]) await ana.patch(`/todos/${todo.id}`, { assigneeId: id });
  assert.deepEqual([(await inboxOf(ben)).length, (await inboxOf(cy)).length], [1, 0]);
});

test('each toggle silences its own type only', async () => {
  const { ana, ben, cy, path } = await startTeam(server);
  await ben.patch('/me', { notifyPrefs: { assigned: false } });
  await cy.patch('/me', { notifyPrefs: { event: false } });
  await ana.post(`${path}/todos`, { title: 'Read', assigneeId: 'everyone' });
  const event = await ana.post(`${path}/events`, EVENT);
  await ana.patch(`/events/${event.id}`, { title: 'Dress rehearsal' });
  const types = async (person) => (await inboxOf(person)).map(({ type }) => type);
  assert.deepEqual(await Promise.all([ana, ben, cy].map(types)), [[], ['event'], ['assigned']]);

  await ana.delete(`/events/${event.id}`);
  assert.deepEqual(await types(ben), []);
});

const ENDINGS = {
  'the to-do is done': ({ ben }, todo) => ben.patch(`/todos/${todo.id}`, { status: 'done' }),
  'the to-do is deleted': ({ cy }, todo) => cy.delete(`/todos/${todo.id}`),
  'the to-do is taken over': ({ cy }, todo) => cy.patch(`/todos/${todo.id}`, { assigneeId: cy.id }),
  'the room is left': ({ ben, path }) => ben.post(`${path}/leave`),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`nothing stale is delivered once ${ending}`, async () => {
    const team = await startTeam(server);
    const { ana, ben, path } = team;
    const todo = await ana.post(`${path}/todos`, { title: 'Slides', assigneeId: ben.id });
    await team.nudge({ todoId: todo.id });
    assert.equal((await inboxOf(ben)).length, 2);
    await end(team, todo);
    assert.deepEqual(await inboxOf(ben), []);
  });
}

test("signing out ends that device's stream and token, and no other's", async () => {
  const { ben } = await startTeam(server);
  const session = await server.guest.post('/auth/email', { email: ben.email, password: PASSWORD });
  const tablet = apiClient(server.url, session.token);
  await ben.post('/me/push-tokens', { token: 'phone' });
  await ben.post('/me/push-tokens', { token: 'phone' });
  await tablet.post('/me/push-tokens', { token: 'tablet' });
  const stream = await tablet.stream('/me/feed');
  await stream.next('ready');

  await tablet.post('/auth/sign-out');
  assert.equal(await stream.next('notification'), null);
  assert.equal((await tablet.request('GET', '/me/notifications')).status, 401);
  assert.deepEqual((await ben.get('/me')).pushTokens, ['phone']);
});

test('two servers share the limit and the stream', { skip: !isTestingPostgres }, async (t) => {
  const other = await startTestServer({ DATABASE_URL: server.settings.databaseUrl });
  t.after(() => other.close());
  const { ana, ben, path } = await startTeam(server);
  const stream = await apiClient(other.url, ben.token).stream('/me/feed');
  await stream.next('ready');
  const senders = [ana, apiClient(other.url, ana.token)];
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      senders[index % 2].request('POST', `${path}/nudges`, { toId: ben.id }),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 201).length, 1);
  assert.deepEqual([await stream.next('notification')], await inboxOf(ben));
  stream.close();
});

test('the inbox is read even when its stale pushes cannot be removed', async (t) => {
  const { ana, ben, path, nudge } = await startTeam(server);
  const event = await ana.post(`${path}/events`, EVENT);
  await nudge();
  await ana.delete(`/events/${event.id}`);
  t.mock.method(server.app.database, 'transact', () => Promise.reject(new Error('Disk full')));
  assert.deepEqual(
    (await inboxOf(ben)).map(({ type }) => type),
    ['nudge'],
  );
});
