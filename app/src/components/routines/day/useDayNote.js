import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import { loadDayNotes, selectDayNote } from '../../../store/olderNotesSlice.js';

/** While `isWanted`, fetches everyone's notes for a day. Returns { hasFailed, retry }. */
export function useOlderNotes(routineId, date, isWanted) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(null);

  useEffect(() => {
    if (!isWanted || !isOnline) return;
    dispatch(loadDayNotes(routineId, date)).catch(() => setFailedAttempt(attempt));
  }, [dispatch, routineId, date, isWanted, isOnline, attempt]);
  return { hasFailed: failedAttempt === attempt, retry: () => setAttempt(attempt + 1) };
}

/** One person's note and photo. An older one is fetched afresh, as it may have been edited. */
export function useDayNote(routine, userId, date) {
  const day = { routineId: routine.id, userId, date };
  const found = useSelector((state) => selectDayNote(state, routine.roomId, day), shallowEqual);
  return { ...found, ...useOlderNotes(routine.id, date, !found.isHeld) };
}
