import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, dateOf, HOUR_MS } from '../../../core/dates.js';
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

test('the words and the reply reach only the two', async () => {
  const { ana, ben, cy, path, nudge } = await startTeam(server);
  const stream = await cy.stream(`${path}/feed`);
  const cards = await cy.stream('/me/feed?cards=true');
  await Promise.all([stream.next('ready'), cards.next('ready')]);
  const sent = await nudge({ message: 'secret words' });
  assert.equal((await reply(cy, sent, { reply: 'on_it' })).status, 404);
  assert.equal((await reply(ana, sent, { reply: 'on_it' })).status, 404);
  assert.equal((await cy.request('POST', `/nudges/${sent.id}/dismiss`)).status, 404);
  await reply(ben, sent, { reply: 'on_it' });

  const seen = [await stream.next('change'), await stream.next('activity')];
  seen.push(await stream.next('change'), await cy.get('/me/nudges'), await inboxOf(cy));
  seen.push(await cy.get(`${path}/snapshot`), await cy.get(`${path}/activity`));
  seen.push(await cards.next('card'));
  stream.close();
  cards.close();
  assert.doesNotMatch(JSON.stringify(seen), /secret|on_it/);
  assert.equal((await cy.get('/me/nudges'))[0].toId, ben.id);
  assert.deepEqual(await inboxOf(ben), []);
  assert.equal((await inboxOf(ana))[0].reply, 'on_it');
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
  assert.deepEqual(
    (await inboxOf(ana)).map(({ todoTitle }) => todoTitle),
    ['Later'],
  );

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
