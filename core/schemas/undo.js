import { RECORDS_PER_ROOM } from '../limits.js';
import { SHARED_FIELDS } from '../copies.js';
import { MARKS } from '../routines/log.js';
import { UNDO_STEPS } from '../writes/undoSteps.js';
import { choice, date, flag, id, instant, list, record } from './fields.js';
import { routineFields } from './routine.js';
import { todoSchema } from './todo.js';

const todoAsLeft = todoSchema
  .partial()
  .pick(SHARED_FIELDS)
  .shape({
    assigneeId: id().nullable(),
    groupId: id().nullable(),
    status: choice('open', 'done'),
    needsHelp: flag(),
    started: flag(),
  });

const todoAsItWas = todoAsLeft.shape({
  source: choice('manual', 'ai'),
  createdAt: instant(),
  createdBy: id().nullable(),
  assignedAt: instant().nullable(),
  startedAt: instant().nullable(),
  doneAt: instant().nullable(),
  doneBy: id().nullable(),
  creditedTo: id().nullable(),
});

const dateStep = (fields) =>
  record({ left: record(fields).required(), was: record(fields).required() });

export const undoSchema = record({
  todos: list(
    record({
      id: id().required(),
      left: todoAsLeft,
      was: todoAsItWas,
      model: record({ id: id().required(), withDescription: flag() }),
    }),
    UNDO_STEPS,
  ),
  categories: list(
    dateStep({ dueDate: date().nullable() }).shape({ id: id().required() }),
    RECORDS_PER_ROOM.categories,
  ),
  room: dateStep({ startDate: date(), endDate: date() }),
  routine: dateStep(routineFields.partial().fields).shape({ id: id().required() }),
  routineDay: record({
    id: id().required(),
    date: date().required(),
    left: choice(...MARKS).required(),
    was: choice(...MARKS).required(),
  }),
});
