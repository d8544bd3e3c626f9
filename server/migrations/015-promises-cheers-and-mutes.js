import { createIndex, createTable, ownedBy, primaryKey, required } from './columns.js';

const NUDGE_COLUMNS = [
  'routineId',
  'date',
  'by',
  'promiseTodoId',
  'keptAt',
  'clearedAt',
  'mutedAt',
  'markedAt',
];

/** A nudge that had cleared itself until now stays cleared. */
async function clearSettledNudges(db) {
  const stillTheirs = db
    .selectFrom('todos')
    .select('todos.id')
    .whereRef('todos.id', '=', 'nudges.todoId')
    .whereRef('todos.assigneeId', '=', 'nudges.toId')
    .where('todos.status', '=', 'open');
  await db
    .updateTable('nudges')
    .set({ clearedAt: new Date().toISOString() })
    .where('todoId', 'is not', null)
    .where((eb) => eb.not(eb.exists(stillTheirs)))
    .execute();
}

export async function up(db) {
  for (const column of NUDGE_COLUMNS) {
    await db.schema.alterTable('nudges').addColumn(column, 'text').execute();
  }
  for (const column of ['todoId', 'promiseTodoId']) await createIndex(db, 'nudges', [column]);
  await createIndex(db, 'nudges', ['routineId', 'toId', 'clearedAt']);
  await db
    .updateTable('nudges')
    .set((eb) => ({ markedAt: eb.ref('repliedAt') }))
    .where('helpTodoId', 'is not', null)
    .execute();
  await clearSettledNudges(db);

  await db.schema.alterTable('notifications').addColumn('firstShownAt', 'text').execute();
  await createTable(
    db,
    'receipts',
    {
      notificationId: ['text', ownedBy('notifications.id')],
      sessionId: ['text', ownedBy('sessions.id')],
    },
    ['notificationId', 'sessionId'],
  );
  await createIndex(db, 'receipts', ['sessionId']);

  await createTable(
    db,
    'mutes',
    { userId: ['text', ownedBy('users.id')], mutedId: ['text', ownedBy('users.id')] },
    ['userId', 'mutedId'],
  );
  await createIndex(db, 'mutes', ['mutedId']);

  await createTable(db, 'cheers', {
    id: ['text', primaryKey],
    roomId: ['text', ownedBy('rooms.id')],
    fromId: ['text', ownedBy('users.id')],
    toId: ['text', ownedBy('users.id')],
    targetId: ['text', required],
    date: 'text',
    createdAt: ['text', required],
    seenAt: 'text',
  });
  for (const party of ['fromId', 'toId']) await createIndex(db, 'cheers', [party, 'createdAt']);
}
