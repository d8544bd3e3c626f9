import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { pushGateway } from '../../notifications/pushGateway.js';
import { withdraw } from '../../notifications/systemTray';
import { reportError } from '../../services/crashReports';
import { startCollecting, stopCollecting } from '../../store/backgroundTask';
import { selectIsOutdated, selectTrayNews } from '../../store/notifications/traySelectors.js';
import { selectToken } from '../../store/sessionSlice.js';

/** Runs the background task while signed in, and takes back notifications that no longer hold. */
export function useTrayUpkeep() {
  const store = useStore();
  const token = useSelector(selectToken);
  const news = useSelector(selectTrayNews);

  useEffect(() => {
    withdraw((push) => selectIsOutdated(store.getState(), push)).catch(reportError);
  }, [store, news]);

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
