import { conflict, notFound } from '../../../core/refusal.js';
import { instant, object, orNull, text } from '../../platform/http/jsonTypes.js';
import { originOf } from '../../platform/http/originOf.js';
import { createFairQueue } from '../../platform/work/fairQueue.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import {
  addressOfUser,
  addressWithSecret,
  removeAddress,
  replaceAddress,
  secretFor,
} from './addresses.js';
import { writeCalendar } from './writeCalendar.js';

const STATUS = {
  summary: 'When your calendar address was made, or null while you have none',
  answer: object({ createdAt: orNull(instant) }),
};
const RENEW = {
  summary: 'Make your private calendar address, in place of any earlier one',
  answer: object({ url: text }),
};
const TURN_OFF = { summary: 'End your calendar address' };
const READ = {
  config: { public: true },
  schema: { summary: 'A calendar, for whoever has its address', produces: ['text/calendar'] },
};

const pathOf = (secret) => `/calendars/${secret}/goalrooms.ics`;
const answerWith = (secret, request) => ({ url: originOf(request) + pathOf(secret) });

export default async function calendarRoutes(app) {
  const { db } = app.database;
  const turns = createFairQueue({
    running: { most: 2, mostEach: 1 },
    waiting: { most: 1000, mostEach: 8 },
  });
  app.addHook('preClose', async () => turns.close());

  async function renew(tx, request) {
    const secret = secretFor(request);
    await replaceAddress(tx, request.user.id, secret);
    return { body: answerWith(secret, request), ids: [] };
  }

  async function recall({ request }) {
    const secret = secretFor(request);
    if (await addressWithSecret(db, secret)) return answerWith(secret, request);
    throw conflict('address_ended', 'That calendar address has ended. Ask for a new one.');
  }

  async function turnOff(tx, { user }) {
    await removeAddress(tx.db, user.id);
    return {};
  }

  app.get('/me/calendar', { schema: STATUS }, async ({ user }) => ({
    createdAt: (await addressOfUser(db, user.id))?.createdAt ?? null,
  }));
  app.post('/me/calendar', { schema: RENEW }, writeHandler(app, renew, { recall }));
  app.delete('/me/calendar', { schema: TURN_OFF }, writeHandler(app, turnOff));

  app.get(pathOf(':secret'), READ, async ({ params }, reply) => {
    const address = await addressWithSecret(db, params.secret);
    if (!address) throw notFound('calendar');
    const calendar = await turns.run(address.userId, () => writeCalendar(app, address.userId));
    return reply
      .type('text/calendar; charset=utf-8')
      .header('x-robots-tag', 'noindex')
      .send(calendar);
  });
}
