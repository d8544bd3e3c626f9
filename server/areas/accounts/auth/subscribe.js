import { Refusal } from '../../../../core/refusal.js';
import { compileOnce } from '../../../platform/db/compileOnce.js';

export const STREAMS_PER_USER = 40;

const findSession = compileOnce((db, { id }) =>
  db.selectFrom('sessions').select('id').where('id', '=', id),
);

/** Opens a stream on a channel. It begins with `ready` and what `greet` gives, or ends if that throws. */
export async function subscribe(request, reply, channel, greet = async () => ({})) {
  const { streams, database } = request.server;
  const owner = request.user.id;
  if (streams.countFor(owner) >= STREAMS_PER_USER) {
    throw new Refusal(429, 'too_often', 'This account is open in too many places at once.');
  }
  const stream = streams.open(reply, { channel, owner, pass: request.sessionId });
  try {
    // Asked again now that the stream listens: a sign-out may have come in between.
    const [session] = await findSession(database.db, { id: request.sessionId });
    if (session) stream.send('ready', await greet());
    else stream.close();
  } catch {
    stream.close();
  }
}
