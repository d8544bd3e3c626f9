import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { nudgeSchema } from '../../../../../core/nudges/schemas.js';
import { Refusal } from '../../../../../core/refusal.js';
import { record } from '../../../../../core/schemas/fields.js';
import { newId } from '../../../services/newId.js';
import Form from '../../../ui/forms/Form.js';
import SubmitButton from '../../../ui/forms/SubmitButton.js';
import { SendIcon } from '../../../ui/icons.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import NudgeWordsField from './NudgeWordsField.js';
import RefusalBanner from './RefusalBanner.js';

// `preset` is the chosen words, or null for one's own, which are kept while a preset is tried.
const formSchema = record({
  ownWords: nudgeSchema.fields.message.when('$preset', {
    is: null,
    then: (words) => words.required('Write a few words, or pick a message above.'),
    otherwise: (words) => words.transform(() => null),
  }),
});

// Formik redraws twice before it submits, and the nudge would wait for the whole sheet each time.
const Contents = memo(function Contents({
  presets,
  refusal,
  cautions,
  submit,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {refusal && <RefusalBanner refusal={refusal} />}
          <SubmitButton icon={SendIcon} busyTitle="Sending…" {...submit} />
        </>
      }
    >
      {!refusal && cautions}
      <NudgeWordsField presets={presets} />
      {children}
    </Sheet>
  );
});

/** A sheet for the words of a nudge. `onSend({ message, aboutId }, key)` may throw a Refusal. */
export default function NudgeForm({ aboutId = null, onSend, ...contents }) {
  const [refusal, setRefusal] = useState(null);
  // One for all tries, so that a nudge whose answer was lost is neither sent twice nor refused.
  const [key] = useState(newId);

  async function handleSubmit(values) {
    try {
      await onSend({ message: values.preset ?? values.ownWords, aboutId: values.aboutId }, key);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // On a small phone the banner would squeeze the field against the keyboard.
      Keyboard.dismiss();
      setRefusal(error);
    }
  }

  return (
    <Form
      initialValues={{ preset: contents.presets[0].message, ownWords: '', aboutId }}
      validationSchema={formSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <Contents {...contents} refusal={refusal} dirty={Boolean(values.ownWords.trim())} />
      )}
    </Form>
  );
}
