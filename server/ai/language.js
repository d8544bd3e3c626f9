import { francAll } from 'franc-min';
import { FUNCTION_WORDS, stemOf, wordSet, wordsOf } from '../../core/suggestions/words.js';
import { WORKED_PLANS } from './plans/workedPlans.js';

export const ENGLISH = { name: 'English' };

// Japanese comes before Chinese, since it uses Han letters too.
const SCRIPTS = [
  { name: 'Korean', letters: /\p{sc=Hangul}/u },
  { name: 'Japanese', letters: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u, sign: /[ぁ-ヺ]/ },
  { name: 'Chinese', letters: /\p{sc=Han}/u },
  { letters: /(?!\p{sc=Latin})\p{L}/u },
];

const LATIN_LANGUAGES = 'eng spa por fra deu ita nld swe pol ces ron tur vie ind tgl'.split(' ');
const FOREIGN_FUNCTION_WORDS = wordSet(`
  al au aux avec bestehen che com con da dan dans das de del della dem den der des di die do du e
  een ein eine einen el em en es et ett för für gli het il im la las le les los mit na nel nos
  nossa nosso notre nuestra nuestro o och onze os ou para per por pour que sur um uma un una und
  une unser unsere unseren untuk van voor w y yang zu zum zur`);
const ENGLISH_STEMS = new Set(
  [...FUNCTION_WORDS, ...WORKED_PLANS.flatMap(({ text }) => wordsOf(text))].map(stemOf),
);
// How close to franc's best guess English must come. It is a poor judge of a few words.
const PLAUSIBLY_ENGLISH = 0.7;

function otherScript(text, words) {
  const script = SCRIPTS.find(({ letters, sign = letters }) => sign.test(text));
  if (!script) return null;
  const inScript = words.filter((word) => script.letters.test(word));
  const english = words.filter((word) => ENGLISH_STEMS.has(stemOf(word)) && /^[a-z]+$/.test(word));
  // "Learn 한글 in a month" is English, and "AWS Solutions Architect 합격" is Korean.
  return english.length > 2 * inScript.length ? null : script;
}

function readsAsEnglish(text, words) {
  const isForeign = (word) => FOREIGN_FUNCTION_WORDS.has(word) && word !== 'do';
  const foreign = words.filter((word) => isForeign(word) || /[^a-z\d]/.test(word)).length;
  const english = words.filter((word) => !isForeign(word) && ENGLISH_STEMS.has(stemOf(word)));
  const surelyEnglish = english.filter((word) => word.length > 2).length;
  if (foreign > 0) return surelyEnglish >= foreign && english.length * 3 >= words.length;
  if (surelyEnglish * 3 >= words.length) return true;
  const scores = new Map(francAll(text, { only: LATIN_LANGUAGES, minLength: 12 }));
  return (scores.get('eng') ?? 1) >= PLAUSIBLY_ENGLISH;
}

/** ENGLISH, a script with its `letters`, or {} for another language in Latin letters. */
export function languageOf(text) {
  const words = wordsOf(text).filter((word) => /\p{L}/u.test(word));
  return otherScript(text, words) ?? (readsAsEnglish(text, words) ? ENGLISH : {});
}

/** Whether a line that the model wrote can pass for `language`. It errs towards yes. */
export function isWrittenIn(language, text) {
  if (language.letters) return language.letters.test(text);
  const found = languageOf(text);
  if (language === ENGLISH) return !found.letters;
  const isPlainlyEnglish = found === ENGLISH && /\b(the|and|with|our)\b/i.test(text);
  return !found.letters && !isPlainlyEnglish;
}
