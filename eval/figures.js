import { sumOf } from '../core/lists.js';

export const PERIOD = { today: '2027-03-01', startDate: '2027-03-01', endDate: '2027-04-30' };

export const sum = (items, field) => sumOf(items, (item) => Number(item[field]));

export const outOf = (count, total) =>
  `${count} of ${total}${total > 0 ? ` (${Math.round((100 * count) / total)}%)` : ''}`;

export const tally = (results, mark) => outOf(sum(results, mark), results.length);

export const percentile = (values, fraction) =>
  values.toSorted((a, b) => a - b)[Math.ceil(values.length * fraction) - 1];

/** The to-dos whose title matches a label's pattern. */
export const matching = (todos, pattern) =>
  todos.filter(({ title }) => new RegExp(pattern, 'i').test(title));

export const countMatched = (todos, patterns) =>
  patterns.filter((pattern) => matching(todos, pattern).length > 0).length;
