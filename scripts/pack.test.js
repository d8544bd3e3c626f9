import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { fromRoot, listFiles, ROOT } from './lib/files.js';

const manifest = JSON.parse(readFileSync(fromRoot('package.json')));
// This builds the web version, unless it is up to date.
const listing = execFileSync('npm', ['pack', '--dry-run', '--json'], { cwd: ROOT, stdio: 'pipe' });
const packed = JSON.parse(listing)[0].files.map((file) => file.path);

test('the package holds the command and the whole web version', () => {
  for (const file of [manifest.bin.goalrooms, 'app/dist/index.html', ...listFiles('app/dist')]) {
    assert.ok(packed.includes(file), `${file} is missing`);
  }
});

test('the package holds no tests, app sources or demo', () => {
  const stray = /\.test\.js$|\/test(ing\/|[A-Z])|^(app\/src|server\/demo|scripts|e2e|bench|eval)\//;
  assert.deepEqual(
    packed.filter((file) => stray.test(file)),
    [],
  );
});

test('all that the packed code imports or reads is packed or a dependency', () => {
  const reference = /(?:from |import\(|import |new URL\()'([^':]+)'(?=;|\)|, import\.meta)/g;
  for (const file of packed.filter((name) => /^(server|core)\/.*\.js$/.test(name))) {
    for (const [match, name] of readFileSync(fromRoot(file), 'utf8').matchAll(reference)) {
      const target = path.posix.join(path.posix.dirname(file), name);
      const isThere =
        name.startsWith('.') || match.startsWith('new')
          ? packed.some((other) => other.startsWith(target))
          : isBuiltin(name) || /^(@[^/]+\/)?[^/]+/.exec(name)[0] in manifest.dependencies;
      assert.ok(isThere, `${file} needs ${name}`);
    }
  }
});
