import { isMember } from '../../../../core/roomState.js';
import { leaveRoom } from '../../../../core/writes/membership.js';
import { revokeGrantsAfterCommit } from '../apple/grants.js';
import { endSessions } from '../auth/sessions.js';
import { deletePersonalMedia } from '../../media/cleanUp.js';
import { removeImageFiles } from '../../media/files.js';
import { allRoomIds } from '../../rooms/queries.js';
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
  for (const roomId of roomIds) await vanishFromRoom(app, tx, roomId, user);
  await revokeGrantsAfterCommit(app, tx, userId);
  for (const fileName of await deletePersonalMedia(tx, userId)) {
    // A file that stays has no row, so nobody can fetch it and the clean-up will find it.
    tx.afterCommit(() => removeImageFiles(app.settings, fileName).catch(() => {}));
  }
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
