import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText.js';
import ProgressBar from '../../../ui/feedback/ProgressBar.js';
import Row from '../../../ui/layout/Row.js';
import { themed } from '../../../ui/useTheme.js';

export default function LoadBar({ name, load, percent, tone }) {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`${name}: ${load} open`}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <ProgressBar percent={percent} tone={tone} height={12} style={styles.bar} />
      <AppText variant="label" bold style={styles.count}>
        {load}
      </AppText>
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    name: { width: '33%' },
    // No track: a load is not a share of something to be filled.
    bar: { flex: 1, backgroundColor: colors.transparent },
    count: { minWidth: 44, textAlign: 'right' },
  }),
);
