import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { EVERYONE } from '../schemas/todo.js';

const march = (...members) => testRoom({ startDate: '2027-03-01', endDate: '2027-03-31', members });
const WORK = { memo: 'Notes', addPhotoKeys: ['photo'] };

/** Such as "Ann copy done:Ann Notes photo". */
const described = (room) =>
  room.state.todos.map(({ assigneeId, groupId, creditedTo, memo, photoKeys }) =>
    [
      assigneeId ?? 'nobody',
      groupId && 'copy',
      creditedTo && `done:${creditedTo}`,
      memo,
      ...photoKeys,
    ]
      .filter(Boolean)
      .join(' '),
  );

test('work ticked for someone stays theirs while they are gone, and comes back with them', () => {
  const room = march('Ann', 'Cy');
  room.tick('Ann', ...room.add(3, { assigneeId: 'Cy' }).slice(1));
  room.write('Cy', 'room.leave');
  assert.deepEqual(described(room), ['nobody', 'nobody done:Cy', 'nobody done:Cy']);
  room.join('Cy');
  assert.deepEqual(described(room), ['nobody', 'Cy done:Cy', 'Cy done:Cy']);
});

test('unticking gives back only a to-do that the tick took', () => {
  const room = march('Ann', 'Ben');
  const ids = [...room.add(1), ...room.add(1, { assigneeId: 'Ben' })];
  room.tick('Ben', ...ids);
  ids.forEach((id) => room.edit('Ann', id, { status: 'open' }));
  assert.deepEqual(described(room), ['nobody', 'Ben']);
});

test('a joiner’s copy is empty, whether given or taken', () => {
  const room = march('Ben');
  const [coming] = room.add(1, { assigneeId: EVERYONE });
  const [past] = room.add(1, { assigneeId: EVERYONE, dueDate: '2027-03-02' });
  for (const id of [coming, past]) room.edit('Ben', id, WORK);
  room.at('2027-03-10T12:00').join('Cy');
  room.write('Cy', 'todo.takeCopy', 'taken', { todoId: past });
  assert.deepEqual(described(room).slice(2), ['Cy copy', 'Cy copy']);
});

test('a joiner is given what is still to come, and nothing that would make them behind', () => {
  const room = march('Ann');
  room.write('Ann', 'category.create', 'early', { name: 'Early', dueDate: '2027-03-05' });
  const add = (title, fields) => room.add(1, { assigneeId: EVERYONE, title, ...fields });
  add('undated, open');
  add('overdue', { dueDate: '2027-03-05' });
  add('past its deadline', { categoryId: 'early' });
  room.tick('Ann', ...add('undated, finished'), ...add('due later', { dueDate: '2027-03-20' }));
  room.at('2027-03-10T12:00').join('Ben');
  assert.deepEqual(
    room.state.todos.filter((todo) => todo.assigneeId === 'Ben').map(({ title }) => title),
    ['undated, open', 'due later'],
  );
});

test('ticking a to-do that I have no copy of ticks a new copy of my own', () => {
  const room = march('Ann');
  const [id] = room.add(1, { assigneeId: EVERYONE });
  room.edit('Ann', id, { ...WORK, status: 'done' });
  room.join('Ben');
  room.tick('Ben', id);
  assert.deepEqual(described(room), ['Ann copy done:Ann Notes photo', 'Ben copy done:Ben']);
  room.edit('Ben', id, { status: 'open' });
  assert.deepEqual(described(room), ['Ann copy done:Ann Notes photo', 'Ben copy']);
});

test('work sent while a to-do is given to everyone is its author’s, in either order', () => {
  const share = (room, id) => room.edit('Ann', id, { assigneeId: EVERYONE });
  const work = (room, id) => room.edit('Ben', id, { ...WORK, baseMemo: '', status: 'done' });
  for (const steps of [
    [share, work],
    [work, share],
  ]) {
    const room = march('Ann', 'Ben');
    const [id] = room.add(1);
    steps.forEach((step) => step(room, id));
    assert.deepEqual(described(room).sort(), ['Ann copy', 'Ben copy done:Ben Notes photo']);
  }
});

test('a leaver’s open copy goes unless it holds their own words, and a finished one stays linked', () => {
  const room = march('Ann', 'Cy');
  const [, finished, written] = room.add(3, { assigneeId: EVERYONE, memo: 'Task' });
  room.tick('Cy', finished);
  room.edit('Cy', written, WORK);
  room.write('Cy', 'room.leave');
  assert.deepEqual(
    described(room).filter((words) => !words.startsWith('Ann')),
    ['nobody copy done:Cy Task', 'nobody Notes photo'],
  );
});

test('giving an Everyone to-do to one person hands over nobody’s work', () => {
  for (const hasCopy of [true, false]) {
    for (const ungroup of [true, false]) {
      const room = hasCopy ? march('Ann', 'Ben') : march('Ann');
      const [id] = room.add(1, { assigneeId: EVERYONE });
      room.edit('Ann', id, { ...WORK, status: 'done' });
      if (!hasCopy) room.join('Ben');
      room.edit('Ann', id, { assigneeId: 'Ben', ungroup });
      assert.deepEqual(described(room), ['Ann done:Ann Notes photo', 'Ben']);
    }
  }
});

test('an Everyone to-do that nobody has worked on becomes one row, with its description', () => {
  const room = march('Ann', 'Ben', 'Cy');
  const [id] = room.add(1, { assigneeId: EVERYONE, memo: 'Task' });
  room.edit('Ben', id, { assigneeId: null });
  assert.deepEqual(described(room), ['nobody Task']);
});

test('handing over many leaves alone a to-do that was given to everyone meanwhile', () => {
  const room = march('Ann', 'Ben');
  const [id] = room.add(1, { assigneeId: EVERYONE });
  room.write('Ben', 'todo.assignMany', undefined, {
    assignments: [{ id, from: 'Ann', to: 'Ben' }],
  });
  assert.deepEqual(described(room), ['Ann copy', 'Ben copy']);
});
