import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { ListChecksIcon } from '../../../ui/icons.js';
import Screen from '../../../ui/layout/Screen.js';
import TodoEditor from './TodoEditor.js';
import { useLastSeen } from '../../shared/useLastSeen.js';

export default function TodoDetailScreen({ route }) {
  const navigation = useNavigation();
  const { todoId } = route.params;
  const stored = useSelector((state) => selectRecord(state, 'todos', todoId));
  const todo = useLastSeen(stored);
  if (todo?.id === todoId) return <TodoEditor key={todoId} todo={todo} isDeleted={!stored} />;

  return (
    <Screen>
      <EmptyState
        icon={ListChecksIcon}
        title="This to-do is not here"
        text="It was deleted, or belongs to another room."
      >
        <Button
          title="See the to-dos"
          onPress={() => navigation.navigate('Room', { screen: 'Todos' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
