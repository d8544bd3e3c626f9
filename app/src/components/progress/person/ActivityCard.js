import { StyleSheet, View } from 'react-native';
import { shortDate, weekdayName } from '../../../../../core/dates.js';
import { sumOf } from '../../../../../core/lists.js';
import AppText from '../../../ui/AppText.js';
import Card from '../../../ui/layout/Card.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

const BAR_HEIGHT = 48;
const LOWEST_SCALE = 3;

function inWords(days) {
  const active = days.filter(({ done, added }) => done + added > 0);
  const parts = active.map(
    ({ date, done, added }) => `${shortDate(date)}: ${done} done, ${added} added`,
  );
  return `Activity by day. ${parts.join('. ') || 'Nothing done or added'}`;
}

/** A bar for each day: what was done, with its figure. A dot marks a day on which work was added. */
export default function ActivityCard({ days }) {
  const styles = useStyles();
  const scale = Math.max(LOWEST_SCALE, ...days.map(({ done }) => done));
  const totalOf = (what) => sumOf(days, (day) => day[what]);
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="label" bold heading={2}>
          Last {days.length} days
        </AppText>
        <Row gap={spacing.xs}>
          <View style={[styles.swatch, styles.done]} />
          <AppText variant="meta" tone="muted" style={styles.keyText}>
            {totalOf('done')} done
          </AppText>
          <View style={[styles.dot, styles.added]} />
          <AppText variant="meta" tone="muted">
            {totalOf('added')} added
          </AppText>
        </Row>
      </Row>
      <Row accessible role="img" aria-label={inWords(days)} gap={spacing.xs} style={styles.days}>
        {days.map(({ date, done, added }, index) => (
          <View key={date} style={styles.day}>
            {done > 0 && (
              <AppText variant="badge" tone="brand" allowFontScaling={false} style={styles.count}>
                {done}
              </AppText>
            )}
            <View
              style={[styles.bar, done > 0 && styles.done, { height: (done / scale) * BAR_HEIGHT }]}
            />
            <View style={[styles.dot, added > 0 && styles.added]} />
            <AppText
              variant="meta"
              allowFontScaling={false}
              bold={index === days.length - 1}
              tone={index === days.length - 1 ? 'brand' : 'muted'}
            >
              {weekdayName(date)[0]}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    days: { alignItems: 'flex-end' },
    day: { flex: 1, alignItems: 'center', gap: 3 },
    count: { width: 28, textAlign: 'center' },
    bar: { alignSelf: 'stretch', minHeight: 4, borderRadius: 4, backgroundColor: colors.border },
    done: { backgroundColor: colors.brand },
    dot: { width: 6, height: 6, borderRadius: 3 },
    added: { backgroundColor: colors.blue },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    keyText: { marginRight: spacing.sm },
  }),
);
