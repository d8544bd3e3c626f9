// A room's history is derived here, from each change and the state before it.
import { assigneeOf, copiesIn, SHARED_FIELDS } from '../copies.js';
import { isDone, ownerOf } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';

export const HISTORY_PAGE_SIZE = 50;

const TODO_FIELDS = ['assigneeId', ...SHARED_FIELDS, 'status'];
const ROOM_FIELDS = ['startDate', 'endDate'];

// Written out, because spreading defaults is slow enough to show in the cost of a tick.
const newLine = (title, field, parts) => ({
  title,
  field,
  todoId: parts.todoId ?? null,
  categoryId: parts.categoryId ?? null,
  ownerId: parts.ownerId ?? null,
  from: parts.from ?? null,
  to: parts.to ?? null,
  doneAt: parts.doneAt ?? null,
  forEveryone: parts.forEveryone ?? false,
  isEcho: parts.isEcho ?? false,
});

const valueOf = (todo, field) => (field === 'assigneeId' ? assigneeOf(todo) : todo[field]);

const lineAbout = (todo, field, { from, to, doneAt, isEcho, ownerId = ownerOf(todo) }) =>
  newLine(todo.title, field, {
    todoId: todo.id,
    forEveryone: Boolean(todo.groupId),
    ownerId,
    from,
    to,
    doneAt,
    isEcho,
  });

const tickLine = (todo) =>
  lineAbout(todo, 'status', { from: 'open', to: 'done', doneAt: todo.doneAt });

/** Each copy of an Everyone to-do has its own lines. All but the first of a kind are echoes. */
function echoCounter() {
  const told = new Set();
  return (groupId, field) => {
    if (!groupId) return false;
    const key = `${groupId}/${field}`;
    return told.has(key) || !told.add(key);
  };
}

function editLines(stored, todo, cause, isEcho) {
  // Finished work is as much someone's while they are gone.
  const staysTheirs = isDone(todo) && (cause === 'leave' || cause === 'join');
  if (staysTheirs) return [];
  const changed = TODO_FIELDS.filter((field) => valueOf(stored, field) !== valueOf(todo, field));
  return changed.map((field) => {
    if (field === 'status' && isDone(todo)) return tickLine(todo);
    return lineAbout(todo, field, {
      from: valueOf(stored, field),
      to: valueOf(todo, field),
      ownerId: ownerOf(stored),
      isEcho: field !== 'status' && isEcho(stored.groupId ?? todo.groupId, field),
    });
  });
}

function todoLines(before, { put = {}, remove = {}, cause }) {
  const stored = byId(before.todos);
  const isEcho = echoCounter();
  const lines = [];
  for (const todo of put.todos ?? []) {
    const { id, groupId } = todo;
    if (stored.has(id)) {
      lines.push(...editLines(stored.get(id), todo, cause, isEcho));
      continue;
    }
    // Giving a to-do to everyone has been told already, as its change of assignee.
    const isOnlyACopy = copiesIn(before.todos, groupId).length > 0 || isEcho(groupId, 'assigneeId');
    lines.push(lineAbout(todo, 'created', { isEcho: isOnlyACopy }));
    if (isDone(todo)) lines.push(tickLine(todo));
  }
  const removed = new Set(remove.todos);
  for (const todo of [...removed].map(stored.get)) {
    const livesOn = copiesIn(before.todos, todo.groupId).some(({ id }) => !removed.has(id));
    lines.push(lineAbout(todo, 'deleted', { isEcho: livesOn || isEcho(todo.groupId, 'deleted') }));
  }
  return lines;
}

function deadlineLines(before, { put = {}, remove = {} }) {
  const stored = byId(before.categories);
  const removed = (remove.categories ?? []).map((id) => ({ ...stored.get(id), dueDate: null }));
  return [...(put.categories ?? []), ...removed].flatMap(({ id, name, dueDate: to }) => {
    const from = stored.get(id)?.dueDate ?? null;
    return from === to ? [] : newLine(name, 'dueDate', { categoryId: id, from, to });
  });
}

function periodLines({ room: stored }, { room = stored }) {
  return ROOM_FIELDS.filter((field) => stored && stored[field] !== room[field]).map((field) =>
    newLine(room.name, field, { from: stored[field], to: room[field] }),
  );
}

// A routine takes everyone's missed days with it, so the team can see who deleted it.
const routineLines = (before, { remove = {} }) =>
  (remove.routines ?? []).map((id) => newLine(byId(before.routines).get(id).title, 'deleted', {}));

/** What a change adds to the history, less who made it and when. No line holds a memo or a name. */
export const historyLines = (before, change) => [
  ...periodLines(before, change),
  ...deadlineLines(before, change),
  ...todoLines(before, change),
  ...routineLines(before, change),
];
