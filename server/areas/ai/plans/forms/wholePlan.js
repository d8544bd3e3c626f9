// A plan from nothing, in stages. The model is shown two general plans and the closest worked one.
import { daysBetween } from '../../../../../core/dates.js';
import { spanBefore } from '../../../../../core/suggestions/dueDates.js';
import { MOST_SUGGESTIONS } from '../../../../../core/suggestions/requestSchema.js';
import { joinLines } from '../../forms.js';
import { ENGLISH } from '../../language.js';
import { isRuledOut } from '../wish.js';
import {
  closingLines,
  exampleLine,
  GENERAL_IN_KOREAN,
  GENERAL_PLANS,
  goalLine,
  INSTRUCTION,
  LISTED,
  notesLine,
  shortTitle,
  spreadOver,
} from './common.js';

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
const FINALLY = { label: 'Last to-do:' };

function exampleOf({ goal, stages }, isWanted = () => true) {
  const lines = stages.flatMap(({ name, todos }, at) => [
    {
      label: stageLabel(at, stages.length, goal),
      key: 'Stage',
      text: isWanted(name) ? name : 'Make',
    },
    ...todos
      .filter(({ title }) => isWanted(title))
      .map((todo) => exampleLine(todo, todo === stages.at(-1).todos.at(-1) ? FINALLY : LISTED)),
  ]);
  return { ask: goalLine(goal), lines };
}

function goesOnAfter({ dueDate }, { span, brief }) {
  if (brief || !span || !dueDate) return false;
  const daysAfter = daysBetween(dueDate, span.last);
  return daysAfter > daysBetween(span.first, span.last) * SHARE_LEFT_FOR_MORE;
}

/** [{ count, name?, deadline? }]: the worked plan's shape, with a stage for each deadline. */
function stagesFor({ task, deadlines }, model) {
  const free = model.stages.map(({ todos }) => ({ count: todos.length }));
  const fixed = deadlines.map((deadline) => ({ name: deadline.name, count: 3, deadline }));
  if (fixed.length === 0) return free;
  if (goesOnAfter(deadlines.at(-1), task))
    return [...fixed, ...free.slice(Math.min(2, fixed.length))];
  return fixed.length === 1 ? [...free.slice(0, -1), ...fixed] : fixed;
}

function outlineFor(planning, model) {
  const { wish, draft } = planning;
  const stages = stagesFor(planning, model);
  const topic = wish.add && draft.categoryFor(wish.add);
  if (topic && !stages.some(({ name }) => name === topic)) {
    stages.splice(-1, 0, { name: topic, count: TOPIC_TODOS, isTopic: true });
  }
  const most = wish.shorter ? SHORT_PLAN : MOST_SUGGESTIONS;
  const weight = ({ count, isTopic }) => count - (isTopic ? 1 : 0);
  while (stages.reduce((sum, { count }) => sum + count, 0) > most) {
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
    const count = sharing.reduce((sum, stage) => sum + stage.count, 0);
    const span = spanBefore(deadline ? deadline.dueDate : task.span?.last, dates, task.firstDay);
    if (!placers.has(deadline)) placers.set(deadline, spreadOver(span, count));
    return placers.get(deadline);
  });
}

export function wholePlan(planning, notes) {
  const { task, draft, wish, language, closest } = planning;
  const nearest = closest ?? (language.name === 'Korean' ? GENERAL_IN_KOREAN : undefined);
  const outline = outlineFor(planning, nearest ?? GENERAL_PLANS.at(-1));
  const placers = placersFor(outline, planning);
  const named = outline.flatMap(({ name }) => name ?? []);
  const goesOn = planning.deadlines.length > 0 && !outline.at(-1).deadline;
  let category;
  const enter = (name) => (category = name);

  const fields = outline.flatMap(({ name, count }, at) => {
    const label = stageLabel(at, outline.length, goesOn ? null : task.goal);
    const isLast = (line) => at === outline.length - 1 && line === count - 1;
    return [
      name
        ? { label, key: 'Stage', choices: [name], keep: enter }
        : draft.heading(label, named, enter),
      ...Array.from({ length: count }, (_, line) =>
        draft.todo({
          ...(isLast(line) ? FINALLY : LISTED),
          place: placers[at](() => name ?? category),
        }),
      ),
    ];
  });

  const ask = joinLines(
    goalLine(task.goal),
    notesLine(notes),
    closest && 'Adapt the last plan to this goal.',
    closingLines(planning),
  );
  draft.distrust([...GENERAL_PLANS, nearest ?? []].flat(), `${ask} ${planning.inEnglish ?? ''}`);
  const isWanted = (title) =>
    !isRuledOut(wish, title, ENGLISH) && !isRuledOut(wish, title, language);
  const examples = GENERAL_PLANS.map((plan) => exampleOf(plan));
  if (nearest) examples.push(exampleOf(nearest, isWanted));
  return { name: 'plan', instruction: INSTRUCTION, examples, ask, fields, temperature: 0.2 };
}
