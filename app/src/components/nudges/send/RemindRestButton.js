import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTheRest } from '../../../store/notifications/nudgeSelectors.js';
import Button from '../../../ui/Button.js';
import { HandIcon } from '../../../ui/icons.js';
import RemindRestSheet from './RemindRestSheet.js';

/** For an Everyone to-do or today's routine, while a teammate has yet to do it. */
export default function RemindRestButton({ todoId, routineId, title, style }) {
  const hasRest = useSelector((state) => selectTheRest(state, todoId, routineId).length > 0);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {hasRest && (
        <Button
          small
          variant="secondary"
          icon={HandIcon}
          title="Remind the rest"
          style={style}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <RemindRestSheet {...{ todoId, routineId, title }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
