import { createIndex, createTable, ownedBy, required } from './columns.js';

export async function up(db) {
  await createTable(db, 'abuseReports', {
    inquiryId: ['text', (column) => ownedBy('inquiries.id')(column).primaryKey()],
    kind: ['text', required],
    targetId: ['text', required],
    authorId: ['text', (column) => column.references('users.id').onDelete('set null')],
    removedAt: 'text',
  });
  await createIndex(db, 'abuseReports', ['authorId']);

  for (const name of ['suspendedAt', 'suspensionReason']) {
    await db.schema.alterTable('users').addColumn(name, 'text').execute();
  }
}
