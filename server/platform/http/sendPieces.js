// Sends JSON that comes as a list of buffers, most of which were sent before. Each is compressed
// once, by itself, and they are joined into one gzip stream in the way that pigz does it.
import { constants, crc32, deflateRawSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { memoizeByObject } from '../../../core/memoize.js';

// RFC 1952: the magic number, the deflate method, no flags, no time, an unknown system.
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const LAST_BLOCK = deflateRawSync('');
// A sync flush ends on a whole byte and leaves the stream open, so another piece can follow.
const JOINABLE = {
  level: constants.Z_BEST_SPEED,
  finishFlush: constants.Z_SYNC_FLUSH,
  chunkSize: 4096,
};
const WORTH_COMPRESSING_BYTES = 1024;

// Copied, because zlib's result holds on to its whole working buffer.
const deflated = memoizeByObject((piece) => Buffer.from(deflateRawSync(piece, JOINABLE)));
const sizeOf = (pieces) => pieces.reduce((sum, piece) => sum + piece.length, 0);

export function gzipped(pieces) {
  const checksum = pieces.reduce((sum, piece) => crc32(piece, sum), 0);
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(checksum, 0);
  trailer.writeUInt32LE(sizeOf(pieces), 4);
  return [GZIP_HEADER, ...pieces.map(deflated), LAST_BLOCK, trailer];
}

export function sendPieces(request, reply, pieces) {
  const isGzip =
    sizeOf(pieces) >= WORTH_COMPRESSING_BYTES &&
    negotiate(request.headers['accept-encoding'], ['gzip', 'identity']) === 'gzip';
  const body = isGzip ? gzipped(pieces) : pieces;
  reply.header('vary', 'accept-encoding');
  if (isGzip) reply.header('content-encoding', 'gzip');
  reply.type('application/json; charset=utf-8').header('content-length', sizeOf(body));

  // Fastify takes one buffer, and copying the pieces into one costs more than sending them.
  const response = reply.hijack().raw.writeHead(200, reply.getHeaders());
  response.cork();
  for (const piece of body) response.write(piece);
  response.end();
}
