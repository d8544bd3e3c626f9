import { spanBefore } from '../../../../core/suggestions/dueDates.js';
import { FEWEST_TO_ADD_TO, MOST_SUGGESTIONS } from '../../../../core/suggestions/requestSchema.js';
import { AiUnavailableError } from '../AiUnavailableError.js';
import { askLanguage } from '../askLanguage.js';
import { findDeadlines } from '../briefs/deadlines.js';
import { notesOnAll, notesOnEach } from '../briefs/notes.js';
import { readSentences, withoutDates } from '../briefs/sentences.js';
import { languageOf } from '../language.js';
import { createDraft } from './draft.js';
import { missingWork } from './forms/missingWork.js';
import { onePart } from './forms/onePart.js';
import { steps } from './forms/steps.js';
import { wholePlan } from './forms/wholePlan.js';
import { planOfSameKind } from './sameKind.js';
import { taskFor } from './task.js';
import { NO_WISH, understandWish } from './wish.js';

const FEWEST_IN_A_PLAN = 5;
const IN_A_PART = { usual: 5, shorter: 3 };
const TOPIC_TODOS = 2;
const NOTES_BYTES = { whole: 1400, part: 700 };

const hasPlan = (task) => task.work.length >= FEWEST_TO_ADD_TO;
const partSize = ({ shorter }) => (shorter ? IN_A_PART.shorter : IN_A_PART.usual);

function spanOf({ dueDate, after }, { task, deadlines }) {
  const others = [...deadlines, ...task.categories].map((other) => other.dueDate);
  return spanBefore(dueDate, [...others, after], task.firstDay);
}

/** One to-do for each part, soonest first; the rest go round, twice as often where more is asked. */
function shareOut(parts, total, most) {
  const counts = parts.map((_, at) => Number(at < total));
  const need = (at) => (counts[at] < most ? (parts[at].quantities > 1 ? 1.5 : 1) / counts[at] : 0);
  for (let left = total - parts.length; left > 0; left -= 1) {
    const neediest = counts.reduce((best, _, at) => (need(at) > need(best) ? at : best), 0);
    if (need(neediest) > 0) counts[neediest] += 1;
  }
  return counts;
}

function topicPart({ task, wish, draft }, count, notes) {
  const category = draft.categoryFor(wish.add);
  return { name: wish.add, category, count, notes, span: task.span };
}

function partsForDeadlines(planning) {
  const { deadlines, sentences, wish } = planning;
  const parts = notesOnEach(sentences, deadlines, NOTES_BYTES.part);
  const total = (wish.shorter ? FEWEST_IN_A_PLAN : MOST_SUGGESTIONS) - (wish.add ? TOPIC_TODOS : 0);
  const counts = shareOut(parts, total, partSize(wish));
  return deadlines
    .map((deadline, at) => {
      const span = spanOf(deadline, planning);
      return { name: deadline.name, notes: parts[at].notes, count: counts[at], span };
    })
    .concat(wish.add ? topicPart(planning, TOPIC_TODOS) : [])
    .filter(({ count }) => count > 0);
}

function askedPart(planning) {
  const { task, sentences, wish } = planning;
  const { name, quote, dueDate } = task.part;
  const own = sentences.filter(({ text }) => quote && text.includes(quote));
  const [{ notes }] = notesOnEach(sentences, [{ name, sentences: own }], NOTES_BYTES.whole);
  const span = dueDate ? spanOf(task.part, planning) : task.span;
  return { name, notes: notes || quote, count: partSize(wish), span };
}

/** Each form is made when its turn comes, so that it knows what the earlier ones added. */
function* formsFor(planning) {
  const { task, wish, deadlines, sentences } = planning;
  const notes = (bytes = NOTES_BYTES.part) => task.brief && notesOnAll(sentences, bytes);
  if (task.todo) yield steps(planning);
  else if (task.part) yield onePart(planning, askedPart(planning));
  else if (task.brief && deadlines.length > (hasPlan(task) ? 0 : 1)) {
    for (const part of partsForDeadlines(planning)) yield onePart(planning, part);
  } else if (!hasPlan(task)) yield wholePlan(planning, notes(NOTES_BYTES.whole));
  else if (wish.add) yield onePart(planning, topicPart(planning, partSize(wish), notes()));
  else yield missingWork(planning, notes());
}

