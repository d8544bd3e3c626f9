import { constants } from 'node:zlib';
import compress from '@fastify/compress';

// Up to this size, setting up a compression stream takes longer than compressing, and the system's
// socket buffer takes the whole answer.
const SMALL_BYTES = 32_768;
const STALL_MS = 30_000;

/** Compresses large answers off the event loop, and cuts off a reader that stops taking one. */
export async function guardLargeAnswers(app) {
  // Tests shorten the wait through `settings.stallMs`.
  const { stallMs = STALL_MS } = app.settings;
  app.addHook('onSend', (_, { raw }, payload, done) => {
    if (payload?.pipe || payload?.length > SMALL_BYTES)
      raw.setTimeout(stallMs, () => raw.destroy());
    done();
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    syncThreshold: SMALL_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
}
