import { useFormikContext } from 'formik';
import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { nudgeSchema } from '../../../../../core/nudges/schemas.js';
import { Refusal } from '../../../../../core/refusal.js';
import { record } from '../../../../../core/schemas/fields.js';
import { newId } from '../../../services/newId.js';
import Button from '../../../ui/Button.js';
import Form from '../../../ui/forms/Form.js';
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

/** Formik would draw the busy sheet before it sends. Here the nudge leaves first, if it is valid. */
function SendButton({ title, onSubmit }) {
  const { values, isSubmitting, setSubmitting, submitForm } = useFormikContext();

  function handlePress() {
    if (!formSchema.isValidSync(values, { context: values })) return submitForm();
    const sending = onSubmit(values);
    setSubmitting(true);
    return sending.finally(() => setSubmitting(false));
  }
  return (
    <Button
      icon={SendIcon}
      title={title}
      busy={isSubmitting}
      busyTitle="Sending…"
      onPress={handlePress}
    />
  );
}

// Typing redraws the field, and not the sheet around it.
const Contents = memo(function Contents({
  presets,
  refusal,
  cautions,
  sendTitle,
  onSubmit,
  children,
  ...sheetProps
}) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {refusal && <RefusalBanner refusal={refusal} />}
          <SendButton title={sendTitle} onSubmit={onSubmit} />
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
        <Contents
          {...contents}
          refusal={refusal}
          onSubmit={handleSubmit}
          dirty={Boolean(values.ownWords.trim())}
        />
      )}
    </Form>
  );
}
