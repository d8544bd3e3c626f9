import { addDays, weekOf } from '../../../../core/dates.js';

export const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

export const monthBefore = (first) => firstOfMonth(addDays(first, -1));

export const monthAfter = (first) => firstOfMonth(addDays(first, 31));

/** Six weeks from Monday, which hold any month. Days of other months are null. */
export function monthWeeks(first) {
  return Array.from({ length: 6 }, (_, week) =>
    weekOf(addDays(first, week * 7)).map((date) => (firstOfMonth(date) === first ? date : null)),
  );
}
