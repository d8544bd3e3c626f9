import { Platform } from 'react-native';
import { dateOf, startOfDate } from '../../../../core/dates.js';
import { openingDate } from './openingDate.js';
import SystemPickerModal from './SystemPickerModal.js';

const MONDAY = 1;

export default function DatePickerModal({
  visible = true,
  value,
  today,
  min,
  max,
  onPick,
  onClose,
}) {
  if (!visible) return null;
  return (
    <SystemPickerModal
      mode="date"
      display={Platform.select({ ios: 'inline', default: 'default' })}
      firstDayOfWeek={MONDAY}
      date={startOfDate(openingDate({ value, today, min, max }))}
      minimumDate={min ? startOfDate(min) : undefined}
      maximumDate={max ? startOfDate(max) : undefined}
      onPick={(picked) => onPick(dateOf(picked))}
      onClose={onClose}
    />
  );
}
