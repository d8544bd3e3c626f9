// A room state is { room, ...COLLECTIONS }: immutable arrays of records in creation order.
// A change is { room?, put?: { todos: [records] }, remove?: { todos: [ids] } }.
import { memoizeByObject } from './memoize.js';

export const COLLECTIONS = [
  'people',
  'categories',
  'todos',
  'events',
  'folders',
  'resources',
  'routines',
  'routineLogs',
  'routineNotes',
];
export const FORMER_MEMBER = 'Former member';

export const NO_ROOM = { room: null, ...Object.fromEntries(COLLECTIONS.map((name) => [name, []])) };

// For an array of records, a Map from id to position. Arrays with the same ids share one.
const knownPositions = new WeakMap();

function positionsIn(records) {
  if (!knownPositions.has(records)) {
    const positions = new Map();
    records.forEach((record, position) => positions.set(record.id, position));
    knownPositions.set(records, positions);
  }
  return knownPositions.get(records);
}

/** Looks records up, with a Map's `get` and `has`. */
export const byId = memoizeByObject((records) => {
  const positions = positionsIn(records);
  return { get: (id) => records[positions.get(id)], has: (id) => positions.has(id) };
});

const withoutLeavers = memoizeByObject((people) => people.filter((person) => !person.leftAt));

export function membersOf(state) {
  return withoutLeavers(state.people);
}

export function isMember(state, userId) {
  return membersOf(state).some((member) => member.id === userId);
}

export function nameOf(state, userId) {
  return byId(state.people).get(userId)?.displayName ?? FORMER_MEMBER;
}

/** In the order shown, with "Uncategorised" last. */
export const sortCategories = memoizeByObject((categories) =>
  [...categories].sort((a, b) => a.isDefault - b.isDefault || a.order - b.order),
);

function applyToCollection(records, put = [], removedIds = []) {
  const removed = new Set(removedIds);
  const kept = removed.size > 0 ? records.filter(({ id }) => !removed.has(id)) : records;
  const before = positionsIn(kept);
  const positions = put.every(({ id }) => before.has(id)) ? before : new Map(before);
  const next = kept.slice();
  for (const record of put) {
    if (!positions.has(record.id)) positions.set(record.id, next.length);
    next[positions.get(record.id)] = record;
  }
  knownPositions.set(next, positions);
  return next;
}

/** Untouched collections and records keep their identity, so caches and rows can rely on it. */
export function applyChange(state, { room = state.room, put = {}, remove = {} }) {
  const next = { ...state, room };
  for (const name of COLLECTIONS) {
    if (put[name]?.length || remove[name]?.length) {
      next[name] = applyToCollection(state[name], put[name], remove[name]);
    }
  }
  return next;
}
