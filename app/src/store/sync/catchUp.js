// Bringing rooms up to date. Each action rejects with a Refusal.
import { memoizeByObject } from '../../../../core/memoize.js';
import { createTurns } from '../../services/turns.js';
import {
  isNextChange,
  needsSnapshot,
  revisionIn,
  roomChanged,
  roomGone,
  roomListLoaded,
  roomLoaded,
} from '../roomsSlice.js';

const turnsByRoom = memoizeByObject(() => new Map());

/** Several streams tell of the same gap. In turn, the later ones find it closed and fetch nothing. */
const inRoomsTurn = (roomId, action) => (dispatch, _, services) => {
  const turns = turnsByRoom(services);
  if (!turns.has(roomId)) turns.set(roomId, createTurns());
  return turns.get(roomId)(() => dispatch(action));
};

const fetchSnapshot =
  (roomId, signal) =>
  async (dispatch, getState, { api }) => {
    const known = () => revisionIn(getState().rooms, roomId);
    const knownBefore = known();
    try {
      const snapshot = await api.get(`/rooms/${roomId}/snapshot`, { signal });
      // With no news meanwhile, even a lower revision is right: the server restored a backup.
      const isUnchanged = known() === knownBefore;
      const isAsNew = known() > 0 && snapshot.room.revision >= known();
      if (isUnchanged || isAsNew) dispatch(roomLoaded(snapshot));
    } catch (error) {
      if (error.status !== 404) throw error;
      if (known() === knownBefore) dispatch(roomGone(roomId));
    }
  };

const fetchChanges =
  (roomId, signal) =>
  async (dispatch, getState, { api }) => {
    if (needsSnapshot(getState().rooms, roomId)) return dispatch(fetchSnapshot(roomId, signal));
    const known = () => revisionIn(getState().rooms, roomId);
    const since = known();
    try {
      const change = await api.get(`/rooms/${roomId}/changes`, { params: { since }, signal });
      if (known() === 0 || change.revision <= known()) return;
      // The answer fits only the revision that it was asked from.
      if (known() !== since) return await dispatch(fetchChanges(roomId, signal));
      dispatch(roomChanged({ ...change, since }));
    } catch (error) {
      if (error.status === 410) return dispatch(fetchSnapshot(roomId, signal));
      if (error.status !== 404) throw error;
      if (known() === since) dispatch(roomGone(roomId));
    }
  };

function fetchUnless(isCurrent, roomId, signal) {
  const unlessCurrent = (action) => async (dispatch, getState) => {
    if (!isCurrent(getState().rooms)) await dispatch(action);
  };
  return unlessCurrent(inRoomsTurn(roomId, unlessCurrent(fetchChanges(roomId, signal))));
}

/** Fetches what the device lacks of a room, unless it holds the `revision` that the server named. */
export function refreshRoom(roomId, { revision, signal } = {}) {
  const isCurrent = (rooms) =>
    revisionIn(rooms, roomId) === revision && !needsSnapshot(rooms, roomId);
  return fetchUnless(isCurrent, roomId, signal);
}

/** Catches up, unless this change is known already or is the very next one. */
export function closeGapBefore(change, signal) {
  const isCurrent = (rooms) =>
    change.revision <= revisionIn(rooms, change.roomId) || isNextChange(rooms, change);
  return fetchUnless(isCurrent, change.roomId, signal);
}

/** For when the server's past is no longer the one that the device knows. */
export const reloadRoom = (roomId, signal) => inRoomsTurn(roomId, fetchSnapshot(roomId, signal));

/** Takes [{ id, revision }] for all the user's rooms, and asks after any other that it holds. */
export const refreshRooms = (listed, signal) => async (dispatch, getState) => {
  const revisions = new Map(listed.map(({ id, revision }) => [id, revision]));
  const roomIds = new Set([...revisions.keys(), ...Object.keys(getState().rooms.byId)]);
  const refresh = (id) => dispatch(refreshRoom(id, { revision: revisions.get(id), signal }));
  await Promise.all([...roomIds].map(refresh));
  dispatch(roomListLoaded());
};

export const refreshRoomList =
  (signal) =>
  async (dispatch, _, { api }) =>
    dispatch(refreshRooms(await api.get('/rooms', { signal }), signal));
