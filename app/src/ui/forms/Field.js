import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import { radius, sizes, spacing } from '../theme.js';
import { themed } from '../useTheme.js';

/** A label, the grey box around a control, and the error or hint under it. */
export default function Field({ label, error, hint, noteId, focused, above, style, children }) {
  const styles = useStyles();
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      {label ? (
        // The control carries the label as its name, so it is not read twice.
        <AppText aria-hidden variant="meta" tone="muted">
          {label}
        </AppText>
      ) : null}
      {above}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <AppText
        id={noteId}
        role={error ? 'alert' : undefined}
        aria-live={error ? 'polite' : undefined}
        variant="meta"
        tone={error ? 'danger' : 'muted'}
      >
        {note}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.field,
      paddingRight: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.field,
      backgroundColor: colors.field,
    },
    focused: {
      borderColor: colors.accent,
      backgroundColor: colors.card,
      boxShadow: `0 0 0 3px ${colors.tint}`,
    },
    invalid: { borderColor: colors.danger },
  }),
);
