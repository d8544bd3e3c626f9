import { addDays, isDate, weekdayName } from '../../../../core/dates.js';

// A date without a year has passed if it fell within this many days, and is otherwise still to come.
const DAYS_LOOKED_BACK = 120;
const MONTH_FIRST = ['Chinese', 'Japanese', 'Korean'];
const ORDERS = {
  dayFirst: ([day, month]) => ({ day, month }),
  monthFirst: ([month, day]) => ({ day, month }),
};

const pad = (number) => String(number).padStart(2, '0');

function toDate({ year, month, day }, { today, startDate, endDate }) {
  const anchor = startDate > today ? startDate : today;
  const years = year ? [year] : [-1, 0, 1].map((step) => Number(anchor.slice(0, 4)) + step);
  const dates = years.map((each) => `${each}-${pad(month)}-${pad(day)}`).filter(isDate);
  if (year) return dates[0];
  const earliest = addDays(anchor, -DAYS_LOOKED_BACK);
  return (
    dates.find((date) => date >= anchor && date <= endDate) ?? dates.find((d) => d >= earliest)
  );
}

/** { order: date } for each order in which bare numbers make a date that fits their weekday. */
function readingsOf(spelled, period) {
  const readings = Object.entries(ORDERS)
    .map(([order, read]) => [order, toDate({ ...spelled, ...read(spelled.numbers) }, period)])
    .filter(([, date]) => date);
  const fitting = readings.filter(([, date]) => weekdayName(date) === spelled.weekday);
  return Object.fromEntries(fitting.length > 0 ? fitting : readings);
}

/** The order that the text's other dates or its language show, if they do. */
function orderShown(allReadings, language) {
  const sure = allReadings.map(Object.keys).filter((orders) => orders.length === 1);
  const shown = new Set(sure.flat());
  if (shown.size > 0) return shown.size === 1 ? [...shown][0] : undefined;
  if (MONTH_FIRST.includes(language)) return 'monthFirst';
  return language && language !== 'English' ? 'dayFirst' : undefined;
}

/**
 * For each spelled date of one text: { dueDate }, { dueDate: null, dateChoices } where the text
 * leaves the order of day and month open, or null for what is no date.
 */
export function settleDates(spelledDates, { language, dateOrder, ...period }) {
  const readings = spelledDates.map((date) => (date.numbers ? readingsOf(date, period) : {}));
  const order = dateOrder ?? orderShown(readings, language);
  return spelledDates.map((spelled, at) => {
    const dates = spelled.numbers ? Object.values(readings[at]) : [toDate(spelled, period)];
    if (!dates[0]) return null;
    if (new Set(dates).size === 1) return { dueDate: dates[0] };
    return order ? { dueDate: readings[at][order] } : { dueDate: null, dateChoices: readings[at] };
  });
}
