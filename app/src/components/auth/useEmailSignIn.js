import { useDispatch } from 'react-redux';
import { signIn } from '../../store/sessionActions.js';

/** The same sentence wherever a retry may help, with the cause where the user can act on it. */
export function failureStatus(error) {
  if (error?.code === 'suspended') return { title: 'Account suspended', text: error.message };
  const hasCause = error?.code === 'offline' || error?.code === 'too_often';
  return { title: 'Sign-in failed, try again', text: hasCause ? error.message : undefined };
}

/** A form's onSubmit. */
export function useEmailSignIn({ create }) {
  const dispatch = useDispatch();
  return async (values, { setErrors, setStatus }) => {
    setStatus(undefined);
    try {
      await dispatch(signIn('email', { ...values, create }));
    } catch (error) {
      if (error.details?.fields) setErrors(error.details.fields);
      else setStatus(failureStatus(error));
    }
  };
}
