// What a calendar holds. Whoever has the address can read it, so it names no person, memo or note.
import { daysBetween } from '../../../core/dates.js';
import { dueDayOf } from '../../../core/progress/dueDay.js';
import { isDone } from '../../../core/progress/todoFacts.js';
import { byId } from '../../../core/roomState.js';

export const MOST_ENTRIES = 2000;

/** { id, title, roomName, date }, and for an event its times and zone. */
export function entriesOf(state, userId) {
  const { room } = state;
  const entry = (kind, { id }, title, when) => ({
    id: `${kind}-${id}@goalrooms`,
    title,
    roomName: room.name,
    ...when,
  });
  const myZone = byId(state.people).get(userId).timeZone ?? 'UTC';
  const events = state.events.map(({ id, title, date, startTime, endTime, timeZone }) =>
    entry('event', { id }, title, { date, startTime, endTime, timeZone }),
  );
  const deadlines = state.categories
    .filter(({ dueDate }) => dueDate)
    .map(({ id, name, dueDate }) =>
      entry('deadline', { id }, `Deadline: ${name}`, { date: dueDate }),
    );
  const todos = state.todos
    .filter((todo) => todo.assigneeId === userId && todo.dueDate && !isDone(todo))
    .map((todo) =>
      entry('todo', todo, `Due: ${todo.title}`, { date: dueDayOf(state, todo, myZone) }),
    );
  const end = entry('end', room, `D-Day: ${room.name}`, { date: room.endDate });
  return [...events, ...deadlines, ...todos, end];
}

/** As many as a calendar holds: what is to come, soonest first, and then the past, latest first. */
export function mostUseful(entries, today) {
  if (entries.length <= MOST_ENTRIES) return entries;
  return entries
    .map((entry) => ({ entry, days: daysBetween(today, entry.date) }))
    .sort((a, b) => (a.days < 0) - (b.days < 0) || Math.abs(a.days) - Math.abs(b.days))
    .slice(0, MOST_ENTRIES)
    .map(({ entry }) => entry);
}
