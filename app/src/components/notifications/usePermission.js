import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { askPermission, readPermission } from '../../notifications/systemTray';
import { reportError } from '../../services/crashReports';
import { selectWakings } from '../../store/deviceSlice.js';
import { promptAnswered, selectPrompt } from '../../store/notifications/notificationsSlice.js';

/** The system's permission (null until known), read again on each return from Settings. */
export function usePermission() {
  const dispatch = useDispatch();
  const wakings = useSelector(selectWakings);
  const wasAsked = useSelector(selectPrompt) === 'asked';
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    readPermission(wasAsked).then(setPermission, reportError);
  }, [wakings, wasAsked]);

  async function ask() {
    await askPermission();
    dispatch(promptAnswered('asked'));
    setPermission(await readPermission(true));
  }

  return { permission, ask: () => ask().catch(reportError) };
}
