import { StyleSheet, Text } from 'react-native';
import { fonts } from './fonts';
import { colors, tones, type } from './theme.js';

const INKS = {
  default: colors.text,
  muted: colors.muted,
  inverse: colors.inverse,
  ...Object.fromEntries(Object.entries(tones).map(([tone, { ink }]) => [tone, ink])),
};

/** `heading` is the level (1 to 3) at which a screen reader lists the text. No text, no line. */
export default function AppText({
  variant = 'body',
  tone = 'default',
  bold,
  center,
  heading,
  style,
  ...textProps
}) {
  if ((textProps.children ?? '') === '') return null;
  return (
    <Text
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      lineBreakStrategyIOS="hangul-word"
      style={[variants[variant], inks[tone], bold && styles.bold, center && styles.center, style]}
      {...textProps}
    />
  );
}

const variants = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(INKS).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  bold: fonts.bold,
  center: { textAlign: 'center' },
});