/** The goal without its dates, and the sentences to plan from. A plan under way has its goal's deadlines. */
async function readTexts(task, language, ask) {
  const read = (text, { name }) => readSentences(text, { ...task, language: name });
  const ofGoal = await read(task.goal, language);
  const goal = ofGoal.map(withoutDates).join(' ');
  const hasOwnGoal = task.ownWords !== task.brief;
  const dated =
    hasOwnGoal && !hasPlan(task)
      ? ofGoal.flatMap((sentence) => (sentence.dates[0] ? { ...sentence, isOfGoal: true } : []))
      : [];
  if (task.todo) return { goal, sentences: [] };
  if (!task.brief) return { goal, sentences: dated };
  const ofBrief = hasOwnGoal ? (await askLanguage(task.brief, { ask })).language : language;
  return { goal, sentences: [...dated, ...(await read(task.brief, ofBrief))] };
}

/**
 * The model's checked and dated plan for a task: { todos, deadlines, wish?, datesUnread? }.
 * `onEvent(name, data)` hears of the wish, each deadline and each to-do as it is written.
 */
export async function writePlan(task, { ask, known, onEvent = () => {} }) {
  const isAdapted = !task.todo && !task.part && (!task.brief || hasPlan(task));
  // The library is in English and Korean. A goal in another language finds its kind through English.
  const translate =
    isAdapted && !task.brief && languageOf(task.goal).name !== 'Korean' && known?.length !== 1;
  const { language, inEnglish } = await askLanguage(task.ownWords, { ask, known, translate });
  const closest = isAdapted ? await planOfSameKind(inEnglish ?? task.goal, ask) : undefined;

  const wish = task.steer ? await understandWish(task.steer, ask) : NO_WISH;
  if (task.steer) onEvent('wish', wish);

  const { goal, sentences } = await readTexts(task, language, ask);
  const announced = [];
  const { deadlines, datesUnread } = await findDeadlines(task.part ? [] : sentences, {
    ask,
    today: task.today,
    categories: task.categories.filter(({ isDefault }) => !isDefault).map(({ name }) => name),
    onDeadline: (deadline) => onEvent('deadline', announced[announced.push(deadline) - 1]),
  });

  const toPlan = deadlines.length > 0 ? { ...task, goal } : task;
  const onTodo = (todo) => onEvent('todo', todo);
  const draft = createDraft({ task: toPlan, language, wish, ask, onTodo });
  const planning = {
    task: toPlan,
    language,
    inEnglish,
    closest,
    wish,
    sentences,
    deadlines,
    draft,
  };
  for (const form of formsFor(planning)) await ask(form);

  const { todos, faults } = draft;
  const count = (kind) => faults.filter((fault) => fault === kind).length;
  if (todos.length === 0 && deadlines.length === 0) {
    const why = ['language', 'repeat'].find((kind) => count(kind) > 0);
    throw new AiUnavailableError({ language: 'language', repeat: 'exhausted' }[why] ?? 'failed');
  }
  return {
    todos,
    deadlines: deadlines.map(({ name }) => announced.find((deadline) => deadline.name === name)),
    ...(task.steer && { wish }),
    ...(datesUnread > 0 && { datesUnread }),
  };
}

/** Throws unless the model can write a whole plan. It also leaves the examples in its cache. */
export async function requireTrialPlan(engine, signal) {
  const task = taskFor({ goal: 'Hold a bake sale for the school library', today: '2027-01-01' });
  const { todos } = await writePlan(task, { ask: (form) => engine.fill(form, { signal }) });
  if (todos.length < FEWEST_IN_A_PLAN) throw new Error('Its trial plan was too short');
}

/** Leaves the other forms' examples in the model's caches, for the first team to ask. */
export async function readExamples({ ask }) {
  const brief = 'The essay is due on 2 May. The talk is on 9 May.';
  const request = { goal: 'Seminar bestehen', brief, steer: 'shorter', today: '2027-01-01' };
  await writePlan(taskFor(request), { ask });
  await planOfSameKind('Bake a wedding cake', ask);
}
