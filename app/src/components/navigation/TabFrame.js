import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import PausedWhileHidden from './PausedWhileHidden.js';

export default function TabFrame({ children }) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, !isFocused && styles.hidden]}>
      <PausedWhileHidden>{children}</PausedWhileHidden>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Unlike `display: none`, this keeps the layout, so lists need not measure and draw anew.
  hidden: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
