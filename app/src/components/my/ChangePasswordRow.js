import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PASSWORD_LENGTH } from '../../../../core/limits.js';
import { passwordChangeSchema } from '../../../../core/schemas/account.js';
import { changePassword } from '../../store/sessionActions.js';
import { selectUser } from '../../store/sessionSlice.js';
import Banner from '../../ui/feedback/Banner.js';
import { showToast } from '../../ui/feedback/toast.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { KeyRoundIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';

const selectHasPassword = (state) => selectUser(state)?.authSubject.startsWith('email:');

function PasswordSheet({ onClose }) {
  const dispatch = useDispatch();

  async function handleSubmit(values, { setErrors, setStatus }) {
    setStatus(undefined);
    try {
      await dispatch(changePassword(values));
      onClose();
      showToast({ title: 'Password changed' });
    } catch (error) {
      if (error.details?.fields) setErrors(error.details.fields);
      else setStatus(error.message);
    }
  }

  return (
    <FormSheet
      title="Change password"
      subtitle="Your other devices will be signed out, and My calendar’s address will end."
      busyTitle="Saving…"
      initialValues={{ password: '', newPassword: '' }}
      validationSchema={passwordChangeSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {({ status }) => (
        <>
          {status && <Banner tone="danger" text={status} />}
          <FormTextField
            name="password"
            label="Current password"
            secure
            autoFocus
            next="newPassword"
            autoComplete="current-password"
          />
          <FormTextField
            name="newPassword"
            label="New password"
            hint={`${PASSWORD_LENGTH.min} characters or more.`}
            secure
            submits
            autoComplete="new-password"
          />
        </>
      )}
    </FormSheet>
  );
}

export default function ChangePasswordRow() {
  const hasPassword = useSelector(selectHasPassword);
  const [isOpen, setIsOpen] = useState(false);
  if (!hasPassword) return null;
  return (
    <>
      <ListRow
        icon={KeyRoundIcon}
        title="Change password"
        divider
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasswordSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
