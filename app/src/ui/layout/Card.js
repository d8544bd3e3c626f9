import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme.js';
import { themed } from '../useTheme.js';
import Touchable from '../Touchable.js';

/** `flush` drops the padding, for rows that bring their own. */
export default function Card({ urgent, flush, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, flush ? styles.flush : styles.padded, urgent && styles.urgent, style]}
      {...props}
    />
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadow.card },
    padded: { padding: spacing.card, gap: spacing.sm },
    flush: { paddingVertical: spacing.xs },
    urgent: { borderLeftWidth: 4, borderLeftColor: colors.coral },
  }),
);
