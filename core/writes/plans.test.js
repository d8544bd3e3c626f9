import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { EVERYONE } from '../schemas/todo.js';

const march = () => testRoom({ startDate: '2027-03-01', endDate: '2027-03-31' });

test('a size reaches every copy, and Started only my own', () => {
  const room = march();
  const [id] = room.add(1, { assigneeId: EVERYONE, size: 'small' });
  room.edit('Ann', id, { size: 'large', started: true });
  assert.deepEqual(
    room.state.todos.map(({ size, startedAt }) => `${size} ${Boolean(startedAt)}`),
    ['large true', 'large false'],
  );
});

test('starting takes a to-do that nobody has, keeps its first time, and is not handed on', () => {
  const room = march();
  const [id] = room.add(1);
  room.edit('Ben', id, { started: true });
  const { assigneeId, startedAt } = room.state.todos[0];
  room.at('2027-03-02T12:00').edit('Ben', id, { started: true });
  assert.deepEqual([assigneeId, room.state.todos[0].startedAt], ['Ben', startedAt]);
  room.edit('Ben', id, { assigneeId: 'Ann' });
  assert.equal(room.state.todos[0].startedAt, null);
});

test('a deadline with no to-dos yet still becomes a category', () => {
  const room = march();
  const categories = [{ name: 'Talk', dueDate: '2027-03-20' }];
  room.write('Ann', 'todo.createMany', undefined, { todos: [], categories });
  const { name, dueDate } = room.state.categories.at(-1);
  assert.deepEqual([{ name, dueDate }], categories);
});

test('a batch gives deadlines to its categories, but moves none', () => {
  const room = march();
  room.write('Ann', 'category.create', 'draft', { name: 'Draft', dueDate: '2027-03-10' });
  room.write('Ann', 'category.create', 'talk', { name: 'Talk' });
  const names = ['uncategorised', 'draft', 'TALK', 'Poster'];
  room.write('Ann', 'todo.createMany', undefined, {
    todos: names.map((category) => ({ title: 'Work', category })),
    categories: names.map((name) => ({ name, dueDate: '2027-03-20' })),
  });
  assert.deepEqual(
    room.state.categories.map(({ dueDate }) => dueDate),
    [null, '2027-03-10', '2027-03-20', '2027-03-20'],
  );
});
