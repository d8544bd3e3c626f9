import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { isDone } from '../../../../../core/progress/todoFacts.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectDueDay } from '../../../store/progressSelectors.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import { CircleCheckIcon, ListChecksIcon } from '../../../ui/icons.js';
import SubjectLink from './SubjectLink.js';

export default function TodoLink({ todoId }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const dueDay = useSelector((state) => todo && selectDueDay(state, todo));
  if (!todo) return null;
  return (
    <SubjectLink
      icon={isDone(todo) ? CircleCheckIcon : ListChecksIcon}
      title={todo.title}
      subtitle={!isDone(todo) && dueDay ? dueLabel(dueDay, today) : null}
      onPress={() => navigation.navigate('TodoDetail', { todoId })}
    />
  );
}
