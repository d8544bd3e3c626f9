// What a model writes is never trusted: these turn it into a title, a category, or nothing.
import { TEXT_LIMITS } from '../limits.js';
import { cleanLine, comparable, fitsIn } from '../text.js';
import { termsOf } from './terms.js';

const LONGEST_READ = 1000;
const ENDS_IN_LITTLE_WORD = / (\p{Ll}{1,2}|d[aei][elnrs]|l[aeo]s|und|für|von|con|with)$/u;
const LIST_MARK = /^(?:[-*•#]+\s*|\d+[.)]\s+|\[[ x]?\]\s*|finally,\s*)+/i;
const NOT_PROSE = /https?:|www\.|<\/?[a-z|]|[{}\ufffd]|\[.*\]/i;

function capitalise(text) {
  // "iOS" and "eBay" keep their spelling.
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

function cleanPhrase(text) {
  if (text.length > LONGEST_READ) return null;
  const phrase = cleanLine(text)
    .replace(/\*\*|`/g, '')
    .replace(LIST_MARK, '')
    .replace(/^["“]([^"“”]*)["”]\.?$/, '$1')
    .replace(/[\s.。:;,!]+$/, '');
  return /\p{L}/u.test(phrase) && !NOT_PROSE.test(phrase) ? capitalise(phrase) : null;
}

export function cleanTitle(text) {
  const title = cleanPhrase(text);
  return title && fitsIn(title, TEXT_LIMITS.todoTitle) ? title : null;
}

/** A category name within the limit, spelt as in `existing` if it is one of those. */
export function cleanCategory(text, existing = []) {
  const phrase = cleanPhrase(text);
  if (!phrase) return null;
  const fits = (name) => fitsIn(name, TEXT_LIMITS.categoryName);
  const clause = phrase.split(/ (?:and|&|for|of|the) |[,:(/]/)[0].trim();
  const words = clause.split(' ');
  const starts = words.slice(1).map((_, at) => words.slice(0, words.length - at).join(' '));
  // Of single words, the longest says most.
  const cuts = starts.filter((start) => !ENDS_IN_LITTLE_WORD.test(start));
  const longestFirst = words.map(capitalise).sort((a, b) => b.length - a.length);
  const name = [phrase, ...cuts, ...longestFirst].find(fits);
  if (!name) return null;
  const key = (other) => termsOf(other).join(' ') || comparable(other);
  return existing.find((other) => key(other) === key(name)) ?? name;
}
