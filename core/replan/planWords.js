import { longDate, shortDate } from '../dates.js';
import { overrunNote } from '../progress/dueDay.js';
import { hoursLabel, hoursOf, HOURS_A_DAY } from '../progress/sizes.js';
import { byId, nameOf } from '../roomState.js';
import { factsLine, plural } from '../text.js';

export const limitName = (state, categoryId) =>
  categoryId ? `Deadline of ${byId(state.categories).get(categoryId)?.name}` : 'End date';

export const wasNote = (date, today) => (date ? `Was ${shortDate(date, today)}` : 'Had no date');

/** What a move changes: "Was 15 Mar · Ann → Ben (quiet) · 3 h". */
export function moveNote(
  state,
  { id, from, to, fromDate, toDate },
  { members, usesSizes, period },
) {
  const todo = byId(state.todos).get(id);
  const name = (userId) => (userId ? nameOf(state, userId) : 'Nobody');
  return factsLine(
    fromDate !== toDate && wasNote(fromDate, period.today),
    from !== to && `${name(from)} → ${name(to)}${byId(members).get(to)?.quiet ? ' (quiet)' : ''}`,
    usesSizes && hoursLabel(hoursOf(todo)),
    overrunNote(state, { ...todo, dueDate: toDate }, period.today),
  );
}

/** "5 new dates and 2 hand-overs", for { moves, limits }. */
export function changesLabel({ moves, limits }) {
  const dates = moves.filter(({ fromDate, toDate }) => fromDate !== toDate).length + limits.length;
  const handOvers = moves.filter(({ from, to }) => from !== to).length;
  return [dates > 0 && plural(dates, 'new date'), handOvers > 0 && plural(handOvers, 'hand-over')]
    .filter(Boolean)
    .join(' and ');
}

function excessSentence(state, { hours, date, userIds }, { usesSizes, period }) {
  const amount = usesSizes
    ? `${plural(hours, 'hour')} too much`
    : `${plural(Math.ceil(hours / hoursOf({})), 'to-do')} too many`;
  const who = userIds.length === 1 ? nameOf(state, userIds[0]) : 'The team';
  return `${who} has about ${amount} by ${longDate(date, period.today)}.`;
}

/** { title, text } for what fitOf says of a room. */
export function fitWords(state, fit, progress) {
  const { usesSizes, period } = progress;
  if (fit.fits) {
    const pace = usesSizes ? `, at no more than ${HOURS_A_DAY} hours a day each` : '';
    const text = `Everything can be done by ${longDate(state.room.endDate, period.today)}${pace}.`;
    return { title: 'This plan fits', text };
  }
  const sentences = [
    fit.overdue > 0 && `${plural(fit.overdue, 'to-do')} would stay overdue.`,
    fit.hours > 0 && excessSentence(state, fit, progress),
  ];
  return { title: 'This doesn’t fit', text: sentences.filter(Boolean).join(' ') };
}

/** The offer to move the limits that the work cannot meet: "Move Proposal to 25 Mar". */
export function moveLimitsLabel(state, limits, today) {
  const [{ categoryId, to }] = limits;
  const end = limits.find((limit) => !limit.categoryId);
  if (end && limits.length > 1) {
    return `Move ${plural(limits.length - 1, 'deadline')}, and the end to ${shortDate(end.to, today)}`;
  }
  if (limits.length > 1) return `Move ${limits.length} deadlines`;
  const what = categoryId ? byId(state.categories).get(categoryId).name : 'the end';
  return `Move ${what} to ${shortDate(to, today)}`;
}
