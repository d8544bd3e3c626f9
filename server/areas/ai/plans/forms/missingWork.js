// Asked for "more", a small model writes the plan again. So it is asked what is still needed before
// particular to-dos, which also gives each answer its category and date.
import { daysBetween } from '../../../../../core/dates.js';
import { dayAt, spanBefore } from '../../../../../core/suggestions/dueDates.js';
import { joinLines } from '../../forms.js';
import { SHOWN_PLANS } from '../shownPlans.js';
import {
  closingLines,
  exampleLine,
  goalLine,
  INSTRUCTION,
  listLine,
  notesLine,
  shortTitle,
} from './common.js';

const ADDITIONS = { usual: 5, shorter: 3 };
const LISTED_TODOS = { done: 5, open: 12 };
// With more than this share of the period left after the last to-do, the plan stops short.
const SHARE_LEFT_FOR_MORE = 0.25;

const GENERAL_PLANS = [SHOWN_PLANS[0].plan, SHOWN_PLANS.at(-1).plan];

const before = ({ title }) => ({ label: `Needed before ${shortTitle(title)}:` });
const AFTERWARDS = { label: 'Needed after all of these:' };

const askFor = ({ goal, done, open, notes }) =>
  joinLines(
    goalLine(goal),
    notesLine(notes),
    listLine('Done', done.slice(-LISTED_TODOS.done)),
    listLine('Already planned', open),
    'Add work that the team has forgotten. Repeat nothing above.',
  );

/** A worked plan as a team that had thought of only every other to-do would ask about it. */
function exampleOf({ goal, stages }) {
  const [first, ...todos] = stages.flatMap((stage) => stage.todos);
  const open = todos.filter((_, at) => at % 2 === 1);
  const lines = todos
    .filter((_, at) => at % 2 === 0)
    .map((todo, at) => exampleLine(todo, open[at] ? before(open[at]) : AFTERWARDS));
  return { ask: askFor({ goal, done: [first], open }), lines };
}

/** `count` of the items, evenly spread and ending with the last. Few items come more than once. */
function spread(items, count) {
  return Array.from(
    { length: count },
    (_, at) => items[Math.ceil(((at + 1) * items.length) / count) - 1],
  );
}

/** The open to-dos in order. One without a date is taken to be due by its place in the list. */
function inOrder(todos, span) {
  if (!span) return todos;
  const dayOf = ({ dueDate }, at) => dueDate ?? dayAt(span, (at + 1) / todos.length);
  return todos
    .map((todo, at) => ({ ...todo, day: [dayOf(todo, at), span.first].sort()[1] }))
    .sort((a, b) => a.day.localeCompare(b.day));
}

function stopsShort(open, span) {
  if (!span || open.every(({ dueDate }) => !dueDate)) return true;
  const daysAfter = daysBetween(open.at(-1).day, span.last);
  return daysAfter > daysBetween(span.first, span.last) * SHARE_LEFT_FOR_MORE;
}

export function missingWork(planning, notes) {
  const { task, draft, wish, closest } = planning;
  const { span } = task;
  const done = task.work.filter(({ isDone }) => isDone);
  const open = inOrder(
    task.work.filter(({ isDone }) => !isDone),
    span,
  );
  const count = wish.shorter ? ADDITIONS.shorter : ADDITIONS.usual;
  const isShort = stopsShort(open, span);
  const anchors = spread(open, Math.min(open.length * 2, isShort ? Math.floor(count / 2) : count));
  const days = open.map(({ day }) => day);

  const fields = anchors.map((anchor) => {
    const gap = span && spanBefore(anchor.day, days, span.first);
    const place = () => ({ category: anchor.category, dueDate: gap && dayAt(gap, 0.5) });
    return draft.todo({ ...before(anchor), place });
  });
  const later = isShort ? count - anchors.length : 0;
  const { category, day } = open.at(-1) ?? done.at(-1);
  const rest = span && spanBefore(span.last, [day], span.first);
  for (let at = 1; at <= later; at += 1) {
    const place = () => ({ category, dueDate: rest && dayAt(rest, at / later) });
    fields.push(draft.todo({ ...AFTERWARDS, place }));
  }

  const listed = spread(open, Math.min(open.length, LISTED_TODOS.open));
  const ask = joinLines(
    askFor({ goal: task.goal, done, open: listed, notes }),
    closingLines(planning),
  );
  const shown = GENERAL_PLANS.concat(closest ?? []);
  draft.distrust(shown, `${ask} ${planning.inEnglish ?? ''}`);
  const examples = shown.map(exampleOf);
  return { name: 'missing', instruction: INSTRUCTION, examples, ask, fields, temperature: 0.4 };
}
