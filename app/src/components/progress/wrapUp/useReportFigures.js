import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import { fetchReportFigures } from '../../../store/reportActions.js';

/** Each person's figures from the history; none until they have come, or if they cannot. */
export function useReportFigures(roomId) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [people, setPeople] = useState([]);

  useEffect(() => {
    if (!roomId || !isOnline) return;
    const controller = new AbortController();
    dispatch(fetchReportFigures(roomId, controller.signal)).then(
      (figures) => setPeople(figures.people),
      () => {},
    );
    return () => controller.abort();
  }, [dispatch, roomId, isOnline]);

  return people;
}
