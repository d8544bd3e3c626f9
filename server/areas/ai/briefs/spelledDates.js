// Finds what is spelled as a date in one line: [{ start, end, year?, ...reading }]. The
// reading is { month, day }, or for bare numbers { numbers: [3, 4] }, whose order is settled later.

const LOCALES = {
  Arabic: 'ar',
  Czech: 'cs',
  Dutch: 'nl',
  French: 'fr',
  German: 'de',
  Italian: 'it',
  Portuguese: 'pt',
  Russian: 'ru',
  Spanish: 'es',
  Swedish: 'sv',
  Ukrainian: 'uk',
};
const WRITES_DOTTED_DATES = ['Czech', 'German', 'Korean'];
// Only what a text spells out is taken from chrono, so any reference day will do. This is in a leap year.
const REFERENCE = new Date(2028, 6, 1);
// chrono's time grows with the square of a text's length.
const WINDOW = 400;
const OVERLAP = 60;

const NOT_AFTER = String.raw`(?<![\d/.:,$€£#A-Za-z-])`;
const NOT_BEFORE = String.raw`(?![\d/%A-Za-z]|[.,:]\d)`;
const numeric = (pattern) => new RegExp(NOT_AFTER + pattern + NOT_BEFORE, 'g');
const YEAR_FIRST = numeric(String.raw`(20\d\d)([-/.]) ?(\d\d?)\2 ?(\d\d?)(?:\.(?!\d))?`);
const YEAR_LAST = [
  numeric(String.raw`(\d\d?)([/.])(\d\d?)\2(20\d\d|\d\d)`),
  numeric(String.raw`(\d\d?)(-|\. )(\d\d?)\2(20\d\d)`),
];
const SLASHED = /(?<![\d/.:,$€£#A-Za-z])(\d\d?)(\/)(\d\d?)(?![\d/%A-Za-z]|[.,:]\d)/g;
const DOTTED = numeric(String.raw`(\d\d?)(\. ?)(\d\d?)(?:\.|(?= ?\([월화수목금토일]))`);
const IS_A_FRACTION =
  /^\s*(of|points?|marks?|pts|pages?|cups?|inch|der|de l[ao]s|Punkte|puntos)\b|^\s*(점|点|分|이상|以上)/i;

// "Week 1 March 3" is not 1 March, "4 may work together" not 4 May, "March 2,000 words" not the 2nd.
const NOT_DAYS = [
  /(?<=\b(?:week|wk|lab|unit|quiz|test|exam|part|phase|stage|sprint|task|module|session|lecture|assignment|homework|milestone|draft|chapter) #?)\d\d?(?= +\p{Lu}\p{Ll}{2,8}\.? \d\d?(?![\d:]|\.\d| ?[ap]m))/giu,
  /\d+(?= may (?!at|by|in|and|or|for|then)[a-z])/g,
  /\d{1,2},\d{3}|\d+ ?%/g,
  // In "15 March, 2000 words" the number is no year.
  /\b(?:2[1-9]|[3-9]\d)\d\d\b|\b\d{4}(?=[ -]?(?:words?|characters|w[oö]rte[rn]*|zeichen|pala[bv]ras|mots|parole|woorden|slov)\b)/giu,
];
const RANGE_MARK =
  /^\s*(\([^)]{1,9}\))?\s*([-–—~〜～至到]|to|until|through|bis( zum)?|al|au|から|부터)\s*$/i;
const RANGE_END = /^\s*(?:\([^)]{1,9}\))?\s*[-–~〜～至到]\s*(\d\d?)[일日号]/;

const at = (found) => ({ start: found.index, end: found.index + found[0].length });
const fullYear = (digits) => digits && Number(digits) + (digits.length === 2 ? 2000 : 0);

function numericDates(text, language) {
  const yearFirst = [...text.matchAll(YEAR_FIRST)].map((found) => {
    const [year, , month, day] = found.slice(1).map(Number);
    return { ...at(found), year, month, day };
  });
  const patterns = [
    ...YEAR_LAST,
    SLASHED,
    ...(WRITES_DOTTED_DATES.includes(language) ? [DOTTED] : []),
  ];
  const others = patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .filter(
      (found) =>
        found[4] || !(IS_A_FRACTION.test(text.slice(at(found).end)) || found[0] === '24/7'),
    )
    .map((found) => ({ ...at(found), numbers: [+found[1], +found[3]], year: fullYear(found[4]) }));
  return [...yearFirst, ...others];
}

async function chronoDates(text, locale) {
  const { casual } = await import(`chrono-node/${locale}`);
  return casual.parse(text, REFERENCE).flatMap(({ index, text: words, start, end }) => {
    const found = end?.isCertain('day') ? end : start;
    const [year, month, day] = ['year', 'month', 'day'].map((part) => found.get(part));
    // What is certain of "tomorrow" or "in 3 days" comes from the reference day, and moves with it.
    const [again] = casual.parse(words, new Date(2032, 1, 9));
    const isSpelled = found.isCertain('day') && found.isCertain('month');
    const moved = again && (again.end?.isCertain('day') ? again.end : again.start);
    if (!isSpelled || moved?.get('day') !== day || moved.get('month') !== month) return [];
    const hasYear = found.isCertain('year') && /\d{4}|年/.test(words) && moved.get('year') === year;
    const lead = words.search(/[\p{L}\p{N}]/u);
    return {
      start: index + lead,
      end: index + words.replace(/(?<=\p{L})\.$/u, '').length,
      month,
      day,
      ...(hasYear && { year }),
    };
  });
}

/** "15. ledna", in a language that chrono lacks. */
function namedMonthDates(text, locale) {
  const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  const months = Array.from({ length: 12 }, (_, month) =>
    format.formatToParts(new Date(2028, month, 1)).find(({ type }) => type === 'month'),
  ).map(({ value }) => value);
  return [...text.matchAll(/(?<!\d)(\d\d?)\.? ?(\p{L}+)(?: (20\d\d))?/gu)].flatMap((found) => {
    const month = months.indexOf(found[2].toLowerCase()) + 1;
    return month ? { ...at(found), month, day: +found[1], year: fullYear(found[3]) } : [];
  });
}

const blank = (text) => '_'.repeat(text.length);

async function datesInWindow(text, language) {
  if (!/[\d０-９月]/.test(text)) return [];
  const bare = numericDates(text, language);
  let worded = NOT_DAYS.reduce((left, pattern) => left.replace(pattern, blank), text);
  // Left to chrono, bare numbers would be read in the order of its locale.
  worded = worded.replace(/\d+(?:[/.]\d+)+|\d+-\d+-\d+/g, blank);
  // In "15 December, 5 January" it would take the 5 for a year.
  worded = worded.replace(/(?<=\d\.? (?:de |of )?\p{L}{3,10}\.?,?) (?=\d\d?(?!\d))/gu, '|');
  const locales = ['en', LOCALES[language], /월/.test(text) && 'ko'];
  if (/月/.test(text)) locales.push('ja', 'zh');
  const read = (locale) => (locale === 'cs' ? namedMonthDates : chronoDates)(worded, locale);
  return [...(await Promise.all(locales.filter(Boolean).map(read))).flat(), ...bare];
}

/** Of a span such as "3–5 March", the last day counts. */
function joinRanges(dates, line) {
  const joined = [];
  for (const date of dates) {
    const before = joined.at(-1);
    if (before && date.start < before.end) continue;
    const endsRange = before && RANGE_MARK.test(line.slice(before.end, date.start));
    const [suffix, day] = (date.day && RANGE_END.exec(line.slice(date.end, date.end + 20))) || [];
    joined.push({
      ...date,
      ...(endsRange && { start: joined.pop().start }),
      ...(suffix && { end: date.end + suffix.length, day: Number(day) }),
    });
  }
  return joined;
}

export async function spelledDates(line, language, pause) {
  const dates = [];
  for (let from = 0; from < line.length; from += WINDOW) {
    const offset = Math.max(0, from - OVERLAP);
    const found = (await datesInWindow(line.slice(offset, from + WINDOW + OVERLAP), language))
      .map((date) => ({ ...date, start: date.start + offset, end: date.end + offset }))
      .filter(({ start }) => start >= from && start < from + WINDOW);
    dates.push(...found);
    await pause?.();
  }
  dates.sort((a, b) => a.start - b.start || b.end - a.end);
  return joinRanges(dates, line);
}

/** The English weekday written beside a date, as "Fri". */
export function weekdayBeside({ start, end }, line) {
  const around = [line.slice(Math.max(0, start - 12), start), line.slice(end, end + 12)];
  const [, name] =
    /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|rs?|[a-z]*day)?\.?,? $/i.exec(around[0]) ??
    /^ ?\((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?\)/i.exec(around[1]) ??
    [];
  return name && name[0].toUpperCase() + name.slice(1).toLowerCase();
}
