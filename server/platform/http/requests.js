import { invalid, notFound } from '../../../core/refusal.js';
import { isId, parse } from '../../../core/schemas/fields.js';
import { DEEPEST_NESTING, nestsTooDeeply } from './nesting.js';

const tooDeep = () => invalid({ body: `JSON can be nested up to ${DEEPEST_NESTING} levels deep.` });

/** In a path, `:id` and any name such as `:thingId` take a UUID. */
function readIds(params) {
  for (const name of Object.keys(params)) {
    if (name !== 'id' && !name.endsWith('Id')) continue;
    params[name] = params[name].toLowerCase();
    if (!isId(params[name])) throw notFound(name.slice(0, -2) || 'item');
  }
}

/** `?today=&timeZone=` says no more than leaving both out. */
function dropBlanks(query) {
  for (const name of Object.keys(query)) if (query[name] === '') delete query[name];
}

/** Routes give Yup schemas as `schema.body` and `schema.querystring`, and receive clean values. */
export function readRequests(app) {
  app.setValidatorCompiler(({ schema }) => (value) => {
    try {
      return { value: parse(schema, value ?? {}) };
    } catch (error) {
      return { error };
    }
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('jsonLength', null);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.jsonLength = Buffer.byteLength(text);
    // Many clients label a request as JSON even when it has no body.
    if (text === '') return done(null, undefined);
    return nestsTooDeeply(text) ? done(tooDeep()) : parseJson(request, text, done);
  });

  app.addHook('preValidation', async ({ params, query }) => {
    readIds(params);
    dropBlanks(query);
  });
}
