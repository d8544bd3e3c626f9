import os from 'node:os';
import {
  getLlama,
  LlamaGrammarEvaluationState,
  resolveChatWrapper,
  TokenBias,
} from 'node-llama-cpp';
import { watchFreeCores } from './watchFreeCores.js';

// These forms have a cache to themselves, so that others never push their examples out.
const CACHE_TOKENS = {
  plan: 3072,
  language: 768,
  part: 2560,
  wish: 1280,
  deadline: 1792,
  sameKind: 768,
  sameWork: 768,
  other: 3072,
};
// A prompt is read in pieces, so that a cancellation is noticed within one of them.
const READ_TOKENS = 48;
// Memory bandwidth, not arithmetic, is the limit beyond this.
const MOST_USEFUL_THREADS = 8;

function toChatItem({ role, content }) {
  return role === 'assistant'
    ? { type: 'model', response: [content] }
    : { type: role, text: content };
}

/** Loads a GGUF file and returns the function that writes a line with it, one at a time. */
export async function loadLlama(modelPath, { fixedThreads, onWarning }) {
  const llama = await getLlama({
    build: 'never',
    logLevel: 'error',
    logger: (_level, message) => onWarning(message.trim()),
  });
  const model = await llama.loadModel({ modelPath });
  const threads =
    fixedThreads ?? Math.min(MOST_USEFUL_THREADS, llama.cpuMathCores, os.availableParallelism());
  llama.maxThreads = threads;
  if (!fixedThreads) watchFreeCores((free) => (llama.maxThreads = Math.min(threads, free)));
  const caches = new Map();
  async function cacheFor(form) {
    const name = Object.hasOwn(CACHE_TOKENS, form) ? form : 'other';
    if (caches.has(name)) return caches.get(name);
    const context = await model.createContext({
      contextSize: CACHE_TOKENS[name],
      // On a processor it is slower than plain attention, and more so the longer the prompt.
      flashAttention: Boolean(llama.gpu),
      batchSize: READ_TOKENS * 2,
      threads: { ideal: threads, min: 1 },
    });
    // Checkpoints let a model with recurrent layers reuse the start of the last prompt.
    caches.set(name, context.getSequence({ checkpoints: { interval: READ_TOKENS, max: 8 } }));
    return caches.get(name);
  }
  const chat = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: 'discourage' } },
  });

  /** Reads what the last request has not left in the cache, and returns the unread end. */
  async function readPrompt(sequence, { messages, begun, maxTokens }, signal) {
    const chatHistory = [...messages, { role: 'assistant', content: begun }].map(toChatItem);
    const tokens = chat.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
    if (tokens.length + maxTokens > sequence.contextSize) throw new Error('The prompt is too long');
    await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
    while (tokens.length - sequence.nextTokenIndex > READ_TOKENS) {
      const from = sequence.nextTokenIndex;
      await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_TOKENS));
      signal.throwIfAborted();
    }
    return tokens.slice(sequence.nextTokenIndex);
  }

  async function holdTo(choices) {
    const lines = choices.map((choice) => JSON.stringify(` ${choice}\n`));
    const grammar = await llama.createGrammar({ grammar: `root ::= ${lines.join(' | ')}` });
    return new LlamaGrammarEvaluationState({ model, grammar });
  }

  const isBlank = (token) => !model.detokenize([token]).trim();

  return async function write(request, signal) {
    const { form, choices, temperature, seed, maxTokens, notStarting } = request;
    const sequence = await cacheFor(form);
    const firstTokens = notStarting.map((line) => model.tokenize(line).find((t) => !isBlank(t)));
    const atStart = new TokenBias(model.tokenizer).set(firstTokens, 'never');
    const afterwards = new TokenBias(model.tokenizer);
    const written = [];
    let text = '';
    const tokens = sequence.evaluate(await readPrompt(sequence, request, signal), {
      temperature,
      seed,
      minP: 0.1,
      tokenBias: () => (text.trim() ? afterwards : atStart),
      grammarEvaluationState: choices && (await holdTo(choices)),
    });
    for await (const token of tokens) {
      signal.throwIfAborted();
      written.push(token);
      text = model.detokenize(written);
      // A choice is settled as soon as no other begins the same way.
      const open = choices?.filter((choice) => choice.startsWith(text.trim()));
      if (open?.length === 1) return { text: open[0], cutOff: false };
      if (text.includes('\n')) break;
      if (written.length === maxTokens) return { text, cutOff: true };
    }
    return { text: text.split('\n')[0], cutOff: false };
  };
}
