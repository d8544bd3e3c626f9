import { createIndex, createTable, ownedBy, required } from './columns.js';

const text = ['text', required];
const integer = ['integer', required];

export async function up(db) {
  await createTable(
    db,
    'history',
    {
      roomId: ['text', ownedBy('rooms.id')],
      at: text,
      actorId: text,
      cause: 'text',
      todoId: 'text',
      categoryId: 'text',
      title: text,
      ownerId: 'text',
      field: text,
      from: 'text',
      to: 'text',
      doneAt: 'text',
      forEveryone: integer,
      isEcho: integer,
    },
    ['roomId', 'at'],
  );
  await createIndex(db, 'history', ['roomId', 'todoId', 'at']);

  await db.schema.alterTable('rooms').addColumn('historyFrom', 'text').execute();
  await db.updateTable('rooms').set({ historyFrom: new Date().toISOString() }).execute();
}
