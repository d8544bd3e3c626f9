import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { EVERYONE } from '../schemas/todo.js';
import { countUnlike, UNDO_STEPS, undoBetween } from './undoSteps.js';

const sixWeeks = (...members) =>
  testRoom({ startDate: '2027-03-01', endDate: '2027-04-11', members });
const STAYS = { code: 'changed_since' };

/** Does something as Ann, and returns what undoes it. */
function undoable(room, type, id, body) {
  const before = room.state;
  room.write('Ann', type, id, body);
  const steps = undoBetween(before, room.state);
  return Object.assign(() => room.write('Ann', 'room.undo', undefined, steps), { steps });
}
const edit = (room, id, body) => undoable(room, 'todo.update', id, body);
const each = (room, field) => room.state.todos.map((todo) => todo[field]);

test('someone who is behind is as far behind after their work is taken and given back', () => {
  const room = sixWeeks('Ann', 'Ben');
  const ids = room.add(4, { assigneeId: 'Ben' });
  room.edit('Ben', ids[0], { needsHelp: true });
  const before = room.at('2027-03-22T12:00').line('Ben');
  assert.equal(before.behindBy, 2);
  for (const id of ids) edit(room, id, { assigneeId: 'Ann' })();
  assert.deepEqual(room.line('Ben'), before);
  assert.deepEqual(each(room, 'needsHelp'), [true, false, false, false]);
});

test('of many, those that were finished, handed on or deleted since are left and counted', () => {
  const room = sixWeeks('Ann', 'Ben', 'Cy');
  const ids = room.add(4);
  const assignments = ids.map((id) => ({ id, from: null, to: 'Ben' }));
  const undo = undoable(room, 'todo.assignMany', undefined, { assignments });
  room.tick('Ben', ids[0]);
  room.edit('Ben', ids[1], { assigneeId: 'Cy' });
  room.edit('Ben', ids[2], { title: 'Renamed' });
  room.write('Ben', 'todo.remove', ids[3]);
  undo();
  assert.deepEqual(each(room, 'assigneeId'), ['Ben', 'Cy', null]);
  assert.equal(room.state.todos[2].title, 'Renamed');
  assert.equal(countUnlike(room.state, undo.steps, 'was'), 3);
});

test('nothing goes back to someone who has left', () => {
  const room = sixWeeks('Ann', 'Ben');
  const undo = edit(room, room.add(1, { assigneeId: 'Ben' })[0], { assigneeId: 'Ann' });
  room.write('Ben', 'room.leave');
  assert.throws(undo, STAYS);
});

test('a date goes back on the copy of someone who has joined since', () => {
  const room = sixWeeks('Ann');
  const undo = edit(room, room.add(1, { assigneeId: EVERYONE })[0], { dueDate: '2027-04-01' });
  room.join('Ben');
  undo();
  assert.deepEqual(each(room, 'dueDate'), [null, null]);
});

test('a to-do stays everyone’s once someone has joined it or worked on their copy', () => {
  const since = [
    (room) => room.join('Cy'),
    (room, id) => room.tick('Ben', id),
    (room, id) => room.edit('Ben', id, { memo: 'Mine' }),
  ];
  for (const act of since) {
    const room = sixWeeks('Ann', 'Ben');
    const [id] = room.add(1);
    const undo = edit(room, id, { assigneeId: EVERYONE });
    act(room, id);
    assert.throws(undo, STAYS);
  }
});

test('copies come back with the task’s description, and without anyone else’s words', () => {
  for (const [memo, expected] of [
    ['Task', 'Task'],
    ['Task, and my notes', ''],
  ]) {
    const room = sixWeeks('Ann', 'Ben');
    const [id] = room.add(1, { assigneeId: EVERYONE, memo: 'Task' });
    room.edit('Ann', id, { memo });
    edit(room, id, { assigneeId: 'Ann', ungroup: true })();
    assert.deepEqual(each(room, 'memo'), [memo, expected]);
  }
});

function replaceWithSteps(room, replaces, assigneeId) {
  const todos = ['Sketch', 'Paint'].map((title) => ({ title, assigneeId, source: 'ai' }));
  return undoable(room, 'todo.createMany', undefined, { todos, replaces });
}

test('a to-do that steps replaced comes back whole, and the steps go', () => {
  const asStored = (room) => room.state.todos.map((todo) => ({ ...todo, updatedAt: null }));
  for (const assigneeId of [null, 'Ben', EVERYONE]) {
    const room = sixWeeks('Ann', 'Ben');
    const fields = { memo: 'A1', photoKeys: ['photo'], size: 'large', dueDate: '2027-03-20' };
    const categoryId = room.addCategory('Fair');
    room.write('Ben', 'todo.create', 'poster', {
      title: 'Poster',
      assigneeId,
      categoryId,
      ...fields,
    });
    if (assigneeId) room.edit('Ben', 'poster', { needsHelp: true });
    const before = asStored(room);
    const undo = replaceWithSteps(room.at('2027-03-10T12:00'), 'poster', assigneeId);
    assert.equal(each(room, 'title').includes('Poster'), false);
    undo();
    assert.deepEqual(asStored(room), before);
  }
});

test('steps all stay in place of their to-do once any of them has been worked on', () => {
  const since = [
    (room, [first]) => room.tick('Ben', first),
    (room, [, second]) => room.tick('Ben', second),
    (room, [, second]) => room.edit('Ben', second, { memo: 'Oils' }),
    (room, [first]) => room.write('Ben', 'todo.remove', first),
  ];
  for (const act of since) {
    const room = sixWeeks('Ann', 'Ben');
    const undo = replaceWithSteps(room, room.add(1, { memo: 'A1' })[0], 'Ben');
    act(room, each(room, 'id'));
    assert.throws(undo, STAYS);
  }
});

test('deleting has no Undo, nor has a write that changed nothing or too much', () => {
  const room = sixWeeks('Ann');
  const [id] = room.add(1);
  assert.equal(edit(room, id, { dueDate: null }).steps, null);
  assert.equal(undoable(room, 'todo.remove', id).steps, null);
  const todos = Array(UNDO_STEPS + 1).fill({ title: 'Task' });
  assert.equal(undoable(room, 'todo.createMany', undefined, { todos }).steps, null);
});
