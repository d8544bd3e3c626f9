import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { doneLabel, roomStanding } from '../../../../core/progress/standingWords.js';
import { hasOnlyRoutines } from '../../../../core/routines/routineProgress.js';
import { keptLabel } from '../../../../core/routines/routineWords.js';
import { selectProgress } from '../../store/progressSelectors.js';
import AppText from '../../ui/AppText.js';
import Badge from '../../ui/feedback/Badge.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { barTone, roomMark } from '../shared/marks.js';

export default function RoomStanding({ roomId }) {
  const progress = useSelector((state) => selectProgress(state, roomId));
  if (!progress) return null;
  const { team } = progress;
  const kept = hasOnlyRoutines(progress) && team.routines;
  const { percent } = kept || team;
  const isSlipping = team.status === 'behind' || team.status === 'atRisk';

  return (
    <View style={styles.standing}>
      <Row wrap>
        <AppText variant="heading">{`${percent ?? 0}%`}</AppText>
        <AppText variant="meta" tone="muted" style={styles.count}>
          {kept ? keptLabel(kept) : team.total > 0 && doneLabel(team)}
        </AppText>
        <Badge {...roomMark(progress)} />
      </Row>
      <ProgressBar percent={percent} tone={barTone(team)} />
      {isSlipping && <AppText variant="meta">{roomStanding(progress).facts}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { gap: spacing.sm },
  count: { flexGrow: 1 },
});
