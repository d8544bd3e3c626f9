// Keeps the roomMedia table true to what each room's records show.
import { mediaKeyOf } from '../../../core/media.js';
import { batchesOf } from '../../platform/db/batches.js';
import { requireAttachable } from './access.js';
import { removeImageFiles } from './files.js';
import { isUnused, lockMedia, showInRoom } from './queries.js';

const KEYS_SHOWN = {
  todos: (todo) => todo.photoKeys,
  resources: (link) => [mediaKeyOf(link.imageUrl)].filter(Boolean),
};

const without = (keys, others) => keys.filter((key) => !others.includes(key));

/** The photos of routines' days are read from their table, as a state holds only the latest. */
export async function keysShownIn(db, state) {
  const ofDays = await db
    .selectFrom('storedNotes')
    .select('photoKey')
    .where('roomId', '=', state.room.id)
    .where('photoKey', 'is not', null)
    .execute();
  return new Set([
    ...Object.entries(KEYS_SHOWN).flatMap(([name, keysOf]) => state[name].flatMap(keysOf)),
    ...ofDays.map(({ photoKey }) => photoKey),
  ]);
}

/** The keys that a change gives to any record, and those that it takes from any. */
function compareKeys({ replaced, removed }) {
  const added = new Set();
  const dropped = new Set();
  for (const [name, keysOf] of Object.entries(KEYS_SHOWN)) {
    for (const pair of [...replaced[name], ...removed[name]]) {
      const [had, has] = [pair[0], pair[1]].map((record) => (record ? keysOf(record) : []));
      without(has, had).forEach((key) => added.add(key));
      without(had, has).forEach((key) => dropped.add(key));
    }
  }
  return { added: [...added], dropped: [...dropped] };
}

/** Deletes the images that `matches` picks, and their files after the commit. */
export async function deleteImages(settings, tx, matches) {
  const rows = await tx.db.deleteFrom('media').where(matches).returning('fileName').execute();
  tx.afterCommit(async () => {
    // A file that stays has no row, so nobody can fetch it and the clean-up will find it.
    for (const { fileName } of rows) await removeImageFiles(settings, fileName).catch(() => {});
  });
}

/** Attaches the `added` images, and deletes at once those `dropped` that nothing shows any more. */
export async function changeRoomImages(settings, tx, changed, { added, field, ...taken }) {
  const roomId = changed.state.room.id;
  const shown = taken.dropped.length > 0 && (await keysShownIn(tx.db, changed.state));
  const dropped = taken.dropped.filter((key) => !shown.has(key));
  for (const keys of batchesOf([...added, ...dropped].sort())) await lockMedia(tx, keys).execute();
  for (const keys of batchesOf(added)) {
    await requireAttachable(tx, keys, roomId, changed.actorId, field);
    await showInRoom(tx, roomId, keys);
  }
  for (const keys of batchesOf(dropped)) {
    const removal = tx.db.deleteFrom('roomMedia').where('roomId', '=', roomId);
    await removal.where('key', 'in', keys).execute();
    await deleteImages(settings, tx, (eb) => eb('key', 'in', keys).and(isUnused(eb)));
  }
}

/** Runs inside every change to a room. */
export const followRoomImages = (settings) => (tx, changed) =>
  changeRoomImages(settings, tx, changed, compareKeys(changed));
