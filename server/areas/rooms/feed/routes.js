import { anyInstant, record } from '../../../../core/schemas/fields.js';
import { memberVersion } from '../queries.js';
import { answerIfUnchanged, markVersion } from '../revalidation.js';
import { listActivities } from './queries.js';
import { roomChannel } from './channel.js';
import { EVENT_STREAM, listOf, ref } from '../../../platform/http/jsonTypes.js';
import { subscribe } from '../../accounts/auth/subscribe.js';

const PAGE = {
  summary: 'A page of the feed',
  querystring: record({ before: anyInstant(), since: anyInstant() }),
  answer: listOf(ref('Activity')),
};
const STREAM = { summary: 'Each Change and Activity, as it happens', produces: [EVENT_STREAM] };

export default async function feedRoutes(app) {
  app.get(
    '/rooms/:roomId/activity',
    { schema: PAGE, preHandler: answerIfUnchanged },
    ({ params: { roomId }, user, query }, reply) =>
      app.database.snapshot(async (db) => {
        const version = await memberVersion(db, roomId, user.id);
        const activities = await listActivities(db, roomId, query);
        markVersion(reply, version);
        return activities;
      }),
  );

  app.get(
    '/rooms/:roomId/feed',
    { exposeHeadRoute: false, schema: STREAM },
    async (request, reply) => {
      const { roomId } = request.params;
      const readVersion = () => memberVersion(app.database.db, roomId, request.user.id);
      await readVersion();
      // Read again once the stream listens: a change, or leaving, may have come in between.
      await subscribe(request, reply, roomChannel(roomId), async () => ({
        roomId,
        revision: (await readVersion()).revision,
      }));
    },
  );
}
