import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { ROOT } from './scripts/lib/files.js';
import { appZones } from './scripts/lint/appLayers.js';
import { missingInHermes } from './scripts/lint/hermes.js';
import { productNames, serverZones } from './scripts/lint/serverLayers.js';

const TESTS = ['**/*.test.js', '**/test[A-Z]*.js', '**/testing/**', 'app/test/**'];
const NETWORK_MESSAGE = 'Components read selectors and dispatch; the store calls the network.';

const ban = (regex, message) => ({ regex, message });
const banFolders = (folders, message) => ban(`(^|/)\\.\\./(${folders})/`, message);

const everywhere = [
  ban(
    '^(date-fns(/locale)?|lucide-react-native(/icons)?|@expo-google-fonts/inter)$',
    'Import each function, icon or font from its own path: Metro bundles all that it is given.',
  ),
  ban('^\\..*/(test/|testing/|test[A-Z])', 'Test helpers are not shipped.'),
];
const appBorder = [
  banFolders('server', 'The app shares code with the server only through core.'),
  ban('^node:', 'Neither a phone nor a browser has Node.'),
];
const serverBorder = [banFolders('app', 'The server shares code with the app only through core.')];
const migrationBorder = [
  ban(
    '^(?!\\./columns\\.js$|kysely$|node:)',
    'What a migration does must not change when live code does.',
  ),
];
const coreBorder = [
  banFolders('app|server', 'Core is imported by the app and the server, and imports neither.'),
  ban(
    '^(?!\\.|(date-fns|linkifyjs|node-diff3|unicode-segmenter|uuid|yup)(/|$))',
    'Core holds pure rules, on the few packages that run everywhere.',
  ),
];
const network = ban(
  '^(axios|expo/fetch|eventsource-parser)$|/services/(apiClient|deviceServices|readEvents)',
  NETWORK_MESSAGE,
);

const syntax = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));
const clock = syntax(
  'Core takes the time as an argument.',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
);
const colours = syntax(
  'Take colours from useTheme() or themed().',
  'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'Property[key.name=/color$/i] > Literal.value[value=/^(white|black|gr[ae]y|red|green|blue)$/]',
);
const palettes = JSON.parse(readFileSync(new URL('app/src/ui/palettes.json', import.meta.url)));
const roles = Object.keys({ ...palettes.light, ...palettes.fixed }).join('|');
const unknownRoles = syntax(
  'ui/palettes.json has no such role.',
  `MemberExpression[object.name="colors"][computed=false][property.name!=/^(${roles})$/]`,
);
const apostrophes = syntax(
  'Write apostrophes as ’.',
  ...['Literal[value', 'TemplateElement[value.raw', 'JSXText[value'].map(
    (text) => `${text}=/[a-z]'[a-z]/i]`,
  ),
);
const appSyntax = [...colours, ...unknownRoles, ...apostrophes, ...missingInHermes];

/** For each file the last entry wins whole, so an entry lists all that its files may not do. */
function restrict(files, bans, otherSyntax = []) {
  const patterns = [...everywhere, ...bans].map((each) => ({ ...each, caseSensitive: true }));
  // ESLint's own rule sees neither import() nor require().
  const calls = patterns.flatMap(({ regex, message }) => {
    const path = `/${regex.replaceAll('/', '\\x2f')}/`;
    return syntax(
      message,
      `ImportExpression[source.value=${path}]`,
      `CallExpression[callee.name="require"][arguments.0.value=${path}]`,
    );
  });
  const rules = {
    'no-restricted-imports': ['error', { patterns }],
    'no-restricted-syntax': ['error', ...calls, ...otherSyntax],
  };
  return { files, ignores: TESTS, rules };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/']),
  { ignores: ['app/**'], extends: [js.configs.recommended] },
  { ignores: ['app/**', 'core/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: TESTS, languageOptions: { globals: globals.nodeBuiltin } },
  // These hand functions to the page.
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    extends: [expo],
    languageOptions: { ecmaVersion: 'latest' },
    // These parse every imported package, which is most of a run's time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/jsx-no-undef': 'error',
    },
  },
  {
    files: ['app/*.config.js', 'app/test/**', 'app/**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },

  restrict(['core/**'], coreBorder, [...clock, ...missingInHermes]),
  restrict(['server/**'], serverBorder),
  restrict(['server/platform/**'], serverBorder, [productNames]),
  restrict(['server/migrations/**'], migrationBorder),
  {
    files: ['server/**'],
    ignores: TESTS,
    plugins: { import: importPlugin },
    rules: { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones: serverZones }] },
  },
  restrict(['app/{App,index}.js', 'app/src/**'], appBorder, appSyntax),
  restrict(['app/src/{components,ui}/**'], [...appBorder, network], appSyntax),
  restrict(['app/src/ui/themes.js'], appBorder, missingInHermes),
  {
    files: ['app/src/**/*.js'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones: appZones }] },
  },
  {
    files: ['app/src/{components,ui}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
]);
