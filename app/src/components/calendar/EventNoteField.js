import { useField } from 'formik';
import { mergeText } from '../../../../core/mergeText.js';
import { eventSchema } from '../../../../core/schemas/event.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import TextClash from '../shared/forms/TextClash.js';

export const cleanNote = (text) => eventSchema.fields.note.cast(text, { assert: false });

/** `base` is the note that the user has seen, and `stored` the one that the room holds now. */
export default function EventNoteField({ base, stored = base, onSeen }) {
  const [{ value }, , { setValue }] = useField('note');
  const mine = cleanNote(value);
  const clashes = stored !== base && mine !== base && mine !== stored;

  function settleOn(note) {
    setValue(note);
    onSeen(stored);
  }

  return (
    <>
      <FormTextField name="note" label="Note (optional)" multiline eager />
      {clashes && (
        <TextClash
          noun="note"
          theirs={stored}
          onKeepBoth={() => settleOn(mergeText({ base, theirs: stored, mine: value }))}
          onUseMine={() => settleOn(value)}
          onUseTheirs={() => settleOn(stored)}
        />
      )}
    </>
  );
}
