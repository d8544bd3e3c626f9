import { createParser } from 'eventsource-parser';

// The server sends a comment every 15 s, and a sleeping phone's stream dies without a word.
const SILENCE_MS = 45_000;

/** Hands each server-sent event to `onEvent`, waiting for one before starting on the next. */
export async function readEvents(connect, controller, onEvent) {
  async function unlessSilent(promise) {
    const timer = setTimeout(() => controller.abort(), SILENCE_MS);
    try {
      return await promise;
    } finally {
      clearTimeout(timer);
    }
  }

  const events = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  const decoder = new TextDecoder();
  try {
    const reader = (await unlessSilent(connect())).getReader();
    for (;;) {
      const { done, value } = await unlessSilent(reader.read());
      if (done) return;
      parser.feed(decoder.decode(value, { stream: true }));
      for (const { event, data } of events.splice(0)) {
        if (controller.signal.aborted) return;
        await onEvent(event, JSON.parse(data));
      }
    }
  } finally {
    controller.abort();
  }
}
