import { daysBetween } from '../dates.js';
import { isMissed } from './deadlines.js';

// A day's place on the chart is its close, so the left edge is "day -1" and the lines start at 0.
const MARGIN = { top: 22, right: 10, bottom: 22, left: 4 };
const FLAG = 'h9l-3,3.5l3,3.5h-9Z';
const ROUNDING_SLACK = 1e-6;

/** The scales and SVG paths of a burn-up chart of the given size. */
export function chartGeometry(progress, { days, plan }, width, height) {
  const { period, forecast, team, deadlines } = progress;
  const endDay = period.days - 1;
  const latestDay = days.length - 1;
  const lastDay = Math.max(endDay, latestDay);
  const dayWidth = (width - MARGIN.left - MARGIN.right) / (lastDay + 1);
  const floor = height - MARGIN.bottom;
  const x = (day) => MARGIN.left + (day + 1) * dayWidth;
  const y = (count) => floor - (count / team.total) * (floor - MARGIN.top);
  const at = (day, count) => `${x(day).toFixed(1)},${y(count).toFixed(1)}`;

  const started = period.phase !== 'before';
  const doneLine = `M${at(-1, 0)}${days.map(({ done }, day) => `L${at(day, done)}`).join('')}`;
  const scopeSteps = days.flatMap(({ added, scope }, day) =>
    added > 0 ? `H${x(day - 1).toFixed(1)}V${y(scope).toFixed(1)}` : [],
  );
  const planCorners = plan.flatMap((count, day) => {
    const isStraight = Math.abs(plan[day - 1] + plan[day + 1] - 2 * count) < ROUNDING_SLACK;
    return isStraight ? [] : `L${at(day, count)}`;
  });
  const fromToday = `M${at(latestDay, team.done)}`;

  function flagOf(deadline) {
    const day = daysBetween(period.startDate, deadline.dueDate);
    if (day < 0 || day > lastDay) return [];
    const tip = `M${at(day, team.total)}`;
    const missed = isMissed(deadline, period.today);
    return { id: deadline.id, missed, pole: `${tip}V${floor}`, cloth: `${tip}${FLAG}` };
  }

  return {
    x,
    y,
    top: MARGIN.top,
    floor,
    lastDay,
    dayAt: (left) => Math.min(lastDay, Math.max(0, Math.round((left - x(0)) / dayWidth))),
    scope: `M${at(-1, days[0].scope)}${scopeSteps.join('')}H${x(lastDay)}`,
    plan: `M${at(-1, 0)}${planCorners.join('')}`,
    done: started && { line: doneLine, area: `${doneLine}V${floor}Z` },
    flags: deadlines.flatMap(flagOf),
    forecast: Boolean(forecast) &&
      team.open > 0 && {
        line: `${fromToday}L${at(endDay, forecast.likely)}`,
        range: `${fromToday}L${at(endDay, forecast.low)}L${at(endDay, forecast.high)}Z`,
      },
  };
}
