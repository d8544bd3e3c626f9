import { photoKeysOf } from '../../store/outbox/photoLinks.js';

const NOUNS = {
  room: 'room',
  category: 'category',
  todo: 'to-do',
  event: 'event',
  routine: 'routine',
  folder: 'folder',
  resource: 'link',
};
const VERBS = { create: 'Add', update: 'Edit', remove: 'Delete' };

const PHRASES = {
  'room.create': 'Create room',
  'room.leave': 'Leave room',
  'room.replan': 'Re-plan',
  'room.undo': 'Undo',
  'member.setAway': 'Change your time away',
  'member.setTimeZone': 'Set your time zone',
  'routine.setDay': 'Mark a day of',
  'todo.createMany': 'Add to-dos',
  'todo.assignMany': 'Assign to-dos',
  'todo.takeCopy': 'Take a to-do',
  'event.removeFollowing': 'Delete the weekly event',
  'media.upload': 'Upload a photo',
  'me.update': 'Edit your profile',
  'inquiry.create': 'Send your message',
  'nudge.reply': 'Answer a nudge',
  'nudge.dismiss': 'Dismiss a nudge',
  'cheer.give': 'Cheer a teammate',
  'cheer.see': 'Dismiss cheers',
  'mute.set': 'Mute or unmute a teammate',
};

const TYPED_FIELDS = ['displayName', 'name', 'title', 'goal', 'url', 'memo', 'note', 'message'];

/** What the user was doing, such as: Edit to-do “Slides”. */
export function describeWrite({ type, subject, body }) {
  if (body?.addPhotoKeys && subject) return `Add a photo to “${subject}”`;
  if (body?.abuse) return `Report a ${body.abuse.kind}`;
  const [thing, action] = type.split('.');
  const phrase = PHRASES[type] ?? `${VERBS[action]} ${NOUNS[thing]}`;
  return subject ? `${phrase} “${subject}”` : phrase;
}

/** Everything in a write that the user typed. */
export function typedText({ body = {} }) {
  return [body, ...(body.todos ?? [])]
    .flatMap((record) => TYPED_FIELDS.map((field) => record[field]))
    .filter(Boolean)
    .join('\n');
}

/** The photos that a write would have added. */
export const photosOf = (write) =>
  write.type === 'media.upload' ? [write.id] : photoKeysOf(write);
