import { useEffect, useMemo, useReducer, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NO_ROOM } from '../../../../core/roomState.js';
import { daysLeft } from '../../../../core/suggestions/dueDates.js';
import { FEWEST_TO_ADD_TO, MOST_AVOIDED } from '../../../../core/suggestions/requestSchema.js';
import { selectToday } from '../../store/deviceSlice.js';
import {
  asked,
  EMPTY_PLAN,
  planReducer,
  statusChanged,
  titlesToAvoid,
} from '../../store/suggestions/plan.js';
import { streamSuggestions } from '../../store/suggestions/requests.js';
import { reviewOf } from '../../store/suggestions/review.js';

/** Suggestions under review, for a goal being typed or for a `roomState` (and one of its to-dos). */
export function usePlan({ goal, startDate, endDate, roomState = NO_ROOM, todoId }) {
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
  const { room, categories, todos } = roomState;
  const review = useMemo(() => {
    const span = period && daysLeft({ ...period, today });
    return reviewOf(plan, { span, firstDay: span?.first ?? today, categories });
  }, [plan, period, today, categories]);
  const brief = plan.request?.brief;

  /** `wanted` may hold a `steer`, a `part`, or another `brief` than the last. */
  function ask(wanted = {}) {
    running.current?.abort();
    running.current = new AbortController();
    const request = { goal, ...period, roomId: room?.id, todoId, today, brief, ...wanted };
    if (request.brief === brief) request.dateOrder = plan.dateOrder;
    const avoid = titlesToAvoid(plan, request, { isAddition: todos.length > 0 });
    const planned = review.items
      .filter(({ ticked }) => ticked && !todoId)
      .map(({ title, category, dueDate }) => ({ title, category, dueDate }));
    const hasWork = !todoId && todos.length + planned.length >= FEWEST_TO_ADD_TO;
    change(asked({ request, basis: { ...review.basis, hasWork } }));
    const lists = { avoid: avoid.slice(-MOST_AVOIDED), planned: planned.slice(-MOST_AVOIDED) };
    const { signal } = running.current;
    dispatch(streamSuggestions({ ...request, ...lists }, { signal, onStep: change }));
  }

  function askForPart({ key, name, quote }) {
    const { [key]: dueDate, ...others } = review.basis.dates;
    const earlier = Object.values(others).filter((date) => date && date < dueDate);
    ask({ part: { name, quote, dueDate, after: earlier.sort().at(-1) } });
  }

  function stop() {
    running.current.abort();
    change(statusChanged({ phase: 'stopped' }));
  }

  return { ...plan, ...review, review, brief, today, endDate, change, ask, askForPart, stop };
}
