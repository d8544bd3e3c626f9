import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { pushWords } from '../../../../core/nudges/nudgeWords.js';
import { pushGateway } from '../../notifications/pushGateway.js';
import { onTap, raise } from '../../notifications/systemTray';
import { selectIsVisible, selectToday } from '../../store/deviceSlice.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { showToast } from '../../ui/feedback/toast.js';
import { useOpenPush } from './useOpenPush.js';
import { useTrayUpkeep } from './useTrayUpkeep.js';

// One toast shows at a time, so those that come too fast to read are gathered into one.
const READING_MS = 2000;

/** Shows each push: as a toast while the app is in view, and through the system otherwise. */
export default function NotificationHost() {
  const store = useStore();
  const open = useOpenPush();
  const burst = useRef({ items: [], at: 0 });
  const [listed, setListed] = useState(null);
  useTrayUpkeep();

  function toast(push) {
    const { title, text } = pushWords(push, selectToday(store.getState()));
    const earlier = Date.now() - burst.current.at < READING_MS ? burst.current.items : [];
    const items = [
      { value: push.id, title, subtitle: text, onPress: () => open(push) },
      ...earlier,
    ];
    burst.current = { items, at: Date.now() };
    showToast(
      items.length === 1
        ? { type: 'info', title, text, onPress: () => open(push) }
        : {
            type: 'info',
            title: `${items.length} new notifications`,
            text: title,
            onPress: () => setListed(items),
          },
    );
    return true;
  }

  const handlePush = useEffectEvent((push) =>
    selectIsVisible(store.getState()) && push.type !== 'test' ? toast(push) : raise(push),
  );

  useEffect(() => pushGateway.onReceive((push) => handlePush(push)), []);
  useEffect(() => onTap(open), [open]);

  return (
    listed && <OptionSheet title="Notifications" options={listed} onClose={() => setListed(null)} />
  );
}
