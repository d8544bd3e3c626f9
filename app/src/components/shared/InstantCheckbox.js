import { startTransition, useOptimistic } from 'react';
import Checkbox from '../../ui/Checkbox.js';

/** The box answers the finger by itself. `onChange`, which redraws much more, follows that frame. */
export default function InstantCheckbox({ checked, onChange, ...checkboxProps }) {
  const [shown, show] = useOptimistic(checked);
  const handleChange = (next) =>
    startTransition(async () => {
      show(next);
      await new Promise((resolve) => setTimeout(resolve));
      onChange(next);
    });
  return <Checkbox checked={shown} onChange={handleChange} {...checkboxProps} />;
}
