import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import ToastCard from './ToastCard.js';

const TONES = { success: 'brand', info: 'info', error: 'danger' };

// The library only slides a hidden toast off the screen, where it could still be read out.
function renderCards({ isVisible, props: { cards } }) {
  if (!isVisible) return null;
  return (
    <View style={styles.stack}>
      {cards.map(({ id, type, ...card }) => (
        <ToastCard key={id} tone={TONES[type]} {...card} />
      ))}
    </View>
  );
}

export const toastLooks = { cards: renderCards };

const styles = StyleSheet.create({
  stack: { width: '100%', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
