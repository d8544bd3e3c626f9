import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { applyChange, NO_ROOM } from '../../../core/roomState.js';
import { gzipped } from '../../platform/http/sendPieces.js';
import { listPieces, snapshotPieces } from './jsonPieces.js';

const EMPTY_ROOM = { ...NO_ROOM, room: { id: 'room' } };
const id = fc.nat(80).map(String);
const todo = fc.record({ id, title: fc.string({ unit: 'grapheme', maxLength: 3 }) });
const change = fc.record({
  put: fc.record({
    todos: fc.oneof(fc.tuple(todo), fc.array(todo, { maxLength: 60, size: 'max' })),
  }),
  remove: fc.record({ todos: fc.array(id, { maxLength: 1 }) }),
});

function assertEncodes(state) {
  const pieces = snapshotPieces(state);
  assert.equal(String(Buffer.concat(pieces)), JSON.stringify(state));
  assert.equal(String(gunzipSync(Buffer.concat(gzipped(pieces)))), JSON.stringify(state));
}

test('the pieces make the JSON of the state, plain and gzipped, whatever was encoded before', () => {
  const property = fc.property(fc.array(change), (changes) => {
    changes.reduce((before, each) => {
      const state = applyChange(before, each);
      [state, before, state].forEach(assertEncodes);
      return state;
    }, EMPTY_ROOM);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test("an edit replaces its own record, though another's text quotes it", () => {
  const quoted = { id: '2', title: 'Read' };
  const state = { ...EMPTY_ROOM, todos: [{ id: '1', title: JSON.stringify(quoted) }, quoted] };
  assertEncodes(state);
  assertEncodes(applyChange(state, { put: { todos: [{ ...quoted, title: '$& 읽기' }] } }));
});

test('deleting the oldest record leaves the later pieces as they were', () => {
  const todos = Array.from({ length: 500 }, (_, index) => ({ id: String(index) }));
  const before = { ...EMPTY_ROOM, todos };
  const known = listPieces(before, 'todos');
  const after = applyChange(before, { remove: { todos: ['0'] } });
  assert.equal(listPieces(after, 'todos').filter((piece) => !known.includes(piece)).length, 1);
  assertEncodes(after);
});
