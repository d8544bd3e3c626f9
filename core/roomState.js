// A room state is { room, ...COLLECTIONS }: immutable arrays of records in creation order.
// A change is { room?, put?: { todos: [records] }, remove?: { todos: [ids] } }.
import { memoizeByObject } from './memoize.js';

export const COLLECTIONS = ['people', 'categories', 'todos', 'events', 'folders', 'resources'];
export const FORMER_MEMBER = 'Former member';

export const NO_ROOM = { room: null, ...Object.fromEntries(COLLECTIONS.map((name) => [name, []])) };

/** A Map from id to record. */
export const byId = memoizeByObject((records) => {
  const index = new Map();
  for (const record of records) index.set(record.id, record);
  return index;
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
  const unplaced = new Map(put.map((record) => [record.id, record]));
  const removed = new Set(removedIds);
  const kept = removed.size > 0 ? records.filter(({ id }) => !removed.has(id)) : records;
  const replaced = kept.map((record) => {
    const replacement = unplaced.get(record.id);
    if (replacement) unplaced.delete(record.id);
    return replacement ?? record;
  });
  return replaced.concat([...unplaced.values()]);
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
