// A room's JSON, in pieces. Records are immutable, so a change has only its own piece encoded again.
import { LRUCache } from 'lru-cache';
import { COLLECTIONS } from '../../core/roomState.js';

const RECORDS_PER_PIECE = 32;
const CACHED_BYTES = 16 * 1024 * 1024;

const EMPTY_LIST = Buffer.from('[]');
const END_OF_LIST = Buffer.from(']');
const END_OF_OBJECT = Buffer.from('}');
const LABELS = Object.fromEntries(COLLECTIONS.map((name) => [name, Buffer.from(`,"${name}":`)]));

const byFirstRecord = new LRUCache({
  maxSize: CACHED_BYTES,
  sizeCalculation: ({ bytes }) => bytes.length,
});

const areSame = (a, b) => a.length === b.length && a.every((record, index) => record === b[index]);

/** The records from `start` on, after the bracket or comma that precedes them. */
function pieceAt(list, start) {
  const records = list.slice(start, start + RECORDS_PER_PIECE);
  const cached = byFirstRecord.get(records[0]);
  if (cached?.start === start && areSame(cached.records, records)) return cached.bytes;
  const bytes = Buffer.from(JSON.stringify(records)).subarray(0, -1);
  if (start > 0) bytes.write(',');
  byFirstRecord.set(records[0], { start, records, bytes });
  return bytes;
}

export function listPieces(list) {
  if (list.length === 0) return [EMPTY_LIST];
  const pieces = [];
  for (let start = 0; start < list.length; start += RECORDS_PER_PIECE) {
    pieces.push(pieceAt(list, start));
  }
  return [...pieces, END_OF_LIST];
}

export function snapshotPieces(state) {
  return [
    Buffer.from(`{"room":${JSON.stringify(state.room)}`),
    ...COLLECTIONS.flatMap((name) => [LABELS[name], ...listPieces(state[name])]),
    END_OF_OBJECT,
  ];
}
