import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../testing/serverForTests.js';
import { inboxOf, startTeam } from '../nudges/testTeam.js';

const server = await serverForTests();

async function start() {
  const team = await startTeam(server);
  const todo = await team.addTodo('Slides');
  const cheer = (person, body = { todoId: todo.id }) =>
    person.request('POST', `${team.path}/cheers`, body);
  const finish = () => team.ben.patch(`/todos/${todo.id}`, { status: 'done' });
  return { ...team, cheer, finish };
}
const cheersOf = (person) => person.get('/me/cheers');
const giversTo = async (person) => (await cheersOf(person)).map(({ fromId }) => fromId).sort();

test('a cheer is for a teammate’s finished work, counts once and notifies nobody', async () => {
  const { ana, ben, cy, cheer, finish } = await start();
  assert.equal((await cheer(ana)).status, 404);
  await finish();
  assert.deepEqual([(await cheer(ben)).status, (await cheer(ana, {})).status], [404, 400]);
  for (const person of [ana, ana, cy]) assert.equal((await cheer(person)).status, 201);
  assert.deepEqual(await giversTo(ben), [ana.id, cy.id].sort());
  assert.deepEqual([await giversTo(ana), await inboxOf(ben)], [[ana.id], []]);

  await cy.delete('/me');
  assert.deepEqual(await giversTo(ben), [ana.id]);
});

test('only its recipient marks a cheer as seen, or learns that it was', async () => {
  const { ana, ben, cheer, finish } = await start();
  await finish();
  const ids = (await cheer(ana)).body.map(({ id }) => id);
  await ana.post('/me/cheers/seen', { ids });
  assert.equal((await cheersOf(ben))[0].seenAt, null);
  await ben.post('/me/cheers/seen', { ids });
  await cheer(ana);
  assert.ok((await cheersOf(ben))[0].seenAt);
  assert.equal((await cheersOf(ana))[0].seenAt, null);
});

test('a routine’s day is cheered for those who did it', async () => {
  const { ana, ben, cy, path, cheer } = await start();
  const { id: routineId, startDate: date } = await ana.post(`${path}/routines`, {
    title: 'Words',
    timesPerWeek: 3,
  });
  await ben.post(`/routines/${routineId}/days`, { date, state: 'done' });
  const { body } = await cheer(ana, { routineId, date, toIds: [ana.id, ben.id, cy.id] });
  assert.deepEqual(
    body.map((each) => [each.toId, each.targetId, each.date]),
    [[ben.id, routineId, date]],
  );
});
