import { region } from '../../../../core/region.js';
import { joinTime, splitTime } from './clockTime.js';
import SystemPickerModal from './SystemPickerModal.js';

export default function TimePickerModal({ value, onPick, onClose }) {
  return (
    <SystemPickerModal
      mode="time"
      display="spinner"
      // The clock that the app writes times on: Android reads the first, iOS the second.
      is24Hour={!region.hour12}
      locale={region.hour12 ? 'en_US' : 'en_GB'}
      // A fixed day, since today may lack an hour when the clocks go forward.
      date={new Date(2020, 0, 15, ...splitTime(value))}
      onPick={(picked) => onPick(joinTime(picked.getHours(), picked.getMinutes()))}
      onClose={onClose}
    />
  );
}
