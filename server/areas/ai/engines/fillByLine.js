import { randomInt } from 'node:crypto';
import { acceptAnswer, joinLines, toMessages } from '../forms.js';

const DRAWS = 3;
const REDRAW_TEMPERATURE = 0.6;
const CHOICE_TOKENS = 24;

const leadOf = ({ hint, label }) => joinLines(hint, label);
const render = (lines) => lines.map((line) => `${leadOf(line)} ${line.text}\n`).join('');

/**
 * For a model that can go on with a begun reply. The code writes each label and the model the rest
 * of the line. A refused line is drawn again with another first word.
 */
export async function fillByLine(form, writeLine) {
  const messages = toMessages(form, (lines) => render(lines).trimEnd());
  const lines = [];

  /** Outside English, a model leaves a line's ending out or translates it. */
  async function withEnding(text, { endings }, request) {
    const [start, ending = ''] = text.split('|');
    if (!endings || !start.trim() || endings.includes(ending.trim())) return text;
    const begun = `${request.begun}${start.trimEnd()} |`;
    const chosen = await writeLine({ ...request, begun, choices: endings, notStarting: [] });
    return `${start.trimEnd()} | ${chosen.text}`;
  }

  async function answer(field) {
    const { choices, tokens = CHOICE_TOKENS } = field;
    if (choices?.length === 1) return acceptAnswer(field, choices[0]);
    const notStarting = [];
    for (let draw = 0; draw < (field.keep ? DRAWS : 1); draw += 1) {
      const request = {
        form: form.name,
        messages,
        begun: render(lines) + leadOf(field),
        choices,
        notStarting,
        maxTokens: tokens,
        temperature: draw === 0 ? (form.temperature ?? 0) : REDRAW_TEMPERATURE,
        seed: randomInt(2 ** 30),
      };
      const { text, cutOff } = await writeLine(request);
      const kept = cutOff
        ? null
        : await acceptAnswer(field, await withEnding(text, field, request));
      if (kept) return kept;
      if (text.trim()) notStarting.push(text);
    }
    return null;
  }

  const answers = [];
  for (const field of form.fields) {
    const text = await answer(field);
    answers.push(text);
    if (text) lines.push({ ...field, text });
  }
  return answers;
}
