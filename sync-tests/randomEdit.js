import { addDays } from '../core/dates.js';
import { membersOf } from '../core/roomState.js';

/** [type, target] for something that a member looking at `state` might do. */
export function randomEdit(state, { pick, word }) {
  const todo = pick(state.todos);
  const someone = () => pick([null, 'everyone', ...membersOf(state).map(({ id }) => id)]);
  const categoryId = pick(state.categories).id;
  const date = addDays(state.room.startDate, pick([0, 3, 9, 30]));
  const editTodo = (body) => ['todo.update', { id: todo.id, body }];

  const always = [
    ['todo.create', { body: { title: word, categoryId, assigneeId: someone() } }],
    [
      'todo.createMany',
      { body: { todos: [{ title: word, category: pick(['A', 'B']) }, { title: word }] } },
    ],
    ['category.create', { body: { name: word } }],
    ['category.remove', { id: categoryId }],
    ['event.create', { body: { title: word, date, allDay: true } }],
    ['room.update', { body: pick([{ name: word }, { endDate: date }]) }],
    ['member.setAway', { body: { awayUntil: pick([null, date]) } }],
    ['me.update', { body: { displayName: word } }],
  ];
  if (!todo) return pick(always);
  return pick([
    ...always,
    editTodo({ status: 'done' }),
    editTodo({ status: 'open' }),
    editTodo({ title: word, dueDate: date }),
    editTodo({ memo: word, baseMemo: todo.memo }),
    editTodo({ assigneeId: someone() }),
    editTodo({ assigneeId: todo.assigneeId, ungroup: true }),
    editTodo({ categoryId }),
    [
      'todo.assignMany',
      { body: { assignments: [{ id: todo.id, from: todo.assigneeId, to: null }] } },
    ],
    ['todo.remove', { id: todo.id }],
  ]);
}
