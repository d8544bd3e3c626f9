import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { splitPreview } from '../../../../../core/progress/splitEvenly.js';
import { plural } from '../../../../../core/text.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import TitleList from '../wrapUp/TitleList.js';
import { useReassign } from '../../shared/useReassign.js';

export default function SplitSheet({ onClose }) {
  const reassign = useReassign();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  const deal = useMemo(() => splitPreview(roomState), [roomState]);
  if (!progress) return null;
  const what = plural(deal.length, 'to-do');
  const asItem = ({ todo: { id, title, dueDate } }) => ({
    id,
    title,
    note: dueDate && dueLabel(dueDate, progress.period.today),
  });

  function handleApply() {
    onClose();
    reassign(deal, `${what} shared out`);
  }

  return (
    <Sheet
      title="Split evenly"
      subtitle="By what each person has open, and when it is due."
      onClose={onClose}
      footer={
        <Button title={`Assign ${what}`} disabled={deal.length === 0} onPress={handleApply} />
      }
    >
      {progress.members.map(({ id, displayName, open }) => {
        const items = deal.filter(({ to }) => to === id).map(asItem);
        const detail = items.length > 0 ? `${open} → ${open + items.length}` : `stays at ${open}`;
        return (
          <TitleList
            key={id}
            userId={id}
            name={displayName}
            detail={`${detail} open`}
            items={items}
          />
        );
      })}
    </Sheet>
  );
}
