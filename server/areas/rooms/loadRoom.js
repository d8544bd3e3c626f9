import { COLLECTIONS } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { noteChanged } from './changes/trace.js';
import { toRecord } from './rows.js';

function selectCollection(db, name) {
  if (name !== 'people') return db.selectFrom(name).selectAll();
  return db
    .selectFrom('people')
    .innerJoin('users', 'users.id', 'people.id')
    .select((eb) => [
      'people.id',
      eb.fn.coalesce('nameOnLeaving', 'displayName').as('displayName'),
      eb.case().when('leftAt', 'is', null).then(eb.ref('avatarUrl')).end().as('avatarUrl'),
    ])
    .select(['joinedAt', 'leftAt', 'lastActiveAt', 'awayUntil', 'changedIn'])
    .select(['timeZone', 'earlierZones', 'earlierStays', 'awaySpans']);
}

const readRoom = compileOnce((db, { roomId }) =>
  db.selectFrom('rooms').selectAll().where('id', '=', roomId),
);
const readCollection = compileOnce((db, { roomId }, name) =>
  selectCollection(db, name).where('roomId', '=', roomId).orderBy('position'),
);

/** Needs the room's lock or a snapshot, so that its tables agree. */
export async function loadRoom(db, roomId) {
  const [row] = await readRoom(db, { roomId });
  const state = { room: toRecord('rooms', row) };
  for (const name of COLLECTIONS) {
    const rows = await readCollection(db, { roomId }, name);
    state[name] = rows.map((each) => noteChanged(toRecord(name, each), each.changedIn));
  }
  return { stamp: row.stamp, state };
}
