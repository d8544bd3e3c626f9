import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dateOf, HOUR_MS } from '../../../core/dates.js';
import { waitingFor } from '../../../core/nudges/cards.js';
import { undoBetween } from '../../../core/writes/undoSteps.js';
import { createRoom } from '../../testing/people.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { inboxOf, startTeam } from './testTeam.js';

const server = await startTestServer();
after(() => server.close());
server.clock.set(Date.now());

const inDays = (days) => addDays(dateOf(server.app.now()), days);
const reply = (person, nudge, body) => person.request('POST', `/nudges/${nudge.id}/reply`, body);
const feedOf = async (person, path) =>
  (await person.get(`${path}/activity`)).filter(({ type }) => type === 'nudge');
const markedIn = async (person, path) =>
  (await person.get(`${path}/todos`)).filter((todo) => todo.needsHelp).map(({ title }) => title);

test('the limit ends after six hours exactly, and a refused try does not restart it', async () => {
  const { ana, ben, path, nudge, tryNudge } = await startTeam(server);
  assert.equal((await tryNudge({ toId: ana.id })).status, 400);
  const first = await nudge();

  server.clock.advance(6 * HOUR_MS - 1000);
  const refused = await tryNudge();
  assert.equal(refused.status, 409);
  assert.equal(refused.body.message, 'Already nudged recently');
  assert.equal(Date.parse(refused.body.retryAt), Date.parse(first.createdAt) + 6 * HOUR_MS);
  assert.equal((await inboxOf(ben)).length, 1);
  assert.equal((await feedOf(ben, path)).length, 1);

  server.clock.advance(1000);
  assert.equal((await tryNudge()).status, 201);
});

test('twenty simultaneous tries across two rooms send one', async () => {
  const { ana, ben, cy, room, tryNudge } = await startTeam(server);
  const rooms = [room, await createRoom([ana, ben])];
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      ana.request('POST', `/rooms/${rooms[index % 2].id}/nudges`, { toId: ben.id }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, ...Array(19).fill(409)]);
  assert.equal((await inboxOf(ben)).length, 1);

  assert.equal((await tryNudge({}, cy)).status, 201);
  assert.equal((await tryNudge({ toId: ana.id }, ben)).status, 201);
});

test('the limit and the push outlive a restart', async () => {
  const { ben, nudge, tryNudge } = await startTeam(server);
  await nudge({ message: 'Still there?' });
  await server.stop();
  await server.start();
  assert.equal((await tryNudge()).status, 409);
  assert.deepEqual(
    (await inboxOf(ben)).map(({ message }) => message),
    ['Still there?'],
  );
});

test('a wrong nudge is refused by its field, and does not use up the limit', async () => {
  const { ben, cy, path, addTodo, nudge, tryNudge } = await startTeam(server);
  const done = await addTodo('Done already');
  await ben.patch(`/todos/${done.id}`, { status: 'done' });
  const others = await cy.post(`${path}/todos`, { title: 'Not his', assigneeId: cy.id });
  const stranger = await server.signUp('Dee');
  for (const body of [
    { toId: stranger.id },
    { todoId: done.id },
    { todoId: others.id },
    { message: 'a'.repeat(101) },
  ]) {
    assert.deepEqual(Object.keys((await tryNudge(body)).body.fields), Object.keys(body));
  }
  assert.equal((await tryNudge({}, stranger)).status, 404);
  const message = `${'가'.repeat(99)}👨‍👩‍👧‍👦`;
  assert.equal((await nudge({ message: ` ${message}\n` })).message, message);
});

test('with nudges off there is no push, and the sender cannot tell', async () => {
  const { ana, ben, cy, path, nudge } = await startTeam(server);
  await ben.patch('/me', { notifyPrefs: { nudge: false } });
  const shape = (sent) => ({ ...sent, id: null, toId: null });
  assert.deepEqual(shape(await nudge()), shape(await nudge({ toId: cy.id })));
  assert.deepEqual(await inboxOf(ben), []);
  assert.equal((await feedOf(ana, path)).length, 2);
  assert.doesNotMatch(JSON.stringify(await ana.get(path)), /notifyPrefs/);
});

test('dismissing withdraws the push, and the sender is not told', async () => {
  const { ana, ben, nudge } = await startTeam(server);
  const sent = await nudge();
  assert.equal((await ben.post(`/nudges/${sent.id}/dismiss`)).dismissed, true);
  assert.deepEqual(await inboxOf(ben), []);
  assert.deepEqual(await ana.get('/me/nudges'), [sent]);
});

test('an unanswered nudge waits for weeks, and one reply answers the earlier ones', async () => {
  const { ben, nudge } = await startTeam(server);
  await nudge();
  server.clock.advance(21 * 24 * HOUR_MS);
  const second = await nudge();
  assert.equal((await ben.get('/me/nudges')).length, 2);
  await reply(ben, second, { reply: 'on_it' });
  assert.equal((await ben.get('/me/nudges')).length, 1);
  assert.deepEqual(await inboxOf(ben), []);
});

