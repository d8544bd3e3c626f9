// Applies the steps of undoSteps.js. Whatever a teammate has changed since stays as it is.
import { copiesIn, groupKeyIn, holdsOwnWork, NO_WORK, SHARED_FIELDS } from '../copies.js';
import { gather, lastOfEach } from '../lists.js';
import { isDone } from '../progress/todoFacts.js';
import { conflict } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { undoSchema } from '../schemas/undo.js';
import { emptyCopyFor } from './everyone.js';
import { checkedCategoryId } from './todoRecord.js';
import { restoreRoutine } from './undoRoutines.js';
import { HOLDING, isAs, isReplacedStep, STAMPS } from './undoSteps.js';

const TICK = ['doneAt', 'doneBy', 'creditedTo'];

/** The steps of one Everyone to-do stand or fall together. */
function byTodo(steps, { todos }) {
  const keyOf = ({ id, was }) => was?.groupId ?? groupKeyIn(todos, id);
  return [...gather(lastOfEach(steps, ({ id }) => id).values(), keyOf).values()];
}

function withHolding(todo, was, now) {
  if (!was.status) return todo;
  const restored = { ...todo };
  for (const field in HOLDING) restored[field] = was[field] ?? HOLDING[field];
  // A tick that stands keeps its time and its credit.
  const stamps = STAMPS.filter((field) => was.status !== todo.status || !TICK.includes(field));
  for (const field of stamps) {
    const value = was[field] ?? null;
    restored[field] = field.endsWith('At') && value > now ? now : value;
  }
  return restored;
}

function addedAgain(step, context) {
  const { id, was, model } = step;
  const source = byId(context.state.todos).get(model?.id);
  if (!source || !was.status || !(was.groupId || isReplacedStep(step))) return null;
  const { memo, photoKeys } = model.withDescription ? source : NO_WORK;
  const origin = {
    ...source,
    source: was.source ?? source.source,
    createdBy: was.createdBy ?? source.createdBy,
  };
  const createdAt = was.createdAt < context.now ? was.createdAt : context.now;
  return { ...emptyCopyFor(null, origin, id, context), memo, photoKeys, createdAt };
}

function sharedFieldsIn(steps, state) {
  const shared = {};
  for (const { was = {} } of steps) {
    for (const field of SHARED_FIELDS) if (field in was) shared[field] = was[field];
  }
  if ('categoryId' in shared) shared.categoryId = checkedCategoryId(state, shared.categoryId);
  return shared;
}

/** The rules of every to-do, which a step from a stale or faulty device could break. */
function areSound(todos, state) {
  const copies = todos.filter(({ groupId }) => groupId);
  const holders = copies.map((copy) => copy.assigneeId ?? copy.creditedTo);
  const isSound = (todo) =>
    (!todo.assigneeId || isMember(state, todo.assigneeId)) &&
    TICK.every((field) => Boolean(todo[field]) === isDone(todo));
  const sharesFields = (copy) => SHARED_FIELDS.every((field) => copy[field] === copies[0][field]);
  return (
    todos.every(isSound) &&
    copies.every(sharesFields) &&
    holders.every((id, index) => id && holders.indexOf(id) === index)
  );
}

/**
 * { put, removed } for the steps of one to-do, or null where it has to stay as it is. The words and
 * photos of one that is removed must live on in its copies or in the `heirs`.
 */
function restoreTodo(steps, context, heirs = []) {
  const { state, now } = context;
  const current = byId(state.todos);
  if (!steps.every(({ id, left }) => isAs(current.get(id), left))) return null;

  const restored = [];
  const removed = [];
  for (const step of steps) {
    const todo = current.get(step.id) ?? (step.was && addedAgain(step, context));
    if (!todo) return null;
    if (step.was) restored.push(withHolding(todo, step.was, now));
    else removed.push(todo);
  }

  // Copies that no step names, as when someone has joined since.
  const named = new Set(steps.map(({ id }) => id));
  const groupIds = new Set([...restored, ...[...named].map(current.get)].map((t) => t?.groupId));
  const others = [...groupIds]
    .flatMap((groupId) => copiesIn(state.todos, groupId))
    .filter(({ id }) => !named.has(id));
  const endsSharing = restored.some(({ id, groupId }) => !groupId && current.get(id)?.groupId);
  if (endsSharing && others.length > 0) return null;

  const shared = sharedFieldsIn(steps, state);
  const all = [...restored, ...others].map((todo) => ({ ...todo, ...shared, updatedAt: now }));
  const losesWords = (todo) =>
    [NO_WORK, ...all, ...heirs].every((kept) => holdsOwnWork({ ...todo, status: 'open' }, kept));
  if (removed.some(losesWords) || !areSound(all, state)) return null;
  return { put: Object.keys(shared).length > 0 ? all : all.slice(0, restored.length), removed };
}

/** A replaced to-do comes back only if all its steps can go, and they go only if it comes back. */
function restoreTodos(steps, context) {
  const restoreEach = (some, heirs) =>
    byTodo(some, context.state).map((set) => restoreTodo(set, context, heirs));
  if (!steps.some(isReplacedStep)) return restoreEach(steps).filter(Boolean);

  const wholes = restoreEach(steps.filter(isReplacedStep));
  if (wholes.includes(null)) return [];
  const heirs = wholes.flatMap(({ put }) => put);
  const parts = restoreEach(
    steps.filter((step) => !isReplacedStep(step)),
    heirs,
  );
  return parts.includes(null) ? [] : [...wholes, ...parts];
}

function restoreDates(record, { left, was }) {
  return record && !record.isDefault && isAs(record, left) ? { ...record, ...was } : null;
}

function undo(context) {
  const { state, body } = context;
  const todos = restoreTodos(body.todos ?? [], context);
  const categories = (body.categories ?? []).flatMap(
    (step) => restoreDates(byId(state.categories).get(step.id), step) ?? [],
  );
  const room = body.room && restoreDates(state.room, body.room);
  const restoresRoom = Boolean(room) && room.startDate <= room.endDate;
  const ofRoutine = restoreRoutine(context);
  if (todos.length + categories.length === 0 && !restoresRoom && !ofRoutine) {
    throw conflict('changed_since', 'This has been changed since, so it stays as it is.');
  }
  return {
    cause: 'undo',
    room: restoresRoom ? room : state.room,
    put: { ...ofRoutine, categories, todos: todos.flatMap(({ put }) => put) },
    remove: { todos: todos.flatMap(({ removed }) => removed.map(({ id }) => id)) },
  };
}

export const undoWrites = {
  'room.undo': {
    summary:
      'Put to-dos, routines and dates back as they were, unless they have been changed since',
    method: 'POST',
    path: '/rooms/:roomId/undo',
    schema: undoSchema,
    apply: undo,
  },
};
