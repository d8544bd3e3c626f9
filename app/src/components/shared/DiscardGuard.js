import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

/** While `dirty`, any way of leaving the screen first asks whether to throw its input away. */
export default function DiscardGuard({ dirty, title = 'Discard your changes?' }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(dirty, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return (
    <ConfirmModal
      visible={heldAction !== null}
      title={title}
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      danger
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
