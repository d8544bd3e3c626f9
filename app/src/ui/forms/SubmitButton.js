import { useFormikContext } from 'formik';
import Button from '../Button.js';

export default function SubmitButton(buttonProps) {
  const { isSubmitting, submitForm } = useFormikContext();
  return <Button busy={isSubmitting} onPress={() => submitForm()} {...buttonProps} />;
}
