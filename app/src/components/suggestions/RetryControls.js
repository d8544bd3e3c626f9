import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { STEER_LENGTH } from '../../../../core/suggestions/requestSchema.js';
import { cleanLine, fitsIn } from '../../../../core/text.js';
import Button from '../../ui/Button.js';
import TextField from '../../ui/forms/TextField.js';
import { PlusIcon, RefreshCwIcon, SparklesIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';

/** The steer and Try again, which wait while `busy`, and Add my own, which never does. */
export default function RetryControls({ busy, isFirst, steerable, hint, onAsk, onAddOwn }) {
  const [typed, setTyped] = useState('');
  const steer = cleanLine(typed);
  const error = fitsIn(steer, STEER_LENGTH) ? null : `Use ${STEER_LENGTH} characters or fewer.`;

  function handleAsk() {
    if (error) return;
    Keyboard.dismiss();
    onAsk(steer);
  }

  return (
    <>
      {!busy && steerable && (
        <TextField
          label="Ask for a change (optional)"
          placeholder="e.g. no slides, more on testing"
          value={typed}
          error={error}
          hint={hint}
          enterKeyHint="go"
          onChangeText={setTyped}
          onSubmitEditing={handleAsk}
        />
      )}
      <Row wrap>
        {!busy && (
          <Button
            small
            variant="secondary"
            icon={isFirst ? SparklesIcon : RefreshCwIcon}
            title={isFirst ? 'Suggest to-dos' : 'Try again'}
            onPress={handleAsk}
            style={styles.button}
          />
        )}
        <Button
          small
          variant={busy ? 'plain' : 'secondary'}
          icon={PlusIcon}
          title="Add my own"
          onPress={onAddOwn}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
