import { useState } from 'react';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import Sheet from '../../../ui/overlays/Sheet.js';

export const SHARE_TITLE = 'Save to Goal Rooms';

/** Says why a share cannot be saved. With `waitTitle`, its button keeps the share for later. */
export default function ShareNotice({ message, detail, waitTitle, onClose }) {
  const [isWaiting, setIsWaiting] = useState(false);
  const handlePress = () => (waitTitle ? setIsWaiting(true) : onClose());
  return (
    <Sheet
      visible={!isWaiting}
      title={SHARE_TITLE}
      footer={<Button title={waitTitle ?? 'OK'} onPress={handlePress} />}
      onClose={onClose}
    >
      <AppText bold>{message}</AppText>
      <AppText variant="label" tone="muted">
        {detail}
      </AppText>
    </Sheet>
  );
}
