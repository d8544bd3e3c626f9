import { anyInstant, id, record } from '../../../../core/schemas/fields.js';
import { listOf, ref } from '../../../platform/http/jsonTypes.js';
import { memberVersion } from '../queries.js';
import { answerIfUnchanged, markVersion } from '../revalidation.js';
import { keepHistory } from './keepHistory.js';
import { listHistory } from './queries.js';

const PAGE = {
  summary: 'A page of the history of the room or of one to-do, newest first',
  querystring: record({ todoId: id(), before: anyInstant() }),
  answer: listOf(ref('HistoryLine')),
};

export default async function historyRoutes(app) {
  app.rooms.onChange((tx, event) => keepHistory(tx, event, app.settings));

  app.get(
    '/rooms/:roomId/history',
    { schema: PAGE, preHandler: answerIfUnchanged },
    ({ params: { roomId }, user, query }, reply) =>
      app.database.snapshot(async (db) => {
        markVersion(reply, await memberVersion(db, roomId, user.id));
        return listHistory(db, roomId, query);
      }),
  );
}
