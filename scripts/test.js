import { availableParallelism } from 'node:os';
import { fromRoot, listFiles, withTemporaryFolder } from './lib/files.js';
import { withPostgres } from './lib/postgres.js';
import { buildWebIfNeeded, installIfNeeded } from './lib/prepare.js';
import { exitWithReason, run, runExpo, runTool } from './lib/run.js';
import { installBrowserIfNeeded } from './lib/systemPackages.js';

// A developer's own server or app settings must not steer the tests.
for (const name of ['API_URL', 'APP_VARIANT', 'DATABASE_URL', 'DATA_DIR']) delete process.env[name];

// The model runs at low priority, so beside other tests it would hardly run at all.
const isRealModel = (file) => file.endsWith('realModel.test.js');

const cores = availableParallelism();
const [stageName, ...filters] = process.argv.slice(2);

function runNodeTests(folders, { skip = () => false, concurrency = cores, env } = {}) {
  const files = listFiles(...folders).filter(
    (file) =>
      file.endsWith('.test.js') &&
      !skip(file) &&
      (filters.length === 0 || filters.some((part) => file.includes(part))),
  );
  if (files.length === 0) throw new Error(`No test file in ${folders.join(', ')} matches.`);
  const flags = [
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--test-reporter=spec',
    '--test-timeout=600000',
    `--test-concurrency=${concurrency}`,
  ];
  return run(process.execPath, ['--test', ...flags, ...files], { env });
}

const STAGES = {
  lint: () => runTool('eslint', ['--max-warnings=0', ...filters]),
  format: () => runTool('prettier', ['--check', ...(filters.length > 0 ? filters : ['.'])]),
  unit: () =>
    runNodeTests(['core', 'server', 'app/src/store', 'sync-tests'], { skip: isRealModel }),
  model: () => runNodeTests(['server'], { skip: (file) => !isRealModel(file) }),
  postgres: () =>
    withPostgres((url) =>
      runNodeTests(['server'], {
        skip: (file) => file.startsWith('server/areas/ai/'),
        env: { TEST_DATABASE_URL: url },
      }),
    ),
  jest: () => runTool('jest', filters, { cwd: fromRoot('app') }),
  bundles: () =>
    withTemporaryFolder((folder) =>
      runExpo([
        ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder],
        // Hermes' compiler ships no build for Linux on Arm.
        ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
      ]),
    ),
  prebuild: () => runNodeTests(['scripts']),
  async e2e() {
    await installBrowserIfNeeded();
    await buildWebIfNeeded();
    // Each file runs a server and a browser.
    await runNodeTests(['e2e'], { concurrency: Math.ceil(cores / 2) });
  },
};

async function runStage(name) {
  console.log(`\n── ${name} ──`);
  const started = Date.now();
  const error = await Promise.resolve()
    .then(STAGES[name])
    .catch((reason) => reason);
  if (error?.interrupted) exitWithReason(error);
  return { name, error, seconds: Math.round((Date.now() - started) / 1000) };
}

if (stageName && !Object.hasOwn(STAGES, stageName)) {
  const names = Object.keys(STAGES).join(', ');
  exitWithReason(new Error(`There is no stage "${stageName}". The stages are ${names}.`));
}
await installIfNeeded().catch(exitWithReason);

const results = [];
for (const name of stageName ? [stageName] : Object.keys(STAGES))
  results.push(await runStage(name));

console.log();
for (const { name, error, seconds } of results) {
  console.log(`${error ? '✖' : '✔'} ${name} (${seconds} s) ${error?.message ?? ''}`.trim());
}
process.exitCode = results.some(({ error }) => error) ? 1 : 0;
