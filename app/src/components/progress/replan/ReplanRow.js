import { memo } from 'react';
import { selectReplanReason } from '../../../store/replanSlice.js';
import { CalendarClockIcon } from '../../../ui/icons.js';
import ListRow from '../../../ui/layout/ListRow.js';
import { useDeferredSelector } from '../../shared/useDeferredSelector.js';
import { useReplan } from '../../shared/useReplan.js';

const Offer = memo(function Offer({ reason }) {
  const { open } = useReplan();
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
});

/** The offer, at the foot of a card, for as long as there is a reason for it. */
export default function ReplanRow() {
  const reason = useDeferredSelector(selectReplanReason);
  return reason ? <Offer reason={reason} /> : null;
}
