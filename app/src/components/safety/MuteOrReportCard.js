import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectMutedIds } from '../../store/notifications/nudgeSelectors.js';
import { ShieldAlertIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import SwitchRow from '../../ui/SwitchRow.js';
import ReportAbuseSheet from './ReportAbuseSheet.js';
import { useMuteOption } from './useMuteOption.js';

export default function MuteOrReportCard({ userId, hasLeft }) {
  const [muteRow, setMuted] = useMuteOption(userId);
  const isMuted = useSelector((state) => selectMutedIds(state).includes(userId));
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Card flush>
      {!hasLeft && <SwitchRow {...muteRow} value={isMuted} onChange={setMuted} />}
      <ListRow
        icon={ShieldAlertIcon}
        title="Report abuse"
        divider={!hasLeft}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <ReportAbuseSheet kind="person" id={userId} onClose={() => setIsReporting(false)} />
      )}
    </Card>
  );
}
