import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNextTryAt } from '../../store/notifications/nudgeSelectors.js';
import IconButton from '../../ui/IconButton.js';
import { CheckIcon, HandIcon } from '../../ui/icons.js';
import NudgeSheet from '../nudges/NudgeSheet.js';

/** For rows, where a worded button would leave a small phone no room for the row's own words. */
export default function NudgeIconButton({ subject, toId, todoId }) {
  const nudged = useSelector((state) => Boolean(selectNextTryAt(state, toId)));
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        tinted={!nudged}
        icon={nudged ? CheckIcon : HandIcon}
        size={20}
        label={`${nudged ? 'Nudged' : 'Nudge'} ${subject}`}
        onPress={() => setOpen(true)}
      />
      {open && <NudgeSheet toId={toId} todoId={todoId} onClose={() => setOpen(false)} />}
    </>
  );
}
