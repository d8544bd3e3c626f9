import { find } from 'linkifyjs';
import { cleanLine, cleanParagraphs } from '../text.js';
import { LINK_LIMITS } from './limits.js';
import { asProse, markedAddress, withoutParticle } from './surroundings.js';

const WEB_SCHEME = /^https?:\/\//i;
// No host is this long, and turning one into punycode takes quadratic time.
const ENDLESS_HOST = /^https?:[/\\]+[^/\\?#]{500}/i;
// "example.com:8080" and "Source:https://…" have a colon, but no scheme before it.
const OTHER_SCHEME = /^(?!https?:)[a-z][a-z\d+.-]*:(?!\d|https?:\/\/)\S+$/i;
// Messengers and address bars put these around a link in right-to-left text.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u2066-\u2069]/g;
const TRACKING = /^(utm_\w+|fbclid|gclid|dclid|gbraid|wbraid|msclkid|igshid|igsh|mc_[ce]id)(=|$)/i;
// "#/lesson/2", "#!x" and "#gid=77", but not "#top", "#/" or a highlighted passage.
const NAMES_A_PAGE = /^(?:!?\/.|![^/]|[^/!].*[/=])/;

export function isWebAddress(text) {
  if (text.length > LINK_LIMITS.searchedText || ENDLESS_HOST.test(text)) return false;
  try {
    return WEB_SCHEME.test(text) && !/\s/.test(text) && Boolean(new URL(text).hostname);
  } catch {
    return false;
  }
}

export const hasOtherScheme = (text) => OTHER_SCHEME.test(text);

/** The web link in typed, pasted or shared text, or null. */
export function findLink(given) {
  if (given.length > LINK_LIMITS.searchedText) return null;
  const lines = cleanParagraphs(given.replace(DIRECTION_MARKS, '')).split('\n').map(cleanLine);
  const text = cleanLine(lines.join(' '));
  // An address alone is taken whole, since a last bracket or full stop can be part of it.
  const alone = withoutParticle(text);
  if (!/\s/.test(text) && isWebAddress(alone)) return withPlainScheme(alone);
  const marked = lines.map(markedAddress).find((url) => url && isWebAddress(url));
  if (marked) return withPlainScheme(withoutParticle(marked));
  if (hasOtherScheme(text)) return null;
  const words = asProse(text).split(' ').map(withoutParticle);
  const found = find(words.join(' '), 'url', { defaultProtocol: 'https' });
  const links = found.filter(({ href }) => isWebAddress(href));
  // A headline such as "Amazon.com: …" often comes before the link that was meant.
  const link = links.find(({ value }) => WEB_SCHEME.test(value)) ?? links[0];
  return link ? withPlainScheme(withoutParticle(link.href)) : null;
}

// Keyboards capitalise the first letter, and Android opens only lower-case schemes.
const withPlainScheme = (url) => url.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());

export function domainOf(url) {
  return new URL(url).hostname.replace(/^www\.(?=.+\.)/, '');
}

const untracked = (query) =>
  query
    .split('&')
    .filter((pair) => pair && !TRACKING.test(pair))
    .join('&');

/** Equal for two links to one page. The query stays encoded, because it need not be UTF-8. */
export function pageKey(url) {
  const { origin, pathname, search, hash } = new URL(url);
  const [route, routeQuery = ''] = untracked(hash.slice(1).split(':~:')[0]).split('?');
  const place = (path, query) => `${path.replace(/\/$/, '')}?${untracked(query)}`;
  const view = NAMES_A_PAGE.test(route + untracked(routeQuery)) ? place(route, routeQuery) : '';
  const key = `${origin}${place(pathname, search.slice(1))}#${view}`;
  return key.replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
}
