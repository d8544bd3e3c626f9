import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasOnlyRoutines } from '../../../../core/routines/routineProgress.js';
import AppText from '../../ui/AppText.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';

const NAME_WIDTH = 70;
const PERCENT_WIDTH = 38;

export default function WorkAgainstTime({ progress }) {
  const { team, period } = progress;
  const [work, done] = hasOnlyRoutines(progress)
    ? ['Days kept', team.routines]
    : ['Work done', team];
  // The columns grow with the text, so that the two bars stay on one scale.
  const { fontScale } = useWindowDimensions();
  const bars = [
    { name: work, percent: done.percent ?? 0, tone: 'brand' },
    { name: 'Time gone', percent: period.percentGone, tone: 'neutral' },
  ];
  return (
    <View style={styles.bars}>
      {bars.map(({ name, percent, tone }) => (
        <Row key={name}>
          <AppText variant="meta" tone="muted" style={{ minWidth: NAME_WIDTH * fontScale }}>
            {name}
          </AppText>
          <ProgressBar percent={percent} tone={tone} style={styles.bar} />
          <AppText
            variant="meta"
            bold
            style={[styles.percent, { minWidth: PERCENT_WIDTH * fontScale }]}
          >
            {`${percent}%`}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.xs },
  bar: { flex: 1 },
  percent: { textAlign: 'right' },
});
