// `words` are a command's arguments; one in brackets may be left out. Each command is loaded only
// when it runs, so that none but `serve` comes near the model.
export const COMMANDS = {
  serve: {
    about: 'Serve the API and the web version (the default)',
    words: [],
    load: () => import('./serve.js'),
  },
  backup: {
    about: 'Copy the database and the images into a new folder, also while serving',
    words: ['FOLDER'],
    load: () => import('./backup.js'),
  },
  restore: {
    about: 'Load a backup into an empty installation',
    words: ['FOLDER'],
    load: () => import('./restore.js'),
  },
  'move-to-postgres': {
    about: 'Copy the SQLite database in DATA_DIR to the empty one at DATABASE_URL',
    words: [],
    load: () => import('./moveToPostgres.js'),
  },
  inquiries: {
    about: 'List the messages sent from Contact us, or read one',
    words: ['[ID]'],
    flags: { abuse: 'List only the reports of abuse' },
    load: () => import('./inquiries.js'),
  },
  'remove-reported': {
    about: 'Remove the photo, nudge, or name and picture that a report names',
    words: ['ID'],
    load: () => import('./removeReported.js'),
  },
  suspend: {
    about: 'Shut an account out, by its e-mail address or id. Sign-in shows the reason',
    words: ['ACCOUNT', '[REASON]'],
    load: () => import('./suspend.js'),
  },
  reinstate: {
    about: 'Let a suspended account sign in again',
    words: ['ACCOUNT'],
    load: () => import('./reinstate.js'),
  },
  'reset-password': {
    about: 'Sign a user out everywhere, and print their new password',
    words: ['EMAIL'],
    flags: { stdin: 'Read the new password from standard input instead' },
    load: () => import('./resetPassword.js'),
  },
};

export const usageOf = (name) => [name, ...COMMANDS[name].words].join(' ');

const SETTINGS = {
  'PORT, HOST': 'Where to listen; 3000 and 127.0.0.1 by default',
  PUBLIC_URL: 'The address that users reach, for invite links',
  DATA_DIR: "The SQLite database and the images; the user's data folder by default",
  DATABASE_URL: 'A PostgreSQL database to use instead of SQLite',
  TRUSTED_PROXIES: 'Addresses of the proxies in front of the server',
  AI_MODEL: 'A GGUF file, an hf: address, small or off',
};

export function helpText(manual) {
  const row = ([name, about]) => `  ${name.padEnd(26)}${about}`;
  const commands = Object.entries(COMMANDS).flatMap(([name, { about, flags = {} }]) => [
    [usageOf(name), about],
    ...Object.entries(flags).map(([flag, text]) => [`  --${flag}`, text]),
  ]);
  return [
    'Usage: goalrooms [command] [--help] [--version]',
    '\nCommands:',
    ...commands.map(row),
    '\nSettings, as environment variables:',
    ...Object.entries(SETTINGS).map(row),
    `\nAll settings are described in ${manual}`,
  ].join('\n');
}
