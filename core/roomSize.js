// How much text a room holds. Every other field of a record has a small, fixed size.
import { sumOf } from './lists.js';
import { memoizeByObject } from './memoize.js';
import { byId, COLLECTIONS } from './roomState.js';
import { utf8Length } from './text.js';

const TEXT_FIELDS = ['name', 'title', 'memo', 'note', 'url'];

const codeUnits = (text) => text.length;

// A text that stays as it was is not measured.
const growthBetween = (sizeOf, was = {}, is = {}) =>
  sumOf(TEXT_FIELDS, (name) =>
    was[name] === is[name] ? 0 : sizeOf(is[name] ?? '') - sizeOf(was[name] ?? ''),
  );

function totalOf(measure) {
  const inCollection = memoizeByObject((records) => sumOf(records, measure));
  return (state) => sumOf(COLLECTIONS, (name) => inCollection(state[name]));
}

const growthOf =
  (sizeOf) =>
  (state, { put = {}, remove = {} }) => {
    let growth = 0;
    for (const name of COLLECTIONS) {
      const growthTo = (id, record) => growthBetween(sizeOf, byId(state[name]).get(id), record);
      for (const record of put[name] ?? []) growth += growthTo(record.id, record);
      for (const id of remove[name] ?? []) growth += growthTo(id);
    }
    return growth;
  };

export const textBytes = totalOf(
  memoizeByObject((record) => growthBetween(utf8Length, {}, record)),
);
export const addedBytes = growthOf(utf8Length);

// Lengths are in code units, which take no pass over the text to count.
export const recordLength = (record) => growthBetween(codeUnits, {}, record);
export const textLength = totalOf(recordLength);
export const addedLength = growthOf(codeUnits);
