import { TEXT_LIMITS } from '../limits.js';
import { choice, date, id, line, list, record } from '../schemas/fields.js';

export const ACKS_PER_REQUEST = 500;
const PUSH_TOKEN_LENGTH = 512;

export const nudgeSchema = record({
  id: id(),
  toId: id().required('Choose a teammate.'),
  todoId: id().nullable(),
  message: line(TEXT_LIMITS.nudgeMessage).nullable(),
});

export const replySchema = record({
  reply: choice('on_it', 'need_help', 'away').required('Choose a reply.'),
  until: date()
    .nullable()
    .when('reply', { is: 'away', then: (until) => until.required('Choose your last day away.') }),
  todoId: id().nullable(),
});

export const ackSchema = record({ ids: list(id(), ACKS_PER_REQUEST).required() });

export const pushTokenSchema = record({
  token: line(PUSH_TOKEN_LENGTH).max(PUSH_TOKEN_LENGTH).required('Send a token.'),
});
