// Who may see an image, and who may attach one.
import { mediaKeyOf } from '../../../core/media.js';
import { invalid } from '../../../core/refusal.js';
import { avatarOwner, roomsShowing, showInRoom } from './queries.js';

const unavailable = (field) => invalid({ [field]: 'This photo is not available. Add it again.' });

/** The image's row, if this user may see it. */
export function findVisibleMedia(db, key, userId) {
  const ownRooms = db
    .selectFrom('people')
    .select('people.roomId')
    .where('people.id', '=', userId)
    .where('people.leftAt', 'is', null);
  const isOwnUpload = (eb) =>
    eb('uploaderId', '=', userId).and(
      eb.or([eb.not(eb.exists(roomsShowing)), eb.exists(avatarOwner)]),
    );
  const isInOwnRoom = (eb) => eb.exists(roomsShowing(eb).where('roomMedia.roomId', 'in', ownRooms));
  const isTeammatesAvatar = (eb) =>
    eb.exists(
      avatarOwner(eb)
        .innerJoin('people as teammate', 'teammate.id', 'users.id')
        .where('teammate.roomId', 'in', ownRooms)
        .where('teammate.leftAt', 'is', null),
    );
  return db
    .selectFrom('media')
    .select('fileName')
    .where('key', '=', key)
    .where((eb) => eb.or([isOwnUpload(eb), isInOwnRoom(eb), isTeammatesAvatar(eb)]))
    .executeTakeFirst();
}

// The lock keeps the clean-up from deleting an image while it is being attached.
function lockMedia(tx, keys) {
  const query = tx.db.selectFrom('media').select('key').where('key', 'in', keys).orderBy('key');
  return tx.locking(query);
}

export async function requireOwnUpload(tx, key, userId, field) {
  const own = await lockMedia(tx, [key]).where('uploaderId', '=', userId).executeTakeFirst();
  if (!own) throw unavailable(field);
}

/** The images that a to-do or a link shows. */
export function keysShownBy({ photoKeys, imageUrl }) {
  return photoKeys ?? [mediaKeyOf(imageUrl)].filter(Boolean);
}

function addedKeys([stored, record]) {
  const known = stored ? keysShownBy(stored) : [];
  return keysShownBy(record).filter((key) => !known.includes(key));
}

/** Lets a change attach only the actor's own uploads, and images that the room has already. */
export async function attachToRoom(tx, { state, replaced, actorId = null }) {
  const keys = [...new Set([...replaced.todos, ...replaced.resources].flatMap(addedKeys))];
  if (keys.length === 0) return;
  const roomId = state.room.id;
  const isInRoom = (eb) => eb.exists(roomsShowing(eb).where('roomMedia.roomId', '=', roomId));
  const allowed = await lockMedia(tx, keys)
    .where((eb) => eb('uploaderId', '=', actorId).or(isInRoom(eb)))
    .execute();
  if (allowed.length < keys.length) throw unavailable('photoKeys');
  await showInRoom(tx, roomId, keys);
}
