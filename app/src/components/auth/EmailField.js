import FormTextField from '../../ui/forms/FormTextField.js';

export default function EmailField() {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      next="password"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
