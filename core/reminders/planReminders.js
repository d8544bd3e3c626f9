import { addDays, dateOf, HOUR_MS, MINUTE_MS } from '../dates.js';
import { ownTimes } from '../events/ownTimes.js';
import { isDone } from '../progress/todoFacts.js';
import { includes, lastDayOf } from '../routines/schedule.js';
import { instantIn } from '../timeZones.js';
import { KINDS } from '../today/today.js';
import { outlookOf } from './outlook.js';
import { eveningWords, eventWords, morningWords, waitingWords } from './reminderWords.js';

// iOS keeps 64, and silently drops the rest.
export const MOST_REMINDERS = 60;
const DAYS_AHEAD = 60;
/** How late a reminder is still worth showing. */
export const LATEST_MS = HOUR_MS;
// So that a long run of busy days cannot crowd out tomorrow's meeting.
const NEAREST_EVENTS = 16;
const NO_NUDGES = [];

export const DEFAULT_SETTINGS = {
  morning: true,
  morningTime: '09:00',
  evening: true,
  eveningTime: '20:00',
  waiting: true,
  event: true,
  eventMinutes: 30,
};

const byKind = (a, b) =>
  KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || (a.own?.startsAt ?? 0) - (b.own?.startsAt ?? 0);
const byTime = (a, b) => a.at - b.at;

/** The rooms' days as one, or null if they hold nothing. */
function together(days) {
  const busy = days.filter((day) => day.items.length + day.deadlines.length + day.waiting.length);
  if (busy.length === 0) return null;
  return {
    rooms: busy.map(({ room }) => room),
    items: busy.flatMap(({ items }) => items).sort(byKind),
    deadlines: busy.flatMap(({ deadlines }) => deadlines),
    waiting: busy.flatMap(({ waiting }) => waiting),
  };
}

const withoutEvents = (items) => items.filter(({ kind }) => kind !== 'event');

function dailyReminders(date, days, settings) {
  const reminder = (slot, kind, day, wordsOf) => ({
    id: `${date}/${slot}`,
    kind,
    at: instantIn(null, date, settings[`${slot}Time`]),
    roomId: day.rooms.length === 1 ? day.rooms[0].id : null,
    ...wordsOf(day, date),
  });
  const morning = together(
    days.map((day) => ({
      ...day,
      items: settings.event ? day.items : withoutEvents(day.items),
      waiting: settings.waiting ? day.waiting : [],
    })),
  );
  const evening = together(
    days.map(({ room, items }) => ({
      room,
      items: withoutEvents(items),
      deadlines: [],
      waiting: [],
    })),
  );
  return [
    morning?.waiting.length > 0
      ? reminder('morning', 'waiting', morning, waitingWords)
      : settings.morning && morning && reminder('morning', 'morning', morning, morningWords),
    settings.evening && evening && reminder('evening', 'evening', evening, eveningWords),
  ].filter(Boolean);
}

function eventReminders(rooms, today, { eventMinutes }, now) {
  // An event's own date may be two days from this device's.
  const [first, last] = [addDays(today, -2), addDays(today, DAYS_AHEAD)];
  const timed = ({ startTime, date }) => startTime && first <= date && date <= last;
  return rooms
    .flatMap(({ state: { room, events }, outlook }) =>
      events
        .filter(timed)
        .map((event) => ({ event, room, own: ownTimes(event) }))
        .filter(({ own }) => outlook.isThere(own.date)),
    )
    .map((placed) => ({ ...placed, at: placed.own.startsAt - eventMinutes * MINUTE_MS }))
    .filter(({ at }) => at > now)
    .sort(byTime)
    .slice(0, MOST_REMINDERS)
    .map(({ event, room, own, at }) => ({
      id: `event/${event.id}`,
      kind: 'event',
      at,
      roomId: room.id,
      ...eventWords(event, own, room),
    }));
}

/**
 * The notifications that a person's device should show after `now` (in milliseconds) if nothing
 * more gets done, soonest first: [{ id, kind, at, roomId, title, text }]. `roomId` is null for one
 * about several rooms. An id names a slot, so that planning again replaces only what has changed.
 */
export function planReminders({ rooms: states, userId, nudges = NO_NUDGES, settings, now }) {
  const today = dateOf(now);
  const rooms = states
    .filter(({ room }) => room.endDate >= today)
    .map((state) => ({ state, outlook: outlookOf(state, userId, nudges, today) }));

  const daily = [];
  for (let ahead = 0; ahead <= DAYS_AHEAD && daily.length < MOST_REMINDERS; ahead += 1) {
    const date = addDays(today, ahead);
    const days = rooms.map(({ outlook }) => outlook.on(date)).filter(Boolean);
    daily.push(...dailyReminders(date, days, settings).filter(({ at }) => at > now));
  }

  const events = settings.event ? eventReminders(rooms, today, settings, now) : [];
  const first = [...daily, ...events.slice(0, NEAREST_EVENTS)].sort(byTime);
  return [...first, ...events.slice(NEAREST_EVENTS)].slice(0, MOST_REMINDERS).sort(byTime);
}

/** Whether a room holds work or a meeting to remind someone of, without planning anything. */
export function hasSomethingAhead({ room, todos, routines, events }, userId, today) {
  if (!room || room.endDate < today) return false;
  return (
    todos.some((todo) => todo.assigneeId === userId && !isDone(todo)) ||
    routines.some((routine) => includes(routine, userId) && lastDayOf(routine, room) >= today) ||
    events.some(({ date }) => date >= today)
  );
}
