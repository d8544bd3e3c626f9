import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import { clockLabel } from '../../../../core/dates.js';
import { ownTimeLabel } from '../../../../core/events/ownTimes.js';
import { placeOf } from '../../../../core/timeZones.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import FormTimeField from '../../ui/forms/FormTimeField.js';
import Row from '../../ui/layout/Row.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import { END_OF_DAY, endAfterMove, runsPastMidnight } from './eventTimes.js';

/** The times are those of `timeZone`, which is the maker's. */
export default function EventTimeFields({ timeZone }) {
  const { values, setValues, setFieldValue } = useFormikContext();
  const ownTime = !values.allDay && ownTimeLabel({ ...values, timeZone });

  function handleStartChange(startTime) {
    setValues({ ...values, startTime, endTime: endAfterMove(values, startTime) });
  }

  return (
    <>
      <SwitchRow
        title="All day"
        value={values.allDay}
        amongFields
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
      {!values.allDay && runsPastMidnight(values) && (
        <Banner
          text="An event ends on the day it starts."
          action={{
            label: `End at ${clockLabel(END_OF_DAY)}`,
            onPress: () => setFieldValue('endTime', END_OF_DAY),
          }}
        />
      )}
      {ownTime && (
        <AppText variant="meta" tone="muted">
          {`These are the times in ${placeOf(timeZone)}. That is ${ownTime}.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
});
