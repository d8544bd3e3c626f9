import { ackSchema, pushTokenSchema } from '../../../core/nudges/schemas.js';
import { conflict } from '../../../core/refusal.js';
import { choice, record } from '../../../core/schemas/fields.js';
import { EVENT_STREAM, listOf, ref } from '../../platform/http/jsonTypes.js';
import { subscribe } from '../accounts/auth/subscribe.js';
import { currentRevisions } from '../rooms/queries.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { cardsChannel, userChannel } from './channels.js';
import { readInbox } from './inbox.js';
import { acknowledge } from './receipts.js';
import { notifyOfChange } from './roomNews.js';
import { signalRoomChanges } from './roomSignals.js';

const TOKENS_PER_SESSION = 20;

const INBOX = {
  summary: 'Pushes that this session has not acknowledged',
  answer: listOf(ref('Push')),
};
const FEED = {
  summary: 'Your pushes, as they happen',
  querystring: record({ cards: choice('true') }),
  produces: [EVENT_STREAM],
};

async function registerToken(tx, { sessionId, body: { token } }) {
  // A token names a device, which belongs to whoever signed in on it last.
  await tx.db.deleteFrom('pushTokens').where('token', '=', token).execute();
  const held = tx.db.selectFrom('pushTokens').select('token').where('sessionId', '=', sessionId);
  if ((await held.execute()).length >= TOKENS_PER_SESSION) {
    throw conflict('too_many_tokens', `A session holds up to ${TOKENS_PER_SESSION} push tokens.`);
  }
  const insert = tx.db.insertInto('pushTokens').values({ sessionId, token });
  await insert.onConflict((clash) => clash.doNothing()).execute();
  return {};
}

export default async function notificationRoutes(app) {
  app.rooms.onChange(notifyOfChange);
  signalRoomChanges(app);

  const post = (path, schema, work) => app.post(path, { schema }, writeHandler(app, work));
  post(
    '/me/push-tokens',
    { summary: 'Register a push token', body: pushTokenSchema },
    registerToken,
  );
  post('/me/notifications/ack', { summary: 'Acknowledge pushes', body: ackSchema }, acknowledge);

  app.get('/me/notifications', { schema: INBOX }, (request) => readInbox(app, request));

  app.get('/me/feed', { exposeHeadRoute: false, schema: FEED }, async (request, reply) => {
    const { id } = request.user;
    if (!request.query.cards) return subscribe(request, reply, userChannel(id));
    await subscribe(request, reply, cardsChannel(id), async () => ({
      rooms: await currentRevisions(app.database.db, id),
    }));
  });
}
