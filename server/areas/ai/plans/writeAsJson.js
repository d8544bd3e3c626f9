import { TEXT_LIMITS } from '../../../../core/limits.js';
import { listOf, objectOf } from '../jsonSchema.js';
import { toMessages } from './prompts.js';

const REPLY_TOKENS = 700;
// A whole JSON string, and what follows it, which tells a key from a value.
const STRING = /("(?:[^"\\]|\\.)*")\s*([:,\]}])/y;

function planSchema(outline) {
  const names = outline.map(({ name }) => name);
  const counts = outline.map(({ count }) => count);
  const name = names.every(Boolean)
    ? { type: 'string', enum: names }
    : { type: 'string', maxLength: TEXT_LIMITS.categoryName };
  const title = { type: 'string', maxLength: TEXT_LIMITS.todoTitle };
  const todos = listOf(title, Math.min(...counts), Math.max(...counts));
  return objectOf({
    categories: listOf(objectOf({ name, todos }), outline.length, outline.length),
  });
}

/** Offers the draft each to-do as soon as its closing quote arrives. */
function readAsItComes(draft) {
  let position = 0;
  let key;
  let category;
  return (text) => {
    for (;;) {
      STRING.lastIndex = text.indexOf('"', position);
      const found = text.includes('"', position) && STRING.exec(text);
      if (!found) return;
      position = STRING.lastIndex;
      const value = JSON.parse(found[1]);
      if (found[2] === ':') key = value;
      else if (key === 'name') category = draft.categoryFor(value);
      else if (category && (key === 'todos' || key === 'title')) draft.offer(category, value);
    }
  };
}

/** Asks for the whole plan at once, held to a JSON schema. A refused line is left out. */
export async function writeAsJson(engine, { prompt, draft, sampling, signal }) {
  const request = {
    messages: toMessages(prompt, ({ stages }) => JSON.stringify({ categories: stages })),
    schema: planSchema(prompt.outline),
    maxTokens: REPLY_TOKENS,
    ...sampling,
  };
  const { cutOff } = await engine.write(request, { signal, onText: readAsItComes(draft) });
  if (cutOff) throw new Error('The reply was cut off');
}
