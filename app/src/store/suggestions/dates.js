// Suggested dates follow the period, the deadlines and the sizes as a person changes them.
import { addDays, daysBetween } from '../../../../core/dates.js';
import { gather } from '../../../../core/lists.js';
import { datesBySize, spanBefore } from '../../../../core/suggestions/dueDates.js';

const lengthOf = ({ first, last }) => daysBetween(first, last) + 1;

/** The date at the same point of another span. */
export function fitToSpan(date, from, to) {
  if (from.first === to.first && from.last === to.last) return date;
  const share = Math.min(1, (daysBetween(from.first, date) + 1) / lengthOf(from));
  return addDays(to.first, Math.max(1, Math.round(share * lengthOf(to))) - 1);
}

/** The days before a deadline or, without one, the whole period. */
const spanIn = ({ span, firstDay, dates }, deadlineKey) =>
  deadlineKey ? spanBefore(dates[deadlineKey], Object.values(dates), firstDay) : span;

const sizeOf = ({ size, offer }) => size ?? offer.size;

/** New dates for items that were written together to lead up to one deadline, or to the end. */
function datesOfRun(run, deadlineKey, basis) {
  const [from, to] = [run[0].basis, basis].map((each) => spanIn(each, deadlineKey));
  const bySize = (span) =>
    datesBySize(
      run.map((item) => ({ size: sizeOf(item) })),
      span,
    );
  if (!to) return run.map(({ dueDate }) => (deadlineKey ? null : dueDate));
  if (!from) return bySize(to);

  const fitted = run.map(({ dueDate }) => dueDate && fitToSpan(dueDate, from, to));
  const isResized = run.some((item) => sizeOf(item) !== item.offer.size);
  // An addition is dated by the work around it, not by its size.
  const isAmongOthers = run[0].basis.hasWork && !deadlineKey;
  if (!isResized || isAmongOthers || fitted.includes(null)) return fitted;
  const { first } = spanBefore(fitted[0], Object.values(basis.dates), to.first);
  return bySize({ first, last: [...fitted].sort().at(-1) });
}

/**
 * The items, dated for a `basis`: { span, firstDay, dates }, with the date of each deadline by its
 * key. In a first plan, the stages before a deadline's own lead up to it too.
 */
export function withDates(items, deadlines, basis) {
  const ownKey = ({ category }) => deadlines.find(({ name }) => name === category)?.key;
  const computed = items.filter((item) => item.basis);
  function deadlineKeyOf(item) {
    if (item.basis.hasWork) return ownKey(item);
    const rest = computed.slice(computed.indexOf(item)).filter(({ round }) => round === item.round);
    return rest.map(ownKey).find(Boolean);
  }

  const dates = new Map();
  for (const run of gather(computed, (item) => `${item.round}/${deadlineKeyOf(item)}`).values()) {
    datesOfRun(run, deadlineKeyOf(run[0]), basis).forEach((date, at) => dates.set(run[at], date));
  }
  return items.map((item) => (dates.has(item) ? { ...item, dueDate: dates.get(item) } : item));
}
