import { createFairQueue } from '../../platform/work/fairQueue.js';
import { createPageParser } from './pageParser.js';

const NO_PREVIEW = { title: '', text: '', imageUrl: null };

const isHtml = (type) => type === '' || /html/i.test(type);

export function createPreviewer(app, limits) {
  const queue = createFairQueue({ running: limits.previewsAtOnce, waiting: limits.waiting });
  const parser = createPageParser(limits);

  async function get(url, options) {
    const { download } = await import('./download.js');
    return download(url, { ...options, allow: app.settings.linkPreviewAllow, limits });
  }

  async function readPage(address, { userId, signal }) {
    const accept = 'text/html,application/xhtml+xml,*/*;q=0.1';
    const page = await get(address, { accept, wants: isHtml, maxBytes: limits.pageBytes, signal });
    const parsed = await parser.parse(page, { userId, signal });
    return parsed && { ...parsed, url: page.url };
  }

  async function copyImage({ image, url }, asker) {
    const { bytes, isWhole } = await get(new URL(image, url).href, {
      accept: 'image/jpeg,image/png,image/webp,*/*;q=0.1',
      // Many stores label images wrongly, so their bytes decide.
      wants: () => true,
      maxBytes: limits.imageBytes,
      signal: asker.signal,
    });
    return isWhole ? app.images.store(bytes, asker) : null;
  }

  async function read(address, asker) {
    const page = await readPage(address, asker).catch(() => null);
    const imageUrl = page?.image ? await copyImage(page, asker).catch(() => null) : null;
    asker.signal.throwIfAborted();
    return page ? { title: page.title, text: page.text, imageUrl } : NO_PREVIEW;
  }

  return {
    /**
     * { title, text, imageUrl }, each empty when the site does not give it. The reason is never
     * told, since it would say what is on the server's network. It takes the turn and the quota of
     * `userId`. With a `roomId`, that room may see the image.
     */
    preview: (address, { userId, roomId, signal }) =>
      queue.run(userId, (turn) => read(address, { userId, roomId, signal: turn }), { signal }),
    close() {
      queue.close();
      return parser.close();
    },
  };
}
