import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pushGateway } from '../../notifications/pushGateway.js';
import { openSettings } from '../../notifications/systemTray';
import { selectUser } from '../../store/sessionSlice.js';
import { useSave } from '../shared/useSave.js';
import Banner from '../../ui/feedback/Banner.js';
import Card from '../../ui/layout/Card.js';
import { BellIcon, BellOffIcon, HandIcon, CalendarIcon, UserCheckIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import Section from '../../ui/layout/Section.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import MutedCard from './MutedCard.js';
import { usePermission } from './usePermission.js';

const TOGGLES = {
  nudge: {
    icon: HandIcon,
    title: 'Nudges',
    subtitle: 'Also replies and calls for help. Teammates can’t see this setting.',
  },
  assigned: { icon: UserCheckIcon, title: 'Assigned to me' },
  event: { icon: CalendarIcon, title: 'Events' },
};

function bannerFor(permission, ask) {
  const text = 'You hear from your team only while the app is open.';
  const off = { icon: BellOffIcon, title: 'Notifications are off', text };
  if (permission === 'askable') return { ...off, action: { label: 'Turn on', onPress: ask } };
  if (permission === 'unavailable') return { ...off, title: 'This browser can’t notify you' };
  if (permission !== 'denied') return null;
  return openSettings
    ? { ...off, tone: 'warning', action: { label: 'Open Settings', onPress: openSettings } }
    : { ...off, tone: 'warning', text: 'Allow them in your browser’s settings for this site.' };
}

export default function NotificationSettings() {
  const save = useSave();
  const prefs = useSelector((state) => selectUser(state)?.notifyPrefs);
  const { permission, ask } = usePermission();
  if (!prefs) return null;

  function handleChange(name, isOn) {
    save('me.update', { body: { notifyPrefs: { [name]: isOn } } });
    if (isOn && permission === 'askable') ask();
  }

  const banner = bannerFor(permission, ask);
  return (
    <Section title="Notifications">
      {banner && <Banner {...banner} style={styles.banner} />}
      <Card flush>
        {Object.entries(TOGGLES).map(([name, rowProps], index) => (
          <SwitchRow
            key={name}
            divider={index > 0}
            value={prefs[name]}
            onChange={(isOn) => handleChange(name, isOn)}
            {...rowProps}
          />
        ))}
        {permission === 'granted' && (
          <ListRow
            divider
            icon={BellIcon}
            title="Show a test notification"
            onPress={() => pushGateway.emitTest()}
          />
        )}
      </Card>
      <MutedCard />
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
