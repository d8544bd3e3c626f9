import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isOpenFor } from '../../../../../core/nudges/rules.js';
import { nudgeSchema } from '../../../../../core/nudges/schemas.js';
import { PRESETS } from '../../../../../core/nudges/nudgeWords.js';
import { Refusal } from '../../../../../core/refusal.js';
import { record } from '../../../../../core/schemas/fields.js';
import { chatMessageFor, sendNudge } from '../../../store/notifications/nudgeActions.js';
import { selectName, selectRecord } from '../../../store/roomSelectors.js';
import Form from '../../../ui/forms/Form.js';
import SubmitButton from '../../../ui/forms/SubmitButton.js';
import { SendIcon } from '../../../ui/icons.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { shareText } from '../../../ui/sharing/shareText';
import { showToast } from '../../../ui/feedback/toast.js';
import AboutTodoField from './AboutTodoField.js';
import NudgeCautions from './NudgeCautions.js';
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
const Contents = memo(function Contents({ toId, name, dirty, refusal, onClose }) {
  return (
    <Sheet
      title={`Nudge ${name}`}
      subtitle="The feed shows that you nudged. Your words stay between the two of you."
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          {refusal && <RefusalBanner refusal={refusal} />}
          <SubmitButton icon={SendIcon} title="Send nudge" busyTitle="Sending…" />
        </>
      }
    >
      {!refusal && <NudgeCautions toId={toId} />}
      <NudgeWordsField />
      <AboutTodoField toId={toId} />
    </Sheet>
  );
});

export default function NudgeSheet({ toId, todoId, onClose }) {
  const dispatch = useDispatch();
  const name = useSelector((state) => selectName(state, toId));
  const isTodoOpen = useSelector((state) => isOpenFor(selectRecord(state, 'todos', todoId), toId));
  const [refusal, setRefusal] = useState(null);

  async function handleSubmit({ preset, ownWords, aboutId }) {
    try {
      const message = preset ?? ownWords;
      const nudge = await dispatch(sendNudge({ toId, todoId: aboutId, message }));
      onClose();
      showToast({
        title: `Nudge sent to ${name}`,
        action: {
          label: 'Send in chat',
          onPress: () => shareText(dispatch(chatMessageFor(nudge))),
        },
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // On a small phone the banner would squeeze the field against the keyboard.
      Keyboard.dismiss();
      setRefusal(error);
    }
  }

  return (
    <Form
      initialValues={{
        preset: PRESETS[0].message,
        ownWords: '',
        aboutId: isTodoOpen ? todoId : null,
      }}
      validationSchema={formSchema}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <Contents
          toId={toId}
          name={name}
          refusal={refusal}
          onClose={onClose}
          dirty={Boolean(values.ownWords.trim())}
        />
      )}
    </Form>
  );
}
