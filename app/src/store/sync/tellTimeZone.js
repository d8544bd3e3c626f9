import { byId } from '../../../../core/roomState.js';
import { deviceTimeZone } from '../../../../core/timeZones.js';
import { selectIsOnline, selectWakings } from '../deviceSlice.js';
import { queueWrite } from '../outbox/outboxActions.js';
import { selectRoomList } from '../roomSelectors.js';
import { selectUserId } from '../sessionSlice.js';
import { runWhile, watch } from './watch.js';

/**
 * Teammates need to know when this member's day ends. A room with routines is told at most once
 * each time that the app wakes, so that two devices in different zones do not argue.
 */
export function tellTimeZone({ store, signal }) {
  const userId = selectUserId(store.getState());
  const selectWaking = (state) => selectIsOnline(state) && selectWakings(state) + 1;
  runWhile(store, selectWaking, signal, (_, awake) => {
    const timeZone = deviceTimeZone();
    const seen = new Set();
    watch(store, selectRoomList, awake, (states) => {
      for (const { room, people, routines } of states) {
        if (routines.length === 0 || seen.has(room.id)) continue;
        seen.add(room.id);
        if (byId(people).get(userId).timeZone === timeZone) continue;
        store.dispatch(queueWrite('member.setTimeZone', { roomId: room.id }));
      }
    });
  });
}
