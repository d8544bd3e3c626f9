import { useState } from 'react';
import IconButton from '../../ui/IconButton.js';
import { BellRingIcon } from '../../ui/icons.js';
import NudgeSheet from '../nudges/NudgeSheet.js';

/** For rows, where a worded button would leave a small phone no room for the row's own words. */
export default function NudgeIconButton({ label, toId, todoId }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        tinted
        icon={BellRingIcon}
        size={20}
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && <NudgeSheet toId={toId} todoId={todoId} onClose={() => setOpen(false)} />}
    </>
  );
}
