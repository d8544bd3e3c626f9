// Takes what was reported away from everyone, as changes that devices follow like any other.
import { mediaKeyOf, mediaUrl } from '../../../core/media.js';
import { withoutDayPhoto } from '../../../core/writes/routineDays.js';
import { setProfile } from '../accounts/users/profile.js';
import { lockUser, UNNAMED } from '../accounts/users/queries.js';
import { deleteImages } from '../media/roomImages.js';
import { removeFromInbox } from '../notifications/inbox.js';
import { findNudge, publishToBoth, updateNudge } from '../nudges/queries.js';
import { allRoomIds } from '../rooms/queries.js';
import { notesShowing } from '../routines/storedNotes.js';

async function takeOutOfRoom(rooms, tx, roomId, key) {
  let state = await rooms.lock(tx, roomId);
  const todos = state.todos
    .filter(({ photoKeys }) => photoKeys.includes(key))
    .map((todo) => ({ ...todo, photoKeys: todo.photoKeys.filter((each) => each !== key) }));
  const resources = state.resources
    .filter(({ imageUrl }) => imageUrl === mediaUrl(key))
    .map((link) => ({ ...link, imageUrl: null }));
  ({ state } = await rooms.commit(tx, state, { put: { todos, resources } }));
  for (const note of await notesShowing(tx.db, roomId, key)) {
    ({ state } = await rooms.commit(tx, state, withoutDayPhoto(state, note)));
  }
}

async function removePhoto({ rooms, settings }, tx, key, author) {
  const showing = tx.db.selectFrom('roomMedia').select('roomId').where('key', '=', key);
  const roomIds = (await showing.execute()).map(({ roomId }) => roomId);
  const authorsRoomIds = author ? await allRoomIds(tx.db, author.id) : [];
  // All of them before the first change, which may lock images.
  for (const roomId of [...roomIds, ...authorsRoomIds].sort()) await rooms.lock(tx, roomId);
  if (author?.avatarUrl === mediaUrl(key)) await setProfile(rooms, tx, author, { avatarUrl: null });
  for (const roomId of roomIds) await takeOutOfRoom(rooms, tx, roomId, key);
  await deleteImages(settings, tx, (eb) => eb('key', '=', key));
}

/** Their picture and their name, also in the rooms that kept it when they left. */
async function removePerson(app, tx, id, author) {
  if (!author) return;
  for (const roomId of await allRoomIds(tx.db, id)) {
    const state = await app.rooms.lock(tx, roomId);
    const leaver = state.people.find((person) => person.id === id && person.leftAt);
    if (!leaver) continue;
    const update = tx.db.updateTable('people').set({ nameOnLeaving: UNNAMED });
    await update.where((eb) => eb.and({ id, roomId })).execute();
    await app.rooms.commit(tx, state, { put: { people: [{ ...leaver, displayName: UNNAMED }] } });
  }
  await setProfile(app.rooms, tx, author, { displayName: UNNAMED, avatarUrl: null });
  if (author.avatarUrl) await removePhoto(app, tx, mediaKeyOf(author.avatarUrl));
}

async function removeNudge({ rooms }, tx, id) {
  const found = await findNudge(tx.db, id);
  if (!found) return;
  const state = await rooms.lock(tx, found.roomId);
  await updateNudge(tx, id, { message: null, recipientDismissedAt: tx.now });
  await removeFromInbox(tx, found.toId, 'nudgeId', [id]);
  publishToBoth(tx, await findNudge(tx.db, id), state);
}

const REMOVALS = { person: removePerson, photo: removePhoto, nudge: removeNudge };

/** `app` needs only `rooms` and `settings`. Every report of the same target is marked. */
export async function removeReported(app, tx, { kind, targetId, authorId }) {
  const author = authorId && (await lockUser(tx, authorId));
  await REMOVALS[kind](app, tx, targetId, author);
  const update = tx.db.updateTable('abuseReports').set({ removedAt: tx.now });
  await update.where((eb) => eb.and({ kind, targetId })).execute();
}
