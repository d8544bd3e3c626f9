import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENGLISH, FOREIGN, isWrittenIn, languageOf, UNSURE } from './language.js';
import { startWithModel } from './testing/startWithModel.js';

const mayBeEnglish = (language) => language === ENGLISH || language === UNSURE;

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
  assert.ok(isWrittenIn(FOREIGN, 'Plan erstellen'));
  assert.ok(!isWrittenIn(FOREIGN, 'Review the topics'));
});

test('the model names a doubtful language, and the plan is asked for in it', async (t) => {
  const plan = [{ name: 'Training', todos: ['Run three times a week', 'Laufschuhe kaufen'] }];
  const script = { plan, language: 'German', inEnglish: 'Run a marathon' };
  const { ask, model } = await startWithModel(t, script);
  const { todos } = await ask({ goal: 'Halbmarathon laufen' });
  assert.deepEqual(
    todos.map(({ title }) => title),
    ['Laufschuhe kaufen'],
  );
  const { messages } = model.requests[0];
  assert.match(messages.at(-1).content, /Write in German/);
  assert.match(messages.at(-1).content, /Register for the … marathon/);
});

test('a language that the model lacks gets a reason that names those it has', async (t) => {
  const environment = { AI_MODEL: 'granite3.3:2b' };
  const { ask, model } = await startWithModel(t, { language: 'Polish' }, { environment });
  const { refusal } = await ask({ goal: 'Zdać egzamin z chemii' });
  assert.equal(refusal.why, 'language');
  assert.match(refusal.reason, /does not write Polish\. It writes English, .*Korean/);
  assert.equal(model.requests.length, 0);
});
