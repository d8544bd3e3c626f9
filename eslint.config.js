import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test[A-Z]*.js', '**/testing/**', 'app/test/**'];
const NETWORK_MESSAGE = 'Components read selectors and dispatch; the store calls the network.';

const ban = (regex, message) => ({ regex, message });
const banFolders = (folders, message) => ban(`^(\\.\\./)+(${folders})/`, message);

const wholePackages = ban(
  '^(date-fns(/locale)?|lucide-react-native(/icons)?|@expo-google-fonts/inter)$',
  'Import each function, icon or font from its own path: Metro bundles all that it is given.',
);
const appBorder = banFolders('server', 'The app shares code with the server only through core.');
const serverBorder = banFolders('app', 'The server shares code with the app only through core.');
const coreBorders = [
  banFolders('app|server', 'Core is imported by the app and the server, and imports neither.'),
  ban(
    '^(node:|react|@react|expo|@?fastify|(kysely|pg|better-sqlite3|axios)(/|$))',
    'Core holds pure rules: no React, Node, network or database code.',
  ),
];
const network = ban(
  '^(axios|expo/fetch|eventsource-parser)$|/services/(api|http|\\w*[sS]tream)\\w*(\\.js)?$',
  NETWORK_MESSAGE,
);

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [wholePackages, ...patterns] }] },
});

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

  restrictImports(['core/**'], ...coreBorders),
  restrictImports(['server/**'], serverBorder),
  restrictImports(['app/**/*.js'], appBorder),
  restrictImports(['app/src/{components,ui}/**'], appBorder, network),
  {
    files: ['app/src/{components,ui}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest'].map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
    },
  },
  {
    files: ['app/App.js', 'app/src/**'],
    ignores: ['app/src/ui/theme.js', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          'Property[key.name=/color$/i] > Literal.value[value=/^(white|black|gr[ae]y|red|green|blue)$/]',
        ].map((selector) => ({ selector, message: 'Take colours from ui/theme.js.' })),
      ],
    },
  },
]);
