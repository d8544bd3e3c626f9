// Every note and photo of a routine's days. A room's state holds only the latest of each person.
import { changeRoomImages } from '../media/roomImages.js';

const COLUMNS = ['routineId', 'userId', 'date', 'note', 'photoKey'];

const selectNotes = (db) => db.selectFrom('storedNotes').select(COLUMNS);

/** `day` is { routineId, userId, date }. */
export async function findNote(db, day) {
  const found = selectNotes(db).where((eb) => eb.and(day));
  return (await found.executeTakeFirst()) ?? { ...day, note: '', photoKey: null };
}

export function listNotes(db, routineId, { from, to }) {
  const ofRoutine = selectNotes(db).where('routineId', '=', routineId);
  return ofRoutine.where('date', '>=', from).where('date', '<=', to).execute();
}

export function notesShowing(db, roomId, photoKey) {
  return selectNotes(db)
    .where((eb) => eb.and({ roomId, photoKey }))
    .execute();
}

async function removeNotes(db, matches) {
  const rows = await db.deleteFrom('storedNotes').where(matches).returning('photoKey').execute();
  return rows.flatMap(({ photoKey }) => photoKey ?? []);
}

/** Runs inside every change to a room. */
export const storeNotes = (settings) => async (tx, changed) => {
  const { put, remove } = changed.change;
  const added = [];
  const dropped = [];
  for (const routineId of remove.routines ?? []) {
    dropped.push(...(await removeNotes(tx.db, (eb) => eb('routineId', '=', routineId))));
  }
  for (const { roomId, routineId, userId, date, note, photoKey } of put.routineNotes ?? []) {
    const day = { routineId, userId, date };
    const [had] = await removeNotes(tx.db, (eb) => eb.and(day));
    if (had && had !== photoKey) dropped.push(had);
    if (photoKey && had !== photoKey) added.push(photoKey);
    const row = { roomId, ...day, note, photoKey };
    if (note || photoKey) await tx.db.insertInto('storedNotes').values(row).execute();
  }
  await changeRoomImages(settings, tx, changed, { added, dropped, field: 'photoKey' });
};
