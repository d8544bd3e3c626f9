import { Refusal } from '../../../core/refusal.js';
import { SIZES } from '../../../core/schemas/todo.js';
import { groupByCategory } from '../../../core/suggestions/groupByCategory.js';
import { suggestionRequestSchema } from '../../../core/suggestions/requestSchema.js';
import { whenCallerLeaves } from '../../platform/http/whenCallerLeaves.js';
import { openEventStream } from '../../platform/streams/eventStream.js';
import {
  date,
  EVENT_STREAM,
  flag,
  integer,
  listOf,
  number,
  object,
  oneOf,
  orNull,
  text,
} from '../../platform/http/jsonTypes.js';
import { taskFor } from './plans/task.js';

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
const TODO = object({
  title: text,
  dueDate: orNull(date),
  size: oneOf(...SIZES),
  everyone: flag,
  repeat: object({ weekdays: listOf(integer), timesPerWeek: integer }),
});
const CATEGORY = object({
  name: text,
  dueDate: orNull(date),
  quote: text,
  dateChoices: object({ dayFirst: date, monthFirst: date }),
  todos: listOf(TODO),
});
const SUGGESTIONS = {
  summary: 'Suggest to-dos for a goal or a brief',
  body: suggestionRequestSchema,
  answer: object({
    categories: listOf(CATEGORY),
    wish: object({ add: orNull(text), remove: listOf(text), shorter: flag }),
    datesUnread: integer,
  }),
  produces: [EVENT_STREAM],
};

export default async function aiRoutes(app) {
  const running = new Map();

  function suggest(userId, task, options) {
    const count = running.get(userId) ?? 0;
    if (count >= AT_ONCE_PER_USER) {
      throw new Refusal(429, 'too_often', 'Wait for the suggestions that you have asked for.');
    }
    const suggestions = app.ai.suggestTodos(task, { ...options, owner: userId });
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
    const task = taskFor({ today: app.now().slice(0, 10), ...body }, state);

    const signal = whenCallerLeaves(reply);
    if (!headers.accept?.includes('text/event-stream')) {
      const { todos, deadlines, ...rest } = await suggest(user.id, task, { signal });
      return { categories: groupByCategory(todos, deadlines), ...rest };
    }

    const plan = suggest(user.id, task, {
      signal,
      onWaiting: (position) => stream.send('waiting', { position }),
      onEvent: (name, data) => stream.send(name, data),
    });
    const stream = openEventStream(reply, () => {});
    await plan.then(
      ({ todos, datesUnread }) => stream.send('done', { count: todos.length, datesUnread }),
      (refusal) => stream.send('error', refusal),
    );
    stream.close();
  });
}
