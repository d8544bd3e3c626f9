import { useField, useFormikContext } from 'formik';

/** The props that bind a picked, not typed, value to the form. */
export function useChoiceField(name) {
  const { isSubmitting, submitCount } = useFormikContext();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    disabled: isSubmitting,
    onChange(choice) {
      setTouched(true, false);
      setValue(choice);
    },
  };
}
