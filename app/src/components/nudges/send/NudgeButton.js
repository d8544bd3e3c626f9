import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNextTryAt } from '../../../store/notifications/nudgeSelectors.js';
import { selectName } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import Button from '../../../ui/Button.js';
import IconButton from '../../../ui/IconButton.js';
import { CheckIcon, HandIcon } from '../../../ui/icons.js';
import NudgeSheet from './NudgeSheet.js';

/**
 * Shows nothing for oneself. `compact` is for rows, where a worded button would leave a small phone
 * no room. `subject` tells it from others that nudge the same person.
 */
export default function NudgeButton({ toId, todoId, subject, compact }) {
  const isMe = useSelector(selectUserId) === toId;
  const name = useSelector((state) => selectName(state, toId));
  const isNudged = useSelector((state) => Boolean(selectNextTryAt(state, toId)));
  const [isOpen, setIsOpen] = useState(false);
  if (isMe) return null;

  const title = isNudged ? 'Nudged' : 'Nudge';
  const buttonProps = {
    icon: isNudged ? CheckIcon : HandIcon,
    label: `${title} ${subject ?? name}`,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {compact ? (
        <IconButton tinted={!isNudged} size={20} {...buttonProps} />
      ) : (
        <Button small variant={isNudged ? 'plain' : 'secondary'} title={title} {...buttonProps} />
      )}
      {isOpen && <NudgeSheet toId={toId} todoId={todoId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
