import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

/** Asks before going back loses what the form holds. */
export default function DiscardGuardModal() {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmModal
      visible={Boolean(leaving)}
      title="Discard your message?"
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      danger
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
