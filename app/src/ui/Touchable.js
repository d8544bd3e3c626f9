import { Pressable, StyleSheet } from 'react-native';
import { useCoverWhenGone } from './overlays/lastTap.js';
import { themed } from './useTheme.js';

/** The base of everything that can be tapped: a role, a pressed look and a disabled look. */
export default function Touchable({
  role = 'button',
  label,
  selected,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const handlePressIn = useCoverWhenGone();
  // A browser presses only buttons with the space bar, but checkboxes and tabs promise it too.
  function handleKeyDown(event) {
    if (event.key !== ' ' || disabled || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      // Browsers read the first and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={onPress}
      onPressIn={handlePressIn}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      style={({ pressed }) => [
        styles.focusRing,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    focusRing: { outlineColor: colors.accent },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
  }),
);
