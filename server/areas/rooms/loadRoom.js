import { COLLECTIONS, NO_ROOM } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { manyRows } from '../../platform/db/manyRows.js';
import { noteChanged, noteTrace, selectLastRemoval } from './changes/trace.js';
import { selectTodos } from './memos.js';
import { toRecord } from './rows.js';

const ROWS_AT_ONCE = 100;

function selectCollection(db, name) {
  if (name === 'todos') return selectTodos(db);
  if (name !== 'people') return db.selectFrom(name).selectAll();
  return db
    .selectFrom('people')
    .innerJoin('users', 'users.id', 'people.id')
    .select((eb) => [
      'people.id',
      eb.fn.coalesce('nameOnLeaving', 'displayName').as('displayName'),
      eb.case().when('leftAt', 'is', null).then(eb.ref('avatarUrl')).end().as('avatarUrl'),
    ])
    .select(['joinedAt', 'leftAt', 'lastActiveAt', 'awayUntil', 'changedIn', 'position'])
    .select(['timeZone', 'earlierZones', 'earlierStays', 'awaySpans']);
}

const readRoom = compileOnce((db, { roomId }) =>
  db.selectFrom('rooms').selectAll().select(selectLastRemoval).where('id', '=', roomId),
);
const readPage = compileOnce((db, { roomId, after, limit }, name) =>
  selectCollection(db, name)
    .where('roomId', '=', roomId)
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit)
    .$call(manyRows),
);

async function readCollection(db, roomId, name, pause) {
  const records = [];
  for (let after = -1; ; await pause?.()) {
    const rows = await readPage(db, { roomId, after, limit: ROWS_AT_ONCE }, name);
    for (const row of rows) records.push(noteChanged(toRecord(name, row), row.changedIn));
    if (rows.length < ROWS_AT_ONCE) return records;
    after = rows.at(-1).position;
  }
}

/**
 * Its tables agree under the room's lock, in a snapshot, or if the room still has this stamp
 * afterwards. `pause` is awaited between the pages of a long collection.
 */
export async function loadRoom(db, roomId, pause) {
  const [{ stamp, tracedFrom, lastRemoval, ...row }] = await readRoom(db, { roomId });
  const room = noteTrace(toRecord('rooms', row), { tracedFrom, lastRemoval: lastRemoval ?? 0 });
  const state = { ...NO_ROOM, room };
  for (const name of COLLECTIONS) state[name] = await readCollection(db, roomId, name, pause);
  return { stamp, state };
}
