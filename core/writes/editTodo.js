import { PHOTOS_PER_TODO } from '../limits.js';
import { invalid } from '../refusal.js';
import { EVERYONE, TOO_MANY_PHOTOS } from '../schemas/todo.js';
import { holdsOwnWork, otherCopiesOf, shareWithEveryone } from './everyone.js';
import { editedText } from './sharedText.js';
import { assign, checkedCategoryId } from './todoRecord.js';

/** The edits that reach every copy of an Everyone to-do. */
function sharedEdits({ state, body }) {
  const edits = {};
  if ('title' in body) edits.title = body.title;
  if ('dueDate' in body) edits.dueDate = body.dueDate;
  if ('size' in body) edits.size = body.size;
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

function withStatus(todo, context) {
  const { body, actor, now } = context;
  const { status = todo.status } = body;
  if (status === todo.status) return todo;
  if (status === 'open') return { ...todo, status, doneAt: null, doneBy: null, creditedTo: null };
  return {
    ...assign(todo, todo.assigneeId ?? actor.id, context),
    status,
    doneAt: body.doneAt && body.doneAt < now ? body.doneAt : now,
    doneBy: actor.id,
    creditedTo: todo.assigneeId ?? actor.id,
  };
}

function withStart(todo, context) {
  const { body, actor, now } = context;
  if (body.started === false) return { ...todo, startedAt: null };
  if (!body.started || todo.startedAt || todo.status === 'done') return todo;
  return { ...assign(todo, todo.assigneeId ?? actor.id, context), startedAt: now };
}

function withOwnEdits(todo, context) {
  const { body } = context;
  const changesHands = 'assigneeId' in body && body.assigneeId !== EVERYONE;
  const held = changesHands ? assign(todo, body.assigneeId, context) : todo;
  const edited = withStart(withStatus(held, context), context);
  return {
    ...edited,
    memo: editedText(todo, 'memo', body.memo, body.baseMemo),
    photoKeys: editedPhotoKeys(todo, body),
    needsHelp: edited.status === 'open' && (body.needsHelp ?? edited.needsHelp),
  };
}

export function editTodo(todo, context) {
  const { state, body, now } = context;
  const shared = sharedEdits(context);
  const withShared = (copy) => ({ ...copy, ...shared, updatedAt: now });
  const edited = withShared(withOwnEdits(todo, context));
  const copies = otherCopiesOf(todo, state);

  if (body.ungroup) {
    const kept = copies.filter((copy) => holdsOwnWork(copy, edited));
    const dropped = copies.filter((copy) => !kept.includes(copy));
    return {
      put: { todos: [edited, ...kept].map((copy) => ({ ...withShared(copy), groupId: null })) },
      remove: { todos: dropped.map((copy) => copy.id) },
    };
  }
  const own = body.assigneeId === EVERYONE ? shareWithEveryone(edited, context) : [edited];
  const others = Object.keys(shared).length > 0 ? copies.map(withShared) : [];
  return { put: { todos: [...own, ...others] } };
}
