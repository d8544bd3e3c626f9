// How much text a room holds. Every other field of a record has a small, fixed size.
import { memoizeByObject } from './memoize.js';
import { COLLECTIONS } from './roomState.js';
import { utf8Length } from './text.js';

const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);

const measureWith =
  (sizeOf) =>
  ({ name = '', title = '', memo = '', note = '', url = '' }) =>
    sizeOf(name) + sizeOf(title) + sizeOf(memo) + sizeOf(note) + sizeOf(url);

function totalOf(measure) {
  const inCollection = memoizeByObject((records) => sumOf(records, measure));
  return (state) => sumOf(COLLECTIONS, (name) => inCollection(state[name]));
}

export const recordBytes = memoizeByObject(measureWith(utf8Length));
export const textBytes = totalOf(recordBytes);

/** In code units, which take no pass over the text to count. */
export const textLength = totalOf(measureWith((text) => text.length));
