import { StyleSheet, View } from 'react-native';
import { radius } from '../theme.js';
import { themed } from '../useTheme.js';

export default function UnreadDot({ id, label, style }) {
  const styles = useStyles();
  return <View id={id} accessible role="img" aria-label={label} style={[styles.dot, style]} />;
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
  }),
);
