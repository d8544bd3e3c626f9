import Button from '../../../ui/Button.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { ListChecksIcon } from '../../../ui/icons.js';
import Screen from '../../../ui/layout/Screen.js';
import { useOpenTodos } from '../../shared/useOpenTodos.js';
import TodoEditor from './TodoEditor.js';
import { useShownTodo } from './useShownTodo.js';

function TodoPage({ todoId }) {
  const openTodos = useOpenTodos();
  const { todo, isDeleted } = useShownTodo(todoId);
  if (todo) return <TodoEditor todo={todo} isDeleted={isDeleted} />;

  return (
    <Screen>
      <EmptyState
        icon={ListChecksIcon}
        title="This to-do is not here"
        text="It was deleted, or belongs to another room."
      >
        <Button title="See the to-dos" onPress={openTodos} />
      </EmptyState>
    </Screen>
  );
}

export default function TodoDetailScreen({ route: { params } }) {
  return <TodoPage key={params.todoId} todoId={params.todoId} />;
}
