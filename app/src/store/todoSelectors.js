import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../../core/memoize.js';
import { isDone } from '../../../core/progress/todoFacts.js';
import { selectRoomTodos } from './progressSelectors.js';
import { selectCategories } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

const NONE = [];

function groupBy(todos, field) {
  const groups = new Map();
  for (const todo of todos) {
    const key = todo[field];
    if (groups.has(key)) groups.get(key).push(todo);
    else if (key) groups.set(key, [todo]);
  }
  return groups;
}

const copiesByGroup = memoizeByObject((todos) => groupBy(todos, 'groupId'));

/** Every member's copy of an Everyone to-do. */
export const selectCopies = (state, groupId) =>
  copiesByGroup(selectRoomTodos(state)).get(groupId) ?? NONE;

/** An Everyone to-do is listed once, in its first place: as my copy, or else as an open one. */
const selectListedTodos = createSelector([selectRoomTodos, selectUserId], (todos, myId) => {
  const groups = copiesByGroup(todos);
  const standIn = (copies) =>
    copies.find(({ assigneeId }) => assigneeId === myId) ??
    copies.find((copy) => !isDone(copy)) ??
    copies[0];
  return todos
    .filter((todo) => !todo.groupId || groups.get(todo.groupId)[0] === todo)
    .map((todo) => (todo.groupId ? standIn(groups.get(todo.groupId)) : todo));
});

const selectTodosByCategory = createSelector([selectListedTodos], (todos) =>
  groupBy(todos, 'categoryId'),
);

export const selectTodosIn = (state, categoryId) =>
  selectTodosByCategory(state).get(categoryId) ?? NONE;

export const selectHasTodos = (state) => selectRoomTodos(state).length > 0;

/** One id for each unfinished Everyone to-do that I have no copy of, as after joining late. */
export const selectOfferedTodoIds = createSelector(
  [selectListedTodos, selectUserId],
  (todos, myId) =>
    todos
      .filter((todo) => todo.groupId && todo.assigneeId !== myId && !isDone(todo))
      .map(({ id }) => id),
);

const MATCHES = {
  all: () => true,
  mine: (todo, myId) => todo.assigneeId === myId,
  unassigned: (todo) => !todo.assigneeId,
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
  ],
  (categories, todosByCategory, myId, filter, foldedIds) => {
    const keys = [];
    for (const { id } of categories) {
      const todos = (todosByCategory.get(id) ?? NONE).filter((todo) => MATCHES[filter](todo, myId));
      if (todos.length === 0 && filter !== 'all') continue;
      keys.push(HEAD + id);
      if (foldedIds.includes(id)) continue;
      for (const todo of todos) keys.push(todo.id);
      keys.push(FOOT + id);
    }
    return keys;
  },
);
