import { StyleSheet } from 'react-native';
import { radius, sizes } from './theme.js';
import { themed, useTheme } from './useTheme.js';
import Touchable from './Touchable.js';

export default function IconButton({
  icon: Icon,
  color,
  size = 22,
  tinted,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, tinted && styles.tinted, style]} {...touchableProps}>
      <Icon size={size} color={color ?? colors.accent} />
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    button: {
      width: sizes.target,
      height: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
    tinted: { backgroundColor: colors.tint },
  }),
);
