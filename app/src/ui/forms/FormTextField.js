import { useField, useFormikContext } from 'formik';
import { useCallback, useContext } from 'react';
import { FormInputsContext } from './Form.js';
import TextField from './TextField.js';

/**
 * The return key moves to the field named by `next`, or sends the form with `submits`.
 * An error shows on leaving the field or submitting; with `eager`, while typing.
 */
export default function FormTextField({ name, next, submits, eager, ...fieldProps }) {
  const { isSubmitting, submitCount, submitForm } = useFormikContext();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const inputs = useContext(FormInputsContext);
  const register = useCallback(
    (input) => {
      inputs.set(name, input);
    },
    [inputs, name],
  );

  function handleReturn() {
    if (next) inputs.get(next)?.focus();
    else if (submits && !isSubmitting) submitForm();
  }

  // Passing through an empty field is not yet a mistake.
  const showsError = submitCount > 0 || (Boolean(value) && (eager || touched));
  return (
    <TextField
      ref={register}
      value={value ?? ''}
      error={showsError ? error : undefined}
      readOnly={isSubmitting}
      enterKeyHint={fieldProps.multiline ? undefined : next ? 'next' : 'done'}
      keepFocus={Boolean(next)}
      onChangeText={(text) => setValue(text)}
      // Validating here would wipe an error that the server gave for this form.
      onBlur={() => setTouched(true, false)}
      onSubmitEditing={handleReturn}
      {...fieldProps}
    />
  );
}
