import { assigneeOf, copiesIn, copyOf, withCopies } from '../copies.js';
import { lastOfEach } from '../lists.js';
import { conflict } from '../refusal.js';
import { byId } from '../roomState.js';
import { id, record } from '../schemas/fields.js';
import {
  assignmentsSchema,
  deadlineList,
  newTodoList,
  newTodoSchema,
  todoEditSchema,
} from '../schemas/todo.js';
import { createTodos } from './createTodos.js';
import { editTodo } from './editTodo.js';
import { emptyCopyFor } from './everyone.js';
import { collectionWrites, findRecord, requireUnusedId } from './records.js';
import { createOrReplace } from './replaceTodo.js';
import { assign } from './todoRecord.js';

const NOUN = 'to-do';

// A to-do that was finished, deleted, handed on or given to everyone meanwhile is left alone.
function assignMany(context) {
  const current = byId(context.state.todos);
  const moves = lastOfEach(context.body.assignments, ({ id }) => id);
  const todos = [...moves.values()].flatMap(({ id, from, to }) => {
    const todo = current.get(id);
    return todo?.status === 'open' && assigneeOf(todo) === from ? assign(todo, to, context) : [];
  });
  return { put: { todos } };
}

function takeCopy(context) {
  const { state, id, body, actor } = context;
  requireUnusedId(state.todos, id);
  const todo = findRecord(state.todos, body.todoId, NOUN);
  if (!todo.groupId) throw conflict('not_for_everyone', 'This to-do is no longer for everyone.');
  if (copyOf(actor.id, copiesIn(state.todos, todo.groupId))) {
    throw conflict('has_copy', 'You already have your copy of this to-do.');
  }
  return { put: { todos: [emptyCopyFor(actor.id, todo, id, context)] } };
}

export const todoWrites = {
  ...collectionWrites({
    type: 'todo',
    noun: NOUN,
    collection: 'todos',
    createSchema: newTodoSchema,
    updateSchema: todoEditSchema,
    create: (context) => createTodos([{ ...context.body, id: context.id }], context),
    update: editTodo,
    remove: (todo, { state }) => ({
      remove: { todos: withCopies(todo, state).map(({ id }) => id) },
    }),
  }),
  'todo.createMany': {
    method: 'POST',
    path: '/rooms/:roomId/todos/batch',
    summary: 'Add many to-dos, with their categories and deadlines',
    collection: 'todos',
    schema: record({ todos: newTodoList.required(), categories: deadlineList, replaces: id() }),
    creates: true,
    many: true,
    apply: createOrReplace,
  },
  'todo.assignMany': {
    method: 'POST',
    path: '/rooms/:roomId/todos/assign',
    summary: 'Hand over to-dos that have not changed hands meanwhile',
    collection: 'todos',
    schema: assignmentsSchema,
    many: true,
    apply: assignMany,
  },
  'todo.takeCopy': {
    method: 'POST',
    path: '/rooms/:roomId/todos/copies',
    summary: 'Take an empty copy of an Everyone to-do',
    collection: 'todos',
    schema: record({ id: id(), todoId: id().required() }),
    creates: true,
    apply: takeCopy,
  },
};
