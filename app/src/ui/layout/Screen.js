import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import KeyboardSafeView from './KeyboardSafeView.js';
import ScrollArea from './ScrollArea.js';
import { spacing } from '../theme.js';
import { themed } from '../useTheme.js';

/** `edges` names the sides that no header or tab bar already keeps clear of the system's bars. */
export default function Screen({
  scroll = true,
  edges = ['bottom'],
  footer,
  contentStyle,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inset = (edge) => (edges.includes(edge) ? insets[edge] : 0);

  return (
    <View style={[styles.page, { paddingTop: inset('top'), paddingBottom: inset('bottom') }]}>
      <KeyboardSafeView>
        {scroll ? (
          <ScrollArea ref={scrollRef} contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fixed, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
    fixed: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  }),
);
