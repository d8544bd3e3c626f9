import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { percentOf } from '../../../../core/progress/percent.js';
import { hoursDoneLabel } from '../../../../core/progress/standingWords.js';
import AppText from '../../ui/AppText.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Row from '../../ui/layout/Row.js';

// Room for "10 of 20 h", so that the bars of a list share one scale.
const LABEL_WIDTH = 68;

/** Hours done of hours held. Its length is the line's share of `mostHours`, so that loads compare. */
export default function HoursBar({ line, mostHours = line.hours }) {
  const { fontScale } = useWindowDimensions();
  if (line.hours === 0) return null;
  return (
    <Row>
      <AppText variant="meta" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {hoursDoneLabel(line)}
      </AppText>
      <View style={styles.scale}>
        <ProgressBar
          percent={percentOf(line.hoursDone, line.hours)}
          style={[styles.bar, { width: `${(line.hours / mostHours) * 100}%` }]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { flex: 1 },
  bar: { minWidth: 8 },
});
