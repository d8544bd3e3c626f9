import { once } from 'node:events';
import { createServer } from 'node:http';
import { picture } from '../../media/testImages.js';

export const ARTICLE_TITLE = 'How rivers clean themselves';
export const ARTICLE_TEXT = 'Gravel, plants and microbes take waste out of the water as it flows.';

export const article = ({ title = ARTICLE_TITLE, image = '/cover.png' } = {}) =>
  `<!doctype html><html><head><title>${title} | Site</title>
  <meta property="og:title" content="${title}"><meta property="og:image" content="${image}">
  </head><body><nav>Home</nav><article><p>${ARTICLE_TEXT}</p></article></body></html>`;

export const answer =
  (body, type = 'text/html; charset=utf-8', status = 200) =>
  (response) =>
    response.writeHead(status, { 'content-type': type }).end(body);

export const redirectTo = (location) => (response) => response.writeHead(302, { location }).end();

/**
 * A web site on loopback, for links to point at. `pages` maps a path to HTML or to a function of
 * the response and the request; any other path is an article with a picture.
 */
export async function startMockSite(pages = {}, host = '127.0.0.1') {
  const cover = await picture(240, 126, 'steelblue').png().toBuffer();
  const requests = [];
  const server = createServer((request, response) => {
    const [path] = request.url.split('?');
    requests.push(path);
    const page = pages[path] ?? (path === '/cover.png' ? answer(cover, 'image/png') : article());
    (typeof page === 'string' ? answer(page) : page)(response, request);
  });
  await once(server.listen(0, host), 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    pages,
    requests,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
