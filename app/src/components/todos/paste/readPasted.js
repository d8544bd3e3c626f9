import { TEXT_LIMITS, TODOS_PER_REQUEST } from '../../../../../core/limits.js';
import { cleanLine, cleanParagraphs, fitsIn } from '../../../../../core/text.js';
import { MARKS, readLines } from './readLines.js';
import { readTable } from './readTable.js';

const MOST_CHARACTERS = 100_000;
const MOST_LINES = 1000;
const TOO_MANY = `Add up to ${TODOS_PER_REQUEST} to-dos at once.`;

function faultOf(items) {
  const todos = items.filter(({ isHeading }) => !isHeading);
  if (todos.length > TODOS_PER_REQUEST) return TOO_MANY;
  for (const [field, limit] of [
    ['title', TEXT_LIMITS.todoTitle],
    ['memo', TEXT_LIMITS.memo],
  ]) {
    const tooLong = todos.find((item) => !fitsIn(item[field] ?? '', limit));
    const where = items.length > 1 ? ` in line ${tooLong?.line}` : '';
    if (tooLong) return `Use ${limit} characters or fewer${where}.`;
  }
  return undefined;
}

/**
 * What is in the add field, as { items, isList, error }. One typed line is taken as it is.
 * An item has a `line` and a `title`, and may have `memo`, `isDone` and `isHeading`. A table's also
 * has `who` and `when`, each as { text, meanings }: the ids or dates that the cell can mean.
 */
export function readPasted(given, { members, today }) {
  const cleaned = cleanParagraphs(given);
  const isList = /[\n\t]/.test(cleaned) || (MARKS.test(cleaned) && !/^[-–>]\S/.test(cleaned));
  if (!isList) {
    const items = cleaned ? [{ line: 1, title: cleanLine(cleaned) }] : [];
    return { items, isList, error: faultOf(items) };
  }
  // Cleaning trims, and a table's first cell may be empty.
  const text = /^\t*/.exec(given)[0] + cleaned.replace(/[\u00a0\u202f]/g, ' ');
  const lines = text.split('\n');
  if (text.length > MOST_CHARACTERS || lines.filter((line) => line.trim()).length > MOST_LINES) {
    return { items: [], isList, error: TOO_MANY };
  }
  const read = readTable(text, { members, today }) ?? readLines(lines);
  const items = read.filter(
    ({ title, isHeading }) => title && (!isHeading || fitsIn(title, TEXT_LIMITS.todoTitle)),
  );
  return { items, isList, error: faultOf(items) };
}
