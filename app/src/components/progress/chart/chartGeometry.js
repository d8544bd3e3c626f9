// A day's place on the chart is its close, so the left edge is "day -1" and the lines start at 0.
const MARGIN = { top: 22, right: 8, bottom: 22, left: 4 };
// A forecast far past the end would squeeze the period itself into a corner.
const MOST_OVERRUN = 0.4;

function lastDayShown({ period, forecast }, days) {
  const endDay = period.days - 1;
  const reach = forecast.kind === 'dated' ? (forecast.latest?.day ?? Infinity) : 0;
  const drawn = Math.max(endDay, days.length - 1);
  return Math.max(drawn, Math.min(reach, drawn + Math.ceil(period.days * MOST_OVERRUN)));
}

/** The scales and SVG paths of a burn-up chart of the given size. */
export function chartGeometry(progress, days, width, height) {
  const { period, forecast, team } = progress;
  const lastDay = lastDayShown(progress, days);
  const dayWidth = (width - MARGIN.left - MARGIN.right) / (lastDay + 1);
  const floor = height - MARGIN.bottom;
  const x = (day) => MARGIN.left + (day + 1) * dayWidth;
  const y = (count) => floor - (count / team.total) * (floor - MARGIN.top);
  const at = (day, count) => `${x(day).toFixed(1)},${y(count).toFixed(1)}`;

  const latestDay = days.length - 1;
  const started = period.phase !== 'before';
  const doneLine = `M${at(-1, 0)}${days.map(({ done }, day) => `L${at(day, done)}`).join('')}`;
  const scopeSteps = days.flatMap(({ added, scope }, day) =>
    added > 0 ? `H${x(day - 1).toFixed(1)}V${y(scope).toFixed(1)}` : [],
  );
  const fromToday = `M${at(latestDay, team.done)}`;
  const atFinish = (point) => `L${at(point?.day ?? lastDay * 10, team.total)}`;

  return {
    x,
    y,
    top: MARGIN.top,
    floor,
    lastDay,
    dayAt: (left) => Math.min(lastDay, Math.max(0, Math.round((left - x(0)) / dayWidth))),
    scope: `M${at(-1, days[0].scope)}${scopeSteps.join('')}H${x(lastDay)}`,
    ideal: `M${at(-1, 0)}L${at(period.days - 1, team.total)}`,
    done: started && { line: doneLine, area: `${doneLine}V${floor}Z` },
    forecast: forecast.kind === 'dated' && {
      line: `${fromToday}${atFinish(forecast.finish)}`,
      range: `${fromToday}${atFinish(forecast.earliest)}${atFinish(forecast.latest)}Z`,
    },
  };
}
