import { sumOf } from '../../../../core/lists.js';
import { acceptAnswer, joinLines, toMessages } from '../forms.js';

const TOKENS_FOR_A_KEY = 60;
const CHOICE_TOKENS = 24;
const LETTERS_A_TOKEN = 8;
const STRING = String.raw`"(?:[^"\\]|\\.)*"`;
const PAIR = new RegExp(String.raw`\s*[{,]\s*(${STRING})\s*:\s*(${STRING})`, 'y');

const keyOf = ({ key, label }, at) =>
  `${at + 1}. ${key ?? label.replace(/:$/, '').replaceAll('"', '')}`;
const byKey = (items, valueOf) =>
  Object.fromEntries(items.map((item, at) => [keyOf(item, at), valueOf(item)]));

const withHints = (ask, items) => joinLines(ask, ...items.map(({ hint }) => hint));

function schemaOf(fields) {
  const properties = byKey(fields, ({ choices }) => ({ type: 'string', enum: choices }));
  const required = Object.keys(properties);
  return { type: 'object', properties, required, additionalProperties: false };
}

function parseString(json) {
  try {
    return JSON.parse(json);
  } catch {
    return '';
  }
}

/** Each [key, value] of a flat JSON object, as soon as its closing quote has arrived. */
async function* pairsIn(pieces, longest) {
  let text = '';
  let position = 0;
  for await (const piece of pieces) {
    text += piece;
    if (text.length > longest) throw new Error('The reply is longer than any that was asked for');
    while (piece.includes('"')) {
      PAIR.lastIndex = position;
      const found = PAIR.exec(text);
      if (!found) break;
      position = PAIR.lastIndex;
      yield found.slice(1).map(parseString);
    }
  }
  if (position === 0) throw new Error('The reply is not the JSON that was asked for');
}

/**
 * For a model that writes whole replies only. The form becomes a JSON schema, and a refused answer
 * is left out. `writeJson` gives the reply in pieces.
 */
export async function fillAsJson(form, writeJson) {
  const { name, fields, temperature = 0 } = form;
  const keys = fields.map(keyOf);
  const maxTokens = sumOf(fields, ({ tokens = CHOICE_TOKENS }) => tokens + TOKENS_FOR_A_KEY);
  const examples = form.examples.map(({ ask, lines }) => ({ ask: withHints(ask, lines), lines }));
  const messages = toMessages({ ...form, examples, ask: withHints(form.ask, fields) }, (lines) =>
    JSON.stringify(byKey(lines, ({ text }) => text)),
  );
  const pieces = writeJson({ name, messages, schema: schemaOf(fields), temperature, maxTokens });

  const answers = fields.map(() => null);
  let next = 0;
  for await (const [key, value] of pairsIn(pieces, maxTokens * LETTERS_A_TOKEN)) {
    const at = keys.indexOf(key, next);
    if (at < 0) continue;
    answers[at] = await acceptAnswer(fields[at], value);
    next = at + 1;
  }
  return answers;
}
