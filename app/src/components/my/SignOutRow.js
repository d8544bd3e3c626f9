import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { plural } from '../../../../core/text.js';
import { selectPendingWrites, selectRefusedWrites } from '../../store/outbox/outboxSlice.js';
import { signOut } from '../../store/sessionActions.js';
import { LogOutIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

const countUnsaved = (state) =>
  selectPendingWrites(state).length + selectRefusedWrites(state).length;

export default function SignOutRow() {
  const dispatch = useDispatch();
  const unsaved = useSelector(countUnsaved);
  // The count when the warning opened, so that its words hold still while writes go out.
  const [warnedOf, setWarnedOf] = useState(0);
  const [isBusy, setIsBusy] = useState(false);

  function handleSignOut() {
    setIsBusy(true);
    dispatch(signOut());
  }

  return (
    <>
      <ListRow
        icon={LogOutIcon}
        title={isBusy ? 'Signing out…' : 'Sign out'}
        divider
        disabled={isBusy}
        onPress={() => (unsaved > 0 ? setWarnedOf(unsaved) : handleSignOut())}
      />
      <ConfirmModal
        visible={warnedOf > 0}
        title={`Sign out with ${plural(warnedOf, 'unsent change')}?`}
        text="What is unsent stays on this device until you sign in here again. Your team can’t see it before then."
        confirmTitle="Sign out"
        danger
        onConfirm={handleSignOut}
        onClose={() => setWarnedOf(0)}
      />
    </>
  );
}
