import fc from 'fast-check';
import { parse } from '../../../../../core/schemas/fields.js';
import { todoSchema } from '../../../../../core/schemas/todo.js';
import { awkwardText, piledMarks } from '../../../../../core/testing/awkwardInput.js';
import { readPasted } from './readPasted.js';

const members = ['Ana', 'Ben Ito', 'Ben Roy', '김민준'].map((id) => ({ id, displayName: id }));
const read = (text) => readPasted(text, { members, today: '2027-03-01' });
const todosIn = (text) => read(text).items.filter(({ isHeading }) => !isHeading);
const titlesIn = (text) => todosIn(text).map(({ title }) => title);
const rowsIn = (text) =>
  todosIn(text).map(({ title, who, when }) =>
    [title, ...(who?.meanings ?? []), ...(when?.meanings ?? [])].join(' / '),
  );

test.each([
  ['  Buy tape ', ['Buy tape']],
  [' \n\u200b\n', []],
  ['1. A single line is kept as typed', ['1. A single line is kept as typed']],
  ['1) One\r\n2) Two\r\n', ['One', 'Two']],
  ['- [x] One\n\t* Two\n•Three\n-\n', ['One', 'Two', 'Three']],
  ['1.\tOne\n\to\tTwo\n2.\tThree\n2.1\tFour\n4.Five', ['One', 'Two', 'Three', 'Four', 'Five']],
  ['•\u00a0Read\u00a0it\nRest', ['Read it', 'Rest']],
  ['1. One\n1. Two\n1. Three', ['One', 'Two', 'Three']],
  ['1. 4. 9. 발표\n2. 9. April Abgabe', ['4. 9. 발표', '9. April Abgabe']],
  ['1. March on\n2. Rest\n9. April Abgabe', ['March on', 'Rest', '9. April Abgabe']],
  [
    'a. One\nb. Two\n(1) Three\n가. 넷\n나. 다섯\nI. Six\nII. Seven',
    ['One', 'Two', 'Three', '넷', '다섯', 'Six', 'Seven'],
  ],
  ['# Week 1\n- **Read** it\n---\nLater:\n- `npm` _docs_\n* * *', ['Read it', 'npm docs']],
  ['[10:32, 09/04/2027] Ana: - One\n[민준] [오후 3:12] 둘', ['One', '둘']],
])('%j is read as %j', (text, titles) => {
  expect(titlesIn(text)).toEqual(titles);
});

test.each([
  '4. 9. 발표 준비\n9. April Abgabe',
  '4. 9. 발표\n5. 9. 제출',
  '1. April Probe\n2. April Abgabe',
  '3.5 km run\n-5 °C test\n2027. 발표\n9:30 call',
  'A. Kim to call\ne.g. this\np. 34\n3. Kapitel lesen',
  '2*3*4 in my_file_name\n#12 fix\nBuy tape, glue, pens',
])('%j loses nothing', (text) => {
  expect(titlesIn(text)).toEqual(text.split('\n'));
});

test('any bullet goes, and a tick means done', () => {
  for (const mark of [...'●○■□▶①ㆍ・※\uf0b7☐', '1️⃣', '- [ ]', '> -']) {
    expect(todosIn(`${mark} One\n${mark}\tTwo`)).toMatchObject([
      { title: 'One', isDone: false },
      { title: 'Two' },
    ]);
  }
  for (const line of ['☑ One', '✔️ One', '1. [X] One', '- ~~One~~', 'One ✅']) {
    expect(todosIn(`${line}\nTwo`)).toMatchObject([
      { title: 'One', isDone: true },
      { isDone: false },
    ]);
  }
});

test('a link’s address and a table’s other cells go to the memo', () => {
  expect(todosIn('- Read [this](https://example.com/a)')).toMatchObject([
    { title: 'Read this', memo: 'https://example.com/a' },
  ]);
  expect(todosIn('No.\tTask\tStatus\tNotes\n1\tRead\tDone\t"Two\nlines"')).toMatchObject([
    { title: 'Read', isDone: true, memo: 'Notes: Two lines' },
  ]);
});

test.each([
  'Task\tWho\tDue\nRead\tAna\t2027-04-09\nWrite\t김민준\t2027-04-25',
  'Plan\t\t\r\n\t\t\r\n할 일\t담당\t마감\r\nRead\t@ana\t2027. 4. 9.\r\nWrite\t민준님\t4월 25일 (일)\r\n',
  '```csv\nTask,Who,Due\nRead,Ana,2027/4/9\nWrite,김민준,Apr\u00a025\n```',
  'Úkol\tKdo\tTermín\nRead\tAna\t9.4.2027\nWrite\t김민준\t25.4.27',
  'Ana Kim\tRead\t4/9/2027 0:00\n김민준\tWrite\t4/25/2027 0:00',
  '\tRead\tAna\t09/04\n\tWrite\t김민준\t25/04',
  'Title;Owner;Date\n"Read";Ana;Fri, April 9th, 2027\nWrite;김민준;25-Apr-27',
  '| Task | Who | Due |\n|---|:-:|---|\n| **Read** | Ana | 46486 |\n| Write | 김민준 | 25. April |',
])('the rows of %j get their members and dates', (text) => {
  expect(rowsIn(text)).toEqual(['Read / Ana / 2027-04-09', 'Write / 김민준 / 2027-04-25']);
});

test('an unclear date or name is not guessed', () => {
  expect(rowsIn('Task\tWho\tDue\nA\tBen\t03/04/2027\nB\tZed\tsoon\nC\tAll\t2027-02-31')).toEqual([
    'A / Ben Ito / Ben Roy / 2027-03-04 / 2027-04-03',
    'B',
    'C / everyone',
  ]);
});

test('more lines than one request holds are refused by number', () => {
  for (const count of [201, 50_000]) {
    expect(read('Word\n'.repeat(count)).error).toBe('Add up to 200 to-dos at once.');
  }
});

test('any pasted list gives titles that the server takes, or says what is wrong', () => {
  const marks = [
    '\n',
    '\r\n',
    '\t',
    '- ',
    '•',
    '1. ',
    '[x] ',
    '**',
    '"',
    '4/9',
    'Ana',
    'Read',
    'word '.repeat(15),
  ];
  const lists = fc.sample(awkwardText(marks), { seed: 1, numRuns: 2000 }).map(read);
  const items = lists.flatMap((list) => (list.error ? [] : list.items));
  for (const { title } of items) expect(parse(todoSchema, { title })).toEqual({ title });
  expect(items.length).toBeGreaterThan(1000);
  expect(read(piledMarks(128_000)).error).toBe('Use 100 characters or fewer.');
});
