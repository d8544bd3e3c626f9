import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from './AppText.js';
import { radius, sizes, spacing } from './theme.js';
import Touchable from './Touchable.js';
import { themed } from './useTheme.js';

const useLooks = themed(({ colors }) => ({
  primary: { ink: colors.inverse, ground: colors.accent },
  secondary: { ink: colors.brandInk, ground: colors.tint },
  plain: { ink: colors.brandInk, ground: colors.transparent },
  danger: { ink: colors.inverse, ground: colors.danger },
  dangerPlain: { ink: colors.danger, ground: colors.transparent },
}));

export default function Button({
  title,
  variant = 'primary',
  small,
  icon: Icon,
  busy,
  busyTitle = title,
  disabled,
  style,
  ...touchableProps
}) {
  const { ink, ground } = useLooks()[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        busy && styles.busy,
        { backgroundColor: ground },
        style,
      ]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {!busy && Icon && <Icon size={small ? 18 : 20} color={ink} />}
      <AppText
        variant={small ? 'label' : 'body'}
        bold
        center
        style={[styles.title, { color: ink }]}
      >
        {busy ? busyTitle : title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: sizes.target, minWidth: sizes.target, gap: 6, paddingHorizontal: spacing.md },
  busy: { opacity: 0.85 },
  title: { flexShrink: 1 },
});
