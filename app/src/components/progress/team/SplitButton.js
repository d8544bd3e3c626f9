import { useState } from 'react';
import Button from '../../../ui/Button.js';
import { ScaleIcon } from '../../../ui/icons.js';
import SplitSheet from './SplitSheet.js';

export default function SplitButton({ style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={ScaleIcon}
        title="Split evenly"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <SplitSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
