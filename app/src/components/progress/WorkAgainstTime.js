import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import ProgressBar from '../../ui/ProgressBar.js';
import Row from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';

export default function WorkAgainstTime({ progress: { team, period } }) {
  const bars = [
    { name: 'Work done', percent: team.percent ?? 0, tone: 'brand' },
    { name: 'Time gone', percent: period.percentGone, tone: 'neutral' },
  ];
  return (
    <View style={styles.bars}>
      {bars.map(({ name, percent, tone }) => (
        <Row key={name}>
          <AppText variant="meta" tone="muted" style={styles.name}>
            {name}
          </AppText>
          <ProgressBar percent={percent} tone={tone} style={styles.bar} />
          <AppText variant="meta" bold style={styles.percent}>
            {`${percent}%`}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.xs },
  name: { minWidth: 70 },
  bar: { flex: 1 },
  percent: { minWidth: 38, textAlign: 'right' },
});
