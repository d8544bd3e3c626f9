// A reminder is written days before it shows. It says what was planned, never how things stand,
// so it stays true when a teammate has finished, moved or taken over the work since.
import { clockLabel, daysBetween } from '../dates.js';
import { span } from '../events/ownTimes.js';
import { plural, shortened } from '../text.js';

const NAMED = 5;
const LONGEST_NAME = 40;

const cut = (name) => shortened(name, LONGEST_NAME);

/** "Label: a, b, c, d, e and 2 more", or nothing for an empty list. */
function line(label, list, nameOf = ({ title }) => cut(title)) {
  const more = list.length > NAMED ? ` and ${list.length - NAMED} more` : '';
  return list.length > 0 && `${label}: ${list.slice(0, NAMED).map(nameOf).join(', ')}${more}`;
}

const eventName = ({ title, own }) =>
  own.startTime ? `${clockLabel(own.startTime)} ${cut(title)}` : cut(title);
const deadlineName = ({ name, isEnd }) => (isEnd ? `the end of ${name}` : `${name} deadline`);

function workLines(items) {
  const work = items.filter(({ kind }) => kind !== 'event');
  return [
    line(
      'Planned for today',
      work.filter(({ isLate }) => !isLate),
    ),
    line(
      'Planned for earlier',
      work.filter(({ isLate }) => isLate),
    ),
  ];
}

function dateLines({ items, deadlines }, date) {
  const events = items.filter(({ kind }) => kind === 'event');
  const inDays = (days) => deadlines.filter((each) => daysBetween(date, each.date) === days);
  return [
    line('Set for tomorrow', inDays(1), deadlineName),
    line('Set for three days from now', inDays(3), deadlineName),
    line('Put in the calendar', events, eventName),
  ];
}

function worded(headline, rooms, lines) {
  const place = rooms.length === 1 ? rooms[0].name : plural(rooms.length, 'room');
  return { title: `${headline} · ${place}`, text: lines.filter(Boolean).join('\n') };
}

/** A `day` is { rooms, items, deadlines, waiting }. Each gives { title, text }. */
export const morningWords = (day, date) =>
  worded('Your day', day.rooms, [...workLines(day.items), ...dateLines(day, date)]);

export const eveningWords = (day) =>
  worded('Anything to tick off?', day.rooms, workLines(day.items));

export function waitingWords(day, date) {
  const named = new Set(day.items.map((item) => (item.todo ?? item.day?.routine)?.id));
  const rest = day.waiting.filter(({ id }) => !named.has(id));
  const lines = workLines(day.items).filter(Boolean);
  return worded('Pick up where you left off', day.rooms, [
    ...lines,
    line(lines.length > 0 ? 'You also had' : 'You had', rest),
    ...dateLines(day, date),
  ]);
}

export const eventWords = (event, own, room) =>
  worded(cut(event.title), [room], [`Planned for ${span(own)}`]);
