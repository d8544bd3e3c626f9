import { prepare } from './lib/prepare.js';
import { exitWithReason } from './lib/run.js';

await prepare().catch(exitWithReason);
console.log('The web version in app/dist is up to date.');
