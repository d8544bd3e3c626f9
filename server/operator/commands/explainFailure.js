import { printableLine } from './printable.js';

const LISTEN_ADVICE = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop what uses it, or set another PORT.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set a PORT above 1023.`,
  EADDRNOTAVAIL: ({ address }) => `HOST is ${address}, which is not an address of this machine.`,
};

function describe(error) {
  const { syscall, code, message } = error;
  if (syscall === 'listen' && LISTEN_ADVICE[code]) return LISTEN_ADVICE[code](error);
  if (syscall === 'connect') return `Cannot reach the database at DATABASE_URL: ${message}`;
  if (syscall === 'getaddrinfo') return `Unknown host ${error.hostname}, in HOST or DATABASE_URL.`;
  if (error.severity) return `The database at DATABASE_URL says: ${message}`;
  if (code?.startsWith?.('SQLITE_')) return `SQLite says: ${message}`;
  if (message.startsWith('corrupted migrations: previously executed')) {
    return 'This data is from a newer version of Goal Rooms. Install that version.';
  }
  return message;
}

export function explainFailure(error) {
  // A host with several addresses fails with one error for each.
  return printableLine(describe(error instanceof AggregateError ? error.errors[0] : error));
}
