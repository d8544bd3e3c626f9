import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { inboxOf, startTeam } from '../../../../server/areas/nudges/testTeam.js';
import { createRoom, PASSWORD } from '../../../../server/testing/people.js';
import { startTestServer } from '../../../../server/testing/startTestServer.js';
import { deliverInbox } from '../../notifications/deliverPushes.js';
import { createLocalPushGateway } from '../../notifications/localPushGateway.js';
import { selectPendingWrites, selectRefusedWrites } from '../outbox/outboxSlice.js';
import { selectRecord, selectRoomsLoaded } from '../roomSelectors.js';
import { roomOpened } from '../roomsSlice.js';
import { signOut } from '../sessionActions.js';
import { startDevice } from '../testing/testDevice.js';
import { sendNudge } from './nudgeActions.js';
import { selectCheerState, selectUnseenCheers } from './cheerSelectors.js';
import {
  selectIsNudgeWaiting,
  selectMutedIds,
  selectPromiseOffer,
  selectPromisesAbout,
  selectSentNudges,
  selectWaitingNudges,
} from './nudgeSelectors.js';
import { selectIsOutdated, selectTrayNews } from './traySelectors.js';

const server = await startTestServer();
after(() => server.close());

async function eventually(check) {
  for (let tries = 0; !(await check()); tries += 1) {
    assert.ok(tries < 1000, `Never true: ${check}`);
    await sleep(10);
  }
}
const isInboxEmpty = (person) => async () => (await inboxOf(person)).length === 0;

/** A device in the room, with `shown` listing the pushes that reached its screen. */
async function openRoom(t, person, room) {
  const pushGateway = createLocalPushGateway();
  const shown = [];
  pushGateway.onReceive((push) => void shown.push(push));
  const device = await startDevice(server.url, person, { pushGateway });
  t.after(() => device.stop());
  await device.waitFor(selectRoomsLoaded);
  device.dispatch(roomOpened(room.id));
  await eventually(() => pushGateway.registrations.length > 0);
  return Object.assign(device, { shown });
}

test('a push arrives in any room, marks its own room, and is acknowledged', async (t) => {
  const { ben, room, addTodo, nudge } = await startTeam(server);
  const device = await openRoom(t, ben, await createRoom([ben]));
  await nudge({ todoId: (await addTodo('Slides')).id });
  await device.waitFor((state) => selectIsNudgeWaiting(state, room.id));
  await eventually(isInboxEmpty(ben));
  assert.equal(device.select(selectIsNudgeWaiting), true);
  assert.deepEqual(device.select(selectWaitingNudges), []);
  assert.equal(device.shown.length, 1);
  assert.deepEqual((await ben.get('/me')).pushTokens, device.services.pushGateway.registrations);
});

test('a nudge to someone offline survives a server restart and shows once', async (t) => {
  const { ben, room, nudge } = await startTeam(server);
  const device = await openRoom(t, ben, room);
  device.stop();
  await nudge({ message: 'Hello?' });
  await server.stop();
  await server.start();
  await device.restart();
  await eventually(isInboxEmpty(ben));
  await device.restart();
  await deliverInbox(device.services);
  assert.deepEqual(
    device.shown.map(({ message }) => message),
    ['Hello?'],
  );
});

test('a lost acknowledgement, a restart and a race still show a push once', async (t) => {
  const { ben, nudge } = await startTeam(server);
  const device = await startDevice(server.url, ben);
  t.after(() => device.stop());
  await nudge();
  const show = t.mock.fn(() => true);
  const start = (api) => ({
    api,
    pushGateway: createLocalPushGateway({ storage: device.backend }),
  });

  const first = start({ get: ben.get, post: () => Promise.reject(new Error('Lost')) });
  await Promise.allSettled([deliverInbox(first, { show }), deliverInbox(first, { show })]);
  assert.equal((await inboxOf(ben)).length, 1);
  await deliverInbox(start(ben), { show });
  assert.equal(show.mock.callCount(), 1);
  assert.deepEqual(await inboxOf(ben), []);
});

test('a push that could not be shown stays in the inbox', async () => {
  const { ben, nudge } = await startTeam(server);
  await nudge();
  const services = { api: ben, pushGateway: createLocalPushGateway() };
  await deliverInbox(services);
  services.pushGateway.onReceive(() => false);
  await deliverInbox(services);
  assert.equal((await inboxOf(ben)).length, 1);
});

test('a push that came before anything could show it is shown once something can', async (t) => {
  const { ben, nudge } = await startTeam(server);
  await nudge();
  const device = await startDevice(server.url, ben);
  t.after(() => device.stop());
  await device.waitFor(selectIsNudgeWaiting);
  const handler = t.mock.fn();
  device.services.pushGateway.onReceive(handler);
  await eventually(isInboxEmpty(ben));
  assert.equal(handler.mock.callCount(), 1);
});

test('a push that has already arrived is not shown after a sign-out', async (t) => {
  const { ben, room, nudge } = await startTeam(server);
  const device = await openRoom(t, ben, room);
  const { pushGateway } = device.services;
  const emit = t.mock.method(pushGateway, 'emit');
  pushGateway.inTurn(async () => {
    await eventually(() => emit.mock.callCount() > 0);
    await device.dispatch(signOut());
  });
  await nudge();
  await eventually(() => emit.mock.callCount() > 0);
  assert.equal(await emit.mock.calls[0].result, false);
  assert.deepEqual(device.shown, []);
});

