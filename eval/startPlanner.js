import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { askForSuggestions } from '../server/areas/ai/testing/askForSuggestions.js';
import { createRoom } from '../server/testing/people.js';
import { startTestServer } from '../server/testing/startTestServer.js';

const PROBE_EVERY_MS = 100;

/** The real server, once its model is ready. */
export async function startPlanner(fixedThreads) {
  const { AI_MODEL, AI_URL, MODELS_DIR } = process.env;
  // A slow machine should show in the times, and not as a poorer model or a missing plan.
  const aiLimits = { trialMs: 900_000, lastTrialMs: 900_000, jobMs: 900_000 };
  const server = await startTestServer(
    { AI_MODEL, AI_URL, MODELS_DIR, RATE_LIMITS: 'off' },
    { aiLimits, aiEmbedded: { fixedThreads } },
  );
  const person = await server.signUp('Eval');
  const room = await createRoom([person]);
  const todo = await person.post(`/rooms/${room.id}/todos`, { title: 'Probe' });
  let status;
  do status = await sleep(1000).then(() => person.get('/ai/status'));
  while (status.state === 'downloading');
  if (status.state !== 'ready') {
    await server.close();
    throw new Error(`The model is ${status.state}.`);
  }

  // A summary waits behind the reading of examples, so the model is then as teams find it.
  await Promise.allSettled([
    server.app.ai.summariseLink({ title: 'Tides', text: 'The Moon pulls on the oceans.' }),
  ]);

  /** Reads and writes in a room, as a teammate would, while `isBusy()`. */
  async function probe(isBusy) {
    const latencies = [];
    const calls = [
      () => person.get(`/rooms/${room.id}/todos`),
      () => person.patch(`/todos/${todo.id}`, { memo: `Note ${latencies.length}` }),
    ];
    while (await sleep(PROBE_EVERY_MS).then(isBusy)) {
      const start = performance.now();
      await calls[latencies.length % calls.length]();
      latencies.push(Math.round(performance.now() - start));
    }
    return latencies;
  }

  /** `breakDown` names the planned to-do to split. The stream is left at the event `stopsAt`. */
  async function ask({ breakDown, isTimed, ...request }, stopsAt) {
    if (breakDown) {
      const { goal, startDate, endDate, planned: todos } = request;
      const { id: roomId } = await createRoom([person], { goal, startDate, endDate, todos });
      const stored = await person.get(`/rooms/${roomId}/todos`);
      const todoId = stored.find(({ title }) => title === breakDown).id;
      Object.assign(request, { roomId, todoId, planned: undefined });
    }
    const start = performance.now();
    const times = {};
    const probing = probe(() => isTimed && !times.wholeMs);
    const { events: _, ...answer } = await askForSuggestions(
      server.url,
      person,
      request,
      (name) => {
        if (name === 'todo') times.firstMs ??= performance.now() - start;
        return name !== stopsAt;
      },
    );
    times.wholeMs = performance.now() - start;
    return { ...answer, ...times, latencies: await probing };
  }

  const description = `${status.model} on ${os.availableParallelism()} cores of ${os.cpus()[0].model}`;
  return { ask, description, close: server.close };
}
