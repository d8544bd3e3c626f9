import { Refusal } from '../../../core/refusal.js';
import { idTaken } from '../../../core/writes/records.js';
import { serverFull } from '../diskSpace.js';

// For what Fastify and its plugins refuse. Their own messages can repeat the request.
const BY_STATUS = {
  400: ['invalid', 'This request could not be read. Check its address and its JSON.'],
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'This request is too large.'],
  414: ['too_large', 'This address is too long.'],
  415: ['invalid', 'Send the body as application/json.'],
};
// As the file system, SQLite and PostgreSQL say it.
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

const refusalFor = (status) => new Refusal(status, ...(BY_STATUS[status] ?? BY_STATUS[400]));

function asRefusal(error, { database }) {
  if (error instanceof Refusal) return error;
  if (database.isDuplicate(error)) return idTaken();
  if (DISK_FULL.has(error.code)) return serverFull();
  const status = error.statusCode;
  return status >= 400 && status < 500 ? refusalFor(status) : null;
}

/**
 * For an address that reaches no route, as Fastify's `frameworkErrors`. A person who opened it in a
 * browser is answered by `showPage(reply, status)`.
 */
export const addressRefuser =
  (showPage) =>
  ({ statusCode }, { method, headers }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html')
      ? showPage(reply, statusCode)
      : reply.code(statusCode).send(refusalFor(statusCode).toJSON());

/** Every error leaves as { code, message, fields? }. */
export function answerErrors(app, refuseAddress) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, app);
    if (!refusal || refusal.status === 507) {
      // The route's pattern and the stack only: addresses and error details can hold user data.
      request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
    }
    if (refusal) return reply.code(refusal.status).send(refusal.toJSON());
    return reply.code(500).send({ code: 'server_error', message: 'Something went wrong.' });
  });
  app.setNotFoundHandler((request, reply) => refuseAddress({ statusCode: 404 }, request, reply));
}
