import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

// iOS drops a modal, share sheet or photo picker presented while another is still being dismissed.
// React Native reports no dismissal for an unmounted Modal, so we wait out a few frames.
const IOS_DISMISSAL_MS = 150;

function afterModalCloses(callback) {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_MS);
  else callback();
}

/** Closes a modal and then acts, so that the action may present or close another. */
export function closeThen(onClose, act) {
  onClose();
  afterModalCloses(act);
}

/** The modals that want to be shown from one screen or modal, first come first served. */
export function createModalQueue(onBusyChange) {
  const waiting = [];
  return {
    join(onTurn) {
      waiting.push(onTurn);
      onBusyChange?.(true);
      if (waiting.length === 1) onTurn();
    },
    leave(onTurn) {
      const place = waiting.indexOf(onTurn);
      waiting.splice(place, 1);
      onBusyChange?.(waiting.length > 0);
      if (place === 0) waiting[0]?.();
    },
  };
}

export const ModalQueueContext = createContext(createModalQueue());

/**
 * iOS shows one modal at a time from each presenter, so siblings take turns. They do on every
 * platform, so that what works in a browser works there. To stack two, put one inside the other.
 */
export function useModalTurn() {
  const queue = useContext(ModalQueueContext);
  const [hasTurn, setHasTurn] = useState(false);
  useEffect(() => {
    const handleTurn = () => setHasTurn(true);
    queue.join(handleTurn);
    return () => afterModalCloses(() => queue.leave(handleTurn));
  }, [queue]);
  return hasTurn;
}
