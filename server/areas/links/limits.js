const MEGABYTE = 1024 * 1024;

const LIMITS = {
  // For a page or an image, from the first look-up to the last byte, redirects included.
  fetchMs: 10_000,
  redirects: 5,
  // Pages that move on by themselves, each fetched anew.
  refreshes: 2,
  // After decompression. A longer page is read this far; a larger image is left out.
  pageBytes: 2 * MEGABYTE,
  imageBytes: 5 * MEGABYTE,
  parseMs: 10_000,
  // For all users together, and for one.
  previewsAtOnce: { most: 16, mostEach: 4 },
  parsersAtOnce: { most: 2, mostEach: 1 },
  waiting: { most: 1000, mostEach: 64 },
  // A claim is renewed at each poll, so one this old belongs to a server that has died.
  pollMs: 5000,
  claimMs: 60_000,
  // A job that this many servers died over is given up.
  tries: 3,
  answerMs: 150_000,
};

/** Tests shorten these through `settings.linkLimits`. */
export const linkLimits = (settings) => ({ ...LIMITS, ...settings.linkLimits });
