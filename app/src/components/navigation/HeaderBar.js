import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';

/** The middle stays centred while it fits, and then takes what the two ends leave. */
export default function HeaderBar({ left, right, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: sizes.header + top }]}>
      <View style={styles.end}>{left}</View>
      <View style={styles.middle}>{children}</View>
      <View style={[styles.end, styles.right]}>{right ?? <View style={styles.spacer} />}</View>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
      backgroundColor: colors.card,
    },
    end: { flexGrow: 1, minWidth: sizes.target, flexDirection: 'row', alignItems: 'center' },
    right: { justifyContent: 'flex-end' },
    spacer: { width: sizes.target },
    middle: { flexShrink: 1 },
  }),
);
