import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Refusal } from '../../../../core/refusal.js';
import { showToast } from '../../ui/feedback/toast.js';
import { queueWrite } from '../../store/outbox/outboxActions.js';

/** What `queue` returns, or null when the rules refuse it. Then it shows why. */
export function unlessRefused(queue, setErrors) {
  try {
    return queue();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (setErrors && error.details.fields) setErrors(error.details.fields);
    else showToast({ type: 'error', title: error.message });
    return null;
  }
}

/**
 * save(type, { roomId, id, body }, setErrors?) queues a write and returns it. When the rules refuse
 * it, it returns null and shows why: under the fields through `setErrors`, or else in a toast.
 */
export function useSave() {
  const dispatch = useDispatch();
  return useCallback(
    (type, target, setErrors) => unlessRefused(() => dispatch(queueWrite(type, target)), setErrors),
    [dispatch],
  );
}
