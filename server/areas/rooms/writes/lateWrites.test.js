// Writes that were made before a teammate's change, and arrive after it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';
import { tablesHolding } from '../../../testing/tablesHolding.js';

const server = await serverForTests();

test('a member who expected to leave others behind does not archive the room', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  await ben.post(`${path}/leave`, { unlessLast: true });
  const { status, body } = await ana.request('POST', `${path}/leave`, { unlessLast: true });
  assert.deepEqual([status, body.code], [409, 'last_member']);
  assert.equal((await ana.get(path)).archived, false);
});

test('a note is not overwritten by someone who has not seen it', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const trip = { title: 'Trip', date: '2027-04-09', allDay: true, note: 'Bring:' };
  const { id } = await ana.post(`${path}/events`, trip);
  const edit = (person, body) => person.request('PATCH', `/events/${id}`, body);
  const first = await edit(ana, { note: 'Bring: jars', baseNote: 'Bring:' });
  const second = await edit(ben, { note: 'Bring: nets', baseNote: 'Bring:' });
  assert.deepEqual([second.status, second.body.code], [409, 'note_changed']);
  assert.deepEqual(await ana.get(`${path}/events`), [first.body]);
  assert.equal((await edit(ben, { note: 'Bring: jars', baseNote: 'Bring:' })).status, 200);
  assert.equal((await edit(ben, { title: 'Outing', baseNote: 'Bring:' })).body.note, 'Bring: jars');
});

test('a to-do outlives the category and the assignee that it was made for', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const [uncategorised] = await ana.get(`${path}/categories`);
  const { id: categoryId } = await ana.post(`${path}/categories`, { name: 'Trip' });
  await ben.delete(`/categories/${categoryId}`);
  await ben.post(`${path}/leave`);

  const fields = { title: 'Pack', categoryId, assigneeId: ben.id };
  const added = await ana.post(`${path}/todos`, fields);
  const [pasted] = await ana.post(`${path}/todos/batch`, { todos: [fields] });
  const moved = await ana.patch(`/todos/${added.id}`, { categoryId });
  for (const todo of [added, pasted, moved]) {
    assert.deepEqual([todo.categoryId, todo.assigneeId], [uncategorised.id, null]);
  }
});

test('a deleted event’s note is in no table, and a late edit does not bring it back', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const headers = { 'idempotency-key': 'once' };
  const trip = { title: 'Trip', date: '2027-04-09', allDay: true, note: 'Door code 4711' };
  const { id } = await ana.post(`${path}/events`, trip, headers);
  const edit = { note: 'Door code 4712', baseNote: trip.note };
  await ana.patch(`/events/${id}`, edit, headers);
  await ben.delete(`/events/${id}`);
  assert.equal((await ben.request('PATCH', `/events/${id}`, edit, headers)).status, 404);
  assert.deepEqual(await tablesHolding(server, 'Door code'), []);
});
