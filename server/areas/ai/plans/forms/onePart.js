// The to-dos for one deadline, category or topic.
import { writeIn } from '../../askLanguage.js';
import { withoutDates } from '../../briefs/sentences.js';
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
  topicLine,
} from './common.js';

const MOST_LISTED = 6;

const askFor = ({ goal, name, notes, planned = [], count }) =>
  joinLines(
    goalLine(goal),
    listLine('Already planned', planned.slice(-MOST_LISTED)),
    `Write ${count} new to-dos for this part only: ${quote(name)}`,
    notesLine(notes),
  );

const withPlanRead = (example) => ({ ...example, plan: readPlan(example.plan) });

// A model follows the last example most, so that one keeps a brief's numbers.
const SHOWN = [
  {
    plan: `Open a [tool] library
    Insurance: List the risks of lending tools | small; Compare three liability quotes | medium; Write a waiver for borrowers | medium; Buy the policy | small`,
  },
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
    Final review: Interview 25 ferry passengers | large all; Build 2 models of the terminal | large; Rehearse the 8-minute talk | small all`,
    notes:
      'Final review: …. Interview 25 passengers, and bring 2 models. Every member speaks, 8 minutes in all.',
    planned: [{ title: 'Survey the site' }, { title: 'Draw the floor plans' }],
  },
].map(withPlanRead);

// Without one, the model's Korean runs to whole sentences.
const SHOWN_IN = {
  Korean: withPlanRead({
    plan: `[갯벌] 생태 과제 끝내기
    답사 보고서: 주민 12명 인터뷰하기 | large all; 답사 보고서 5쪽 쓰기 | large; 7분 발표 연습하기 | small all`,
    notes:
      '주민 12명을 인터뷰한 뒤 …까지 보고서를 내세요. 분량은 5쪽입니다. 발표는 조별로 7분입니다.',
    closing: writeIn({ name: 'Korean' }),
  }),
};

function exampleOf({ plan: { goal, stages }, closing, ...about }) {
  const [{ name, todos }] = stages;
  const ask = joinLines(askFor({ ...about, goal, name, count: todos.length }), closing);
  return { ask, lines: todos.map((todo) => exampleLine(todo)) };
}

const numbersIn = (text) =>
  (text.match(/\d[\d,.]*\d|\d/g) ?? []).map((n) => n.replace(/[,.]/g, ''));

export function onePart(planning, { name, category = name, span, ...part }) {
  const { task, draft } = planning;
  const { count } = part;
  const own = task.work.filter((todo) => todo.category === category);
  const planned = [...task.work.filter((todo) => !own.includes(todo)), ...draft.todos, ...own];
  const ask = joinLines(
    askFor({ goal: task.goal, name, planned, ...part }),
    topicLine(planning.wish),
    closingLines(planning),
  );
  const shown = SHOWN.concat(SHOWN_IN[planning.language.name] ?? []);
  draft.distrust(
    shown.map(({ plan }) => plan),
    ask,
  );
  // Beside a brief, a number would be taken for one of its requirements.
  const given = [task.goal, name, ...planning.sentences.map(withoutDates)].flatMap(numbersIn);
  const isAllowed = (title) => !task.brief || numbersIn(title).every((n) => given.includes(n));
  const placeNext = spreadOver(span, count);
  const fields = Array.from({ length: count }, () =>
    draft.todo({ ...LISTED, isAllowed, place: placeNext(() => category) }),
  );
  return {
    name: 'part',
    instruction: INSTRUCTION,
    examples: shown.map(exampleOf),
    ask,
    fields,
    temperature: 0.2,
  };
}
