import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { fetchHistory, withNewest, withOlder } from '../../store/historyActions.js';
import { selectRoom } from '../../store/roomSelectors.js';

/**
 * The open room's history, or one to-do's: { lines, hasOlder, hasFailed, loadOlder, retry }.
 * `lines` is undefined until the first page has come. Whenever `version` changes, it is read again.
 */
export function useHistory(version, todoId) {
  const dispatch = useDispatch();
  const roomId = useSelector((state) => selectRoom(state)?.id);
  const isOnline = useSelector(selectIsOnline);
  const [history, setHistory] = useState();
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!roomId || !isOnline) return;
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(fetchHistory(roomId, { todoId }, signal)).then(
      (page) => {
        setHistory((known) => withNewest(page, known));
        setHasFailed(false);
      },
      () => signal.aborted || setHasFailed(true),
    );
    return () => controller.abort();
  }, [dispatch, roomId, todoId, version, isOnline, attempt]);

  function loadOlder() {
    if (!history?.hasOlder) return;
    const before = history.lines.at(-1).at;
    dispatch(fetchHistory(roomId, { todoId, before })).then(
      (page) => setHistory((known) => withOlder(page, before, known)),
      () => setHasFailed(true),
    );
  }
  function retry() {
    setHasFailed(false);
    setAttempt(attempt + 1);
    loadOlder();
  }
  return { ...history, hasFailed, loadOlder, retry };
}
