import { cleaned, record, rule } from '../../../../core/schemas/fields.js';
import { ref } from '../../../platform/http/jsonTypes.js';
import { sendJson } from '../../../platform/http/sendJson.js';
import { changesSince } from './trace.js';

const NOT_A_REVISION = 'Send the revision that you hold, as a whole number.';

const CHANGES = {
  summary: 'All that changed since a revision; 410 if that is not known',
  querystring: record({
    since: rule(cleaned(String), NOT_A_REVISION, (text) => /^\d{1,15}$/.test(text)).required(
      NOT_A_REVISION,
    ),
  }),
  answer: ref('Change'),
};

export default async function changeRoutes(app) {
  app.get('/rooms/:roomId/changes', { schema: CHANGES }, async ({ params, query, user }, reply) => {
    const state = await app.rooms.read(params.roomId, user.id);
    return sendJson(reply, await changesSince(app.database.db, state, Number(query.since)));
  });
}
