// What the API answers with. Requests are described by the schemas that check them.
export const text = { type: 'string' };
export const id = { type: 'string', format: 'uuid' };
export const integer = { type: 'integer' };
export const flag = { type: 'boolean' };
export const date = { type: 'string', format: 'date' };
const instant = { type: 'string', format: 'date-time' };

export const ref = (name) => ({ $ref: `#/components/schemas/${name}` });
export const listOf = (items) => ({ type: 'array', items });
export const object = (properties) => ({ type: 'object', properties });
export const oneOf = (...values) => ({ type: 'string', enum: values });
export const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] });

/** The shape of each collection's records. */
export const RECORD_OF = {
  people: 'Person',
  categories: 'Category',
  todos: 'Todo',
  events: 'Event',
  folders: 'Folder',
  resources: 'Resource',
};

const byCollection = (itemOf) =>
  Object.fromEntries(
    Object.entries(RECORD_OF).map(([name, shape]) => [name, listOf(itemOf(shape))]),
  );
const inRoom = (fields) => object({ id, roomId: id, ...fields });

const room = {
  id,
  name: text,
  goal: text,
  startDate: date,
  endDate: date,
  inviteCode: text,
  createdBy: id,
  createdAt: instant,
  archived: flag,
  revision: integer,
  lastActivityAt: orNull(instant),
};

export const SHAPES = {
  Error: object({
    code: text,
    message: text,
    fields: { type: 'object', additionalProperties: text },
  }),
  User: object({
    id,
    authSubject: text,
    displayName: text,
    avatarUrl: orNull(text),
    createdAt: instant,
    pushTokens: listOf(text),
    notifyPrefs: object({ nudge: flag, assigned: flag, event: flag }),
  }),
  Session: object({ token: text, user: ref('User') }),
  Room: object({
    ...room,
    memberIds: listOf(id),
    members: listOf(ref('Person')),
    formerMembers: listOf(ref('Person')),
    todoCount: integer,
    doneCount: integer,
  }),
  Snapshot: object({ room: object(room), ...byCollection(ref) }),
  Change: object({
    roomId: id,
    revision: integer,
    room: object(room),
    put: object(byCollection(ref)),
    remove: object(byCollection(() => id)),
  }),
  Person: object({
    id,
    displayName: text,
    avatarUrl: orNull(text),
    joinedAt: instant,
    leftAt: orNull(instant),
    lastActiveAt: instant,
    awayUntil: orNull(date),
  }),
  Category: inRoom({ name: text, order: integer, isDefault: flag }),
  Todo: inRoom({
    categoryId: id,
    title: text,
    memo: text,
    assigneeId: orNull(id),
    dueDate: orNull(date),
    status: oneOf('open', 'done'),
    doneAt: orNull(instant),
    doneBy: orNull(id),
    photoKeys: listOf(id),
    source: oneOf('manual', 'ai'),
    groupId: orNull(id),
    needsHelp: flag,
    createdAt: instant,
    createdBy: id,
    assignedAt: orNull(instant),
    updatedAt: instant,
  }),
  Event: inRoom({
    title: text,
    date,
    allDay: flag,
    startTime: orNull(text),
    endTime: orNull(text),
    note: text,
    createdBy: id,
  }),
  Folder: inRoom({ name: text }),
  Resource: inRoom({
    folderId: id,
    url: text,
    title: text,
    keepsTitle: flag,
    imageUrl: orNull(text),
    domain: text,
    summary: orNull(text),
    tags: listOf(text),
    aiState: oneOf('pending', 'done', 'failed'),
    addedBy: id,
    createdAt: instant,
  }),
  Activity: inRoom({ actorId: id, type: text, targetId: orNull(id), text, createdAt: instant }),
  Nudge: inRoom({
    fromId: id,
    toId: id,
    todoId: orNull(id),
    message: orNull(text),
    createdAt: instant,
    reply: orNull(text),
    repliedAt: orNull(instant),
    until: orNull(date),
    helpTodoId: orNull(id),
    dismissed: flag,
  }),
  Push: {
    ...inRoom({
      type: oneOf('nudge', 'nudge_reply', 'assigned', 'event'),
      roomName: text,
      fromId: id,
      fromName: text,
      createdAt: instant,
    }),
    description: 'Each type adds the fields of the nudge, to-do or event that it is about.',
  },
  Inquiry: object({
    id,
    userId: id,
    message: text,
    screenshotKey: orNull(id),
    appVersion: text,
    createdAt: instant,
  }),
};
