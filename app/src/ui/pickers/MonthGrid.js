import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateOf, monthTitle, weekdayName, weekOf } from '../../../../core/dates.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { ChevronLeftIcon, ChevronRightIcon } from '../icons.js';
import Row from '../layout/Row.js';
import { sizes, spacing } from '../theme.js';
import DayCell from './DayCell.js';
import { firstOfMonth, monthAfter, monthBefore, monthWeeks } from './monthWeeks.js';
import { openingDate } from './openingDate.js';

/**
 * `marks` maps a date to the words for its dot ("2 events"), and `flags` to those for its flag.
 * `sixWeeks` keeps one height for every month, so that the arrows of a sheet stay under the finger.
 * A new `askedFor` brings back the value's month.
 */
export default function MonthGrid({
  value,
  today = dateOf(new Date()),
  min,
  max,
  marks,
  flags,
  sixWeeks,
  askedFor = value,
  onChange,
}) {
  // Paging lasts until a date is asked for anew; then the grid follows the value again.
  const [paged, setPaged] = useState(null);
  if (paged && paged.from !== askedFor) setPaged(null);
  const month = paged?.month ?? firstOfMonth(openingDate({ value, today, min, max }));
  const weeks = monthWeeks(month).filter((week) => sixWeeks || week.some(Boolean));

  return (
    <View style={styles.grid}>
      <Row>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          disabled={Boolean(min) && month <= min}
          onPress={() => setPaged({ from: askedFor, month: monthBefore(month) })}
        />
        <AppText variant="heading" aria-live="polite" center style={styles.cell}>
          {monthTitle(month)}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          disabled={Boolean(max) && monthAfter(month) > max}
          onPress={() => setPaged({ from: askedFor, month: monthAfter(month) })}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weekOf(month).map((date) => (
          <AppText
            key={date}
            variant="meta"
            tone="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {weekdayName(date)}
          </AppText>
        ))}
      </Row>
      {weeks.map((week, row) => (
        <Row key={row} gap={0} style={styles.week}>
          {week.map((date, column) => (
            <View key={column} style={styles.cell}>
              {date && (
                <DayCell
                  date={date}
                  today={today}
                  selected={date === value}
                  disabled={Boolean((min && date < min) || (max && date > max))}
                  mark={marks?.[date]}
                  flag={flags?.[date]}
                  onPress={() => onChange(date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 just fit a screen 320 wide.
  grid: { paddingHorizontal: 6 },
  weekdays: { paddingVertical: spacing.xs },
  week: { minHeight: sizes.target },
  cell: { flex: 1 },
});
