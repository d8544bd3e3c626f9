// "Keep both": two people's edits of one memo or note, made into one text.
import { diff3Merge, diffComm } from 'node-diff3';

// Each sentence begins with its own spacing, so adding one leaves its neighbours unchanged.
const sentencesOf = (text) => `\n${text}`.split(/(?=\n)|(?<=[.!?।])(?= )|(?<=[。！？])/);
const wordsOf = (pieces) => pieces.join('').match(/\s+|\S+/g) ?? [];

// What continues a line stays on it, ahead of the other's new line.
const inOrder = (a, b) => (a[0]?.startsWith('\n') && !b[0]?.startsWith('\n') ? [b, a] : [a, b]);

function bothVersions({ a, b }) {
  return diffComm(...inOrder(a, b)).flatMap(
    ({ common, buffer1, buffer2 }) => common ?? [...buffer1, ...buffer2],
  );
}

function bothInsertions({ a, b }) {
  const [first, second] = inOrder(a, b).map((words) => words.join(''));
  return [first, /\S$/.test(first) && /^\S/.test(second) ? ' ' : '', second];
}

/** `edited` in the place of `old`, if all that the other did was to add around it. */
function withinAdditions(added, old, edited) {
  const at = added.findIndex((_, from) => old.every((piece, i) => piece === added[from + i]));
  return at < 0 ? null : [...added.slice(0, at), ...edited, ...added.slice(at + old.length)];
}

/** Sentences that both changed are merged by word, unless both changed the same words. */
function settle(sentences) {
  const { a, o, b } = sentences;
  if (o.join('').trim() === '') return bothVersions(sentences);
  const apart = withinAdditions(a, o, b) ?? withinAdditions(b, o, a);
  if (apart) return apart;
  const parts = diff3Merge(wordsOf(a), wordsOf(o), wordsOf(b));
  if (parts.some(({ conflict }) => conflict?.o.length > 0)) return bothVersions(sentences);
  return parts.flatMap(({ ok, conflict }) => ok ?? bothInsertions(conflict));
}

/** What both began from appears once, and nothing that either wrote is dropped. */
export function mergeText({ base, theirs, mine }) {
  return diff3Merge(sentencesOf(theirs), sentencesOf(base), sentencesOf(mine))
    .flatMap(({ ok, conflict }) => ok ?? settle(conflict))
    .join('')
    .trim();
}
