import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { picture } from '../media/testImages.js';
import { answer, article, ARTICLE_TITLE, redirectTo, startMockSite } from './testing/mockSite.js';
import { startWithSite } from './testing/startWithSite.js';

const DOMAIN = '127.0.0.1';
const NO_PREVIEW = { title: DOMAIN, imageUrl: null, domain: DOMAIN };

test('a preview has the title, the domain and a copy of the image for the one who asked', async (t) => {
  const { preview, ana, server, site } = await startWithSite(t);
  const { imageUrl, ...rest } = await preview('/rivers');
  assert.deepEqual(rest, { title: ARTICLE_TITLE, domain: DOMAIN });
  assert.equal((await ana.request('GET', imageUrl)).status, 200);
  assert.equal((await (await server.signUp('Ben')).request('GET', imageUrl)).status, 404);
  const body = { url: site.url };
  assert.equal((await server.guest.request('POST', '/links/preview', body)).status, 401);
});

test('titles are read in the encoding and the form that the page uses', async (t) => {
  const latin1 = (text) => Buffer.from(text, 'latin1');
  const korean = '<title>\xbd\xba\xc5\xcd\xb5\xf0</title>';
  const late = `<!--${' '.repeat(3000)}--><meta charset=euc-kr>`;
  const examples = [
    [answer(latin1(`<meta charset="euc-kr">${korean}`), 'text/html'), '스터디'],
    [answer(latin1(late + korean), 'text/html'), '스터디'],
    [answer(latin1(korean), 'text/html; charset="EUC-KR"'), '스터디'],
    [answer('<title>스터디</title>', 'text/html'), '스터디'],
    [answer(latin1('<title>Caf\xe9</title>'), 'text/html'), 'Café'],
    ['<title>\n  Q&amp;A\0 &lt;b&gt;\n one</title>', 'Q&A\ufffd <b> one'],
    ['<meta name="twitter:title" content="A post">', 'A post'],
    [`<title>${'🙂'.repeat(300)}</title>`, `${'🙂'.repeat(199)}…`],
    ['<title> </title><p>Untitled</p>', DOMAIN],
    [answer(''), DOMAIN],
    [answer('%PDF-1.7 <title>No</title>', 'application/pdf'), DOMAIN],
  ];
  const { preview, site } = await startWithSite(t);
  for (const [page, title] of examples) {
    site.pages['/page'] = page;
    assert.equal((await preview('/page')).title, title);
  }
});

test('redirects are followed five times, and images are found from the last address', async (t) => {
  const hops = [1, 2, 3, 4, 5, 6].map((hop) => [`/${hop}`, redirectTo(`/${hop - 1}`)]);
  const pages = {
    ...Object.fromEntries(hops),
    '/1': redirectTo(Buffer.from('/강/').toString('latin1')),
    '/%EA%B0%95/': article({ title: 'Arrived', image: 'photo' }),
    '/%EA%B0%95/photo': redirectTo('/cover.png'),
  };
  const { preview } = await startWithSite(t, { pages });
  const arrived = await preview('/5');
  assert.equal(arrived.title, 'Arrived');
  assert.match(arrived.imageUrl, /^\/media\//);
  assert.deepEqual(await preview('/6'), NO_PREVIEW);
});

test('a private address is not fetched unless the operator allows it', async (t) => {
  const { preview, save, settled, site, ana } = await startWithSite(t, {
    environment: { LINK_PREVIEW_ALLOW: '' },
  });
  assert.deepEqual(await preview('/rivers'), NO_PREVIEW);
  const byName = site.url.replace(DOMAIN, 'localhost');
  assert.equal((await ana.post('/links/preview', { url: byName })).title, 'localhost');
  assert.equal((await settled(await save('/rivers'))).aiState, 'failed');
  assert.deepEqual(site.requests, []);
});

test('nor is it reached through a redirect, an image or a proxy setting', async (t) => {
  const closed = await startMockSite({}, '127.0.0.2');
  process.env.http_proxy = closed.url;
  t.after(() => delete process.env.http_proxy && closed.close());
  const pages = {
    '/away': redirectTo(closed.url),
    '/image': article({ image: `${closed.url}/cover.png` }),
    '/image-away': article({ image: '/away' }),
    '/inline': redirectTo('data:text/html,<title>Inline</title>'),
  };
  const { preview } = await startWithSite(t, { pages });
  assert.deepEqual(await preview('/away'), NO_PREVIEW);
  assert.deepEqual(await preview('/inline'), NO_PREVIEW);
  assert.deepEqual(await preview('/image'), { ...NO_PREVIEW, title: ARTICLE_TITLE });
  assert.deepEqual(await preview('/image-away'), { ...NO_PREVIEW, title: ARTICLE_TITLE });
  assert.deepEqual(closed.requests, []);
});

test('a long page is read in part, and a large or broken image is left out', async (t) => {
  const padded = Buffer.concat([await picture(8, 8).png().toBuffer(), Buffer.alloc(6e6)]);
  const zipped = gzipSync(`<title>Long</title>${'word '.repeat(4e6)}`);
  const pages = {
    '/long': (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(zipped),
    '/large': article({ image: '/large.png' }),
    '/large.png': answer(padded, 'image/png'),
    '/broken': article({ image: '/rivers' }),
  };
  const { preview } = await startWithSite(t, { pages });
  assert.equal((await preview('/long')).title, 'Long');
  assert.deepEqual(await preview('/large'), { ...NO_PREVIEW, title: ARTICLE_TITLE });
  assert.deepEqual(await preview('/broken'), { ...NO_PREVIEW, title: ARTICLE_TITLE });
});

test('a site that stalls or hangs up gives no preview', async (t) => {
  const pages = {
    '/silent': () => {},
    '/stalled': (response) => response.write('<title>Half'),
    '/dropped': (response) => response.write('<title>Half', () => response.destroy()),
  };
  const { preview } = await startWithSite(t, { pages, linkLimits: { fetchMs: 300 } });
  for (const path of Object.keys(pages)) assert.deepEqual(await preview(path), NO_PREVIEW);
});

test('a page too tangled to parse is dropped, and the next one is read', async (t) => {
  const pages = { '/tangled': `<title>Deep</title>${'<div>'.repeat(300_000)}` };
  const { preview } = await startWithSite(t, { pages, linkLimits: { parseMs: 3000 } });
  assert.deepEqual(await preview('/tangled'), NO_PREVIEW);
  assert.equal((await preview('/rivers')).title, ARTICLE_TITLE);
});
