import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const DELAY_MS = 200;

/** An address for the same PostgreSQL, at which a connection that listens hears everything late. */
export async function withSlowRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: url.port };
  const proxy = createServer((client) => {
    let isListening = false;
    client.on('data', (bytes) => (isListening ||= bytes.includes('listen ')));
    async function* delay(answers) {
      for await (const bytes of answers) yield isListening ? await sleep(DELAY_MS, bytes) : bytes;
    }
    pipeline(client.setNoDelay(), connect(database).setNoDelay(), delay, client, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return url.href;
}
