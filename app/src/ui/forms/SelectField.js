import { useId } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { ChevronDownIcon, XIcon } from '../icons.js';
import { radius, sizes, spacing } from '../theme.js';
import { useTheme } from '../useTheme.js';
import Touchable from '../Touchable.js';
import Field from './Field.js';

/** Looks like a field and opens a chooser. `text` is the present choice in words. */
export default function SelectField({
  label,
  text,
  placeholder = 'Choose',
  icon: Icon,
  left,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}) {
  const { colors } = useTheme();
  const noteId = useId();
  const clearable = Boolean(onClear && text);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} noteId={noteId} {...fieldProps}>
      <Touchable
        label={`${label}: ${text || placeholder}`}
        aria-describedby={fieldProps.error || fieldProps.hint ? noteId : undefined}
        disabled={disabled}
        onPress={handlePress}
        style={styles.choice}
      >
        {Icon && <Icon size={20} color={colors.accent} />}
        {left}
        <AppText tone={text ? 'default' : 'muted'} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!clearable && !Icon && <ChevronDownIcon size={20} color={colors.muted} />}
      </Touchable>
      {clearable && (
        <IconButton
          icon={XIcon}
          label={`Clear ${label.toLowerCase()}`}
          size={18}
          color={colors.muted}
          disabled={disabled}
          onPress={() => onClear()}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field - 2,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});
