import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../settings.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { MODELS } from './models/catalogue.js';
import { fetchModel } from './models/fetchModel.js';
import { askForSuggestions } from './testing/askForSuggestions.js';
import { waitUntil } from './testing/waitUntil.js';

// The model runs at low priority, so on a busy machine any step can take minutes.
const UNHURRIED = { lastTrialMs: 3_600_000, jobMs: 3_600_000 };

const { modelsDir } = readSettings(process.env);
const skip = await fetchModel(MODELS.small, modelsDir, () => {}).then(
  () => false,
  ({ message }) => `${MODELS.small.name} could not be downloaded: ${message.split('\n')[0]}`,
);

test('the real small model plans, summarises, and refuses Korean', { skip }, async (t) => {
  const server = await startTestServer(
    { AI_MODEL: 'small' },
    { modelsDir, aiLimits: UNHURRIED, aiEmbedded: { stuckAfterMs: UNHURRIED.jobMs } },
  );
  t.after(server.close);
  const ana = await server.signUp('Ana');
  const ask = (goal, onEvent) => askForSuggestions(server.url, ana, { goal }, onEvent);
  await waitUntil(() => server.app.ai.status().state !== 'downloading', Infinity);
  assert.deepEqual(await ana.get('/ai/status'), {
    state: 'ready',
    model: MODELS.small.name,
    englishOnly: true,
  });

  const stopped = await ask('Plan a wedding', (event) => event !== 'todo');
  assert.equal(stopped.todos.length, 1);

  const { todos } = await ask('Run the Chicago marathon');
  assert.ok(todos.length >= 5 && new Set(todos.map(({ category }) => category)).size >= 2);
  assert.match(todos.map(({ title }) => title).join('; '), /Chicago|marathon/i);
  assert.equal((await ask('토익 900점')).refusal.why, 'language');

  const { summary, tags } = await server.app.ai.summariseLink({
    title: 'Why tides happen',
    text:
      "Tides are caused by the Moon's gravity pulling on the oceans. The water bulges towards the " +
      'Moon, and also on the far side of the Earth. As the Earth turns, most coasts pass through ' +
      'both bulges, so they have two high tides and two low tides a day. The Sun pulls on the ' +
      'oceans too. When the Sun and the Moon line up, the tides are larger and are called spring ' +
      'tides. When they pull at right angles, the tides are smaller and are called neap tides.',
  });
  assert.match(summary, /tide/i);
  assert.ok(tags.length > 0);
});
