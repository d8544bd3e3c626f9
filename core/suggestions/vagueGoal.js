import { Refusal } from '../refusal.js';
import { FUNCTION_WORDS, wordSet, wordsOf } from './terms.js';

const HINT =
  'Add what you want to have finished by the end date, such as "Pass the JLPT N2" or "Launch our recipe app".';

// Words that fit any goal, and so say nothing about this one.
const EMPTY_WORDS = wordSet(`
  abc accomplish achieve amazing anything awesome bar become best better big blah complete cool do
  doing done dunno etc everything finish foo fun get getting go goal goals good great group ha haha
  happen happy hard harder hello help hey hi idk improve just life lol make misc n na need new no
  none nothing now ok okay plan productive progress project really room something start stuff
  succeed success successful task tasks tbd team test testing thing things todo try very well
  whatever win work yes
  그냥 나중에 다 더 뭔가 목표 미정 성공 성공하기 아무거나 아자 열심히 우리 잘 잘하기 잘하자 잘해보자 테스트 파이팅
  프로젝트 하기 하자 해보기 해보자 화이팅 살기 살자`);

const KEYBOARD_RUN = /^(asd|sdf|qwe|zxc|jkl|hjk)|^(.{1,2})\2{2,}$/;
// Lone Korean consonants and vowels, as in ㅋㅋ or ㅁㄴㅇㄹ.
const LOOSE_LETTERS = /^[\u1100-\u11ff]+$/;

function saysSomething(word) {
  if (!/\p{L}/u.test(word) || /^[a-z]$/.test(word)) return false;
  if (KEYBOARD_RUN.test(word) || LOOSE_LETTERS.test(word)) return false;
  return !FUNCTION_WORDS.has(word) && !EMPTY_WORDS.has(word);
}

/** One word that names a subject is enough to plan from, however short the goal. */
export const isTooVague = (goal) => !wordsOf(goal).some(saysSomething);

export const goalTooVague = () =>
  new Refusal(400, 'goal_too_vague', HINT, { fields: { goal: HINT } });
