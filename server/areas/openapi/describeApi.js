import manifest from '../../platform/manifest.js';
import { answerIfUnchanged } from '../rooms/revalidation.js';
import { fromYup } from './fromYup.js';
import { NOTES } from './notes.js';
import { id, ref, SHAPES, text } from './shapes.js';

const IDEMPOTENCY_KEY = { name: 'Idempotency-Key', in: 'header', schema: text };
const IF_NONE_MATCH = { name: 'If-None-Match', in: 'header', schema: text };
// These change nothing that a repeat could double, or are not repeated.
const WITHOUT_KEY = /^\/(auth|ai|links)\//;

const json = (schema) => ({ 'application/json': { schema } });

const isConditional = (route) => route.preHandler === answerIfUnchanged;

function parametersOf(route, path) {
  const { method, url, schema } = route;
  const inPath = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: /id$|^key$/i.test(name) ? id : text,
  }));
  const query = schema?.querystring ? fromYup(schema.querystring) : { properties: {} };
  const inQuery = Object.entries(query.properties).map(([name, field]) => ({
    name,
    in: 'query',
    required: query.required.includes(name),
    schema: field,
  }));
  const takesKey = method !== 'GET' && !WITHOUT_KEY.test(url);
  const inHeaders = [takesKey && IDEMPOTENCY_KEY, isConditional(route) && IF_NONE_MATCH];
  return [...inPath, ...inQuery, ...inHeaders.filter(Boolean)];
}

function requestBodyOf({ schema }, { form }) {
  if (form) return { required: true, content: { 'multipart/form-data': { schema: form } } };
  return schema?.body && { required: true, content: json(fromYup(schema.body)) };
}

function responsesOf(route, { status = 200, answer, type = answer ? undefined : '*/*' }) {
  const content = { ...(answer && json(answer)), ...(type && { [type]: {} }) };
  return {
    [status]: { description: 'Success', ...(status !== 204 && { content }) },
    ...(isConditional(route) && { 304: { description: 'The room has not changed' } }),
    default: { description: 'Refused or failed', content: json(ref('Error')) },
  };
}

function operationOf(route, path) {
  const note = NOTES[`${route.method} ${route.url}`] ?? {};
  return {
    summary: note.summary,
    security: route.config?.public ? [] : undefined,
    parameters: parametersOf(route, path),
    requestBody: requestBodyOf(route, note),
    responses: responsesOf(route, note),
  };
}

/** An OpenAPI 3.1 document for the routes that the server has. */
export function describeApi({ routeTable, settings }) {
  const paths = {};
  for (const route of routeTable.filter(({ method }) => method !== 'HEAD')) {
    const path = route.url.replace(/:(\w+)/g, '{$1}').replace('*', '{path}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route, path) };
  }
  const { version, description } = manifest;
  return {
    openapi: '3.1.0',
    info: { title: 'Goal Rooms', version, description },
    servers: [{ url: settings.publicUrl ?? '/' }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: SHAPES,
    },
  };
}
