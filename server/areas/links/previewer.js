import { storeImage } from '../media/storeImage.js';
import { createPageParser } from './pageParser.js';

const NO_PREVIEW = { title: '', text: '', imageUrl: null };

const isHtml = (type) => type === '' || /html/i.test(type);

export function createPreviewer(app, limits) {
  const parser = createPageParser(limits);

  async function get(url, options) {
    const { download } = await import('./download.js');
    return download(url, { ...options, allow: app.settings.linkPreviewAllow, limits });
  }

  async function readPage(address, signal) {
    const accept = 'text/html,application/xhtml+xml,*/*;q=0.1';
    const page = await get(address, { accept, wants: isHtml, maxBytes: limits.pageBytes, signal });
    const parsed = await parser.parse(page, signal);
    return parsed && { ...parsed, url: page.url };
  }

  async function copyImage({ image, url }, audience, signal) {
    const { bytes, isWhole } = await get(new URL(image, url).href, {
      accept: 'image/jpeg,image/png,image/webp,*/*;q=0.1',
      // Many stores label images wrongly, so their bytes decide.
      wants: () => true,
      maxBytes: limits.imageBytes,
      signal,
    });
    return isWhole ? storeImage(app, bytes, audience) : null;
  }

  /**
   * { title, text, imageUrl }, each empty when the site does not give it. The reason is never told,
   * since it would say what is on the server's network. `audience` is who may see the image.
   */
  async function preview(address, audience, signal) {
    const page = await readPage(address, signal).catch(() => null);
    const imageUrl = page?.image ? await copyImage(page, audience, signal).catch(() => null) : null;
    signal.throwIfAborted();
    return page ? { title: page.title, text: page.text, imageUrl } : NO_PREVIEW;
  }

  return { preview, close: parser.close };
}
