import { compileOnce } from '../../../platform/db/compileOnce.js';

const findSession = compileOnce((db, { id }) =>
  db.selectFrom('sessions').select('id').where('id', '=', id),
);

/** Opens a stream on a channel. It begins with `ready` and what `greet` gives, or ends if that throws. */
export async function subscribe(request, reply, channel, greet = async () => ({})) {
  const { streams, database } = request.server;
  const stream = streams.open(channel, request, reply);
  try {
    // Asked again now that the stream listens: a sign-out may have come in between.
    const [session] = await findSession(database.db, { id: request.sessionId });
    if (session) stream.send('ready', await greet());
    else stream.close();
  } catch {
    stream.close();
  }
}
