import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../../testing/serverForTests.js';
import { uploadPicture } from '../../media/testImages.js';

const server = await serverForTests();

async function roomWith(fields, by = () => ({})) {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  await ana.post(`${path}/todos`, { title: 'Seat the guests', ...fields, ...(await by(ana)) });
  const list = () => ben.get(`${path}/todos`);
  const todos = ['Count them', 'Draw the tables'].map((title) => ({
    title,
    assigneeId: fields.assigneeId,
  }));
  return {
    ben,
    whole: await list(),
    async replace({ id }) {
      await ben.post(`${path}/todos/batch`, { todos, replaces: id });
      return list();
    },
  };
}

test('steps replace their to-do, and the first keeps its memo and a teammate’s photo', async () => {
  const { ben, whole, replace } = await roomWith({ memo: 'Round tables' }, async (ana) => ({
    photoKeys: [await uploadPicture(ana)],
  }));
  const steps = await replace(whole[0]);
  assert.deepEqual(
    steps.map(({ title, memo, photoKeys }) => [title, memo, photoKeys]),
    [
      ['Count them', 'Round tables', whole[0].photoKeys],
      ['Draw the tables', '', []],
    ],
  );
  assert.equal((await ben.request('GET', `/media/${steps[0].photoKeys[0]}`)).status, 200);
});

test('every copy of an Everyone to-do is replaced', async () => {
  const { whole, replace } = await roomWith({ assigneeId: 'everyone', memo: 'Round tables' });
  const steps = await replace(whole[0]);
  assert.deepEqual(
    steps.map(({ memo }) => memo),
    ['Round tables', 'Round tables', '', ''],
  );
});

test('a to-do stays if someone ticked it or wrote on their own copy meanwhile', async () => {
  for (const edit of [{ status: 'done' }, { memo: 'My own list' }]) {
    const { ben, whole, replace } = await roomWith({ assigneeId: 'everyone' });
    await ben.patch(`/todos/${whole[1].id}`, edit);
    assert.equal((await replace(whole[0])).length, 6);
  }
});

test('steps are still added when their to-do has gone', async () => {
  const { ben, whole, replace } = await roomWith({});
  await ben.request('DELETE', `/todos/${whole[0].id}`);
  assert.equal((await replace(whole[0])).length, 2);
});
