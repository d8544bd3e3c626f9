// No 0, O, 1, I or L: a code is read aloud and copied from screens.
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const CODE = `([A-Z0-9]{${INVITE_CODE_LENGTH}})`;
const BARE = new RegExp(`^${CODE}$`);
const IN_LINK = new RegExp(`/JOIN/${CODE}(?![A-Z0-9])`);
const IN_SENTENCE = new RegExp(`CODE(?: IS|:) *${CODE}(?![A-Z0-9])`);

/** The code in what was typed or pasted (a code, a link or a whole invitation), or null. */
export function readInviteCode(text) {
  const upper = text.normalize('NFKC').toUpperCase();
  const compact = upper.replace(/[\s\u200b\u2010-\u2015\u2212"'“”‘’.-]/g, '');
  return (BARE.exec(compact) ?? IN_LINK.exec(upper) ?? IN_SENTENCE.exec(upper))?.[1] ?? null;
}
