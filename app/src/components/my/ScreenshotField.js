import { Image, StyleSheet } from 'react-native';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import { ImagePlusIcon, XIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';

export default function ScreenshotField({ uri, isBusy, disabled, onAdd, onRemove }) {
  const styles = useStyles();
  if (!uri) {
    return (
      <Button
        title="Attach a screenshot"
        variant="secondary"
        small
        icon={ImagePlusIcon}
        busy={isBusy}
        disabled={disabled}
        onPress={onAdd}
      />
    );
  }
  return (
    <Row gap={spacing.md}>
      <Image source={{ uri }} style={styles.preview} />
      <AppText style={styles.words}>Screenshot attached</AppText>
      <IconButton icon={XIcon} label="Remove screenshot" disabled={disabled} onPress={onRemove} />
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    preview: {
      width: 56,
      height: 72,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    words: { flex: 1 },
  }),
);
