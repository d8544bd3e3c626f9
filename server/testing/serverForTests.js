import { after } from 'node:test';
import { createRoom } from './people.js';
import { startTestServer } from './startTestServer.js';

/** A server that closes after the calling test, or after the file when called at its top. */
export async function serverForTests(...options) {
  const server = await startTestServer(...options);
  after(() => server.close());

  /** A new room with these people in it: { room, path, people }. */
  server.team = async (...names) => {
    const people = await Promise.all(names.map(server.signUp));
    const room = await createRoom(people);
    return { room, path: `/rooms/${room.id}`, people };
  };
  return server;
}
