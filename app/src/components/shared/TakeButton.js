import { useSelector } from 'react-redux';
import { selectUserId } from '../../store/sessionSlice.js';
import Button from '../../ui/Button.js';
import { HandHelpingIcon } from '../../ui/icons.js';
import { useReassign } from './useReassign.js';

/** Takes over a teammate's to-do. Their copy of an Everyone to-do is theirs alone. */
export default function TakeButton({ todo, variant }) {
  const reassign = useReassign();
  const myId = useSelector(selectUserId);
  if (todo.assigneeId === myId || todo.groupId) return null;
  return (
    <Button
      small
      variant={variant}
      icon={HandHelpingIcon}
      title="Take this one"
      onPress={() => reassign([{ todo, to: myId }], 'It is yours now')}
    />
  );
}
