import { memo, useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { shortDate, weekdayName } from '../../../../core/dates.js';
import { selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import { tapGently } from '../../ui/feedback/haptics';
import { CheckCheckIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { radius, sizes, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';

const GLOW_MS = 600;

/** The day's reward: the heading turns green, slowly. Nothing moves, and nothing needs closing. */
const Glow = memo(function Glow({ isOn }) {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(Number(isOn)));
  const wasOn = useRef(isOn);
  useEffect(() => {
    if (isOn === wasOn.current) return;
    wasOn.current = isOn;
    if (isOn) tapGently();
    Animated.timing(opacity, {
      toValue: Number(isOn),
      duration: isOn ? GLOW_MS : 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [isOn, opacity]);
  return <Animated.View style={[styles.glow, { opacity }]} />;
});

function standing(done, left, hasOptional) {
  if (left > 0) return done > 0 ? `${done} of ${done + left} done` : `${left} to do`;
  if (done === 0) return 'Nothing due';
  return hasOptional ? 'Done for now' : 'All done';
}

export default function TodayHeading({ done, left, isFinished, hasOptional }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useSelector(selectToday);
  return (
    <View style={styles.heading}>
      <Glow isOn={isFinished} />
      <Row wrap style={styles.line}>
        <AppText variant="heading" heading={2}>
          Today
        </AppText>
        <AppText variant="meta" tone="muted" style={styles.date}>
          {`${weekdayName(today)} ${shortDate(today, today)}`}
        </AppText>
        <Row gap={6} aria-live="polite">
          {isFinished && <CheckCheckIcon size={18} color={colors.success} />}
          <AppText variant="meta" bold tone={isFinished ? 'success' : 'brand'}>
            {standing(done, left, hasOptional)}
          </AppText>
        </Row>
      </Row>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    heading: { minHeight: sizes.target, marginTop: -spacing.xs, justifyContent: 'center' },
    line: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
    date: { flexGrow: 1, paddingTop: 2 },
    glow: {
      position: 'absolute',
      inset: 0,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.successTint,
    },
  }),
);
