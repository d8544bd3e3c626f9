import { randomInt } from 'node:crypto';
import { AiUnavailableError } from '../AiUnavailableError.js';
import { UNSURE } from '../language.js';
import { createDraft } from './planDraft.js';
import { buildPrompt } from './prompts.js';
import { readSteer } from './steer.js';
import { writeAsJson } from './writeAsJson.js';
import { lineRequest, writeByLine } from './writeByLine.js';

const FEWEST_IN_A_PLAN = 5;
const TEMPERATURE = { plan: 0.2, more: 0.4 };

/**
 * A model that writes only English still knows other languages when it sees them. The question
 * follows the plan's own examples, so that they stay in its cache.
 */
async function requireEnglish(engine, prompt, goal, signal) {
  const ask = `Which language is this written in?\n"${goal}"`;
  const common = lineRequest({ ...prompt, ask });
  const request = { ...common, begun: 'It is written in', temperature: 0, maxTokens: 2 };
  const { text } = await engine.write(request, { signal });
  if (/^ (?!English)[A-Z]/.test(text)) throw new AiUnavailableError('language');
}

/** The model's checked and dated to-dos for a brief; `onTodo` hears of each as it is written. */
export async function writePlan(engine, brief, { signal, onTodo, englishOnly }) {
  const wishes = readSteer(brief.steer);
  const prompt = buildPrompt(brief, wishes);
  if (englishOnly && brief.language === UNSURE && engine.continuesReplies) {
    await requireEnglish(engine, prompt, brief.goal, signal);
  }
  const draft = createDraft({ brief, prompt, wishes, onTodo });
  const write = engine.continuesReplies ? writeByLine : writeAsJson;
  const temperature = prompt.isWholePlan ? TEMPERATURE.plan : TEMPERATURE.more;
  await write(engine, {
    prompt,
    draft,
    signal,
    sampling: { temperature, seed: randomInt(2 ** 30) },
  });

  const { todos, faults } = draft;
  const count = (kind) => faults.filter((fault) => fault === kind).length;
  if (count('language') > todos.length) throw new AiUnavailableError('language');
  if (todos.length === 0) throw new AiUnavailableError(count('repeat') ? 'exhausted' : 'failed');
  return todos;
}

/** Throws unless the model can write a whole plan. It also leaves the examples in its cache. */
export async function requireTrialPlan(engine, brief, signal) {
  const todos = await writePlan(engine, brief, { signal });
  if (todos.length < FEWEST_IN_A_PLAN) throw new Error('Its trial plan was too short');
}
