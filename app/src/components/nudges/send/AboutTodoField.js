import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOpenTodosOf } from '../../../store/notifications/nudgeSelectors.js';
import { selectRecord } from '../../../store/roomSelectors.js';
import AppText from '../../../ui/AppText.js';
import SelectField from '../../../ui/forms/SelectField.js';
import { useChoiceField } from '../../../ui/forms/useChoiceField.js';
import OpenTodoSheet from './OpenTodoSheet.js';

export default function AboutTodoField({ toId, routineId }) {
  const { value, disabled, onChange } = useChoiceField('aboutId');
  const hasOpenTodos = useSelector((state) => selectOpenTodosOf(state, toId).length > 0);
  const title = useSelector((state) => selectRecord(state, 'todos', value)?.title);
  const routine = useSelector((state) => selectRecord(state, 'routines', routineId)?.title);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!hasOpenTodos && !value) {
    return (
      <AppText variant="label" tone="muted">
        {routine && `About the routine “${routine}”`}
      </AppText>
    );
  }

  return (
    <>
      <SelectField
        label={routine ? 'About' : 'About a to-do'}
        text={value && (title ?? 'A deleted to-do')}
        placeholder={routine ? `The routine “${routine}”` : 'None in particular'}
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
        onClear={() => onChange(null)}
      />
      {isChoosing && (
        <OpenTodoSheet
          title="About which to-do?"
          userId={toId}
          value={value}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
