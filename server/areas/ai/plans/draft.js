import { cleanCategory, cleanTitle } from '../../../../core/suggestions/cleanUp.js';
import { MOST_SUGGESTIONS } from '../../../../core/suggestions/requestSchema.js';
import { saysTheSame, termsOf } from '../../../../core/suggestions/terms.js';
import { comparable } from '../../../../core/text.js';
import { spelledDates } from '../briefs/spelledDates.js';
import { ENGLISH, isWrittenIn } from '../language.js';
import { BLANK } from './ideas.js';
import { readMarked, USUAL_MARKS, writeMarked } from './marks.js';
import { createRepeatCheck } from './sameWork.js';
import { isRuledOut } from './wish.js';
import { holdsWord, peculiarWords } from './workedPlans.js';

// Beyond this many of a room's titles, only exact repeats are looked for, to keep the API quick.
const COMPARED_TITLES = 300;
const HEADING_TOKENS = 16;
const TODO_TOKENS = 64;

/** Makes the fields of a plan's forms. They check each line, and announce the to-dos that they keep. */
export function createDraft({ task, language, wish, ask, onTodo }) {
  const todos = [];
  const faults = [];
  const existing = task.work.map(({ title }) => title);
  const known = [...existing, ...task.avoid];
  const knownExactly = new Set(known.map((title) => title.toLowerCase()));
  const taken = known.slice(-COMPARED_TITLES);
  const others = existing.slice(-COMPARED_TITLES).filter((title) => title !== task.todo?.title);
  const repeatsExisting = createRepeatCheck(others, ask);
  const headings = [];
  const stray = [];

  // A date in a title is made up, or goes stale when its deadline moves, unless it is the goal's subject.
  async function holdsDate(title) {
    const dates = await spelledDates(title, language.name);
    return dates.some(({ start, end }) => !task.goal.includes(title.slice(start, end)));
  }

  async function faultIn(title) {
    if (!title || title.includes(BLANK)) return 'malformed';
    if (!isWrittenIn(language, title)) return 'language';
    if (language === ENGLISH && !title.includes(' ')) return 'malformed';
    if (knownExactly.has(title.toLowerCase())) return 'repeat';
    if (taken.some((other) => saysTheSame(title, other))) return 'repeat';
    const terms = new Set(termsOf(title));
    if (stray.some((word) => holdsWord(terms, word)) || (await holdsDate(title))) return 'stray';
    if (isRuledOut(wish, title, language)) return 'unwanted';
    return (await repeatsExisting(title)) ? 'repeat' : null;
  }

  /** A name as a category, in the room's own spelling if it has that category. */
  const categoryFor = (name) =>
    cleanCategory(name, [...task.categories.map((category) => category.name), ...headings]);

  return {
    todos,
    faults,
    categoryFor,
    /** Refuses what belongs to these worked plans' goals and not to this one, such as "Lisbon". */
    distrust(plans, ownText) {
      const own = new Set(termsOf(ownText));
      stray.push(...plans.flatMap(peculiarWords).filter((word) => !holdsWord(own, word)));
    },
    /** A field for a stage's name, which `onName` hears. No name comes twice, nor one of `reserved`. */
    heading(label, reserved, onName) {
      function keep(text) {
        const name = categoryFor(text);
        const isUsed = (other) => comparable(other) === comparable(name);
        if (!name || [...headings, ...reserved].some(isUsed)) return null;
        if (isRuledOut(wish, name, language)) return null;
        if (language.letters && !isWrittenIn(language, name)) return null;
        headings.push(name);
        onName(name);
        return name;
      }
      return { label, key: 'Stage', tokens: HEADING_TOKENS, keep };
    },
    /**
     * A field for a to-do. `place(todo)` gives its category and date, and anything else that code
     * decides. `isAllowed(title)` is a check of the form's own. With `marks`, the title is enough.
     */
    todo({ label, key, marks: given, place, isAllowed = () => true }) {
      async function keep(text) {
        if (todos.length === MOST_SUGGESTIONS) return null;
        const { marks, ...written } = readMarked(text, given);
        const title = cleanTitle(written.title);
        const fault = title && !isAllowed(title) ? 'stray' : await faultIn(title);
        if (fault) faults.push(fault);
        const todo = !fault && { ...written, title, ...place(written) };
        if (!todo?.category) return null;
        taken.push(title);
        todos.push(todo);
        onTodo(todo);
        return given ? title : writeMarked({ title, marks });
      }
      return { label, key, tokens: TODO_TOKENS, endings: !given && USUAL_MARKS, keep };
    },
  };
}
