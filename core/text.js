import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// A family emoji takes 11 code units. Far more than that in one character is not typing.
const CODE_UNITS_PER_CHARACTER = 32;

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Databases refuse or mangle control codes and half surrogate pairs. Terminal colours go whole.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /\u001b\[[\d;]*m|[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff]/gu;
// Pasting brings these along: zero-width space, word joiner, byte-order mark, direction overrides.
const STRAY_MARKS = /[\u200b\u2060\ufeff\u202a-\u202e]/g;
// These shape the text around them, as in an emoji or Persian, but draw nothing of their own.
const UNDRAWN = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

/** For a code or an address, where a mark that nobody can see is never meant. */
export const withoutUndrawn = (text) => text.replace(UNDRAWN, '');

export function cleanParagraphs(text) {
  const cleaned = text
    .replace(LINE_BREAKS, '\n')
    .replace(UNSTORABLE, '')
    .replace(STRAY_MARKS, '')
    .normalize('NFC')
    .trim();
  return withoutUndrawn(cleaned).trim() ? cleaned : '';
}

export function cleanLine(text) {
  return cleanParagraphs(text)
    .split(/[\n\t]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

export function fitsIn(text, maxCharacters) {
  if (text.length <= maxCharacters) return true;
  if (text.length > maxCharacters * CODE_UNITS_PER_CHARACTER) return false;
  return countGraphemes(text) <= maxCharacters;
}

/** Never cuts through what a person sees as one character. */
export const firstCharacters = (text, count) => [...splitGraphemes(text)].slice(0, count).join('');

/** Equal for two names that a person would call the same. */
export function comparable(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function plural(count, word) {
  return `${count} ${word}${count === 1 ? '' : 's'}`;
}
