import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { parse } from '../schemas/fields.js';
import { cleanCategory, cleanTitle } from './cleanUp.js';
import { createScheduler, datesBySize, daysLeft, spanBefore } from './dueDates.js';
import { suggestionRequestSchema } from './requestSchema.js';
import { isTooVague } from './vagueGoal.js';
import { saysTheSame } from './terms.js';

describe('a vague goal', () => {
  test('is one in which no word names a subject', () => {
    const goals = [
      'get better',
      'Do stuff!!',
      'asdfgh',
      'test',
      '123',
      '🎉',
      'ㅋㅋㅋ',
      '열심히 하자',
      'aaaa',
    ];
    assert.deepEqual(
      goals.filter((goal) => !isTooVague(goal)),
      [],
    );
  });

  test('is never merely a short one', () => {
    const goals = [
      'Pass JLPT N2',
      '토익 900점',
      'Get fit',
      'Thesis',
      '5k',
      '考研',
      'Learn C',
      'Learn Go',
      'Pass the bar',
      'Pass the test',
      'Pass AAA',
    ];
    assert.deepEqual(goals.filter(isTooVague), []);
  });
});

describe('due dates', () => {
  const span = { first: '2027-03-01', last: '2027-03-30' };
  const sized = (sizes) => sizes.map((size) => ({ size }));
  function asWritten(todos, days) {
    const dateFor = createScheduler(days);
    return todos.map((todo, at) => dateFor(todo, todos.length - at - 1));
  }

  test('follow sizes', () => {
    const todos = sized(['small', 'large', 'small']);
    assert.deepEqual(datesBySize(todos, span), ['2027-03-03', '2027-03-27', '2027-03-30']);
    assert.deepEqual(asWritten(todos, span), ['2027-03-05', '2027-03-23', '2027-03-30']);
  });

  test('are in order, inside the period, and end on its last day', () => {
    const plans = fc.array(fc.constantFrom('small', 'medium', 'large', null), {
      minLength: 1,
      maxLength: 10,
    });
    const holds = (sizes, days, datesFor) => {
      const last = addDays(span.first, days);
      const dates = datesFor(sized(sizes), { ...span, last });
      assert.deepEqual(dates, dates.toSorted());
      assert.ok(dates[0] >= span.first);
      assert.equal(dates.at(-1), last);
    };
    const ways = fc.constantFrom(datesBySize, asWritten);
    fc.assert(fc.property(plans, fc.nat(3000), ways, holds), { seed: 4 });
  });

  test('lead up to a deadline from the one before it', () => {
    const deadlines = ['2027-03-20', null, '2027-03-10'];
    const firstDayOf = (dueDate, today) => spanBefore(dueDate, deadlines, today).first;
    assert.equal(firstDayOf('2027-03-10', '2027-03-01'), '2027-03-01');
    assert.equal(firstDayOf('2027-03-20', '2027-03-01'), '2027-03-11');
    assert.equal(firstDayOf('2027-03-20', '2027-03-15'), '2027-03-15');
    assert.equal(firstDayOf('2027-03-20', '2027-04-01'), '2027-03-20');
    assert.deepEqual(datesBySize([{}], spanBefore(null, deadlines, '2027-03-01')), [null]);
  });

  test('use only what is left of the period', () => {
    const period = { startDate: span.first, endDate: span.last };
    assert.deepEqual(daysLeft({ ...period, today: '2027-02-01' }), span);
    assert.equal(daysLeft({ ...period, today: '2027-03-20' }).first, '2027-03-20');
    assert.equal(daysLeft({ ...period, today: '2027-03-31' }), null);
  });
});

describe("a model's line", () => {
  test('loses list marks, emphasis, quotes and the full stop', () => {
    for (const line of [
      '1. Book the hall.',
      '- **book the hall**',
      ' "Book the hall" ',
      '- [ ] Book the hall',
    ]) {
      assert.equal(cleanTitle(line), 'Book the hall');
    }
    assert.equal(cleanTitle('3.5 km test run'), '3.5 km test run');
    assert.equal(cleanTitle('iOS build'), 'iOS build');
  });

  test('is refused when empty, too long, or holding a link, markup or a blank to fill in', () => {
    const lines = [
      '',
      '...',
      'a'.repeat(101),
      'See https://example.com',
      '<b>Go</b>',
      'Call [name]',
    ];
    assert.deepEqual(lines.filter(cleanTitle), []);
  });

  test("as a category is cut at a word, and takes the room's spelling", () => {
    assert.equal(cleanCategory('Research and preparation'), 'Research');
    assert.equal(cleanCategory('Final report submission'), 'Final report');
    assert.equal(cleanCategory('Entrega de la propuesta'), 'Propuesta');
    assert.equal(cleanCategory('Finished map and memoir'), 'Finished map');
    assert.equal(cleanCategory('Annotated bibliography'), 'Bibliography');
    assert.equal(cleanCategory('## slide:', ['SLIDES']), 'SLIDES');
    assert.equal(cleanCategory('x'.repeat(21)), null);
  });

  test('repeats another when it asks for the same work', () => {
    assert.ok(saysTheSame('Book the venue', 'book a venue'));
    assert.ok(saysTheSame('Organise the slides', 'Organizing our slide'));
    assert.ok(saysTheSame('장소 예약하기', '장소를 예약'));
    assert.ok(!saysTheSame('Read chapter 1', 'Read chapter 2'));
    assert.ok(!saysTheSame('Book the venue', 'Decorate the venue'));
    assert.ok(!saysTheSame('Take the SAT', 'Take a practice SAT'));
    assert.ok(
      !saysTheSame(
        'Run the Seoul half marathon',
        'Run the Seoul half marathon route as a rehearsal',
      ),
    );
  });
});

test('a request needs a goal, a brief or a room, and dates in order', () => {
  const wrongFields = (body) => {
    try {
      return parse(suggestionRequestSchema, body) && [];
    } catch (refusal) {
      return Object.keys(refusal.details.fields);
    }
  };
  const id = '11111111-1111-4111-8111-111111111111';
  assert.deepEqual(wrongFields({ goal: 'Run' }), []);
  assert.deepEqual(wrongFields({ roomId: id }), []);
  assert.deepEqual(wrongFields({ brief: 'Run' }), []);
  assert.deepEqual(wrongFields({ goal: 'Run', brief: 'x'.repeat(20_001) }), ['brief']);
  assert.deepEqual(wrongFields({ goal: '  ' }), ['goal']);
  assert.deepEqual(wrongFields({ goal: 'Run', todoId: id }), ['roomId']);
  assert.deepEqual(wrongFields({ goal: 'Run', steer: 'x'.repeat(81) }), ['steer']);
  assert.deepEqual(wrongFields({ goal: 'Run', startDate: '2027-02-02', endDate: '2027-02-01' }), [
    'endDate',
  ]);
});
