import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pushWords } from '../../../../core/nudges/nudgeWords.js';
import { undoBetween } from '../../../../core/writes/undoSteps.js';
import { serverForTests } from '../../../testing/serverForTests.js';

const server = await serverForTests();
const [FIRST, NEW] = ['2031-03-05', '2031-03-12'];

test('a re-plan is one feed entry and one notification each, and history keeps the dates', async () => {
  const { path, people } = await server.team('Ana', 'Ben', 'Cho', 'Dev');
  const [ana, ben, cho, dev] = people;
  const todos = await ana.post(`${path}/todos/batch`, {
    todos: [ana, ben, ben].map(({ id }) => ({ title: 'Read', assigneeId: id, dueDate: FIRST })),
  });
  const moves = [ana, ben, cho].map((taker, index) => {
    const { id, assigneeId } = todos[index];
    return { id, from: assigneeId, to: taker.id, fromDate: FIRST, toDate: NEW };
  });
  const before = await ana.get(`${path}/snapshot`);
  const [last] = await ana.get(`${path}/activity`);
  const headers = { 'idempotency-key': 'one-re-plan' };
  await ana.post(`${path}/replan`, { moves }, headers);
  await ana.post(`${path}/replan`, { moves }, headers);

  const entries = await ana.get(`${path}/activity?since=${last.createdAt}`);
  assert.deepEqual(
    entries.map(({ type, text }) => [type, text]),
    [['replanned', 're-planned 3 to-dos']],
  );
  const newsFor = async (person) =>
    (await person.get('/me/notifications'))
      .filter(({ revision }) => revision > before.room.revision)
      .map((push) => pushWords(push).text);
  assert.deepEqual(await Promise.all([ana, ben, cho, dev].map(newsFor)), [
    [],
    ['2 of your to-dos have a new date or owner'],
    ['“Read” has a new date or owner'],
    [],
  ]);
  const [line] = await ana.get(`${path}/history?todoId=${todos[1].id}`);
  assert.deepEqual([line.field, line.from, line.to, line.cause], ['dueDate', FIRST, NEW, 'replan']);
  assert.equal((await ben.request('POST', `${path}/replan`, { moves })).status, 409);

  await ana.post(`${path}/undo`, undoBetween(before, await ana.get(`${path}/snapshot`)));
  assert.deepEqual(await Promise.all([ben, cho].map(newsFor)), [[], []]);
});
