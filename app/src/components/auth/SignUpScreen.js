import { PASSWORD_LENGTH } from '../../../../core/limits.js';
import { signUpSchema } from '../../../../core/schemas/account.js';
import Button from '../../ui/Button.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import AuthCard from './AuthCard.js';
import EmailField from './EmailField.js';
import { useEmailSignIn } from './useEmailSignIn.js';

export default function SignUpScreen({ navigation }) {
  const handleSubmit = useEmailSignIn({ create: true });

  return (
    <Form
      initialValues={{ displayName: '', email: '', password: '' }}
      validationSchema={signUpSchema}
      onSubmit={handleSubmit}
    >
      <AuthCard
        greeting="Create your account."
        submitTitle="Create account"
        busyTitle="Creating…"
        footer={
          <Button
            title="I have an account"
            variant="plain"
            small
            onPress={() => navigation.goBack()}
          />
        }
      >
        <FormTextField
          name="displayName"
          label="Name"
          hint="What your teammates will see."
          next="email"
          eager
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <FormTextField
          name="password"
          label="Password"
          hint={`${PASSWORD_LENGTH.min} characters or more.`}
          secure
          submits
          autoComplete="new-password"
        />
      </AuthCard>
    </Form>
  );
}
