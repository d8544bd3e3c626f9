import fc from 'fast-check';
import { parse } from '../../../../../core/schemas/fields.js';
import { todoSchema } from '../../../../../core/schemas/todo.js';
import { awkwardText, piledMarks } from '../../../../../core/testing/awkwardInput.js';
import { readTitles } from './typedTitles.js';

test.each([
  ['  Buy tape ', ['Buy tape']],
  [' \n\u200b\n', []],
  ['1. A single line is kept as typed', ['1. A single line is kept as typed']],
  ['1) One\r\n2) Two\r\n', ['One', 'Two']],
  ['- [x] One\n\t* Two\n•Three\n-\n', ['One', 'Two', 'Three']],
  ['3.5 km run\n-5 °C test\n2027. 발표', ['3.5 km run', '-5 °C test', '2027. 발표']],
])('%j is read as %j', (text, titles) => {
  expect(readTitles(text)).toEqual({ titles });
});

test('more lines than one request holds are refused by number', () => {
  expect(readTitles('Word\n'.repeat(201)).error).toBe('Add up to 200 to-dos at once.');
});

test('any pasted list gives titles that the server takes, or says what is wrong', () => {
  const marks = ['\n', '\r\n', '- ', '•', '1. ', '[x] ', 'Read', 'word '.repeat(15)];
  const lists = fc.sample(awkwardText(marks), { seed: 1, numRuns: 2000 }).map(readTitles);
  const titles = lists.flatMap((list) => (list.error ? [] : list.titles));
  for (const title of titles) expect(parse(todoSchema, { title })).toEqual({ title });
  expect(titles.length).toBeGreaterThan(1000);
  expect(readTitles(piledMarks(128_000)).error).toBe('Use 100 characters or fewer.');
});
