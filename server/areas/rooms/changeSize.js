import { recordLength } from '../../../core/roomSize.js';

// Storing a record takes about as long as storing this much text.
const RECORD_BYTES = 1000;
const BYTES_PER_CODE_UNIT = 2;

/** About how many bytes it takes to store and send a change. */
export function changeSize({ put, remove }) {
  let size = 0;
  for (const ids of Object.values(remove)) size += ids.length * RECORD_BYTES;
  for (const records of Object.values(put)) {
    for (const each of records) size += RECORD_BYTES + recordLength(each) * BYTES_PER_CODE_UNIT;
  }
  return size;
}
