import { franc } from 'franc-min';
import { TEXT_LIMITS } from '../../core/limits.js';
import { fitsIn } from '../../core/text.js';
import { countMatched, outOf, PERIOD, sum, tally } from '../figures.js';
import { GOALS } from '../inputs/goals.js';

const FRANC_CODES = { en: 'eng', ko: 'kor', ja: 'jpn', zh: 'cmn', es: 'spa', de: 'deu' };

function isValid(todos) {
  const isSound = ({ category, title, dueDate }) =>
    fitsIn(category, TEXT_LIMITS.categoryName) &&
    fitsIn(title, TEXT_LIMITS.todoTitle) &&
    dueDate >= PERIOD.startDate &&
    dueDate <= PERIOD.endDate;
  const categories = new Set(todos.map(({ category }) => category));
  return todos.length >= 5 && todos.length <= 10 && categories.size >= 2 && todos.every(isSound);
}

const stepsCovered = (results) => outOf(sum(results, 'covered'), sum(results, 'steps'));

export const goals = {
  inputs: GOALS,
  request: ({ goal }) => ({ goal, ...PERIOD }),
  judge({ language, specifics, steps }, { todos }) {
    // Given every language to choose from, franc takes some terse English for French.
    const found = franc(todos.map(({ title }) => title).join(' '), {
      only: Object.values(FRANC_CODES),
    });
    return {
      valid: isValid(todos) && found === FRANC_CODES[language],
      specific: countMatched(todos, specifics) >= specifics.length / 2,
      covered: countMatched(todos, steps),
      steps: steps.length,
    };
  },
  summarise(results) {
    const where = (holds) => results.filter(({ input }) => holds(input));
    return [
      ['Valid, and in the goal’s language', tally(results, 'valid')],
      ['Keeps the goal’s specifics', tally(results, 'specific')],
      ['Key steps covered', stepsCovered(results)],
      ['  of a kind that the library has', stepsCovered(where(({ isNewKind }) => !isNewKind))],
      ['  of a kind that it lacks', stepsCovered(where(({ isNewKind }) => isNewKind))],
      ...Object.keys(FRANC_CODES).map((code) => [
        `  ${code}`,
        stepsCovered(where(({ language }) => language === code)),
      ]),
    ];
  },
};
