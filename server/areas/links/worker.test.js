import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCRIPTED_SUMMARY } from '../ai/testing/scriptedModel.js';
import { waitUntil } from '../ai/testing/waitUntil.js';
import { apiClient } from '../../testing/apiClient.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { isTestingPostgres } from '../../testing/testDatabase.js';
import { claimJob } from './jobs.js';
import { answer, article, ARTICLE_TEXT, ARTICLE_TITLE } from './testing/mockSite.js';
import { startWithSite } from './testing/startWithSite.js';
import { createLinkWorker } from './worker.js';

const HELD = { holdAfter: 0 };
const result = ({ aiState, summary, tags }) => ({ aiState, summary, tags });
const DONE = { aiState: 'done', ...SCRIPTED_SUMMARY };
const FAILED = { aiState: 'failed', summary: null, tags: [] };

test('a saved link shows at once, gains its preview, then its summary', async (t) => {
  const { save, ana, room, server, model } = await startWithSite(t);
  const ben = await server.signUp('Ben');
  await ben.post('/rooms/join', { code: room.inviteCode });
  const feed = await ben.stream(`/rooms/${room.id}/feed`);
  const next = async () => (await feed.next('change')).put.resources[0];
  await save('/rivers');
  const [saved, previewed, summarised] = [await next(), await next(), await next()];
  feed.close();
  assert.deepEqual([saved.title, saved.imageUrl], ['127.0.0.1', null]);
  assert.deepEqual([previewed.title, previewed.aiState], [ARTICLE_TITLE, 'pending']);
  assert.deepEqual(result(summarised), DONE);
  assert.equal((await ben.request('GET', previewed.imageUrl)).status, 200);
  const shown = model.requests[0].messages.at(-1).content;
  assert.equal(shown, `Title: ${ARTICLE_TITLE}\nText: ${ARTICLE_TEXT}`);
  const entries = await ana.get(`/rooms/${room.id}/activity`);
  assert.equal(entries.filter(({ type }) => type === 'resource_added').length, 1);
});

test('a blocked or empty page gets no summary, and Retry reads it again', async (t) => {
  const pages = {
    '/blocked': answer('<title>Just a moment...</title>', 'text/html', 403),
    '/empty': `<title>App</title><body><noscript>${ARTICLE_TEXT}</noscript>Loading…</body>`,
  };
  const { save, settled, model, ana } = await startWithSite(t, { pages });
  const blocked = await settled(await save('/blocked'));
  const empty = await settled(await save('/empty'));
  assert.deepEqual([blocked.title, result(blocked)], ['127.0.0.1', FAILED]);
  assert.deepEqual([empty.title, result(empty)], ['App', FAILED]);
  assert.equal(model.requests.length, 0);

  delete pages['/blocked'];
  await ana.patch(`/resources/${blocked.id}`, { aiState: 'pending' });
  const retried = await settled(blocked);
  assert.deepEqual([retried.title, result(retried)], [ARTICLE_TITLE, DONE]);
  assert.equal(
    (await ana.patch(`/resources/${blocked.id}`, { aiState: 'pending' })).aiState,
    'done',
  );
});

test('a cut-off reply fails; asking again gives at most five distinct tags', async (t) => {
  const { save, settled, model, ana, server } = await startWithSite(t, {
    script: { cutOff: true },
  });
  const link = await settled(await save('/rivers'));
  assert.deepEqual([link.title, result(link)], [ARTICLE_TITLE, FAILED]);
  const ask = (person) => person.request('POST', '/ai/link-summary', { resourceId: link.id });
  assert.equal((await ask(ana)).status, 503);
  assert.equal((await ask(await server.signUp('Stranger'))).status, 404);

  const filler = Array.from({ length: 86 }, (_, at) => `tag ${at}`);
  const tags = ['AI', 'ai', '#AI', 'x'.repeat(300), ...filler];
  model.script({ summary: { summary: 'A guide to the river.', tags } });
  const expected = { summary: 'A guide to the river.', tags: ['AI', ...filler.slice(0, 4)] };
  assert.deepEqual((await ask(ana)).body, expected);
  assert.deepEqual(result(await settled(link)), { aiState: 'done', ...expected });
});

test('with AI off, a link keeps its preview and fails its summary', async (t) => {
  const { save, settled } = await startWithSite(t, { environment: { AI_MODEL: 'off' } });
  const link = await settled(await save('/rivers'));
  assert.deepEqual([link.title, result(link)], [ARTICLE_TITLE, FAILED]);
});

test('a summary waits while the model downloads, and previews do not', async (t) => {
  const { save, settled, linkWhen, server, model, ana } = await startWithSite(t, {
    linkLimits: { pollMs: 50 },
  });
  const status = t.mock.method(server.app.ai, 'status', () => ({ state: 'downloading' }));
  const link = await linkWhen(await save('/rivers'), ({ imageUrl }) => imageUrl);
  const asked = await ana.request('POST', '/ai/link-summary', { resourceId: link.id });
  assert.deepEqual([asked.status, link.aiState, model.requests.length], [503, 'pending', 0]);
  status.mock.restore();
  assert.deepEqual(result(await settled(link)), DONE);
});

