import { createIndex, createTable, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await createTable(db, 'nudges', {
    id: ['text', primaryKey],
    roomId: ['text', ownedBy('rooms.id')],
    fromId: ['text', ownedBy('users.id')],
    toId: ['text', ownedBy('users.id')],
    todoId: 'text',
    message: 'text',
    createdAt: ['text', required],
    reply: 'text',
    repliedAt: 'text',
    until: 'text',
    helpTodoId: 'text',
    senderDismissedAt: 'text',
    recipientDismissedAt: 'text',
  });
  await createIndex(db, 'nudges', ['fromId', 'toId', 'createdAt']);
  await createIndex(db, 'nudges', ['toId']);
  await createIndex(db, 'nudges', ['roomId', 'createdAt']);

  await createTable(db, 'notifications', {
    id: ['text', primaryKey],
    userId: ['text', ownedBy('users.id')],
    roomId: ['text', ownedBy('rooms.id')],
    type: ['text', required],
    actorId: ['text', required],
    nudgeId: ['text', (column) => column.references('nudges.id').onDelete('cascade')],
    targetIds: ['text', required],
    createdAt: ['text', required],
    revision: ['integer', required],
  });
  await createIndex(db, 'notifications', ['userId']);
  await createIndex(db, 'notifications', ['nudgeId']);
  await createIndex(db, 'pushTokens', ['token']);
}
