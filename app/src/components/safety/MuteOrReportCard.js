import { useDispatch, useSelector } from 'react-redux';
import { abuseReportOpened } from '../../store/abuseReportSlice.js';
import { selectMutedIds } from '../../store/notifications/nudgeSelectors.js';
import { ShieldAlertIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { useMuteOption } from './useMuteOption.js';

export default function MuteOrReportCard({ userId, hasLeft }) {
  const dispatch = useDispatch();
  const [muteRow, setMuted] = useMuteOption(userId);
  const isMuted = useSelector((state) => selectMutedIds(state).includes(userId));
  return (
    <Card flush>
      {!hasLeft && <SwitchRow {...muteRow} value={isMuted} onChange={setMuted} />}
      <ListRow
        icon={ShieldAlertIcon}
        title="Report abuse"
        divider={!hasLeft}
        onPress={() => dispatch(abuseReportOpened({ kind: 'person', id: userId }))}
      />
    </Card>
  );
}
