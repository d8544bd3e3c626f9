import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { selectFeed } from '../app/src/store/feedSlice.js';
import { queueImage } from '../app/src/store/mediaUploads.js';
import { selectRefusedWrites } from '../app/src/store/outbox/outboxSlice.js';
import { queueUndoable } from '../app/src/store/outbox/undoActions.js';
import { selectRoomState } from '../app/src/store/roomSelectors.js';
import { roomOpened } from '../app/src/store/roomsSlice.js';
import { startDevice } from '../app/src/store/testing/testDevice.js';
import { addDays } from '../core/dates.js';
import { seededRandom } from '../core/testing/seededRandom.js';
import { Refusal } from '../core/refusal.js';
import { COLLECTIONS } from '../core/roomState.js';
import { deviceTimeZone } from '../core/timeZones.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { statusOfImage } from '../server/areas/media/testImages.js';
import { startFaultyProxy } from './faultyProxy.js';
import { memoryFiles } from './memoryFiles.js';
import { randomEdit } from './randomEdit.js';
import { isSettled, restoreFrom, takeBackup } from './team.js';

const STEPS = { beforeBackup: 25, afterBackup: 25, afterRestore: 15 };
const FAULTS = [
  { dropRequest: true },
  { dropReply: true },
  { repeat: true },
  { delayMs: 25 },
  { status: 503 },
];

function saveNow(device) {
  device.setVisible(false);
  device.setVisible(true);
}

async function play({ server, network, devices, random, newWord }, steps) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const writes = [];
  // The latest that a device could undo. Teammates may have changed the same records since.
  const undos = new Map();
  function save(device, type, target) {
    try {
      const { write, undo } = device.dispatch(queueUndoable(type, target));
      writes.push({ ...write, device });
      if (undo) undos.set(device, type === 'room.undo' ? null : undo);
    } catch (error) {
      // Refused on the spot, as a form would show it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  async function addPhoto(device, { todos, routines }) {
    const upload = await device.dispatch(queueImage('photo.jpg'));
    writes.push({ ...upload, device });
    const { id, startDate } = pick([...todos, ...routines]);
    if (startDate)
      save(device, 'routine.setDay', { id, body: { date: startDate, photoKey: upload.id } });
    else save(device, 'todo.update', { id, body: { addPhotoKeys: [upload.id] } });
  }

  for (let step = 0; step < steps; step += 1) {
    const device = pick(devices);
    const state = device.select(selectRoomState);
    const roll = random();
    if (roll < 0.01) await server.stop().then(server.start);
    else if (roll < 0.05) network.dropConnections();
    else if (roll < 0.08) saveNow(device);
    // Until it is next woken, it has no stream for the room and misses changes.
    else if (roll < 0.13) device.setVisible(false);
    else if (roll < 0.19) await device.restart();
    else if (roll < 0.26 && state.todos.length > 0) await addPhoto(device, state);
    else if (roll < 0.5 && undos.get(device))
      save(device, 'room.undo', { body: undos.get(device) });
    else save(device, ...randomEdit(state, { pick, word: newWord(), site: server.url }));
    await sleep(random() * 6);
  }
  return writes;
}

async function assertDevicesEqualServer(devices, person, path) {
  const snapshot = await person.get(`${path}/snapshot`);
  const newest = await person.get(`${path}/activity`);
  for (const device of devices) {
    await device.waitFor(
      (state) => selectRoomState(state).room.revision === snapshot.room.revision,
    );
    await device.waitFor((state) => selectFeed(state)?.items[0].id === newest[0].id);
    assert.deepEqual(device.select(selectRoomState), snapshot);
    assert.deepEqual(device.select(selectFeed).items.slice(0, newest.length), newest);
    assert.deepEqual(device.errors, []);
  }
  return snapshot;
}

async function assertPhotosArrived(devices, person, { todos, routineNotes }) {
  for (const key of [...todos, ...routineNotes].flatMap(
    (each) => each.photoKeys ?? each.photoKey ?? [],
  )) {
    assert.equal(await statusOfImage(person, key), 200);
  }
  devices.forEach(saveNow);
  await waitUntil(() => devices.every(({ services }) => services.queuedFiles.keys.size === 0));
}

