import { COLLECTIONS } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { insertRows } from '../../platform/db/insertRows.js';
import { saveRemovals } from './changes/trace.js';
import { saveMemos } from './memos.js';
import { toRow } from './rows.js';

// More than one change can add to a collection, so positions of later revisions are always higher.
const POSITIONS_PER_REVISION = 10_000;

const updateRoom = compileOnce((db, { id, ...row }) =>
  db.updateTable('rooms').set(row).where('id', '=', id),
);
const updateRecord = compileOnce((db, { id, roomId, ...row }, table) =>
  db.updateTable(table).set(row).where('id', '=', id).where('roomId', '=', roomId),
);

async function saveCollection(db, table, room, { replaced, removedIds }) {
  const added = [];
  for (const [stored, record] of replaced) {
    const row = toRow(record, stored);
    row.changedIn = room.revision;
    if (!stored) {
      const position = room.revision * POSITIONS_PER_REVISION + added.length;
      added.push({ roomId: room.id, position, ...row });
    } else {
      await updateRecord(db, { id: record.id, roomId: room.id, ...row }, table);
    }
  }
  await insertRows(db, table, added);
  if (removedIds.length > 0) {
    const removal = db.deleteFrom(table).where('roomId', '=', room.id);
    await removal.where('id', 'in', removedIds).execute();
    await saveRemovals(db, room, table, removedIds);
  }
}

export async function saveChange(db, { before, change, replaced, stamp }) {
  const { room, remove } = change;
  const row = { id: room.id, stamp, ...toRow(room, before.room ?? undefined) };
  if (before.room) await updateRoom(db, row);
  else await insertRows(db, 'rooms', [row]);

  for (const name of COLLECTIONS) {
    if (replaced[name].length === 0 && !remove[name]) continue;
    await saveCollection(db, name, room, {
      replaced: replaced[name],
      removedIds: remove[name] ?? [],
    });
  }
  await saveMemos(db, replaced.todos);
}
