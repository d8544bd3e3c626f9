import { useState } from 'react';
import { inquirySchema } from '../../../../core/schemas/account.js';
import Banner from '../../ui/feedback/Banner.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { BLANK_INQUIRY, useSendInquiry } from './useSendInquiry.js';

const WHAT_IS_SEEN = {
  person: 'this person’s name and picture. The person is not told.',
  photo: 'this photo. Whoever added it is not told.',
  nudge: 'this nudge. Its sender is not told.',
};

export default function ReportAbuseSheet({ abuse, onClose }) {
  const [isGone, setIsGone] = useState(false);
  const send = useSendInquiry({ onTargetGone: () => setIsGone(true) });
  const seen = `Whoever runs this server will see your message and ${WHAT_IS_SEEN[abuse.kind]}`;

  async function handleSubmit(values) {
    if (await send(isGone ? values : { ...values, abuse })) onClose();
  }

  return (
    <FormSheet
      title="Report abuse"
      subtitle={isGone ? undefined : seen}
      submitTitle={isGone ? 'Send the message alone' : 'Send report'}
      busyTitle="Sending…"
      initialValues={BLANK_INQUIRY}
      validationSchema={inquirySchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {isGone && (
        <Banner
          tone="warning"
          title={`This ${abuse.kind} is no longer here`}
          text="Your message can still go to whoever runs this server. Say who it is about."
        />
      )}
      <FormTextField name="message" label="What is wrong?" multiline eager />
    </FormSheet>
  );
}
