import { StyleSheet, View } from 'react-native';
import { FlagIcon } from '../icons.js';
import { radius } from '../theme.js';

const HEIGHT = 9;

/** What stands under a day's number: a dot, a flag, both, or the room for them. */
export default function DayMarks({ dot, flag, color, style }) {
  return (
    <View style={[styles.marks, style]}>
      {flag && <FlagIcon size={HEIGHT} strokeWidth={3} color={color} fill={color} />}
      {dot && <View style={[styles.dot, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: HEIGHT },
  dot: { width: 5, height: 5, borderRadius: radius.round },
});
