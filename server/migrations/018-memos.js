import { createTable, ownedBy, required } from './columns.js';

export async function up(db) {
  await createTable(
    db,
    'memos',
    { todoId: ['text', ownedBy('todos.id')], memo: ['text', required] },
    ['todoId'],
  );
  await db
    .insertInto('memos')
    .columns(['todoId', 'memo'])
    .expression(db.selectFrom('todos').select(['id', 'memo']).where('memo', '!=', ''))
    .execute();
  await db.schema.alterTable('todos').dropColumn('memo').execute();
}
