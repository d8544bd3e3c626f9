// What the fuzz tests send. None of it can be read as a host name, so it makes no server fetch.
import fc from 'fast-check';

/** A letter under `count` marks, in the order that is slowest to normalise. */
export const piledMarks = (count) => `a${'\u0301'.repeat(count / 2)}${'\u0316'.repeat(count / 2)}`;

export const nestedLists = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

export const AWKWARD_PIECES = [
  ...'\u0000\u001b\u0085\u00a0\u0301\u17b4\u200b\u200d\u2028\u202e\u3164\ufe0f\ufeff\uffff',
  ...'\u{e0100}\u{10ffff}\ufdfaİßＡ가क٣ \t\r\n%\\\'"<>&{}[]?#-0',
  '\ud83d',
  '\udc00',
  '👨‍👩‍👧‍👦',
  '__proto__',
  'constructor',
  piledMarks(40),
];

/** Short texts of awkward pieces, mixed with `pieces` that mean something to the reader. */
export function awkwardText(pieces = []) {
  const kinds = [AWKWARD_PIECES, pieces].filter((kind) => kind.length > 0);
  const piece = fc.oneof(...kinds.map((kind) => fc.constantFrom(...kind)));
  return fc.array(piece, { minLength: 1, maxLength: 12 }).map((parts) => parts.join(''));
}
