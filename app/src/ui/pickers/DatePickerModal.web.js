import { closeThen } from '../overlays/modalTurns.js';
import Sheet from '../overlays/Sheet.js';
import MonthGrid from './MonthGrid.js';

export default function DatePickerModal({
  visible,
  title = 'Choose a date',
  subtitle,
  onPick,
  onClose,
  ...gridProps
}) {
  return (
    <Sheet flush visible={visible} title={title} subtitle={subtitle} onClose={onClose}>
      <MonthGrid
        sixWeeks
        onChange={(date) => closeThen(onClose, () => onPick(date))}
        {...gridProps}
      />
    </Sheet>
  );
}
