import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { isWebAddress } from '../../../core/links/address.js';

// Many sites send their preview tags only to a client that calls itself a bot.
const USER_AGENT = 'Mozilla/5.0 (compatible; GoalRoomsBot/1.0; link preview)';
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

async function readUpTo(stream, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > maxBytes) break;
  }
  return { bytes: Buffer.concat(chunks, Math.min(size, maxBytes)), isWhole: size <= maxBytes };
}

/** Node reads a header's bytes as Latin-1, while sites put UTF-8 or an older encoding there. */
const escapeBytes = (header) =>
  header.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`);

/**
 * Fetches an address that a user or a page gave. The agents check the IP address that each hop
 * really connects to. A proxy would do the connecting in their place, so none is used.
 * `bytesFor(type)` is how much of the answer to read. `cookies` is a tough-cookie jar.
 */
export async function download(address, { accept, bytesFor, cookies, allow, limits, signal }) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), limits.fetchMs);
  const options = {
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList: allow }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList: allow }),
    proxy: false,
    maxRedirects: 0,
    responseType: 'stream',
    validateStatus: null,
    signal: AbortSignal.any([signal, deadline.signal]),
  };
  try {
    let url = address;
    for (let hop = 0; hop <= limits.redirects; hop += 1) {
      if (!isWebAddress(url)) throw new Error('Not a web address');
      const { status, headers, data } = await axios.get(url, {
        ...options,
        headers: {
          'User-Agent': USER_AGENT,
          Accept: accept,
          Cookie: cookies.getCookieStringSync(url) || undefined,
        },
      });
      for (const cookie of headers['set-cookie'] ?? [])
        cookies.setCookieSync(cookie, url, { ignoreError: true });
      const type = headers['content-type'] ?? '';
      if (status < 300) {
        const { refresh, 'content-disposition': disposition } = headers;
        return { url, type, refresh, disposition, ...(await readUpTo(data, bytesFor(type))) };
      }
      data.destroy();
      if (!REDIRECTS.has(status)) throw new Error(`The answer was ${status} ${type}`);
      url = new URL(escapeBytes(headers.location), url).href;
    }
    throw new Error('Too many redirects');
  } finally {
    clearTimeout(timer);
    options.httpAgent.destroy();
    options.httpsAgent.destroy();
  }
}
