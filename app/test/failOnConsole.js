// A test that expects a message says so with jest.spyOn(console, 'error').mockImplementation().
import { format } from 'node:util';

const messages = [];

for (const level of ['error', 'warn']) {
  // Throwing here would be caught by the code under test, so the test fails when it ends.
  const record = (...parts) => messages.push(new Error(`console.${level}: ${format(...parts)}`));
  console[level] = record;
  beforeEach(() => {
    console[level] = record;
  });
}

afterEach(() => {
  const [first] = messages.splice(0);
  if (first) throw first;
});
