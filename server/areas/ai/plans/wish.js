// A small model overlooks a wish in its prompt, or does the opposite. So it first restates the wish,
// and code enforces what it understood.
import { termsOf } from '../../../../core/suggestions/terms.js';
import { cleanLine, comparable } from '../../../../core/text.js';
import { examplesOf, quote } from '../forms.js';

const NONE = 'none';
const MOST_REMOVED = 5;
// From this length a stem is also looked for inside a word, as in "Vortragsfolien".
const STEM_IN_A_COMPOUND = 5;

export const NO_WISH = { add: null, remove: [], shorter: false };

const FIELDS = [
  { label: 'Not wanted:', tokens: 32 },
  { label: 'More wanted:', tokens: 24 },
  { label: 'Fewer to-dos in all:', choices: ['yes', 'no'] },
];

const INSTRUCTION =
  'A team asks for a change to its list of to-dos. Say which topics it does not want, which topic ' +
  "it wants more of, and whether it wants a shorter list. Copy topics in the wish's own language.";

const EXAMPLES = examplesOf(FIELDS, [
  ['"drop the posters and flyers"', 'posters; flyers', NONE, 'no'],
  ['"more about the budget"', NONE, 'budget', 'no'],
  ['"too many, cut it down"', NONE, NONE, 'yes'],
  ['"설문은 빼 주세요"', '설문', NONE, 'no'],
  ['"we already have a logo, focus on pricing"', 'logo', 'pricing', 'no'],
  ['"make it more fun"', NONE, NONE, 'no'],
  ['"añade algo de seguridad"', NONE, 'seguridad', 'no'],
  ['"不要采访"', '采访', NONE, 'no'],
  ['"first aid"', NONE, 'first aid', 'no'],
  ['"no catering please"', 'catering', NONE, 'no'],
]);

/** The topics of an answer that the wish itself names. */
function topicsIn(answer, steer) {
  const isNamed = (topic) => termsOf(topic).some((term) => comparable(steer).includes(term));
  return (answer ?? '')
    .split(/[;,、；]| (?:and|or) /)
    .map((topic) => cleanLine(topic).replace(/^["']|["'.]$/g, ''))
    .filter((topic) => topic !== NONE && isNamed(topic));
}

/** { add: topic or null, remove: [topics], shorter } */
export async function understandWish(steer, ask) {
  const keep = (text) => (text === NONE ? NONE : topicsIn(text, steer).join('; ') || null);
  const [unwanted, wanted, shorter] = await ask({
    name: 'wish',
    instruction: INSTRUCTION,
    examples: EXAMPLES,
    ask: quote(steer),
    fields: FIELDS.map((field) => (field.choices ? field : { ...field, keep })),
  });
  const remove = topicsIn(unwanted, steer).slice(0, MOST_REMOVED);
  const add = topicsIn(wanted, steer).filter((topic) => !remove.includes(topic));
  return { add: add.join(', ') || null, remove, shorter: shorter === 'yes' };
}

export const isUnderstood = ({ add, remove, shorter }) => Boolean(add || remove[0] || shorter);

export function isRuledOut({ remove }, text, language) {
  const terms = termsOf(text);
  const joinsWords = language.name !== 'English';
  const isInside = (term) => joinsWords && (language.letters || term.length >= STEM_IN_A_COMPOUND);
  const holds = (term) =>
    terms.includes(term) || (isInside(term) && comparable(text).includes(term));
  return remove.some((topic) => termsOf(topic).every(holds));
}
