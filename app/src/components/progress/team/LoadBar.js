import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText.js';
import ProgressBar from '../../../ui/feedback/ProgressBar.js';
import Row from '../../../ui/layout/Row.js';
import { themed } from '../../../ui/useTheme.js';

export default function LoadBar({ name, open, most, tone }) {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`${name}: ${open} open`}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <ProgressBar percent={(open / most) * 100} tone={tone} height={12} style={styles.bar} />
      <AppText variant="label" bold style={styles.count}>
        {open}
      </AppText>
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    name: { width: '33%' },
    // No track: a load is not a share of something to be filled.
    bar: { flex: 1, backgroundColor: colors.transparent },
    count: { minWidth: 32, textAlign: 'right' },
  }),
);
