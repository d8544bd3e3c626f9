import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent and gives up whatever part of it the keyboard covers. */
export default function KeyboardSafeView({ style, children }) {
  const frame = useRef(null);
  const [top, setTop] = useState(0);

  // KeyboardAvoidingView knows only its place in its parent, not the headers above that.
  function handleLayout() {
    frame.current?.measure((x, y, width, height, pageX, pageY) => setTop(pageY));
  }

  return (
    <View ref={frame} onLayout={handleLayout} style={[styles.fill, style]}>
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
