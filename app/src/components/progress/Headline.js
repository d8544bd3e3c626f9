import { StyleSheet, View } from 'react-native';
import { percentLabel } from '../../../../core/progress/percent.js';
import { doneLabel, roomStanding } from '../../../../core/progress/standingWords.js';
import { hasOnlyRoutines } from '../../../../core/routines/routineProgress.js';
import AppText from '../../ui/AppText.js';
import ProgressRing from '../../ui/feedback/ProgressRing.js';
import Columns from '../../ui/layout/Columns.js';
import { spacing } from '../../ui/theme.js';
import { barTone, roomMark } from '../shared/marks.js';

/** The room's percentage in a ring, beside its standing. */
export default function Headline({ progress }) {
  const { team, period } = progress;
  const { title, facts } = roomStanding(progress);
  const { tone } = roomMark(progress);
  const isKept = hasOnlyRoutines(progress);
  const { percent } = isKept ? team.routines : team;
  return (
    <Columns gap={spacing.card} stackedGap={spacing.sm}>
      <ProgressRing
        percent={percent}
        size={68}
        thickness={6}
        tone={barTone(team)}
        label={isKept ? 'Days kept' : 'Work done'}
      >
        <AppText variant="label" bold maxFontSizeMultiplier={1.1}>
          {percentLabel(percent)}
        </AppText>
      </ProgressRing>
      <View style={styles.words}>
        <AppText variant="cardTitle" bold heading={2} tone={tone}>
          {title}
        </AppText>
        <AppText variant="label">{facts}</AppText>
        <AppText variant="meta" tone="muted">
          {`${isKept ? 'No to-dos' : doneLabel(team)} · ${period.percentGone}% of time gone`}
        </AppText>
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
