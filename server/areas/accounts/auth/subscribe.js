import { Refusal } from '../../../../core/refusal.js';
import { hasEnded } from './sessions.js';

export const STREAMS_PER_USER = 40;

/** Opens a stream on a channel. It begins with `ready` and what `greet` gives, or ends if that throws. */
export async function subscribe(request, reply, channel, greet = async () => ({})) {
  const { streams, database } = request.server;
  const owner = request.user.id;
  // On PostgreSQL a write is answered before its messages are back, and they are not for this stream.
  await database.hearPending?.();
  if (streams.countFor(owner) >= STREAMS_PER_USER) {
    throw new Refusal(429, 'too_often', 'This account is open in too many places at once.');
  }
  const stream = streams.open(reply, { channel, owner, pass: request.sessionId });
  try {
    // Asked again now that the stream listens: a sign-out may have come in between.
    if (await hasEnded(database.db, request.sessionId)) stream.close();
    else stream.send('ready', await greet());
  } catch {
    stream.close();
  }
}
