import { createFairQueue } from '../../platform/work/fairQueue.js';
import { createPageParser } from './pageParser.js';
import { fileTitle } from './titles.js';

const NO_PREVIEW = { title: '', text: '', imageUrl: null };

const isHtml = (type) => type === '' || /html/i.test(type);
const isImage = (type) => /^image\//i.test(type);

export function createPreviewer(app, limits) {
  const queue = createFairQueue({ running: limits.previewsAtOnce, waiting: limits.waiting });
  const parser = createPageParser(limits);

  async function get(url, options) {
    const { download } = await import('./download.js');
    return download(url, { ...options, allow: app.settings.linkPreviewAllow, limits });
  }

  function bytesFor(type) {
    if (isHtml(type)) return limits.pageBytes;
    return isImage(type) ? limits.imageBytes : 0;
  }

  async function readPage(address, { userId, signal }, cookies) {
    const accept = 'text/html,application/xhtml+xml,*/*;q=0.1';
    let url = address;
    for (let hop = 0; hop <= limits.refreshes; hop += 1) {
      const page = await get(url, { accept, bytesFor, cookies, signal });
      if (!isHtml(page.type)) {
        return {
          title: fileTitle(page),
          text: '',
          isFile: true,
          picture: isImage(page.type) && page,
        };
      }
      const parsed = await parser.parse(
        { ...page, wasMoved: page.url !== address },
        { userId, signal },
      );
      if (!parsed?.movesTo) return parsed;
      url = parsed.movesTo;
    }
    return null;
  }

  async function copyImage({ image, picture }, asker, cookies) {
    const accept = 'image/jpeg,image/png,image/webp,*/*;q=0.1';
    // Many stores label images wrongly, so their bytes decide.
    const options = { accept, bytesFor: () => limits.imageBytes, cookies, signal: asker.signal };
    const { bytes, isWhole } = picture || (image ? await get(image, options) : {});
    return isWhole ? app.images.store(bytes, asker) : null;
  }

  async function read(address, asker) {
    // One jar for each link, so that nothing of one user's visit reaches another's.
    const cookies = new (await import('tough-cookie')).CookieJar();
    const page = await readPage(address, asker, cookies).catch(() => null);
    const imageUrl = page && (await copyImage(page, asker, cookies).catch(() => null));
    asker.signal.throwIfAborted();
    return page
      ? { title: page.title, text: page.text, isFile: page.isFile, imageUrl }
      : NO_PREVIEW;
  }

  return {
    /**
     * { title, text, imageUrl, isFile }, each empty when the site does not give it. The reason is never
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
