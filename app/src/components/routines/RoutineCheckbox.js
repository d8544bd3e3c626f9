import Checkbox from '../../ui/Checkbox.js';
import { useMyRoutineDay } from './useMyRoutineDay.js';

/** `day` is what selectMyRoutineToday gives. */
export default function RoutineCheckbox({ day, ...checkboxProps }) {
  const { set } = useMyRoutineDay(day.routine, day.date);
  return (
    <Checkbox
      checked={day.state === 'done'}
      onChange={(isDone) => set({ state: isDone ? 'done' : 'open' })}
      {...checkboxProps}
    />
  );
}
