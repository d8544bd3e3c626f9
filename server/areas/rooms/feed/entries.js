import { randomUUID } from 'node:crypto';
import { copiesIn, countAsSeen } from '../../../../core/copies.js';
import { plural } from '../../../../core/text.js';

// The text holds no names: readers look them up by id, so a deleted account leaves none behind.

function describeNewTodos(todos, before) {
  // One more copy of an Everyone to-do is no new to-do.
  const added = todos
    .filter(([stored, { groupId }]) => !stored && copiesIn(before.todos, groupId).length === 0)
    .map(([, todo]) => todo);
  const distinct = countAsSeen(added);
  if (distinct === 0) return [];
  const [{ id, title, groupId }] = added;
  const text =
    distinct > 1
      ? `added ${distinct} to-dos`
      : `added “${title}”${groupId && todos.length > 1 ? ' for everyone' : ''}`;
  return [{ type: 'todo_created', targetId: distinct > 1 ? null : id, text }];
}

function describeReplan(todos) {
  const count = countAsSeen(todos.map(([, todo]) => todo));
  const text = `re-planned ${count > 0 ? plural(count, 'to-do') : 'the dates'}`;
  return { type: 'replanned', targetId: null, text };
}

const isNew = (stored) => !stored;

const RULES = [
  {
    collection: 'people',
    type: 'joined',
    when: (stored, person) => !person.leftAt && (!stored || stored.leftAt),
    text: () => 'joined the room',
  },
  {
    collection: 'todos',
    type: 'todo_done',
    when: (stored, todo) => stored?.status !== 'done' && todo.status === 'done',
    text: (todo) => `finished “${todo.title}”`,
  },
  {
    collection: 'events',
    type: 'event_created',
    // A weekly series is one entry, that of its first event.
    when: (stored, { id, seriesId }) => !stored && (seriesId ?? id) === id,
    text: ({ title, seriesId }) => `scheduled “${title}”${seriesId ? ' every week' : ''}`,
  },
  {
    collection: 'resources',
    type: 'resource_added',
    when: isNew,
    text: (resource) => `saved a link from ${resource.domain}`,
  },
];

/** What the feed says about a change, from its [stored, new] record pairs. */
export function describeChange(before, replaced, cause) {
  if (cause === 'undo') return [];
  if (cause === 'replan') return [describeReplan(replaced.todos)];
  const entries = RULES.flatMap(({ collection, type, when, text }) =>
    replaced[collection]
      .filter(([stored, record]) => when(stored, record))
      .map(([, record]) => ({ type, targetId: record.id, text: text(record) })),
  );
  return [...entries, ...describeNewTodos(replaced.todos, before)];
}

/** createdAt strictly increases within a room, so paging by it loses nothing. */
export function stampEntries(entries, room, actorId, now) {
  const afterLast = room.lastActivityAt ? Date.parse(room.lastActivityAt) + 1 : 0;
  const first = Math.max(Date.parse(now), afterLast);
  return entries.map((entry, index) => ({
    id: randomUUID(),
    roomId: room.id,
    actorId,
    date: null,
    ...entry,
    createdAt: new Date(first + index).toISOString(),
  }));
}
