import {
  createIndex,
  createRoomTable,
  createTable,
  ownedBy,
  primaryKey,
  required,
} from './columns.js';

const text = ['text', required];
const integer = ['integer', required];

export async function up(db) {
  await createTable(db, 'rooms', {
    id: ['text', primaryKey],
    name: text,
    goal: text,
    startDate: text,
    endDate: text,
    inviteCode: ['text', (column) => column.notNull().unique()],
    createdBy: text,
    createdAt: text,
    archived: integer,
    revision: integer,
    lastActivityAt: 'text',
    stamp: text,
  });

  await createTable(
    db,
    'people',
    {
      roomId: ['text', ownedBy('rooms.id')],
      id: ['text', ownedBy('users.id')],
      position: ['bigint', required],
      joinedAt: text,
      leftAt: 'text',
      lastActiveAt: text,
      awayUntil: 'text',
    },
    ['roomId', 'id'],
  );
  await createIndex(db, 'people', ['id']);

  await createRoomTable(db, 'categories', { name: text, order: integer, isDefault: integer });

  await createRoomTable(db, 'todos', {
    categoryId: text,
    title: text,
    memo: text,
    assigneeId: 'text',
    dueDate: 'text',
    status: text,
    doneAt: 'text',
    doneBy: 'text',
    photoKeys: text,
    source: text,
    groupId: 'text',
    needsHelp: integer,
    createdAt: text,
    createdBy: text,
    assignedAt: 'text',
    updatedAt: text,
  });

  await createRoomTable(db, 'events', {
    title: text,
    date: text,
    allDay: integer,
    startTime: 'text',
    endTime: 'text',
    note: text,
    createdBy: text,
  });

  await createRoomTable(db, 'folders', { name: text });

  await createRoomTable(db, 'resources', {
    folderId: text,
    url: text,
    title: text,
    imageUrl: 'text',
    domain: text,
    summary: 'text',
    tags: text,
    aiState: text,
    addedBy: text,
    createdAt: text,
  });

  await createTable(
    db,
    'activities',
    {
      id: text,
      roomId: ['text', ownedBy('rooms.id')],
      actorId: text,
      type: text,
      targetId: 'text',
      text,
      createdAt: text,
    },
    ['roomId', 'createdAt'],
  );
}
