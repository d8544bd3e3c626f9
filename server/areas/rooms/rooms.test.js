import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../../testing/people.js';
import { serverForTests } from '../../testing/serverForTests.js';

const server = await serverForTests();
const join = (person, code) => person.request('POST', '/rooms/join', { code });

test('a room starts with its plan, a default category, a folder and one feed entry for the plan', async () => {
  const ana = await server.signUp('Ana');
  const todos = [
    { title: 'Find sources', category: 'Research', source: 'ai' },
    { title: 'Read them', category: ' research ', source: 'ai' },
    { title: 'Book a room' },
  ];
  const room = await createRoom([ana], { todos });
  const state = await ana.get(`/rooms/${room.id}/snapshot`);
  assert.match(room.inviteCode, /^[2-9A-HJKMNP-Z]{6}$/);
  assert.deepEqual(
    state.categories.map(({ name }) => name),
    ['Uncategorised', 'Research'],
  );
  assert.deepEqual(
    state.todos.map(({ source }) => source),
    ['ai', 'ai', 'manual'],
  );
  assert.equal(state.folders.length, 1);
  const feed = await ana.get(`/rooms/${room.id}/activity`);
  assert.deepEqual(
    feed.map(({ text }) => text),
    ['added 3 to-dos', 'joined the room'],
  );
});

test('each wrong field is named, and nothing is saved', async () => {
  const ana = await server.signUp('Ana');
  const valid = { name: 'Exam', goal: 'Pass', startDate: '2027-03-01', endDate: '2027-03-01' };
  const wrong = [
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['name', 123],
    ['goal', '가'.repeat(201)],
    ['goal', null],
    ['startDate', '2027-02-30'],
    ['endDate', '2027-02-28'],
    ['id', 'not-an-id'],
    ['todos', 'many'],
  ];
  for (const [field, value] of wrong) {
    const { status, body } = await ana.request('POST', '/rooms', { ...valid, [field]: value });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.deepEqual(await ana.get('/rooms'), []);
});

test('any member edits the room, and one date alone cannot reverse the period', async () => {
  const { room, path, people } = await server.team('Ana', 'Ben');
  const [, ben] = people;
  const edited = await ben.patch(path, { name: 'Renamed', inviteCode: 'AAAAAA', archived: true });
  assert.deepEqual(
    [edited.name, edited.goal, edited.inviteCode, edited.archived],
    ['Renamed', room.goal, room.inviteCode, false],
  );
  const { body } = await ben.request('PATCH', path, { startDate: '2099-01-01' });
  assert.deepEqual(Object.keys(body.fields), ['endDate']);
});

test('a code previews and joins its room, and joining again only opens it', async () => {
  const { room, people } = await server.team('Ana');
  const ben = await server.signUp('Ben');
  const code = room.inviteCode.toLowerCase();
  assert.deepEqual(await ben.get(`/invites/${code}`), {
    name: room.name,
    goal: room.goal,
    memberCount: 1,
  });
  const first = (await join(ben, code)).body;
  assert.deepEqual(first.memberIds, [people[0].id, ben.id]);
  assert.deepEqual((await join(ben, code)).body, first);
});

test('many joining at once never make 21 members', async () => {
  const { room, path, people } = await server.team('Ana');
  const crowd = await Promise.all(Array.from({ length: 30 }, () => server.signUp('Student')));
  const answers = await Promise.all(crowd.map((person) => join(person, room.inviteCode)));
  const refused = answers.filter(({ status }) => status !== 200);
  assert.deepEqual(
    refused.map(({ status, body }) => [status, body.message]),
    Array(11).fill([409, 'Room is full.']),
  );
  assert.equal((await people[0].get(path)).members.length, 20);
  assert.equal((await join(people[0], room.inviteCode)).status, 200);
});

test('a renewed code replaces the old one, and an archived room has none', async () => {
  const { room, path, people } = await server.team('Ana');
  const [ana] = people;
  const ben = await server.signUp('Ben');
  const { inviteCode } = await ana.post(`${path}/invite-code`);
  assert.equal((await ben.get(`/invites/${inviteCode}`)).memberCount, 1);
  await ana.post(`${path}/leave`);
  for (const code of [room.inviteCode, inviteCode]) {
    const { status, body } = await join(ben, code);
    assert.deepEqual([status, body.message], [404, 'Code not found.']);
  }
  assert.equal((await server.app.rooms.find(room.id)).room.archived, true);
});

test('leaving unassigns their to-dos, keeps who did them, and ends their stream', async () => {
  const { path, people } = await server.team('Ana', 'Ben');
  const [ana, ben] = people;
  const done = await ana.post(`${path}/todos`, { title: 'Done', assigneeId: ben.id });
  await ana.post(`${path}/todos`, { title: 'Open', assigneeId: ben.id });
  await ben.patch(`/todos/${done.id}`, { status: 'done' });
  const stream = await ben.stream(`${path}/feed`);
  await ben.post(`${path}/leave`);
  assert.equal(await stream.next('change'), null);
  const todos = await ana.get(`${path}/todos`);
  assert.deepEqual(
    todos.map(({ assigneeId, doneBy }) => [assigneeId, doneBy]),
    [
      [null, ben.id],
      [null, null],
    ],
  );
  assert.deepEqual(await ben.get('/rooms'), []);
});
