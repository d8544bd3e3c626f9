import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

/** While `active`, leaving the screen first calls `mayLeave`, and asks if that says no. */
export default function LeaveGuard({ active, mayLeave, ...questionProps }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(active, ({ data: { action } }) => {
    if (mayLeave()) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return (
    <ConfirmModal
      visible={heldAction !== null}
      danger
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
      {...questionProps}
    />
  );
}
