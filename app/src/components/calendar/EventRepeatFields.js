import { useFormikContext } from 'formik';
import { useSelector } from 'react-redux';
import { addDays } from '../../../../core/dates.js';
import { lastRepeatOf, weeklyDates } from '../../../../core/schemas/event.js';
import { plural } from '../../../../core/text.js';
import { selectRoom } from '../../store/roomSelectors.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import SwitchRow from '../../ui/SwitchRow.js';

const WEEKS_PAST_THE_END = 4;

export default function EventRepeatFields({ today }) {
  const { values, errors, setFieldValue } = useFormikContext();
  const endDate = useSelector((state) => selectRoom(state)?.endDate);
  const { date, repeatUntil } = values;
  const [min, max] = [addDays(date, 7), lastRepeatOf(date)];
  const offered = endDate >= min ? [endDate, max].sort()[0] : addDays(date, 7 * WEEKS_PAST_THE_END);

  return (
    <>
      <SwitchRow
        title="Repeat weekly"
        value={repeatUntil !== null}
        amongFields
        onChange={(repeats) => setFieldValue('repeatUntil', repeats ? offered : null)}
      />
      {repeatUntil && (
        <FormDateField
          name="repeatUntil"
          label="Until"
          today={today}
          min={min}
          max={max}
          error={errors.repeatUntil}
          hint={plural(weeklyDates(date, repeatUntil).length, 'event')}
        />
      )}
    </>
  );
}
