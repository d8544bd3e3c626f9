// The real `goalrooms` command, in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { apiClient } from '../../../testing/apiClient.js';
import { signUp } from '../../../testing/people.js';
import { createTestDatabase } from '../../../testing/testDatabase.js';

const CLI = fileURLToPath(new URL('../../../cli.js', import.meta.url));

function launch(args, env, cwd) {
  const child = spawn(process.execPath, [CLI, ...args], { env, cwd });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

function addressOf({ child, output, ended }) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
}

/** An empty installation on the database under test, in a `folder` that goes when the test ends. */
export async function createInstallation(t, variables = {}, parent = tmpdir()) {
  const folder = await mkdtemp(join(parent, 'goalrooms-test-'));
  const environment = {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: 'DATABASE_URL' in variables ? undefined : await createTestDatabase(),
    PORT: '0',
    AI_MODEL: 'off',
    RATE_LIMITS: 'off',
    ...variables,
  };
  const stops = [];
  t.after(async () => {
    await Promise.all(stops.map((stop) => stop('SIGKILL')));
    await rm(folder, { recursive: true, force: true });
  });

  /** Resolves with { code, stdout, stderr }. */
  function run(args, { input, ...changes } = {}) {
    const { child, ended } = launch(args, { ...environment, ...changes }, folder);
    child.stdin.end(input);
    return ended;
  }

  async function serve(changes) {
    const server = launch([], { ...environment, ...changes }, folder);
    function stop(signal = 'SIGTERM') {
      server.child.kill(signal);
      return server.ended;
    }
    stops.push(stop);
    const url = await addressOf(server);
    return {
      url,
      stop,
      guest: apiClient(url),
      signUp: (name) => signUp(url, name),
      /** A person's session, used on this server. */
      as: ({ token }) => apiClient(url, token),
    };
  }

  return { folder, environment, run, serve };
}
