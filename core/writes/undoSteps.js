// An Undo is derived from a room before and after a write. Each of its steps names a record, how
// the write `left` it, and how it `was`. A step without `was` removes; one without `left` re-adds.
import { copiesIn, groupKeyIn, NO_WORK, SHARED_FIELDS } from '../copies.js';
import { pick } from '../lists.js';
import { creditedTo, isDone } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { routineStepBetween } from './undoRoutines.js';

export const UNDO_STEPS = 1000;

/** Whose a to-do is and how far they are. These come back together or not at all. */
export const HOLDING = { assigneeId: null, groupId: null, status: 'open', needsHelp: false };
// The server stamps times by its own clock, so these are restored but never compared.
export const STAMPS = ['assignedAt', 'startedAt', 'doneAt', 'doneBy', 'creditedTo'];

const ORIGIN = ['source', 'createdAt', 'createdBy'];
const CATEGORY_FIELDS = ['dueDate'];
const ROOM_FIELDS = ['startDate', 'endDate'];

const holdingOf = (todo) => ({
  ...pick(todo, Object.keys(HOLDING)),
  started: Boolean(todo.startedAt),
});
const heldAs = (todo) => ({
  ...holdingOf(todo),
  ...pick(todo, STAMPS),
  creditedTo: isDone(todo) ? creditedTo(todo) : null,
});

const differing = (a, b, fields) =>
  fields.filter((field) => (a[field] ?? null) !== (b[field] ?? null));

/** Whether a record, or the lack of one, is as one side of a step says. */
export function isAs(record, side) {
  if (!record || !side) return !record && !side;
  const compared = Object.keys(side).filter((field) => !STAMPS.includes(field));
  const seen = { ...record, started: Boolean(record.startedAt) };
  return differing(seen, side, compared).length === 0;
}

function plainStep(was, left, fields) {
  const changed = differing(was, left, fields);
  return changed.length > 0 && { id: was.id, left: pick(left, changed), was: pick(was, changed) };
}

function editStep(was, left) {
  const step = plainStep(was, left, SHARED_FIELDS);
  if (isAs(left, holdingOf(was))) return step;
  return {
    id: was.id,
    left: { ...step.left, ...holdingOf(left) },
    was: { ...step.was, ...heldAs(was) },
  };
}

const describedAlike = (a, b) => a.memo === b.memo && a.photoKeys.join() === b.photoKeys.join();

/** A copy is dropped only when it holds nothing of its own, so a kept one can stand as its model. */
function droppedCopyStep(copy, before, after) {
  const kept = copiesIn(before.todos, copy.groupId).flatMap(({ id }) => after.get(id) ?? []);
  if (kept.length === 0) return null;
  const alike = !describedAlike(copy, NO_WORK) && kept.find((todo) => describedAlike(copy, todo));
  return {
    id: copy.id,
    was: { ...heldAs(copy), createdAt: copy.createdAt },
    model: { id: (alike || kept[0]).id, withDescription: Boolean(alike) },
  };
}

/** A to-do that gave way to steps, of which the `first` has its memo and photos. */
const replacedStep = (todo, first) => ({
  id: todo.id,
  was: { ...heldAs(todo), ...pick(todo, [...SHARED_FIELDS, ...ORIGIN]) },
  model: { id: first.id, withDescription: describedAlike(todo, first) },
});

export const isReplacedStep = ({ left, was }) => !left && Boolean(was?.title);

function todoSteps(before, after) {
  if (before.todos === after.todos) return [];
  const [stored, current] = [byId(before.todos), byId(after.todos)];
  const put = after.todos.filter((todo) => todo !== stored.get(todo.id));
  const dropped = before.todos.filter(({ id }) => !current.has(id));
  const firstAdded = put.find(({ id }) => !stored.has(id));
  return [
    ...put.map((todo) =>
      stored.has(todo.id)
        ? editStep(stored.get(todo.id), todo)
        : { id: todo.id, left: { ...pick(todo, SHARED_FIELDS), ...holdingOf(todo) } },
    ),
    ...dropped.map(
      (todo) =>
        droppedCopyStep(todo, before, current) ?? (firstAdded && replacedStep(todo, firstAdded)),
    ),
  ].filter(Boolean);
}

/**
 * The body of the 'room.undo' write that takes `after` back to `before`, or null if there is nothing
 * to take back or too much. It holds no memo or photo, and a deleted to-do only if steps replaced it.
 */
export function undoBetween(before, after) {
  const todos = todoSteps(before, after);
  const current = byId(after.categories);
  const categories = before.categories
    .map((was) => plainStep(was, current.get(was.id) ?? was, CATEGORY_FIELDS))
    .filter(Boolean);
  const room = plainStep(before.room, after.room, ROOM_FIELDS);
  if (todos.length > UNDO_STEPS) return null;
  if (!room && todos.length + categories.length === 0) return routineStepBetween(before, after);
  return { todos, categories, ...(room && { room }) };
}

/** How many to-dos and dates of an Undo are not as its `side` ('left' or 'was') says. */
export function countUnlike(state, { todos = [], categories = [], room }, side) {
  const keysIn = (records, steps) =>
    steps
      .filter((step) => !isAs(byId(records).get(step.id), step[side]))
      .map(({ id, was, left }) => was?.groupId ?? left?.groupId ?? groupKeyIn(records, id));
  const keys = [
    ...keysIn(state.todos, todos),
    ...keysIn(state.categories, categories),
    ...keysIn([state.room], room ? [{ ...room, id: state.room.id }] : []),
  ];
  return new Set(keys).size;
}
