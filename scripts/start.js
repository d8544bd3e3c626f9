import { fromRoot } from './lib/files.js';
import { prepare } from './lib/prepare.js';
import { exitWithReason } from './lib/run.js';

await prepare().catch(exitWithReason);

// The server takes over this process, so that signals and the exit code are its own.
process.argv.splice(1, 1, fromRoot('server/cli.js'), 'serve');
await import('../server/cli.js');
