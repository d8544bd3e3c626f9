// A room's JSON, in pieces. Records are immutable, so a change has only its own piece encoded again.
import { LRUCache } from 'lru-cache';
import { COLLECTIONS } from '../../core/roomState.js';

const RECORDS_PER_PIECE = 32;
const CACHED_BYTES = 16 * 1024 * 1024;

const EMPTY_LIST = Buffer.from('[]');
const END_OF_LIST = Buffer.from(']');
const END_OF_OBJECT = Buffer.from('}');
const LABELS = Object.fromEntries(COLLECTIONS.map((name) => [name, Buffer.from(`,"${name}":`)]));

const cache = new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: ({ bytes }) => bytes.length });

const encode = (value) => Buffer.from(JSON.stringify(value));

/** Records as part of a list, after the bracket or comma that precedes them. */
function encodeAll(records, separator) {
  const bytes = encode(records).subarray(0, -1);
  bytes.write(separator);
  return bytes;
}

// A record's JSON holds its id between unescaped quotes, so it is found nowhere else.
function replaceOne(bytes, before, after) {
  const old = encode(before);
  const at = bytes.indexOf(old);
  return Buffer.concat([bytes.subarray(0, at), encode(after), bytes.subarray(at + old.length)]);
}

function pieceAt(state, name, start) {
  const key = `${state.room.id}/${name}/${start}`;
  const records = state[name].slice(start, start + RECORDS_PER_PIECE);
  const cached = cache.get(key);
  const gone =
    cached?.records.length === records.length
      ? cached.records.filter((record, at) => record !== records[at])
      : null;
  if (gone?.length === 0) return cached.bytes;
  const bytes =
    gone?.length === 1
      ? replaceOne(cached.bytes, gone[0], records[cached.records.indexOf(gone[0])])
      : encodeAll(records, start === 0 ? '[' : ',');
  cache.set(key, { records, bytes });
  return bytes;
}

export function listPieces(state, name) {
  const pieces = [];
  for (let start = 0; start < state[name].length; start += RECORDS_PER_PIECE) {
    pieces.push(pieceAt(state, name, start));
  }
  return pieces.length === 0 ? [EMPTY_LIST] : [...pieces, END_OF_LIST];
}

export function snapshotPieces(state) {
  return [
    Buffer.from(`{"room":${JSON.stringify(state.room)}`),
    ...COLLECTIONS.flatMap((name) => [LABELS[name], ...listPieces(state, name)]),
    END_OF_OBJECT,
  ];
}
