// A small model overlooks a wish in its prompt, or does the opposite. So it first restates the wish,
// and code enforces what it understood.
import { termsOf } from '../../../../core/suggestions/terms.js';
import { cleanLine, comparable } from '../../../../core/text.js';
import { examplesOf, quote } from '../forms.js';

const NONE = 'none';
const MOST_REMOVED = 5;
// From this length a stem is also looked for inside a word, as in "Vortragsfolien".
const STEM_IN_A_COMPOUND = 5;
// "Decoración" also rules out "decoraciones" and "decorar".
const LETTERS_OF_AN_ENDING = 4;

export const NO_WISH = { add: null, remove: [], shorter: false };

const ACTIONS = ['remove', 'add', 'shorter', 'other'];

// A topic comes first, straight after the wish, so that it is copied and not translated.
const FIELDS = [
  { label: 'Topic:', tokens: 32 },
  { label: 'The team wants to:', choices: ACTIONS },
  { label: 'Second topic:', tokens: 32 },
  { label: 'The team wants to:', choices: ACTIONS },
];

const INSTRUCTION =
  "A team asks for a change to its list of to-dos. Copy the topic of the wish in the wish's own " +
  'words. Say whether the team wants to remove that topic, add more of it, make the whole list ' +
  'shorter, or something other.';

const EXAMPLES = examplesOf(
  FIELDS,
  [
    ['drop the posters and flyers', 'posters', 'remove', 'flyers', 'remove'],
    ['more about the budget', 'budget', 'add'],
    ['too many, cut it down', NONE, 'shorter'],
    ['설문은 빼 주세요', '설문', 'remove'],
    ['we already have a logo, focus on pricing', 'logo', 'remove', 'pricing', 'add'],
    ['make it more fun', NONE, 'other'],
    ['请增加关于安全的内容', '安全', 'add'],
    ['sin entrevistas', 'entrevistas', 'remove'],
    ['홍보를 더 넣어 주세요', '홍보', 'add'],
    ['first aid', 'first aid', 'add'],
    ['bitte weniger Aufgaben', NONE, 'shorter'],
    ['only the basics', NONE, 'shorter'],
    ['no banner, no raffle tickets', 'banner', 'remove', 'raffle tickets', 'remove'],
    ['動画はいらない', '動画', 'remove'],
    ['could there be something on insurance?', 'insurance', 'add'],
    ['간단하게 줄여 줘', NONE, 'shorter'],
    ['it lacks testing', 'testing', 'add'],
    ['the printing is sorted', 'printing', 'remove'],
    ['no catering please', 'catering', 'remove'],
  ].map(([wish, topic, action, second = NONE, other = 'other']) => [
    quote(wish),
    topic,
    action,
    second,
    other,
  ]),
);

/** The topics of an answer that the wish itself names. */
function topicsIn(answer, steer) {
  const isInWish = (term) => termsOf(steer).includes(term) || comparable(steer).includes(term);
  const isNamed = (topic) => termsOf(topic).some(isInWish);
  return answer
    .split(/[;,、；]| (?:and|or) /)
    .map((topic) => cleanLine(topic).replace(/^["']|["'.]$/g, ''))
    .filter((topic) => topic !== NONE && isNamed(topic));
}

/** { add: topic or null, remove: [topics], shorter } */
export async function understandWish(steer, ask) {
  const keep = (text) => (text === NONE ? NONE : topicsIn(text, steer).join('; ') || null);
  const [first, action, second, secondAction] = await ask({
    name: 'wish',
    instruction: INSTRUCTION,
    examples: EXAMPLES,
    ask: quote(steer),
    fields: FIELDS.map((field) => (field.choices ? field : { ...field, keep })),
  });
  const topicsTo = (wanted) =>
    [action === wanted && first, secondAction === wanted && second].flatMap((answer) =>
      topicsIn(answer || '', steer),
    );
  const remove = [...new Set(topicsTo('remove'))].slice(0, MOST_REMOVED);
  const add = [...new Set(topicsTo('add'))].filter((topic) => !remove.includes(topic));
  return { add: add.join(', ') || null, remove, shorter: action === 'shorter' };
}

export const isUnderstood = ({ add, remove, shorter }) => Boolean(add || remove[0] || shorter);

export function isRuledOut({ remove }, text, language) {
  const terms = termsOf(text);
  const joinsWords = language.name !== 'English';
  const isInside = (term) => joinsWords && (language.letters || term.length >= STEM_IN_A_COMPOUND);
  const rootOf = (term) =>
    term.slice(0, Math.max(STEM_IN_A_COMPOUND, term.length - LETTERS_OF_AN_ENDING));
  const holds = (term) =>
    terms.includes(term) || (isInside(term) && comparable(text).includes(rootOf(term)));
  return remove.some((topic) => termsOf(topic).every(holds));
}
