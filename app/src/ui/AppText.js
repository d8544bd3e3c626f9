import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts } from './fonts';
import { inReadingOrder } from './readingOrder.js';
import { type } from './theme.js';
import { themed } from './useTheme.js';

/** `heading` is the level (1 to 3) at which a screen reader lists the text. No text, no line. */
function AppText({
  variant = 'body',
  tone = 'default',
  bold,
  center,
  heading,
  style,
  children,
  ...textProps
}) {
  const inks = useInks();
  if ((children ?? '') === '') return null;
  return (
    <Text
      role={heading ? 'heading' : undefined}
      aria-level={heading}
      lineBreakStrategyIOS="hangul-word"
      style={[variants[variant], inks[tone], bold && styles.bold, center && styles.center, style]}
      {...textProps}
    >
      {inReadingOrder(children)}
    </Text>
  );
}

export default memo(AppText);

const variants = StyleSheet.create(type);
const useInks = themed(({ colors, tones }) =>
  StyleSheet.create({
    default: { color: colors.text },
    muted: { color: colors.muted },
    inverse: { color: colors.inverse },
    white: { color: colors.white },
    ...Object.fromEntries(Object.entries(tones).map(([tone, { ink }]) => [tone, { color: ink }])),
  }),
);
const styles = StyleSheet.create({
  bold: fonts.bold,
  center: { textAlign: 'center' },
});
