import { useSelector } from 'react-redux';
import { selectReplanReason } from '../../../store/replanSlice.js';
import { CalendarClockIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import { useReplan } from '../../shared/useReplan.js';

/** The offer, at the foot of a card, for as long as there is a reason for it. */
export default function ReplanRow() {
  const { open } = useReplan();
  const reason = useSelector(selectReplanReason);
  if (!reason) return null;
  return (
    <ListRow
      divider
      chevron
      icon={CalendarClockIcon}
      title="Re-plan"
      subtitle={reason}
      onPress={open}
    />
  );
}
