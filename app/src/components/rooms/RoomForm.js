import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { daysBetween } from '../../../../core/dates.js';
import { roomSchema } from '../../../../core/schemas/room.js';
import { plural } from '../../../../core/text.js';
import { selectToday } from '../../store/deviceSlice.js';
import Card from '../../ui/layout/Card.js';
import Form from '../../ui/forms/Form.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import { endPresets } from './periodPresets.js';

const DATES_OFFSET = 200;

const lengthOf = ({ startDate, endDate }) =>
  endDate >= startDate ? `${plural(daysBetween(startDate, endDate) + 1, 'day')} in all` : undefined;

/**
 * `onSave(values, setErrors)` returns a result, or null to stay. `onSaved(result)` follows once
 * leaving no longer asks a question. `children({ values, setFieldValue, scrollTo })` draws more below
 * the fields, and `hasMore` says that it holds input of its own.
 */
export default function RoomForm({
  initialValues,
  submitTitle,
  onSave,
  onSaved,
  hasMore,
  children,
}) {
  const today = useSelector(selectToday);
  const [saved, setSaved] = useState(null);
  const scroller = useRef(null);
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  // The form itself brings only faulty text into view, and the dates may lie below the fold.
  async function handleSubmitPress({ submitForm, values }) {
    await submitForm();
    if (values.name && values.goal && values.endDate < values.startDate)
      scroller.current?.scrollTo({ y: DATES_OFFSET });
  }

  return (
    <Form
      initialValues={initialValues}
      validationSchema={roomSchema}
      onSubmit={async (values, { setErrors }) => setSaved(onSave(values, setErrors))}
    >
      {({ values, dirty, submitForm, setFieldValue }) => (
        <Screen
          scrollRef={scroller}
          footer={
            <SubmitButton
              title={submitTitle}
              disabled={saved !== null}
              onPress={() => handleSubmitPress({ submitForm, values })}
            />
          }
        >
          <Card style={styles.fields}>
            <FormTextField
              name="name"
              label="Room name"
              placeholder="Biology project"
              next="goal"
              eager
            />
            <FormTextField
              name="goal"
              label="Goal"
              placeholder="What will the team have done by the end?"
              multiline
              eager
            />
            <FormDateField name="startDate" label="Start date" today={today} />
            <FormDateField
              name="endDate"
              label="End date"
              today={today}
              presets={endPresets(values.startDate)}
              hint={lengthOf(values)}
            />
          </Card>
          {children?.({
            values,
            setFieldValue,
            scrollTo: (y) => scroller.current?.scrollTo({ y }),
          })}
          <DiscardGuard dirty={(dirty || Boolean(hasMore)) && !saved} />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
