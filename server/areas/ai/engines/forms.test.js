import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDate } from '../../../../core/dates.js';
import { parse } from '../../../../core/schemas/fields.js';
import { deadlineList, newTodoList } from '../../../../core/schemas/todo.js';
import { writeLinkSummary } from '../linkSummary.js';
import { taskFor } from '../plans/task.js';
import { writePlan } from '../plans/writePlan.js';
import { fillAsJson } from './fillAsJson.js';
import { fillByLine } from './fillByLine.js';

const FORM = {
  name: 'pets',
  instruction: 'Name pets.',
  examples: [],
  ask: 'Which?',
  fields: [
    { label: 'Kind:', choices: ['pets'] },
    { label: 'First:', tokens: 9, keep: (text) => (text === 'Wolf' ? null : text.toLowerCase()) },
    { label: 'Second:', tokens: 9 },
  ],
};

test('line by line, a refused answer is drawn again with another start and never enters the reply', async () => {
  const lines = [' Wolf', ' Dog', ' Cat'];
  const requests = [];
  const answers = await fillByLine(FORM, async (request) => ({
    text: lines[requests.push(structuredClone(request)) - 1],
  }));
  assert.deepEqual(answers, ['pets', 'dog', 'Cat']);
  assert.deepEqual(requests[1].notStarting, [' Wolf']);
  assert.equal(requests[2].begun, 'Kind: pets\nFirst: dog\nSecond:');
});

test('line by line, an ending that is missing or translated is asked for again', async () => {
  const fields = Array(3).fill({ label: '-', tokens: 9, endings: ['small', 'large'] });
  const lines = [' Nadar | grande', 'large', ' Correr', 'small', ' Andar | small'].values();
  const answers = await fillByLine({ ...FORM, fields }, async () => ({ text: lines.next().value }));
  assert.deepEqual(answers, ['Nadar | large', 'Correr | small', 'Andar | small']);
});

test('line by line, a hint is read when its field comes, and as JSON with the question', async () => {
  const fields = [FORM.fields[1], { ...FORM.fields[2], hint: 'It purrs.' }];
  const begun = [];
  await fillByLine({ ...FORM, fields }, async (request) => {
    begun.push(request.begun);
    return { text: 'Dog' };
  });
  assert.deepEqual(begun, ['First:', 'First: dog\nIt purrs.\nSecond:']);
  await fillAsJson({ ...FORM, fields }, ({ messages }) => {
    assert.equal(messages.at(-1).content, 'Which?\nIt purrs.');
    return ['{"1. First": "Dog"}'];
  });
});

test('as JSON, the answers are the same however the reply is cut into pieces', async () => {
  const reply =
    '{ "1. Kind": "pets",\n"x":"y", "2. First" : "Wolf", "3. Second":"A \\"cat\\" \\uace0"}';
  const cuts = fc.array(fc.nat(reply.length)).map((ends) => ends.sort((a, b) => a - b));
  const holds = async (ends) => {
    const pieces = [0, ...ends].map((start, at) => reply.slice(start, ends[at]));
    assert.deepEqual(await fillAsJson(FORM, () => pieces), ['pets', null, 'A "cat" 고']);
  };
  await fc.assert(fc.asyncProperty(cuts, holds), { seed: 18, numRuns: 50 });
});

const AWKWARD = [
  ...[
    '"',
    '\\',
    '{',
    '}',
    '|',
    ';',
    ',',
    ' ',
    '\n',
    '\0',
    '\ud800',
    '\u202e',
    '\u0301'.repeat(40),
    '👨‍👩‍👧',
  ],
  ...[
    'none',
    'yes',
    'large all 3x',
    '__proto__',
    'Write it',
    'slides',
    '발표',
    '9 May',
    'x'.repeat(1200),
  ],
];
const awkwardText = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 3 })), {
    maxLength: 6,
  })
  .map((parts) => parts.join(''));

/** Both ways of filling a form, fed from the same endless supply of texts. */
function modelsWriting(texts) {
  let at = 0;
  const next = (choices) => {
    const text = texts[(at += 1) % texts.length];
    return choices && text.length % 7 ? choices[text.length % choices.length] : text;
  };
  const asJson = ({ schema }) => {
    const entries = Object.entries(schema.properties).map(([key, field]) => [
      key,
      next(field.enum),
    ]);
    return [JSON.stringify(Object.fromEntries(entries)), next()];
  };
  return [
    (form) => fillByLine(form, async ({ choices }) => ({ text: next(choices) })),
    (form) => fillAsJson(form, asJson),
    (form) => fillAsJson(form, () => texts),
  ];
}

/** Any other error is a slip in the code that reads the reply. */
function expectRefusal(error) {
  if (error.status !== 503 && !error.message.startsWith('The reply')) throw error;
}

test('whatever a model writes, the result can be saved or is a refusal', async () => {
  const planned = ['Sketch it', 'Build it', 'Ship it'].map((title) => ({
    title,
    category: 'Work',
  }));
  const requests = fc.record(
    {
      goal: fc.constantFrom('Give a talk on 9 May', '발표 준비하기', 'Vortrag halten'),
      brief: awkwardText.map((text) => `The draft is due 3/4. ${text} The talk is on 9 May.`),
      steer: fc.constant('no slides, more 발표'),
      planned: fc.constant(planned),
      part: fc.constant({ name: 'Talk' }),
    },
    { requiredKeys: ['goal'] },
  );
  let saved = 0;
  async function holds(request, texts) {
    const task = taskFor({ ...request, today: '2027-03-01', endDate: '2027-06-01' });
    for (const ask of modelsWriting(texts)) {
      const { todos = [], deadlines = [] } =
        (await writePlan(task, { ask }).catch(expectRefusal)) ?? {};
      const savedAs = parse(newTodoList, todos);
      parse(deadlineList, deadlines);
      assert.ok(todos.length <= 10);
      todos.forEach(({ title, category, dueDate }, at) => {
        assert.deepEqual([title, category], [savedAs[at].title, savedAs[at].category]);
        assert.ok(dueDate === null || (isDate(dueDate) && dueDate >= task.today));
      });
      saved += todos.length;
      const page = { title: 'Slides', text: 'How to write the slides. '.repeat(20) };
      const { summary = '', tags = [] } =
        (await writeLinkSummary(page, { ask }).catch(expectRefusal)) ?? {};
      assert.ok([summary, ...tags].every((text) => text.isWellFormed() && !text.includes('\0')));
    }
  }
  const sound = fc.constantFrom('Book a room | small', 'Plan', '장소 잡기', 'Try it out');
  const replies = fc.array(fc.oneof(awkwardText, sound), { minLength: 1, maxLength: 12 });
  await fc.assert(fc.asyncProperty(requests, replies, holds), { seed: 18, numRuns: 120 });
  assert.ok(saved > 100);
});
