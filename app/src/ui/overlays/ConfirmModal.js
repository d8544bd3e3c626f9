import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ScrollArea from '../layout/ScrollArea.js';
import { radius, spacing } from '../theme.js';
import { themed } from '../useTheme.js';
import { closeThen } from './modalTurns.js';
import Overlay from './Overlay.js';
import RiseView from './RiseView.js';

/** Either answer calls `onClose`; `onConfirm` follows once the dialog has gone. */
export default function ConfirmModal({
  visible = true,
  title,
  text,
  confirmTitle,
  cancelTitle = 'Cancel',
  danger,
  onConfirm,
  onClose,
}) {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <RiseView style={styles.dialog}>
        <ScrollArea style={styles.body} contentContainerStyle={styles.words}>
          <AppText variant="cardTitle" heading={2} center>
            {title}
          </AppText>
          <AppText variant="label" tone="muted" center>
            {text}
          </AppText>
        </ScrollArea>
        <View style={styles.answers}>
          <Button
            title={cancelTitle}
            variant="secondary"
            style={styles.answer}
            onPress={() => onClose()}
          />
          <Button
            title={confirmTitle}
            variant={danger ? 'danger' : 'primary'}
            style={styles.answer}
            onPress={() => closeThen(onClose, onConfirm)}
          />
        </View>
      </RiseView>
    </Overlay>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    overlay: { justifyContent: 'center', paddingHorizontal: spacing.xl, paddingVertical: 64 },
    dialog: { flexShrink: 1, borderRadius: radius.dialog, backgroundColor: colors.card },
    body: { flexGrow: 0 },
    words: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap, padding: spacing.lg },
    answer: { flexGrow: 1, minWidth: '45%' },
  }),
);
