import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../AppText.js';
import { useUnsavedInput } from '../forms/unsavedInput.js';
import IconButton from '../IconButton.js';
import { XIcon } from '../icons.js';
import Row from '../layout/Row.js';
import ScrollArea from '../layout/ScrollArea.js';
import { radius, spacing } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';
import ConfirmModal from './ConfirmModal.js';
import Overlay from './Overlay.js';
import RiseView from './RiseView.js';

/** While it is `dirty`, closing first asks whether to throw away what was entered. */
export default function Sheet({
  visible = true,
  title,
  subtitle,
  flush,
  dirty,
  footer,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [question, setQuestion] = useState(null);
  const ask = (onDiscarded) => setQuestion({ onDiscarded });
  useUnsavedInput(visible && dirty, ask);
  if (!visible) return null;

  const handleClose = () => (dirty ? ask() : onClose());

  function handleDiscard() {
    onClose();
    question.onDiscarded?.();
  }

  return (
    <Overlay
      label={title}
      onClose={handleClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <RiseView style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={[styles.header, subtitle && styles.tight]}>
          <AppText variant="cardTitle" heading={2} numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={XIcon} label="Close" color={colors.muted} onPress={handleClose} />
        </Row>
        <ScrollArea
          style={styles.body}
          contentContainerStyle={flush ? styles.flush : styles.content}
        >
          {/* It scrolls, to leave a small phone room for a field above the keyboard. */}
          <AppText
            variant="meta"
            tone="muted"
            style={flush ? styles.flushSubtitle : styles.subtitle}
          >
            {subtitle}
          </AppText>
          {children}
        </ScrollArea>
        {footer && <View style={styles.footer}>{footer}</View>}
      </RiseView>
      <ConfirmModal
        visible={question !== null}
        title="Discard your changes?"
        cancelTitle="Keep editing"
        confirmTitle="Discard"
        danger
        onConfirm={handleDiscard}
        onClose={() => setQuestion(null)}
      />
    </Overlay>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    header: {
      alignItems: 'flex-start',
      padding: spacing.sm,
      paddingTop: spacing.md,
      paddingLeft: spacing.lg,
    },
    tight: { paddingBottom: 0 },
    title: { flex: 1, minWidth: 0, paddingTop: spacing.sm },
    subtitle: { marginTop: -spacing.xs },
    flushSubtitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    body: { flexGrow: 0 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    flush: { paddingBottom: spacing.md },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  }),
);
