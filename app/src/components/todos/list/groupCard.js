import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

// A category looks like one card, but is drawn as separate cells so that the list can be windowed.
// A shadow would show their seams, so it has a fine outline instead.
export const useGroupCard = themed(({ colors }) =>
  StyleSheet.create({
    cell: {
      borderWidth: StyleSheet.hairlineWidth,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    top: {
      marginTop: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  }),
);
