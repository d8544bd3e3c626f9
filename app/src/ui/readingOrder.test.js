import { inReadingOrder } from './readingOrder.js';

const shown = (text) =>
  inReadingOrder(text)
    .replace(/\u200e/g, '>')
    .replace(/\u2068/g, '[')
    .replace(/\u2069/g, ']');

test('names and titles are set apart in our sentences', () => {
  expect(shown('עדי לוי nudged سارة')).toBe('>[עדי לוי] nudged [سارة]');
  expect(shown('Ana finished “פרק 3!”')).toBe('>Ana finished “[פרק 3!]”');
  expect(shown('سارة · 3 days overdue')).toBe('>[سارة] · 3 days overdue');
});

test('what a user wrote is left as it is', () => {
  for (const text of ['دورة machine learning الأولى', 'פרק 3', 'Ana finished “One”']) {
    expect(inReadingOrder(text)).toBe(text);
  }
});
