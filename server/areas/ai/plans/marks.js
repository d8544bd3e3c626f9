// A to-do as the model reads and writes it: "Run three times a week | large all 3x". After the bar
// come its size, "all" if every member does it, and how often it repeats.
import { SIZES } from '../../../../core/schemas/todo.js';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const HOW_OFTEN = ['once', 'daily', 'weekly', '2x', '3x', '4x', '5x', 'Sat', 'Sun'];

export const USUAL_MARKS = SIZES.flatMap((size) => [size, `${size} all`]).flatMap((marks) =>
  HOW_OFTEN.map((often) => `${marks} ${often}`),
);

function repeatOf(mark) {
  if (mark === 'daily') return { weekdays: [1, 2, 3, 4, 5, 6, 7] };
  if (mark === 'weekly') return { timesPerWeek: 1 };
  if (/^[1-6]x$/.test(mark)) return { timesPerWeek: Number(mark[0]) };
  return WEEKDAYS.includes(mark) ? { weekdays: [WEEKDAYS.indexOf(mark) + 1] } : undefined;
}

/** { title, size, everyone, repeat?, marks }. A line without marks has the `usual` ones, and with no size is medium. */
export function readMarked(line, usual = '') {
  const [title, ...rest] = line.split(/[|｜]/);
  const words = (rest.join(' ').trim() || usual).toLowerCase().split(/[\s,.]+/);
  const size = words.find((word) => SIZES.includes(word)) ?? 'medium';
  const everyone = words.includes('all');
  const often = words.find(repeatOf);
  return {
    title: title.trim(),
    size,
    everyone,
    ...(often && { repeat: repeatOf(often) }),
    // Where a line may end without saying how often, the model always ends it there.
    marks: [size, everyone && 'all', often ?? 'once'].filter(Boolean).join(' '),
  };
}

export const writeMarked = ({ title, marks }) => `${title} | ${marks}`;
