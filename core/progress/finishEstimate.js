const HALF_LIFE_DAYS = 14;
// However much a late team may hurry, it may also slip: the range never ends on the date itself.
const LEAST_SLIP = 1.1;

/** Chosen on the back-test's tuning seeds: `node bench/forecast.js --tune`. */
export const FORECAST_SETTINGS = {
  drift: 0.4,
  earlySpread: 1.1,
  lateSpread: 0.9,
  earlyPull: 1.2,
  latePull: 0.7,
};

/** The recency-weighted daily pace, and how many days of evidence those weights amount to. */
function weightedPace(counts) {
  const decay = 0.5 ** (1 / HALF_LIFE_DAYS);
  let [weights, squaredWeights, sum, sumOfSquares] = [0, 0, 0, 0];
  for (const count of counts) {
    weights = weights * decay + 1;
    squaredWeights = squaredWeights * decay ** 2 + 1;
    sum = sum * decay + count;
    sumOfSquares = sumOfSquares * decay + count ** 2;
  }
  const pace = sum / weights;
  return {
    pace,
    variance: sumOfSquares / weights - pace ** 2,
    evidenceDays: weights ** 2 / squaredWeights,
  };
}

/**
 * Days from today until `open` to-dos are done: the likeliest number and a range meant to hold four
 * finishes in five. `counts` has the number done on each day, today's last.
 */
export function estimateFinish(
  { counts, open, daysToEnd, shareLeft },
  settings = FORECAST_SETTINGS,
) {
  const { drift, earlySpread, lateSpread, earlyPull, latePull } = settings;

  // Today is not over, so it counts only once it helps: a morning never looks like a bad day.
  const past = weightedPace(counts.slice(0, -1));
  const withToday = weightedPace(counts);
  const { pace, variance, evidenceDays } = withToday.pace > past.pace ? withToday : past;
  const likely = open / pace;

  // Three doubts, on a log scale: the pace was measured on few to-dos, the rest will come
  // unevenly, and the pace itself will change. Working in bursts magnifies the first two.
  const burstiness = Math.max(1, variance / pace);
  const doubt = Math.sqrt(burstiness * (1 / (pace * evidenceDays) + 1 / open) + drift ** 2);

  // A team that would run late tends to speed up, and can the more, the more of its time is left.
  const hurried = (days, pull) =>
    daysToEnd > 0 && days > daysToEnd
      ? days * (daysToEnd / days) ** Math.min(1, pull * shareLeft)
      : days;

  return {
    pace,
    likely,
    earliest: hurried(likely, earlyPull) * Math.exp(-earlySpread * doubt),
    latest: Math.max(likely * LEAST_SLIP, hurried(likely * Math.exp(lateSpread * doubt), latePull)),
  };
}
