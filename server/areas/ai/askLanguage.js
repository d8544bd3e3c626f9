import { AiUnavailableError } from './AiUnavailableError.js';
import { examplesOf, firstBytes, quote } from './forms.js';
import { ENGLISH, FOREIGN, languageOf } from './language.js';

const READ_BYTES = 240;
const NAMES = `English German Spanish French Portuguese Italian Dutch Czech Polish Turkish Swedish
  Danish Finnish Hungarian Romanian Indonesian Vietnamese Tagalog`.split(/\s+/);
const OTHER_SCRIPTS = 'Arabic Persian Russian Ukrainian Greek Hebrew Hindi Bengali Thai'.split(' ');

const FIELDS = [{ label: 'Language:' }, { label: 'In English:', tokens: 40 }];
const EXAMPLES = examplesOf(FIELDS, [
  ['"Einen Brunnen bauen"', 'German', 'Build a well'],
  ['"Anatomy viva"', 'English', 'Anatomy viva'],
  ['"Aprender a nadar"', 'Spanish', 'Learn to swim'],
  ['"Zbudować altanę"', 'Polish', 'Build a gazebo'],
  ['"学園祭で劇をする"', 'Japanese', 'Stage a play at the school festival'],
]);

const listed = new Intl.ListFormat('en-GB');

/** Throws if the text is surely in a language outside `known`, the languages of the model. */
export function requireKnown(language, known) {
  const isOutside = language.name
    ? known?.includes(language.name) === false
    : known?.length === 1 && (language === FOREIGN || language.letters);
  if (!isOutside) return;
  const reason =
    known.length === 1
      ? 'This server’s language model writes only English. Try it in English.'
      : `This server’s language model does not write ${language.name}. It writes ${listed.format(known)}.`;
  throw new AiUnavailableError('language', reason);
}

/**
 * { language, inEnglish? } of a text. The model names the language where its letters and little
 * words do not, and with `translate` also puts a text that is not English into English.
 */
export async function askLanguage(text, { ask, known, translate = false }) {
  const guess = languageOf(text);
  requireKnown(guess, known);
  if (guess === ENGLISH || (guess.name && !translate)) return { language: guess };

  const choices = guess.name ? [guess.name] : guess.letters ? OTHER_SCRIPTS : NAMES;
  const [name, inEnglish] = await ask({
    name: 'language',
    instruction: 'Name the language of the quoted text, and put it into English.',
    examples: EXAMPLES,
    ask: quote(firstBytes(text, READ_BYTES)),
    fields: [{ ...FIELDS[0], choices }, ...(translate ? [FIELDS[1]] : [])],
  });
  if (!name) throw new Error('The reply names no language');
  if (name === 'English') return { language: ENGLISH };
  const language = { ...guess, name };
  requireKnown(language, known);
  return { language, inEnglish };
}

/** The last line of a prompt, without which a model answers in its examples' English. */
export const writeIn = (language) => language !== ENGLISH && `Write in ${language.name}.`;
