import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, DAY_MS } from '../../../core/dates.js';
import { promisedDays } from '../../../core/nudges/promises.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { inboxOf, startTeam } from './testTeam.js';

const server = await startTestServer();
after(() => server.close());
server.clock.set(Date.now());

const inDays = (days) => addDays(server.app.now().slice(0, 10), days);
const typesOf = async (person) => (await inboxOf(person)).map(({ type }) => type);

async function startPromise() {
  const team = await startTeam(server);
  const { ben, path } = team;
  const todo = await team.addTodo('Slides', { dueDate: inDays(5) });
  const nudge = await team.nudge({ todoId: todo.id });
  const reply = (body) =>
    ben.request('POST', `/nudges/${nudge.id}/reply`, { reply: 'on_it', ...body });
  return {
    ...team,
    todo,
    reply,
    promise: (await reply({ by: inDays(1) })).body,
    tick: (status, person = ben) => person.patch(`/todos/${todo.id}`, { status }),
    promised: async () => [
      ...promisedDays(
        ben.id,
        await ben.get('/me/nudges'),
        await ben.get(`${path}/snapshot`),
      ).values(),
    ],
  };
}

test('a promise has a day and a to-do, moves no date, and its keeping is told once', async () => {
  const { ana, path, todo, promise, tick, promised } = await startPromise();
  assert.deepEqual([promise.by, promise.promiseTodoId], [inDays(1), todo.id]);
  assert.deepEqual(await ana.get(`${path}/todos`), [todo]);
  assert.equal((await inboxOf(ana))[0].by, inDays(1));

  await tick('done');
  const [kept, ...more] = await inboxOf(ana);
  assert.deepEqual(
    [kept.type, kept.todoTitle, kept.isInTime, more],
    ['promise_kept', 'Slides', true, []],
  );
  assert.deepEqual(await promised(), []);
  await ana.post('/me/notifications/ack', { ids: [kept.id] });
  await tick('open');
  assert.deepEqual(await promised(), [inDays(1)]);
  await tick('done');
  assert.deepEqual(await inboxOf(ana), []);
});

test('an open promise outlasts weeks, and finishing late is not called keeping it', async () => {
  const { ana, promise, tick, promised } = await startPromise();
  server.clock.advance(20 * DAY_MS);
  assert.deepEqual(await promised(), [promise.by]);
  assert.equal((await ana.get('/me/nudges'))[0].by, promise.by);
  await tick('done');
  assert.equal((await inboxOf(ana))[0].isInTime, false);
});

test('without a to-do named, a promise is about the most pressing one', async () => {
  const { ben, addTodo, nudge } = await startTeam(server);
  await addTodo('Later');
  const soon = await addTodo('Soon', { dueDate: inDays(1) });
  const answer = { reply: 'on_it', by: inDays(0) };
  assert.equal(
    (await ben.post(`/nudges/${(await nudge()).id}/reply`, answer)).promiseTodoId,
    soon.id,
  );
});

test('a past day is refused, unless the reply was made by then and waited offline', async () => {
  const { reply, promised } = await startPromise();
  assert.deepEqual(Object.keys((await reply({ by: inDays(-3) })).body.fields), ['by']);
  assert.deepEqual(await promised(), [inDays(1)]);
  assert.equal((await reply({ by: inDays(-3), today: inDays(-4) })).body.by, inDays(-3));
});

const ENDINGS = {
  'another reply': ({ reply }) => reply({ reply: 'away', until: inDays(2), by: inDays(1) }),
  'a hand-over, even one that comes back': async ({ ben, cy, todo }) => {
    for (const { id } of [cy, ben]) await ben.patch(`/todos/${todo.id}`, { assigneeId: id });
  },
  'the sender leaving': ({ ana, path }) => ana.post(`${path}/leave`),
  'the sender’s account being deleted': ({ ana }) => ana.delete('/me'),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`a promise ends with ${ending}`, async () => {
    const team = await startPromise();
    await end(team);
    assert.deepEqual(await team.promised(), []);
  });
}

test('asking for help tells teammates who are there, and the asker hears who takes it', async () => {
  const { ana, ben, cy, path, addTodo } = await startTeam(server);
  const todo = await addTodo('Slides');
  await cy.patch(`${path}/me`, { awayUntil: inDays(3) });
  await ben.patch(`/todos/${todo.id}`, { needsHelp: true });
  await ben.patch(`/todos/${todo.id}`, { memo: 'Stuck' });
  assert.deepEqual(await Promise.all([ana, ben, cy].map(typesOf)), [['help'], [], []]);

  await ana.patch(`/todos/${todo.id}`, { assigneeId: ana.id });
  assert.deepEqual(await typesOf(ana), []);
  const told = (await inboxOf(ben)).map(({ type, holderName }) => [type, holderName]);
  assert.deepEqual(told, [['help_taken', 'Ana']]);
});

test('with Nudges off, neither promises nor help notify', async () => {
  const { ana, ben, cy, addTodo, tick } = await startPromise();
  for (const person of [ana, ben]) await person.patch('/me', { notifyPrefs: { nudge: false } });
  await tick('done');
  const todo = await addTodo('Map');
  await ben.patch(`/todos/${todo.id}`, { needsHelp: true });
  assert.deepEqual(await Promise.all([ana, cy].map(typesOf)), [[], ['help']]);
  await cy.patch(`/todos/${todo.id}`, { assigneeId: cy.id });
  assert.deepEqual(await typesOf(ben), []);
});
