import { franc } from 'franc-min';
import { stemOf, termsOf, wordSet, wordsOf } from '../../../core/suggestions/terms.js';
import { LIBRARY_TERMS, WORKED_PLANS } from './plans/workedPlans.js';

export const ENGLISH = { name: 'English' };
/** Latin letters, but not English. */
export const FOREIGN = {};
/** A few words in Latin letters that could be either, such as "Marathon laufen". */
export const UNSURE = {};

// Japanese comes before Chinese, since it uses Han letters too.
const SCRIPTS = [
  { name: 'Korean', letters: /\p{sc=Hangul}/u },
  { name: 'Japanese', letters: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u, sign: /[ぁ-ヺ]/ },
  { name: 'Chinese', letters: /\p{sc=Han}/u },
  { letters: /(?![\p{sc=Latin}\p{sc=Common}])\p{L}/u },
];

// franc is reliable on a paragraph, and no better than a guess on a goal.
const WORDS_FOR_FRANC = 40;
const LETTERS_READ = 1000;
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const ENGLISH_MARKERS = wordSet(`
  about and before by each every for from how into my of our that the this to under using we which
  who with without your`);
const FOREIGN_MARKERS = wordSet(`
  al au aux avec che com con da dan dans das de del della dem den der des di die du een ein eine
  einen el em en es et ett gli het il im la las le les los mit na nel nos nossa nosso notre nuestra
  nuestro och onze os ou para por pour que sur um uma un una und une unser unsere unseren untuk voor
  y yang zu zum zur`);
const ACCENTED = /(?![a-z])\p{sc=Latin}/u;
// Such as "Rio de Janeiro" or "Les Misérables", after the first word.
const NAME = /\s\p{Lu}\S*(?: \p{Ll}{2,3}(?= \p{Lu}))?/gu;
const ENGLISH_VERBS = new Set(
  WORKED_PLANS.flatMap(({ goal, stages }) => [
    goal,
    ...stages.flatMap(({ todos }) => todos.map(({ title }) => title)),
  ])
    .map((title) => stemOf(wordsOf(title)[0]))
    .filter((verb) => /^[a-z]+$/.test(verb)),
);

/** ENGLISH, FOREIGN, UNSURE, or a language's `name`, its script's `letters`, or both. */
export function languageOf(whole) {
  const text = whole.slice(0, LETTERS_READ);
  const words = wordsOf(text).filter((word) => /\p{L}/u.test(word));
  const count = (test) => words.filter(test).length;
  const opensWithVerb = ENGLISH_VERBS.has(stemOf(words[0] ?? ''));
  const english = count((word) => ENGLISH_MARKERS.has(word)) + (opensWithVerb ? 1 : 0);

  const script = SCRIPTS.find(({ letters, sign = letters }) => sign.test(text));
  // "Learn 한글 in a month" is English, and "AWS Solutions Architect 합격" is Korean.
  if (script && count((word) => script.letters.test(word)) > english) return script;

  const isForeign = (word) => FOREIGN_MARKERS.has(word) || ACCENTED.test(word);
  const foreign = wordsOf(opensWithVerb ? text.replace(NAME, '') : text).filter(isForeign).length;
  const isFamiliar = () => termsOf(words.join(' ')).every((term) => LIBRARY_TERMS.has(term));
  if (english > foreign || (foreign === 0 && isFamiliar())) return ENGLISH;
  const code = words.length >= WORDS_FOR_FRANC ? franc(text) : 'und';
  if (code !== 'und') return code === 'eng' ? ENGLISH : { name: languageNames.of(code) };
  return foreign >= 2 && english === 0 ? FOREIGN : UNSURE;
}

/** Whether most of a line's words are English ones. "Plan erstellen" only starts like English. */
function readsAsEnglish(text) {
  const words = wordsOf(text).filter((word) => /\p{L}/u.test(word));
  const isEnglish = (word) => ENGLISH_MARKERS.has(word) || LIBRARY_TERMS.has(stemOf(word));
  return languageOf(text) === ENGLISH && words.filter(isEnglish).length > words.length / 2;
}

/** Whether a line that the model wrote can pass for `language`. It errs towards yes. */
export function isWrittenIn(language, text) {
  if (language.letters) return language.letters.test(text);
  if (languageOf(text).letters) return false;
  return language === ENGLISH || !readsAsEnglish(text);
}
