import { COLLECTIONS } from '../../core/roomState.js';
import { toRow } from './rows.js';

// More than one change can add to a collection, so positions of later revisions are always higher.
const POSITIONS_PER_REVISION = 10_000;
// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_INSERT = 500;

async function saveCollection(db, table, room, { replaced, removedIds }) {
  const added = [];
  for (const [stored, record] of replaced) {
    const row = toRow(record, stored);
    if (!stored) {
      const position = room.revision * POSITIONS_PER_REVISION + added.length;
      added.push({ ...row, roomId: room.id, position });
    } else if (Object.keys(row).length > 0) {
      const update = db.updateTable(table).set(row).where('id', '=', record.id);
      await update.where('roomId', '=', room.id).execute();
    }
  }
  for (let start = 0; start < added.length; start += ROWS_PER_INSERT) {
    const rows = added.slice(start, start + ROWS_PER_INSERT);
    await db.insertInto(table).values(rows).execute();
  }
  if (removedIds.length > 0) {
    const removal = db.deleteFrom(table).where('roomId', '=', room.id);
    await removal.where('id', 'in', removedIds).execute();
  }
}

export async function saveChange(db, { before, change, replaced, stamp }) {
  const { room, remove } = change;
  const row = { ...toRow(room, before.room ?? undefined), stamp };
  if (before.room) await db.updateTable('rooms').set(row).where('id', '=', room.id).execute();
  else await db.insertInto('rooms').values(row).execute();

  for (const name of COLLECTIONS) {
    await saveCollection(db, name, room, {
      replaced: replaced[name],
      removedIds: remove[name] ?? [],
    });
  }
}
