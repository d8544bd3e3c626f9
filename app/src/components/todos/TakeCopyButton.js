import { useSave } from '../shared/useSave.js';
import IconButton from '../../ui/IconButton.js';
import { PlusIcon } from '../../ui/icons.js';

/** Stands in for the checkbox of an Everyone to-do that I have no copy of. */
export default function TakeCopyButton({ todo }) {
  const save = useSave();
  return (
    <IconButton
      icon={PlusIcon}
      label={`Add my copy of ${todo.title}`}
      onPress={() => save('todo.takeCopy', { body: { todoId: todo.id } })}
    />
  );
}
