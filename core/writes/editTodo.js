import { assigneeOf, copiesIn, copyOf, SHARED_FIELDS } from '../copies.js';
import { PHOTOS_PER_TODO } from '../limits.js';
import { conflict, invalid } from '../refusal.js';
import { nameOf } from '../roomState.js';
import { EVERYONE, TOO_MANY_PHOTOS } from '../schemas/todo.js';
import { emptyCopyFor, shareWithEveryone, stopSharing } from './everyone.js';
import { editedText } from './sharedText.js';
import { assign, checkedCategoryId } from './todoRecord.js';

const OWN_EDITS = [
  'status',
  'started',
  'needsHelp',
  'memo',
  'photoKeys',
  'addPhotoKeys',
  'removePhotoKeys',
];

/** The edits that reach every copy of an Everyone to-do. */
function sharedEdits({ state, body }) {
  const edits = {};
  for (const field of SHARED_FIELDS) if (field in body) edits[field] = body[field];
  if ('categoryId' in body) edits.categoryId = checkedCategoryId(state, body.categoryId);
  return edits;
}

function editedPhotoKeys(todo, { photoKeys, addPhotoKeys, removePhotoKeys }) {
  if (!photoKeys && !addPhotoKeys && !removePhotoKeys) return todo.photoKeys;
  const keys = new Set([...(photoKeys ?? todo.photoKeys), ...(addPhotoKeys ?? [])]);
  removePhotoKeys?.forEach((key) => keys.delete(key));
  if (keys.size > PHOTOS_PER_TODO) throw invalid({ photoKeys: TOO_MANY_PHOTOS });
  return [...keys];
}

// A tick that takes a to-do leaves assignedAt empty, which tells the untick to give it back.
function withStatus(todo, { body, actor, now }) {
  const { status = todo.status } = body;
  if (status === todo.status) return todo;
  if (status === 'open') {
    const open = { ...todo, status, doneAt: null, doneBy: null, creditedTo: null };
    return todo.assigneeId && todo.assignedAt
      ? open
      : { ...open, assigneeId: null, assignedAt: null, startedAt: null };
  }
  const holderId = todo.assigneeId ?? actor.id;
  return {
    ...todo,
    assigneeId: holderId,
    status,
    doneAt: body.doneAt && body.doneAt < now ? body.doneAt : now,
    doneBy: actor.id,
    creditedTo: holderId,
  };
}

function withStart(todo, context) {
  const { body, actor, now } = context;
  if (body.started === false) return { ...todo, startedAt: null };
  if (!body.started || todo.startedAt || todo.status === 'done') return todo;
  return { ...assign(todo, todo.assigneeId ?? actor.id, context), startedAt: now };
}

const namesOnePerson = (body) => 'assigneeId' in body && body.assigneeId !== EVERYONE;

function withOwnEdits(todo, context) {
  const { body } = context;
  const changesHands = namesOnePerson(body) && !todo.groupId;
  const held = changesHands ? assign(todo, body.assigneeId, context) : todo;
  const edited = withStart(withStatus(held, context), context);
  return {
    ...edited,
    memo: editedText(todo, 'memo', body.memo, body.baseMemo),
    photoKeys: editedPhotoKeys(todo, body),
    needsHelp: edited.status === 'open' && (body.needsHelp ?? edited.needsHelp),
  };
}

/** Whichever copy a write names, a tick, a memo or a photo goes on the writer's own. */
function targetOf(named, copies, context) {
  const { body, actor, deriveId } = context;
  if (!named.groupId || !OWN_EDITS.some((field) => field in body)) return named;
  return copyOf(actor.id, copies) ?? emptyCopyFor(actor.id, named, deriveId('own'), context);
}

/** `ifHeldBy` is whose the writer saw it as. Of two who take one to-do, the second is told. */
function requireAsSeen(todo, { state, body }) {
  if (!('ifHeldBy' in body)) return;
  const holderId = assigneeOf(todo);
  if (!todo.groupId && todo.status === 'done') {
    throw conflict(
      'changed_hands',
      `${nameOf(state, todo.creditedTo)} has just finished this one.`,
    );
  }
  if (holderId === body.ifHeldBy || holderId === body.assigneeId || !holderId) return;
  const holder = holderId === EVERYONE ? 'Everyone' : nameOf(state, holderId);
  throw conflict('changed_hands', `${holder} has this one now.`);
}

/** The first record of the change is the one that the write turned out to be about. */
export function editTodo(named, context) {
  const { state, body, now } = context;
  requireAsSeen(named, context);
  const copies = copiesIn(state.todos, named.groupId);
  const edited = withOwnEdits(targetOf(named, copies, context), context);
  const others = copies.filter(({ id }) => id !== edited.id);
  const shared = sharedEdits(context);
  const withShared = (todos) => todos.map((todo) => ({ ...todo, ...shared, updatedAt: now }));

  const assigneeId = namesOnePerson(body) ? body.assigneeId : named.assigneeId;
  if (named.groupId && (body.ungroup || assigneeId !== named.assigneeId)) {
    const left = stopSharing([edited, ...others], assigneeId, context);
    const dropped = copies.filter(({ id }) => !left.some((todo) => todo.id === id));
    return { put: { todos: withShared(left) }, remove: { todos: dropped.map(({ id }) => id) } };
  }
  const own = body.assigneeId === EVERYONE ? shareWithEveryone(edited, context) : [edited];
  return { put: { todos: withShared(Object.keys(shared).length > 0 ? [...own, ...others] : own) } };
}
