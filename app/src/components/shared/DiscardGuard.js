import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useUnsavedInput } from '../../ui/forms/unsavedInput.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

/**
 * While `dirty`, any way of leaving the screen first asks whether to throw its input away.
 * A screen that may stay mounted, as a tab does, empties its form in `onDiscard`.
 */
export default function DiscardGuard({ dirty, title = 'Discard your changes?', onDiscard }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  if (isDiscarded && !dirty) setIsDiscarded(false);
  const guards = dirty && !isDiscarded;
  const ask = (leave) => setHeld({ leave });
  usePreventRemove(guards, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useUnsavedInput(guards, ask);

  function handleDiscard() {
    setIsDiscarded(true);
    onDiscard?.();
    held.leave();
  }

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return (
    <ConfirmModal
      visible={held !== null}
      title={title}
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      danger
      onConfirm={handleDiscard}
      onClose={() => setHeld(null)}
    />
  );
}
