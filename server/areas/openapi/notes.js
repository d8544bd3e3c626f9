// What a route's definition cannot say: its purpose and its answer. A route with no note is still
// described. `answer` is a JSON schema, and `type` a media type other than JSON.
import { ROOM_WRITES } from '../../../core/writes/catalog.js';
import {
  date,
  flag,
  id,
  integer,
  listOf,
  object,
  oneOf,
  orNull,
  RECORD_OF,
  ref,
  text,
} from './shapes.js';

const EVENT_STREAM = 'text/event-stream';

const gives = (summary, answer) => ({ summary, answer });
const makes = (summary, answer) => ({ summary, answer, status: 201 });
const does = (summary) => ({ summary, status: 204 });
const sends = (summary, type) => ({ summary, type });

const WRITE_SUMMARIES = {
  'room.leave': 'Leave the room',
  'member.setAway': 'Set or clear your last day away',
  'todo.createMany': 'Create many to-dos at once',
  'todo.assignMany': 'Reassign many to-dos, skipping those that changed meanwhile',
  'todo.takeCopy': 'Take your own copy of a to-do for everyone',
};
const VERBS = { POST: 'Create', PATCH: 'Change', DELETE: 'Delete' };

function writeNote(type, { method, collection, many, creates, leaves }) {
  const shape = RECORD_OF[collection] ?? 'Room';
  const summary = WRITE_SUMMARIES[type] ?? `${VERBS[method]} one ${shape}`;
  if (method === 'DELETE' || leaves) return does(summary);
  return (creates ? makes : gives)(summary, many ? listOf(ref(shape)) : ref(shape));
}

const writes = Object.entries(ROOM_WRITES).map(([type, write]) => [
  `${write.method} ${write.path}`,
  writeNote(type, write),
]);
const lists = Object.entries(RECORD_OF).map(([name, shape]) => [
  `GET /rooms/:roomId/${name}`,
  gives(`The room's ${name}, in order of creation`, listOf(ref(shape))),
]);

const suggestions = object({
  categories: listOf(
    object({ name: text, todos: listOf(object({ title: text, dueDate: orNull(date) })) }),
  ),
});
const page = (summary) => sends(summary, 'text/html');

export const NOTES = {
  ...Object.fromEntries([...writes, ...lists]),
  'POST /auth/email': gives('Sign in, or sign up with `create` and `displayName`', ref('Session')),
  'POST /auth/apple': gives('Sign in with Apple', ref('Session')),
  'POST /auth/sign-out': does('End this session'),
  'GET /me': gives('Your account', ref('User')),
  'PATCH /me': gives('Change your profile or notification toggles', ref('User')),
  'DELETE /me': does('Delete your account'),
  'POST /me/push-tokens': does("Register this device's push token"),
  'GET /me/notifications': gives('Pushes not yet acknowledged', listOf(ref('Push'))),
  'POST /me/notifications/ack': does('Acknowledge pushes'),
  'GET /me/feed': sends('Your pushes, as they happen', EVENT_STREAM),
  'GET /me/nudges': gives('Waiting and recent nudges in your rooms', listOf(ref('Nudge'))),
  'GET /rooms': gives('Your rooms', listOf(ref('Room'))),
  'GET /rooms/:roomId': gives('One room', ref('Room')),
  'GET /rooms/:roomId/snapshot': gives('All that the room holds, at one revision', ref('Snapshot')),
  'GET /rooms/:roomId/activity': gives('A page of the feed', listOf(ref('Activity'))),
  'GET /rooms/:roomId/feed': sends('Each Change and Activity, as it happens', EVENT_STREAM),
  'GET /invites/:code': gives(
    'Preview a room; `roomId` is given to its members only',
    object({ name: text, goal: text, memberCount: integer, roomId: id }),
  ),
  'POST /rooms/join': gives('Join a room by its code', ref('Room')),
  'POST /rooms/:roomId/invite-code': gives('Renew the invite code', ref('Room')),
  'POST /rooms/:roomId/nudges': makes('Nudge a teammate', ref('Nudge')),
  'POST /nudges/:id/reply': gives('Answer a nudge sent to you', ref('Nudge')),
  'POST /nudges/:id/dismiss': gives("Hide a nudge's card from yourself", ref('Nudge')),
  'GET /ai/status': gives(
    'Whether the model is ready',
    object({
      state: oneOf('off', 'downloading', 'ready', 'unavailable'),
      model: text,
      englishOnly: flag,
      progress: { type: 'number' },
    }),
  ),
  'POST /ai/todos': { ...gives('Suggest to-dos for a goal', suggestions), type: EVENT_STREAM },
  'POST /ai/link-summary': gives(
    'Summarise a saved link',
    object({ summary: text, tags: listOf(text) }),
  ),
  'POST /links/preview': gives(
    "Fetch a page's title and image",
    object({ title: text, imageUrl: orNull(text), domain: text }),
  ),
  'POST /media': {
    ...makes('Upload an image', object({ key: id })),
    form: { ...object({ file: { contentMediaType: 'image/*' }, id }), required: ['file'] },
  },
  'GET /media/:key': sends('An image that you may see', 'image/jpeg'),
  'POST /inquiries': makes('Write to the operator', ref('Inquiry')),
  'GET /health': gives('Whether the server can answer', object({ status: text, publicUrl: text })),
  'GET /openapi.json': gives('This description', { type: 'object' }),
  'GET /join/:code': page('The invite page'),
  'GET /join/:code/': page('The invite page'),
  'GET /': page('The web version'),
  'GET /app': page('The web version'),
  'GET /app/*': page('The web version, at one of its screens'),
  'GET /.well-known/apple-app-site-association': gives('Lets iOS open links in the app', {}),
  'GET /.well-known/assetlinks.json': gives('Lets Android open links in the app', {}),
};
