import { useEffect, useMemo, useReducer, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { daysLeft } from '../../../../core/suggestions/dueDates.js';
import { MOST_AVOIDED } from '../../../../core/suggestions/requestSchema.js';
import { selectToday } from '../../store/deviceSlice.js';
import { streamSuggestions } from '../../store/suggestionActions.js';
import {
  asked,
  EMPTY_PLAN,
  fitToSpan,
  planReducer,
  statusChanged,
  titlesToAvoid,
} from '../../store/suggestionPlan.js';

/**
 * Suggestions under review, for a goal being typed or for a room (and one of its to-dos).
 * `isAddition` says that there are to-dos already.
 */
export function usePlan({ goal, startDate, endDate, roomId, todoId, isAddition }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [plan, change] = useReducer(planReducer, EMPTY_PLAN);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  // A form's dates may be missing or the wrong way round; the plan then comes without dates.
  const period = useMemo(
    () => (startDate && endDate && startDate <= endDate ? { startDate, endDate } : null),
    [startDate, endDate],
  );
  const span = useMemo(() => period && daysLeft({ ...period, today }), [period, today]);
  const items = useMemo(() => plan.items.map((item) => fitToSpan(item, span)), [plan.items, span]);

  function ask(steer) {
    running.current?.abort();
    running.current = new AbortController();
    const request = { goal, ...period, roomId, todoId, today, steer: steer || undefined };
    const avoid = titlesToAvoid(plan, request, { isAddition }).slice(-MOST_AVOIDED);
    change(asked({ request, span }));
    dispatch(
      streamSuggestions({ ...request, avoid }, { signal: running.current.signal, onStep: change }),
    );
  }

  function stop() {
    running.current.abort();
    change(statusChanged({ phase: 'stopped' }));
  }

  return { ...plan, items, today, endDate, change, ask, stop };
}

/** A ticked item as `room.create` and `todo.createMany` take it. */
export const asNewTodo = ({ category, title, dueDate, source }, assigneeId) => ({
  category,
  title,
  dueDate,
  source,
  assigneeId,
});
