import { cleanCategory } from '../../../../core/suggestions/cleanUp.js';
import { termsOf, wordsOf } from '../../../../core/suggestions/terms.js';

const ASKS_FOR_TOPIC =
  /^(?:please )?(?:(?:add|include|focus|more)\b ?)+(?:(?:to-?dos|tasks|steps|detail) )?(?:(?:on|about|for) )?(?:(?:the|our|some|a) )?(.+)/i;
const RULES_OUT = /\b(?:no|without|skip|nothing (?:on|about)|less on) ([^,.;]+)/i;
const NOT_A_TOPIC = /\b(it|keep|make|less|fewer|detail(ed|s)?|specific|concrete|\w+(er|ly))\b/i;

/**
 * A small model overlooks a wish in its prompt, so the two common kinds are also enforced:
 * "more on the budget" gives a `topic` a heading, and "no posters" makes terms `unwanted`.
 */
export function readSteer(steer = '') {
  const unwanted = termsOf(steer.match(RULES_OUT)?.[1] ?? '');
  const isBareTopic = wordsOf(steer).length <= 2 && unwanted.length === 0;
  const named = steer.match(ASKS_FOR_TOPIC)?.[1] ?? (isBareTopic ? steer : '');
  const topic = NOT_A_TOPIC.test(named) ? null : cleanCategory(named.split(/[,.;]/)[0]);
  return { topic, unwanted };
}
