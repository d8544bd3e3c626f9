import { FormikProvider, useFormik } from 'formik';
import { createContext, useEffect, useEffectEvent, useState } from 'react';

/** The form's text inputs by name, in the order in which they appeared. */
export const FormInputsContext = createContext(null);

/** Formik, plus focus: a refused submit puts the cursor in the first text field at fault. */
export default function Form({ children, ...formikConfig }) {
  const formik = useFormik(formikConfig);
  const [inputs] = useState(() => new Map());
  const { submitCount, isSubmitting, errors } = formik;

  const focusFirstFault = useEffectEvent(() => {
    const name = [...inputs.keys()].find((candidate) => errors[candidate]);
    inputs.get(name)?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstFault();
  }, [submitCount, isSubmitting]);

  return (
    <FormikProvider value={formik}>
      <FormInputsContext value={inputs}>
        {typeof children === 'function' ? children(formik) : children}
      </FormInputsContext>
    </FormikProvider>
  );
}
