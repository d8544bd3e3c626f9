// Conditional reads. A `version` is a room's { revision, stamp }.
import manifest from '../../platform/manifest.js';
import { memberVersion } from './queries.js';

// The stamp tells equal revisions apart, as after a restore; a release may change an answer's shape.
const tagOf = ({ revision, stamp }) => `"${revision}.${stamp}.${manifest.version}"`;

// Weak, as it is the same with and without gzip.
export const markVersion = (reply, version) => reply.header('etag', `W/${tagOf(version)}`);

/** A route's preHandler: answers 304 to a member who has the room as it is now. */
export async function answerIfUnchanged({ server, headers, params, user }, reply) {
  const held = headers['if-none-match'];
  if (!held) return;
  const version = await memberVersion(server.database.db, params.roomId, user.id);
  if (held === '*' || held.includes(tagOf(version))) {
    return markVersion(reply, version).code(304).send();
  }
}
