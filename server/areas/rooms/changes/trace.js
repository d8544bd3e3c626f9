// Each row carries the revision that last changed it, and a removed row leaves its id.
import { Refusal } from '../../../../core/refusal.js';
import { COLLECTIONS } from '../../../../core/roomState.js';
import { compileOnce } from '../../../platform/db/compileOnce.js';
import { insertRows } from '../../../platform/db/insertRows.js';

// More than a full room holds.
const MOST_REMOVALS = 10_000;

// Kept with the cached room, so that a write has no index on `changedIn` to keep up, and catching
// up reads nothing unless something was removed. No JSON and no row shows a symbol.
const CHANGED_IN = Symbol('changedIn');
const traces = new WeakMap();
const NEW_TRACE = { tracedFrom: 0, lastRemoval: 0 };

export function noteChanged(record, revision) {
  record[CHANGED_IN] = revision;
  return record;
}

/** `trace` is { tracedFrom, lastRemoval }, both revisions. */
export function noteTrace(room, trace) {
  traces.set(room, trace);
  return room;
}

export function traceChange(before, { revision, room, put, remove }) {
  for (const records of Object.values(put)) records.forEach((each) => noteChanged(each, revision));
  const trace = before.room ? traces.get(before.room) : NEW_TRACE;
  const removes = Object.values(remove).some((ids) => ids.length > 0);
  noteTrace(room, removes ? { ...trace, lastRemoval: revision } : trace);
}

export function saveRemovals(db, { id: roomId, revision }, collection, ids) {
  const rows = ids.map((id) => ({ roomId, revision, collection, id }));
  return insertRows(db, 'removals', rows);
}

/** For a query on rooms. */
export const selectLastRemoval = (eb) =>
  eb
    .selectFrom('removals')
    .select((removal) => removal.fn.max('removals.revision').as('revision'))
    .whereRef('removals.roomId', '=', 'rooms.id')
    .as('lastRemoval');

const readRemovals = compileOnce((db, { roomId, since, revision, limit }) =>
  db
    .selectFrom('removals')
    .select(['collection', 'id'])
    .where('roomId', '=', roomId)
    .where('revision', '>', since)
    .where('revision', '<=', revision)
    .limit(limit),
);

const untraced = () =>
  new Refusal(410, 'changes_unknown', 'What changed since then is not known. Fetch the snapshot.');

/** One change that takes the room from revision `since` to `state`. */
export async function changesSince(db, state, since) {
  const { id: roomId, revision } = state.room;
  const { tracedFrom, lastRemoval } = traces.get(state.room);
  if (since < tracedFrom || since > revision) throw untraced();
  const span = { roomId, since, revision, limit: MOST_REMOVALS + 1 };
  const removals = since < lastRemoval ? await readRemovals(db, span) : [];
  if (removals.length > MOST_REMOVALS) throw untraced();

  const change = { roomId, revision, room: state.room, put: {}, remove: {} };
  for (const name of COLLECTIONS) {
    const changed = state[name].filter((record) => record[CHANGED_IN] > since);
    const removed = removals.filter(({ collection }) => collection === name);
    if (changed.length > 0) change.put[name] = changed;
    if (removed.length > 0) change.remove[name] = [...new Set(removed.map(({ id }) => id))];
  }
  return change;
}
