import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_ROOM } from '../../../core/roomState.js';
import { needsSnapshot, roomChanged, roomGone, roomLoaded, roomsReducer } from './roomsSlice.js';
import { signedIn } from './sessionEvents.js';

const FIRST = { ...NO_ROOM, room: { id: 'r', revision: 1 } };

const changeTo = (revision) => ({
  roomId: 'r',
  revision,
  room: { id: 'r', revision },
  put: { todos: [{ id: `todo ${revision % 7}`, title: `Version ${revision}` }] },
  remove: { todos: [`todo ${(revision + 3) % 7}`] },
});

function roomsAt(revision) {
  let rooms = roomsReducer(undefined, roomLoaded(FIRST));
  for (let next = 2; next <= revision; next += 1) {
    rooms = roomsReducer(rooms, roomChanged(changeTo(next)));
  }
  return rooms;
}

function restore({ snapshot, changes }) {
  const cache = JSON.parse(JSON.stringify({ 'room/r': snapshot, 'changes/r': changes }));
  return roomsReducer(undefined, { type: signedIn.type, payload: { cache } }).byId.r;
}

test('a small change leaves the snapshot alone, and many replace it', () => {
  assert.equal(roomsAt(10).journals.r.snapshot.room, FIRST.room);
  assert.ok(roomsAt(500).journals.r.changes.length < 100);
});

test('a room comes back from its journal as it was', () => {
  for (const rooms of [1, 2, 11, 12, 13, 500].map(roomsAt)) {
    assert.deepEqual(restore(rooms.journals.r), rooms.byId.r);
  }
});

test('a snapshot and changes saved at different moments still give a true revision', () => {
  const { changes } = roomsAt(10).journals.r;
  assert.deepEqual(restore({ snapshot: roomsAt(5).byId.r, changes }), roomsAt(10).byId.r);
  assert.deepEqual(restore({ snapshot: roomsAt(20).byId.r, changes }), roomsAt(20).byId.r);
  assert.deepEqual(restore({ snapshot: FIRST, changes: changes.slice(2) }), FIRST);
  assert.equal(restore({ changes }), undefined);
});

test('a room that another version stored needs its snapshot, however many changes follow', () => {
  const { events: _events, ...snapshot } = { ...FIRST, collections: 'people,todos' };
  let rooms = roomsReducer(undefined, signedIn({ cache: { 'room/r': snapshot } }));
  assert.deepEqual(rooms.byId.r, FIRST);
  for (let next = 2; next <= 50; next += 1)
    rooms = roomsReducer(rooms, roomChanged(changeTo(next)));
  assert.equal(needsSnapshot(rooms, 'r'), true);
  assert.equal(needsSnapshot(roomsReducer(rooms, roomLoaded(rooms.byId.r)), 'r'), false);
  assert.equal(needsSnapshot(roomsAt(50), 'r'), false);
});

test('unknown collections are passed over, and unknown fields are kept', () => {
  const put = { polls: [{ id: 'poll' }], todos: [{ id: 'todo', colour: 'teal' }] };
  const rooms = [
    roomLoaded({ room: FIRST.room, polls: [] }),
    roomChanged({ ...changeTo(2), put, remove: { polls: ['other'] } }),
  ].reduce(roomsReducer, undefined);
  assert.deepEqual(rooms.byId.r, { ...NO_ROOM, room: changeTo(2).room, todos: put.todos });
});

test('a room that is gone leaves no journal', () => {
  assert.deepEqual(roomsReducer(roomsAt(10), roomGone('r')).journals, {});
});
