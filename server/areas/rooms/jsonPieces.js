// A room's JSON, in pieces. Records are immutable, so a change touches only its own piece.
import { LRUCache } from 'lru-cache';
import { COLLECTIONS } from '../../../core/roomState.js';

const PIECE_RECORDS = { least: 16, most: 128 };
const CACHED_BYTES = 16 * 1024 * 1024;
// About what an entry takes besides its JSON, which is most of a small one.
const ENTRY_BYTES = 1024;

const EMPTY_LIST = Buffer.from('[]');
const END_OF_LIST = Buffer.from(']');
const END_OF_OBJECT = Buffer.from('}');
const LABELS = Object.fromEntries(COLLECTIONS.map((name) => [name, Buffer.from(`,"${name}":`)]));

const cache = new LRUCache({
  maxSize: CACHED_BYTES,
  sizeCalculation: ({ bytes }) => bytes.length + ENTRY_BYTES,
});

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

// A piece ends by id, at one UUID in sixteen, so that a deletion does not shift the later ones.
function endOfPiece(list, start) {
  const last = Math.min(start + PIECE_RECORDS.most, list.length);
  let end = Math.min(start + PIECE_RECORDS.least, last);
  while (end < last && !list[end].id.endsWith('0')) end += 1;
  return end;
}

function pieceOf(roomId, records, separator) {
  const key = `${roomId}${separator}${records[0].id}`;
  const cached = cache.get(key);
  const gone =
    cached?.records.length === records.length
      ? cached.records.filter((record, at) => record !== records[at])
      : null;
  if (gone?.length === 0) return cached.bytes;
  const bytes =
    gone?.length === 1
      ? replaceOne(cached.bytes, gone[0], records[cached.records.indexOf(gone[0])])
      : encodeAll(records, separator);
  cache.set(key, { records, bytes });
  return bytes;
}

export function listPieces(state, name) {
  const list = state[name];
  const pieces = [];
  for (let start = 0, end; start < list.length; start = end) {
    end = endOfPiece(list, start);
    pieces.push(pieceOf(state.room.id, list.slice(start, end), start === 0 ? '[' : ','));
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
