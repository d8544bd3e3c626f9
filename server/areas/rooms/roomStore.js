import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { sumOf } from '../../../core/lists.js';
import { notFound } from '../../../core/refusal.js';
import { addedLength, textLength } from '../../../core/roomSize.js';
import { applyChange, byId, COLLECTIONS, isMember } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { insertRows } from '../../platform/db/insertRows.js';
import { createFairQueue } from '../../platform/work/fairQueue.js';
import { changeSize } from './changeSize.js';
import { traceChange } from './changes/trace.js';
import { describeChange, stampEntries } from './feed/entries.js';
import { roomChannel } from './feed/channel.js';
import { loadRoom } from './loadRoom.js';
import { saveChange } from './saveChange.js';

const CACHED_RECORDS = 100_000;
// This much text takes about as much memory as a record without any.
const TEXT_PER_RECORD = 500;
// A larger change is streamed as its revision alone. Devices then fetch it, in parts and in turn.
const LARGEST_STREAMED = 3e6;

const countRecords = (state) => 1 + sumOf(COLLECTIONS, (name) => state[name].length);

// A room that outweighs the whole cache is still kept, alone.
const weigh = (state, length) =>
  Math.min(CACHED_RECORDS, countRecords(state) + Math.floor(length / TEXT_PER_RECORD));

const selectStamp = (db, { roomId }) =>
  db.selectFrom('rooms').select('stamp').where('id', '=', roomId);
const readStamp = compileOnce(selectStamp);

function requireMember(state, userId, noun) {
  if (!state || !isMember(state, userId)) throw notFound(noun);
  return state;
}

/**
 * A change's records beside the stored ones. For each collection, `replaced` has [stored or
 * undefined, new] for all that it puts, and `removed` has [stored].
 */
function compareWithStored(before, put, remove) {
  const replaced = {};
  const removed = {};
  for (const name of COLLECTIONS) {
    const stored = (id) => byId(before[name]).get(id);
    replaced[name] = (put[name] ?? []).map((record) => [stored(record.id), record]);
    removed[name] = (remove[name] ?? []).map((id) => [stored(id)]);
  }
  const leaving = replaced.people.filter(([stored, { leftAt }]) => leftAt && !stored?.leftAt);
  return { replaced, removed, leaverIds: leaving.map(([, { id }]) => id) };
}

/** `stamps` let other servers apply the change to their cache. */
function publish(tx, change, { activities, leaverIds, stamps }) {
  const { roomId, revision } = change;
  const channel = roomChannel(roomId);
  for (const owner of leaverIds) tx.publish({ close: { owner, channel } });
  const entries = activities.map((entry) => ['activity', entry]);
  if (changeSize(change) > LARGEST_STREAMED) {
    tx.publish({ channel, events: [['change', { roomId, revision }], ...entries] });
  } else tx.publish({ channel, events: [['change', change], ...entries], stamps });
}

/**
 * Reads and changes room states. They are cached under the random stamp that each change leaves on
 * the room's row, so neither a rollback nor another server can make the cache answer wrongly.
 */
export function createRoomStore(database) {
  const states = new LRUCache({ maxSize: CACHED_RECORDS });
  // For each state, its { stamp, length }.
  const facts = new WeakMap();
  const loads = createFairQueue({ running: { most: 4, mostEach: 1 }, waiting: { most: 10_000 } });
  const loading = new Map();
  const listeners = [];
  const lockStamp = compileOnce((db, values) => database.locking(selectStamp(db, values)));

  function remember({ stamp, state, length = textLength(state) }) {
    states.set(stamp, state, { size: weigh(state, length) });
    facts.set(state, { stamp, length });
    return state;
  }

  function rememberChanged(before, change, stamp) {
    traceChange(before, change);
    const length = (facts.get(before)?.length ?? 0) + addedLength(before, change);
    return remember({ stamp, state: applyChange(before, change), length });
  }

  // Another server's change is applied to the very state that it was made from, if that is here.
  // Otherwise the next request finds a stamp that is not cached, and loads the room.
  database.onRelayed?.(({ stamps, events }) => {
    const before = stamps && !states.has(stamps.after) && states.peek(stamps.before);
    if (!before) return;
    const [[, change]] = events;
    rememberChanged(before, change, stamps.after);
    states.delete(stamps.before);
  });

  async function stateAt(stampRows, load) {
    const [row] = await stampRows;
    return row && (states.get(row.stamp) ?? remember(await load(row.stamp)));
  }

  // Where a snapshot would hold everyone up, the room is first read without one, with pauses.
  async function loadInSteps(roomId) {
    if (database.isOneAtATime) {
      const loaded = await loadRoom(database.db, roomId, nextTurn);
      const [row] = await readStamp(database.db, { roomId });
      if (row?.stamp === loaded.stamp) return loaded;
    }
    return database.snapshot((db) => loadRoom(db, roomId));
  }

  // Readers who arrive together share one load, or each would hold its own copy of the room.
  function loadOnce(roomId, stamp, asker) {
    if (!loading.has(stamp)) {
      const load = loads.run(asker, () => loadInSteps(roomId));
      loading.set(
        stamp,
        load.finally(() => loading.delete(stamp)),
      );
    }
    return loading.get(stamp);
  }

  /**
   * The committed state, for anyone; undefined for an unknown room. Not inside a transaction.
   * Each `asker` loads one room at a time.
   */
  const find = (roomId, asker = roomId) =>
    stateAt(readStamp(database.db, { roomId }), (stamp) => loadOnce(roomId, stamp, asker));

  /** The same inside a transaction, which then holds the room until it ends. */
  const lock = (tx, roomId, asker) =>
    stateAt(lockStamp(tx.db, { roomId }), () => {
      tx.stepAside(() => find(roomId, asker));
      return loadRoom(tx.db, roomId);
    });

  /** Stores a change to a locked room with its feed entries, and publishes both after the commit. */
  async function commit(tx, before, decided, { actorId, entries = [] } = {}) {
    const { room = before.room, put = {}, remove = {}, cause } = decided;
    const { replaced, removed, leaverIds } = compareWithStored(before, put, remove);
    const activities = stampEntries(
      [...describeChange(before, replaced, cause), ...entries],
      room,
      actorId,
      tx.now,
    );
    const revision = room.revision + 1;
    const lastActivityAt = activities.at(-1)?.createdAt ?? room.lastActivityAt;
    const change = {
      roomId: room.id,
      revision,
      room: { ...room, revision, lastActivityAt },
      put,
      remove,
    };
    const stamps = { before: facts.get(before)?.stamp, after: randomUUID() };
    await saveChange(tx.db, { before, change, replaced, stamp: stamps.after });
    await insertRows(tx.db, 'activities', activities);
    const state = rememberChanged(before, change, stamps.after);
    tx.afterCommit(() => states.delete(stamps.before));

    publish(tx, change, { activities, leaverIds, stamps });
    const event = { before, state, change, replaced, removed, leaverIds, actorId, cause };
    for (const listener of listeners) await listener(tx, event);
    return { state, change };
  }

  return {
    find,
    lock,
    commit,
    versionOf: (state) => ({ revision: state.room.revision, stamp: facts.get(state).stamp }),
    // Finding a room and being allowed into it are one step.
    read: async (roomId, userId, noun = 'room') =>
      requireMember(await find(roomId, userId), userId, noun),
    enter: async (tx, roomId, userId, noun = 'room') =>
      requireMember(await lock(tx, roomId, userId), userId, noun),
    /** Runs inside the transaction of every change, and may refuse it by throwing. */
    onChange: (listener) => listeners.push(listener),
  };
}
