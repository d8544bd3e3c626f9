import { StyleSheet, View } from 'react-native';
import { longDate, weekdayName } from '../../../../core/dates.js';
import AppText from '../AppText.js';
import { radius, sizes } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';
import Touchable from '../Touchable.js';
import DayMarks from './DayMarks.js';

export default function DayCell({ date, today, selected, mark, flag, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isToday = date === today;
  const words = [`${weekdayName(date)} ${longDate(date, today)}`, isToday && 'today', flag, mark];
  const restingTone = isToday ? 'brand' : 'default';
  return (
    <Touchable
      label={words.filter(Boolean).join(', ')}
      testID={`day-${date}`}
      selected={selected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.disc, isToday && styles.today, selected && styles.selected]}>
        <AppText
          variant="label"
          tone={selected ? 'inverse' : restingTone}
          bold={selected || isToday}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </AppText>
        {mark || flag ? (
          <DayMarks
            dot={Boolean(mark)}
            flag={Boolean(flag)}
            color={selected ? colors.inverse : colors.accent}
            style={styles.marks}
          />
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    target: { height: sizes.target, alignItems: 'center', justifyContent: 'center' },
    disc: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
    today: { backgroundColor: colors.tint },
    selected: { backgroundColor: colors.accent },
    marks: { position: 'absolute', bottom: 2 },
  }),
);
