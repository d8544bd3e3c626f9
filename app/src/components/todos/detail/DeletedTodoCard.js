import { useSelector } from 'react-redux';
import { isMember } from '../../../../../core/roomState.js';
import { selectRecord, selectRoomState } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import Banner from '../../../ui/feedback/Banner.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { UndoIcon } from '../../../ui/icons.js';

/** A to-do deleted while it was open. Its children are the text fields, with whatever was typed. */
export default function DeletedTodoCard({ todo, onRestored, children }) {
  const save = useSave();
  const { title, memo, dueDate, size } = todo;
  const categoryId = useSelector((state) => selectRecord(state, 'categories', todo.categoryId)?.id);
  const assigneeId = useSelector((state) =>
    isMember(selectRoomState(state), todo.assigneeId) ? todo.assigneeId : null,
  );

  function handleRestore() {
    const write = save('todo.create', {
      body: { title, memo, dueDate, size, categoryId, assigneeId },
    });
    if (write) onRestored(write.id);
  }

  return (
    <>
      <Banner
        tone="warning"
        title="This to-do has been deleted"
        text="Its words are still here until you leave."
      />
      <Card>{children}</Card>
      <Button title="Add it again" icon={UndoIcon} onPress={handleRestore} />
    </>
  );
}
