import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENGLISH, FOREIGN, isWrittenIn, languageOf, mayBeEnglish } from './language.js';

test('an English goal is English despite foreign names', () => {
  const goals = [
    'Pass JLPT N2',
    'Extension that blocks spoilers',
    'Visit Rio de Janeiro',
    'Perform Les Misérables',
    'Learn 한글 in a month',
  ];
  assert.deepEqual(
    goals.filter((goal) => languageOf(goal) !== ENGLISH),
    [],
  );
  assert.ok(
    ['Immunology viva', 'Open a café', 'Tour de France trip'].map(languageOf).every(mayBeEnglish),
  );
});

test('another script decides despite English names', () => {
  const goals = [
    '토익 900점',
    'AWS Solutions Architect 합격',
    '文化祭で屋台を出す',
    '通过六级考试',
  ];
  assert.deepEqual(
    goals.map((goal) => languageOf(goal).name),
    ['Korean', 'Korean', 'Japanese', 'Chinese'],
  );
  assert.ok(!mayBeEnglish(languageOf('Сдать экзамен')));
});

test('another language in Latin letters is never taken for English', () => {
  assert.equal(languageOf('Aprobar el examen final de estadística'), FOREIGN);
  for (const goal of ['Marathon laufen', 'Lancer notre podcast', 'Plan de marketing']) {
    assert.notEqual(languageOf(goal), ENGLISH, goal);
  }
  assert.ok(isWrittenIn(FOREIGN, 'Repasar los temas'));
  assert.ok(!isWrittenIn(FOREIGN, 'Review the topics'));
});
