import { eventEditSchema, eventSchema, newEventSchema } from '../schemas/event.js';
import { parse } from '../schemas/fields.js';
import { collectionWrites } from './records.js';
import { editedText } from './sharedText.js';

const NO_TIMES = { startTime: null, endTime: null };
const timesSchema = eventSchema.pick(['allDay', 'startTime', 'endTime']);

const putEvent = (event) => ({
  put: { events: [event.allDay ? { ...event, ...NO_TIMES } : event] },
});

export const eventWrites = collectionWrites({
  type: 'event',
  collection: 'events',
  createSchema: newEventSchema,
  updateSchema: eventEditSchema,
  create: ({ id, roomId, body, actor }) =>
    putEvent({ id, roomId, allDay: false, note: '', ...body, createdBy: actor.id }),
  update(event, { body: { baseNote, ...body } }) {
    // Giving an all-day event a time says that it is one no longer.
    const allDay = event.allDay && !body.startTime && !body.endTime;
    const note = editedText(event, 'note', body.note, baseNote);
    const edited = { ...event, allDay, ...body, note };
    // One time may be sent alone, so their order is checked on the result.
    return putEvent({ ...edited, ...parse(timesSchema, edited) });
  },
});
