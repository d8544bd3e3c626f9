const WEEK_DAYS = 7;

// Quotients such as 0.3 × 10 land just beside a whole number.
const snapped = (value) => Number(value.toFixed(6));

/** A pace to aim for, rounded up so that it is enough: [1.5, 'a day'] or [1, 'every 12 days']. */
export function targetPace(perDay) {
  const perWeek = snapped(perDay * WEEK_DAYS);
  if (perWeek < 1) return [1, `every ${Math.floor(snapped(1 / perDay))} days`];
  if (perWeek <= WEEK_DAYS - 1) return [Math.ceil(perWeek), 'a week'];
  const steps = perDay < 10 ? 10 : 1;
  return [Math.max(1, Math.ceil(snapped(perDay * steps)) / steps), 'a day'];
}
