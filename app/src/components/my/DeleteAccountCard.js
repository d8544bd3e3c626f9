import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { FORMER_MEMBER } from '../../../../core/roomState.js';
import { deleteAccount } from '../../store/accountActions.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { themed } from '../../ui/useTheme.js';
import { showToast } from '../../ui/feedback/toast.js';

export default function DeleteAccountCard() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const [step, setStep] = useState(null);

  async function handleDelete() {
    setStep('deleting');
    try {
      if (await dispatch(deleteAccount())) return showToast({ title: 'Account deleted' });
      setStep(null);
      showToast({
        type: 'info',
        title: 'No answer from the server',
        text: 'This needs a connection. If you are still signed in once you are online, try again.',
      });
    } catch (error) {
      setStep(null);
      showToast({ type: 'error', title: 'Couldn’t delete your account', text: error.message });
    }
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="danger">
        Deleting your account takes you out of every room. What you added stays there under “
        {FORMER_MEMBER}”.
      </AppText>
      <Button
        title="Delete account"
        variant="danger"
        small
        busy={step === 'deleting'}
        busyTitle="Deleting…"
        onPress={() => setStep('confirming')}
      />
      <ConfirmModal
        visible={step === 'confirming'}
        title="Delete your account?"
        text="Your profile, your messages to us and any unsent changes are erased. This can’t be undone."
        confirmTitle="Delete"
        danger
        onConfirm={handleDelete}
        onClose={() => setStep(null)}
      />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    card: { backgroundColor: colors.dangerTint },
  }),
);
