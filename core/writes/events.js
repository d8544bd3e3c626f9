import { addDays, daysBetween } from '../dates.js';
import { pick } from '../lists.js';
import { eventEditSchema, eventSchema, newEventSchema, weeklyDates } from '../schemas/event.js';
import { parse } from '../schemas/fields.js';
import { collectionWrites, findRecord } from './records.js';
import { editedText } from './sharedText.js';

const NO_TIMES = { startTime: null, endTime: null };
const TIMING = ['allDay', 'startTime', 'endTime'];
const timesSchema = eventSchema.pick(TIMING);
const dateSchema = eventSchema.pick(['date']);

const putEvents = (events) => ({
  put: { events: events.map((event) => (event.allDay ? { ...event, ...NO_TIMES } : event)) },
});

/** The later events of a weekly series. Each is a record of its own. */
export const followingEvents = (events, { id, seriesId, date }) =>
  events.filter(
    (each) => seriesId && each.seriesId === seriesId && each.date >= date && each.id !== id,
  );

function create({ id, roomId, body: { repeatUntil, ...body }, actor, deriveId }) {
  const dates = weeklyDates(body.date, repeatUntil ?? body.date);
  const seriesId = dates.length > 1 ? id : null;
  const first = { roomId, allDay: false, note: '', timeZone: null, ...body, seriesId };
  return putEvents(
    dates.map((date, week) => ({
      ...first,
      id: week === 0 ? id : deriveId(date),
      date,
      createdBy: actor.id,
    })),
  );
}

/** A later event takes what was changed in the one edited, but keeps a note of its own. */
function followEdit(later, was, edited, body) {
  const timing = TIMING.some((field) => field in body) ? edited : later;
  const date = addDays(later.date, daysBetween(was.date, edited.date));
  return {
    ...later,
    ...parse(dateSchema, { date }),
    ...pick(timing, TIMING),
    title: body.title ?? later.title,
    timeZone: 'timeZone' in body ? body.timeZone : (later.timeZone ?? null),
    note: later.note === was.note ? edited.note : later.note,
  };
}

function update(event, { state, body: { baseNote, andFollowing, ...body } }) {
  // Giving an all-day event a time says that it is one no longer.
  const allDay = event.allDay && !body.startTime && !body.endTime;
  const note = editedText(event, 'note', body.note, baseNote);
  const merged = { ...event, allDay, ...body, note };
  // One time may be sent alone, so their order is checked on the result.
  const edited = { ...merged, ...parse(timesSchema, merged) };
  const following = andFollowing ? followingEvents(state.events, event) : [];
  return putEvents([edited, ...following.map((later) => followEdit(later, event, edited, body))]);
}

const recordWrites = collectionWrites({
  type: 'event',
  collection: 'events',
  createSchema: newEventSchema,
  updateSchema: eventEditSchema,
  create,
  update,
});

export const eventWrites = {
  ...recordWrites,
  'event.removeFollowing': {
    ...recordWrites['event.remove'],
    summary: 'Delete one event of a weekly series, and all that follow it',
    path: '/events/:id/following',
    apply({ state, id }) {
      const following = followingEvents(state.events, findRecord(state.events, id, 'event'));
      return { remove: { events: [id, ...following.map((event) => event.id)] } };
    },
  },
};
