import { TEXT_LIMITS } from '../limits.js';
import { date, id, line, list, paragraphs, record } from '../schemas/fields.js';
import { roomSchema } from '../schemas/room.js';

export const MOST_SUGGESTIONS = 10;
export const STEER_LENGTH = 80;
export const MOST_AVOIDED = 100;

/** The body of POST /ai/todos. With `roomId`, the room's own goal and dates are used. */
export const suggestionRequestSchema = record({
  goal: paragraphs(TEXT_LIMITS.goal).when('roomId', ([roomId], goal) =>
    roomId ? goal : goal.required('Enter a goal.'),
  ),
  startDate: date(),
  endDate: roomSchema.fields.endDate.optional(),
  today: date(),
  roomId: id().when('todoId', ([todoId], roomId) =>
    todoId ? roomId.required('Name the room that the to-do is in.') : roomId,
  ),
  todoId: id(),
  steer: line(STEER_LENGTH),
  avoid: list(line(TEXT_LIMITS.todoTitle), MOST_AVOIDED),
});
