import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromRoot, ROOT } from './files.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs a program on this terminal and rejects unless it succeeds. A stop signal is passed on. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
    ...options,
  });
  let interrupted = false;
  const passOn = (signal) => {
    interrupted = true;
    child.kill(signal);
  };
  STOP_SIGNALS.forEach((signal) => process.on(signal, passOn));
  const [code, signal] = await once(child, 'exit').finally(() =>
    STOP_SIGNALS.forEach((name) => process.off(name, passOn)),
  );
  if (interrupted) throw Object.assign(new Error('Stopped.'), { interrupted });
  if (code !== 0) throw new Error(`${program} failed (${signal ?? `exit code ${code}`}).`);
}

/** Runs a command that one of the project's packages installs. */
export const runTool = (name, args, options) =>
  run(fromRoot('node_modules/.bin', name), args, options);

export const runExpo = (args, { env, ...options } = {}) =>
  runTool('expo', args, {
    cwd: fromRoot('app'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

/** Ends a script with the reason alone: the failed program has already printed the detail. */
export function exitWithReason(error) {
  console.error(`\n${error.message}`);
  process.exit(1);
}
