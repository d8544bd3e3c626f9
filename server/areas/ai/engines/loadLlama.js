import os from 'node:os';
import {
  getLlama,
  LlamaGrammarEvaluationState,
  resolveChatWrapper,
  TokenBias,
} from 'node-llama-cpp';
import { watchFreeCores } from './watchFreeCores.js';

const CONTEXT_TOKENS = 1536;
// A prompt is read in pieces, so that a cancellation is noticed within one of them.
const READ_TOKENS = 48;
// Memory bandwidth, not arithmetic, is the limit beyond this.
const MOST_USEFUL_THREADS = 8;

function toChatItem({ role, content }) {
  return role === 'assistant'
    ? { type: 'model', response: [content] }
    : { type: role, text: content };
}

/** Loads a GGUF file and returns the function that writes with it, one request at a time. */
export async function loadLlama(modelPath, { maxThreads = MOST_USEFUL_THREADS, onWarning }) {
  const llama = await getLlama({
    build: 'never',
    logLevel: 'error',
    logger: (_level, message) => onWarning(message.trim()),
  });
  const model = await llama.loadModel({ modelPath });
  const threads = Math.min(maxThreads, llama.cpuMathCores, os.availableParallelism());
  llama.maxThreads = threads;
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    sequences: 2,
    batchSize: READ_TOKENS * 2,
    threads: { ideal: threads, min: 1 },
  });
  watchFreeCores((free) => (llama.maxThreads = Math.min(threads, free)));
  // Checkpoints let a model with recurrent layers reuse the start of the last prompt.
  const newCache = () => context.getSequence({ checkpoints: { interval: READ_TOKENS, max: 8 } });
  // Whole plans have a cache to themselves, so that other work never pushes their examples out.
  const caches = { wholePlans: newCache(), other: newCache() };
  const chat = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: 'discourage' } },
  });

  /** Reads what the last request has not left in the cache, and returns the unread end. */
  async function readPrompt(sequence, { messages, begun = '', maxTokens }, signal) {
    const chatHistory = [...messages, { role: 'assistant', content: begun }].map(toChatItem);
    const tokens = chat.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
    if (tokens.length + maxTokens > CONTEXT_TOKENS) throw new Error('The prompt is too long');
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    while (tokens.length - sequence.nextTokenIndex > READ_TOKENS) {
      const from = sequence.nextTokenIndex;
      await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_TOKENS));
      signal.throwIfAborted();
    }
    return tokens.slice(sequence.nextTokenIndex);
  }

  async function holdTo(schema) {
    const grammar = await llama.createGrammarForJsonSchema(schema);
    return new LlamaGrammarEvaluationState({ model, grammar });
  }

  return async function write(request, signal) {
    const { schema, temperature, seed, maxTokens, notStarting = [] } = request;
    const sequence = request.isWholePlan ? caches.wholePlans : caches.other;
    const written = [];
    const firstTokens = notStarting.map((start) => model.tokenize(start)[0]);
    const atStart = new TokenBias(model.tokenizer).set(firstTokens, 'never');
    const afterwards = new TokenBias(model.tokenizer);
    const tokens = sequence.evaluate(await readPrompt(sequence, request, signal), {
      temperature,
      seed,
      minP: 0.1,
      tokenBias: () => (written.length === 0 ? atStart : afterwards),
      grammarEvaluationState: schema && (await holdTo(schema)),
    });
    let text = '';
    for await (const token of tokens) {
      signal.throwIfAborted();
      written.push(token);
      text = model.detokenize(written);
      if (schema ? /\}\n$/.test(text) : text.includes('\n')) break;
      if (written.length === maxTokens) return { text, cutOff: true };
    }
    return { text: schema ? text : text.split('\n')[0], cutOff: false };
  };
}
