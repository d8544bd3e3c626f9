// npm runs `prepare` after an install in a checkout, and before it packs a folder or a git clone.
// Only packing needs the web version, and only then does npm say what it resolved.
import { fromRoot } from './lib/files.js';
import { exitWithReason, run } from './lib/run.js';

const { npm_package_resolved, npm_config_global, npm_config_location } = process.env;

// npm hands --global on to the install that it runs in its clone, which then wrecks the outer one.
const isGlobal = npm_config_global === 'true' || npm_config_location === 'global';
if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
  const advice =
    'Run `npm pack` with the git URL, then `npm install --global` with the file it makes.';
  exitWithReason(new Error(`npm cannot install Goal Rooms globally straight from git. ${advice}`));
}

if (npm_package_resolved) {
  const env = {
    // The packed web version talks to the server that serves it.
    API_URL: undefined,
    // These describe the outer command, and would mislead the install that a fresh clone needs.
    npm_package_resolved: undefined,
    npm_config_dry_run: undefined,
    npm_config_global: undefined,
    npm_config_location: undefined,
  };
  // The standard output of `npm pack` is the package's name, so the build talks on the other one.
  const stdio = ['ignore', process.stderr, process.stderr];
  await run(process.execPath, [fromRoot('scripts/buildWeb.js')], { env, stdio }).catch(
    exitWithReason,
  );
}
