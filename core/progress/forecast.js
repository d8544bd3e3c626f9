export const DAYS_NEEDED = 3;
export const DONE_NEEDED = 3;

/** The only two constants. `bench/forecast.js` tests them on real teams. */
export const FORECAST_SETTINGS = { halfLifeDays: 28, spread: 0.45 };

// Older days weigh nothing.
const HORIZON_DAYS = 365;

/** To-dos a day. Recent days weigh more, and a pace that rests on a few bursts is trusted less. */
function paceOf(counts, halfLifeDays) {
  const weights = counts.map((_, day) => 0.5 ** ((counts.length - day) / halfLifeDays));
  const sumOf = (term) => counts.reduce((sum, count, day) => sum + term(count, weights[day]), 0);
  const done = sumOf((count, weight) => weight * count);
  if (done === 0) return 0;
  const mean = done / sumOf((_, weight) => weight);
  const relativeVariance = sumOf((count, weight) => (weight * (count - mean)) ** 2) / done ** 2;
  return mean / (1 + relativeVariance);
}

/** How many more get done by the end at the pace of `done`, which is measured from `firstDay`. */
function moreAtPace(done, firstDay, { todayIndex, daysLeft }, { halfLifeDays }) {
  const counts = new Array(todayIndex - firstDay + 1).fill(0);
  for (const { doneDay } of done) if (doneDay >= firstDay) counts[doneDay - firstDay] += 1;
  // Today is not over, so it counts only once it helps: a morning never looks like a bad day.
  return Math.max(
    paceOf(counts.slice(0, -1), halfLifeDays) * daysLeft - counts.at(-1),
    paceOf(counts, halfLifeDays) * (daysLeft - 1),
  );
}

/** Work that is not yet due is no sign of slowness: it gets done as dated work has so far. */
function moreByPlan(dated, { todayIndex }) {
  const done = dated.filter(({ doneDay }) => doneDay !== null).length;
  const ahead = dated.filter(({ doneDay, dueDay }) => doneDay === null && dueDay >= todayIndex);
  const settled = dated.length - ahead.length;
  return ahead.length * (settled > 0 ? done / settled : 1);
}

const earliest = (work, field) => work.reduce((day, item) => Math.min(day, item[field]), Infinity);

/**
 * How many to-dos will be done by the end date: { low, likely, high }. Null until there is enough to
 * go on, and after the end. `work` is [{ todo, addedDay, dueDay, doneDay }].
 */
export function forecastOf(work, period, settings = FORECAST_SETTINGS) {
  const done = work.filter(({ doneDay }) => doneDay !== null);
  if (period.phase !== 'running' || done.length < DONE_NEEDED) return null;
  // Days before there was anything to do say nothing about the pace.
  const began = Math.min(Math.max(0, earliest(work, 'addedDay')), earliest(done, 'doneDay'));
  if (period.todayIndex - began < DAYS_NEEDED) return null;

  const firstDay = Math.max(began, period.todayIndex - HORIZON_DAYS);
  const atPaceOf = (some) => moreAtPace(some, firstDay, period, settings);
  const dated = work.filter(({ todo }) => todo.dueDate);
  const byPlan = moreByPlan(dated, period) + atPaceOf(done.filter(({ todo }) => !todo.dueDate));
  const more = Math.min(work.length - done.length, Math.max(atPaceOf(done), byPlan));

  const likely = done.length + more;
  // Even a team that has stopped may start again.
  const doubt = settings.spread * Math.sqrt(Math.max(1, more) * work.length);
  return {
    low: Math.max(done.length, Math.floor(likely - doubt)),
    likely: Math.round(likely),
    high: Math.min(work.length, Math.ceil(likely + doubt)),
  };
}
