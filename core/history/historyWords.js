import { clockLabelAt, dateOf, HOUR_MS, shortDate } from '../dates.js';
import { byId, nameOf } from '../roomState.js';
import { EVERYONE } from '../schemas/todo.js';

const quoted = (title) => `“${title}”`;

function dateChange({ from, to }, what, { day }) {
  if (!to) return `removed ${what}, which was ${day(from)}`;
  return from ? `moved ${what} from ${day(from)} to ${day(to)}` : `set ${what} to ${day(to)}`;
}

function handOver({ from, to, actorId, cause }, it, { name }) {
  if (cause === 'leave') return `left the room, so nobody has ${it}`;
  if (to === actorId) return from ? `took ${it} over from ${name(from)}` : `took ${it}`;
  if (!to) return from === actorId ? `gave ${it} up` : `took ${it} away from ${name(from)}`;
  const giver = from && from !== actorId ? ` from ${name(from)}` : '';
  return `handed ${it}${giver} to ${name(to)}`;
}

const isOthers = ({ ownerId, actorId }) => Boolean(ownerId) && ownerId !== actorId;

const DEEDS = {
  created(line, it, { name }) {
    if (line.isEcho && !isOthers(line)) return `got a copy of ${it}`;
    if (line.forEveryone) return `added ${it} for everyone`;
    return isOthers(line) ? `added ${it} for ${name(line.ownerId)}` : `added ${it}`;
  },
  deleted(line, it, { name }) {
    if (!line.todoId) return `deleted the routine ${it}`;
    if (line.forEveryone) return `deleted ${it} for everyone`;
    return isOthers(line) ? `deleted ${it}, which was ${name(line.ownerId)}’s` : `deleted ${it}`;
  },
  status(line, it, { name }) {
    if (line.to === 'open') return `unticked ${it}`;
    return isOthers(line) ? `ticked ${it} for ${name(line.ownerId)}` : `finished ${it}`;
  },
  title: ({ from, to }) => `renamed ${quoted(from)} to ${quoted(to)}`,
  assigneeId: handOver,
  size({ from, to }, it) {
    if (!to) return `removed the size of ${it}, which was ${from}`;
    return from ? `changed ${it} from ${from} to ${to}` : `sized ${it} as ${to}`;
  },
  categoryId: ({ to }, it, { category }) => `moved ${it} to ${category(to)}`,
  dueDate(line, it, words) {
    if (line.categoryId) return dateChange(line, `the deadline of ${it}`, words);
    return dateChange(line, it === 'it' ? 'the date' : `the date of ${it}`, words);
  },
  startDate: (line, _, words) => dateChange(line, 'the room’s start', words),
  endDate: (line, _, words) => dateChange(line, 'the room’s end', words),
};

/** What follows the name of whoever did it. On a to-do's own page, the to-do is "it". */
export function deedOf(line, state, { today, onItsPage }) {
  const words = {
    day: (date) => shortDate(date, today),
    name: (id) => (id === EVERYONE ? 'everyone' : nameOf(state, id)),
    category: (id) => byId(state.categories).get(id)?.name ?? 'a category that has since gone',
  };
  const it = onItsPage ? 'it' : quoted(line.title);
  // A newer server may keep more fields.
  return DEEDS[line.field]?.(line, it, words) ?? `changed ${it}`;
}

/** A tick made offline, or entered afterwards, has two times. */
export function whenOf({ at, doneAt, cause }, today) {
  const moment = (instant) => `${shortDate(dateOf(instant), today)}, ${clockLabelAt(instant)}`;
  if (cause === 'undo') return `${moment(at)} · with Undo`;
  if (cause === 'replan') return `${moment(at)} · in a re-plan`;
  const cameLate = doneAt && Date.parse(at) - Date.parse(doneAt) > HOUR_MS;
  return cameLate ? `Dated ${moment(doneAt)}\nReceived ${moment(at)}` : moment(at);
}
