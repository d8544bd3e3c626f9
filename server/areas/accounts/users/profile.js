import { byId, isMember } from '../../../../core/roomState.js';
import { allRoomIds } from '../../rooms/queries.js';

/** Gives a locked account a new `displayName` or `avatarUrl`, and shows it in the user's rooms. */
export async function setProfile(rooms, tx, user, profile) {
  if (Object.keys(profile).every((name) => profile[name] === user[name])) return;
  await tx.db.updateTable('users').set(profile).where('id', '=', user.id).execute();
  for (const roomId of await allRoomIds(tx.db, user.id)) {
    const state = await rooms.lock(tx, roomId);
    if (!isMember(state, user.id)) continue;
    const person = { ...byId(state.people).get(user.id), ...profile };
    await rooms.commit(tx, state, { put: { people: [person] } });
  }
}
