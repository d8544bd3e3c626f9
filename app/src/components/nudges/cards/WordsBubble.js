import { StyleSheet, View } from 'react-native';
import { WITHOUT_WORDS } from '../../../../../core/nudges/nudgeWords.js';
import AppText from '../../../ui/AppText.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

export default function WordsBubble({ message }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText>{message ?? WITHOUT_WORDS}</AppText>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    bubble: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      padding: spacing.md,
      borderRadius: radius.sheet,
      borderTopLeftRadius: spacing.xs,
      backgroundColor: colors.page,
    },
  }),
);
