const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { createInterface } = require('node:readline');

const readAddress = (server) =>
  new Promise((resolve, reject) => {
    server.once('exit', (code) => reject(new Error(`The test server ended with code ${code}.`)));
    createInterface(server.stdout).on('line', (line) => {
      const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) resolve(address[0]);
    });
  });

/** Jest's global setup: one real server for the run. Tests keep apart by signing up afresh. */
module.exports = async function startServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'goalrooms-jest-'));
  const server = spawn(process.execPath, [path.join(__dirname, '../../server/cli.js'), 'serve'], {
    // Only these settings: a developer's own DATABASE_URL must never reach a test.
    env: { PORT: '0', DATA_DIR: dataDir, AI_MODEL: 'off', RATE_LIMITS: 'off' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit').then(() => rmSync(dataDir, { recursive: true }));
  process.once('exit', () => server.kill('SIGKILL'));

  process.env.TEST_API_URL = await readAddress(server);
  globalThis.stopTestServer = () => {
    server.kill('SIGKILL');
    return ended;
  };
};
