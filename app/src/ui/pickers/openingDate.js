import { dateOf } from '../../../../core/dates.js';

/** Where a date picker opens: on its value or today, kept within its limits. */
export function openingDate({ value, today = dateOf(new Date()), min, max }) {
  const date = value || today;
  if (min && date < min) return min;
  return max && date > max ? max : date;
}
