import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dDayLabel } from '../../../../core/dateLabels.js';
import { selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import { HEADER_TEXT_SCALE, radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';

export default function DDayBadge({ endDate, style }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const isLastDay = endDate === today;
  return (
    <View style={[styles.pill, isLastDay && styles.lastDay, style]}>
      <AppText
        variant="meta"
        tone={isLastDay ? 'warning' : 'default'}
        bold
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
      >
        {dDayLabel(endDate, today)}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ tones }) =>
  StyleSheet.create({
    pill: {
      paddingHorizontal: spacing.gap,
      paddingVertical: 6,
      borderRadius: radius.round,
      backgroundColor: tones.neutral.ground,
    },
    lastDay: { backgroundColor: tones.warning.ground },
  }),
);
