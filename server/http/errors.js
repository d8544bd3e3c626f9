import { Refusal } from '../../core/refusal.js';

const CODES = { 404: 'not_found', 413: 'too_large', 429: 'too_often' };

function asRefusal(error, { database }) {
  if (error instanceof Refusal) return error;
  if (database.isDuplicate(error)) {
    return new Refusal(409, 'id_taken', 'Something with this id exists already.');
  }
  const status = error.statusCode;
  if (!(status >= 400 && status < 500)) return null;
  return new Refusal(status, CODES[status] ?? 'invalid', error.message);
}

/** Every error leaves as { code, message, fields? }. */
export function answerErrors(app) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, app);
    if (refusal) return reply.code(refusal.status).send(refusal.toJSON());
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
    return reply.code(500).send({ code: 'server_error', message: 'Something went wrong.' });
  });
  app.setNotFoundHandler((_, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'There is nothing at this address.' }),
  );
}
