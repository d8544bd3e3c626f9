import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme.js';

/** `corner` pins it to the top right of its parent. */
export default function UnreadDot({ label = 'Unread', corner, style }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dot, corner && styles.corner, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  corner: { position: 'absolute', top: 6, right: 6 },
});
