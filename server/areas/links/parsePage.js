// Runs in a thread of its own; see pageParser.js.
import { isUtf8 } from 'node:buffer';
import { parentPort } from 'node:worker_threads';
import { load } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
import scrapeOpenGraph from 'open-graph-scraper';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { LINK_LIMITS } from '../../../core/links/limits.js';
import { cleanLine, fitsIn } from '../../../core/text.js';

// More than the model reads.
const KEPT_TEXT = 2000;
// Browsers look only 1,024 bytes far, but start again when they meet a later <meta charset>.
const CHARSET_SEARCH_BYTES = 32_768;
const NOT_CONTENT =
  'script, style, noscript, template, svg, iframe, nav, aside, footer, button, select, dialog, ' +
  '[role=navigation], [role=banner], [role=dialog], [aria-hidden=true], [hidden], body > header';
const BLOCKS = 'p, div, br, li, dt, dd, td, th, h1, h2, h3, h4, h5, h6, pre, section, blockquote';

const tidy = (text = '') => cleanLine(text.replace(/\s+/g, ' ').slice(0, KEPT_TEXT));

function shorten(title) {
  if (fitsIn(title, LINK_LIMITS.title)) return title;
  const kept = [...graphemeSegments(title)].slice(0, LINK_LIMITS.title - 1);
  const start = `${kept.map(({ segment }) => segment).join('')}…`;
  // A pile of marks is no title, and the link's form would refuse it.
  return fitsIn(start, LINK_LIMITS.title) ? start : '';
}

function decode({ bytes, type, isWhole }) {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w:.-]+)/i.exec(type)?.[1],
    // A page that was cut short can end in half a character.
    defaultEncoding: !isWhole || isUtf8(bytes) ? 'utf-8' : 'windows-1252',
    maxBytes: CHARSET_SEARCH_BYTES,
  });
}

function mainText(html) {
  const $ = load(html);
  $(NOT_CONTENT).remove();
  $(BLOCKS).prepend(' ').append(' ');
  const texts = ['main', 'article', 'body'].map((part) => tidy($(part).text()));
  return texts.find(Boolean) ?? '';
}

async function parsePage(page) {
  const html = decode(page);
  // Without a declared image it would take the first <img>, which is seldom the subject.
  const { result } = await scrapeOpenGraph({ html, onlyGetOpenGraphInfo: ['image'] });
  const title = tidy(result.ogTitle) || tidy(result.twitterTitle);
  const parts = [tidy(result.ogDescription), mainText(html)].filter((part) => part !== title);
  const image = (result.ogImage ?? result.twitterImage)?.[0]?.url;
  return {
    title: shorten(title),
    text: tidy(parts.join(' ')),
    image: image?.length <= LINK_LIMITS.address ? image : undefined,
  };
}

parentPort.on('message', async (page) => {
  parentPort.postMessage(await parsePage(page).catch(() => null));
});
parentPort.postMessage('ready');
