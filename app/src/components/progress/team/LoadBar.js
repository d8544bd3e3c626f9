import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText.js';
import ProgressBar from '../../../ui/feedback/ProgressBar.js';
import Row from '../../../ui/layout/Row.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

export default function LoadBar({ name, load, percent, tone }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <Row wrap={isCramped} accessible role="img" aria-label={`${name}: ${load} open`}>
      <AppText variant="label" numberOfLines={1} style={isCramped ? styles.nameAbove : styles.name}>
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
    nameAbove: { width: '100%', marginBottom: -spacing.sm },
    // No track: a load is not a share of something to be filled.
    bar: { flex: 1, backgroundColor: colors.transparent },
    count: { minWidth: 44, textAlign: 'right' },
  }),
);
