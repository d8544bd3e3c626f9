import { GGUFValueType as Type, serializeGgufMetadata } from '@huggingface/gguf';

const ALIGNMENT = 32;
const NORMAL_TOKEN = 1;
const CONTROL_TOKEN = 3;

const chatTemplate = (beforeRole, afterRole, afterTurn) =>
  `{% for message in messages %}{{ '${beforeRole}' + message['role'] + '${afterRole}' + message['content'] + '${afterTurn}' }}{% endfor %}` +
  `{% if add_generation_prompt %}{{ '${beforeRole}assistant${afterRole}' }}{% endif %}`;

// By the `model_type` of config.json. `scales` maps GGUF's keys to that file's.
const ARCHITECTURES = {
  llama: {
    splitter: 'smollm',
    template: chatTemplate('<|im_start|>', '\\n', '<|im_end|>\\n'),
    scales: {},
  },
  granite: {
    splitter: 'refact',
    template: chatTemplate('<|start_of_role|>', '<|end_of_role|>', '<|end_of_text|>\\n'),
    scales: {
      'attention.scale': 'attention_multiplier',
      embedding_scale: 'embedding_multiplier',
      residual_scale: 'residual_multiplier',
      logit_scale: 'logits_scaling',
    },
  },
};

const text = (value) => ({ value, type: Type.STRING });
const whole = (value) => ({ value, type: Type.UINT32 });
const real = (value) => ({ value, type: Type.FLOAT32 });
const list = (value, subType) => ({ value, type: Type.ARRAY, subType });
const count = (value) => ({ value: BigInt(value), type: Type.UINT64 });

export const paddingAfter = (bytes) => (ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT;

function describeModel(name, config) {
  const scales = Object.entries(ARCHITECTURES[config.model_type].scales);
  const sizes = {
    block_count: whole(config.num_hidden_layers),
    context_length: whole(config.max_position_embeddings),
    embedding_length: whole(config.hidden_size),
    feed_forward_length: whole(config.intermediate_size),
    'attention.head_count': whole(config.num_attention_heads),
    'attention.head_count_kv': whole(config.num_key_value_heads),
    'attention.layer_norm_rms_epsilon': real(config.rms_norm_eps),
    'rope.freq_base': real(config.rope_theta),
    'rope.dimension_count': whole(config.hidden_size / config.num_attention_heads),
    vocab_size: whole(config.vocab_size),
    ...Object.fromEntries(scales.map(([key, setting]) => [key, real(config[setting])])),
  };
  const prefixed = Object.entries(sizes).map(([key, size]) => [
    `${config.model_type}.${key}`,
    size,
  ]);
  return {
    'general.architecture': text(config.model_type),
    'general.name': text(name),
    ...Object.fromEntries(prefixed),
  };
}

function describeTokenizer(tokenizer, config) {
  const { splitter, template } = ARCHITECTURES[config.model_type];
  const tokens = [];
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  for (const { id, content } of tokenizer.added_tokens) tokens[id] = content;
  const merges = tokenizer.model.merges.map((merge) => [merge].flat().join(' '));
  const controls = new Set(tokenizer.added_tokens.map(({ id }) => id));
  const kinds = tokens.map((_, id) => (controls.has(id) ? CONTROL_TOKEN : NORMAL_TOKEN));
  return {
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text(splitter),
    'tokenizer.ggml.tokens': list(tokens, Type.STRING),
    'tokenizer.ggml.token_type': list(kinds, Type.INT32),
    'tokenizer.ggml.merges': list(merges, Type.STRING),
    'tokenizer.ggml.bos_token_id': whole(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': whole(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': { value: false, type: Type.BOOL },
    'tokenizer.chat_template': text(template),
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

/** Everything in a GGUF file that comes before the weights. */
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
