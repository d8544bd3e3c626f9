import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// In UTF-8. The longest emoji takes 35, so a text made of nothing else still fits.
export const BYTES_PER_CHARACTER = 36;
const QUICK_TO_NORMALISE = 256;

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Databases refuse or mangle control codes and half surrogate pairs. Terminal colours go whole.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /\u001b\[[\d;]*m|[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/gu;
// Pasting brings these along: zero-width space, word joiner, byte-order mark, direction overrides.
const STRAY_MARKS = /[\u200b\u2060\ufeff\u202a-\u202e]/g;
// These shape the text around them, as in an emoji or Persian, but draw nothing of their own.
const UNDRAWN = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;
const DRAWN = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]/u;
// No language puts over 30 marks on a letter (UAX #15), and sorting them takes quadratic time.
const PILED_MARKS = /(?:^|[^\p{M}\uff9e\uff9f])[\p{M}\uff9e\uff9f]{31}/u;
// That search is slow among emoji. A pile is also 31 code units with no Latin letter, space or emoji.
const MAY_BE_PILED = /(?:^|[ -\u02ff\ud83c-\ud83e])[^ -\u02ff\ud83c-\ud83e]{31}/;

const hasPiledMarks = (text) => MAY_BE_PILED.test(text) && PILED_MARKS.test(text);

/** `normalize`, in a time that is safe on any text. */
export function normalised(text, form) {
  return text.length > QUICK_TO_NORMALISE && hasPiledMarks(text) ? text : text.normalize(form);
}

/** For a code or an address, where a mark that nobody can see is never meant. */
export const withoutUndrawn = (text) => text.replace(UNDRAWN, '');

export function cleanParagraphs(text) {
  const storable = text.replace(LINE_BREAKS, '\n').replace(UNSTORABLE, '').replace(STRAY_MARKS, '');
  return DRAWN.test(storable) ? normalised(storable, 'NFC').trim() : '';
}

export function cleanLine(text) {
  return cleanParagraphs(text)
    .split(/[\n\t]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

const encoder = new TextEncoder();
export const utf8Length = (text) => encoder.encode(text).length;

/** What a text has too many of for its field: 'characters', 'marks' or null. */
export function excessOf(text, maxCharacters) {
  if (text.length <= maxCharacters) return null;
  // Counting code points is far quicker than counting characters, and settles plain emoji.
  if (text.length <= 2 * maxCharacters && [...text].length <= maxCharacters) return null;
  const maxBytes = maxCharacters * BYTES_PER_CHARACTER;
  if (text.length > maxBytes || countGraphemes(text) > maxCharacters) return 'characters';
  return utf8Length(text) > maxBytes || hasPiledMarks(text) ? 'marks' : null;
}

export const fitsIn = (text, maxCharacters) => !excessOf(text, maxCharacters);

/** Never cuts through what a person sees as one character. */
export function firstCharacters(text, count) {
  const kept = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length >= count) break;
    kept.push(character);
  }
  return kept.join('');
}

/** With an ellipsis after its first `count` characters, if it has more. */
export function shortened(text, count) {
  const start = text.length > count ? firstCharacters(text, count) : text;
  return start === text ? text : `${start.trimEnd()}…`;
}

/** Equal for two names that a person would call the same. */
export function comparable(text) {
  return normalised(text, 'NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function plural(count, word) {
  return `${count} ${word}${count === 1 ? '' : 's'}`;
}

/** "Due today · 3 h". Facts that are empty or false are left out. */
export const factsLine = (...facts) => facts.filter(Boolean).join(' · ');
