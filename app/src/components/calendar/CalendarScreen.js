import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { isDate, longDate, weekdayName } from '../../../../core/dates.js';
import { plural } from '../../../../core/text.js';
import { selectDeadlinesByDate, selectEventsByDate } from '../../store/calendarSelectors.js';
import { selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { PlusIcon } from '../../ui/icons.js';
import MonthGrid from '../../ui/pickers/MonthGrid.js';
import Screen from '../../ui/layout/Screen.js';
import SectionHeader from '../../ui/layout/SectionHeader.js';
import { spacing } from '../../ui/theme.js';
import DayDeadlines from './DayDeadlines.js';
import EventCard from './EventCard.js';
import EventSheet from './EventSheet.js';

// Below this, seven days of 44 points need the page's margins too.
const NARROW_WIDTH = 352;

const countsOf = (byDate, noun) =>
  Object.fromEntries(
    Object.entries(byDate).map(([date, items]) => [date, plural(items.length, noun)]),
  );

/** The selected day is the route's `date`, so that home and a push can lead to one. */
export default function CalendarScreen({ route, navigation }) {
  const today = useSelector(selectToday);
  const eventsByDate = useSelector(selectEventsByDate);
  const deadlinesByDate = useSelector(selectDeadlinesByDate);
  const marks = useMemo(() => countsOf(eventsByDate, 'event'), [eventsByDate]);
  const flags = useMemo(() => countsOf(deadlinesByDate, 'deadline'), [deadlinesByDate]);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const [edited, setEdited] = useState(null);
  const date = isDate(route.params?.date) ? route.params.date : today;
  const events = eventsByDate[date] ?? [];
  const handleSelect = (next) => navigation.setParams({ date: next });

  return (
    <Screen edges={[]}>
      <Card flush style={isNarrow && styles.fullWidth}>
        <MonthGrid
          value={date}
          today={today}
          marks={marks}
          flags={flags}
          askedFor={route.params}
          onChange={handleSelect}
        />
      </Card>
      <SectionHeader
        title={`${weekdayName(date)} ${longDate(date, today)}`}
        right={
          <Button small title="Add event" icon={PlusIcon} onPress={() => setEdited({ date })} />
        }
      />
      {date in deadlinesByDate && <DayDeadlines date={date} />}
      {events.map(({ event }) => (
        <EventCard key={event.id} event={event} onPress={() => setEdited(event)} />
      ))}
      {events.length === 0 && !(date in deadlinesByDate) && (
        <AppText variant="label" tone="muted" center style={styles.empty}>
          No events on this day. Add a meeting or an exam for the whole team to see.
        </AppText>
      )}
      {edited && (
        <EventSheet event={edited} onSaved={handleSelect} onClose={() => setEdited(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  empty: { padding: spacing.lg },
});
