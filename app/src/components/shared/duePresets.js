import { addDays } from '../../../../core/dates.js';

/** Quick due dates, none of them past the end of a goal that is still running. */
export function duePresets(today, endDate) {
  const soon = [
    { title: 'Today', date: today },
    { title: 'Tomorrow', date: addDays(today, 1) },
    { title: 'In a week', date: addDays(today, 7) },
  ];
  if (!endDate || endDate < today) return soon;
  return [...soon.filter(({ date }) => date < endDate), { title: 'Last day', date: endDate }].slice(
    0,
    soon.length,
  );
}
