import { useId, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fonts } from '../fonts';
import IconButton from '../IconButton.js';
import { EyeIcon, EyeOffIcon } from '../icons.js';
import { sizes, spacing, type } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';
import Field from './Field.js';

const SECURE_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** Give it no `maxLength`: that cuts emoji and Korean syllables in half. Validate instead. */
export default function TextField({
  label,
  error,
  hint,
  secure,
  multiline,
  right,
  keepFocus,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  function handleFocus(event) {
    setFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} noteId={noteId} focused={focused} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error || hint}
        multiline={multiline}
        secureTextEntry={secure && !revealed}
        // react-native-web does not know `submitBehavior`; React Native reads both.
        blurOnSubmit={keepFocus ? false : undefined}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multiline, inputStyle]}
        {...(secure && SECURE_PROPS)}
        {...inputProps}
      />
      {secure && (
        <IconButton
          icon={revealed ? EyeOffIcon : EyeIcon}
          label={revealed ? 'Hide characters' : 'Show characters'}
          color={colors.muted}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {right}
    </Field>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    input: {
      ...fonts.regular,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field - 2,
      padding: spacing.md,
      fontSize: type.body.fontSize,
      color: colors.text,
      // The box around it shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
  }),
);
