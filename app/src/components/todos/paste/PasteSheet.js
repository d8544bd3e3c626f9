import { useState } from 'react';
import { View } from 'react-native';
import { plural } from '../../../../../core/text.js';
import { newId } from '../../../services/newId.js';
import Button from '../../../ui/Button.js';
import { showToast } from '../../../ui/feedback/toast.js';
import ShortList from '../../../ui/layout/ShortList.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { useSave } from '../../shared/useSave.js';
import PastedRow from './PastedRow.js';

const SHOWN_AT_FIRST = 40;

const meaningOf = ({ meanings }) => (meanings.length === 1 ? meanings[0] : null);

/** What a row's own cells say comes before the chips of the add row. */
const todoOf = ({ title, memo, who, when }, shared) => ({
  ...shared,
  title,
  ...(memo && { memo }),
  ...(who && { assigneeId: meaningOf(who) }),
  ...(when && { dueDate: meaningOf(when) }),
});

/** Shows what a pasted list would add. `shared` holds the fields that all of its to-dos get. */
export default function PasteSheet({ items, shared, categoryName, onAdded, onClose }) {
  const save = useSave();
  const [edits, setEdits] = useState({});
  const rows = items.map((item) => {
    const { isKept = !item.isHeading, ...chosen } = edits[item.line] ?? {};
    return { item, isKept, todo: { ...todoOf(item, shared), ...chosen } };
  });
  const kept = rows.filter(({ isKept }) => isKept);
  const count = plural(kept.length, 'to-do');

  function handleAdd() {
    const todos = kept.map(({ todo }) => ({ ...todo, id: newId() }));
    if (!save('todo.createMany', { body: { todos } })) return;
    todos
      .filter((_, index) => kept[index].item.isDone)
      .forEach(({ id }) => save('todo.update', { id, body: { status: 'done' } }));
    onClose();
    onAdded();
    showToast({ title: `Added ${count}` });
  }

  const edit = (line) => (change) => setEdits({ ...edits, [line]: { ...edits[line], ...change } });
  return (
    <Sheet
      title={`Add to ${categoryName}`}
      subtitle="Only the ticked lines are added."
      onClose={onClose}
      footer={<Button title={`Add ${count}`} disabled={kept.length === 0} onPress={handleAdd} />}
    >
      <View>
        <ShortList items={rows} first={SHOWN_AT_FIRST}>
          {(row) => <PastedRow key={row.item.line} {...row} onChange={edit(row.item.line)} />}
        </ShortList>
      </View>
    </Sheet>
  );
}
