// The to-dos for one deadline, category or topic.
import { joinLines, quote } from '../../forms.js';
import { readPlan } from '../workedPlans.js';
import {
  closingLines,
  exampleLine,
  goalLine,
  INSTRUCTION,
  LISTED,
  listLine,
  notesLine,
  spreadOver,
} from './common.js';

const MOST_LISTED = 6;

const askFor = ({ goal, name, notes, planned = [], count }) =>
  joinLines(
    goalLine(goal),
    listLine('Already planned', planned.slice(-MOST_LISTED)),
    `Write ${count} new to-dos for this part only: ${quote(name)}`,
    notesLine(notes),
  );

const SHOWN = [
  {
    plan: `Study the [mosses] of [Hollin Wood]
    Outline: Agree on a question about the mosses | small all; Write the two-page outline with 5 sources | medium`,
    notes: 'An outline (two pages, 5 sources) is due on ….',
  },
  {
    plan: `Study the [mosses] of [Hollin Wood]
    Field report: Photograph mosses at 12 sites | large; Identify the species with a key | medium; Write the 1,500-word field report with a map | large`,
    notes:
      'Photograph mosses at 12 sites or more. The field report (1,500 words, with a map) is due on …. Late work loses marks.',
    planned: [{ title: 'Write the two-page outline with 5 sources' }],
  },
  {
    plan: `Design a [ferry] terminal
    Final review: Build the 1:200 model | large; Rehearse the 8-minute talk | small all`,
    notes: 'Final review: …. Bring a 1:200 model. Every member speaks, 8 minutes in all.',
    planned: [{ title: 'Survey the site' }, { title: 'Draw the floor plans' }],
  },
  {
    plan: `Open a [tool] library
    Insurance: List the risks of lending tools | small; Compare three liability quotes | medium; Write a waiver for borrowers | medium; Buy the policy | small`,
  },
].map(({ plan, ...about }) => ({ ...about, plan: readPlan(plan) }));

const EXAMPLES = SHOWN.map(({ plan: { goal, stages }, ...about }) => {
  const [{ name, todos }] = stages;
  const ask = askFor({ ...about, goal, name, count: todos.length });
  return { ask, lines: todos.map((todo) => exampleLine(todo)) };
});

const numbersIn = (text) =>
  (text.match(/\d[\d,.]*\d|\d/g) ?? []).map((n) => n.replace(/[,.]/g, ''));

export function onePart(planning, { name, category = name, span, ...part }) {
  const { task, draft } = planning;
  const { count } = part;
  const own = task.work.filter((todo) => todo.category === category);
  const planned = [...task.work.filter((todo) => !own.includes(todo)), ...draft.todos, ...own];
  const ask = joinLines(
    askFor({ goal: task.goal, name, planned, ...part }),
    closingLines(planning),
  );
  draft.distrust(
    SHOWN.map(({ plan }) => plan),
    ask,
  );
  // Beside a brief, a number would be taken for one of its requirements.
  const given = numbersIn(`${task.goal} ${name} ${task.brief}`);
  const isAllowed = (title) => !task.brief || numbersIn(title).every((n) => given.includes(n));
  const placeNext = spreadOver(span, count);
  const fields = Array.from({ length: count }, () =>
    draft.todo({ ...LISTED, isAllowed, place: placeNext(() => category) }),
  );
  return {
    name: 'part',
    instruction: INSTRUCTION,
    examples: EXAMPLES,
    ask,
    fields,
    temperature: 0.2,
  };
}
