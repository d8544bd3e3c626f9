import { open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { GGMLQuantizationType } from '@huggingface/gguf';
import { ggufHeader, paddingAfter } from './ggufHeader.js';
import { q8Bytes, quantiseQ8, widenBf16 } from './quantise.js';

const GGUF_NAMES = {
  'model.embed_tokens': 'token_embd',
  'model.norm': 'output_norm',
  'model.layers': 'blk',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
};

async function readBytes(file, position, length) {
  const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer;
}

async function listTensors(weights) {
  const indexLength = Number((await readBytes(weights, 0, 8)).readBigUInt64LE());
  const index = JSON.parse(await readBytes(weights, 8, indexLength));
  delete index.__metadata__;
  return Object.entries(index).map(([name, { shape, data_offsets: offsets }]) => {
    const isMatrix = shape.length === 2;
    return {
      name: Object.entries(GGUF_NAMES).reduce((renamed, pair) => renamed.replace(...pair), name),
      shape,
      type: isMatrix ? GGMLQuantizationType.Q8_0 : GGMLQuantizationType.F32,
      bytes: isMatrix ? q8Bytes(shape[0] * shape[1]) : shape[0] * 4,
      position: 8 + indexLength + offsets[0],
    };
  });
}

/** llama.cpp rotates neighbouring rows of a head; the publisher pairs its two halves. */
function interleaveHalves(head, rowLength) {
  const rows = head.length / rowLength;
  const interleaved = new Float32Array(head.length);
  for (let row = 0; row < rows; row += 1) {
    const from = ((row % 2) * (rows / 2) + Math.floor(row / 2)) * rowLength;
    interleaved.set(head.subarray(from, from + rowLength), row * rowLength);
  }
  return interleaved;
}

/** Converts one attention head's worth of rows at a time, so that memory stays small. */
async function* convertTensor(weights, { name, shape, position, bytes }, headRows) {
  const read = async (from, length) =>
    widenBf16(new Uint16Array((await readBytes(weights, position + from * 2, length * 2)).buffer));
  const [rows, rowLength] = shape;
  if (shape.length === 1) {
    yield new Uint8Array((await read(0, rows)).buffer);
  } else {
    const isRotated = /attn_[qk]\./.test(name);
    for (let row = 0; row < rows; row += headRows) {
      const values = await read(row * rowLength, Math.min(headRows, rows - row) * rowLength);
      yield quantiseQ8(isRotated ? interleaveHalves(values, rowLength) : values);
    }
  }
  yield Buffer.alloc(paddingAfter(bytes));
}

/** Turns a folder of SmolLM2's published files into the 8-bit GGUF file that llama.cpp reads. */
export async function repackAsGguf(folder, target, name) {
  const readJson = async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'));
  const config = await readJson('config.json');
  const tokenizer = await readJson('tokenizer.json');
  const weights = await open(path.join(folder, 'model.safetensors'));

  async function* contents() {
    const tensors = await listTensors(weights);
    yield ggufHeader({ name, config, tokenizer, tensors });
    const headRows = config.hidden_size / config.num_attention_heads;
    for (const tensor of tensors) yield* convertTensor(weights, tensor, headRows);
  }

  try {
    await writeFile(target, contents());
  } finally {
    await weights.close();
  }
}
