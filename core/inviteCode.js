import { normalised, withoutUndrawn } from './text.js';

// No 0, O, 1, I or L: a code is read aloud and copied from screens.
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const LONGEST_SEARCHED = 20_000;
const CODE = `[A-Z0-9]{${INVITE_CODE_LENGTH}}`;
const HALF = `[A-Z0-9]{${INVITE_CODE_LENGTH / 2}}`;
const BARE = new RegExp(`^${CODE}$`, 'i');
const POSSIBLE = new RegExp(`^[${INVITE_ALPHABET}]+$`, 'i');
const IN_LINK = new RegExp(`/join/(${CODE})(?![A-Z0-9])`, 'i');
// A word, or two halves, that is no part of an address. Looking ahead lets "use ABC 234" overlap.
const IN_SENTENCE = new RegExp(
  `(?<![A-Z0-9/@]|\\w\\.)(?=(${HALF}[ \\p{Pd}\u2212]{0,3}${HALF})(?![A-Z0-9@]|\\.\\w))`,
  'giu',
);
const NAMES_A_CODE = /c[oó]d(?:e|igo|ice)|코드|コード|[码碼]|код/i;
const LEADS_TO_IT = new RegExp(`(?:${NAMES_A_CODE.source})(?: is|[는은は])?[^\\p{L}\\d]*$`, 'iu');
// Spaces, dashes, quotes, and what a chat puts around a word to stress it.
const AROUND_A_CODE = /[\s\p{P}\p{So}\p{Emoji_Modifier}`~\u2212]/gu;

const compact = (text) => text.replace(AROUND_A_CODE, '');

/** How much a word of a sentence looks like a code, and not like "thanks" or "the 234". */
function likeness(word, before) {
  const [isCapitals, hasDigit] = [word === word.toUpperCase(), /\d/.test(word)];
  const isMixed = hasDigit && /[A-Z]/i.test(word);
  const isAnnounced = LEADS_TO_IT.test(before);
  const isPossible = POSSIBLE.test(compact(word));
  const isSplit = word.includes(' ');
  if (!isPossible && !(isAnnounced && isMixed)) return 0;
  return 3 * isMixed + 2 * isCapitals + 2 * isAnnounced + isPossible - 2 * isSplit;
}

function codeInSentence(text) {
  const [best] = [...text.matchAll(IN_SENTENCE)]
    .map(({ 1: word, index }) => ({
      word,
      score: likeness(word, text.slice(Math.max(0, index - 20), index)),
    }))
    .sort((a, b) => b.score - a.score);
  return best?.score >= (NAMES_A_CODE.test(text) ? 3 : 4) ? compact(best.word) : undefined;
}

/** The code in what was typed or pasted (a code, a link or a whole invitation), or null. */
export function readInviteCode(given) {
  if (given.length > LONGEST_SEARCHED) return null;
  const text = normalised(withoutUndrawn(given), 'NFKC');
  const code = IN_LINK.exec(text)?.[1] ?? BARE.exec(compact(text))?.[0] ?? codeInSentence(text);
  return code?.toUpperCase() ?? null;
}
