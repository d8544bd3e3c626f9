import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { profileSchema } from '../../../../core/schemas/account.js';
import { selectUser } from '../../store/sessionSlice.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import { useSave } from '../shared/useSave.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import { spacing } from '../../ui/theme.js';
import { showToast } from '../../ui/feedback/toast.js';
import AvatarPicker from './AvatarPicker.js';

function describeSignIn(authSubject) {
  const [, address] = /^email:(.*)/.exec(authSubject) ?? [];
  if (address) return `Signed in as ${address}`;
  return authSubject.startsWith('apple:') ? 'Signed in with Apple' : null;
}

export default function ProfileCard() {
  const user = useSelector(selectUser);
  const save = useSave();

  async function handleSubmit(body, { setErrors, resetForm }) {
    const write = save('me.update', { body }, setErrors);
    if (!write) return;
    resetForm({ values: write.body });
    showToast({ title: 'Name changed' });
  }

  return (
    <Card style={styles.card}>
      <AvatarPicker user={user} />
      <Form
        enableReinitialize
        initialValues={{ displayName: user.displayName }}
        validationSchema={profileSchema}
        onSubmit={handleSubmit}
      >
        {({ dirty, resetForm }) => (
          <>
            <FormTextField
              name="displayName"
              label="Display name"
              autoComplete="nickname"
              submits
              eager
            />
            {dirty && <SubmitButton title="Save name" small />}
            <DiscardGuard dirty={dirty} title="Discard your new name?" onDiscard={resetForm} />
          </>
        )}
      </Form>
      <AppText variant="meta" tone="muted">
        {describeSignIn(user.authSubject)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
