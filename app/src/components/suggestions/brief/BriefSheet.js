import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Refusal } from '../../../../../core/refusal.js';
import { BRIEF_LENGTH, PDF_LIMITS } from '../../../../../core/suggestions/requestSchema.js';
import { cleanParagraphs, fitsIn } from '../../../../../core/text.js';
import { readBrief } from '../../../store/suggestions/requests.js';
import Button from '../../../ui/Button.js';
import Banner from '../../../ui/feedback/Banner.js';
import TextField from '../../../ui/forms/TextField.js';
import { FileTextIcon, SparklesIcon } from '../../../ui/icons.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { pickPdf } from './pickPdf.js';

const LIMIT = `${BRIEF_LENGTH.toLocaleString('en')} characters`;
const TOO_LONG = `A brief can have up to ${LIMIT}. Keep the parts with the dates and the work.`;
const CUT = `Up to ${LIMIT} or ${PDF_LIMITS.pages} pages are read. Check that the deadlines are below.`;
const NOT_OPENED = 'The file could not be opened. Try again, or paste its text.';

/** Takes a brief's text, typed or read from a PDF. `onDone` gets it, or nothing once it is emptied. */
export default function BriefSheet({ brief = '', onDone, onClose }) {
  const dispatch = useDispatch();
  const [typed, setTyped] = useState(brief);
  const [isEarly, setIsEarly] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [note, setNote] = useState(null);
  const reading = useRef(null);
  useEffect(() => () => reading.current?.abort(), []);

  const text = cleanParagraphs(typed);
  const isTooLong = !fitsIn(text, BRIEF_LENGTH);
  const error =
    (isTooLong && TOO_LONG) || (isEarly && !text && 'Paste the brief, or choose a PDF.');
  const isRemoval = Boolean(brief) && !text;

  async function addTextOf(pdf) {
    setNote(null);
    setIsReading(true);
    reading.current = new AbortController();
    const read = await dispatch(readBrief(pdf, reading.current.signal));
    // After what is there, so that nothing typed is lost and two files can be joined.
    setTyped((before) => [before.trim(), read.text].filter(Boolean).join('\n\n'));
    if (read.truncated) setNote({ tone: 'warning', title: 'Only its first part fits', text: CUT });
  }

  async function handlePdf() {
    try {
      await pickPdf(addTextOf);
    } catch (failure) {
      const cause = failure instanceof Refusal ? failure.message : NOT_OPENED;
      setNote({ tone: 'danger', title: 'The file was not read', text: cause });
    }
    setIsReading(false);
  }

  function handleSubmit() {
    setIsEarly(true);
    if (isTooLong || (!text && !isRemoval)) return;
    onClose();
    onDone(text || undefined);
  }

  return (
    <Sheet
      title="Plan from a brief"
      subtitle="An assignment sheet or a syllabus. It goes only to your team’s server, and is not stored."
      dirty={text !== brief}
      onClose={onClose}
      footer={
        <Button
          icon={SparklesIcon}
          title={isRemoval ? 'Plan without a brief' : 'Make a plan'}
          disabled={isReading}
          onPress={handleSubmit}
        />
      }
    >
      <Button
        small
        variant="secondary"
        icon={FileTextIcon}
        title="Choose a PDF"
        busy={isReading}
        busyTitle="Reading the PDF…"
        onPress={handlePdf}
      />
      {note && <Banner {...note} />}
      <TextField
        label="Brief"
        placeholder="Or paste it here, with its dates"
        multiline
        value={typed}
        error={error || undefined}
        hint={`Up to ${LIMIT}.`}
        inputStyle={styles.brief}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A phone's field would otherwise grow with its text, and push the error far out of sight.
  brief: { height: 180 },
});
