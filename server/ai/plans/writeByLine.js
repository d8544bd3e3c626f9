import { countIn, toMessages } from './prompts.js';

const DRAWS = 4;
const REDRAW_TEMPERATURE = 0.6;
const HEADING_TOKENS = 12;
const TODO_TOKENS = 48;

// The labels tell a small model where it is, which is what makes a plan reach its end.
const stageLabel = (at, stageCount) => `${at > 0 ? '\n' : ''}Stage ${at + 1} of ${stageCount}:`;
const todoLabel = (isLast) => (isLast ? 'Finally:' : '-');

function render(stages, endsWithGoal) {
  const lastTodo = endsWithGoal && stages.at(-1).todos.at(-1);
  return stages
    .flatMap(({ name, todos }, at) => [
      `${stageLabel(at, stages.length)} ${name}`,
      ...todos.map((todo) => `${todoLabel(todo === lastTodo)} ${todo}`),
    ])
    .join('\n');
}

export const lineMessages = (prompt) =>
  toMessages(prompt, (stages) => render(stages, prompt.endsWithGoal));

/**
 * Holds the reply to its outline by writing the labels itself. The model writes one line after each,
 * and a line that the draft refuses is drawn again with a different first word.
 */
export async function writeByLine(engine, { prompt, draft, sampling, signal }) {
  const { outline, endsWithGoal } = prompt;
  const messages = lineMessages(prompt);
  let reply = '';
  let seed = sampling.seed;

  async function writeLine(label, maxTokens, keep) {
    const notStarting = [];
    for (let draw = 0; draw < DRAWS; draw += 1) {
      const temperature = draw === 0 ? sampling.temperature : REDRAW_TEMPERATURE;
      const request = { messages, begun: reply + label, notStarting, maxTokens, temperature };
      const { text, cutOff } = await engine.write({ ...request, seed: (seed += 1) }, { signal });
      const kept = !cutOff && keep(text);
      if (kept) {
        reply += `${label} ${kept}\n`;
        return kept;
      }
      notStarting.push(text || '\n');
    }
    return null;
  }

  function newCategory(heading) {
    const category = draft.categoryFor(heading);
    return draft.categoryNames().includes(category) ? null : category;
  }

  let toCome = countIn(outline);
  for (const [at, { name, count }] of outline.entries()) {
    const label = stageLabel(at, outline.length);
    if (name) reply += `${label} ${name}\n`;
    const category = name
      ? (draft.categoryFor(name) ?? name)
      : await writeLine(label, HEADING_TOKENS, newCategory);
    for (let line = 0; line < count; line += 1) {
      toCome -= 1;
      if (!category) continue;
      const offer = (text) => draft.offer(category, text);
      await writeLine(todoLabel(endsWithGoal && toCome === 0), TODO_TOKENS, offer);
    }
  }
}
