// The library holds one plan for each kind of goal. The model is given the closest one's to-dos as
// ideas, and writes every line of its own plan. A plan in library/*.txt reads:
//
//   The goal, with [what is particular to it] in brackets | words that name its kind | hints
//   Stage: a to-do | its marks; the next to-do | its marks
//
// "board+game" names a kind only when a goal has both words. Hints merely settle ties.
// A Korean word names a kind wherever the goal has it whole.
// marks.js says what the marks are.
import { readdirSync, readFileSync } from 'node:fs';
import { termsOf, wordsOf } from '../../../../core/suggestions/terms.js';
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
    particulars: wordsOf((goal.match(/\[.*?\]/g) ?? []).join(' ')).map(termsOf),
    stages: stages.map((stage) => {
      const [name, todos] = stage.split(': ');
      return { name, todos: todos.split('; ').map((line) => readMarked(line)) };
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

/** A word is its terms, which outside English are pairs of letters that many words share. */
export const holdsWord = (terms, word) => word.every((term) => terms.has(term));

/** The words that only this plan's subject calls for: "Lisbon", but not "slides" or "book". */
export function peculiarWords(plan) {
  const isCommon = (word) =>
    termsByPlan.some(([other, terms]) => other !== plan && holdsWord(terms, word));
  return plan.particulars.filter((word) => !isCommon(word));
}
