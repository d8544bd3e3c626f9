import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from './lib/files.js';

const eslint = new ESLint({ cwd: ROOT });

const CROSSINGS = {
  'core/example.js': [
    "import '../server/settings.js';",
    "import './../app/App.js';",
    "import 'fs';",
    "import 'sharp';",
    "await import('node:fs');",
    'Date.now();',
    'new Date();',
    '[].toSorted();',
    'Object.groupBy([], String);',
    'new Map().values().map(String);',
    'new Intl.Segmenter();',
  ],
  'server/example.js': [
    "export * from '../app/App.js';",
    "await import('../app/App.js');",
    "import './testing/people.js';",
  ],
  'server/areas/example.js': [
    "import '../operator/storage/backUp.js';",
    "await import('../buildServer.js');",
    "import '../migrations/columns.js';",
  ],
  'server/platform/example.js': [
    "import '../areas/rooms/roomStore.js';",
    "import '../allowances.js';",
    'export const who = (request) => request.user;',
  ],
  'server/migrations/999-example.js': [
    "import '../../core/text.js';",
    "import '../platform/db/insertRows.js';",
    "import 'yup';",
  ],
  'app/src/store/example.js': [
    "import '../../../server/settings.js';",
    "require('../../../server/settings.js');",
    "import 'node:crypto';",
    "import 'date-fns';",
    "import '../components/navigation/Navigation.js';",
    "import '../ui/themes.js';",
    'await Array.fromAsync([]);',
  ],
  'app/src/services/example.js': [
    "import '../store/appStore.js';",
    "import '../notifications/systemTray';",
  ],
  'app/src/ui/Example.js': [
    "import '../store/sessionSlice.js';",
    "await import('../components/navigation/Navigation.js');",
    "''.matchAll(/a/g).toArray();",
  ],
  'app/src/components/shared/Example.js': ["import '../navigation/Navigation.js';"],
  'app/src/components/Example.js': [
    "import 'axios';",
    "import '../services/deviceServices.js';",
    "fetch('/rooms');",
    "export const tint = '#fff';",
  ],
};

for (const [filePath, lines] of Object.entries(CROSSINGS)) {
  test(`the linter keeps ${filePath} within its borders`, async () => {
    for (const line of lines) {
      const [{ messages }] = await eslint.lintText(line, { filePath });
      const refusals = messages.filter(({ ruleId }) => ruleId?.includes('no-restricted-'));
      assert.equal(refusals.length, 1, line);
    }
  });
}
