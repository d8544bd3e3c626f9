import { matching, PERIOD, tally } from '../figures.js';
import { WISHES } from '../inputs/wishes.js';

export const wishes = {
  inputs: WISHES,
  request: ({ goal, steer }) => ({ goal, steer, ...PERIOD }),
  judge({ none, more, isShorter }, { todos }) {
    const withHeadings = todos.map(({ category, title }) => ({ title: `${category}: ${title}` }));
    const followed =
      todos.length >= 4 &&
      (!none || matching(withHeadings, none).length === 0) &&
      (!more || matching(todos, more).length >= 2) &&
      (!isShorter || todos.length <= 6);
    return { followed };
  },
  summarise: (results) => [['Wishes followed', tally(results, 'followed')]],
};
