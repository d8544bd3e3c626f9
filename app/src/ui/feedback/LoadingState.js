import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { spacing } from '../theme.js';
import { useTheme } from '../useTheme.js';

export default function LoadingState({ text = 'Loading…' }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <AppText variant="label" tone="muted" center>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
