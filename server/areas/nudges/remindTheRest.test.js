import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { retryAtOf } from '../../../core/nudges/rules.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { inboxOf, startTeam } from './testTeam.js';

const server = await startTestServer();
after(() => server.close());
server.clock.set(Date.now());

async function start() {
  const team = await startTeam(server);
  const { ana, ben, cy, path } = team;
  const remind = (body, headers) =>
    ana.request('POST', `${path}/nudges/batch`, { toIds: [ben.id, cy.id], ...body }, headers);
  return { ...team, remind };
}
const nudgesOf = async (person) => (await inboxOf(person)).filter(({ type }) => type === 'nudge');
const recipientsOf = ({ body }) => body.sent.map(({ toId }) => toId);

test('each gets a nudge about their own copy, and the limit leaves some out', async () => {
  const { ana, ben, cy, path, nudge, remind } = await start();
  const todo = await ana.post(`${path}/todos`, { title: 'Read', assigneeId: 'everyone' });
  const earlier = await nudge({ toId: cy.id });
  const send = () =>
    remind({ todoId: todo.id, message: 'Tonight?' }, { 'idempotency-key': 'once' });
  const { body } = await send();

  const bens = (await ana.get(`${path}/todos`)).find(({ assigneeId }) => assigneeId === ben.id);
  assert.deepEqual(
    body.sent.map(({ toId, todoId }) => [toId, todoId]),
    [[ben.id, bens.id]],
  );
  assert.deepEqual(body.waiting, [{ toId: cy.id, retryAt: retryAtOf(earlier) }]);
  assert.deepEqual((await send()).body, body);
  assert.deepEqual(
    (await nudgesOf(ben)).map(({ message }) => message),
    ['Tonight?'],
  );
  const entries = (await cy.get(`${path}/activity`)).filter(({ type }) => type === 'nudge');
  assert.deepEqual(
    entries.map(({ targetId }) => targetId),
    [ben.id, cy.id],
  );
});

test('whoever has finished or left meanwhile is passed over', async () => {
  const { ana, ben, cy, path, remind } = await start();
  const todo = await ana.post(`${path}/todos`, { title: 'Read', assigneeId: 'everyone' });
  await ben.patch(`/todos/${todo.id}`, { status: 'done' });
  await cy.post(`${path}/leave`);
  assert.deepEqual((await remind({ todoId: todo.id })).body, { sent: [], waiting: [] });
});

test('a routine’s reminder goes to those with the day open, and its tick clears it for good', async () => {
  const { ana, ben, cy, path, remind } = await start();
  const routine = await ana.post(`${path}/routines`, {
    title: 'Words',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
  });
  const mark = (person, state) =>
    person.post(`/routines/${routine.id}/days`, { date: server.app.now().slice(0, 10), state });
  await mark(cy, 'done');
  assert.deepEqual(recipientsOf(await remind({ routineId: routine.id })), [ben.id]);
  const stream = await ben.stream('/me/feed?cards=true');
  await stream.next('ready');
  assert.equal((await nudgesOf(ben))[0].routineTitle, 'Words');

  await mark(ben, 'done');
  await mark(ben, 'open');
  assert.ok((await stream.next('card')).clearedAt);
  stream.close();
  assert.deepEqual(await nudgesOf(ben), []);
});

test('a wrong list is refused whole, and simultaneous tries reach each person once', async () => {
  const { ana, ben, cy, remind } = await start();
  const stranger = await server.signUp('Dee');
  for (const toIds of [[], [ben.id, ana.id], [ben.id, stranger.id]]) {
    assert.deepEqual(Object.keys((await remind({ toIds })).body.fields), ['toIds']);
  }
  const tries = Array.from({ length: 5 }, () => remind({ toIds: [ben.id, cy.id, ben.id] }));
  assert.deepEqual((await Promise.all(tries)).flatMap(recipientsOf), [ben.id, cy.id]);
});
