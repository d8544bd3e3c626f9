// Runs in a thread of its own; see pageParser.js.
import { isUtf8 } from 'node:buffer';
import { parentPort } from 'node:worker_threads';
import { load } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
import { decodeHTMLStrict } from 'entities/decode';
import scrapeOpenGraph from 'open-graph-scraper';
import { LINK_LIMITS } from '../../../core/links/limits.js';
import { cleanLine } from '../../../core/text.js';
import { shorten } from './titles.js';
import { isWall } from './walls.js';

// More than the model reads.
const KEPT_TEXT = 2000;
// Browsers look only 1,024 bytes far, but start again when they meet a later <meta charset>.
const CHARSET_SEARCH_BYTES = 32_768;
const NOT_CONTENT =
  'script, style, noscript, template, svg, iframe, nav, aside, footer, button, select, dialog, ' +
  '[role=navigation], [role=banner], [role=dialog], [aria-hidden=true], [hidden], body > header';
const BLOCKS = 'p, div, br, li, dt, dd, td, th, h1, h2, h3, h4, h5, h6, pre, section, blockquote';
// A longer wait is a page that reloads itself or signs its reader out.
const REFRESH_SECONDS = 10;
const REFRESH = /^\s*([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?['"]?([^'"]+)/i;

const tidy = (text = '') => cleanLine(text.replace(/\s+/g, ' ').slice(0, KEPT_TEXT));

function decode({ bytes, type, isWhole }) {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w:.-]+)/i.exec(type)?.[1],
    // A page that was cut short can end in half a character.
    defaultEncoding: !isWhole || isUtf8(bytes) ? 'utf-8' : 'windows-1252',
    maxBytes: CHARSET_SEARCH_BYTES,
  });
}

// Many sites escape their titles twice.
const declared = (text = '') => tidy(decodeHTMLStrict(text));

const resolve = (address, base) =>
  address?.length <= LINK_LIMITS.address ? URL.parse(address, base)?.href : undefined;

function refreshTarget($, { url, refresh }, base) {
  const instruction = $('meta[http-equiv=refresh i]').attr('content') ?? refresh ?? '';
  const [, seconds, address] = REFRESH.exec(instruction.slice(0, LINK_LIMITS.address)) ?? [];
  const target = Number(seconds) <= REFRESH_SECONDS && resolve(address, base);
  return target && target.split('#')[0] !== url.split('#')[0] ? target : null;
}

function mainText($) {
  $(NOT_CONTENT).remove();
  $(BLOCKS).prepend(' ').append(' ');
  const texts = ['main', 'article', 'body'].map((part) => tidy($(part).text()));
  return texts.find(Boolean) ?? '';
}

async function parsePage(page) {
  const html = decode(page);
  const $ = load(html);
  const base = resolve($('base[href]').attr('href'), page.url) ?? page.url;
  const movesTo = refreshTarget($, page, base);
  if (movesTo) return { movesTo };
  // Without a declared image it would take the first <img>, which is seldom the subject.
  const { result } = await scrapeOpenGraph({ html, onlyGetOpenGraphInfo: ['image'] });
  const title = declared(result.ogTitle) || declared(result.twitterTitle);
  const text = mainText($);
  if (isWall($, { ...page, title, text })) return null;
  const parts = [declared(result.ogDescription), text].filter((part) => part !== title);
  const image = (result.ogImage ?? result.twitterImage)?.[0]?.url;
  return {
    title: shorten(title),
    text: tidy(parts.join(' ')),
    image: resolve(image, base),
  };
}

parentPort.on('message', async (page) => {
  parentPort.postMessage(await parsePage(page).catch(() => null));
});
parentPort.postMessage('ready');
