// What a room needs a connection for. Each rejects with a Refusal.
import { dateOf } from '../../../core/dates.js';
import { roomOpened } from './roomsSlice.js';
import { closeGapBefore, refreshRoom } from './sync/catchUp.js';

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
