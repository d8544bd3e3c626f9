import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { progressAccess } from './progressAccess.js';
import { useTheme } from '../useTheme.js';

export default function ProgressRing({
  percent,
  size = 56,
  thickness = 4,
  tone = 'brand',
  label,
  children,
}) {
  const { colors, tones } = useTheme();
  return (
    <View {...progressAccess(label, percent)} style={[styles.ring, { width: size, height: size }]}>
      <CircularProgress
        size={size}
        width={thickness}
        fill={percent ?? 0}
        rotation={0}
        lineCap="round"
        tintColor={tones[tone].fill}
        backgroundColor={colors.border}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
