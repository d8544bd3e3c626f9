import { isDone } from '../../../../core/progress/todoFacts.js';
import { useSave } from '../../store/useSave.js';
import Checkbox from '../../ui/Checkbox.js';

export default function TodoCheckbox({ todo, ...checkboxProps }) {
  const save = useSave();
  const handleChange = (done) =>
    save('todo.update', { id: todo.id, body: { status: done ? 'done' : 'open' } });
  return <Checkbox checked={isDone(todo)} onChange={handleChange} {...checkboxProps} />;
}
