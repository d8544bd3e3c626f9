import { countIn, quote, shorten, toMessages } from './prompts.js';

const DRAWS = 4;
const REDRAW_TEMPERATURE = 0.6;
const HEADING_TOKENS = 12;
const TODO_TOKENS = 48;

// The labels tell a small model where it is, and remind it of the goal just before the end. That
// is what makes a plan reach the goal's last step.
function stageLabel(at, stageCount, finish) {
  if (stageCount === 1) return 'Steps for:';
  if (at < stageCount - 1) return at === 0 ? 'First stage:' : 'Next stage:';
  return finish ? `Last stage, reaching ${quote(shorten(finish))}:` : 'Last stage:';
}

const LAST_LABEL = '- Finally,';
const uncapitalise = (title) => title.replace(/^./, (letter) => letter.toLowerCase());

function render({ stages, finish }) {
  const lastTodo = finish && stages.at(-1).todos.at(-1);
  return stages
    .flatMap(({ name, todos }, at) => [
      `${stageLabel(at, stages.length, finish)} ${name}`,
      ...todos.map((todo) =>
        todo === lastTodo ? `${LAST_LABEL} ${uncapitalise(todo)}` : `- ${todo}`,
      ),
    ])
    .join('\n');
}

/** What every request for a line of this prompt's reply has in common. */
export const lineRequest = (prompt) => ({
  messages: toMessages(prompt, render),
  isWholePlan: prompt.isWholePlan,
});

/**
 * Holds the reply to its outline by writing the labels itself. The model writes one line after each,
 * and a line that the draft refuses is drawn again with a different first word.
 */
export async function writeByLine(engine, { prompt, draft, sampling, signal }) {
  const { outline, finish } = prompt;
  const common = lineRequest(prompt);
  let reply = '';
  let seed = sampling.seed;

  async function writeLine(label, maxTokens, keep) {
    const notStarting = [];
    for (let draw = 0; draw < DRAWS; draw += 1) {
      const temperature = draw === 0 ? sampling.temperature : REDRAW_TEMPERATURE;
      const request = { ...common, begun: reply + label, notStarting, maxTokens, temperature };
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
    const label = stageLabel(at, outline.length, finish);
    if (name) reply += `${label} ${name}\n`;
    const category = name
      ? (draft.categoryFor(name) ?? name)
      : await writeLine(label, HEADING_TOKENS, newCategory);
    for (let line = 0; line < count; line += 1) {
      toCome -= 1;
      if (!category) continue;
      const keep = (text) => draft.offer(category, text);
      await writeLine(finish && toCome === 0 ? LAST_LABEL : '-', TODO_TOKENS, keep);
    }
  }
}
