import { useSave } from './useSave.js';
import { showToast } from '../../ui/feedback/toast.js';

/**
 * reassign([{ todo, to }], message) hands to-dos over in one write and offers Undo. Both leave alone
 * any to-do that a teammate has finished or handed on in the meantime.
 */
export function useReassign() {
  const save = useSave();
  return (moves, message) => {
    const { roomId } = moves[0].todo;
    const send = (assignments) => save('todo.assignMany', { roomId, body: { assignments } });
    const assignments = moves.map(({ todo, to }) => ({ id: todo.id, from: todo.assigneeId, to }));
    const undo = () => send(assignments.map(({ id, from, to }) => ({ id, from: to, to: from })));
    if (send(assignments)) showToast({ title: message, action: { label: 'Undo', onPress: undo } });
  };
}
