import { prepare } from './lib/prepare.js';
import { exitWithReason } from './lib/run.js';

await prepare().catch(exitWithReason);

// These need the packages that prepare() has just installed.
const { buildDemo, describeDemo } = await import('../server/demo/buildDemo.js');

const app = await buildDemo(process.env).catch(exitWithReason);
await app.listen({ port: app.settings.port, host: app.settings.host }).catch(exitWithReason);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
console.log(describeDemo(app.listeningOrigin));
