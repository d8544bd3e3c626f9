import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { findProgram, withTemporaryFolder } from './files.js';
import { run } from './run.js';
import { installPackages, isRoot } from './systemPackages.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findInitdb() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  return findProgram(
    ['initdb'],
    versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
  );
}

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
function chooseOwner() {
  if (!isRoot()) return {};
  const readId = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Calls `work` with the address of a throwaway PostgreSQL on loopback, then removes it. */
export async function withPostgres(work) {
  if (!findInitdb()) await installPackages(['postgresql'], ' and put its initdb on the PATH');
  const programs = path.dirname(findInitdb());
  const owner = chooseOwner();

  return withTemporaryFolder(async (folder) => {
    if (isRoot()) chownSync(folder, owner.uid, owner.gid);
    const runProgram = (name, ...args) =>
      run(path.join(programs, name), ['-D', 'data', ...args], {
        ...owner,
        cwd: folder,
        stdio: ['ignore', 'ignore', 'inherit'],
      });

    const port = await findFreePort();
    const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`;
    await runProgram('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N');
    await runProgram('pg_ctl', 'start', '--wait', '-l', 'log', '-o', settings);
    try {
      return await work(`postgres://postgres@127.0.0.1:${port}/postgres`);
    } finally {
      await runProgram('pg_ctl', 'stop', '--wait', '-m', 'immediate');
    }
  });
}
