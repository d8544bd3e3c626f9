const DAYS_IN = { day: 1, week: 7 };

// Quotients such as 0.3 × 10 land just beside a whole number.
const snapped = (value) => Number(value.toFixed(6));

const unitFor = (perDay) => (snapped(perDay) >= 1 ? 'day' : 'week');

function paceIn(unit, perDay, round) {
  const count = perDay * DAYS_IN[unit];
  const steps = count < 10 ? 10 : 1;
  return [Math.max(1, round(snapped(count * steps))) / steps, `a ${unit}`];
}

/** A pace to aim for, rounded up so that it is enough: [1.5, 'a day'] or [1, 'every 12 days']. */
export function targetPace(perDay) {
  const perWeek = snapped(perDay * DAYS_IN.week);
  if (perWeek < 1) return [1, `every ${Math.floor(snapped(1 / perDay))} days`];
  return perWeek > 6
    ? paceIn('day', Math.max(1, perDay), Math.ceil)
    : [Math.ceil(perWeek), 'a week'];
}

/** A forecast's `pace` and `paceNeeded`, where it has them, in one unit so that they compare. */
export function paceLabels({ pace, paceNeeded }) {
  if (!pace) return { paceNeeded: paceNeeded && targetPace(paceNeeded).join(' ') };
  const unit = unitFor(Math.min(pace, paceNeeded ?? pace));
  return {
    pace: paceIn(unit, pace, Math.round).join(' '),
    paceNeeded: paceNeeded && paceIn(unit, paceNeeded, Math.ceil).join(' '),
  };
}
