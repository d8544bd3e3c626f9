// People open invite links that were cut short or mangled on the way. They get a page, never JSON.
import { missingPage } from './page.js';

const PAGE_PATH = /^\/+(join|app)(\/[^?]*)?(?=\?|$)/i;

function readable(path) {
  try {
    decodeURIComponent(path);
    return path;
  } catch {
    return path.replaceAll('%', '%25');
  }
}

/** Fastify's `rewriteUrl`: its router refuses half an escape before any route sees it. */
export const mendPageAddress = ({ url }) =>
  url.replace(PAGE_PATH, (_, root, rest = '/') => `/${root.toLowerCase()}${readable(rest)}`);

export const sendPage = (reply, status, html) =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(html);

export const showMissingPage = (reply, status) => sendPage(reply, status, missingPage());
