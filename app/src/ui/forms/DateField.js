import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { dateOf, shortDate, weekdayName } from '../../../../core/dates.js';
import Chip from '../Chip.js';
import { CalendarIcon } from '../icons.js';
import DatePickerModal from '../pickers/DatePickerModal';
import Row from '../layout/Row.js';
import { spacing } from '../theme.js';
import SelectField from './SelectField.js';

/** Takes and gives 'YYYY-MM-DD', or null for no date. */
export default function DateField({
  label,
  value,
  today = dateOf(new Date()),
  min,
  max,
  presets,
  clearable,
  disabled,
  onChange,
  ...fieldProps
}) {
  const [picking, setPicking] = useState(false);
  const chips = presets?.map(({ title, date }) => (
    <Chip
      key={title}
      title={title}
      selected={date === value}
      disabled={disabled}
      onPress={() => onChange(date)}
      style={styles.preset}
    />
  ));

  return (
    <>
      <SelectField
        label={label}
        text={value && `${weekdayName(value)} ${shortDate(value, today)}`}
        placeholder="Choose a date"
        icon={CalendarIcon}
        above={chips && <Row wrap>{chips}</Row>}
        disabled={disabled}
        onPress={() => setPicking(true)}
        onClear={clearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      <DatePickerModal
        visible={picking}
        title={label}
        value={value}
        today={today}
        min={min}
        max={max}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
