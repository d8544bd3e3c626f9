import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answer, article, ARTICLE_TEXT, ARTICLE_TITLE, redirectTo } from './testing/mockSite.js';
import { startWithSite } from './testing/startWithSite.js';

const DOMAIN = '127.0.0.1';
const page = (title, body) => `<title>${title}</title><body>${body}</body>`;
const refresh = (content) => `<meta http-equiv="Refresh" content="${content}"><title>Wait</title>`;
const withHeaders = (status, headers) => (response) => response.writeHead(status, headers).end('x');
const PASSWORD_FORM = '<form>Use your school account to go on. <input type="password"></form>';

test('a robot check, a sign-in or a cookie consent gives the domain and no summary', async (t) => {
  const links = {
    '/a': page('Just a moment...', 'This may take a few seconds, so do not close the page.'),
    '/b': page('Shop', 'Sorry, we need to make sure that you’re not a robot.'),
    '/c': page('Shop', 'One more step before the page opens <div class="g-recaptcha"></div>'),
    '/d': redirectTo('/users/sign_in?next=/d'),
    '/e': redirectTo('/consent?continue=/e'),
    '/f': refresh('0;url=/portal'),
    '/g': page('Log in | Campus', PASSWORD_FORM),
  };
  const gates = {
    '/users/sign_in': article({ title: 'Campus' }),
    '/consent': page('Bevor Sie fortfahren', 'Wir verwenden Cookies. '.repeat(80)),
    '/portal': page('Campus', PASSWORD_FORM),
  };
  const { save, settled } = await startWithSite(t, { pages: { ...links, ...gates } });
  for (const path of Object.keys(links)) {
    const { title, summary, imageUrl } = await settled(await save(path));
    assert.deepEqual([title, summary, imageUrl], [DOMAIN, null, null], path);
  }
});

test('a page about such things, or with a sign-in box beside it, keeps its title', async (t) => {
  const long = `${ARTICLE_TEXT} `.repeat(20);
  const pages = {
    '/robots': page('Are you a robot?', long),
    '/short': redirectTo('/docs/auth'),
    '/docs/auth': page('Sign in with a key', long + PASSWORD_FORM.replace('password', 'search')),
    '/forum': page('Rivers', long + PASSWORD_FORM),
  };
  const { preview } = await startWithSite(t, { pages });
  assert.equal((await preview('/robots')).title, 'Are you a robot?');
  assert.equal((await preview('/short')).title, 'Sign in with a key');
  assert.equal((await preview('/forum')).title, 'Rivers');
});

test('a refresh, a cookie and a base address lead to the real title and image', async (t) => {
  const setCookie = withHeaders(302, { location: '/cookie', 'set-cookie': 'seen=1; Path=/' });
  const pages = {
    '/meta': refresh("0; URL='/rivers'"),
    '/header': withHeaders(200, { refresh: '1;url=/meta' }),
    '/cookie': (response, { headers }) =>
      (headers.cookie === 'seen=1' ? answer(article()) : setCookie)(response),
    '/deep/base': `<base href="/">${article({ image: 'cover.png' })}`,
    '/slow': `<meta http-equiv="refresh" content="900;url=/loop">${article()}`,
    '/loop': refresh('0;url=/pool'),
    '/pool': refresh('0;url=/loop'),
    '/twice': article({ title: 'Ana&amp;#x27;s notes &amp;amp; R&amp;D' }),
  };
  const { preview, site } = await startWithSite(t, { pages });
  for (const path of ['/meta', '/header', '/cookie', '/cookie', '/deep/base', '/slow']) {
    const { title, imageUrl } = await preview(path);
    assert.deepEqual([title, Boolean(imageUrl)], [ARTICLE_TITLE, true], path);
  }
  assert.equal(site.requests.filter((path) => path === '/cookie').length, 4);
  assert.equal((await preview('/loop')).title, DOMAIN);
  assert.equal((await preview('/twice')).title, "Ana's notes & R&D");
});

test('a file goes by its name, and is not left to be retried', async (t) => {
  const named = (name) =>
    withHeaders(200, { 'content-type': 'application/pdf', 'content-disposition': name });
  const pages = {
    '/Week%201%20notes.pdf': answer('%PDF-1.7', 'application/pdf'),
    '/1': named("attachment; filename*=UTF-8''%EC%9E%90%EB%A3%8C.pdf"),
    '/2': named(Buffer.from('inline; filename="과제.pdf"').toString('latin1')),
  };
  const { save, settled, ana } = await startWithSite(t, { pages });
  const examples = [
    ['/Week 1 notes.pdf', 'Week 1 notes.pdf', false],
    ['/1', '자료.pdf', false],
    ['/2', '과제.pdf', false],
    ['/cover.png', 'cover.png', true],
  ];
  for (const [path, name, hasImage] of examples) {
    const { id, title, imageUrl, aiState, summary } = await settled(await save(path));
    assert.deepEqual([title, Boolean(imageUrl), aiState, summary], [name, hasImage, 'done', null]);
    assert.equal((await ana.request('POST', '/ai/link-summary', { resourceId: id })).status, 503);
  }
});
