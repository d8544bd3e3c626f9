// When each piece is due: on the day that it has, unless that cannot be kept.
import { HOURS_A_DAY } from '../progress/sizes.js';
import { dayDone, daysUpTo, inOrder } from './pieces.js';

/** Catching up at the most that can be asked would be overdue again tomorrow. */
export const EASY_HOURS_A_DAY = HOURS_A_DAY / 2;

/** For each piece, [hand, all the hours that it has to do up to and with that piece]. */
function hoursUpTo(pieces) {
  const soFar = new Map();
  return pieces.map(({ hands, hours }) =>
    hands.map((hand) => [hand, soFar.set(hand, (soFar.get(hand) ?? 0) + hours).get(hand)]),
  );
}

/** The pace of each hand that has overdue work: an easy one, or what its limits need. */
function catchUpPaces(pieces, hours) {
  const paces = new Map();
  pieces.forEach(({ due, latest }, index) => {
    for (const [hand, soFar] of hours[index]) {
      if (due >= 0 && !paces.has(hand)) continue;
      const needed = Math.max(paces.get(hand) ?? EASY_HOURS_A_DAY, soFar / daysUpTo(hand, latest));
      paces.set(hand, Math.min(HOURS_A_DAY, needed));
    }
  });
  return paces;
}

/** No piece comes before one that it came after, or before its hands can have done it. */
function daysInOrder(pieces, hours, paces, choose) {
  let [floor, lastDay] = [0, 0];
  return pieces.map((piece, index) => {
    if (index > 0 && inOrder(pieces[index - 1], piece) !== 0) floor = lastDay;
    const hasSlipped = piece.due < floor;
    const done = hours[index].map(([hand, soFar]) =>
      dayDone(hand, soFar, (hasSlipped && paces.get(hand)) || HOURS_A_DAY),
    );
    const day = choose(piece, Math.max(floor, ...done));
    lastDay = Math.max(lastDay, day);
    return day;
  });
}

/** For each piece, the first day by which it can be done, whatever its limits. */
export const soonestDays = (pieces) =>
  daysInOrder(pieces, hoursUpTo(pieces), new Map(), ({ due }, soonest) => Math.max(due, soonest));

/** For each piece, its `wish` or as soon after as it can be done, but never after its `latest`. */
export function plannedDays(pieces) {
  const hours = hoursUpTo(pieces);
  return daysInOrder(pieces, hours, catchUpPaces(pieces, hours), ({ wish, latest }, soonest) =>
    Math.min(latest, Math.max(wish, soonest)),
  );
}
