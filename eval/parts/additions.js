import { matching, outOf, PERIOD, sum } from '../figures.js';
import { ADDITIONS } from '../inputs/additions.js';

export const additions = {
  inputs: ADDITIONS,
  request: ({ goal, planned, breakDown }) => ({ goal, planned, breakDown, ...PERIOD }),
  judge: ({ wrong }, { todos }) => ({ added: todos.length, wrong: matching(todos, wrong).length }),
  summarise(results) {
    const wrongIn = (some) => outOf(sum(some, 'wrong'), sum(some, 'added'));
    return [
      [
        'Additions that repeat existing work',
        wrongIn(results.filter(({ input }) => !input.breakDown)),
      ],
      ['Steps outside their to-do', wrongIn(results.filter(({ input }) => input.breakDown))],
    ];
  },
};
