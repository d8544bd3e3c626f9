import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../../../../../core/limits.js';
import Chip from '../../../ui/Chip.js';
import FormTextField from '../../../ui/forms/FormTextField.js';
import { useChoiceField } from '../../../ui/forms/useChoiceField.js';
import Row from '../../../ui/layout/Row.js';
import { spacing, type } from '../../../ui/theme.js';
import WordsBubble from '../cards/WordsBubble.js';

const OWN_WORDS = { title: 'My own words', message: null };

export default function NudgeWordsField({ presets }) {
  const { value: preset, disabled, onChange } = useChoiceField('preset');
  return (
    <>
      <Row wrap style={styles.choices}>
        {[...presets, OWN_WORDS].map(({ title, message }) => (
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
        <View style={styles.preview}>
          <WordsBubble message={preset} />
        </View>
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
  choice: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.xs },
  // Room for two lines: the sheet grows upwards, and would move the chips from under a thumb.
  preview: { minHeight: 2 * (type.body.lineHeight + spacing.md) },
});
