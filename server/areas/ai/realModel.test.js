import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../settings.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { MODELS } from './models/catalogue.js';
import { fetchModel } from './models/fetchModel.js';
import { askForSuggestions } from './testing/askForSuggestions.js';
import { waitUntil } from './testing/waitUntil.js';

const { modelsDir } = readSettings(process.env);
const skip = await fetchModel(MODELS.small, modelsDir, () => {}).then(
  () => false,
  ({ message }) => `${MODELS.small.name} could not be downloaded: ${message.split('\n')[0]}`,
);

test('the real small model plans, summarises, and refuses Korean', { skip }, async (t) => {
  const server = await startTestServer({ AI_MODEL: 'small' }, { modelsDir });
  t.after(server.close);
  const ana = await server.signUp('Ana');
  const ask = (goal) => askForSuggestions(server.url, ana, { goal });
  await waitUntil(() => server.app.ai.status().state !== 'downloading', Infinity);
  assert.deepEqual(await ana.get('/ai/status'), {
    state: 'ready',
    model: MODELS.small.name,
    englishOnly: true,
  });

  const stopped = await ana.stream('/ai/todos', { goal: 'Plan a wedding' });
  await stopped.next('todo');
  stopped.close();

  const { todos } = await ask('Run the Chicago marathon');
  assert.ok(todos.length >= 5 && new Set(todos.map(({ category }) => category)).size >= 2);
  assert.match(todos.map(({ title }) => title).join('; '), /Chicago/);
  assert.equal((await ask('토익 900점')).refusal.why, 'language');

  const { summary, tags } = await server.app.ai.summariseLink({
    title: 'Why tides happen',
    text: "Tides are caused by the Moon's gravity pulling on the oceans. Most coasts have two a day.",
  });
  assert.match(summary, /tide/i);
  assert.ok(tags.length > 0);
});
