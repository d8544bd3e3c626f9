import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';

/** Lays its children side by side. */
export default function Row({ gap = spacing.sm, wrap, spread, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, { gap }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
