import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { XIcon } from '../icons.js';
import Row from '../Row.js';
import ScrollArea from '../ScrollArea.js';
import { colors, radius, spacing } from '../theme.js';
import Overlay from './Overlay.js';
import RiseView from './RiseView.js';

export default function Sheet({
  visible = true,
  title,
  subtitle,
  flush,
  footer,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <RiseView style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="cardTitle" heading={2} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="meta" tone="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon={XIcon} label="Close" color={colors.muted} onPress={() => onClose()} />
        </Row>
        <ScrollArea
          style={styles.body}
          contentContainerStyle={flush ? styles.flush : styles.content}
        >
          {children}
        </ScrollArea>
        {footer && <View style={styles.footer}>{footer}</View>}
      </RiseView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.sm, paddingTop: spacing.md, paddingLeft: spacing.lg },
  titles: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  flush: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
