import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../ui/Button.js';
import { CalendarPlusIcon, ShareIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import ExtendSheet from './ExtendSheet.js';
import ReportSheet from './ReportSheet.js';

export const isWrappingUp = ({ period, team }) =>
  period.phase === 'ended' || team.status === 'done';

export const hasWork = ({ team, routines }) => team.total > 0 || routines.length > 0;

/** The report, and once the end date has passed, the offer to extend. */
export default function WrapUpButtons({ progress }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const look = { small: true, variant: 'secondary', style: styles.button };

  return (
    <Row wrap>
      {hasWork(progress) && (
        <Button {...look} icon={ShareIcon} title="Report" onPress={() => setSheet('report')} />
      )}
      {progress.period.phase === 'ended' && (
        <Button
          {...look}
          icon={CalendarPlusIcon}
          title="Extend"
          onPress={() => setSheet('extend')}
        />
      )}
      {sheet === 'report' && <ReportSheet onClose={close} />}
      {sheet === 'extend' && <ExtendSheet onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
