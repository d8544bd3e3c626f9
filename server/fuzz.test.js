// Built from the route table and each route's own schema, so a new route is covered by itself.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { awkwardText, nestedLists, piledMarks } from '../core/testing/awkwardInput.js';
import { furnishedRoom } from './testing/furnishedRoom.js';
import { serverForTests } from './testing/serverForTests.js';
import { idFor, NEW_ID, validValue } from './testing/validValues.js';

const LARGEST_ERROR = 4096;
const WRONG_VALUES = [
  ...[undefined, null, true, -1, 1e308, '', [null], nestedLists(12), { toString: 1, length: 1e9 }],
  ...['\u0000', '\ud83d', 'constructor', 'x'.repeat(4500), piledMarks(6000)],
];
const RAW_BODIES = [
  ...['', 'null', '7', '"text"', '[]', '{', '{"__proto__":{"a":1}}', '\ufeff{}'],
  '['.repeat(50_000) + ']'.repeat(50_000),
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  JSON.stringify({ [piledMarks(6000)]: 1 }),
];
const RAW_PARTS = [
  '%',
  '%00',
  '%E0%A4%A',
  '%ED%A0%BD',
  '..%2F..%2F',
  'constructor',
  'x'.repeat(6000),
];
const HEADERS = [
  'idempotency-key',
  'if-none-match',
  'accept',
  'accept-encoding',
  'range',
  'prefer',
];
const HEADER_VALUES = ['\u00ff;q=,"*', 'bytes=9-1', 'x'.repeat(6000)];
const CONTENT_TYPES = ['text/plain', 'multipart/form-data; boundary=x', `a/${'x'.repeat(6000)}`];

const server = await serverForTests();
const routes = server.app.routeTable.filter(({ method }) => method !== 'HEAD');

// Each place gets other texts, and the same ones on every run.
function textsFor(label) {
  const seed = [...label].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) | 0, 0);
  return fc.sample(awkwardText(), { seed, numRuns: 3 });
}

const withAwkwardText = (value, label) =>
  textsFor(label).map((text) => (typeof value === 'string' ? value + text : text));

/** Copies of a value, each with the whole or one part of it made wrong. */
function* spoiled(value, label) {
  yield* WRONG_VALUES;
  yield* withAwkwardText(value, label);
  if (Array.isArray(value)) {
    yield Array(300).fill({});
    yield [...value, ...value];
    for (const item of spoiled(value[0], `${label}[0]`)) yield [item];
  } else if (value?.constructor === Object) {
    for (const [name, field] of Object.entries(value)) {
      for (const wrong of spoiled(field, `${label}.${name}`)) yield { ...value, [name]: wrong };
    }
  }
}

const inAddress = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed().slice(0, 1500),
  );
const queryOf = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${inAddress(value)}`)
    .join('&');

function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Requests as { path, query, body, headers }: each differs from a valid one in one place. */
function* attemptsAt({ method, url, schema = {} }, place) {
  const label = `${method} ${url}`;
  const valid = (part) => (part ? validValue(part, place, server) : {});
  const segments = url.split('/');
  const isOpen = (segment) => /^[:*]/.test(segment);
  const parts = segments.map((segment, at) => {
    if (segment === ':code') return place.room.inviteCode;
    return isOpen(segment) ? (idFor(segments[at - 1], place) ?? randomUUID()) : segment;
  });
  const fields = valid(schema.body);
  const values = valid(schema.querystring);
  const body = method === 'GET' ? undefined : JSON.stringify(fields);
  const good = { path: parts.join('/'), query: queryOf(values), body };

  for (const at of segments.keys()) {
    if (!isOpen(segments[at])) continue;
    for (const part of [...RAW_PARTS, ...textsFor(label).map(inAddress)]) {
      yield { ...good, path: parts.with(at, part).join('/') };
    }
  }
  for (const [name, value] of Object.entries(values)) {
    yield { ...good, query: `${good.query}&${good.query}` };
    for (const wrong of spoiled(value, label + name)) {
      yield { ...good, query: queryOf({ ...values, [name]: wrong }) };
    }
  }
  if (body) {
    for (const raw of RAW_BODIES) yield { ...good, body: raw };
    for (const type of CONTENT_TYPES) yield { ...good, headers: { 'content-type': type } };
  }
  for (const wrong of schema.body ? spoiled(fields, label) : []) {
    yield { ...good, body: JSON.stringify(wrong) };
  }
  // All fields together can conflict, so each is also sent with only those that are required.
  const needed = Object.entries(fields).filter(
    ([name]) => schema.body.fields[name]?.spec.optional === false,
  );
  for (const [name, value] of Object.entries(fields)) {
    for (const awkward of withAwkwardText(value, label + name)) {
      yield { ...good, body: JSON.stringify({ ...Object.fromEntries(needed), [name]: awkward }) };
    }
  }
  for (const name of Object.keys(schema.form?.properties ?? {})) {
    for (const text of [...textsFor(label + name), piledMarks(6000)]) {
      yield { ...good, body: formOf({ file: new Blob([text]), [name]: text }) };
      yield { ...good, body: formOf({ [name]: new File([text], text) }) };
    }
  }
  for (const value of HEADER_VALUES) {
    for (const name of HEADERS) yield { ...good, headers: { [name]: value } };
  }
}

async function send(method, { path, query, body, headers }, { token }) {
  const isText = typeof body === 'string';
  const response = await fetch(`${server.url}${path}?${query}`, {
    method,
    body: isText ? body.replaceAll(NEW_ID, () => randomUUID()) : body,
    headers: {
      authorization: `Bearer ${token}`,
      ...(isText && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const isStream = response.headers.get('content-type')?.includes('event-stream');
  const text = isStream ? await response.body.cancel() : await response.text();
  return { status: response.status, text };
}

let intactPlace;

for (const route of routes) {
  test(`${route.method} ${route.url} answers bad input briefly and without a fault`, async () => {
    const place = intactPlace ?? (await furnishedRoom(server, 'Title'));
    intactPlace = undefined;
    // A nudge is answered by the one who got it.
    const caller = route.url.startsWith('/nudges') ? place.mate : place.owner;
    const attempts = [...attemptsAt(route, place)];

    for (const attempt of attempts) {
      const { status, text } = await send(route.method, attempt, caller);
      if (status < 400) continue;
      const report = `${JSON.stringify(attempt).slice(0, 600)} gave ${status} ${text.slice(0, 200)}`;
      assert.notEqual(status, 500, report);
      assert.ok(Buffer.byteLength(text) <= LARGEST_ERROR, report);
    }

    const isIntact =
      route.method !== 'DELETE' && (await place.owner.request('GET', place.path)).status === 200;
    if (isIntact) intactPlace = place;
  });
}

test('each body and query starts from values that its schema accepts', async () => {
  const place = await furnishedRoom(server, 'Title');
  const refused = routes.filter(({ schema }) =>
    [schema?.body, schema?.querystring].some(
      (part) => part && !part.isValidSync(validValue(part, place, server)),
    ),
  );
  assert.deepEqual(
    refused.map(({ url }) => url),
    [],
    'Add a candidate to testing/validValues.js.',
  );
});
