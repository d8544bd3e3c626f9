import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPicture } from '../media/testImages.js';
import { serverForTests } from '../../testing/serverForTests.js';

const server = await serverForTests();
const { paths, components } = await server.guest.get('/openapi.json');
const routes = server.app.routeTable.filter(({ method }) => method !== 'HEAD');

function assertFits(value, described, place) {
  const schema = components.schemas[described.$ref?.split('/').at(-1)] ?? described;
  const kind = Number.isInteger(value) ? 'integer' : typeof value;
  const type = value === null ? 'null' : Array.isArray(value) ? 'array' : kind;
  assert.ok([schema.type].flat().includes(type), `${place} is ${type}, not ${schema.type}`);
  if (type === 'array') value.forEach((item) => assertFits(item, schema.items, `${place}[]`));
  for (const [name, field] of type === 'object' ? Object.entries(value) : []) {
    assert.ok(schema.properties[name], `${place}.${name} is not described`);
    assertFits(field, schema.properties[name], `${place}.${name}`);
  }
}

test('every route is described, with its parameters, its body and who may call it', () => {
  for (const { method, url, config, schema } of routes) {
    const path = url.replace(/:(\w+)/g, '{$1}').replace('*', '{path}');
    const operation = paths[path][method.toLowerCase()];
    const inPath = (operation.parameters ?? []).filter((parameter) => parameter.in === 'path');
    assert.deepEqual(
      inPath.map(({ name }) => `{${name}}`),
      path.match(/{\w+}/g) ?? [],
    );
    assert.deepEqual(operation.security, config?.public ? [] : undefined);
    assert.ok(operation.summary, `${method} ${url} needs a summary in its schema`);
    if (!schema?.body) continue;
    const { properties } = operation.requestBody.content['application/json'].schema;
    assert.deepEqual(Object.keys(properties), Object.keys(schema.body.fields));
  }
});

test("a body's description carries the rules that check it", () => {
  const bodyOf = ({ requestBody }) => requestBody.content['application/json'].schema;
  const { required, properties } = bodyOf(paths['/rooms/{roomId}/todos'].post);
  assert.deepEqual(required, ['title']);
  assert.equal(properties.title.description, 'Up to 100 characters.');
  assert.deepEqual(properties.dueDate.type, ['string', 'null']);
  assert.equal(properties.photoKeys.maxItems, 4);
  assert.deepEqual(properties.source.enum, ['manual', 'ai']);
  assert.deepEqual(bodyOf(paths['/todos/{id}'].patch).required, []);
});

test('a conditional read is described as one', () => {
  const { parameters, responses } = paths['/rooms/{roomId}/snapshot'].get;
  assert.ok(parameters.some(({ name }) => name === 'If-None-Match'));
  assert.deepEqual(Object.keys(responses), ['200', '304', 'default']);
});

test('real answers have the described status and fields', async () => {
  const { room, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  async function call(method, path, body, id, person = ana) {
    const address = path.replace('{roomId}', room.id).replace(/{\w+}/, id);
    const answer = await person.request(method, address.replace(/changes$/, '$&?since=0'), body);
    const described = paths[path][method.toLowerCase()].responses[answer.status];
    assert.ok(described, `${method} ${path} gave ${answer.status}`);
    const schema = described.content?.['application/json']?.schema;
    if (schema) assertFits(answer.body, schema, path);
    return answer.body;
  }
  const add = (path, body) => call('POST', `/rooms/{roomId}/${path}`, body);

  const todo = await add('todos', { title: 'Read', photoKeys: [await uploadPicture(ana)] });
  await call('PATCH', '/todos/{id}', { status: 'done' }, todo.id);
  await add('todos/batch', { todos: [{ title: 'Write' }] });
  await add('todos/assign', { assignments: [{ id: todo.id, from: ana.id, to: null }] });
  await add('events', { title: 'Meet', date: '2027-04-09', allDay: true });
  const routine = await add('routines', { title: 'Words', timesPerWeek: 3 });
  await call(
    'POST',
    '/routines/{id}/days',
    { date: routine.startDate, state: 'done', note: 'Easy' },
    routine.id,
  );
  const folder = await add('folders', { name: 'Papers' });
  await add('resources', { folderId: folder.id, url: `${server.url}/health` });
  const nudge = await add('nudges', { toId: ben.id });
  await call('POST', '/nudges/{id}/reply', { reply: 'on_it', by: room.endDate }, nudge.id, ben);
  await add('nudges/batch', { toIds: [ben.id] });
  await call('POST', '/rooms/{roomId}/cheers', { todoId: todo.id }, undefined, ben);
  await call('POST', '/me/mutes', { userId: ben.id, muted: false });
  await call('POST', '/nudges/{id}/dismiss', undefined, nudge.id, ben);
  await call('PATCH', '/rooms/{roomId}/me', { awayUntil: null });
  await call('POST', '/inquiries', { message: 'Hello', appVersion: '1' });
  await call('GET', '/invites/{code}', undefined, room.inviteCode);
  for (const [path, { get }] of Object.entries(paths)) {
    const isPlain =
      /^\/(rooms|me$|me\/(nudges|cheers|mutes)|health|ai)/.test(path) && !path.endsWith('/feed');
    if (get && isPlain) await call('GET', path);
  }
  await call('DELETE', '/todos/{id}', undefined, todo.id);
  await add('leave');
});
