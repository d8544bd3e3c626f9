import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pushGateway } from '../../notifications/pushGateway.js';
import { selectUser } from '../../store/sessionSlice.js';
import { useSave } from '../shared/useSave.js';
import Card from '../../ui/layout/Card.js';
import { BellIcon, HandIcon, CalendarIcon, UserCheckIcon } from '../../ui/icons.js';
import ListRow from '../../ui/layout/ListRow.js';
import Section from '../../ui/layout/Section.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import MutedCard from './MutedCard.js';
import PermissionBanner from './PermissionBanner.js';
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

export default function NotificationSettings() {
  const save = useSave();
  const prefs = useSelector((state) => selectUser(state)?.notifyPrefs);
  const { permission, ask } = usePermission();
  if (!prefs) return null;

  function handleChange(name, isOn) {
    save('me.update', { body: { notifyPrefs: { [name]: isOn } } });
    if (isOn && permission === 'askable') ask();
  }

  return (
    <Section title="Notifications">
      <PermissionBanner
        permission={permission}
        ask={ask}
        text="You get no reminders, and hear from your team only while the app is open."
        style={styles.banner}
      />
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
