// Calendar dates are 'YYYY-MM-DD' strings. Only dateOf and startOfDate touch a time zone.
import { lightFormat } from 'date-fns/lightFormat';
import { region } from './region.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Days since 1 January 1970, which was a Thursday. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;
export const dateOfDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
/** Of a day number. Monday is 1. */
export const weekdayOf = (day) => ((day + 3) % 7) + 1;

const weekdayIndex = (date) => (new Date(date).getUTCDay() + 6) % 7;
const monthName = (date) => MONTHS[Number(date.slice(5, 7)) - 1];

/** The date that this device's calendar shows at an instant. */
export function dateOf(instant) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** The first moment of a date on this device. */
export function startOfDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function isDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !isNaN(dayNumber(text)) && addDays(text, 0) === text;
}

export function addDays(date, days) {
  return dateOfDay(dayNumber(date) + days);
}

/** Negative when `to` is the earlier one. */
export function daysBetween(from, to) {
  return dayNumber(to) - dayNumber(from);
}

/** Monday to Sunday. */
export function weekOf(date) {
  const monday = addDays(date, -weekdayIndex(date));
  return WEEKDAYS.map((_, index) => addDays(monday, index));
}

export function weekdayName(date) {
  return WEEKDAYS[weekdayIndex(date)];
}

export function monthTitle(date) {
  return `${monthName(date)} ${date.slice(0, 4)}`;
}

function spell(date, month, today = date) {
  const [year, day] = [date.slice(0, 4), Number(date.slice(8))];
  const withinYear = region.monthFirst ? `${month} ${day}` : `${day} ${month}`;
  return today.startsWith(year)
    ? withinYear
    : `${withinYear}${region.monthFirst ? ',' : ''} ${year}`;
}

/** "9 April" or "April 9", with the year when it is not that of `today`. */
export function longDate(date, today) {
  return spell(date, monthName(date), today);
}

export function shortDate(date, today) {
  return spell(date, monthName(date).slice(0, 3), today);
}

/** An 'HH:mm' for people to read: "14:05" or "2:05 PM". */
export function clockLabel(time) {
  if (!region.hour12) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** The same for what this device's clock shows at an instant. */
export const clockLabelAt = (instant) => clockLabel(lightFormat(new Date(instant), 'HH:mm'));