test('Need help marks the to-do named, else the most pressing, and can be moved', async () => {
  const { ana, ben, cy, path, addTodo, nudge } = await startTeam(server);
  const later = await addTodo('Later');
  await addTodo('Soon', { dueDate: inDays(1) });
  const general = await nudge();
  await reply(ben, general, { reply: 'need_help' });
  assert.deepEqual(await markedIn(cy, path), ['Soon']);

  await reply(ben, general, { reply: 'need_help', todoId: later.id });
  assert.deepEqual(await markedIn(cy, path), ['Later']);
  for (const [person, type] of [
    [ana, 'nudge_reply'],
    [cy, 'help'],
  ]) {
    const told = (await inboxOf(person)).map((push) => [push.type, push.todoTitle]);
    assert.deepEqual(told, [[type, 'Later']]);
  }

  await reply(ben, general, { reply: 'on_it' });
  assert.deepEqual(await markedIn(cy, path), []);
  await reply(ben, await nudge({ todoId: later.id }, cy), { reply: 'need_help' });
  assert.deepEqual(await markedIn(cy, path), ['Later']);
});

test('Away needs a date that is not past, and shows in the room', async () => {
  const { ana, ben, path, nudge } = await startTeam(server);
  const sent = await nudge();
  assert.equal((await reply(ben, sent, { reply: 'away' })).status, 400);
  assert.equal((await reply(ben, sent, { reply: 'away', until: inDays(-5) })).status, 400);
  await reply(ben, sent, { reply: 'away', until: inDays(3) });
  const { members } = await ana.get(path);
  assert.equal(members.find(({ id }) => id === ben.id).awayUntil, inDays(3));

  const [push] = await inboxOf(ana);
  await ana.post('/me/notifications/ack', { ids: [push.id] });
  await reply(ben, sent, { reply: 'away', until: inDays(3) });
  assert.deepEqual(await inboxOf(ana), []);
});

test('a reply’s push follows a new Away date, I’m back and I can manage', async () => {
  const { ana, ben, cy, path, addTodo, nudge } = await startTeam(server);
  await reply(ben, await nudge(), { reply: 'away', until: inDays(3) });
  await ben.patch(`${path}/me`, { awayUntil: inDays(5) });
  assert.equal((await inboxOf(ana))[0].until, inDays(5));
  await ben.patch(`${path}/me`, { awayUntil: null });
  assert.deepEqual(await inboxOf(ana), []);

  const todo = await addTodo('Slides');
  await reply(ben, await nudge({}, cy), { reply: 'need_help' });
  assert.deepEqual([(await inboxOf(ana)).length, (await inboxOf(cy)).length], [1, 1]);
  await ben.patch(`/todos/${todo.id}`, { needsHelp: false });
  assert.deepEqual([await inboxOf(ana), await inboxOf(cy)], [[], []]);
});

test('changing one request for help leaves another standing', async () => {
  const { ben, cy, path, addTodo, nudge } = await startTeam(server);
  await addTodo('First', { dueDate: inDays(1) });
  const second = await addTodo('Second');
  await reply(ben, await nudge(), { reply: 'need_help' });
  const later = await nudge({}, cy);
  await reply(ben, later, { reply: 'need_help' });
  await reply(ben, later, { reply: 'need_help', todoId: second.id });
  assert.deepEqual(await markedIn(cy, path), ['First', 'Second']);
});

test('a nudge whose answer was lost is sent once', async () => {
  const { ana, ben, path } = await startTeam(server);
  const send = () => ana.post(`${path}/nudges`, { toId: ben.id }, { 'idempotency-key': 'once' });
  assert.deepEqual(await send(), await send());
  assert.equal((await inboxOf(ben)).length, 1);
});

const THERE_AND_BACK = {
  'its to-do is ticked and unticked': async ({ ben }, todo) => {
    for (const status of ['done', 'open']) await ben.patch(`/todos/${todo.id}`, { status });
  },
  'its to-do is handed on and back': async ({ ben, cy }, todo) => {
    for (const { id } of [cy, ben]) await ben.patch(`/todos/${todo.id}`, { assigneeId: id });
  },
  'its sender leaves and joins again': async ({ ana, path, room }) => {
    await ana.post(`${path}/leave`);
    await ana.post('/rooms/join', { code: room.inviteCode });
  },
};
const waitingOf = async ({ ben, path }) =>
  waitingFor(ben.id, await ben.get('/me/nudges'), await ben.get(`${path}/snapshot`));

for (const [story, play] of Object.entries(THERE_AND_BACK)) {
  test(`a nudge stays cleared when ${story}`, async () => {
    const team = await startTeam(server);
    const todo = await team.addTodo('Slides');
    await team.nudge({ todoId: todo.id });
    assert.equal((await waitingOf(team)).length, 1);
    await play(team, todo);
    assert.deepEqual([await waitingOf(team), await inboxOf(team.ben)], [[], []]);
  });
}

test('undoing a hand-over puts the nudge back', async () => {
  const team = await startTeam(server);
  const { cy, path } = team;
  const todo = await team.addTodo('Slides');
  await team.nudge({ todoId: todo.id });
  const before = await cy.get(`${path}/snapshot`);
  await cy.patch(`/todos/${todo.id}`, { assigneeId: cy.id });
  await cy.post(`${path}/undo`, undoBetween(before, await cy.get(`${path}/snapshot`)));
  assert.equal((await waitingOf(team)).length, 1);
});
