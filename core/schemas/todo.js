import { PHOTOS_PER_TODO, RECORDS_PER_ROOM, TEXT_LIMITS, TODOS_PER_REQUEST } from '../limits.js';
import {
  choice,
  date,
  earlierParagraphs,
  flag,
  id,
  instant,
  line,
  list,
  paragraphs,
  record,
  wholeNumber,
} from './fields.js';

/** As an assigneeId, gives each member a linked copy. */
export const EVERYONE = 'everyone';
export const SIZES = ['small', 'medium', 'large'];
export const TOO_MANY_PHOTOS = `A to-do holds up to ${PHOTOS_PER_TODO} photos.`;

const categoryName = line(TEXT_LIMITS.categoryName);
const photoKeys = list(id(), PHOTOS_PER_TODO, TOO_MANY_PHOTOS);

export const categorySchema = record({
  name: categoryName.required('Enter a name.'),
  order: wholeNumber(0, 1_000_000),
  dueDate: date().nullable(),
});

export const todoSchema = record({
  title: line(TEXT_LIMITS.todoTitle).required('Enter a title.'),
  categoryId: id().nullable(),
  assigneeId: id(EVERYONE).nullable(),
  dueDate: date().nullable(),
  size: choice(...SIZES).nullable(),
  memo: paragraphs(TEXT_LIMITS.memo),
  photoKeys,
});

export const newTodoSchema = todoSchema.shape({ id: id(), source: choice('manual', 'ai') });

/** Many at once may name their category, which is made if the room lacks it. */
export const newTodoList = list(
  newTodoSchema.shape({ category: categoryName.nullable() }),
  TODOS_PER_REQUEST,
);

/** Sent beside such a list, to give its categories their deadlines. */
export const deadlineList = list(
  categorySchema.pick(['name', 'dueDate']),
  RECORDS_PER_ROOM.categories,
);

export const todoEditSchema = todoSchema.partial().shape({
  status: choice('open', 'done'),
  doneAt: instant().nullable(),
  started: flag(),
  needsHelp: flag(),
  baseMemo: earlierParagraphs(TEXT_LIMITS.memo),
  addPhotoKeys: photoKeys,
  removePhotoKeys: photoKeys,
  ungroup: flag(),
  ifHeldBy: id(EVERYONE).nullable(),
});

export const assignmentsSchema = record({
  assignments: list(
    record({
      id: id().required(),
      from: id().nullable().defined(),
      to: id().nullable().defined(),
    }),
    RECORDS_PER_ROOM.todos,
  ).required(),
});
