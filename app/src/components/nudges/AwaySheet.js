import { useSelector } from 'react-redux';
import { selectToday } from '../../store/deviceSlice.js';
import DatePickerModal from '../../ui/pickers/DatePickerModal';

export default function AwaySheet({ value = null, onPick, onClose }) {
  const today = useSelector(selectToday);
  return (
    <DatePickerModal
      visible
      title="Your last day away"
      value={value}
      today={today}
      min={today}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
