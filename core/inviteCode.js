import { normalised, withoutUndrawn } from './text.js';

// No 0, O, 1, I or L: a code is read aloud and copied from screens.
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const LONGEST_SEARCHED = 20_000;
const CODE = `([A-Z0-9]{${INVITE_CODE_LENGTH}})`;
const BARE = new RegExp(`^${CODE}$`);
const IN_LINK = new RegExp(`/JOIN/${CODE}(?![A-Z0-9])`);
const IN_SENTENCE = new RegExp(`(?:CODE|코드)(?: IS|:)\\s*${CODE}(?![A-Z0-9])`);
// Spaces, dashes, quotes, and what a chat puts around a word to stress it.
const AROUND_A_CODE = /[\s\p{P}`~\u2212]/gu;

/** The code in what was typed or pasted (a code, a link or a whole invitation), or null. */
export function readInviteCode(text) {
  if (text.length > LONGEST_SEARCHED) return null;
  const upper = normalised(withoutUndrawn(text), 'NFKC').toUpperCase();
  const compact = upper.replace(AROUND_A_CODE, '');
  return (IN_LINK.exec(upper) ?? BARE.exec(compact) ?? IN_SENTENCE.exec(upper))?.[1] ?? null;
}
