import { francAll } from 'franc-min';
import { TEXT_LIMITS } from '../core/limits.js';
import { saysTheSame } from '../core/suggestions/terms.js';
import { fitsIn } from '../core/text.js';
import { closestPlan } from '../server/areas/ai/plans/workedPlans.js';

const FRANC_CODES = { en: 'eng', ko: 'kor', ja: 'jpn', zh: 'cmn', es: 'spa', de: 'deu', fr: 'fra' };

const share = (items, holds) => items.filter(holds).length / items.length;

export function percentile(values, fraction) {
  return values.toSorted((a, b) => a - b)[Math.ceil(values.length * fraction) - 1];
}

function isValid(todos, { startDate, endDate }) {
  const isSound = ({ category, title, dueDate }) =>
    fitsIn(category, TEXT_LIMITS.categoryName) &&
    fitsIn(title, TEXT_LIMITS.todoTitle) &&
    dueDate >= startDate &&
    dueDate <= endDate;
  const categories = new Set(todos.map(({ category }) => category));
  return todos.length >= 5 && todos.length <= 10 && categories.size >= 2 && todos.every(isSound);
}

/** The marks of one answer to a plannable goal. An answer with no plan fails them all. */
export function scorePlan({ goal, language, specifics, steps }, todos, period) {
  const titles = todos.map(({ title }) => title);
  const isMatched = (pattern) => titles.some((title) => new RegExp(pattern, 'i').test(title));
  // Given every language to choose from, franc takes some terse English for French.
  const only = [FRANC_CODES[language], 'eng', 'kor', 'cmn'];
  const [[foundLanguage]] = francAll(titles.join('. '), { only });
  const shown = closestPlan(goal)?.stages.flatMap((stage) => stage.todos) ?? [];
  return {
    valid: isValid(todos, period),
    rightLanguage: foundLanguage === FRANC_CODES[language],
    keepsSpecifics: share(specifics, isMatched) >= 0.5,
    repeats: titles.some((title, at) => titles.slice(0, at).some((t) => saysTheSame(title, t))),
    coverage: share(steps, isMatched),
    copied: titles.length > 0 ? share(titles, (title) => shown.includes(title)) : 0,
  };
}

/** Rows of [measure, figure]. An English-only model is held to refusing the other languages. */
export function summarise(results, { englishOnly }) {
  const vague = results.filter((result) => result.vague);
  const foreign = results.filter(
    (result) => englishOnly && result.language && result.language !== 'en',
  );
  const plans = results.filter((result) => !vague.includes(result) && !foreign.includes(result));
  const tally = (items, holds) => `${items.filter(holds).length} of ${items.length}`;
  const mean = (mark) =>
    `${Math.round((100 * plans.reduce((sum, plan) => sum + plan[mark], 0)) / plans.length)}%`;
  const seconds = (time) => {
    const times = plans.filter(({ todos }) => todos.length > 0).map((plan) => plan[time] / 1000);
    return [0.5, 0.95].map((at) => `${percentile(times, at)?.toFixed(1)} s`).join(' / ');
  };
  return [
    ['Valid plan', tally(plans, (plan) => plan.valid)],
    ["In the goal's language", tally(plans, (plan) => plan.rightLanguage)],
    ['Keeps its specifics', tally(plans, (plan) => plan.keepsSpecifics)],
    ['Plans with a repeat', tally(plans, (plan) => plan.repeats)],
    ['Key steps covered', mean('coverage')],
    ['Lines the same as in the worked plan', mean('copied')],
    ['Other languages refused', tally(foreign, ({ refusal }) => refusal?.why === 'language')],
    ['Vague goals given a hint', tally(vague, ({ refusal }) => refusal?.code === 'goal_too_vague')],
    ['First suggestion, median / p95', seconds('firstMs')],
    ['Whole plan, median / p95', seconds('wholeMs')],
  ];
}
