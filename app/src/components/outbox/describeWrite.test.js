import { WRITE_TYPES } from '../../store/outbox/writeTypes.js';
import { describeWrite, typedText } from './describeWrite.js';

test('every kind of write has words', () => {
  const wordless = Object.keys(WRITE_TYPES).filter((type) =>
    /undefined/.test(describeWrite({ type })),
  );
  expect(wordless).toEqual([]);
});

test("a new room's text includes its to-dos", () => {
  const body = {
    name: 'Choir',
    goal: 'Sing',
    endDate: '2027-04-01',
    todos: [{ title: 'Book a hall' }],
  };
  expect(typedText({ body })).toBe('Choir\nSing\nBook a hall');
});
