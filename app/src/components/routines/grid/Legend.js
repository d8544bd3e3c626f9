import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText.js';
import Row from '../../../ui/layout/Row.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import DayMark from '../DayMark.js';

const KEYS = {
  Done: { state: 'done' },
  'Filled in later': { state: 'done', isFilledIn: true },
  'Note or photo': { state: 'done', hasNote: true },
  Skipped: { state: 'skipped' },
  Missed: { state: 'missed' },
  Away: { state: 'away' },
};

// Each cell says its state aloud, so this is for the eye alone.
function Legend() {
  const styles = useStyles();
  return (
    <Row aria-hidden wrap gap={spacing.md} style={styles.legend}>
      {Object.entries(KEYS).map(([name, day]) => (
        <Row key={name} gap={6}>
          <DayMark size={20} {...day} />
          <AppText variant="meta" tone="muted">
            {name}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export default memo(Legend);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    legend: {
      padding: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      backgroundColor: colors.card,
    },
  }),
);
