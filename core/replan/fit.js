import { addDays } from '../dates.js';
import { gather, sumOf } from '../lists.js';
import { HOURS_A_DAY } from '../progress/sizes.js';
import { daysUpTo, firstPlanDay, handsOf, piecesOf } from './pieces.js';

/**
 * How far a room's open work is from fitting. `overdue` counts what is past its day. Of the rest,
 * `hours` more are due by `date` than there is time for, at worst; `userIds` are whose they are.
 */
export function fitOf(state, period) {
  const hands = handsOf(state, period.today);
  const pieces = piecesOf(state, hands, period);
  const ahead = pieces.filter(({ due }) => due >= 0);
  const held = new Map(hands.map((hand) => [hand, 0]));
  let unheld = 0;
  let worst = { hours: 0, date: null, userIds: [] };

  for (const [day, due] of gather(ahead, (piece) => piece.due)) {
    for (const { todo, hands: holders, hours } of due) {
      for (const hand of holders) held.set(hand, held.get(hand) + hours);
      if (!todo.assigneeId && !todo.groupId) unheld += hours;
    }
    const over = hands.map((hand) => held.get(hand) - HOURS_A_DAY * daysUpTo(hand, day));
    const hours = Math.max(sumOf(over.filter((each) => each > 0)), sumOf(over) + unheld);
    if (hours <= worst.hours) continue;
    worst = {
      hours,
      date: addDays(firstPlanDay(state.room, period.today), day),
      userIds: hands.filter((_, index) => over[index] > 0).map(({ id }) => id),
    };
  }
  const overdue = pieces.length - ahead.length;
  return { ...worst, overdue, fits: overdue === 0 && worst.hours === 0 };
}
