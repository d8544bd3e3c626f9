import { inquirySchema } from '../../../../core/schemas/account.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { BLANK_INQUIRY, useSendInquiry } from './useSendInquiry.js';

const WHAT_IS_SEEN = {
  person: 'this person’s name and picture. The person is not told.',
  photo: 'this photo. Whoever added it is not told.',
  nudge: 'this nudge. Its sender is not told.',
};

export default function ReportAbuseSheet({ kind, id, onClose }) {
  const send = useSendInquiry();
  return (
    <FormSheet
      title="Report abuse"
      subtitle={`Whoever runs this server will see your message and ${WHAT_IS_SEEN[kind]}`}
      submitTitle="Send report"
      busyTitle="Sending…"
      initialValues={{ ...BLANK_INQUIRY, abuse: { kind, id } }}
      validationSchema={inquirySchema}
      onSubmit={async (values) => (await send(values)) && onClose()}
      onClose={onClose}
    >
      <FormTextField name="message" label="What is wrong?" multiline eager />
    </FormSheet>
  );
}
