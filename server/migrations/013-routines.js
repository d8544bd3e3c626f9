import { createIndex, createRoomTable, createTable, ownedBy, required } from './columns.js';

const text = ['text', required];
const changedIn = ['integer', (column) => column.notNull().defaultTo(0)];
const note = { routineId: text, userId: text, date: text, note: text, photoKey: 'text' };

async function addAttendance(db) {
  await db.schema.alterTable('people').addColumn('timeZone', 'text').execute();
  for (const name of ['earlierZones', 'earlierStays', 'awaySpans']) {
    const emptyList = (column) => column.notNull().defaultTo('[]');
    await db.schema.alterTable('people').addColumn(name, 'text', emptyList).execute();
  }

  // When a time away began was not stored. No routine is older than today, in any zone.
  const yesterday = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  const away = db.selectFrom('people').select('awayUntil').where('awayUntil', '>=', yesterday);
  for (const { awayUntil } of await away.distinct().execute()) {
    const awaySpans = JSON.stringify([[yesterday, awayUntil]]);
    await db.updateTable('people').set({ awaySpans }).where('awayUntil', '=', awayUntil).execute();
  }
}

export async function up(db) {
  await addAttendance(db);
  await db.schema.alterTable('activities').addColumn('date', 'text').execute();

  await createRoomTable(db, 'routines', {
    changedIn,
    title: text,
    weekdays: 'text',
    timesPerWeek: 'integer',
    memberIds: 'text',
    startDate: text,
    endDate: 'text',
    wantsPhoto: ['integer', required],
    earlierTerms: text,
    createdBy: text,
    createdAt: text,
  });
  await createRoomTable(db, 'routineLogs', {
    changedIn,
    routineId: text,
    userId: text,
    from: text,
    days: text,
  });
  await createRoomTable(db, 'routineNotes', { changedIn, ...note });

  const key = ['routineId', 'date', 'userId'];
  await createTable(db, 'storedNotes', { roomId: ['text', ownedBy('rooms.id')], ...note }, key);
  await createIndex(db, 'storedNotes', ['roomId', 'photoKey']);
}
