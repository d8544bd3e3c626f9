import { useLayoutEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import KeyboardSafeView from '../layout/KeyboardSafeView.js';
import { sizes } from '../theme.js';
import { useTheme } from '../useTheme.js';
import ToastHost from '../feedback/ToastHost.js';
import DoubleTapGuard from './DoubleTapGuard.js';
import { coverLastTap } from './lastTap.js';
import { createModalQueue, ModalQueueContext, useModalTurn } from './modalTurns.js';

/** The one Modal of the app, shown while mounted. The scrim, Escape and Android's back close it. */
export default function Overlay({ label, onClose, scrimColor, style, children }) {
  const { colors } = useTheme();
  const hasTurn = useModalTurn();
  const [covered, setCovered] = useState(false);
  const [innerQueue] = useState(() => createModalQueue(setCovered));
  useLayoutEffect(() => {
    coverLastTap();
    return coverLastTap;
  }, [hasTurn]);
  if (!hasTurn) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.select({ web: covered })}
      onRequestClose={() => onClose()}
    >
      <ModalQueueContext value={innerQueue}>
        <DoubleTapGuard>
          <KeyboardSafeView style={{ backgroundColor: scrimColor ?? colors.scrim }}>
            <View style={[styles.column, style]} onAccessibilityEscape={() => onClose()}>
              {children}
              <ToastHost />
            </View>
            {/* Last, so that a browser focuses the content first; drawn under it all the same. */}
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="scrim"
              onPress={() => onClose()}
              style={styles.scrim}
            />
          </KeyboardSafeView>
        </DoubleTapGuard>
      </ModalQueueContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', inset: 0, cursor: 'auto' },
});
