import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { startCollecting, stopCollecting } from '../../notifications/backgroundTask';
import { pushGateway } from '../../notifications/pushGateway.js';
import { withdraw } from '../../notifications/systemTray';
import { reportError } from '../../services/crashReports';
import { selectAllWaitingNudges, selectNudges } from '../../store/notifications/nudgeSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectToken, selectUserId } from '../../store/sessionSlice.js';

/** As text, so that it compares by value. A to-do not fetched yet does not make its nudge stale. */
function selectSettledIds(state) {
  const waiting = selectAllWaitingNudges(state);
  const isKnown = ({ roomId, createdAt }) =>
    selectRoomState(state, roomId).room?.lastActivityAt >= createdAt;
  return selectNudges(state)
    .filter((nudge) => nudge.toId === selectUserId(state))
    .filter((nudge) => isKnown(nudge) && !waiting.includes(nudge))
    .map(({ id }) => id)
    .join();
}

/** Runs the background task while signed in, and takes back notifications that no longer hold. */
export function useTrayUpkeep() {
  const store = useStore();
  const token = useSelector(selectToken);
  const settledIds = useSelector(selectSettledIds);

  useEffect(() => {
    if (settledIds) withdraw(({ nudgeId }) => settledIds.includes(nudgeId)).catch(reportError);
  }, [settledIds]);

  useEffect(() => {
    if (!token) return;
    startCollecting().catch(reportError);
    return () => {
      // Android also unmounts an app that is merely closed.
      if (selectToken(store.getState()) === token) return;
      stopCollecting().catch(reportError);
      pushGateway.inTurn(() => withdraw(() => true)).catch(reportError);
    };
  }, [store, token]);
}
