import { TEXT_LIMITS } from '../limits.js';
import { choice, date, id, line, list, paragraphs, record } from '../schemas/fields.js';
import { roomSchema } from '../schemas/room.js';

export const MOST_SUGGESTIONS = 10;
/** With this many to-dos there is a plan, and suggestions add to it. */
export const FEWEST_TO_ADD_TO = 3;
export const STEER_LENGTH = 80;
export const MOST_AVOIDED = 100;
export const BRIEF_LENGTH = 20_000;
export const QUOTE_LENGTH = 240;
export const PDF_LIMITS = { megabytes: 10, pages: 50 };

const title = line(TEXT_LIMITS.todoTitle);
const categoryName = line(TEXT_LIMITS.categoryName).required('Name the category.');

/** The body of POST /ai/todos. With `roomId`, the room's own goal and dates are used. */
export const suggestionRequestSchema = record({
  goal: paragraphs(TEXT_LIMITS.goal).when(['roomId', 'brief'], (others, goal) =>
    others.some(Boolean) ? goal : goal.required('Enter a goal.'),
  ),
  brief: paragraphs(BRIEF_LENGTH),
  dateOrder: choice('dayFirst', 'monthFirst'),
  startDate: date(),
  endDate: roomSchema.fields.endDate.optional(),
  today: date(),
  roomId: id().when('todoId', ([todoId], roomId) =>
    todoId ? roomId.required('Name the room that the to-do is in.') : roomId,
  ),
  todoId: id(),
  part: record({
    name: categoryName,
    dueDate: date().nullable(),
    quote: line(QUOTE_LENGTH),
    after: date().nullable(),
  }),
  steer: line(STEER_LENGTH),
  planned: list(
    record({
      title: title.required('Enter a title.'),
      category: categoryName,
      dueDate: date().nullable(),
    }),
    MOST_AVOIDED,
  ),
  avoid: list(title, MOST_AVOIDED),
});
