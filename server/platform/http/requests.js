import { notFound } from '../../../core/refusal.js';
import { isId, parse } from '../../../core/schemas/fields.js';

const ID_PARAMS = { roomId: 'room', id: 'item' };

/** Routes give Yup schemas as `schema.body` and `schema.querystring`, and receive clean values. */
export function readRequests(app) {
  app.setValidatorCompiler(({ schema }) => (value) => {
    try {
      return { value: parse(schema, value ?? {}) };
    } catch (error) {
      return { error };
    }
  });

  // Many clients label a request as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  app.addHook('preValidation', async ({ params }) => {
    for (const [name, noun] of Object.entries(ID_PARAMS)) {
      if (params[name] === undefined) continue;
      params[name] = params[name].toLowerCase();
      if (!isId(params[name])) throw notFound(noun);
    }
  });
}
