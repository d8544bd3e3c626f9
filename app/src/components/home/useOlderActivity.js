import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadOlderActivity } from '../../store/feedSlice.js';
import { selectCurrentRoomId } from '../../store/roomSelectors.js';

export function useOlderActivity() {
  const dispatch = useDispatch();
  const roomId = useSelector(selectCurrentRoomId);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = useRef(false);

  async function loadOlder() {
    if (isLoading.current) return;
    isLoading.current = true;
    setHasFailed(false);
    await dispatch(loadOlderActivity(roomId)).catch(() => setHasFailed(true));
    isLoading.current = false;
  }

  return { hasFailed, loadOlder };
}
