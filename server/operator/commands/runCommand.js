import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import manifest from '../../platform/manifest.js';
import { readSettings } from '../../settings.js';
import { COMMANDS, helpText, usageOf } from './catalog.js';
import { explainFailure } from './explainFailure.js';

const MANUAL = fileURLToPath(new URL('../../../docs/server.md', import.meta.url));
const OPTIONS = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } };

const misuse = (message) =>
  Object.assign(new Error(`${message} See goalrooms --help.`), { exitCode: 2 });

function checkUsage(name, words, tokens) {
  if (!Object.hasOwn(COMMANDS, name)) throw misuse(`There is no command "${name}".`);
  const { words: expected, flags = {} } = COMMANDS[name];
  for (const option of tokens.filter(({ kind }) => kind === 'option')) {
    if (!Object.hasOwn(flags, option.name)) throw misuse(`${name} has no ${option.rawName}.`);
    if (option.inlineValue) throw misuse(`${option.rawName} takes no value.`);
  }
  const least = expected.filter((word) => !word.startsWith('[')).length;
  if (words.length < least || words.length > expected.length || words.includes('')) {
    throw misuse(`Use: goalrooms ${usageOf(name)}.`);
  }
}

async function dispatch(args, environment) {
  const parsed = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  const { values, positionals, tokens } = parsed;
  const [name = 'serve', ...words] = positionals;
  if (values.help || name === 'help') return console.log(helpText(MANUAL));
  if (values.version) return console.log(manifest.version);
  checkUsage(name, words, tokens);
  const settings = readSettings(environment);
  const { default: run } = await COMMANDS[name].load();
  await run(settings, words, values);
}

/** Any failure ends the process with one line. */
export async function runCommand(args, environment) {
  try {
    await dispatch(args, environment);
  } catch (error) {
    console.error(`goalrooms: ${explainFailure(error)}`);
    // A server that failed halfway through its start still holds connections open.
    process.exit(error.exitCode ?? 1);
  }
}
