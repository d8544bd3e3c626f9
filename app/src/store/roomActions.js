// What a room needs a connection for. Each rejects with a Refusal.
import { dateOf } from '../../../core/dates.js';
import {
  isNextChange,
  revisionIn,
  roomGone,
  roomListLoaded,
  roomLoaded,
  roomOpened,
} from './roomsSlice.js';

export const refreshRoom =
  (roomId) =>
  async (dispatch, getState, { api }) => {
    const known = () => revisionIn(getState().rooms, roomId);
    const knownBefore = known();
    try {
      const snapshot = await api.get(`/rooms/${roomId}/snapshot`);
      // With no news meanwhile, even a lower revision is right: the server restored a backup.
      const isUnchanged = known() === knownBefore;
      const isNewer = known() > 0 && snapshot.room.revision > known();
      if (isUnchanged || isNewer) dispatch(roomLoaded(snapshot));
    } catch (error) {
      if (error.status !== 404) throw error;
      if (known() === knownBefore) dispatch(roomGone(roomId));
    }
  };

/** Refetches the room unless this change is known already or is the very next one. */
export const closeGapBefore = (change) => async (dispatch, getState) => {
  const { rooms } = getState();
  const isKnown = change.revision <= revisionIn(rooms, change.roomId);
  if (!isKnown && !isNextChange(rooms, change)) await dispatch(refreshRoom(change.roomId));
};

export const refreshRoomList =
  () =>
  async (dispatch, getState, { api }) => {
    const listed = new Map((await api.get('/rooms')).map((room) => [room.id, room.revision]));
    const { rooms } = getState();
    const roomIds = new Set([...listed.keys(), ...Object.keys(rooms.byId)]);
    const stale = [...roomIds].filter((id) => listed.get(id) !== revisionIn(rooms, id));
    await Promise.all(stale.map((id) => dispatch(refreshRoom(id))));
    dispatch(roomListLoaded());
  };

/** { name, goal, memberCount }, with roomId when the user is in the room already. */
export const previewInvite =
  (code) =>
  (_, __, { api }) =>
    api.get(`/invites/${encodeURIComponent(code)}`);

export const joinWithCode =
  (code) =>
  async (dispatch, _, { api, now }) => {
    const { id } = await api.post('/rooms/join', { code, today: dateOf(now()) });
    await dispatch(refreshRoom(id));
    dispatch(roomOpened(id));
  };

export const renewInviteCode =
  (roomId) =>
  async (dispatch, _, { api }) => {
    const { revision } = await api.post(`/rooms/${roomId}/invite-code`, {});
    await dispatch(closeGapBefore({ roomId, revision }));
  };
