import { createIndex, createTable, ownedBy, required } from './columns.js';

const text = ['text', required];

export async function up(db) {
  // One row for each link that still waits for its preview or its summary.
  await createTable(
    db,
    'linkJobs',
    {
      resourceId: ['text', ownedBy('resources.id')],
      roomId: text,
      url: text,
      stage: text,
      pageTitle: 'text',
      pageText: 'text',
      queuedAt: text,
      claim: 'text',
      claimedAt: 'text',
      tries: ['integer', required],
    },
    ['resourceId'],
  );
  await createIndex(db, 'linkJobs', ['stage', 'queuedAt']);
}