test('offline, a nudge is refused, while a reply waits and then reaches the sender', async (t) => {
  const { ana, ben, cy, room, nudge } = await startTeam(server);
  const [sender, recipient] = [await openRoom(t, ana, room), await openRoom(t, ben, room)];
  const { id } = await nudge();
  await recipient.waitFor((state) => selectWaitingNudges(state).length);
  await server.stop();

  await assert.rejects(sender.dispatch(sendNudge({ toId: cy.id })), { code: 'offline' });
  assert.deepEqual(sender.select(selectPendingWrites), []);
  recipient.save('nudge.reply', { id, body: { reply: 'on_it' } });
  assert.deepEqual(recipient.select(selectWaitingNudges), []);

  await server.start();
  await sender.waitFor((state) => selectSentNudges(state)[0]?.reply === 'on_it');
  assert.deepEqual(await inboxOf(cy), []);
});

test('with nudges off the card still comes, silently, and clears with its to-do', async (t) => {
  const { ben, room, addTodo, nudge } = await startTeam(server);
  await ben.patch('/me', { notifyPrefs: { nudge: false } });
  const device = await openRoom(t, ben, room);
  const todo = await addTodo('Slides');
  await nudge({ todoId: todo.id });
  await device.waitFor((state) => selectWaitingNudges(state).length);
  device.save('todo.update', { id: todo.id, body: { status: 'done' } });
  assert.deepEqual(device.select(selectWaitingNudges), []);
  assert.deepEqual(device.shown, []);
});

const hasSentAll = (state) => selectPendingWrites(state).length === 0;

test('both of a user’s devices are told, and an answer or a mute on one shows on the other', async (t) => {
  const { ana, ben, room, nudge } = await startTeam(server);
  const session = await server.guest.post('/auth/email', { email: ben.email, password: PASSWORD });
  const [laptop, phone] = [
    await openRoom(t, ben, room),
    await openRoom(t, { ...ben, ...session }, room),
  ];
  phone.stop();
  const { id } = await nudge();
  await eventually(isInboxEmpty(ben));
  await phone.restart();
  await eventually(() => phone.shown.length > 0);
  await phone.waitFor((state) => selectIsNudgeWaiting(state, room.id));
  const isOutdated = (state) => selectIsOutdated(state, phone.shown[0]);
  assert.deepEqual([laptop.shown.length, phone.select(isOutdated)], [1, false]);

  laptop.save('nudge.reply', { id, body: { reply: 'on_it' } });
  await phone.waitFor(isOutdated);
  laptop.save('mute.set', { body: { userId: ana.id, muted: true } });
  await phone.waitFor((state) => selectMutedIds(state).includes(ana.id));
});

test('a raised reply is taken back once its person is back, or can manage', async (t) => {
  const { ana, ben, cy, room, path, addTodo, nudge } = await startTeam(server);
  const todo = await addTodo('Slides');
  const device = await openRoom(t, ana, room);
  async function follow(answer, takeBack) {
    const count = device.shown.length;
    await answer();
    await eventually(() => device.shown.length > count);
    const push = device.shown.at(-1);
    await device.waitFor((state) => state.rooms.byId[room.id].room.revision >= push.revision);
    assert.equal(
      device.select((state) => selectIsOutdated(state, push)),
      false,
    );
    const news = device.select(selectTrayNews);
    await takeBack();
    await device.waitFor((state) => selectIsOutdated(state, push));
    assert.notEqual(device.select(selectTrayNews), news);
  }
  const [first, second] = [await nudge(), await nudge({}, cy)];
  const answer =
    ({ id }, body) =>
    () =>
      ben.post(`/nudges/${id}/reply`, body);
  const manage = () => ben.patch(`/todos/${todo.id}`, { needsHelp: false });
  await follow(answer(first, { reply: 'away', until: '2099-01-01' }), () =>
    ben.patch(`${path}/me`, { awayUntil: null }),
  );
  await follow(answer(first, { reply: 'need_help' }), manage);
  await follow(answer(second, { reply: 'need_help' }), manage);
});

test('a promise, a cheer and a mute show at once offline, and then arrive', async (t) => {
  const { ana, ben, cy, room, path, addTodo, nudge } = await startTeam(server);
  const todo = await addTodo('Slides');
  const [kept, undone] = await Promise.all(
    ['Map', 'Poster'].map((title) => cy.post(`${path}/todos`, { title })),
  );
  for (const { id } of [kept, undone]) await cy.patch(`/todos/${id}`, { status: 'done' });
  const { id } = await nudge({ todoId: todo.id });
  const device = await openRoom(t, ben, room);
  await device.waitFor(
    (state) => selectWaitingNudges(state).length && selectRecord(state, 'todos', undone.id),
  );
  await cy.patch(`/todos/${undone.id}`, { status: 'open' });
  await server.stop();

  device.save('nudge.reply', { id, body: { reply: 'on_it' } });
  assert.equal(device.select(selectPromiseOffer).todo.id, todo.id);
  device.save('nudge.reply', { id, body: { reply: 'on_it', by: '2099-01-01', todoId: todo.id } });
  for (const each of [kept, undone]) device.save('cheer.give', { body: { todoId: each.id } });
  device.save('mute.set', { body: { userId: ana.id, muted: true } });
  const shown = (state) => [
    selectPromiseOffer(state),
    selectPromisesAbout(state, todo.id)[0]?.by,
    selectCheerState(state, { todoId: kept.id }),
    selectMutedIds(state),
  ];
  const expected = [null, '2099-01-01', 'given', [ana.id]];
  assert.deepEqual(device.select(shown), expected);

  await server.start();
  await device.waitFor(hasSentAll);
  assert.deepEqual([device.select(shown), device.select(selectRefusedWrites)], [expected, []]);
  assert.equal((await ana.get('/me/nudges'))[0].by, '2099-01-01');
  const cys = await openRoom(t, cy, room);
  await cys.waitFor((state) => selectUnseenCheers(state).length === 1);
});
