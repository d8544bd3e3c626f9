import { StyleSheet, View } from 'react-native';
import { noteTap, useCoveredTap } from './lastTap.js';

// A thumb drifts between the two taps.
const REACH = 32;

function handleTouch({ nativeEvent }) {
  noteTap(nativeEvent);
  return false;
}

// A browser would take the focus from a field that the first tap has just opened.
const keepFocus = (event) => event.preventDefault();

function Cover() {
  const tap = useCoveredTap();
  if (!tap) return null;
  return (
    <View
      testID="tap-cover"
      collapsable={false}
      onMouseDown={keepFocus}
      style={[styles.cover, { left: tap.x - REACH, top: tap.y - REACH }]}
    />
  );
}

/** Fills the window, at the root of the app and of each modal: it hears taps and draws the cover. */
export default function DoubleTapGuard({ style, children }) {
  return (
    <View style={[styles.window, style]} onStartShouldSetResponderCapture={handleTouch}>
      {children}
      <Cover />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', zIndex: 1, width: REACH * 2, height: REACH * 2 },
});
