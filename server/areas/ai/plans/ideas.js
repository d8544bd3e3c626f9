// The closest worked plan lends each line of a new plan an idea. The model reads it just before that
// line: it follows it better there, and the first to-do does not wait for the reading of them all.
import { termsOf } from '../../../../core/suggestions/terms.js';
import { ENGLISH } from '../language.js';
import { broadKoreanPlan } from './broadKinds.js';
import { isRuledOut } from './wish.js';

export const BLANK = '…';

/** A plan's stages with its subject left blank, since a model would copy it. */
export function ideasIn({ stages, particulars } = { stages: [] }) {
  const subject = new Set(particulars?.flat());
  const blanked = (word) => (termsOf(word).some((term) => subject.has(term)) ? BLANK : word);
  const withBlanks = (title) => title.replace(/\S+/g, blanked).replace(/…( …)+/g, BLANK);
  return stages.map(({ name, todos }) => ({
    name,
    todos: todos.map((todo) => ({ ...todo, title: withBlanks(todo.title) })),
  }));
}

/** For each stage, the ideas that suit the goal and the wish. */
export function ideasFor({ task, closest, language, wish }) {
  // Ideas would leave no line for what a brief asks.
  if (task.brief) return [];
  const plan = closest ?? (language.name === 'Korean' ? broadKoreanPlan(task.goal) : undefined);
  const isWanted = (text) => !isRuledOut(wish, text, ENGLISH) && !isRuledOut(wish, text, language);
  return ideasIn(plan).map(({ name, todos }) => ({
    name: isWanted(name) ? name : undefined,
    todos: todos.filter(({ title }) => isWanted(title)),
  }));
}

export const hintOf = (idea) => idea && `Idea: ${idea}`;

/** An idea for each of `count` lines, or none. The last idea is the result, so the last line has it. */
export function oneEach(ideas = [], count) {
  const earlier = ideas.slice(0, -1);
  return Array.from({ length: count }, (_, at) => (at < count - 1 ? earlier[at] : ideas.at(-1)));
}
