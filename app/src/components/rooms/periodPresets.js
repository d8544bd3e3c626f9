import { addDays } from '../../../../core/dates.js';
import { plural } from '../../../../core/text.js';

/** Both the first and the last day count. */
export const lastDayOf = (weeks, startDate) => addDays(startDate, weeks * 7 - 1);

export const endPresets = (startDate) =>
  [2, 4, 8].map((weeks) => ({ title: plural(weeks, 'week'), date: lastDayOf(weeks, startDate) }));
