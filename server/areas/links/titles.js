import { isUtf8 } from 'node:buffer';
import { unescape } from 'node:querystring';
import { parse } from 'content-disposition';
import { LINK_LIMITS } from '../../../core/links/limits.js';
import { cleanLine, firstCharacters, fitsIn } from '../../../core/text.js';

export function shorten(title) {
  if (fitsIn(title, LINK_LIMITS.title)) return title;
  const start = `${firstCharacters(title, LINK_LIMITS.title - 1)}…`;
  // A pile of marks is no title, and the link's form would refuse it.
  return fitsIn(start, LINK_LIMITS.title) ? start : '';
}

/** The name that the site gives a file, or else the one in its address. */
export function fileTitle({ url, disposition = '' }) {
  // Node reads a header's bytes as Latin-1, while many sites put UTF-8 there.
  const bytes = Buffer.from(disposition, 'latin1');
  const given = parse(isUtf8(bytes) ? bytes.toString() : disposition).parameters.filename;
  const inAddress = /[^/]+\.\w+$/.exec(new URL(url).pathname.split('/').at(-1))?.[0];
  return shorten(cleanLine(unescape(given || inAddress || '')));
}
