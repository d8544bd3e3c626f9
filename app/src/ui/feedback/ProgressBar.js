import { StyleSheet, View } from 'react-native';
import { progressAccess } from './progressAccess.js';
import { radius } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';

export default function ProgressBar({ percent, tone = 'brand', height = 8, label, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View {...progressAccess(label, percent)} style={[styles.track, { height }, style]}>
      <View
        style={[styles.fill, { width: `${percent ?? 0}%`, backgroundColor: tones[tone].fill }]}
      />
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
    fill: { height: '100%', borderRadius: radius.round },
  }),
);
