import { COLLECTIONS } from '../../core/roomState.js';
import { toRecord } from './rows.js';

function selectCollection(db, name) {
  if (name !== 'people') return db.selectFrom(name).selectAll();
  return db
    .selectFrom('people')
    .innerJoin('users', 'users.id', 'people.id')
    .select(['people.id', 'displayName', 'avatarUrl'])
    .select(['joinedAt', 'leftAt', 'lastActiveAt', 'awayUntil']);
}

/** Needs the room's lock or a snapshot, so that its tables agree. */
export async function loadRoom(db, roomId) {
  const row = await db.selectFrom('rooms').selectAll().where('id', '=', roomId).executeTakeFirst();
  const state = { room: toRecord('rooms', row) };
  for (const name of COLLECTIONS) {
    const query = selectCollection(db, name).where('roomId', '=', roomId).orderBy('position');
    state[name] = (await query.execute()).map((record) => toRecord(name, record));
  }
  return { stamp: row.stamp, state };
}
