// Every write to a room: its route, its schema and what it does. The app replays these over its
// cache while they wait; the server makes its routes from them.
import { notFound } from '../refusal.js';
import { byId, isMember } from '../roomState.js';
import { inTimeZone } from '../routines/attendance.js';
import { categoryWrites } from './categories.js';
import { derivedId } from './derivedId.js';
import { eventWrites } from './events.js';
import { linkWrites } from './links.js';
import { membershipWrites } from './membership.js';
import { replanWrites } from './replan.js';
import { roomWrites } from './rooms.js';
import { requireSpace } from './roomSpace.js';
import { keepRoutinesPast, routineWrites } from './routines.js';
import { todoWrites } from './todos.js';
import { undoWrites } from './undo.js';

/**
 * A write that `isDated` carries the date and zone of its device. One that `isUnasked` is sent by
 * the app itself, and so is no sign of activity.
 */
export const ROOM_WRITES = {
  ...roomWrites,
  ...membershipWrites,
  ...categoryWrites,
  ...todoWrites,
  ...eventWrites,
  ...routineWrites,
  ...linkWrites,
  ...replanWrites,
  ...undoWrites,
};

function withAuthor(change, state, userId, edit) {
  const people = change.put?.people ?? [];
  const person = byId(people).get(userId) ?? byId(state.people).get(userId);
  const others = people.filter(({ id }) => id !== userId);
  return { ...change, put: { ...change.put, people: [...others, edit(person)] } };
}

/** Adds to a change that its author was active, which is what keeps a member from being quiet. */
export const markActive = (change, state, userId, now) =>
  withAuthor(change, state, userId, (person) => ({ ...person, lastActiveAt: now }));

/**
 * The change that a write ({ type, key, roomId, id, body }, its body already parsed) makes to a
 * room state, or a thrown Refusal. `situation` is { actor, now }, and inviteCode for a new room.
 */
export function decideWrite(state, write, situation) {
  const { type, key, roomId, id, body } = write;
  const { actor, now } = situation;
  if (type !== 'room.create' && !isMember(state, actor.id)) throw notFound('room');
  const deriveId = (name) => derivedId(actor.id, key, type, roomId, name);
  const { apply, isDated, isUnasked } = ROOM_WRITES[type];
  const applied = apply({ state, roomId, id, body, deriveId, ...situation });
  requireSpace(state, applied);
  const change = withAuthor(keepRoutinesPast(applied, state, now), state, actor.id, (person) =>
    inTimeZone(person, isDated && body.timeZone, state, now),
  );
  return isUnasked ? change : markActive(change, state, actor.id, now);
}
