import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { radius, spacing } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';

/** Its children are the buttons for the next step. */
export default function EmptyState({ icon: Icon, title, text, style, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {Icon && (
        <View style={styles.disc}>
          <Icon size={32} strokeWidth={1.75} color={colors.accent} />
        </View>
      )}
      <AppText variant="heading" center>
        {title}
      </AppText>
      <AppText variant="label" tone="muted" center>
        {text}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    state: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxl,
    },
    disc: {
      marginBottom: spacing.sm,
      padding: 20,
      borderRadius: radius.round,
      backgroundColor: colors.tint,
    },
    actions: { width: '100%', maxWidth: 280, gap: spacing.gap, marginTop: spacing.md },
  }),
);
