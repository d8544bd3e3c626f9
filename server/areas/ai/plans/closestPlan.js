import MiniSearch from 'minisearch';
import { sumOf } from '../../../../core/lists.js';
import { termsOf, wordsOf } from '../../../../core/suggestions/terms.js';
import { LIBRARY_TERMS, WORKED_PLANS } from './workedPlans.js';

const KOREAN = /\p{sc=Hangul}/u;
// 운동 is exercise, but 운동장 is a playground; 유학 is study abroad, but 유학생 a student.
const MAKES_PLACE_OR_PERSON = /^[장실관생자사]/;
const WEIGHTS = { head: 1.5, leading: 1, other: 0.4 };
// "A podcast about marathons" is a podcast: what follows these words is only its subject.
const SUBJECT = /(?<=\s\S+)\s(?:about|and|at|by|for|from|in|on|that|to|with)\s.*/is;
const FITS_ANY_KIND = new Set(
  termsOf('complete create do finish get hold host launch make organise plan prepare start take'),
);

const pairOf = (terms) => terms.toSorted().join('+');

function cuesIn(text) {
  return text.split(' ').flatMap((cue) => {
    if (KOREAN.test(cue)) return cue;
    return cue.includes('+') ? pairOf(termsOf(cue)) : termsOf(cue);
  });
}

const CUES = new Set(WORKED_PLANS.flatMap(({ kind, hints }) => cuesIn(`${kind} ${hints}`)));

const index = new MiniSearch({
  fields: ['kind', 'hints'],
  tokenize: cuesIn,
  // A long list of words for a kind must not count against it.
  searchOptions: { boost: { hints: 0.15 }, bm25: { k: 1.2, b: 0, d: 0 } },
});
index.addAll(WORKED_PLANS.map((plan, id) => ({ ...plan, id })));

/** Korean names the thing itself last, so a later word counts for more. */
function koreanCues(goal) {
  const holds = (word, cue) =>
    cue.length > 1
      ? word.includes(cue) && !MAKES_PLACE_OR_PERSON.test(word.split(cue)[1])
      : /^.[을를]?$/.test(word) && word[0] === cue;
  const words = wordsOf(goal);
  return new Map(
    words.flatMap((word, at) =>
      [...CUES]
        .filter((cue) => holds(word, cue) && (KOREAN.test(cue) || termsOf(word).includes(cue)))
        .map((cue) => [cue, 1 + at / words.length]),
    ),
  );
}

/** The weight of each cue that a goal has. The last word of its object says most. */
function englishCues(goal) {
  const terms = [...new Set(termsOf(goal))].filter((term) => LIBRARY_TERMS.has(term));
  const pairs = terms.flatMap((term, at) =>
    terms.slice(0, at).map((other) => pairOf([term, other])),
  );
  const leading = termsOf(goal.replace(SUBJECT, ''));
  function weightOf(term) {
    if (term === leading.at(-1)) return WEIGHTS.head;
    return leading.includes(term) ? WEIGHTS.leading : WEIGHTS.other;
  }
  const weights = [...terms, ...pairs]
    .filter((cue) => CUES.has(cue))
    .map((cue) => [cue, sumOf(cue.split('+'), weightOf)]);
  return { weights: new Map(weights), head: leading.at(-1), verb: leading[0] };
}

/**
 * [{ plan, isSure }]: the worked plans of the kinds that the goal names, the most similar first.
 * One is not sure where its kind is named in passing ("Bake a wedding cake"), or the goal does
 * something else with it ("Sell the piano").
 */
export function closestPlans(written) {
  const goal = written.replace(/\p{Sc}/gu, ' money ');
  const isKorean = KOREAN.test(goal);
  const { weights, head, verb } = isKorean ? { weights: koreanCues(goal) } : englishCues(goal);
  const lastWords = wordsOf(goal).slice(-2).join(' ');
  const kindsIn = ({ match }) => Object.keys(match).filter((cue) => match[cue].includes('kind'));
  const matches = index.search([...weights.keys()].join(' '), {
    tokenize: (query) => query.split(' '),
    boostTerm: (cue) => weights.get(cue),
    filter: (found) => kindsIn(found).length > 0,
  });
  // MiniSearch multiplies a score by the number of terms matched, which would let hints decide.
  const strength = ({ score, queryTerms }) => score / queryTerms.length;
  return matches
    .sort((a, b) => strength(b) - strength(a))
    .map((found) => {
      const plan = WORKED_PLANS[found.id];
      const namesKind = kindsIn(found).some((cue) => cue.split('+').includes(head));
      const doesTheSame = FITS_ANY_KIND.has(verb) || termsOf(plan.text).includes(verb);
      const isNearEnd = kindsIn(found).some((cue) => lastWords.includes(cue));
      return { plan, isSure: isKorean ? isNearEnd : namesKind && doesTheSame };
    });
}
