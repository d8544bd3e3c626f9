import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../../../core/limits.js';
import { PRESETS } from '../../../../core/nudges/words.js';
import Chip from '../../ui/Chip.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { useChoiceField } from '../../ui/forms/useChoiceField.js';
import Row from '../../ui/Row.js';
import WordsBubble from './WordsBubble.js';

const CHOICES = [...PRESETS, { title: 'My own words', message: null }];

export default function NudgeWordsField() {
  const { value: preset, disabled, onChange } = useChoiceField('preset');
  return (
    <>
      <Row wrap style={styles.choices}>
        {CHOICES.map(({ title, message }) => (
          <Chip
            key={title}
            title={title}
            selected={message === preset}
            disabled={disabled}
            style={styles.choice}
            onPress={() => onChange(message)}
          />
        ))}
      </Row>
      {preset ? (
        <WordsBubble message={preset} />
      ) : (
        <FormTextField
          name="ownWords"
          label="Your message"
          hint={`Up to ${TEXT_LIMITS.nudgeMessage} characters.`}
          autoFocus
          multiline
          eager
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At large text one title may wrap; its neighbour grows with it.
  choices: { alignItems: 'stretch' },
  choice: { flexBasis: '40%', flexGrow: 1 },
});
