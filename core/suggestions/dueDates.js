import { addDays, daysBetween } from '../dates.js';
import { wordSet, wordsOf } from './terms.js';

const QUICK = 1;
const USUAL = 2;
const LONG = 4;

const QUICK_VERBS = wordSet(`
  agree announce ask assign book borrow buy check choose confirm contact decide define enrol
  identify invite list order pack pick print register reserve schedule select send set share sign
  sit submit`);
const LONG_VERBS = wordSet(`
  build develop draft drill film implement learn paint practice practise record rehearse sew solve
  study train work write`);
const RECURS = /\b(daily|weekly|(every|each|a|per) (day|week|weekend))\b|매일|매주|주 \d+회/i;
const QUICK_IN_KOREAN = /(정하|예약하|접수하|신청하|주문하|확인하|제출하|고르)기$/;

/** How much of the period a to-do deserves, judged by its verb. */
function effortOf(title) {
  const [verb] = wordsOf(title);
  if (QUICK_VERBS.has(verb) || QUICK_IN_KOREAN.test(title)) return QUICK;
  return LONG_VERBS.has(verb) || RECURS.test(title) ? LONG : USUAL;
}

/** The days that are left to plan in, or null when there are none or no end was given. */
export function daysLeft({ startDate, endDate, today }) {
  const first = [startDate, today].filter(Boolean).sort().at(-1);
  return first && endDate && first <= endDate ? { first, last: endDate } : null;
}

/**
 * Returns a function that dates to-dos as they arrive, in order. Each takes its share of what is
 * left, supposing that those to come are of usual effort, so the last falls on the last day.
 */
export function createScheduler(span, expectedCount) {
  if (!span) return () => null;
  const days = daysBetween(span.first, span.last) + 1;
  let daysUsed = 0;
  let toCome = expectedCount;
  return (title) => {
    const effort = effortOf(title);
    toCome = Math.max(0, toCome - 1);
    daysUsed += ((days - daysUsed) * effort) / (effort + toCome * USUAL);
    return addDays(span.first, Math.min(days, Math.ceil(daysUsed)) - 1);
  };
}
