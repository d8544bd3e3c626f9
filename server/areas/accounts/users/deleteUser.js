import { isMember } from '../../../../core/roomState.js';
import { leaveRoom } from '../../../../core/writes/membership.js';
import { revokeGrantsAfterCommit } from '../apple/grants.js';
import { endSessions } from '../auth/sessions.js';
import { deletePersonalMedia } from '../../media/cleanUp.js';
import { allRoomIds, lockRoomsOf } from '../../rooms/queries.js';
import { lockUser } from './queries.js';

/** Rooms that were left get a new revision too, so that devices drop the name they cached. */
async function vanishFromRoom(app, tx, roomId, actor) {
  const state = await app.rooms.lock(tx, roomId);
  const left = isMember(state, actor.id) ? leaveRoom({ state, actor, now: tx.now }) : {};
  const change = {
    ...left,
    put: { ...left.put, people: [] },
    remove: { ...left.remove, people: [actor.id] },
  };
  await app.rooms.commit(tx, state, change, { actorId: actor.id });
}

/** What the user wrote stays in their rooms, under an id that no longer has a name. */
export async function deleteUser(app, tx, userId) {
  const user = await lockUser(tx, userId);
  await endSessions(tx, userId);
  const roomIds = await allRoomIds(tx.db, userId);
  // All of them before the first change, which may lock images.
  await lockRoomsOf(tx, userId);
  for (const roomId of roomIds) await vanishFromRoom(app, tx, roomId, user);
  await revokeGrantsAfterCommit(app, tx, userId);
  await deletePersonalMedia(app.settings, tx, userId);
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
