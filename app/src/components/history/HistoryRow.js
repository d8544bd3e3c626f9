import { memo } from 'react';
import { useSelector } from 'react-redux';
import { deedOf, whenOf } from '../../../../core/history/historyWords.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import {
  ArrowRightLeftIcon,
  CalendarClockIcon,
  CircleCheckIcon,
  CircleDashedIcon,
  FlagIcon,
  ListPlusIcon,
  PencilIcon,
  TrashIcon,
  UndoIcon,
} from '../../ui/icons.js';
import DeedRow from '../shared/DeedRow.js';

const MARKS = {
  created: { icon: ListPlusIcon },
  deleted: { icon: TrashIcon, tone: 'danger' },
  assigneeId: { icon: ArrowRightLeftIcon },
  dueDate: { icon: CalendarClockIcon },
};

function markOf({ field, to, todoId, cause }) {
  if (cause === 'undo') return { icon: UndoIcon };
  if (!todoId && field !== 'deleted') return { icon: FlagIcon };
  if (field !== 'status') return MARKS[field] ?? { icon: PencilIcon };
  return to === 'done' ? { icon: CircleCheckIcon, tone: 'success' } : { icon: CircleDashedIcon };
}

function HistoryRow({ line, onItsPage, ...rowProps }) {
  const today = useSelector(selectToday);
  const deed = useSelector((state) => deedOf(line, selectRoomState(state), { today, onItsPage }));
  return (
    <DeedRow
      testID="history-line"
      actorId={line.actorId}
      deed={deed}
      mark={markOf(line)}
      when={whenOf(line, today)}
      todoId={onItsPage ? null : line.todoId}
      {...rowProps}
    />
  );
}

export default memo(HistoryRow);
