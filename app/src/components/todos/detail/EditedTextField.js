import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import TextField from '../../../ui/forms/TextField.js';
import IconButton from '../../../ui/IconButton.js';
import { CheckIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import { GROWS } from '../growingInput.js';

/** The field for a `useTextEdit`, which saves on leaving it, and the choice when two people edit. */
export default function EditedTextField({ edit, label, joinable, inputStyle, ...fieldProps }) {
  const styles = useStyles();
  const { text, error, theirs, isUnsaved, isStuck } = edit;
  const noun = label.toLowerCase();

  function handleSave() {
    if (edit.commit()) Keyboard.dismiss();
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={error}
        multiline
        onChangeText={edit.change}
        onBlur={edit.commit}
        inputStyle={[GROWS, inputStyle]}
        right={
          isUnsaved &&
          !isStuck && (
            <IconButton
              icon={CheckIcon}
              label={`Save ${noun}`}
              tinted
              onPress={handleSave}
              style={styles.save}
            />
          )
        }
        {...fieldProps}
      />
      {theirs !== null && (
        <View role="alert" style={styles.clash}>
          <AppText variant="label" tone="warning" bold>
            A teammate {theirs ? 'changed' : 'cleared'} the {noun} while you were writing
          </AppText>
          <AppText variant="label" selectable>
            {theirs}
          </AppText>
          <Row wrap>
            {joinable && theirs !== '' && (
              <Button
                small
                title="Keep both"
                onPress={() => edit.overwrite(`${theirs}\n\n${text}`)}
              />
            )}
            <Button small variant="plain" title="Use mine" onPress={() => edit.overwrite(text)} />
            <Button small variant="plain" title="Use theirs" onPress={edit.discard} />
          </Row>
        </View>
      )}
    </>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    save: { alignSelf: 'flex-end', marginBottom: 2 },
    clash: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.warningTint,
    },
  }),
);
