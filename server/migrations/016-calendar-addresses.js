import { createTable, ownedBy, primaryKey, required } from './columns.js';

export async function up(db) {
  await createTable(db, 'calendarAddresses', {
    id: ['text', primaryKey],
    userId: ['text', (column) => ownedBy('users.id')(column).unique()],
    createdAt: ['text', required],
  });
}