/**
 * The server changes a room by itself when it gives up on a link's page. This notes each time, in
 * a table that a restore passes over because of its name.
 */
async function noteLinkWork({ app }) {
  await sql`create table if not exists "kysely_linkWork" ("roomId" text)`.execute(app.database.db);
  await sql`
    create trigger if not exists "noteLinkWork" after update of "aiState" on resources
    when new."aiState" = 'failed' begin insert into "kysely_linkWork" values (new."roomId"); end
  `.execute(app.database.db);
}

async function assertAppliedOnceOrVisible(server, writes, before, after) {
  const keys = writes.map(({ key }) => key);
  const { db } = server.app.database;
  const query = db.selectFrom('idempotencyKeys').select('key');
  const applied = new Set((await query.where('key', 'in', keys).execute()).map(({ key }) => key));
  const linkWork = await db
    .selectFrom('kysely_linkWork')
    .selectAll()
    .where('roomId', '=', before.id)
    .execute();
  const inRoom = writes.filter(({ key, type }) => applied.has(key) && type !== 'media.upload');
  // Each application raises the revision by one, so a second one would show here.
  assert.equal(after.room.revision - before.revision, inRoom.length + linkWork.length);

  const remaining = new Set(COLLECTIONS.flatMap((name) => after[name]).map(({ id }) => id));
  let refused = 0;
  for (const { key, type, id, device } of writes) {
    const isShown = device.select(selectRefusedWrites).some((write) => write.key === key);
    const wasDeletedFirst = type.includes('.remove') && !remaining.has(id);
    assert.ok(applied.has(key) ? !isShown : isShown || wasDeletedFirst, `${type} ${key}`);
    refused += isShown;
  }
  const countOf = (wanted) => inRoom.filter(({ type }) => type === wanted).length;
  return {
    applied: applied.size,
    refused,
    undos: countOf('room.undo'),
    replans: countOf('room.replan'),
  };
}

/**
 * Three members edit one room over a bad network, and go on after a backup is restored.
 * The seed picks edits and faults, not timing.
 */
export async function simulate(server, seed) {
  const { room, path, people } = await server.team('Ana', 'Ben', 'Cho');
  // Or each device would send it by itself, as a write that is not counted here.
  for (const person of people)
    await person.post(`${path}/me/time-zone`, { timeZone: deviceTimeZone() });
  // Under way already, so that work can be overdue.
  const before = await people[0].patch(path, { startDate: addDays(room.startDate, -10) });
  await noteLinkWork(server);
  const network = await startFaultyProxy(server.url);
  const devices = await Promise.all(
    people.map((person) => startDevice(network.url, person, { queuedFiles: memoryFiles() })),
  );
  try {
    for (const device of devices) {
      device.dispatch(roomOpened(room.id));
      await device.waitFor(selectFeed);
      saveNow(device);
    }
    const faultRoll = seededRandom(-seed);
    let isBad = true;
    let catchUps = 0;
    network.faultFor = ({ url }) => {
      catchUps += url.includes('/changes');
      return isBad && FAULTS[Math.floor(faultRoll() * FAULTS.length * 3)];
    };
    async function settle() {
      isBad = false;
      devices.forEach((device) => device.setVisible(true));
      for (const device of devices) await device.waitFor(isSettled);
      const links = () => people[0].get(`${path}/resources`);
      await waitUntil(async () => (await links()).every(({ aiState }) => aiState !== 'pending'));
      return assertDevicesEqualServer(devices, people[0], path);
    }

    // Never the same twice: taking the name that one has already is a write that changes no room.
    let words = 0;
    const newWord = () => `Step ${(words += 1)}`;
    const stage = { server, network, devices, random: seededRandom(seed), newWord };
    const writes = await play(stage, STEPS.beforeBackup);
    const backup = await takeBackup(server);
    writes.push(...(await play(stage, STEPS.afterBackup)));
    const after = await settle();
    await assertPhotosArrived(devices, people[0], after);
    const counts = await assertAppliedOnceOrVisible(server, writes, before, after);

    isBad = true;
    await restoreFrom(server, backup);
    await play(stage, STEPS.afterRestore);
    await settle();
    return { ...counts, catchUps };
  } finally {
    devices.forEach((device) => device.stop());
    network.close();
  }
}
