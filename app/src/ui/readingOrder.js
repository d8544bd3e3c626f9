// An Arabic or Hebrew name or title would turn the English sentence around it, or swap its parts.
const RTL = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const HAS_RTL = new RegExp(`[${RTL}]`);
const RTL_WORDS = `[${RTL}](?:[${RTL}\\u200c\\u200d .'-]*[${RTL}])?`;
const OWN_PART = new RegExp(`(?<=“)[^“”]*(?=”)|${RTL_WORDS}`, 'g');
// Ours begin in English, or with a name and then one of these. Anything else is a user's own text.
const OUR_SENTENCE = new RegExp(
  `^[^${RTL}]*[a-z“]|^[^a-z]*(?:’s|\\s·|\\s(?:is|are|has|was|and|will|can|did|needs|took|left|[a-z]+ed)\\b)`,
);

const LEFT_TO_RIGHT = '\u200e';

const isolated = (text) => (HAS_RTL.test(text) ? `\u2068${text}\u2069` : text);

/** A name that opens a sentence which is drawn in several pieces. */
export const asSubject = (name) => (HAS_RTL.test(name) ? LEFT_TO_RIGHT + isolated(name) : name);

export function inReadingOrder(text) {
  if (typeof text !== 'string' || !HAS_RTL.test(text) || !OUR_SENTENCE.test(text)) return text;
  return LEFT_TO_RIGHT + text.replace(OWN_PART, isolated);
}
