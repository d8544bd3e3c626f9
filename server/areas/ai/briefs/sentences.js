import { setImmediate } from 'node:timers/promises';
import { settleDates } from './settleDates.js';
import { spelledDates, weekdayBeside } from './spelledDates.js';

const HEADING_LETTERS = 60;
// Far more than a brief's 20,000 characters make. They bound the work on a text that is no brief.
const MOST_SENTENCES = 1000;
const MOST_DATES_IN_A_LINE = 200;
const WORK_WITHOUT_PAUSE_MS = 4;
// A PDF breaks its lines in mid-sentence.
const WRAPPED =
  /(?<=.{40}[^.:!?。\n])\n(?=\p{Ll})|(?<= (?:by|of|the|until|bis|zum)|.{40}(?: (?:on|is|due|before|and|am|den|el|del?|le)|,))\n(?=[\p{L}\d])|(?<=.{60} \d\d?)\n(?=\p{L})/gu;
const SENTENCE_END =
  /[。！？]|[.!?](?= [^\p{Ll}])(?<!(?:\b(?:Dr|Prof|Mr|Mr?s|No|pp?|e\.g|i\.e|ca|z\. ?B|bzw|min|max)|^\W{0,4}\d\d?).)/gu;
const LIST_MARK = /^[\s\-*•·●○■▪#|]+/;

/** Lets other requests in, once this work has held the event loop for a moment. */
function createPause() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < WORK_WITHOUT_PAUSE_MS) return;
    await setImmediate();
    since = performance.now();
  };
}

function splitLine(line, dates) {
  const isInDate = new Uint8Array(line.length);
  for (const { start, end } of dates) isInDate.fill(1, start, end);
  const ends = [...line.matchAll(SENTENCE_END)].flatMap(({ index }) =>
    isInDate[index] ? [] : index + 1,
  );
  return [0, ...ends].map((from, at) => {
    const to = ends[at] ?? line.length;
    const start = from + (LIST_MARK.exec(line.slice(from, to))?.[0].length ?? 0);
    const own = dates.filter((date) => date.start >= start && date.start < to);
    return {
      text: line.slice(start, to).trimEnd(),
      dates: own.map((date) => ({ ...date, start: date.start - start, end: date.end - start })),
    };
  });
}

/**
 * A text as [{ text, line, heading, dates }]. `line` numbers the line that a sentence is in, and
 * `heading` is the last short line above it. A date is { start, end, dueDate, dateChoices? }.
 */
export async function readSentences(text, options) {
  const pause = createPause();
  const lines = text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(WRAPPED, ' ');
  const sentences = [];
  let heading = '';
  for (const [number, line] of lines.split('\n').filter(Boolean).entries()) {
    if (sentences.length >= MOST_SENTENCES) break;
    const spelled = await spelledDates(line, options.language, pause);
    const dates = spelled
      .slice(0, MOST_DATES_IN_A_LINE)
      .map((date) => ({ ...date, weekday: weekdayBeside(date, line) }));
    const parts = splitLine(line, dates)
      .filter((sentence) => sentence.text)
      .slice(0, MOST_SENTENCES);
    const isHeading =
      dates.length === 0 && line.length <= HEADING_LETTERS && !/[.!?。]$|^[-*•]/.test(line);
    if (isHeading) heading = line.replace(LIST_MARK, '');
    sentences.push(...parts.map((part) => ({ ...part, line: number, heading, isHeading })));
  }

  const settled = settleDates(
    sentences.flatMap(({ dates }) => dates),
    options,
  ).values();
  return sentences.map((sentence) => ({
    ...sentence,
    dates: sentence.dates.flatMap(({ start, end }) => {
      const date = settled.next().value;
      return date ? { start, end, ...date } : [];
    }),
  }));
}

/** A sentence without its dates, which a to-do should not repeat: a deadline can be moved. */
export function withoutDates({ text, dates }) {
  return dates.reduceRight(
    (left, { start, end }) => `${left.slice(0, start)}…${left.slice(end)}`,
    text,
  );
}
