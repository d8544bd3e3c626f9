import { succeeds } from '../../services/succeeds.js';
import { selectIsVisible, selectWakings } from '../deviceSlice.js';
import { addNewActivity, catchUpFeed } from '../feedSlice.js';
import { roomChanged, roomGone } from '../roomsSlice.js';
import { closeGapBefore, refreshRoom } from './catchUp.js';
import { followStream } from './followStream.js';
import { runWhile } from './watch.js';

// A hidden tab gives up its stream, since browsers allow only six connections to a host.
function selectConnectionKey(state) {
  const { currentId, byId } = state.rooms;
  return selectIsVisible(state) && byId[currentId] && `${currentId}/${selectWakings(state)}`;
}

/** Keeps the open room and its feed live. */
export function followRoom(session) {
  const { dispatch, getState } = session.store;

  runWhile(session.store, selectConnectionKey, session.signal, (_, signal) => {
    const roomId = getState().rooms.currentId;
    // The feed comes a page to a round trip, so it does not wait for the stream to open.
    const headStart = succeeds(dispatch(catchUpFeed(roomId, signal)));
    const handlers = {
      ready: ({ revision }) =>
        Promise.all([
          dispatch(refreshRoom(roomId, { revision, signal })),
          headStart.then(() => dispatch(catchUpFeed(roomId, signal))),
        ]),
      async change(change) {
        await dispatch(closeGapBefore(change, signal));
        dispatch(roomChanged(change));
      },
      activity: (entry) => dispatch(addNewActivity(roomId, [entry])),
    };
    followStream(session, `/rooms/${roomId}/feed`, signal, {
      onEvent: (name, data) => handlers[name]?.(data),
      onGone: () => dispatch(roomGone(roomId)),
    });
  });
}
