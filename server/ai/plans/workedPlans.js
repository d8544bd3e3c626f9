// The library holds one plan for each kind of goal. The model is shown the closest as an example,
// and writes every line of its own plan. A plan in library/*.txt reads:
//
//   The goal, with [what is particular to it] in brackets | words that name its kind
//   Stage: a to-do; the next to-do
import { readdirSync, readFileSync } from 'node:fs';
import MiniSearch from 'minisearch';
import { termsOf } from '../../../core/suggestions/words.js';

const LIBRARY = new URL('./library/', import.meta.url);

export function readPlan(text) {
  const [first, ...stages] = text.trim().split(/\s*\n\s*/);
  const [goal, kind = ''] = first.split(' | ');
  return {
    text,
    kind,
    goal: goal.replace(/[[\]]/g, ''),
    frame: goal.replace(/\[.*?\]/g, ''),
    particulars: termsOf((goal.match(/\[.*?\]/g) ?? []).join(' ')),
    stages: stages.map((stage) => {
      const [name, todos] = stage.split(': ');
      return { name, todos: todos.split('; ') };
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

const index = new MiniSearch({
  fields: ['kind', 'frame'],
  tokenize: (text) => [...new Set(termsOf(text))],
  // A long list of words for a kind must not count against it.
  searchOptions: { boost: { frame: 0.5 }, bm25: { k: 1.2, b: 0, d: 0 } },
});
index.addAll(WORKED_PLANS.map((plan, id) => ({ ...plan, id })));

/** The worked plan of the most similar kind, if a word of the goal names any. */
export function closestPlan(goal) {
  const namesKind = ({ match }) => Object.values(match).some((fields) => fields.includes('kind'));
  const [best] = index.search(goal, { filter: namesKind });
  return best && WORKED_PLANS[best.id];
}
