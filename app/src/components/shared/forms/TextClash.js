import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import Row from '../../../ui/layout/Row.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

/** Under a field that a teammate changed while the user was writing in it: their text, and the choice. */
export default function TextClash({ noun, theirs, onKeepBoth, onUseMine, onUseTheirs }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.clash}>
      <AppText variant="label" tone="warning" bold>
        A teammate {theirs ? 'changed' : 'cleared'} the {noun} while you were writing
      </AppText>
      <AppText variant="label" selectable>
        {theirs}
      </AppText>
      <Row wrap>
        {onKeepBoth && theirs !== '' && <Button small title="Keep both" onPress={onKeepBoth} />}
        <Button small variant="plain" title="Use mine" onPress={onUseMine} />
        <Button small variant="plain" title="Use theirs" onPress={onUseTheirs} />
      </Row>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    clash: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.warningTint,
    },
  }),
);
