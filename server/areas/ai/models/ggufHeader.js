import { GGUFValueType as Type, serializeGgufMetadata } from '@huggingface/gguf';

const ALIGNMENT = 32;
const NORMAL_TOKEN = 1;
const CONTROL_TOKEN = 3;
const CHAT_ML =
  "{% for message in messages %}{{ '<|im_start|>' + message['role'] + '\\n' + message['content'] + '<|im_end|>\\n' }}{% endfor %}" +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}{% endif %}";

const text = (value) => ({ value, type: Type.STRING });
const whole = (value) => ({ value, type: Type.UINT32 });
const real = (value) => ({ value, type: Type.FLOAT32 });
const list = (value, subType) => ({ value, type: Type.ARRAY, subType });
const count = (value) => ({ value: BigInt(value), type: Type.UINT64 });

export const paddingAfter = (bytes) => (ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT;

function describeModel(name, config) {
  return {
    'general.architecture': text('llama'),
    'general.name': text(name),
    'llama.block_count': whole(config.num_hidden_layers),
    'llama.context_length': whole(config.max_position_embeddings),
    'llama.embedding_length': whole(config.hidden_size),
    'llama.feed_forward_length': whole(config.intermediate_size),
    'llama.attention.head_count': whole(config.num_attention_heads),
    'llama.attention.head_count_kv': whole(config.num_key_value_heads),
    'llama.attention.layer_norm_rms_epsilon': real(config.rms_norm_eps),
    'llama.rope.freq_base': real(config.rope_theta),
    'llama.rope.dimension_count': whole(config.hidden_size / config.num_attention_heads),
    'llama.vocab_size': whole(config.vocab_size),
  };
}

function describeTokenizer(tokenizer, config) {
  const tokens = [];
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  const controls = new Set(tokenizer.added_tokens.map(({ id }) => id));
  const kinds = tokens.map((_, id) => (controls.has(id) ? CONTROL_TOKEN : NORMAL_TOKEN));
  return {
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text('smollm'),
    'tokenizer.ggml.tokens': list(tokens, Type.STRING),
    'tokenizer.ggml.token_type': list(kinds, Type.INT32),
    'tokenizer.ggml.merges': list(tokenizer.model.merges, Type.STRING),
    'tokenizer.ggml.bos_token_id': whole(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': whole(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': { value: false, type: Type.BOOL },
    'tokenizer.chat_template': text(CHAT_ML),
  };
}

function describeTensor({ name, shape, type }, offset) {
  const entry = Buffer.alloc(8 + name.length + 4 + 8 * shape.length + 4 + 8);
  let at = entry.writeBigUInt64LE(BigInt(name.length));
  at += entry.write(name, at);
  at = entry.writeUInt32LE(shape.length, at);
  for (const size of shape.toReversed()) at = entry.writeBigUInt64LE(BigInt(size), at);
  at = entry.writeUInt32LE(type, at);
  entry.writeBigUInt64LE(BigInt(offset), at);
  return entry;
}

/** Everything in a SmolLM2 GGUF file that comes before the weights. */
export function ggufHeader({ name, config, tokenizer, tensors }) {
  const fields = { ...describeModel(name, config), ...describeTokenizer(tokenizer, config) };
  const counts = {
    version: whole(3),
    tensor_count: count(tensors.length),
    kv_count: count(Object.keys(fields).length),
  };
  const parts = [serializeGgufMetadata({ ...counts, ...fields }, { alignment: 1 })];
  let offset = 0;
  for (const tensor of tensors) {
    parts.push(describeTensor(tensor, offset));
    offset += tensor.bytes + paddingAfter(tensor.bytes);
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, Buffer.alloc(paddingAfter(header.length))]);
}
