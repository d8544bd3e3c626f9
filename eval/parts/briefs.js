import { countMatched, outOf, PERIOD, sum } from '../figures.js';
import { BRIEFS } from '../inputs/briefs.js';

/** As the labels write it: "03-04", or "04-03 or 03-04" where the text leaves the order open. */
const labelOf = ({ dueDate, dateChoices }) =>
  (dueDate ?? Object.values(dateChoices).join(' or ')).replaceAll('2027-', '');

export const briefs = {
  inputs: BRIEFS,
  request: ({ goal, text }) => ({ goal, brief: text, ...PERIOD }),
  // All deadlines come before the first to-do.
  stopsAt: ({ requirements }) => (requirements ? undefined : 'todo'),
  judge({ due, others, requirements = [] }, { deadlines, todos }) {
    const given = deadlines.map(labelOf);
    return {
      found: due.filter((date) => given.includes(date)).length,
      due: due.length,
      mistaken: others.filter((date) => given.includes(date)).length,
      others: others.length,
      invented: given.filter((date) => !due.includes(date) && !others.includes(date)).length,
      kept: countMatched(todos, requirements),
      asked: requirements.length,
    };
  },
  summarise: (results) => [
    ['Deadlines found, with the right date', outOf(sum(results, 'found'), sum(results, 'due'))],
    ['Other dates taken for deadlines', outOf(sum(results, 'mistaken'), sum(results, 'others'))],
    ['Dates that the text lacks', sum(results, 'invented')],
    ['Requirements kept in to-dos', outOf(sum(results, 'kept'), sum(results, 'asked'))],
  ],
};
