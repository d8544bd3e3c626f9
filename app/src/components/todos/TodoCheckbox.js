import { startTransition, useOptimistic } from 'react';
import { isDone } from '../../../../core/progress/todoFacts.js';
import { useSave } from '../shared/useSave.js';
import Checkbox from '../../ui/Checkbox.js';

export default function TodoCheckbox({ todo, ...checkboxProps }) {
  const save = useSave();
  const [checked, showChecked] = useOptimistic(isDone(todo));

  // The box answers the finger by itself. The write, which redraws much more, follows that frame.
  const handleChange = (done) =>
    startTransition(async () => {
      showChecked(done);
      await new Promise((resolve) => setTimeout(resolve));
      const { roomId, id } = todo;
      save('todo.update', { roomId, id, body: { status: done ? 'done' : 'open' } });
    });
  return <Checkbox checked={checked} onChange={handleChange} {...checkboxProps} />;
}
