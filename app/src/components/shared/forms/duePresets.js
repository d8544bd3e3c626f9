import { addDays } from '../../../../../core/dates.js';

/** Quick due dates, none of them past a `deadline` or an end that is still to come. */
export function duePresets(today, endDate, deadline) {
  const soon = [
    { title: 'Today', date: today },
    { title: 'Tomorrow', date: addDays(today, 1) },
    { title: 'In a week', date: addDays(today, 7) },
  ];
  if (!endDate || endDate < today) return soon;
  const last =
    deadline >= today && deadline < endDate
      ? { title: 'Deadline', date: deadline }
      : { title: 'Last day', date: endDate };
  return [...soon.filter(({ date }) => date < last.date), last].slice(0, soon.length);
}
