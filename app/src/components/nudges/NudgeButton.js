import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNextTryAt } from '../../store/notifications/nudgeSelectors.js';
import { selectName } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import Button from '../../ui/Button.js';
import { CheckIcon, HandIcon } from '../../ui/icons.js';
import NudgeSheet from './NudgeSheet.js';

export default function NudgeButton({ toId, todoId }) {
  const isMe = useSelector(selectUserId) === toId;
  const name = useSelector((state) => selectName(state, toId));
  const isNudged = useSelector((state) => Boolean(selectNextTryAt(state, toId)));
  const [isOpen, setIsOpen] = useState(false);
  if (isMe) return null;

  const title = isNudged ? 'Nudged' : 'Nudge';
  return (
    <>
      <Button
        small
        variant={isNudged ? 'plain' : 'secondary'}
        icon={isNudged ? CheckIcon : HandIcon}
        title={title}
        label={`${title} ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NudgeSheet toId={toId} todoId={todoId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
