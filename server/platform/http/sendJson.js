import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../../core/refusal.js';
import { createFairQueue } from '../work/fairQueue.js';

const PART_LENGTH = 128 * 1024;
const RECORDS_AT_ONCE = 16;
export const LARGE_ANSWERS_PER_CALLER = 64;

// Like the event loop that they share out, these belong to the process.
const turns = createFairQueue({ running: { most: 4, mostEach: 1 }, waiting: { most: 10_000 } });
const underWay = new Map();

/** The text of JSON.stringify(value), with each list cut after every few records. */
function* fragmentsOf(value) {
  if (Array.isArray(value) && value.length > RECORDS_AT_ONCE) {
    for (let start = 0; start < value.length; start += RECORDS_AT_ONCE) {
      const some = JSON.stringify(value.slice(start, start + RECORDS_AT_ONCE));
      yield (start === 0 ? '[' : ',') + some.slice(1, -1);
    }
    yield ']';
  } else if (holdsLongList(value)) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    for (const [index, [name, field]] of fields.entries()) {
      yield `${index === 0 ? '{' : ','}${JSON.stringify(name)}:`;
      yield* fragmentsOf(field);
    }
    yield '}';
  } else yield JSON.stringify(value);
}

function holdsLongList(value) {
  if (Array.isArray(value)) return value.length > RECORDS_AT_ONCE;
  return value?.constructor === Object && Object.values(value).some(holdsLongList);
}

/** Shorter than PART_LENGTH only at the end. */
function takePart(fragments) {
  let part = '';
  while (part.length < PART_LENGTH) {
    const { done, value } = fragments.next();
    if (done) break;
    part += value;
  }
  return part;
}

async function* partsInTurn(first, fragments, caller) {
  const next = () => nextTurn().then(() => takePart(fragments));
  for (let part = first; part; part = await turns.run(caller, next)) yield part;
}

function countUntilClosed(stream, caller) {
  underWay.set(caller, (underWay.get(caller) ?? 0) + 1);
  return stream.once('close', () => {
    underWay.set(caller, underWay.get(caller) - 1);
    if (underWay.get(caller) === 0) underWay.delete(caller);
  });
}

/**
 * Sends an answer that may hold long lists. A large one is encoded a part at a time, as fast as its
 * reader takes it and in turn with other callers' answers. A handler returns what this returns.
 */
export function sendJson(reply, value) {
  const fragments = fragmentsOf(value);
  const first = takePart(fragments);
  reply.type('application/json; charset=utf-8');
  if (first.length < PART_LENGTH) return reply.send(first);

  const caller = reply.request.callerId ?? reply.request.ip;
  if (underWay.get(caller) >= LARGE_ANSWERS_PER_CALLER) {
    throw new Refusal(429, 'too_often', 'This account is loading too much at once.');
  }
  const stream = Readable.from(partsInTurn(first, fragments, caller), { objectMode: false });
  return reply.send(countUntilClosed(stream, caller));
}
