import { Refusal } from '../../../core/refusal.js';
import { idTaken } from '../../../core/writes/records.js';

const CODES = { 404: 'not_found', 413: 'too_large', 429: 'too_often' };
// As the file system, SQLite and PostgreSQL say it.
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

function asRefusal(error, { database }) {
  if (error instanceof Refusal) return error;
  if (database.isDuplicate(error)) {
    return idTaken();
  }
  if (DISK_FULL.has(error.code)) {
    return new Refusal(507, 'server_full', 'The server is out of disk space. Tell its operator.');
  }
  const status = error.statusCode;
  if (!(status >= 400 && status < 500)) return null;
  return new Refusal(status, CODES[status] ?? 'invalid', error.message);
}

/** Every error leaves as { code, message, fields? }. */
export function answerErrors(app) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, app);
    if (!refusal || refusal.status === 507) {
      // The route's pattern and the stack only: addresses and error details can hold user data.
      request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
    }
    if (refusal) return reply.code(refusal.status).send(refusal.toJSON());
    return reply.code(500).send({ code: 'server_error', message: 'Something went wrong.' });
  });
  app.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
}
