// Names for places too narrow to hold them whole.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { sumOf } from './lists.js';

const KOREAN_FULL_NAME = /^[가-힣]{3,4}$/;
// In Latin letters. A CJK character or an emoji is about as wide as two.
const FITS = 9;
const SHOWN_BEFORE_THE_CUT = 6;
const LEAD_IN = 2;

const lettersOf = (name) => [...splitGraphemes(name)];
const widthOf = (letters) => sumOf(letters, (letter) => (letter.codePointAt(0) >= 0x2e80 ? 2 : 1));

/** What an avatar shows. Half of Korea shares a few family names, so there it is the given name. */
export function initialsOf(name) {
  if (KOREAN_FULL_NAME.test(name)) return name.slice(-2);
  const [first = ''] = splitGraphemes(name);
  return first.toUpperCase();
}

function sharedStart(letters, other) {
  const differs = letters.findIndex((letter, index) => letter !== other[index]);
  return differs < 0 ? letters.length : differs;
}

/** A name, unless cutting its end would make it read as one of `others`: then "A. Johnson". */
export function shortName(name, others) {
  const letters = lettersOf(name);
  const rivals = others.filter((other) => other !== name).map(lettersOf);
  const shared = Math.max(0, ...rivals.map((other) => sharedStart(letters, other)));
  const isCutAlike =
    widthOf(letters) > FITS && widthOf(letters.slice(0, shared)) >= SHOWN_BEFORE_THE_CUT;
  if (!isCutAlike || shared === letters.length) return name;

  const wordStart = letters.lastIndexOf(' ', shared) + 1;
  if (wordStart > 0 && shared - wordStart <= LEAD_IN) {
    return `${letters[0]}. ${letters.slice(wordStart).join('')}`;
  }
  return `${letters[0]}…${letters.slice(shared - LEAD_IN).join('')}`;
}
