import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { XIcon } from '../icons.js';
import Row from './Row.js';
import { useIsCramped } from './useIsCramped.js';
import { spacing } from '../theme.js';
import { useTheme } from '../useTheme.js';

export default function CardHeading({ left, title, detail, dismissLabel, onDismiss }) {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <Row gap={spacing.gap}>
      {!isCramped && left}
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
