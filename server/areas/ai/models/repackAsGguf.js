import { open, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ggufHeader, paddingAfter } from './ggufHeader.js';
import { F32, Q4, Q8, widenBf16 } from './quantise.js';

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

function formatOf(name, shape, bits) {
  if (shape.length === 1) return F32;
  // These two lose the most at four bits, and are small.
  return bits === 8 || /token_embd|attn_v/.test(name) ? Q8 : Q4;
}

async function listTensors(weights, bits) {
  const indexLength = Number((await readBytes(weights, 0, 8)).readBigUInt64LE());
  const index = JSON.parse(await readBytes(weights, 8, indexLength));
  delete index.__metadata__;
  return Object.entries(index).map(([published, { shape, data_offsets: offsets }]) => {
    const name = Object.entries(GGUF_NAMES).reduce(
      (text, pair) => text.replace(...pair),
      published,
    );
    const { type, bytesFor, quantise } = formatOf(name, shape, bits);
    const bytes = bytesFor(shape.reduce((product, size) => product * size));
    return { name, shape, type, bytes, quantise, weights, position: 8 + indexLength + offsets[0] };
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
async function* convertTensor({ name, shape, weights, position, bytes, quantise }, headRows) {
  const read = async (from, length) =>
    widenBf16(new Uint16Array((await readBytes(weights, position + from * 2, length * 2)).buffer));
  const [rows, rowLength] = shape.length === 1 ? [1, ...shape] : shape;
  const isRotated = /attn_[qk]\./.test(name);
  for (let row = 0; row < rows; row += headRows) {
    const values = await read(row * rowLength, Math.min(headRows, rows - row) * rowLength);
    yield quantise(isRotated ? interleaveHalves(values, rowLength) : values);
  }
  yield Buffer.alloc(paddingAfter(bytes));
}

/** Turns a folder of a publisher's files into the GGUF file that llama.cpp reads. */
export async function repackAsGguf(folder, target, { name, bits }) {
  const readJson = async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'));
  const config = await readJson('config.json');
  const tokenizer = await readJson('tokenizer.json');
  const parts = (await readdir(folder)).filter((file) => file.endsWith('.safetensors')).sort();
  const files = await Promise.all(parts.map((file) => open(path.join(folder, file))));

  async function* contents() {
    const tensors = (await Promise.all(files.map((file) => listTensors(file, bits)))).flat();
    yield ggufHeader({ name, config, tokenizer, tensors });
    const headRows = config.hidden_size / config.num_attention_heads;
    for (const tensor of tensors) yield* convertTensor(tensor, headRows);
  }

  try {
    await writeFile(target, contents());
  } finally {
    await Promise.all(files.map((file) => file.close()));
  }
}
