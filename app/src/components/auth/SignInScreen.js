import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readInviteCode } from '../../../../core/inviteCode.js';
import { signInSchema } from '../../../../core/schemas/account.js';
import { keepInvite } from '../../store/inviteSlice.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import Sheet from '../../ui/overlays/Sheet.js';
import AuthCard from './AuthCard.js';
import EmailField from './EmailField.js';
import { useEmailSignIn } from './useEmailSignIn.js';

export default function SignInScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const handleSubmit = useEmailSignIn({ create: false });
  const [isHelping, setIsHelping] = useState(false);
  const inviteCode = params?.next && readInviteCode(`/${params.next}`);

  useEffect(() => {
    if (inviteCode) dispatch(keepInvite(inviteCode));
  }, [inviteCode, dispatch]);

  const footer = (
    <>
      <Button
        title="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignUp', params)}
      />
      <Button
        title="Forgot your password?"
        variant="plain"
        small
        onPress={() => setIsHelping(true)}
      />
    </>
  );
  return (
    <Form
      initialValues={{ email: '', password: '' }}
      validationSchema={signInSchema}
      onSubmit={handleSubmit}
    >
      <AuthCard
        greeting="Reach your team’s goal on time."
        submitTitle="Sign in"
        busyTitle="Signing in…"
        footer={footer}
      >
        <EmailField />
        <FormTextField
          name="password"
          label="Password"
          secure
          submits
          autoComplete="current-password"
        />
      </AuthCard>
      <Sheet visible={isHelping} title="Forgot your password?" onClose={() => setIsHelping(false)}>
        <AppText>
          Goal Rooms sends no e-mail. Tell whoever runs your team’s server the address that you
          signed up with, and they can set a new password for you. Your rooms stay as they are.
        </AppText>
      </Sheet>
    </Form>
  );
}
