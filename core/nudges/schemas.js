import { MEMBERS_PER_ROOM, TEXT_LIMITS } from '../limits.js';
import { choice, date, flag, id, line, list, record } from '../schemas/fields.js';

export const ACKS_PER_REQUEST = 500;
const PUSH_TOKEN_LENGTH = 512;

export const nudgeSchema = record({
  id: id(),
  toId: id().required('Choose a teammate.'),
  todoId: id().nullable(),
  routineId: id().nullable(),
  message: line(TEXT_LIMITS.nudgeMessage).nullable(),
});

const teammates = list(id(), MEMBERS_PER_ROOM).min(1, 'Choose a teammate.');

export const batchSchema = nudgeSchema.omit(['id', 'toId']).shape({
  toIds: teammates.required('Choose a teammate.'),
});

export const replySchema = record({
  reply: choice('on_it', 'need_help', 'away').required('Choose a reply.'),
  until: date()
    .nullable()
    .when('reply', { is: 'away', then: (until) => until.required('Choose your last day away.') }),
  todoId: id().nullable(),
  by: date().nullable(),
  // The day of the tap, for a reply that has waited offline.
  today: date(),
});

/** For a finished to-do, or for those of `toIds` who did a routine on a `date`. */
export const cheerSchema = record({
  todoId: id(),
  routineId: id(),
  date: date(),
  toIds: teammates,
});

export const muteSchema = record({ userId: id().required(), muted: flag().required() });

export const ackSchema = record({ ids: list(id(), ACKS_PER_REQUEST).required() });

export const pushTokenSchema = record({
  token: line(PUSH_TOKEN_LENGTH).max(PUSH_TOKEN_LENGTH).required('Send a token.'),
});
