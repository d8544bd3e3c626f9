import { INVITE_CODE_LENGTH } from '../../../core/inviteCode.js';
import { ROOMS_PER_USER } from '../../../core/limits.js';
import { conflict, notFound, Refusal } from '../../../core/refusal.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { randomLetters } from '../../platform/secrets.js';

const selectRoomIds = (db, userId) =>
  db.selectFrom('people').select('roomId').where('id', '=', userId);
const roomIds = async (query) => (await query.execute()).map((row) => row.roomId);

/** For use inside another query: the rooms that the user is in now. */
export const selectOwnRooms = (db, userId) => selectRoomIds(db, userId).where('leftAt', 'is', null);

export function currentRoomIds(db, userId) {
  return roomIds(selectOwnRooms(db, userId).orderBy('joinedAt'));
}

/** Whether the other is, or has been, in a room that the user is in. */
export async function sharesRoomWith(db, userId, otherId) {
  const own = selectOwnRooms(db, userId);
  return Boolean(await selectRoomIds(db, otherId).where('roomId', 'in', own).executeTakeFirst());
}

export function currentRevisions(db, userId) {
  const own = selectOwnRooms(db, userId);
  return db.selectFrom('rooms').select(['id', 'revision']).where('id', 'in', own).execute();
}

/** Rooms that were left too, in the one order in which transactions lock several rooms. */
export function allRoomIds(db, userId) {
  return roomIds(selectRoomIds(db, userId).orderBy('roomId'));
}

export function lockRoomsOf(tx, userId) {
  const rooms = tx.db.selectFrom('rooms').select('id');
  return tx.locking(rooms.where('id', 'in', selectRoomIds(tx.db, userId)).orderBy('id')).execute();
}

export async function requireRoomAllowance(db, userId) {
  if ((await currentRoomIds(db, userId)).length < ROOMS_PER_USER) return;
  throw conflict('too_many_rooms', `You can be in ${ROOMS_PER_USER} rooms. Leave one first.`);
}

const findVersion = compileOnce((db, { roomId, userId }) =>
  db
    .selectFrom('rooms')
    .innerJoin('people', 'people.roomId', 'rooms.id')
    .select(['revision', 'stamp'])
    .where('rooms.id', '=', roomId)
    .where('people.id', '=', userId)
    .where('leftAt', 'is', null),
);

/** A room's { revision, stamp }, for a member. It lets them in without loading the room. */
export async function memberVersion(db, roomId, userId) {
  const [version] = await findVersion(db, { roomId, userId });
  if (!version) throw notFound('room');
  return version;
}

const findOwningRoom = compileOnce((db, { id }, table) =>
  db.selectFrom(table).select('roomId').where('id', '=', id),
);

export async function roomIdOfRecord(db, collection, id, noun) {
  const [row] = await findOwningRoom(db, { id }, collection);
  if (!row) throw notFound(noun);
  return row.roomId;
}

const roomWithCode = (db, code) =>
  db.selectFrom('rooms').select('id').where('inviteCode', '=', code).executeTakeFirst();

/** The state of the open room with this code, got through `getState(roomId)`. */
export async function findInvitedRoom(db, code, getState) {
  const row = code && (await roomWithCode(db, code));
  const state = row && (await getState(row.id));
  if (state && !state.room.archived && state.room.inviteCode === code) return state;
  throw new Refusal(404, 'code_not_found', 'Code not found.');
}

export async function unusedInviteCode(db) {
  for (;;) {
    const code = randomLetters(INVITE_CODE_LENGTH);
    if (!(await roomWithCode(db, code))) return code;
  }
}
