import { StyleSheet, View } from 'react-native';
import { WITHOUT_WORDS } from '../../../../../core/nudges/words.js';
import AppText from '../../../ui/AppText.js';
import { colors, radius, spacing } from '../../../ui/theme.js';

export default function WordsBubble({ message }) {
  return (
    <View style={styles.bubble}>
      <AppText>{message ?? WITHOUT_WORDS}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radius.sheet,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.page,
  },
});
