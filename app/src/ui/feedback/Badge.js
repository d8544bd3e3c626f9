import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { radius, spacing } from '../theme.js';
import { useTheme } from '../useTheme.js';

function Badge({ title, tone = 'neutral', icon: Icon, style }) {
  const { tones } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }, style]}>
      {Icon && <Icon size={13} strokeWidth={2.5} color={ink} />}
      <AppText variant="badge" tone={tone} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  title: { flexShrink: 1 },
});
