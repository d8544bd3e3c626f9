import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { namedDueDay } from '../../../../../core/progress/dueDay.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOpenTodosOf } from '../../../store/notifications/nudgeSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';

const MOST_SHOWN = 50;

/** A choice among a person's most pressing open to-dos, shown while mounted. */
export default function OpenTodoSheet({ userId, firstId, ...sheetProps }) {
  const today = useSelector(selectToday);
  const todos = useSelector((state) => selectOpenTodosOf(state, userId));
  const roomState = useSelector(selectRoomState);
  const ordered = [...todos].sort((a, b) => (b.id === firstId) - (a.id === firstId));
  const options = ordered.slice(0, MOST_SHOWN).map((todo) => {
    const dueDay = namedDueDay(roomState, todo, today);
    return { value: todo.id, title: todo.title, subtitle: dueDay && dueLabel(dueDay, today) };
  });
  return <OptionSheet options={options} {...sheetProps} />;
}
