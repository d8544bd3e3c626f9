import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { createScheduler } from '../../../../core/suggestions/dueDates.js';
import { MOST_SUGGESTIONS } from '../../../../core/suggestions/requestSchema.js';
import { saysTheSame, termsOf } from '../../../../core/suggestions/terms.js';
import { ENGLISH, isWrittenIn } from '../language.js';
import { countIn } from './prompts.js';
import { peculiarTerms } from './workedPlans.js';

// Beyond this many of a room's titles, only exact repeats are looked for, to keep the API quick.
const COMPARED_TITLES = 300;

/** Terms that belong to an example's goal and not to this one, such as "Lisbon" in a Seoul race. */
function strayTerms({ examples, ask }) {
  const own = new Set(termsOf(ask));
  return examples.flatMap(({ plan }) => peculiarTerms(plan)).filter((term) => !own.has(term));
}

/** Checks each line that the model offers, and dates and announces those that it keeps. */
export function createDraft({ brief, prompt, wishes, onTodo }) {
  const todos = [];
  const faults = [];
  const known = [...brief.done, ...brief.open];
  const knownExactly = new Set(known.map((title) => title.toLowerCase()));
  const taken = known.slice(-COMPARED_TITLES);
  const stray = new Set(strayTerms(prompt));
  const dueDateFor = createScheduler(brief.span, countIn(prompt.outline));

  function faultIn(title) {
    if (!title) return 'malformed';
    if (!isWrittenIn(brief.language, title)) return 'language';
    if (brief.language === ENGLISH && !title.includes(' ')) return 'malformed';
    if (knownExactly.has(title.toLowerCase())) return 'repeat';
    if (taken.some((other) => saysTheSame(title, other))) return 'repeat';
    const terms = termsOf(title);
    if (terms.some((term) => stray.has(term))) return 'stray';
    const { unwanted } = wishes;
    return unwanted.length > 0 && unwanted.every((term) => terms.includes(term))
      ? 'unwanted'
      : null;
  }

  const categoryNames = () => [...new Set(todos.map(({ category }) => category))];

  return {
    todos,
    faults,
    categoryNames,
    /** The category for a heading that the model wrote, or null if it is no use. */
    categoryFor(heading) {
      return (
        brief.todo?.category ?? cleanCategory(heading, [...brief.allCategories, ...categoryNames()])
      );
    },
    /** Returns the title if the to-do was kept. */
    offer(category, text) {
      if (todos.length === MOST_SUGGESTIONS) return null;
      const title = cleanTitle(text);
      const fault = faultIn(title);
      if (fault) {
        faults.push(fault);
        return null;
      }
      taken.push(title);
      todos.push({ category, title, dueDate: dueDateFor(title) });
      onTodo?.(todos.at(-1));
      return title;
    },
  };
}
