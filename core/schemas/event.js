import { addDays, daysBetween, isDate } from '../dates.js';
import { EVENTS_PER_SERIES, TEXT_LIMITS } from '../limits.js';
import {
  cleaned,
  date,
  earlierParagraphs,
  flag,
  id,
  line,
  paragraphs,
  record,
  rule,
  writersCalendar,
} from './fields.js';

const time = rule(
  cleaned((text) => text.trim().padStart(5, '0')),
  'Use a time from 00:00 to 23:59.',
  (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
).nullable();

const eventFields = record({
  title: line(TEXT_LIMITS.eventTitle).required('Enter a title.'),
  date: date().required('Choose a date.'),
  allDay: flag(),
  startTime: time,
  endTime: time,
  timeZone: writersCalendar().timeZone,
  note: paragraphs(TEXT_LIMITS.eventNote),
});

const unlessAllDay = (timed) => time.when('allDay', ([allDay]) => (allDay ? time : timed));

/** A whole event. */
export const eventSchema = eventFields.shape({
  startTime: unlessAllDay(time.required('Choose a start time.')),
  endTime: unlessAllDay(
    rule(
      time.required('Choose an end time.'),
      'The end must be later than the start.',
      (endTime, { parent }) => !(endTime <= parent.startTime),
    ),
  ),
});

/** The last date of the longest series that can begin on `first`. */
export const lastRepeatOf = (first) => addDays(first, 7 * (EVENTS_PER_SERIES - 1));

export const weeklyDates = (first, until) =>
  Array.from({ length: Math.floor(daysBetween(first, until) / 7) + 1 }, (_, week) =>
    addDays(first, 7 * week),
  );

const repeatUntil = rule(
  date().nullable(),
  'Choose a date from the event’s own to a year after it.',
  (until, { parent: { date: first } }) =>
    !isDate(first) || (first <= until && until < addDays(lastRepeatOf(first), 7)),
);

export const newEventSchema = eventSchema.shape({ id: id(), repeatUntil });
export const eventEditSchema = eventFields
  .partial()
  .shape({ baseNote: earlierParagraphs(TEXT_LIMITS.eventNote), andFollowing: flag() });
