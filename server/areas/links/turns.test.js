import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../../testing/people.js';
import { waitUntil } from '../ai/testing/waitUntil.js';
import { article, ARTICLE_TITLE } from './testing/mockSite.js';
import { startWithSite } from './testing/startWithSite.js';

// Eve's pages never end within these, so Ben can only be served beside them.
const PATIENT = { fetchMs: 600_000, parseMs: 600_000 };
const upTo = (count) => Array.from({ length: count }, (_, at) => at);

async function startOtherRoom({ server, site }) {
  const ben = await server.signUp('Ben');
  const path = `/rooms/${(await createRoom([ben])).id}`;
  const [folder] = await ben.get(`${path}/folders`);
  return {
    ben,
    save: (page) => ben.post(`${path}/resources`, { folderId: folder.id, url: site.url + page }),
    linkHas: (holds) => waitUntil(async () => holds((await ben.get(`${path}/resources`))[0])),
  };
}

for (const [kind, page] of [
  ['drip', (response) => response.write('<title>')],
  ['cannot be parsed', '<div>'.repeat(400_000)],
]) {
  test(`one user's links that ${kind} hold up nobody else's preview`, async (t) => {
    const eve = await startWithSite(t, { pages: { '/bad': page }, linkLimits: PATIENT });
    const { ben, save, linkHas } = await startOtherRoom(eve);
    for (const at of upTo(20)) await eve.save(`/bad?${at}`);
    upTo(20).forEach(() => eve.preview('/bad').catch(() => {}));
    await waitUntil(() => eve.site.requests.length >= 4);

    const preview = await ben.post('/links/preview', { url: `${eve.site.url}/rivers` });
    assert.equal(preview.title, ARTICLE_TITLE);
    await save('/rivers');
    await linkHas(({ title }) => title === ARTICLE_TITLE);
    assert.equal(eve.site.requests.filter((path) => path === '/bad').length, 4);
  });
}

test('summaries take users in turn', async (t) => {
  const pages = { '/ben': article({ title: 'From Ben' }) };
  const eve = await startWithSite(t, { pages, linkLimits: { pollMs: 50 } });
  const status = t.mock.method(eve.server.app.ai, 'status', () => ({ state: 'downloading' }));
  for (const at of upTo(5)) await eve.linkWhen(await eve.save(`/${at}`), (link) => link.imageUrl);
  const { save, linkHas } = await startOtherRoom(eve);
  await save('/ben');
  await linkHas((link) => link.imageUrl);

  status.mock.restore();
  await linkHas(({ aiState }) => aiState === 'done');
  const place = eve.model.requests.findIndex((asked) => /From Ben/.test(JSON.stringify(asked)));
  assert.ok([0, 1].includes(place), `Ben's was number ${place + 1}`);
});

test("a link's image counts against its saver's quota, and goes with the link", async (t) => {
  const { save, settled, ana, server } = await startWithSite(t);
  server.settings.storageQuota = 250_000;
  const links = [];
  for (const at of upTo(6)) links.push(await settled(await save(`/${at}`)));
  assert.deepEqual(
    links.map(({ title, imageUrl }) => [title, imageUrl !== null]),
    upTo(6).map((at) => [ARTICLE_TITLE, at < 5]),
  );
  await ana.delete(`/resources/${links[0].id}`);
  assert.equal((await ana.request('GET', links[0].imageUrl)).status, 404);
});
