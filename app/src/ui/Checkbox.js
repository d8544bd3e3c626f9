import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from './theme.js';
import { themed } from './useTheme.js';
import Touchable from './Touchable.js';

/** Children stand beside the box and share its target. */
export default function Checkbox({ checked, onChange, style, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      // As on a phone. A browser would wait 50 ms, and be drawing the press as a quick tap ends.
      delayPressIn={0}
      onPress={() => onChange(!checked)}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.box, checked && styles.checked]}>
        <View style={[styles.tick, checked && styles.shownTick]} />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    target: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target },
    box: {
      width: 24,
      height: 24,
      margin: spacing.gap,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radius.card,
    },
    checked: { backgroundColor: colors.accent },
    // Two borders of a turned box: far cheaper than an SVG in a long list.
    tick: {
      width: 7,
      height: 12,
      marginTop: -3,
      borderRightWidth: 2,
      borderBottomWidth: 2,
      borderColor: colors.transparent,
      transform: [{ rotate: '45deg' }],
    },
    // Only colours change, so a tick needs no layout.
    shownTick: { borderColor: colors.inverse },
  }),
);
