import { isDone } from '../../../../core/progress/todoFacts.js';
import Checkbox from '../../ui/Checkbox.js';
import { useSave } from '../shared/useSave.js';

export default function TodoCheckbox({ todo, ...checkboxProps }) {
  const save = useSave();
  const { roomId, id } = todo;
  const handleChange = (done) =>
    save('todo.update', { roomId, id, body: { status: done ? 'done' : 'open' } });
  return <Checkbox checked={isDone(todo)} onChange={handleChange} {...checkboxProps} />;
}
