import { percentOf } from './percent.js';

// Shares such as 3 × ⅓ add up to just under a whole number.
const ROUNDING_SLACK = 1e-9;
const wholePart = (value) => Math.max(0, Math.floor(value + ROUNDING_SLACK));

export const emptyTally = () => ({
  total: 0,
  done: 0,
  overdue: 0,
  doneThisWeek: 0,
  needsHelp: 0,
  expected: 0,
});

export function addToTally(tally, part) {
  tally.total += part.total;
  tally.done += part.done;
  tally.overdue += part.overdue;
  tally.doneThisWeek += part.doneThisWeek;
  tally.needsHelp += part.needsHelp;
  tally.expected += part.expected;
}

function statusOf({ total, done }, behindBy) {
  if (total === 0) return 'nothing';
  if (done === total) return 'done';
  return behindBy > 0 ? 'behind' : 'onTrack';
}

/** A finished tally with what follows from it. Before the start nobody is behind. */
export function standingOf(tally, { phase }) {
  const { total, done, overdue, expected } = tally;
  const behindBy = phase === 'before' ? 0 : Math.max(overdue, wholePart(expected - done));
  return {
    ...tally,
    open: total - done,
    percent: percentOf(done, total),
    behindBy,
    aheadBy: behindBy > 0 ? 0 : wholePart(done - expected),
    status: statusOf(tally, behindBy),
  };
}
