import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { CircleAlertIcon, InfoIcon, TriangleAlertIcon } from '../icons.js';
import Row from '../layout/Row.js';
import { useIsCramped } from '../layout/useIsCramped.js';
import { radius, sizes, spacing } from '../theme.js';
import { useTheme } from '../useTheme.js';
import Touchable from '../Touchable.js';

const ICONS = { warning: TriangleAlertIcon, danger: CircleAlertIcon };

export default function Banner({ tone = 'info', icon, title, text, action, style }) {
  const { tones } = useTheme();
  // Plain information wears the brand's tint; blue is kept for statuses.
  const look = tone === 'info' ? 'brand' : tone;
  const { ink, ground } = tones[look];
  const Icon = icon ?? ICONS[tone] ?? InfoIcon;
  const isCramped = useIsCramped();
  const link = action && (
    <Touchable onPress={action.onPress} style={[styles.action, !isCramped && styles.beside]}>
      <AppText variant="label" tone={look} bold center={!isCramped} style={styles.actionText}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap={spacing.gap}
      style={[styles.banner, { backgroundColor: ground }, style]}
    >
      <Icon size={20} color={ink} />
      <View style={styles.words}>
        <AppText variant="label" tone={look} bold>
          {title}
        </AppText>
        <AppText variant={title ? 'meta' : 'label'} tone={look}>
          {text}
        </AppText>
        {isCramped && link}
      </View>
      {!isCramped && link}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.field },
  words: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    justifyContent: 'center',
  },
  beside: { maxWidth: '35%' },
  actionText: { textDecorationLine: 'underline' },
});
