import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNDO_STEPS, undoBetween } from '../../../../core/writes/undoSteps.js';
import { serverForTests } from '../../../testing/serverForTests.js';

const server = await serverForTests();

async function bensTodo() {
  const { path, people } = await server.team('Ana', 'Ben', 'Cy');
  const [ana, ben, cy] = people;
  const { id } = await ben.post(`${path}/todos`, { title: 'Read', assigneeId: ben.id });
  const todoPath = `/todos/${id}`;
  const snapshot = () => ana.get(`${path}/snapshot`);
  const send = (body) => ana.request('POST', `${path}/undo`, body);
  /** Ana's edit. What it returns undoes it. */
  async function edit(body) {
    const before = await snapshot();
    await ana.patch(todoPath, body);
    const undo = undoBetween(before, await snapshot());
    return () => send(undo);
  }
  const todos = async () => (await snapshot()).todos.map(({ updatedAt: _, ...todo }) => todo);
  return { path, ana, ben, cy, id, todoPath, edit, send, todos };
}

test('a to-do taken and given back is exactly as before, and nobody is notified', async () => {
  const { path, ana, ben, todoPath, edit, todos } = await bensTodo();
  await ben.patch(todoPath, { needsHelp: true, started: true });
  const before = await todos();
  const undo = await edit({ assigneeId: ana.id });
  assert.equal((await undo()).status, 200);
  assert.deepEqual(await todos(), before);
  assert.deepEqual(await ben.get('/me/notifications'), []);
  const [line] = await ben.get(`${path}/history`);
  assert.deepEqual([line.actorId, line.to, line.cause], [ana.id, ben.id, 'undo']);
});

test('an untick that is undone keeps the tick’s time, and the feed tells of it once', async () => {
  const { path, ben, todoPath, edit, todos } = await bensTodo();
  await ben.patch(todoPath, { status: 'done', doneAt: '2020-01-01T00:00:00Z' });
  const before = [await todos(), await ben.get(`${path}/activity`)];
  await (
    await edit({ status: 'open' })
  )();
  assert.deepEqual([await todos(), await ben.get(`${path}/activity`)], before);
});

test('a date that a teammate moved again stays, and the answer says so', async () => {
  const { ben, todoPath, edit, todos } = await bensTodo();
  const undo = await edit({ dueDate: '2027-04-01' });
  await ben.patch(todoPath, { dueDate: '2027-04-09' });
  const { status, body } = await undo();
  assert.deepEqual([status, body.code], [409, 'changed_since']);
  assert.equal((await todos())[0].dueDate, '2027-04-09');
});

test('the second to take a to-do is told, as is one who takes what has been finished', async () => {
  const { ana, ben, cy, todoPath } = await bensTodo();
  const take = async (person, ifHeldBy) => {
    const answer = await person.request('PATCH', todoPath, { assigneeId: person.id, ifHeldBy });
    return [answer.status, answer.body.message];
  };
  assert.deepEqual(await take(cy, ben.id), [200, undefined]);
  assert.deepEqual(await take(ana, ben.id), [409, 'Cy has this one now.']);
  await cy.patch(todoPath, { status: 'done' });
  assert.deepEqual(await take(ana, cy.id), [409, 'Cy has just finished this one.']);
});

test('a step that would break a to-do’s rules changes nothing', async () => {
  const { ana, id, send, todos } = await bensTodo();
  const before = await todos();
  const steps = [
    { id, left: {}, was: { status: 'open', assigneeId: randomUUID() } },
    { id, left: {}, was: { status: 'done', assigneeId: ana.id } },
    { id, left: {}, was: { status: 'open', groupId: randomUUID() } },
    { id: randomUUID(), was: { status: 'open' }, model: { id } },
    { id: randomUUID() },
  ];
  for (const step of steps) assert.equal((await send({ todos: [step] })).status, 409);
  assert.equal((await send({ todos: [{ id, left: {}, was: { title: '' } }] })).status, 400);
  assert.deepEqual(await todos(), before);
});

test('the largest Undo fits in one request', async () => {
  const { path, ana, ben, cy, send, todos } = await bensTodo();
  const batch = { todos: Array(200).fill({ title: 'Task', assigneeId: ben.id }) };
  for (let n = 0; n < UNDO_STEPS; n += 200) await ben.post(`${path}/todos/batch`, batch);
  const [before, held] = [await ana.get(`${path}/snapshot`), await todos()];
  const assignments = held.slice(1).map(({ id }) => ({ id, from: ben.id, to: cy.id }));
  await ana.post(`${path}/todos/assign`, { assignments });
  assert.equal((await send(undoBetween(before, await ana.get(`${path}/snapshot`)))).status, 200);
  assert.deepEqual(await todos(), held);
  assert.deepEqual(await cy.get('/me/notifications'), []);
});
