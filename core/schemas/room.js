import { INVITE_CODE_LENGTH, readInviteCode } from '../inviteCode.js';
import { TEXT_LIMITS } from '../limits.js';
import {
  cleaned,
  date,
  flag,
  id,
  line,
  paragraphs,
  record,
  rule,
  writersCalendar,
} from './fields.js';
import { deadlineList, newTodoList } from './todo.js';

export const roomSchema = record({
  name: line(TEXT_LIMITS.roomName).required('Enter a name.'),
  goal: paragraphs(TEXT_LIMITS.goal).required('Enter a goal.'),
  startDate: date().required('Choose a start date.'),
  endDate: rule(
    date().required('Choose an end date.'),
    'The end date must be on or after the start date.',
    (endDate, { parent }) => !(endDate < parent.startDate),
  ),
});

export const newRoomSchema = roomSchema.shape({
  id: id(),
  todos: newTodoList,
  categories: deadlineList,
});

export const joinSchema = record({
  code: rule(
    cleaned((text) => readInviteCode(text) ?? text).required('Enter the invite code.'),
    `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
    (code) => readInviteCode(code) === code,
  ),
  today: date(),
});

/** `unlessLast` comes from a member who was told that the room stays open behind them. */
export const leaveSchema = record({ unlessLast: flag() });

export const awaySchema = record({
  awayUntil: date().nullable().defined('Choose a date.'),
  ...writersCalendar(),
});

export const timeZoneSchema = record(writersCalendar()).pick(['timeZone']);
