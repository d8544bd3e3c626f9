// Everything that the model is asked is a form, which an engine fills in with `fill(form, {signal})`.
//
//   form     { name, instruction, examples: [{ ask, lines }], ask, fields, temperature? }
//   field    { label, key?, tokens } for a line of text, or { label, key?, choices }; and `keep?`, `endings?`, `hint?`
//   line     { label, key?, hint?, text }, a field as an example has it filled in
//
// `keep(text)` hears of each answer as it is written, and resolves to the answer as it should
// stand, or to null to refuse it. `fill` resolves to the answers, with null for those refused.
// `endings` are what may follow a line's bar; an engine that can, holds the model to them.
// A `hint` is a line to read first. An engine that can, shows it only when its field's turn comes.
// `key` names a field in JSON, where its label would make a poor name.
//
// What never changes comes first in a form, because a model keeps the start of its last prompt.
import { firstCharacters } from '../../../core/text.js';

/** Users' text stays one quoted line of a prompt. */
export const quote = (text) => `"${text.replace(/\s+/g, ' ').replaceAll('"', "'")}"`;

export const joinLines = (...parts) => parts.filter(Boolean).join('\n');

/** As much of a text as fits. Bytes follow the number of tokens in any script. */
export function firstBytes(text, bytes) {
  const start = Buffer.from(firstCharacters(text, bytes)).subarray(0, bytes);
  return start.toString().replace(/\ufffd+$/, '');
}

/** For a form whose fields never change: each example is [ask, ...answers]. */
export const examplesOf = (fields, rows) =>
  rows.map(([ask, ...answers]) => ({
    ask,
    lines: fields.map(({ label }, at) => ({ label, text: answers[at] })),
  }));

/**
 * Returns `(first, second, ask)`, which has the model answer yes or no about two texts, as `pair`
 * words them. Each example is [first, second, answer].
 */
export function yesOrNoAbout({ name, instruction, label, pair, examples: rows }) {
  const fields = [{ label, choices: ['yes', 'no'] }];
  const examples = examplesOf(
    fields,
    rows.map(([first, second, answer]) => [pair(first, second), answer]),
  );
  return async (first, second, ask) => {
    const [answer] = await ask({ name, instruction, examples, ask: pair(first, second), fields });
    return answer === 'yes';
  };
}

/** The form as a chat, with each example's lines as `render` writes them. */
export function toMessages({ instruction, examples, ask }, render) {
  return [
    { role: 'system', content: instruction },
    ...examples.flatMap((example) => [
      { role: 'user', content: example.ask },
      { role: 'assistant', content: render(example.lines) },
    ]),
    { role: 'user', content: ask },
  ];
}

/** The answer as it stands after the field's own checks, or null. */
export async function acceptAnswer({ choices, keep }, written) {
  const text = written.trim();
  if (!text || (choices && !choices.includes(text))) return null;
  return keep ? keep(text) : text;
}
