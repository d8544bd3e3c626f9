import Sheet from '../overlays/Sheet.js';
import Form from './Form.js';
import SubmitButton from './SubmitButton.js';

/** A short form in a sheet, shown while mounted. It takes Formik's props beside its own. */
export default function FormSheet({
  title,
  subtitle,
  submitTitle = 'Save',
  busyTitle,
  onClose,
  children,
  ...formikConfig
}) {
  return (
    <Form {...formikConfig}>
      {(formik) => (
        <Sheet
          title={title}
          subtitle={subtitle}
          dirty={formik.dirty}
          footer={<SubmitButton title={submitTitle} busyTitle={busyTitle} />}
          onClose={onClose}
        >
          {typeof children === 'function' ? children(formik) : children}
        </Sheet>
      )}
    </Form>
  );
}
