import { TEXT_LIMITS } from '../limits.js';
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

export const newEventSchema = eventSchema.shape({ id: id() });
export const eventEditSchema = eventFields
  .partial()
  .shape({ baseNote: earlierParagraphs(TEXT_LIMITS.eventNote) });
