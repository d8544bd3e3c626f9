import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { assigneeOf } from '../../../../../core/copies.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOverrunNote } from '../../../store/progressSelectors.js';
import { selectCategories, selectRoom } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import Card from '../../../ui/layout/Card.js';
import DateField from '../../../ui/forms/DateField.js';
import SelectField from '../../../ui/forms/SelectField.js';
import { FolderPlusIcon } from '../../../ui/icons.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';
import { spacing } from '../../../ui/theme.js';
import AssigneeAvatar from '../AssigneeAvatar.js';
import { selectAssigneeName } from '../../shared/assignees.js';
import CategoryNameSheet from '../list/CategoryNameSheet.js';
import { duePresets } from '../../shared/forms/duePresets.js';
import SizeField from '../../shared/forms/SizeField.js';
import TodoAssigneeSheet from '../TodoAssigneeSheet.js';

/** Assignee, due date, size and category. Each is saved by itself as soon as it is chosen. */
export default function TodoChoicesCard({ todo, onUngrouped }) {
  const save = useSave();
  const today = useSelector(selectToday);
  const endDate = useSelector((state) => selectRoom(state)?.endDate);
  const categories = useSelector(selectCategories);
  const assigneeName = useSelector((state) => selectAssigneeName(state, assigneeOf(todo)));
  const overrun = useSelector((state) => selectOverrunNote(state, todo));
  const category = categories.find(({ id }) => id === todo.categoryId);
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  const setter = (field) => (value) => {
    if (value !== todo[field]) save('todo.update', { id: todo.id, body: { [field]: value } });
  };
  const categoryOptions = [
    ...categories.map(({ id, name }) => ({ value: id, title: name })),
    { title: 'New category', icon: FolderPlusIcon, onPress: () => setOpen('newCategory') },
  ];

  return (
    <Card style={styles.card}>
      <SelectField
        label="Assignee"
        text={assigneeName}
        left={<AssigneeAvatar assigneeId={assigneeOf(todo)} size={28} />}
        onPress={() => setOpen('assignee')}
      />
      <DateField
        label="Due date"
        value={todo.dueDate}
        today={today}
        presets={duePresets(today, endDate, category?.dueDate)}
        clearable
        hint={overrun}
        onChange={setter('dueDate')}
      />
      <SizeField value={todo.size} onChange={setter('size')} />
      <SelectField label="Category" text={category?.name} onPress={() => setOpen('category')} />
      {open === 'assignee' && (
        <TodoAssigneeSheet todoId={todo.id} onUngrouped={onUngrouped} onClose={close} />
      )}
      <OptionSheet
        visible={open === 'category'}
        title="Category"
        options={categoryOptions}
        value={todo.categoryId}
        onSelect={setter('categoryId')}
        onClose={close}
      />
      {open === 'newCategory' && (
        <CategoryNameSheet onAdded={setter('categoryId')} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
