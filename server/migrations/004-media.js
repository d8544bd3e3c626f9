import { createIndex, createTable, ownedBy, primaryKey, required } from './columns.js';

const text = ['text', required];

export async function up(db) {
  await createTable(db, 'media', {
    key: ['text', primaryKey],
    fileName: ['text', (column) => column.notNull().unique()],
    // A room keeps its photos when their uploader's account is deleted.
    uploaderId: ['text', (column) => column.references('users.id').onDelete('set null')],
    createdAt: text,
  });
  await createIndex(db, 'media', ['uploaderId']);

  await createTable(
    db,
    'roomMedia',
    { key: ['text', ownedBy('media.key')], roomId: ['text', ownedBy('rooms.id')] },
    ['key', 'roomId'],
  );
  await createIndex(db, 'roomMedia', ['roomId']);

  await createTable(db, 'inquiries', {
    id: ['text', primaryKey],
    userId: ['text', ownedBy('users.id')],
    message: text,
    screenshotKey: 'text',
    appVersion: text,
    createdAt: text,
  });
  await createIndex(db, 'inquiries', ['userId']);

  await createTable(
    db,
    'appleGrants',
    { userId: ['text', ownedBy('users.id')], bundleId: text, refreshToken: text },
    ['userId', 'bundleId'],
  );
}
