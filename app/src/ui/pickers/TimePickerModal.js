import { joinTime, splitTime } from './clockTime.js';
import SystemPickerModal from './SystemPickerModal.js';

export default function TimePickerModal({ value, onPick, onClose }) {
  return (
    <SystemPickerModal
      mode="time"
      display="spinner"
      // The app writes times on the 24-hour clock: Android reads the first, iOS the second.
      is24Hour
      locale="en_GB"
      // A fixed day, since today may lack an hour when the clocks go forward.
      date={new Date(2020, 0, 15, ...splitTime(value))}
      onPick={(picked) => onPick(joinTime(picked.getHours(), picked.getMinutes()))}
      onClose={onClose}
    />
  );
}
