// The library holds one plan for each kind of goal. The model is shown the closest as an example,
// and writes every line of its own plan. A plan in library/*.txt reads:
//
//   The goal, with [what is particular to it] in brackets | words that name its kind | hints
//   Stage: a to-do | its marks; the next to-do | its marks
//
// "board+game" names a kind only when a goal has both words. Hints merely settle ties.
// marks.js says what the marks are.
import { readdirSync, readFileSync } from 'node:fs';
import MiniSearch from 'minisearch';
import { termsOf } from '../../../../core/suggestions/terms.js';
import { readMarked } from './marks.js';

const LIBRARY = new URL('./library/', import.meta.url);

export function readPlan(text) {
  const [first, ...stages] = text.trim().split(/\s*\n\s*/);
  const [goal, kind = '', hints = ''] = first.split(' | ');
  return {
    text,
    kind,
    hints,
    goal: goal.replace(/[[\]]/g, ''),
    particulars: termsOf((goal.match(/\[.*?\]/g) ?? []).join(' ')),
    stages: stages.map((stage) => {
      const [name, todos] = stage.split(': ');
      return { name, todos: todos.split('; ').map(readMarked) };
    }),
  };
}

export const WORKED_PLANS = readdirSync(LIBRARY)
  .sort()
  .flatMap((file) =>
    readFileSync(new URL(file, LIBRARY), 'utf8')
      .trim()
      .split(/\r?\n\r?\n/),
  )
  .map(readPlan);

const termsByPlan = WORKED_PLANS.map((plan) => [plan, new Set(termsOf(plan.text))]);
export const LIBRARY_TERMS = new Set(termsByPlan.flatMap(([, terms]) => [...terms]));

/** The terms that only this plan's subject calls for: "Lisbon", but not "slides" or "book". */
export function peculiarTerms(plan) {
  const isCommon = (term) =>
    termsByPlan.some(([other, terms]) => other !== plan && terms.has(term));
  return plan.particulars.filter((term) => !isCommon(term));
}

const pairOf = (terms) => terms.toSorted().join('+');
const cuesIn = (text) =>
  text.split(' ').flatMap((cue) => (cue.includes('+') ? pairOf(termsOf(cue)) : termsOf(cue)));

const CUES = new Set(WORKED_PLANS.flatMap(({ kind }) => cuesIn(kind)));

const index = new MiniSearch({
  fields: ['kind', 'hints'],
  tokenize: cuesIn,
  // A long list of words for a kind must not count against it.
  searchOptions: { boost: { hints: 0.15 }, bm25: { k: 1.2, b: 0, d: 0 } },
});
index.addAll(WORKED_PLANS.map((plan, id) => ({ ...plan, id })));

// "A podcast about marathons" is a podcast: what follows these words is only its subject.
const SUBJECT = /\s(?:about|on|for|with|that)\s.*/is;

/** The worked plan of the most similar kind, if the goal names any. */
export function closestPlan(goal) {
  const terms = [...new Set(termsOf(goal))].filter((term) => LIBRARY_TERMS.has(term));
  const pairs = terms.flatMap((term, at) =>
    terms.slice(0, at).map((other) => pairOf([term, other])),
  );
  const leading = new Set(termsOf(goal.replace(SUBJECT, '')));
  const weightOf = (term) => (leading.has(term) ? 1 : 0.4);
  const matches = index.search([...terms, ...pairs.filter((pair) => CUES.has(pair))].join(' '), {
    tokenize: (query) => query.split(' '),
    boostTerm: (cue) => cue.split('+').reduce((sum, term) => sum + weightOf(term), 0),
    filter: ({ match }) => Object.values(match).some((fields) => fields.includes('kind')),
  });
  // MiniSearch multiplies a score by the number of terms matched, which would let hints decide.
  const strength = ({ score, queryTerms }) => score / queryTerms.length;
  const [best] = matches.sort((a, b) => strength(b) - strength(a));
  return best && WORKED_PLANS[best.id];
}
