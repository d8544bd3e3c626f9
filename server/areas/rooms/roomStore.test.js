import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../testing/serverForTests.js';
import { createRoomStore } from './roomStore.js';

test('readers who arrive together get one copy of a room, and a failed load is not kept', async (t) => {
  const server = await serverForTests();
  const { room } = await server.team('Ana');
  const { database } = server.app;
  const rooms = createRoomStore(database);
  const loads = t.mock.method(database, 'snapshot').mock;
  loads.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')));
  await assert.rejects(rooms.find(room.id), /Connection lost/);

  const states = await Promise.all(Array.from({ length: 8 }, () => rooms.find(room.id)));
  assert.equal(new Set(states).size, 1);
  assert.equal(loads.callCount(), 2);
});
