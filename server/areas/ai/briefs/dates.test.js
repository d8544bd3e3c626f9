import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSentences } from './sentences.js';

const today = '2027-01-10';

/** Each date of a text, without 2027's year; an unclear one as "day first or month first". */
async function datesIn(text, language = 'English', options = {}) {
  const sentences = await readSentences(text, { today, language, ...options });
  return sentences
    .flatMap(({ dates }) => dates)
    .map(({ dueDate, dateChoices }) => dueDate ?? Object.values(dateChoices).join(' or '))
    .join(', ')
    .replaceAll('2027-', '');
}

const holds = (rows) => async () => {
  for (const [text, expected, ...rest] of rows)
    assert.equal(await datesIn(text, ...rest), expected, text);
};

test(
  'dates are found as each language spells them',
  holds([
    ['proposal due 15 Jan, draft due 9 Feb', '01-15, 02-09'],
    [
      'Due Friday, January 15 at 11:59pm; the 9th of February; Mar. 3rd, 2028',
      '01-15, 02-09, 2028-03-03',
    ],
    ['2027-03-04 and 2027/3/5', '03-04, 03-05'],
    [
      '제안서는 1월 15일(금)까지, 초안 2027. 2. 9. 제출, 3/4(목) 발표, 4. 9. 보고서, 4.12(월)',
      '01-15, 02-09, 03-04, 04-09, 04-12',
      'Korean',
    ],
    ['提案書は1月15日(金)まで、２月９日、令和9年3月5日', '01-15, 02-09, 03-05', 'Japanese'],
    ['1月15日前提交，二月九日交初稿，2027年3月5号', '01-15, 02-09, 03-05', 'Chinese'],
    ['Abgabe am 15. Januar, Entwurf bis 9.2., Bericht 12.03.2027', '01-15, 02-09, 03-12', 'German'],
    [
      'el 15 de enero y el viernes 5 de marzo de 2027, o el 12/03',
      '01-15, 03-05, 03-12',
      'Spanish',
    ],
    ['le 1er mars', '03-01', 'French'],
    ['do 15. ledna a 9. 2. 2027', '01-15, 02-09', 'Czech'],
  ]),
);

test(
  'of a span of days, the last counts',
  holds([
    ['March 3-5; 3 March to 5 April; 12–14 May', '03-05, 04-05, 05-14'],
    ['3월 2일(화)~5일, 3월 8일 ~ 3월 12일, 3/15-3/19', '03-05, 03-12, 03-19', 'Korean'],
  ]),
);

test(
  'what only looks like a date is none',
  holds([
    ['next Friday, tomorrow, in 3 days, in week 6, in May, Mar 2027', ''],
    ['See section 3.4. It is 3/4 of the mark, open 24/7, version 1.2.3, 10-12 pages', ''],
    ['Groups of 4 may share. By March 2,000 words. 31 February, 13/13', ''],
    ['https://example.com/3/4 costs $5/6 at 10:30', ''],
  ]),
);

test(
  'numbers beside a date stay out of it',
  holds([
    ['Week 1 March 3 Introduction\nQuiz 2 April 7', '03-03, 04-07'],
    ['Week 2\nMarch 10', '03-10'],
    ['By 15 Jan 50 people', '01-15'],
    ['Essay due 15 March, 2000 words. Due March 22, 1500-word review', '03-15, 03-22'],
    ['Raise by 3 May 2500 euros', '05-03'],
    ['Abgabe am 15. März, 2000 Wörter', '03-15', 'German'],
    ['Week 3 17 March Proposal due', '03-17'],
    ['15 March - Proposal\n22 March - Draft', '03-15, 03-22'],
  ]),
);

test(
  'the order of day and month is asked unless the text settles it',
  holds([
    ['Due 3/4', '04-03 or 03-04'],
    ['Due 3/4/2027 and 5/5', '04-03 or 03-04, 05-05'],
    ['Due 3/4 and 25/4', '04-03, 04-25'],
    ['Due 3/4 and 4/25', '03-04, 04-25'],
    ['Due 3/4, 4/25 and 26/4', '04-03 or 03-04, 04-25, 04-26'],
    ['Due Thursday 3/4, then 5/6', '03-04, 05-06'],
    ['Due 3/4 and 25/4', '03-04, 04-25', 'English', { dateOrder: 'monthFirst' }],
  ]),
);

test(
  'a date without a year is the one just past or next to come, or in the room’s period',
  holds([
    ['15 December, 5 January, 1 September', '2026-12-15, 01-05, 09-01'],
    ['15 December', '12-15', 'English', { endDate: '2027-12-31' }],
    ['15 January', '2028-01-15', 'English', { today: '2027-11-20' }],
  ]),
);

test('a PDF’s broken lines are joined, and a date’s full stop ends no sentence', async () => {
  const text =
    'Each team must survey 50 people, and the report is due on\n15 Feb. 2027 at noon. Ask Dr. Lee by 2 March. Thanks.';
  const sentences = await readSentences(text, { today, language: 'English' });
  assert.deepEqual(
    sentences.map((sentence) => sentence.text),
    [
      'Each team must survey 50 people, and the report is due on 15 Feb. 2027 at noon.',
      'Ask Dr. Lee by 2 March.',
      'Thanks.',
    ],
  );
});

test('a date is found once wherever it stands in a long line', async () => {
  for (let before = 380; before < 410; before += 3) {
    assert.equal(
      await datesIn(`${'x'.repeat(before)} due 15 January 2028 ${'y '.repeat(300)}`),
      '2028-01-15',
    );
  }
});
