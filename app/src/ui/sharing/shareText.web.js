import { copyText } from './copyText.js';

/** Resolves to 'shared', 'dismissed' or 'failed', or to 'copied' where there is no share sheet. */
export async function shareText(text) {
  if (navigator.share) {
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error.name === 'AbortError') return 'dismissed';
    }
  }
  return (await copyText(text, 'Copied. Paste it into your chat.')) ? 'copied' : 'failed';
}
