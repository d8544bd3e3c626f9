import { memo } from 'react';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../core/dateLabels.js';
import { addDays, shortDate } from '../../../../core/dates.js';
import { PHOTOS_PER_TODO } from '../../../../core/limits.js';
import { isDone, isOverdue } from '../../../../core/progress/todoFacts.js';
import { canMoveToTomorrow } from '../../../../core/today/items.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectDueDay } from '../../store/progressSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { CalendarClockIcon } from '../../ui/icons.js';
import { useAddPhoto } from '../photos/useAddPhoto.js';
import { useTodoActions } from '../shared/useTodoActions.js';
import TodoCheckbox from '../todos/TodoCheckbox.js';
import RowMenu from './RowMenu.js';
import TodayRow from './TodayRow.js';

function todoFacts(todo, dueDay, promisedDay, today) {
  if (isDone(todo)) return ['Done'];
  const isLater = [dueDay, promisedDay].every((day) => !day || day > today);
  const promised =
    promisedDay &&
    `Promised for ${promisedDay === today ? 'today' : shortDate(promisedDay, today)}`;
  return [isLater && 'Next for you', promised, dueDay && dueLabel(dueDay, today)];
}

function TodayTodoRow({ todo, promisedDay, roomName }) {
  const addPhoto = useAddPhoto();
  const { moveDate } = useTodoActions();
  const today = useSelector(selectToday);
  const dueDay = useSelector((state) => selectDueDay(state, todo));
  const canMove = useSelector((state) => {
    const roomState = selectRoomState(state, todo.roomId);
    return Boolean(roomState.room) && canMoveToTomorrow(roomState, todo, today);
  });
  const { id, title, groupId, photoKeys } = todo;
  const move = {
    title: 'Move to tomorrow',
    subtitle: groupId && 'For everyone',
    icon: CalendarClockIcon,
    onPress: () => moveDate(todo, addDays(today, 1)),
  };

  return (
    <TodayRow
      record={todo}
      facts={todoFacts(todo, dueDay, promisedDay, today)}
      tone={isOverdue(todo, today, dueDay) ? 'danger' : 'muted'}
      isDone={isDone(todo)}
      roomName={roomName}
      photoKey={photoKeys.at(-1)}
      place={['TodoDetail', { todoId: id }]}
      box={<TodoCheckbox todo={todo} label={title} />}
      action={
        <RowMenu
          title={title}
          options={canMove ? [move] : []}
          limit={PHOTOS_PER_TODO - photoKeys.length}
          onPick={(uri) => addPhoto(todo, uri)}
        />
      }
    />
  );
}

export default memo(TodayTodoRow);
