// A processor reads about a page in ten seconds, so the model is shown only the sentences that matter.
import { termsOf } from '../../../../core/suggestions/terms.js';
import { firstBytes } from '../forms.js';
import { withoutDates } from './sentences.js';

const SENTENCE_BYTES = 320;
// Marks, times of day, course codes, rooms and addresses are numbers that ask for no work.
const NOT_A_QUANTITY =
  /\d+ ?[%％]|\d+[:.]\d\d|\d+ ?[ap]m\b|\b[A-Z]{2,} ?\d+|\b20\d\d\b|\S+@\S+|^\W*\d+[.)]/g;

const hasQuantity = (sentence) =>
  !sentence.isHeading &&
  /\d/.test(withoutDates(sentence).slice(0, SENTENCE_BYTES).replace(NOT_A_QUANTITY, ''));

/** The best sentences that fit, in the text's order. */
function fit(scored, bytes) {
  let left = bytes;
  const texts = new Map();
  for (const { sentence } of scored.toSorted((a, b) => b.score - a.score)) {
    const text = firstBytes(withoutDates(sentence), SENTENCE_BYTES);
    if (Buffer.byteLength(text) > left) continue;
    left -= Buffer.byteLength(text);
    texts.set(sentence, /[.!?。:]$/.test(text) ? text : `${text}.`);
  }
  return scored.flatMap(({ sentence }) => texts.get(sentence) ?? []).join(' ');
}

/** What a brief asks for as a whole: its quantities, then its opening. */
export function notesOnAll(sentences, bytes) {
  const undated = sentences.filter(
    (sentence) => sentence.dates.length === 0 || hasQuantity(sentence),
  );
  return fit(
    undated.map((sentence) => ({ sentence, score: Number(hasQuantity(sentence)) })),
    bytes,
  );
}

/** How surely a sentence is about a deadline; 0 if nothing says so. */
function closeness(sentence, { terms, headingTerms }, deadline) {
  if (deadline.sentences.includes(sentence)) return 4;
  if (sentence.dates.length > 0) return 0;
  const { named } = deadline;
  const share = named.filter((term) => terms.has(term)).length / (named.length || 1);
  const isBeside = deadline.sentences.some(({ line }) => line === sentence.line);
  const isUnder = headingTerms.some((term) => named.includes(term));
  return Math.max(share >= 0.5 ? 1 + share : 0, isBeside ? 1.7 : 0, isUnder ? 2.5 : 0);
}

/**
 * What a brief says about each of its deadlines, as { notes, quantities }. Work that is tied to
 * none goes to the middle one: it comes after a proposal and before a presentation.
 */
export function notesOnEach(sentences, deadlines, bytes) {
  const scored = deadlines.map(() => []);
  const withTerms = deadlines.map((deadline) => ({ ...deadline, named: termsOf(deadline.name) }));
  for (const sentence of sentences.filter(({ isHeading }) => !isHeading)) {
    const terms = new Set(termsOf(sentence.text));
    const headingTerms = termsOf(sentence.heading);
    const scores = withTerms.map((deadline) =>
      closeness(sentence, { terms, headingTerms }, deadline),
    );
    const best = Math.max(...scores);
    const isCounted = hasQuantity(sentence);
    const entry = { sentence, score: best + (isCounted ? 2 : 0), isCounted };
    if (best === 0 && sentence.dates.length === 0) {
      scored[Math.floor(deadlines.length / 2)].push(entry);
    }
    scores.forEach((score, at) => best > 0 && score === best && scored[at].push(entry));
  }
  return scored.map((entries) => ({
    notes: fit(entries, bytes),
    quantities: entries.filter(({ isCounted }) => isCounted).length,
  }));
}
