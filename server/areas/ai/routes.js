import { Refusal } from '../../../core/refusal.js';
import { groupByCategory } from '../../../core/suggestions/groupByCategory.js';
import { suggestionRequestSchema } from '../../../core/suggestions/requestSchema.js';
import { openEventStream } from '../../platform/streams/eventStream.js';
import {
  date,
  EVENT_STREAM,
  flag,
  listOf,
  number,
  object,
  oneOf,
  orNull,
  text,
} from '../../platform/http/jsonTypes.js';
import { briefFor } from './plans/brief.js';

// Two, because "Try again" can arrive before the request that it replaces has been dropped.
const AT_ONCE_PER_USER = 2;

const STATUS = {
  summary: 'Whether the model is ready',
  answer: object({
    state: oneOf('off', 'downloading', 'ready', 'unavailable'),
    model: text,
    englishOnly: flag,
    progress: number,
  }),
};
const SUGGESTIONS = {
  summary: 'Suggest to-dos for a goal',
  body: suggestionRequestSchema,
  answer: object({
    categories: listOf(
      object({ name: text, todos: listOf(object({ title: text, dueDate: orNull(date) })) }),
    ),
  }),
  produces: [EVENT_STREAM],
};

export default async function aiRoutes(app) {
  const running = new Map();

  function suggest(userId, brief, options) {
    const count = running.get(userId) ?? 0;
    if (count >= AT_ONCE_PER_USER) {
      throw new Refusal(429, 'too_often', 'Wait for the suggestions that you have asked for.');
    }
    const suggestions = app.ai.suggestTodos(brief, options);
    running.set(userId, count + 1);
    return suggestions.finally(() => {
      running.set(userId, running.get(userId) - 1);
      if (running.get(userId) === 0) running.delete(userId);
    });
  }

  app.get('/ai/status', { schema: STATUS }, async () => app.ai.status());

  app.post('/ai/todos', { schema: SUGGESTIONS }, async (request, reply) => {
    const { body, user, headers } = request;
    const state = body.roomId && (await app.rooms.read(body.roomId, user.id));
    // Without the device's date, the date in UTC is the best guess.
    const brief = briefFor({ today: app.now().slice(0, 10), ...body }, state);

    const caller = new AbortController();
    const leave = () => caller.abort(new Refusal(499, 'cancelled', 'The request was cancelled.'));
    if (reply.raw.destroyed) leave();
    reply.raw.once('close', leave);
    const { signal } = caller;
    if (!headers.accept?.includes('text/event-stream')) {
      return { categories: groupByCategory(await suggest(user.id, brief, { signal })) };
    }

    const suggestions = suggest(user.id, brief, {
      signal,
      onWaiting: (position) => stream.send('waiting', { position }),
      onTodo: (todo) => stream.send('todo', todo),
    });
    const stream = openEventStream(reply, leave);
    await suggestions.then(
      (todos) => stream.send('done', { count: todos.length }),
      (refusal) => stream.send('error', refusal),
    );
    stream.close();
  });
}
