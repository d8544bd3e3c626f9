import { isDone } from '../../../../core/progress/todoFacts.js';
import InstantCheckbox from '../shared/InstantCheckbox.js';
import { useSave } from '../shared/useSave.js';

export default function TodoCheckbox({ todo, ...checkboxProps }) {
  const save = useSave();
  const { roomId, id } = todo;
  const handleChange = (done) =>
    save('todo.update', { roomId, id, body: { status: done ? 'done' : 'open' } });
  return <InstantCheckbox checked={isDone(todo)} onChange={handleChange} {...checkboxProps} />;
}
