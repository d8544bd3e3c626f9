// About six minutes on four free cores.
import { percentile, PERIOD } from '../figures.js';
import { BRIEFS } from '../inputs/briefs.js';
import { GOALS } from '../inputs/goals.js';

const ENGLISH_PLANS = 8;

function seconds(results, time) {
  const times = results.map(({ answer }) => answer[time] / 1000);
  return [0.5, 1].map((at) => `${percentile(times, at)?.toFixed(1)} s`).join(' / ');
}

export const speed = {
  inputs: [
    ...GOALS.filter(({ language }) => language === 'en').slice(0, ENGLISH_PLANS),
    ...BRIEFS.filter(({ isOnePage }) => isOnePage),
  ],
  request: ({ goal, text }) => ({ goal, brief: text, ...PERIOD, isTimed: true }),
  judge: (_, { firstMs, wholeMs }) => ({
    firstMs: Math.round(firstMs),
    wholeMs: Math.round(wholeMs),
  }),
  summarise(results) {
    const plans = results.filter(({ input }) => !input.text);
    const briefs = results.filter(({ input }) => input.text);
    const latencies = results.flatMap(({ answer }) => answer.latencies);
    return [
      ['First suggestion, median / slowest', seconds(plans, 'firstMs')],
      ['Whole English plan, median / slowest', seconds(plans, 'wholeMs')],
      ['A one-page brief, median / slowest', seconds(briefs, 'wholeMs')],
      ['Other routes’ p95 meanwhile', `${percentile(latencies, 0.95)} ms`],
    ];
  },
};
