// The steps of one to-do. Each label names it again, or the model drifts to the rest of the goal.
import { SIZES } from '../../../../../core/schemas/todo.js';
import { firstBytes, joinLines, quote } from '../../forms.js';
import { readPlan } from '../workedPlans.js';
import {
  closingLines,
  exampleLine,
  goalLine,
  INSTRUCTION,
  shortTitle,
  spreadOver,
  topicLine,
} from './common.js';

const STEPS = { usual: 4, shorter: 2 };
const MEMO_BYTES = 400;

// The one stage of each is the to-do that is broken down.
const SHOWN = [
  `Hold a [book swap]
  Label the tables: List the genres to sort by | small; Design a sign for each genre | small; Print and fold the signs | small; Tape a sign to each table | small`,
  `Finish our report on [solar power]
  Write the section on costs: Collect figures on solar power costs | medium; Outline the main points on costs | small; Draft the costs section | medium; Proofread the costs section | small`,
  `Release a [bird] guide app
  Build the search screen: Sketch the search screen | small; Build the search box and results list | medium; Connect the search to the bird data | medium; Test searching on a phone | small`,
].map(readPlan);

const stepOf = (title, at, count) => ({
  label: `${at === count - 1 ? 'Last step' : `Step ${at + 1}`} of ${shortTitle(title)}:`,
  key: 'Step',
});

const askFor = (goal, { title, memo }) =>
  joinLines(
    goalLine(goal),
    `Everything else is taken care of. Split only this to-do into small steps: ${quote(title)}`,
    memo && `Its memo: ${quote(firstBytes(memo, MEMO_BYTES))}`,
  );

const EXAMPLES = SHOWN.map(({ goal, stages: [{ name, todos }] }) => ({
  ask: askFor(goal, { title: name }),
  lines: todos.map((todo, at) => exampleLine(todo, stepOf(name, at, todos.length))),
}));

/** Steps are due by their to-do's date, unless that has passed. */
function spanFor({ span, todo: { dueDate } }) {
  const isDueSooner = span && dueDate >= span.first && dueDate < span.last;
  return isDueSooner ? { ...span, last: dueDate } : span;
}

export function steps(planning) {
  const { task, draft, wish } = planning;
  const { todo } = task;
  const count = wish.shorter ? STEPS.shorter : STEPS.usual;
  const ask = joinLines(askFor(task.goal, todo), topicLine(wish), closingLines(planning));
  draft.distrust(SHOWN, ask);
  const placeNext = spreadOver(spanFor(task), count);
  // A step is smaller than the whole, and is done once, by whoever does the whole.
  const largest = todo.size ? Math.max(0, SIZES.indexOf(todo.size) - 1) : 1;
  const fields = Array.from({ length: count }, (_, at) => {
    const placeOf = placeNext(() => todo.category);
    function place(written) {
      const size = SIZES[Math.min(largest, SIZES.indexOf(written.size))];
      return { ...placeOf({ size }), size, everyone: Boolean(todo.groupId), repeat: undefined };
    }
    return draft.todo({ ...stepOf(todo.title, at, count), place });
  });
  return {
    name: 'steps',
    instruction: INSTRUCTION,
    examples: EXAMPLES,
    ask,
    fields,
    temperature: 0.2,
  };
}
