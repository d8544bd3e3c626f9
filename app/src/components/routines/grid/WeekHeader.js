import { StyleSheet, View } from 'react-native';
import { shortDate, weekdayName } from '../../../../../core/dates.js';
import AppText from '../../../ui/AppText.js';
import IconButton from '../../../ui/IconButton.js';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

/** Without `onEarlier` or `onLater`, there is no week that way. */
export default function WeekHeader({ dates, today, onEarlier, onLater }) {
  const styles = useStyles();
  const span = `${shortDate(dates[0], today)} – ${shortDate(dates.at(-1), today)}`;

  function renderDay(date) {
    const look = date === today ? { tone: 'brand', bold: true } : { tone: 'muted' };
    return (
      <View key={date} style={[styles.day, date === today && styles.today]}>
        {[weekdayName(date), Number(date.slice(8))].map((text) => (
          <AppText key={text} variant="meta" maxFontSizeMultiplier={1.3} {...look}>
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <Row spread>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous week"
          disabled={!onEarlier}
          onPress={onEarlier}
        />
        <AppText variant="heading" heading={2} center aria-live="polite" style={styles.title}>
          {dates.includes(today) ? 'This week' : span}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          label="Next week"
          disabled={!onLater}
          onPress={onLater}
        />
      </Row>
      <View aria-hidden style={styles.days}>
        {dates.map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    header: {
      paddingVertical: spacing.xs,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.card,
    },
    title: { flexShrink: 1 },
    days: { flexDirection: 'row' },
    day: { flex: 1, alignItems: 'center', marginHorizontal: 3, paddingVertical: 2 },
    today: { borderRadius: radius.card, backgroundColor: colors.tint },
  }),
);
