import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { succeeds } from '../../services/succeeds.js';
import { loadOlderActivity } from '../../store/feedSlice.js';
import { selectCurrentRoomId } from '../../store/roomSelectors.js';

/** `status` is 'loading', 'failed' or null. */
export function useOlderActivity() {
  const dispatch = useDispatch();
  const roomId = useSelector(selectCurrentRoomId);
  const [status, setStatus] = useState(null);

  const loadOlder = useCallback(async () => {
    setStatus('loading');
    setStatus((await succeeds(dispatch(loadOlderActivity(roomId)))) ? null : 'failed');
  }, [dispatch, roomId]);

  return { status, loadOlder };
}
