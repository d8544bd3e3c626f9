import { StyleSheet, View } from 'react-native';
import { radius } from '../theme.js';
import { themed } from '../useTheme.js';

/** `corner` pins it to the top right of its parent. */
export default function UnreadDot({ id, label = 'Unread', corner, style }) {
  const styles = useStyles();
  return (
    <View
      id={id}
      accessible
      role="img"
      aria-label={label}
      style={[styles.dot, corner && styles.corner, style]}
    />
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    dot: {
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: radius.round,
      backgroundColor: colors.danger,
    },
    corner: { position: 'absolute', top: 6, right: 6 },
  }),
);
