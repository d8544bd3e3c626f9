import { createIndex, createTable, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await createTable(db, 'users', {
    id: ['text', primaryKey],
    authSubject: ['text', (column) => column.notNull().unique()],
    passwordHash: 'text',
    displayName: ['text', required],
    avatarUrl: 'text',
    notifyPrefs: ['text', required],
    createdAt: ['text', required],
  });

  await createTable(db, 'sessions', {
    id: ['text', primaryKey],
    userId: ['text', ownedBy('users.id')],
    createdAt: ['text', required],
    lastUsedAt: ['text', required],
  });
  await createIndex(db, 'sessions', ['userId']);

  await createTable(
    db,
    'pushTokens',
    { sessionId: ['text', ownedBy('sessions.id')], token: ['text', required] },
    ['sessionId', 'token'],
  );

  await createTable(
    db,
    'idempotencyKeys',
    {
      userId: ['text', ownedBy('users.id')],
      key: ['text', required],
      route: ['text', required],
      createdAt: ['text', required],
      outcome: 'text',
    },
    ['userId', 'key', 'route'],
  );
}
