// A plan from nothing, in stages.
import { daysBetween } from '../../../../../core/dates.js';
import { sumOf } from '../../../../../core/lists.js';
import { spanBefore } from '../../../../../core/suggestions/dueDates.js';
import { MOST_SUGGESTIONS } from '../../../../../core/suggestions/requestSchema.js';
import { writeIn } from '../../askLanguage.js';
import { joinLines, quote } from '../../forms.js';
import { hintOf, ideasFor, ideasIn, oneEach } from '../ideas.js';
import { SHOWN_IN } from '../shownInLanguages.js';
import { SHOWN_PLANS } from '../shownPlans.js';
import {
  closingLines,
  exampleLine,
  goalLine,
  INSTRUCTION,
  LISTED,
  notesLine,
  shortTitle,
  spreadOver,
} from './common.js';

const USUAL_COUNTS = [3, 4, 3];
const FEWEST_IN_A_STAGE = 2;
const SHORT_PLAN = 6;
const TOPIC_TODOS = 3;
// A goal's last deadline is its end, unless more than this share of the period is left after it.
const SHARE_LEFT_FOR_MORE = 0.25;

// The labels tell a small model where it is, and remind it of the goal just before the end. That
// is what makes a plan reach the goal's last step.
function stageLabel(at, count, goal) {
  if (at < count - 1) return at === 0 ? 'First stage:' : 'Next stage:';
  return goal
    ? `Last stage, reaching ${shortTitle(goal)}:`
    : 'Last stage, once those are handed in:';
}
// Told of the end after an idea, it writes what comes after that idea.
const labelOf = (isLast, idea) =>
  isLast && !idea ? { label: 'Last to-do, naming the goal:', key: 'Last to-do' } : LISTED;

function exampleOf({ plan: { goal, stages }, similar, closing }) {
  const ideas = ideasIn(similar);
  const last = stages.at(-1).todos.at(-1);
  const lines = stages.flatMap(({ name, todos }, at) => [
    {
      hint: hintOf(ideas[at]?.name),
      label: stageLabel(at, stages.length, goal),
      key: 'Stage',
      text: name,
    },
    ...oneEach(ideas[at]?.todos, todos.length).map((idea, line) => ({
      ...exampleLine(todos[line], labelOf(todos[line] === last, idea)),
      ...(idea && { hint: hintOf(idea.title), text: todos[line].title }),
    })),
  ]);
  return { ask: joinLines(goalLine(goal), closing), lines };
}

function goesOnAfter({ dueDate }, { span, brief }) {
  if (brief || !span || !dueDate) return false;
  const daysAfter = daysBetween(dueDate, span.last);
  return daysAfter > daysBetween(span.first, span.last) * SHARE_LEFT_FOR_MORE;
}

/** [{ count, ideas?, name?, deadline? }]: three stages, or one for each deadline. */
function stagesFor(planning) {
  const { task, deadlines } = planning;
  const ideas = ideasFor(planning);
  // A line beyond a stage's ideas is mostly filler.
  const free = USUAL_COUNTS.map((usual, at) => ({
    count: ideas[at] ? Math.max(FEWEST_IN_A_STAGE, ideas[at].todos.length) : usual,
    ideas: ideas[at],
  }));
  const fixed = deadlines.map((deadline) => ({ name: deadline.name, count: 3, deadline }));
  if (fixed.length === 0) return free;
  if (goesOnAfter(deadlines.at(-1), task))
    return [...fixed, ...free.slice(Math.min(2, fixed.length))];
  return fixed.length === 1 ? [...free.slice(0, -1), { ...free.at(-1), ...fixed[0] }] : fixed;
}

const todosIn = (stages) => sumOf(stages, ({ count }) => count);

function outlineFor(planning) {
  const { wish, draft } = planning;
  const stages = stagesFor(planning);
  const topic = wish.add && draft.categoryFor(wish.add);
  const ofTopic = topic && stages.find(({ name }) => name === topic);
  if (ofTopic) ofTopic.isTopic = true;
  else if (topic) stages.splice(-1, 0, { name: topic, count: TOPIC_TODOS, isTopic: true });
  const most = wish.shorter ? SHORT_PLAN : MOST_SUGGESTIONS;
  const weight = ({ count, isTopic }) => count - (isTopic ? 1 : 0);
  while (todosIn(stages) > most) {
    stages.reduce((largest, stage) => (weight(stage) > weight(largest) ? stage : largest)).count -=
      1;
  }
  return stages.filter(({ count }) => count > 0);
}

/** For each stage, the function that places its to-dos. Stages up to a deadline share its days. */
function placersFor(outline, { task, deadlines }) {
  const dates = deadlines.map(({ dueDate }) => dueDate);
  const deadlineOf = (at) => outline.slice(at).find(({ deadline }) => deadline)?.deadline;
  const placers = new Map();
  return outline.map((_, at) => {
    const deadline = deadlineOf(at);
    const sharing = outline.filter((__, other) => deadlineOf(other) === deadline);
    const count = todosIn(sharing);
    const span = spanBefore(deadline ? deadline.dueDate : task.span?.last, dates, task.firstDay);
    if (!placers.has(deadline)) placers.set(deadline, spreadOver(span, count));
    return placers.get(deadline);
  });
}

export function wholePlan(planning, notes) {
  const { task, draft, wish, language, closest } = planning;
  const outline = outlineFor(planning);
  const placers = placersFor(outline, planning);
  const named = outline.flatMap(({ name }) => name ?? []);
  const goesOn = planning.deadlines.length > 0 && !outline.at(-1).deadline;
  // Until a stage has a name that can be used.
  let category = draft.categoryFor(task.goal);
  const enter = (name) => (category = name);

  const fields = outline.flatMap(({ name, count, ideas, isTopic }, at) => {
    const label = stageLabel(at, outline.length, goesOn ? null : task.goal);
    const heading = name
      ? { label, key: 'Stage', choices: [name], keep: enter }
      : draft.heading(label, named, enter);
    const isLast = (line) => at === outline.length - 1 && line === count - 1;
    const todos = isTopic
      ? Array(count).fill({ title: `a to-do about ${quote(wish.add)}` })
      : ideas?.todos;
    return [
      { ...heading, hint: hintOf(ideas?.name) },
      ...oneEach(todos, count).map((idea, line) => ({
        ...draft.todo({
          ...labelOf(isLast(line), idea),
          marks: idea?.marks,
          place: placers[at](() => name ?? category),
        }),
        hint: hintOf(idea?.title),
      })),
    ];
  });

  // Named here, an added topic would take over the whole plan.
  const ask = joinLines(goalLine(task.goal), notesLine(notes), closingLines(planning));
  const own = SHOWN_IN[language.name];
  const shown = SHOWN_PLANS.concat(own ? { ...own, closing: writeIn(language) } : []);
  draft.distrust(
    shown.map(({ plan }) => plan).concat(closest ?? []),
    joinLines(ask, wish.add, planning.inEnglish),
  );
  const examples = shown.map(exampleOf);
  return { name: 'plan', instruction: INSTRUCTION, examples, ask, fields, temperature: 0.2 };
}
