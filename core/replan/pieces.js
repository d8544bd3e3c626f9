// The open work of a room as a plan sees it. Days are numbers from the plan's first day, which is 0.
import { groupKeyOf } from '../copies.js';
import { daysBetween } from '../dates.js';
import { gather } from '../lists.js';
import { dueDayOf } from '../progress/dueDay.js';
import { isAwayOn } from '../progress/presence.js';
import { hoursOf } from '../progress/sizes.js';
import { isDone } from '../progress/todoFacts.js';
import { byId, membersOf } from '../roomState.js';

export const firstPlanDay = ({ startDate }, today) => (startDate > today ? startDate : today);

/** A hand is a member, with the `first` day on which they are there. */
export function handsOf(state, today) {
  const start = firstPlanDay(state.room, today);
  return membersOf(state).map((member) => ({
    id: member.id,
    first: isAwayOn(member, start) ? daysBetween(start, member.awayUntil) + 1 : 0,
  }));
}

/** The day on which a hand has done so many hours, at so many a day. */
export const dayDone = (hand, hours, pace) => hand.first + Math.ceil(hours / pace) - 1;

export const daysUpTo = (hand, day) => Math.max(0, day + 1 - hand.first);

/** Nobody can take over a copy of an Everyone to-do, so the team's dates do not wait for one who is away. */
const countsFor = (todo, hand) => Boolean(hand) && !(todo.groupId && hand.first > 0);

/**
 * One piece for each open to-do, or for all the open copies of an Everyone to-do, soonest first.
 * `own`, `deadline` and `end` are Infinity where there is none; `due` is the earliest of them.
 */
export function piecesOf(state, hands, { today, timeZone }) {
  const start = firstPlanDay(state.room, today);
  const days = new Map([[null, Infinity]]);
  const dayOf = (date) => {
    if (!days.has(date)) days.set(date, daysBetween(start, date));
    return days.get(date);
  };
  const open = state.todos.filter((todo) => !isDone(todo));
  const pieces = [...gather(open, groupKeyOf).values()].map((copies) => {
    const [todo] = copies;
    const holders = copies.map(({ assigneeId }) => byId(hands).get(assigneeId));
    return {
      todo,
      hours: hoursOf(todo),
      hands: holders.filter((hand) => countsFor(todo, hand)),
      own: dayOf(todo.dueDate ?? null),
      deadline: dayOf(byId(state.categories).get(todo.categoryId)?.dueDate ?? null),
      end: dayOf(state.room.endDate),
      due: dayOf(dueDayOf(state, todo, timeZone)),
    };
  });
  return pieces.sort(inOrder);
}

/** Zero for two pieces between which there is no order to keep. */
export const inOrder = (a, b) => a.due - b.due || (a.own === b.own ? 0 : a.own - b.own);

const ifAhead = (day) => (day < 0 ? Infinity : day);

/** Sets each piece's `latest` day: its own limit, or that of work which comes after it. */
export function setLatestDays(pieces) {
  let [latest, ofLater] = [Infinity, Infinity];
  for (let index = pieces.length - 1; index >= 0; index -= 1) {
    const piece = pieces[index];
    if (pieces[index + 1] && inOrder(piece, pieces[index + 1]) !== 0) ofLater = latest;
    piece.latest = Math.min(ofLater, ifAhead(piece.deadline), ifAhead(piece.end));
    latest = Math.min(latest, piece.latest);
  }
}
