import { useEffect, useRef, useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { closeThen, useModalTurn } from '../overlays/modalTurns.js';
import { useTheme } from '../useTheme.js';

/** The phone's own picker, shown while mounted. */
export default function SystemPickerModal({ date, onPick, onClose, ...pickerProps }) {
  const { colors, scheme } = useTheme();
  const hasTurn = useModalTurn();
  // Android turns its wheel back whenever `date` changes, and keeps the first callbacks it gets.
  const [openingDate] = useState(date);
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { onPick, onClose };
  });
  if (!hasTurn) return null;

  return (
    <DateTimePickerModal
      isVisible
      date={openingDate}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      accentColor={colors.accent}
      buttonTextColorIOS={colors.accent}
      onConfirm={(picked) => closeThen(latest.current.onClose, () => latest.current.onPick(picked))}
      onCancel={() => latest.current.onClose()}
      {...pickerProps}
    />
  );
}
