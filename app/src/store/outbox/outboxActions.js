import { dateOf } from '../../../../core/dates.js';
import { byId } from '../../../../core/roomState.js';
import { parse } from '../../../../core/schemas/fields.js';
import { deviceTimeZone } from '../../../../core/timeZones.js';
import { ROOM_WRITES } from '../../../../core/writes/catalog.js';
import { replay, selectCurrentRoomId, selectRoomState } from '../roomSelectors.js';
import { selectUser } from '../sessionSlice.js';
import { selectPendingWrites, storingFailed, writeDiscarded, writeQueued } from './outboxSlice.js';
import { selectRefusedUploadsOf } from './photoLinks.js';
import { recordNotes } from './recordNotes.js';
import { WRITE_TYPES } from './writeTypes.js';

export const storeWrite =
  (write) =>
  (dispatch, _, { storage }) =>
    storage.saveWrite(write.actor.id, write).catch(() => dispatch(storingFailed()));

function nextSequence(state, now) {
  return Math.max(now, (selectPendingWrites(state).at(-1)?.sequence ?? 0) + 1);
}

const enqueue = (write) => (dispatch) => {
  dispatch(storeWrite(write));
  dispatch(writeQueued(write));
  return write;
};

/**
 * The only way that an edit reaches the server. It shows at once, and returns the write, whose `id`
 * names a new record. Throws a Refusal, and queues nothing, when the room's rules forbid it.
 */
export const queueWrite =
  (type, { roomId, id, body } = {}) =>
  (dispatch, getState, services) => {
    const { schema, creates, collection, isDated } = WRITE_TYPES[type];
    const state = getState();
    const now = services.now();
    const queuedAt = new Date(now).toISOString();
    const recordId = id ?? (creates ? services.newId() : undefined);
    const targetRoomId = type === 'room.create' ? recordId : (roomId ?? selectCurrentRoomId(state));
    const room = selectRoomState(state, targetRoomId);
    const { id: userId, displayName, avatarUrl } = selectUser(state);
    const stamps = {
      ...(creates && { id: recordId }),
      ...(isDated && { today: dateOf(now), timeZone: deviceTimeZone() }),
      ...(body?.status === 'done' && { doneAt: queuedAt }),
    };
    const write = {
      key: services.newId(),
      type,
      roomId: targetRoomId,
      id: recordId,
      body: schema ? parse(schema, { ...body, ...stamps }) : body,
      ...recordNotes(type, collection && byId(room[collection]).get(id)),
      actor: { id: userId, displayName, avatarUrl },
      queuedAt,
      sequence: nextSequence(state, now),
    };
    if (ROOM_WRITES[type]) replay(room)(write);
    return dispatch(enqueue(write));
  };

export const retryWrite =
  ({ refusal: _refusal, firstSentAt: _firstSentAt, ...write }) =>
  (dispatch, getState, { now }) => {
    selectRefusedUploadsOf(getState(), write).forEach((upload) => dispatch(retryWrite(upload)));
    return dispatch(enqueue({ ...write, sequence: nextSequence(getState(), now()) }));
  };

/** Removes a finished write from the device, with whatever it held there. */
export const forgetWrite = (write) => async (_, __, services) => {
  await services.storage.removeWrite(write.actor.id, write.key);
  await WRITE_TYPES[write.type].release?.(write, services);
};

export const discardWrite = (write) => (dispatch, getState) => {
  const writes = [write, ...selectRefusedUploadsOf(getState(), write)];
  writes.forEach(({ key }) => dispatch(writeDiscarded(key)));
  return Promise.all(writes.map((each) => dispatch(forgetWrite(each))));
};
