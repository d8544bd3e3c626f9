import { useState } from 'react';
import { clockLabel } from '../../../../core/dates.js';
import { ClockIcon } from '../icons.js';
import TimePickerModal from '../pickers/TimePickerModal';
import SelectField from './SelectField.js';

const OPENING_TIME = '09:00';

/** Takes and gives 'HH:mm'. */
export default function TimeField({ label, value, onChange, ...fieldProps }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        text={value && clockLabel(value)}
        icon={ClockIcon}
        onPress={() => setPicking(true)}
        {...fieldProps}
      />
      {picking && (
        <TimePickerModal
          title={label}
          value={value || OPENING_TIME}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
