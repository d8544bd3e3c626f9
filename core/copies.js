// An Everyone to-do is one copy for each member, linked by groupId.
import { gather, pick } from './lists.js';
import { memoizeByObject } from './memoize.js';
import { byId } from './roomState.js';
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

export const copiesByGroup = memoizeByObject((todos) =>
  gather(
    todos.filter(({ groupId }) => groupId),
    ({ groupId }) => groupId,
  ),
);

export const copiesIn = (todos, groupId) => (groupId && copiesByGroup(todos).get(groupId)) || NONE;

export const withCopies = (todo, { todos }) =>
  todo.groupId ? copiesIn(todos, todo.groupId) : [todo];

/** The same for all copies of an Everyone to-do, which people see as one. */
export const groupKeyOf = ({ id, groupId }) => groupId ?? id;

/** The same for an id, which stands for itself if `todos` lacks it. */
export const groupKeyIn = (todos, id) => byId(todos).get(id)?.groupId ?? id;

export const countAsSeen = (todos) => new Set(todos.map(groupKeyOf)).size;

/** A finished copy stays its holder's after they leave. */
export const copyOf = (userId, copies) =>
  copies.find((copy) => (copy.assigneeId ?? copy.creditedTo) === userId);

export const sharedFieldsOf = (todo) => pick(todo, SHARED_FIELDS);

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
