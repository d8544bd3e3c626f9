import { comparable } from '../text.js';

export const wordSet = (text) => new Set(text.trim().split(/\s+/));

export const FUNCTION_WORDS = wordSet(`
  a about after all an and any are as at be before by can each every for from has have how i in into
  is it its let me more my of off on onto or other our ourselves out over s should so some that the
  their them these this through to together until up us want we what when where which who will with
  would you your`);

// Korean joins endings to words, and Chinese and Japanese have no spaces: compare pairs of letters.
const UNSPACED = /[\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const KOREAN_ENDING = /(?<=..)(하기|하자|에서|으로|[을를은는의에])$|^하기$/;

export function wordsOf(text) {
  return comparable(text).match(/\p{N}[\p{N},.]*\p{N}|[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** A rough English stem, the same for "slides" and "slide", or "organise" and "organizing". */
export function stemOf(word) {
  return word
    .replace(/(?<=..)ies$/, 'y')
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(ing|ed|e)$/, '')
    .replace(/([^s\d])\1$/, '$1')
    .replace(/(?<=[iy])z$/, 's');
}

function letterPairs(word) {
  const letters = [...word.replace(KOREAN_ENDING, '')];
  return letters.length < 2 ? letters : letters.slice(1).map((next, at) => letters[at] + next);
}

/** What a text is about, in a form that survives case, endings and filler. */
export function termsOf(text) {
  return wordsOf(text)
    .filter((word) => !FUNCTION_WORDS.has(word))
    .flatMap((word) => (UNSPACED.test(word) ? letterPairs(word) : stemOf(word)));
}

// One of these is enough to make other work of it: a practice exam is not the exam.
const MARKS_ANOTHER_ROUND =
  /^(practi[cs]|mock|trial|test|rehears.*|dress|first|second|third|last|final|\d.*)$/;

/** Whether two titles ask for the same work: nearly all of their terms are shared. */
export function saysTheSame(first, second) {
  if (comparable(first) === comparable(second)) return true;
  const [fewer, more] = [first, second]
    .map((text) => new Set(termsOf(text)))
    .sort((a, b) => a.size - b.size);
  const unshared = [...more].filter((term) => !fewer.has(term));
  if (unshared.some((term) => MARKS_ANOTHER_ROUND.test(term))) return false;
  const shared = more.size - unshared.length;
  return shared / (fewer.size + unshared.length) >= 2 / 3;
}
