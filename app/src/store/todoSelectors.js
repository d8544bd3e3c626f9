import { createSelector } from '@reduxjs/toolkit';
import { copiesIn, copyOf, NO_WORK } from '../../../core/copies.js';
import { gather } from '../../../core/lists.js';
import { memoizeByObject, memoizeLatest } from '../../../core/memoize.js';
import { soonestFirst } from '../../../core/progress/dueDay.js';
import { isDone, ownerOf } from '../../../core/progress/todoFacts.js';
import { EVERYONE } from '../../../core/schemas/todo.js';
import { selectRoomTodos } from './progressSelectors.js';
import { selectCategories, selectMembers, selectRecord, selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

const NONE = [];

/** Every member's copy of an Everyone to-do. */
export const selectCopies = (state, groupId) => copiesIn(selectRoomTodos(state), groupId);

/** The ids of the members, and of anyone who finished their copy before leaving. */
export function selectEveryoneIn(state, groupId) {
  const memberIds = selectMembers(state).map(({ id }) => id);
  return [...new Set([...memberIds, ...selectCopies(state, groupId).map(ownerOf)])];
}

// Stands in where I have no copy. Under a teammate's id, since a write to any copy goes on my own.
const asOffer = memoizeByObject((copy) => ({
  ...copy,
  ...NO_WORK,
  assigneeId: EVERYONE,
  isOffer: true,
}));

const myCopy = (copies, myId) => copyOf(myId, copies) ?? asOffer(copies[0]);

/** The to-do with this id. Of an Everyone to-do it is my own copy, or an empty one that `isOffer`. */
export function selectTodoAsMine(state, id) {
  const todo = selectRecord(state, 'todos', id);
  return todo?.groupId ? myCopy(selectCopies(state, todo.groupId), selectUserId(state)) : todo;
}

/** An Everyone to-do is listed once, in its first place. */
const selectListedTodos = createSelector([selectRoomTodos, selectUserId], (todos, myId) =>
  todos
    .filter((todo) => !todo.groupId || copiesIn(todos, todo.groupId)[0] === todo)
    .map((todo) => (todo.groupId ? myCopy(copiesIn(todos, todo.groupId), myId) : todo)),
);

const selectTodosByCategory = createSelector([selectListedTodos], (todos) =>
  gather(todos, ({ categoryId }) => categoryId),
);

export const selectTodosIn = (state, categoryId) =>
  selectTodosByCategory(state).get(categoryId) ?? NONE;

export const selectHasTodos = (state) => selectRoomTodos(state).length > 0;

/** One id for each unfinished Everyone to-do that I have no copy of, as after joining late. */
export const selectOfferedTodoIds = createSelector(
  [selectListedTodos, selectRoomTodos],
  (listed, todos) =>
    listed
      .filter(({ isOffer, groupId }) => isOffer && !copiesIn(todos, groupId).every(isDone))
      .map(({ id }) => id),
);

/** A Map from each to-do to its rank: open ones first, soonest due first. Copies share a place. */
export const selectPlaces = createSelector([selectRoomState, selectListedTodos], (room, listed) => {
  const byDue = soonestFirst(room, listed);
  const places = new Map();
  [...byDue.filter((todo) => !isDone(todo)), ...byDue.filter(isDone)].forEach(
    ({ id, groupId }, place) => places.set(id, place).set(groupId ?? id, place),
  );
  return places;
});

/** What was added after the places were settled comes last, by the field that it was typed in. */
function idsInPlaces(todos, places) {
  const placeOf = ({ id, groupId }) => places.get(id) ?? places.get(groupId) ?? places.size;
  return todos
    .map((todo) => ({ id: todo.id, place: placeOf(todo) }))
    .sort((a, b) => a.place - b.place)
    .map(({ id }) => id);
}

// A tick sorts its own category again, and no other.
const forPlaces = memoizeLatest();

const MATCHES = {
  all: () => true,
  mine: (todo, myId) => todo.assigneeId === myId,
  unassigned: (todo) => !ownerOf(todo),
  done: isDone,
};

export const HEAD = 'head:';
export const FOOT = 'foot:';

/**
 * The list as plain strings: for each category its HEAD, its to-dos' ids and its FOOT. A tick leaves
 * them all equal, so a shallow comparison spares the list a redraw.
 */
export const selectListKeys = createSelector(
  [
    selectCategories,
    selectTodosByCategory,
    selectUserId,
    (_, filter) => filter,
    (_, __, foldedIds) => foldedIds,
    (_, __, ___, places) => places,
  ],
  (categories, todosByCategory, myId, filter, foldedIds, places) => {
    const keys = [];
    for (const { id } of categories) {
      const todos = (todosByCategory.get(id) ?? NONE).filter((todo) => MATCHES[filter](todo, myId));
      if (todos.length === 0 && filter !== 'all') continue;
      keys.push(HEAD + id);
      if (foldedIds.includes(id)) continue;
      keys.push(...forPlaces(places, id, todos, () => idsInPlaces(todos, places)), FOOT + id);
    }
    return keys;
  },
);
