import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { ChevronRightIcon } from '../icons.js';
import { sizes, spacing } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';
import Touchable from '../Touchable.js';

/**
 * `children` go between the title and the subtitle, and `right` after them, all in the row's target.
 * A control of its own goes in `action`, outside it.
 * `amongFields` lines the row up with a form's fields, which have their padding already.
 */
export default function ListRow({
  icon: Icon,
  left,
  title,
  subtitle,
  right,
  action,
  chevron,
  danger,
  divider,
  amongFields,
  style,
  children,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <View style={[styles.row, divider && styles.divider, amongFields && styles.amongFields, style]}>
      <Container style={styles.main} {...touchableProps}>
        {Icon && <Icon size={22} color={danger ? colors.danger : colors.accent} />}
        {left}
        <View style={styles.words}>
          <AppText tone={danger ? 'danger' : 'default'}>{title}</AppText>
          {children}
          <AppText variant="meta" tone="muted">
            {subtitle}
          </AppText>
        </View>
        {right}
        {chevron && <ChevronRightIcon size={20} color={colors.outline} />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    amongFields: { marginHorizontal: -spacing.card, marginVertical: -spacing.xs },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.sm,
    },
    words: { flex: 1 },
    action: { marginRight: spacing.sm },
  }),
);
