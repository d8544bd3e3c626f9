import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyChange, byId, NO_ROOM } from './roomState.js';

const IDS = [...'abcdef'];
const id = fc.constantFrom(...IDS);
const step = fc.record({
  from: fc.nat(),
  put: fc.array(fc.record({ id, title: fc.nat() }), { maxLength: 3 }),
  remove: fc.array(id, { maxLength: 1 }),
});

test('changes keep creation order, and every earlier state still finds its own records', () => {
  const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
    const history = [{ state: NO_ROOM, expected: new Map() }];
    for (const { from, put, remove } of steps) {
      const base = history[from % history.length];
      const expected = new Map(base.expected);
      remove.forEach((gone) => expected.delete(gone));
      put.forEach((todo) => expected.set(todo.id, todo));
      const state = applyChange(base.state, { put: { todos: put }, remove: { todos: remove } });
      history.push({ state, expected });
    }
    for (const { state, expected } of history) {
      assert.deepEqual(state.todos, [...expected.values()]);
      for (const each of IDS) {
        assert.equal(byId(state.todos).get(each), expected.get(each));
        assert.equal(byId(state.todos).has(each), expected.has(each));
      }
    }
  });
  fc.assert(property, { seed: 1 });
});
