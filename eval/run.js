// Runs the real server and model on labelled inputs, and prints every answer and the figures.
// AI_MODEL, AI_URL and MODELS_DIR apply as usual.
//
//   npm run eval -- [goals] [briefs] [wishes] [additions] [speed]
//     --every N       only every Nth input
//     --threads N     for the embedded model, in place of the cores that are free
//     --answers FILE  keep the answers; those already there are scored again without the model
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { additions } from './parts/additions.js';
import { briefs } from './parts/briefs.js';
import { goals } from './parts/goals.js';
import { speed } from './parts/speed.js';
import { wishes } from './parts/wishes.js';
import { startPlanner } from './startPlanner.js';

// A part is { inputs, request(input), stopsAt?(input), judge(input, answer), summarise(results) }.
const PARTS = { goals, briefs, wishes, additions, speed };

const text = { type: 'string' };
const { values: options, positionals } = parseArgs({
  options: { every: { ...text, default: '1' }, threads: text, answers: text },
  allowPositionals: true,
});

function readAnswers(file) {
  const lines = file && existsSync(file) ? readFileSync(file, 'utf8').trim().split('\n') : [];
  return new Map(lines.filter(Boolean).map((line) => JSON.parse(line)));
}

const kept = readAnswers(options.answers);
let planner;

async function answerFor(name, part, input) {
  const request = part.request(input);
  const key = JSON.stringify([name, request]);
  if (kept.has(key)) return kept.get(key);
  planner ??= await startPlanner(options.threads && Number(options.threads));
  const answer = await planner.ask(request, part.stopsAt?.(input));
  if (options.answers) appendFileSync(options.answers, `${JSON.stringify([key, answer])}\n`);
  return answer;
}

function print({ goal, steer }, { wish, deadlines, todos, refusal }, marks) {
  console.log(`\n${goal}${steer ? ` + "${steer}" → ${JSON.stringify(wish)}` : ''}`);
  for (const { name, dueDate, dateChoices } of deadlines) {
    console.log(
      `  ${dueDate ?? Object.values(dateChoices).join(' or ')} is the deadline of ${name}`,
    );
  }
  for (const { dueDate, category, title, size, everyone, repeat } of todos) {
    const proposed = [size, everyone && 'everyone', repeat && JSON.stringify(repeat)];
    console.log(`  ${dueDate} ${category}: ${title} (${proposed.filter(Boolean).join(', ')})`);
  }
  console.log(`  ${refusal?.reason ?? refusal?.message ?? ''}${JSON.stringify(marks)}`);
}

try {
  const rows = [];
  for (const name of positionals.length > 0 ? positionals : Object.keys(PARTS)) {
    const part = PARTS[name];
    if (!part) throw new Error(`The parts are ${Object.keys(PARTS).join(', ')}.`);
    const results = [];
    for (const input of part.inputs.filter((_, at) => at % Number(options.every) === 0)) {
      const answer = await answerFor(name, part, input);
      const marks = part.judge(input, answer);
      print(part.request(input), answer, marks);
      results.push({ input, answer, ...marks });
    }
    rows.push(...part.summarise(results));
  }
  console.log(`\n${planner?.description ?? `From ${options.answers}`}`);
  for (const [measure, figure] of rows) console.log(`  ${measure.padEnd(48)}${figure}`);
} finally {
  await planner?.close();
}
