import { readFileSync } from 'node:fs';

const read = (name, beside) => readFileSync(new URL(name, beside), 'utf8');

/** The app's colours, then the page.css that lies beside a module. */
export const readStyles = (moduleUrl) =>
  read('colours.css', import.meta.url) + read('page.css', moduleUrl);
