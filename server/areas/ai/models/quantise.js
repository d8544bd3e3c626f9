const BLOCK_VALUES = 32;
const BLOCK_BYTES = 34;
const SMALLEST_NORMAL_HALF = 2 ** -14;

const float = new Float32Array(1);
const floatBits = new Uint32Array(float.buffer);

/** The half-precision bits of a small non-negative number. */
function halfBits(value) {
  if (value < SMALLEST_NORMAL_HALF) return Math.round(value * 2 ** 24);
  float[0] = value;
  return ((floatBits[0] + 0x1000) >>> 13) - ((127 - 15) << 10);
}

/** BF16 is the upper half of a 32-bit float. */
export function widenBf16(halves) {
  const bits = new Uint32Array(halves.length);
  for (let index = 0; index < halves.length; index += 1) bits[index] = halves[index] << 16;
  return new Float32Array(bits.buffer);
}

export const q8Bytes = (valueCount) => (valueCount / BLOCK_VALUES) * BLOCK_BYTES;

/** llama.cpp's Q8_0: each 32 values become a half-precision scale and 32 signed bytes. */
export function quantiseQ8(values) {
  const bytes = new Int8Array(q8Bytes(values.length));
  const view = new DataView(bytes.buffer);
  for (let from = 0, to = 0; from < values.length; from += BLOCK_VALUES, to += BLOCK_BYTES) {
    let largest = 0;
    for (let index = 0; index < BLOCK_VALUES; index += 1) {
      largest = Math.max(largest, Math.abs(values[from + index]));
    }
    view.setUint16(to, halfBits(largest / 127), true);
    const steps = largest === 0 ? 0 : 127 / largest;
    for (let index = 0; index < BLOCK_VALUES; index += 1) {
      bytes[to + 2 + index] = Math.floor(values[from + index] * steps + 0.5);
    }
  }
  return bytes;
}
