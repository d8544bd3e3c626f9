import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Refusal } from '../../../../core/refusal.js';
import { showToast } from '../../ui/feedback/toast.js';
import { queueWrite } from '../../store/outbox/outboxActions.js';

/**
 * save(type, { roomId, id, body }, setErrors?) queues a write and returns it. When the rules refuse
 * it, it returns null and shows why: under the fields through `setErrors`, or else in a toast.
 */
export function useSave() {
  const dispatch = useDispatch();
  return useCallback(
    (type, target, setErrors) => {
      try {
        return dispatch(queueWrite(type, target));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (setErrors && error.details.fields) setErrors(error.details.fields);
        else showToast({ type: 'error', title: error.message });
        return null;
      }
    },
    [dispatch],
  );
}
