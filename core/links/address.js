import { find } from 'linkifyjs';
import { cleanLine } from '../text.js';
import { LINK_LIMITS } from './limits.js';

const WEB_SCHEME = /^https?:\/\//i;
// No host is this long, and turning one into punycode takes quadratic time.
const ENDLESS_HOST = /^https?:[/\\]+[^/\\?#]{500}/i;
// "example.com:8080" and "Source:https://…" have a colon, but no scheme before it.
const OTHER_SCHEME = /^(?!https?:)[a-z][a-z\d+.-]*:(?!\d|https?:\/\/)\S+$/i;
// Linkify knows only ASCII sentence marks, and would take these as part of the address.
const PROSE_MARKS = /[“”‘«»…。、，！？]|’(?!\p{L})/gu;
// Messengers and address bars put these around a link in right-to-left text.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u2066-\u2069]/g;
const TRACKING = /^(utm_\w+|fbclid|gclid|dclid|gbraid|wbraid|msclkid|igshid|igsh|mc_[ce]id)(=|$)/i;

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
  const text = cleanLine(given.replace(DIRECTION_MARKS, ''));
  // An address alone is taken whole, since a last bracket or full stop can be part of it.
  if (isWebAddress(text)) return withPlainScheme(text);
  if (hasOtherScheme(text)) return null;
  const found = find(text.replace(PROSE_MARKS, ' '), 'url', { defaultProtocol: 'https' });
  const links = found.filter(({ href }) => isWebAddress(href));
  // A headline such as "Amazon.com: …" often comes before the link that was meant.
  const link = links.find(({ value }) => WEB_SCHEME.test(value)) ?? links[0];
  return link ? withPlainScheme(link.href) : null;
}

// Keyboards capitalise the first letter, and Android opens only lower-case schemes.
const withPlainScheme = (url) => url.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase());

export function domainOf(url) {
  return new URL(url).hostname.replace(/^www\.(?=.+\.)/, '');
}

/** Equal for two links to one page. The query stays encoded, because it need not be UTF-8. */
export function pageKey(url) {
  const { origin, pathname, search } = new URL(url);
  const parameters = search.slice(1).split('&');
  const query = parameters.filter((pair) => pair && !TRACKING.test(pair)).join('&');
  const key = `${origin}${pathname.replace(/\/$/, '')}?${query}`;
  return key.replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
}
