import { GGMLQuantizationType } from '@huggingface/gguf';

const BLOCK_VALUES = 32;
const SCALE_BYTES = 2;
const SMALLEST_NORMAL_HALF = 2 ** -14;

const float = new Float32Array(1);
const floatBits = new Uint32Array(float.buffer);

/** The half-precision bits of a small number. */
function halfBits(value) {
  if (value < 0) return 0x8000 | halfBits(-value);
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

function farthestFromZero(values, from) {
  let farthest = 0;
  for (let index = from; index < from + BLOCK_VALUES; index += 1) {
    if (Math.abs(values[index]) > Math.abs(farthest)) farthest = values[index];
  }
  return farthest;
}

/** In both of llama.cpp's plain formats, 32 values become a scale and that many small numbers. */
function blockFormat({ type, bits, scaleFor, pack }) {
  const blockBytes = SCALE_BYTES + (BLOCK_VALUES * bits) / 8;
  const bytesFor = (valueCount) => (valueCount / BLOCK_VALUES) * blockBytes;
  function quantise(values) {
    const bytes = new Int8Array(bytesFor(values.length));
    const view = new DataView(bytes.buffer);
    for (let from = 0, to = 0; from < values.length; from += BLOCK_VALUES, to += blockBytes) {
      const scale = scaleFor(farthestFromZero(values, from));
      view.setUint16(to, halfBits(scale), true);
      pack(values, from, scale === 0 ? 0 : 1 / scale, bytes, to + SCALE_BYTES);
    }
    return bytes;
  }
  return { type, bytesFor, quantise };
}

export const Q8 = blockFormat({
  type: GGMLQuantizationType.Q8_0,
  bits: 8,
  scaleFor: (farthest) => Math.abs(farthest) / 127,
  pack(values, from, steps, bytes, to) {
    for (let index = 0; index < BLOCK_VALUES; index += 1) {
      bytes[to + index] = Math.floor(values[from + index] * steps + 0.5);
    }
  },
});

/** A byte holds a value from each half of the block, both counted up from -8. */
export const Q4 = blockFormat({
  type: GGMLQuantizationType.Q4_0,
  bits: 4,
  scaleFor: (farthest) => farthest / -8,
  pack(values, from, steps, bytes, to) {
    const half = BLOCK_VALUES / 2;
    for (let index = 0; index < half; index += 1) {
      const low = Math.min(15, Math.floor(values[from + index] * steps + 8.5));
      const high = Math.min(15, Math.floor(values[from + half + index] * steps + 8.5));
      bytes[to + index] = low | (high << 4);
    }
  },
});

export const F32 = {
  type: GGMLQuantizationType.F32,
  bytesFor: (valueCount) => valueCount * 4,
  quantise: (values) => new Uint8Array(values.buffer),
};
