import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import FormTimeField from '../../ui/forms/FormTimeField.js';
import Row from '../../ui/layout/Row.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import { endAfterMove } from './eventTimes.js';

export default function EventTimeFields() {
  const { values, setValues, setFieldValue } = useFormikContext();

  function handleStartChange(startTime) {
    setValues({ ...values, startTime, endTime: endAfterMove(values, startTime) });
  }

  return (
    <>
      <SwitchRow
        title="All day"
        value={values.allDay}
        style={styles.allDay}
        onChange={(allDay) => setFieldValue('allDay', allDay)}
      />
      {!values.allDay && (
        <Row gap={spacing.md} style={styles.times}>
          <FormTimeField
            name="startTime"
            label="Start"
            style={styles.time}
            onChange={handleStartChange}
          />
          <FormTimeField name="endTime" label="End" style={styles.time} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  allDay: { marginHorizontal: -spacing.card, marginVertical: -spacing.xs },
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
});
