// Who does each piece: its holder, unless they have too much and someone else has room.
import { leastBy } from '../lists.js';
import { HOURS_A_DAY } from '../progress/sizes.js';
import { isStarted } from '../progress/todoFacts.js';
import { EASY_HOURS_A_DAY } from './newDates.js';
import { dayDone, daysUpTo } from './pieces.js';

const DAYS_WORTH_WAITING = 3;

const canChangeHands = ({ todo }) => !todo.groupId && !isStarted(todo);
// Work given to someone who has gone silent only looks planned.
const quietLast = (hand) => Number(hand.isQuiet);

/** The hours that each hand holds, by the latest day on which they may be done. */
function createLoads(pieces, hands) {
  const limits = [...new Set(pieces.map(({ latest }) => latest))].sort((a, b) => a - b);
  const hoursBy = new Map(hands.map((hand) => [hand, limits.map(() => 0)]));
  const lastDay = limits.findLast(Number.isFinite);

  function add(hand, { latest }, hours) {
    const row = hoursBy.get(hand);
    for (let index = limits.indexOf(latest); index < row.length; index += 1) row[index] += hours;
  }
  for (const piece of pieces) for (const hand of piece.hands) add(hand, piece, piece.hours);

  return {
    /** Whether all that a hand holds from this piece on would fit, with so many `more` hours. */
    fits: (hand, { latest }, more) =>
      limits.every(
        (limit, index) =>
          limit < latest || hoursBy.get(hand)[index] + more <= HOURS_A_DAY * daysUpTo(hand, limit),
      ),
    perDay: (hand, more) =>
      (hoursBy.get(hand).at(-1) + more) /
      (lastDay === undefined ? 1 : Math.max(1, daysUpTo(hand, lastDay))),
    give(piece, taker) {
      for (const hand of piece.hands) add(hand, piece, -piece.hours);
      add(taker, piece, piece.hours);
      piece.hands = [taker];
    },
  };
}

/** In order, finds a hand for what has none, and another for what would keep the team waiting. */
function shortenWaits(pieces, hands, loads) {
  const hoursSoFar = new Map(hands.map((hand) => [hand, 0]));
  for (const piece of pieces) {
    const { hours, due, latest } = piece;
    const pace = due < 0 ? EASY_HOURS_A_DAY : HOURS_A_DAY;
    const dayWith = (hand) => Math.max(due, dayDone(hand, hoursSoFar.get(hand) + hours, pace));
    const best = (some) =>
      leastBy(
        some,
        (hand) => Number(!loads.fits(hand, piece, hours)),
        quietLast,
        dayWith,
        (hand) => loads.perDay(hand, hours),
      );
    const [holder] = piece.hands;

    if (!holder && !piece.todo.groupId) loads.give(piece, best(hands));
    else if (canChangeHands(piece)) {
      const holdersDay = dayWith(holder);
      const relieves = (hand) =>
        dayWith(hand) < holdersDay &&
        (!hand.isQuiet || holder.isQuiet || !loads.fits(holder, piece, 0)) &&
        (loads.fits(hand, piece, hours) || !loads.fits(holder, piece, -hours)) &&
        (holder.first > Math.max(0, due) ||
          loads.perDay(hand, hours) <= loads.perDay(holder, -hours));
      const waitsTooLong = holdersDay > Math.min(latest, Math.max(0, due) + DAYS_WORTH_WAITING);
      const taker = waitsTooLong && best(hands.filter(relieves));
      if (taker) loads.give(piece, taker);
    }
    for (const hand of piece.hands) hoursSoFar.set(hand, hoursSoFar.get(hand) + hours);
  }
}

/** From the last piece back, takes from each hand what it cannot do in time. */
function relieveOverloads(pieces, hands, loads) {
  for (const piece of pieces.filter(canChangeHands).reverse()) {
    if (loads.fits(piece.hands[0], piece, 0)) continue;
    const withRoom = hands.filter((hand) => loads.fits(hand, piece, piece.hours));
    const taker = leastBy(withRoom, quietLast, (hand) => loads.perDay(hand, piece.hours));
    if (taker) loads.give(piece, taker);
  }
}

/** Changes the `hands` of pieces. What is started, and a copy of an Everyone to-do, stays. */
export function handOver(pieces, hands) {
  const loads = createLoads(pieces, hands);
  shortenWaits(pieces, hands, loads);
  relieveOverloads(pieces, hands, loads);
}
