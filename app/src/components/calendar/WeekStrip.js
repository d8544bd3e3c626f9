import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { clockLabel, longDate, weekdayName, weekOf } from '../../../../core/dates.js';
import { timeLabel } from '../../../../core/events/ownTimes.js';
import { selectDeadlinesByDate, selectEventsByDate } from '../../store/calendarSelectors.js';
import { selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import Row from '../../ui/layout/Row.js';
import Columns from '../../ui/layout/Columns.js';
import DayMarks from '../../ui/pickers/DayMarks.js';
import { radius, sizes, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';

const SHOWN_PER_DAY = 3;

const deadlineEntry = ({ id, name }) => ({ id, title: name, when: 'Deadline', isDeadline: true });
const eventEntry = ({ event, own }) => ({
  ...event,
  when: own.startTime ? clockLabel(own.startTime) : 'All day',
});

function Day({ date, isToday, hasEvents, hasDeadline }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const text = { tone: isToday ? 'brand' : 'muted', bold: isToday, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={[styles.day, isToday && styles.today]}>
      <AppText variant="meta" numberOfLines={1} {...text}>
        {weekdayName(date)}
      </AppText>
      <AppText variant="label" {...text} tone={isToday ? 'brand' : 'default'}>
        {Number(date.slice(8))}
      </AppText>
      <DayMarks dot={hasEvents} flag={hasDeadline} color={colors.accent} />
    </View>
  );
}

function DayEntries({ date, today, deadlines = [], events = [], onPress }) {
  const styles = useStyles();
  const entries = [...deadlines.map(deadlineEntry), ...events.map(eventEntry)];
  const shown = entries.slice(0, SHOWN_PER_DAY);
  const more = entries.length > shown.length ? `${entries.length - shown.length} more` : null;
  const day = date === today ? 'Today' : weekdayName(date);
  const spoken = shown.map(
    (entry) => `${entry.title}, ${entry.isDeadline ? entry.when : timeLabel(entry)}`,
  );
  return (
    <Touchable
      label={`${day} ${longDate(date, today)}: ${[...spoken, more].filter(Boolean).join('; ')}`}
      style={styles.events}
      onPress={onPress}
    >
      <AppText variant="label" tone={date < today ? 'muted' : 'brand'} bold style={styles.name}>
        {day}
      </AppText>
      <View style={styles.list}>
        {shown.map(({ id, title, when, isDeadline }) => (
          <Columns key={id}>
            <AppText variant="label" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <AppText variant="meta" tone={isDeadline ? 'brand' : 'muted'} bold={isDeadline}>
              {when}
            </AppText>
          </Columns>
        ))}
        <AppText variant="meta" tone="muted">
          {more}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function WeekStrip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const eventsByDate = useSelector(selectEventsByDate);
  const deadlinesByDate = useSelector(selectDeadlinesByDate);
  const week = weekOf(today);
  const busyDates = week.filter((date) => date in eventsByDate || date in deadlinesByDate);
  const open = (date) => navigation.navigate('Calendar', { date });

  return (
    <Card flush role="region" aria-label="This week">
      <Touchable
        label="This week, open the calendar"
        style={styles.top}
        onPress={() => open(today)}
      >
        <Row spread wrap>
          <AppText variant="heading">This week</AppText>
          <AppText variant="meta" tone="muted">
            {busyDates.length === 0 ? 'No events' : null}
          </AppText>
        </Row>
        <Row gap={0}>
          {week.map((date) => (
            <Day
              key={date}
              date={date}
              isToday={date === today}
              hasEvents={date in eventsByDate}
              hasDeadline={date in deadlinesByDate}
            />
          ))}
        </Row>
      </Touchable>
      {busyDates.map((date) => (
        <DayEntries
          key={date}
          date={date}
          today={today}
          deadlines={deadlinesByDate[date]}
          events={eventsByDate[date]}
          onPress={() => open(date)}
        />
      ))}
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    top: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingTop: 6,
      paddingBottom: 3,
      borderRadius: radius.field,
    },
    today: { backgroundColor: colors.tint },
    events: {
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.target,
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    name: { minWidth: 48 },
    list: { flex: 1, gap: spacing.xs },
    title: { flex: 1 },
  }),
);