test('a stop in the middle of a fetch or a summary loses neither', async (t) => {
  const pages = { '/slow': () => {} };
  const { save, settled, server, model, site } = await startWithSite(t, { pages, script: HELD });
  const links = [await save('/rivers'), await save('/slow')];
  await model.asked(1);
  await waitUntil(() => site.requests.includes('/slow'));
  await server.stop();
  model.script();
  delete pages['/slow'];
  await server.start();
  for (const link of links) assert.deepEqual(result(await settled(link)), DONE);
  assert.equal(site.requests.filter((path) => path === '/rivers').length, 1);
});

test(
  'on SQLite, a start after a crash does not wait for old claims',
  { skip: isTestingPostgres },
  async (t) => {
    const { save, settled, linkWhen, server } = await startWithSite(t, {
      linkLimits: { claimMs: 1e9 },
    });
    t.mock.method(server.app.ai, 'status', () => ({ state: 'downloading' }));
    const link = await linkWhen(await save('/rivers'), ({ imageUrl }) => imageUrl);
    assert.ok(await claimJob(server.app, 'summary', 0));
    await server.stop();
    await server.start();
    assert.deepEqual(result(await settled(link)), DONE);
  },
);

test('the job of a server that died is taken over, but not for ever', async (t) => {
  const { save, settled, linkWhen, server } = await startWithSite(t, {
    linkLimits: { pollMs: 50 },
  });
  for (const [deaths, expected] of [
    [1, DONE],
    [3, FAILED],
  ]) {
    const status = t.mock.method(server.app.ai, 'status', () => ({ state: 'downloading' }));
    const link = await linkWhen(await save(`/${deaths}`), ({ imageUrl }) => imageUrl);
    for (let death = 0; death < deaths; death += 1) {
      assert.ok(await claimJob(server.app, 'summary', 60_000));
      assert.equal(await claimJob(server.app, 'summary', 60_000), null);
      server.clock.advance(61_000);
    }
    status.mock.restore();
    assert.deepEqual(result(await settled(link)), expected);
  }
});

test('edits made while a link is being read win over the result', async (t) => {
  const held = [];
  const pages = { '/held': (response) => held.push(response), '/new': article({ title: 'New' }) };
  const { save, settled, ana, site, path } = await startWithSite(t, { pages });
  const [named, moved, deleted] = await Promise.all([1, 2, 3].map((n) => save(`/held?n=${n}`)));
  await waitUntil(() => held.length === 3);
  await ana.patch(`/resources/${named.id}`, { title: 'Read this first' });
  await ana.patch(`/resources/${moved.id}`, { url: `${site.url}/new` });
  await ana.delete(`/resources/${deleted.id}`);
  await settled(moved);
  held.forEach(answer(article()));
  await settled(named);
  const titles = (await ana.get(path)).map(({ title }) => title);
  assert.deepEqual(titles.sort(), ['New', 'Read this first']);
});

test('no more than four of the pages of one user are fetched at once', async (t) => {
  const held = [];
  const pages = { '/held': (response) => held.push(response) };
  const { save, settled, server } = await startWithSite(t, { pages });
  const links = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => save(`/held?n=${n}`)));
  await waitUntil(() => held.length >= 4);
  const jobs = await server.app.database.db.selectFrom('linkJobs').select('claim').execute();
  assert.equal(jobs.filter(({ claim }) => claim).length, 4);
  delete pages['/held'];
  held.forEach(answer(article()));
  for (const link of links) assert.deepEqual(result(await settled(link)), DONE);
});

test('two servers summarise each link once', { skip: !isTestingPostgres }, async (t) => {
  const linkLimits = { pollMs: 10 };
  const { save, settled, server, variables, model, site, ana } = await startWithSite(t, {
    linkLimits,
    script: { delayMs: 10 },
  });
  const { databaseUrl: DATABASE_URL, dataDir: DATA_DIR } = server.settings;
  const second = await startTestServer({ ...variables, DATABASE_URL, DATA_DIR }, { linkLimits });
  t.after(() => second.close());
  const people = [ana, apiClient(second.url, ana.token)];
  const paths = Array.from({ length: 12 }, (_, at) => `/page-${at}`);
  const links = await Promise.all(paths.map((path, at) => save(path, people[at % 2])));
  for (const link of links) assert.deepEqual(result(await settled(link)), DONE);
  assert.equal(model.requests.length, paths.length);
  assert.deepEqual(site.requests.filter((path) => paths.includes(path)).sort(), paths.sort());
});

test('a worker that is stopped while it starts stays stopped', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  // The worker asks for the model's state each time it looks for work.
  const ai = { onReady: () => {}, status: t.mock.fn(() => ({ state: 'downloading' })) };
  const { database, settings, log } = server.app;
  const worker = createLinkWorker({ database, settings, log, ai }, null, { pollMs: 10 });
  const starting = worker.start();
  await Promise.all([worker.stop(), starting]);
  // A worker that opened after all looks for work at once.
  await server.guest.get('/health');
  await worker.stop();
  assert.equal(ai.status.mock.callCount(), 0);
});
