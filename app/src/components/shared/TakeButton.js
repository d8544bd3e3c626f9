import { useSelector } from 'react-redux';
import { selectUserId } from '../../store/sessionSlice.js';
import Button from '../../ui/Button.js';
import { HandHelpingIcon } from '../../ui/icons.js';
import { useTodoActions } from './useTodoActions.js';

/** Takes over a teammate's to-do. Their copy of an Everyone to-do is theirs alone. */
export default function TakeButton({ todo, variant }) {
  const { take } = useTodoActions();
  const myId = useSelector(selectUserId);
  if (todo.assigneeId === myId || todo.groupId) return null;
  return (
    <Button
      small
      variant={variant}
      icon={HandHelpingIcon}
      title="Take this one"
      onPress={() => take(todo)}
    />
  );
}
