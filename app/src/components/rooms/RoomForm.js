import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { addDays, daysBetween } from '../../../../core/dates.js';
import { roomSchema } from '../../../../core/schemas/room.js';
import { plural } from '../../../../core/text.js';
import { selectToday } from '../../store/deviceSlice.js';
import Card from '../../ui/Card.js';
import Form from '../../ui/forms/Form.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import Screen from '../../ui/Screen.js';
import { spacing } from '../../ui/theme.js';
import DiscardGuard from '../navigation/DiscardGuard.js';

const PRESET_WEEKS = [2, 4, 8];

// Both the first and the last day count.
const endPresets = (startDate) =>
  PRESET_WEEKS.map((weeks) => ({
    title: plural(weeks, 'week'),
    date: addDays(startDate, weeks * 7 - 1),
  }));

const lengthOf = ({ startDate, endDate }) =>
  endDate >= startDate ? `${plural(daysBetween(startDate, endDate) + 1, 'day')} in all` : undefined;

/**
 * `onSave(values, setErrors)` returns a result, or null to stay. `onSaved(result)` follows once
 * leaving no longer asks a question. `children(values)` draws more below the fields.
 */
export default function RoomForm({ initialValues, submitTitle, onSave, onSaved, children }) {
  const today = useSelector(selectToday);
  const [saved, setSaved] = useState(null);
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  return (
    <Form
      initialValues={initialValues}
      validationSchema={roomSchema}
      onSubmit={async (values, { setErrors }) => setSaved(onSave(values, setErrors))}
    >
      {({ values, dirty }) => (
        <Screen footer={<SubmitButton title={submitTitle} disabled={saved !== null} />}>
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
          {children?.(values)}
          <DiscardGuard dirty={dirty && !saved} />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
