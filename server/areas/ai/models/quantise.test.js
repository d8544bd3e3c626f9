import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Q4, Q8 } from './quantise.js';

const HALF = { one: 0x3c00, minusTwo: 0xc000 };
const scaleOf = (block) => new DataView(block.buffer).getUint16(0, true);

test('a block of eight-bit values is its scale, then each value in steps of it', () => {
  const block = Q8.quantise(Float32Array.from({ length: 32 }, (_, at) => at - 127));
  assert.deepEqual([block.length, scaleOf(block), block[2], block[33]], [34, HALF.one, -127, -96]);
});

test('a block of four-bit values pairs its halves, and its farthest value is -8 steps', () => {
  const values = new Float32Array(32).fill(16, 0, 1).fill(-6, 16, 17);
  const block = Q4.quantise(values);
  assert.deepEqual([block.length, scaleOf(block)], [18, HALF.minusTwo]);
  assert.deepEqual([...new Uint8Array(block.buffer, 2, 2)], [0xb0, 0x88]);
});
