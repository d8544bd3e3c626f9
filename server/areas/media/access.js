// Who may see an image, and who may attach one.
import { invalid } from '../../../core/refusal.js';
import { selectOwnRooms } from '../rooms/queries.js';
import { avatarOwner, lockMedia, roomsShowing } from './queries.js';

const unavailable = (field) => invalid({ [field]: 'This photo is not available. Add it again.' });

/** The image's row, if this user may see it. */
export function findVisibleMedia(db, key, userId) {
  const ownRooms = selectOwnRooms(db, userId);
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
    .select(['fileName', 'uploaderId'])
    .where('key', '=', key)
    .where((eb) => eb.or([isOwnUpload(eb), isInOwnRoom(eb), isTeammatesAvatar(eb)]))
    .executeTakeFirst();
}

export async function requireOwnUpload(tx, key, userId, field) {
  const own = await lockMedia(tx, [key]).where('uploaderId', '=', userId).executeTakeFirst();
  if (!own) throw unavailable(field);
}

/** A change may attach only the actor's own uploads, and images that the room has already. */
export async function requireAttachable(tx, keys, roomId, actorId = null, field = 'photoKeys') {
  const isInRoom = (eb) => eb.exists(roomsShowing(eb).where('roomMedia.roomId', '=', roomId));
  const allowed = await lockMedia(tx, keys)
    .where((eb) => eb('uploaderId', '=', actorId).or(isInRoom(eb)))
    .execute();
  if (allowed.length < keys.length) throw unavailable(field);
}
