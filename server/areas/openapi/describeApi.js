import swagger from '@fastify/swagger';
import { object, ref, text } from '../../platform/http/jsonTypes.js';
import manifest from '../../platform/manifest.js';
import { answerIfUnchanged } from '../rooms/revalidation.js';
import { fromYup } from './fromYup.js';
import { SHAPES } from './shapes.js';

// These change nothing that a repeat could double, or are not repeated.
const WITHOUT_KEY = /^\/(auth|ai|links)\//;

const empty = (description) => ({ description, type: 'null' });

function withContent(description, { answer, produces = [] }) {
  const others = Object.fromEntries(produces.map((type) => [type, { schema: {} }]));
  return {
    description,
    content: { ...(answer && { 'application/json': { schema: answer } }), ...others },
  };
}

/**
 * A route's schema has a `summary` and may have: `body` and `querystring` in Yup; `answer` and a
 * multipart `form` in JSON Schema; `produces`, its media types other than JSON; and a `status`.
 */
function transform({ schema = {}, url, route }) {
  const { summary, body, querystring, form, answer, produces } = schema;
  const { status = answer || produces ? 200 : 204 } = schema;
  const isConditional = route.preHandler === answerIfUnchanged;
  const takesKey = route.method !== 'GET' && !WITHOUT_KEY.test(url);
  const described = {
    summary,
    security: route.config?.public && [],
    querystring: querystring && fromYup(querystring),
    headers: object({
      ...(takesKey && { 'Idempotency-Key': text }),
      ...(isConditional && { 'If-None-Match': text }),
    }),
    consumes: form && ['multipart/form-data'],
    body: body ? fromYup(body) : form,
    response: {
      [status]: status === 204 ? empty('Success') : withContent('Success', schema),
      ...(isConditional && { 304: empty('The room has not changed') }),
      default: withContent('Refused or failed', { answer: ref('Error') }),
    },
  };
  // Fastify lists a plugin's root with a second slash.
  return { url: url.replace('//', '/').replace('*', ':path'), schema: described };
}

/** Gives `app.swagger()`, an OpenAPI 3.1 document of the routes that are added after this. */
export function describeApi(app) {
  const { version, description } = manifest;
  const openapi = {
    openapi: '3.1.0',
    info: { title: 'Goal Rooms', version, description },
    servers: [{ url: app.settings.publicUrl ?? '/' }],
    security: [{ session: [] }],
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: SHAPES,
    },
  };
  return app.register(swagger, { openapi, transform, stripBasePath: false });
}
