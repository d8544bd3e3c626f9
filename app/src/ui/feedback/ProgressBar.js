import { StyleSheet, View } from 'react-native';
import { progressAccess } from './progressAccess.js';
import { colors, radius, tones } from '../theme.js';

export default function ProgressBar({ percent, tone = 'brand', height = 8, label, style }) {
  return (
    <View {...progressAccess(label, percent)} style={[styles.track, { height }, style]}>
      <View
        style={[styles.fill, { width: `${percent ?? 0}%`, backgroundColor: tones[tone].fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.round },
});
