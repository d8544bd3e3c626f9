import { openSettings } from '../../notifications/systemTray';
import Banner from '../../ui/feedback/Banner.js';
import { BellOffIcon } from '../../ui/icons.js';

function bannerFor(permission, ask, text) {
  const off = { icon: BellOffIcon, title: 'Notifications are off', text };
  if (permission === 'askable') return { ...off, action: { label: 'Turn on', onPress: ask } };
  if (permission === 'unavailable') return { ...off, title: 'This browser can’t notify you' };
  if (permission !== 'denied') return null;
  return openSettings
    ? { ...off, tone: 'warning', action: { label: 'Open Settings', onPress: openSettings } }
    : { ...off, tone: 'warning', text: 'Allow them in your browser’s settings for this site.' };
}

/** Takes what usePermission gives, and the `text` that says what is missed without it. */
export default function PermissionBanner({ permission, ask, text, style }) {
  const banner = bannerFor(permission, ask, text);
  return banner && <Banner {...banner} style={style} />;
}
