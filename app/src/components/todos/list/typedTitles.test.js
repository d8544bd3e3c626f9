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
