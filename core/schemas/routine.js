import { MEMBERS_PER_ROOM, TEXT_LIMITS } from '../limits.js';
import {
  choice,
  date,
  earlierParagraphs,
  flag,
  id,
  line,
  list,
  paragraphs,
  record,
  wholeNumber,
  writersCalendar,
} from './fields.js';

export const routineFields = record({
  title: line(TEXT_LIMITS.routineTitle).required('Enter a title.'),
  weekdays: list(wholeNumber(1, 7), 7).min(1, 'Choose at least one day.').nullable(),
  timesPerWeek: wholeNumber(1, 7).nullable(),
  memberIds: list(id(), MEMBERS_PER_ROOM).min(1, 'Choose at least one person.').nullable(),
  startDate: date(),
  endDate: date().nullable(),
  wantsPhoto: flag(),
});

export const newRoutineSchema = routineFields.shape({ id: id(), ...writersCalendar() });
export const routineEditSchema = routineFields.partial().shape(writersCalendar());

export const dayNote = paragraphs(TEXT_LIMITS.routineNote);

/** Without a `state`, only the note or photo changes. `unlessDone` keeps another device's tick. */
export const routineDaySchema = record({
  date: date().required('Choose a date.'),
  state: choice('done', 'skipped', 'open'),
  unlessDone: flag(),
  note: dayNote,
  baseNote: earlierParagraphs(TEXT_LIMITS.routineNote),
  photoKey: id().nullable(),
  ...writersCalendar(),
});
