import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyChange, NO_ROOM } from '../../core/roomState.js';
import { snapshotPieces } from './jsonPieces.js';

const id = fc.nat(80);
const todo = fc.record({ id, title: fc.string({ unit: 'grapheme', maxLength: 3 }) });
const change = fc.record({
  put: fc.record({ todos: fc.array(todo, { maxLength: 60, size: 'max' }) }),
  remove: fc.record({ todos: fc.array(id, { maxLength: 40 }) }),
});

const assertEncodes = (state) =>
  assert.equal(String(Buffer.concat(snapshotPieces(state))), JSON.stringify(state));

test('the pieces make the JSON of the state, whatever was encoded before', () => {
  const property = fc.property(fc.array(change), (changes) => {
    changes.reduce((before, each) => {
      const state = applyChange(before, each);
      [state, before, state].forEach(assertEncodes);
      return state;
    }, NO_ROOM);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('records that move to the front of a list, or away from it, get the right separator', () => {
  const todos = Array.from({ length: 128 }, (_, index) => ({ id: index }));
  for (const start of [0, 64, 0]) assertEncodes({ ...NO_ROOM, todos: todos.slice(start) });
});
