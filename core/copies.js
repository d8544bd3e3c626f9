// An Everyone to-do is one copy for each member, linked by groupId.
import { memoizeByObject } from './memoize.js';
import { EVERYONE } from './schemas/todo.js';

/** The same in every copy. All else is its holder's own. */
export const SHARED_FIELDS = ['title', 'categoryId', 'dueDate', 'size'];

/** A to-do on which nobody has worked. */
export const NO_WORK = {
  memo: '',
  photoKeys: [],
  status: 'open',
  startedAt: null,
  doneAt: null,
  doneBy: null,
  creditedTo: null,
  needsHelp: false,
};

const NONE = [];

export const copiesByGroup = memoizeByObject((todos) => {
  const groups = new Map();
  for (const todo of todos) {
    if (groups.has(todo.groupId)) groups.get(todo.groupId).push(todo);
    else if (todo.groupId) groups.set(todo.groupId, [todo]);
  }
  return groups;
});

export const copiesIn = (todos, groupId) => (groupId && copiesByGroup(todos).get(groupId)) || NONE;

/** A finished copy stays its holder's after they leave. */
export const copyOf = (userId, copies) =>
  copies.find((copy) => (copy.assigneeId ?? copy.creditedTo) === userId);

export const sharedFieldsOf = (todo) =>
  Object.fromEntries(SHARED_FIELDS.map((field) => [field, todo[field] ?? null]));

/** Who a to-do is for: a person's id, EVERYONE or null. */
export const assigneeOf = (todo) => (todo.groupId ? EVERYONE : todo.assigneeId);

/** Whether deleting `copy` in favour of `kept` would lose someone's tick, words or photos. */
export function holdsOwnWork(copy, kept = NO_WORK) {
  return (
    copy.status === 'done' ||
    !kept.memo.includes(copy.memo) ||
    copy.photoKeys.some((key) => !kept.photoKeys.includes(key))
  );
}
