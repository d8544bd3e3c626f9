import { TEXT_LIMITS, TODOS_PER_REQUEST } from '../../../../../core/limits.js';
import { cleanLine, cleanParagraphs, fitsIn } from '../../../../../core/text.js';

// "- ", "• ", "1. ", "2) ", "[ ] " and the like, but not the start of "3.5 km" or "-5 °C".
const LIST_MARK = /^(?:[•◦▪·☐□]\s*|(?:[-*+–—]|\d{1,3}[.)]|\[[ x]?\])(?:\s+|$))+/i;

/** What is in the add field as { titles, error }: a to-do for each line, without list marks. */
export function readTitles(text) {
  const lines = cleanParagraphs(text).split('\n').map(cleanLine).filter(Boolean);
  const titles =
    lines.length > 1
      ? lines.map((line) => cleanLine(line.replace(LIST_MARK, ''))).filter(Boolean)
      : lines;
  if (titles.length > TODOS_PER_REQUEST) {
    return { titles, error: `Add up to ${TODOS_PER_REQUEST} to-dos at once.` };
  }
  const tooLong = titles.findIndex((title) => !fitsIn(title, TEXT_LIMITS.todoTitle));
  if (tooLong < 0) return { titles };
  const where = titles.length > 1 ? ` in line ${tooLong + 1}` : '';
  return { titles, error: `Use ${TEXT_LIMITS.todoTitle} characters or fewer${where}.` };
}
