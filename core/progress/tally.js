import { percentOf } from './percent.js';
import { shareGone } from './period.js';
import { hoursOf } from './sizes.js';
import { isDone } from './todoFacts.js';

export const SOON_DAYS = 3;
const MOST_TIME_GONE = 0.75;

export const emptyTally = () => ({
  total: 0,
  done: 0,
  hours: 0,
  hoursDone: 0,
  doneThisWeek: 0,
  expected: 0,
  // The rest count open to-dos only.
  overdue: 0,
  hoursOverdue: 0,
  started: 0,
  needsHelp: 0,
  // When the longest held was assigned, of those that are overdue, undated or due within three days.
  awaitedSince: null,
  // With three quarters of the time from assignment to due day gone.
  runningOut: 0,
});

const earlier = (since, other) => (!since || (other && other < since) ? other : since);

/** `firstDay` (of its assignment), `dueDay` and `doneDay` are the to-do's day numbers. */
function addToTally(tally, { todo, firstDay, dueDay, doneDay }, period) {
  const hours = hoursOf(todo);
  const isPast = dueDay < period.todayIndex;
  const gone = shareGone(firstDay, dueDay, period);
  tally.total += 1;
  tally.hours += hours;
  tally.expected += todo.dueDate ? Number(isPast) : gone;
  if (isDone(todo)) {
    tally.done += 1;
    tally.hoursDone += hours;
    if (doneDay >= period.mondayIndex) tally.doneThisWeek += 1;
    return;
  }
  if (isPast) {
    tally.overdue += 1;
    tally.hoursOverdue += hours;
  }
  if (todo.startedAt) tally.started += 1;
  if (todo.needsHelp) tally.needsHelp += 1;
  if (!todo.dueDate || dueDay <= period.todayIndex + SOON_DAYS) {
    tally.awaitedSince = earlier(tally.awaitedSince, todo.assignedAt ?? todo.createdAt);
  }
  if (gone >= MOST_TIME_GONE) tally.runningOut += 1;
}

export function tallyOf(work, period) {
  const tally = emptyTally();
  for (const item of work) addToTally(tally, item, period);
  return tally;
}

export function sumOfTallies(tallies) {
  const sum = emptyTally();
  for (const { awaitedSince, ...counts } of tallies) {
    for (const field in counts) sum[field] += counts[field];
    sum.awaitedSince = earlier(sum.awaitedSince, awaitedSince);
  }
  return sum;
}

/** A finished tally with the figures that follow from it. */
export const figuresOf = (tally) => ({
  ...tally,
  open: tally.total - tally.done,
  hoursOpen: tally.hours - tally.hoursDone,
  percent: percentOf(tally.done, tally.total),
});
