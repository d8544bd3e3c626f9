import { StyleSheet, View } from 'react-native';
import { percentLabel } from '../../../../../core/progress/percent.js';
import AppText from '../../../ui/AppText.js';
import ProgressRing from '../../../ui/feedback/ProgressRing.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import ForecastText from '../ForecastText.js';
import { roomMark } from '../../shared/marks.js';

/** The room's percentage in a ring, beside how it will end or how it did. */
export default function OutcomeRow({ progress, detail }) {
  const { percent } = progress.team;
  return (
    <Row gap={spacing.md}>
      <ProgressRing
        percent={percent}
        size={64}
        thickness={6}
        tone={roomMark(progress).tone}
        label="Work done"
      >
        <AppText variant="label" bold maxFontSizeMultiplier={1.1}>
          {percentLabel(percent)}
        </AppText>
      </ProgressRing>
      <View style={styles.words}>
        <ForecastText progress={progress} />
        <AppText variant="meta" tone="muted">
          {detail}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
