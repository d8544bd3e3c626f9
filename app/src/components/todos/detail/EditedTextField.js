import { Keyboard, StyleSheet } from 'react-native';
import TextField from '../../../ui/forms/TextField.js';
import IconButton from '../../../ui/IconButton.js';
import { CheckIcon } from '../../../ui/icons.js';
import TextClash from '../../shared/forms/TextClash.js';
import { GROWS } from '../growingInput.js';

/** The field for a `useTextEdit`, which saves on leaving it, and the choice when two people edit. */
export default function EditedTextField({ edit, label, joinable, inputStyle, ...fieldProps }) {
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
        <TextClash
          noun={noun}
          theirs={theirs}
          onKeepBoth={joinable && edit.keepBoth}
          onUseMine={() => edit.overwrite(text)}
          onUseTheirs={edit.discard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: { alignSelf: 'flex-end', marginBottom: 2 },
});
