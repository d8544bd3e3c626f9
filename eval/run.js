// Runs the real server and model on the eval's goals, and prints every plan and the figures.
// AI_MODEL, AI_URL and MODELS_DIR apply as usual.
//
//   npm run eval -- [--set tuning|held-out] [--threads N] [--match REGEXP]
import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { askForSuggestions } from '../server/areas/ai/testing/askForSuggestions.js';
import { createRoom } from '../server/testing/people.js';
import { startTestServer } from '../server/testing/startTestServer.js';
import { HELD_OUT_GOALS } from './heldOutGoals.js';
import { percentile, scorePlan, summarise } from './scoring.js';
import { TUNING_GOALS } from './tuningGoals.js';

const SETS = { tuning: TUNING_GOALS, 'held-out': HELD_OUT_GOALS };
const PERIOD = { today: '2027-03-01', startDate: '2027-03-01', endDate: '2027-04-30' };
const PROBE_EVERY_MS = 100;

const text = { type: 'string' };
const { values: options } = parseArgs({ options: { set: text, threads: text, match: text } });

/** Reads and writes in a room, as a teammate would, until `work` is done. */
async function probeDuring(work, { person, room, todo }, latencies) {
  let isDone = false;
  work.finally(() => (isDone = true));
  const calls = [
    () => person.get(`/rooms/${room.id}/todos`),
    () => person.patch(`/todos/${todo.id}`, { memo: `Note ${latencies.length}` }),
  ];
  while (await sleep(PROBE_EVERY_MS).then(() => !isDone)) {
    const start = performance.now();
    await calls[latencies.length % calls.length]();
    latencies.push(performance.now() - start);
  }
  return work;
}

async function runGoal(labelled, person) {
  const start = performance.now();
  let firstMs;
  const onTodo = () => (firstMs ??= performance.now() - start);
  const answer = await askForSuggestions(
    server.url,
    person,
    { goal: labelled.goal, ...PERIOD },
    onTodo,
  );
  const marks = labelled.vague ? {} : scorePlan(labelled, answer.todos, PERIOD);
  return { ...labelled, ...answer, ...marks, firstMs, wholeMs: performance.now() - start };
}

function printPlan({ goal, todos, refusal, coverage, wholeMs }) {
  console.log(`\n${goal}`);
  for (const { dueDate, category, title } of todos)
    console.log(`  ${dueDate} ${category}: ${title}`);
  if (refusal) return console.log(`  ${refusal.reason ?? refusal.message}`);
  console.log(`  (${Math.round(coverage * 100)}% of key steps, ${(wholeMs / 1000).toFixed(1)} s)`);
}

const { AI_MODEL, AI_URL, MODELS_DIR } = process.env;
const server = await startTestServer(
  { AI_MODEL, AI_URL, MODELS_DIR },
  { aiEmbedded: { maxThreads: options.threads && Number(options.threads) } },
);
try {
  const person = await server.signUp('Eval');
  const room = await createRoom([person]);
  const teammate = {
    person,
    room,
    todo: await person.post(`/rooms/${room.id}/todos`, { title: 'Probe' }),
  };
  let status;
  do status = await sleep(1000).then(() => person.get('/ai/status'));
  while (status.state === 'downloading');
  if (status.state !== 'ready') throw new Error(`The model is ${status.state}.`);

  const tables = [];
  for (const name of options.set ? [options.set] : Object.keys(SETS)) {
    const goals = SETS[name].filter(({ goal }) => new RegExp(options.match ?? '', 'i').test(goal));
    const results = [];
    const latencies = [];
    for (const goal of goals) {
      results.push(await probeDuring(runGoal(goal, person), teammate, latencies));
      printPlan(results.at(-1));
    }
    const p95 = `${percentile(latencies, 0.95)?.toFixed(1)} ms`;
    tables.push([name, [...summarise(results, status), ["Other routes' p95 meanwhile", p95]]]);
  }

  console.log(`\n${status.model} on ${os.availableParallelism()} cores of ${os.cpus()[0].model}`);
  for (const [name, rows] of tables) {
    console.log(`\n${name}`);
    for (const [measure, figure] of rows) console.log(`  ${measure.padEnd(40)}${figure}`);
  }
} finally {
  await server.close();
}
