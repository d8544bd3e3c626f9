// Dates as a spreadsheet's cells hold them.
import { addDays, daysBetween, isDate } from '../../../../../core/dates.js';

// In English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTHS = [
  'jan(?:uary?|uari|vier|v|eiro)?|jänner|ene(?:ro)?|gennaio',
  'feb(?:ruary?|ruari|rero|braio)?|f[eé]v(?:rier|r|ereiro)?',
  'mar(?:ch|s|zo|ço)?|märz?|mrz|maart',
  'apr(?:il|ile)?|avr(?:il)?|abr(?:il)?',
  'ma[yi]o?|maggio|mei',
  'jun(?:e|i|io|ho)?|juin|giugno',
  'jul(?:y|i|io|ho)?|juil(?:let)?|luglio',
  'aug(?:ust|ustus)?|août|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|sett?emb(?:re|ro)',
  'o[ck]t(?:ober|obre|ubre)?|ottobre|outubro',
  'nov(?:ember|i?embre|embro)?',
  'de[cz](?:ember|embro)?|déc(?:embre)?|dic(?:i?embre)?',
];
const asWord = (names) => `(?<!\\p{L})(?:${names})(?!\\p{L})`;
export const ANY_MONTH = asWord(MONTHS.join('|'));
const EACH_MONTH = MONTHS.map((names) => new RegExp(asWord(names), 'iu'));

const WEEKDAY = asWord(
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|.요일',
);
const TIME = String.raw`(?:T|오[전후] ?)?\d\d?:\d\d\S*(?: ?[ap]m)?`;
const NO_PART = new RegExp(
  `${TIME}|${WEEKDAY}|\\(.{1,9}\\)|(?<=\\d)(?:st|nd|rd|th)| (?:of|de) `,
  'giu',
);
const ONLY_NUMBERS = /^[\d\s.,/년월일年月日-]+$/;
const LONGEST = 50;
// Spreadsheets count days from here, and show the count in a cell that has lost its format.
const SERIAL_START = '1899-12-30';
const YEARS_AROUND = 5;

const twoDigits = (number) => String(number).padStart(2, '0');

function dateFrom({ y, m, d }, today) {
  const thisYear = Number(today.slice(0, 4));
  const years = y
    ? [Number(y.length === 2 ? `20${y}` : y)]
    : [thisYear - 1, thisYear, thisYear + 1];
  // Without a year: the first such day that is not over three months gone.
  const isMeant = (date) => (y ? true : daysBetween(today, date) > -92);
  return years
    .filter((year) => Math.abs(year - thisYear) <= YEARS_AROUND)
    .map((year) => `${year}-${twoDigits(m)}-${twoDigits(d)}`)
    .find((date) => isDate(date) && isMeant(date));
}

function ordersOf(text, numbers, hasMonthName) {
  if (hasMonthName) return numbers.length === 1 ? ['d'] : ['dy', 'yd'];
  if (/[월月]/.test(text)) return ['md', 'ymd'];
  // Nobody writes the month first with full stops and the year last.
  return ['dm', 'md', 'dmy', 'ymd', ...(text.includes('.') ? [] : ['mdy'])];
}

/** Each way to read a cell, as [{ order, date }]. */
function readingsOf(cell, today) {
  if (cell.length > LONGEST) return [];
  if (/^[45]\d{4}$/.test(cell))
    return [{ order: 'serial', date: addDays(SERIAL_START, Number(cell)) }];
  const text = cell.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3').replace(NO_PART, ' ');
  const month = EACH_MONTH.findIndex((name) => name.test(text)) + 1;
  if (!ONLY_NUMBERS.test(month ? text.replace(EACH_MONTH[month - 1], ' ') : text)) return [];
  const numbers = text.match(/\d+/g) ?? [];
  const readings = ordersOf(text, numbers, month > 0)
    .filter((order) => order.length === numbers.length)
    .map((order) => {
      const parts = Object.fromEntries([...order].map((part, index) => [part, numbers[index]]));
      return { order, date: dateFrom({ m: month, ...parts }, today) };
    })
    .filter(({ date }) => date);
  return month ? readings.slice(0, 1).map(({ date }) => ({ order: 'named', date })) : readings;
}

const dayFirst = ({ order }) => order.startsWith('dm');
const monthFirst = ({ order }) => order.startsWith('md');
const yearFirst = ({ order }) => order === 'ymd';

/** The dates that each cell of a column can mean. A 25/4 in it tells how its 3/4 is to be read. */
export function datesOfColumn(cells, today) {
  const readings = cells.map((cell) => readingsOf(cell, today));
  // An ISO date says nothing of how its neighbours are written.
  const telling = readings.filter(
    (each, row) => each.length === 1 && !/^\d{4}|[월月]/.test(cells[row]),
  );
  const shown = [dayFirst, monthFirst, yearFirst].filter((isOrder) => telling.flat().some(isOrder));
  return readings.map((each) => {
    const settled = shown.length === 1 ? each.filter(shown[0]) : [];
    return [...new Set((settled.length > 0 ? settled : each).map(({ date }) => date))].sort();
  });
}
