import { setImmediate as nextTurn } from 'node:timers/promises';
import ical, { foldLines, ICalEventTransparency } from 'ical-generator';
import { addDays } from '../../../core/dates.js';
import { isMember } from '../../../core/roomState.js';
import { datesOnEarth, instantIn } from '../../../core/timeZones.js';
import { currentRoomIds } from '../rooms/queries.js';
import { entriesOf, mostUseful } from './entries.js';

const CALENDAR = { name: 'Goal Rooms', prodId: '//Goal Rooms//My calendar//EN', ttl: 60 * 60 };
const LAST_LINE = 'END:VCALENDAR';

// The library reads a Date's UTC fields, so the server's own zone plays no part.
function timesOf({ date, startTime, endTime, timeZone }) {
  if (!startTime) return { allDay: true, start: new Date(date), end: new Date(addDays(date, 1)) };
  const at = (time) => new Date(instantIn(timeZone ?? 'UTC', date, time));
  // Without a zone, an event reads alike everywhere, as it does in the app.
  return { start: at(startTime), end: at(endTime), floating: !timeZone };
}

async function gatherEntries(app, userId) {
  const { earliest } = datesOnEarth(app.now());
  let entries = [];
  for (const roomId of await currentRoomIds(app.database.db, userId)) {
    const state = await app.rooms.find(roomId);
    if (!state || !isMember(state, userId)) continue;
    entries = mostUseful([...entries, ...entriesOf(state, userId)], earliest);
    await nextTurn();
  }
  return entries;
}

/** A user's calendar as iCalendar text. Folding lines is slow, so others are served between entries. */
export async function writeCalendar(app, userId) {
  const calendar = ical(CALENDAR);
  const parts = [calendar.toString().slice(0, -LAST_LINE.length)];
  for (const entry of await gatherEntries(app, userId)) {
    const event = calendar.createEvent({
      id: entry.id,
      stamp: new Date(app.now()),
      summary: entry.title,
      description: entry.roomName,
      transparency: ICalEventTransparency[entry.startTime ? 'OPAQUE' : 'TRANSPARENT'],
      ...timesOf(entry),
    });
    parts.push(foldLines(event.toString()));
    await nextTurn();
  }
  return `${parts.join('')}${LAST_LINE}\r\n`;
}
