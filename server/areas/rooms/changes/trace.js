// Each row carries the revision that last changed it, and a removed row leaves its id.
import { Refusal } from '../../../../core/refusal.js';
import { COLLECTIONS } from '../../../../core/roomState.js';
import { compileOnce } from '../../../platform/db/compileOnce.js';
import { insertRows } from '../../../platform/db/insertRows.js';

// More than a full room holds.
const MOST_REMOVALS = 10_000;

// Kept beside the cached records, so that a write has no index on `changedIn` to keep up.
const revisions = new WeakMap();

export function noteChanged(record, revision) {
  revisions.set(record, revision);
  return record;
}

export function noteRemoved(db, { id: roomId, revision }, collection, ids) {
  const rows = ids.map((id) => ({ roomId, revision, collection, id }));
  return insertRows(db, 'removals', rows);
}

const readStart = compileOnce((db, { roomId }) =>
  db.selectFrom('rooms').select('tracedFrom').where('id', '=', roomId),
);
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
  const [{ tracedFrom }] = await readStart(db, { roomId });
  if (since < tracedFrom || since > revision) throw untraced();
  const removals = await readRemovals(db, { roomId, since, revision, limit: MOST_REMOVALS + 1 });
  if (removals.length > MOST_REMOVALS) throw untraced();

  const change = { roomId, revision, room: state.room, put: {}, remove: {} };
  for (const name of COLLECTIONS) {
    const changed = state[name].filter((record) => revisions.get(record) > since);
    const removed = removals.filter(({ collection }) => collection === name);
    if (changed.length > 0) change.put[name] = changed;
    if (removed.length > 0) change.remove[name] = [...new Set(removed.map(({ id }) => id))];
  }
  return change;
}
