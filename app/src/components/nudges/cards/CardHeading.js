import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText.js';
import IconButton from '../../../ui/IconButton.js';
import { XIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';

export default function CardHeading({ left, title, detail, dismissLabel, onDismiss }) {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.gap}>
      {left}
      <View style={styles.words}>
        <AppText bold heading={2}>
          {title}
        </AppText>
        <AppText variant="meta" tone="muted">
          {detail}
        </AppText>
      </View>
      <IconButton
        icon={XIcon}
        size={18}
        color={colors.muted}
        label={dismissLabel}
        style={styles.dismiss}
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', marginRight: -spacing.gap, marginLeft: -spacing.gap },
});
