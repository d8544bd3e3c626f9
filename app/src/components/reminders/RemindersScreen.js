import { useState } from 'react';
import { useSelector } from 'react-redux';
import { clockLabel } from '../../../../core/dates.js';
import { remindsWhenClosed } from '../../notifications/reminderSchedule';
import { selectUser } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import {
  CalendarClockIcon,
  ClockIcon,
  HourglassIcon,
  MoonIcon,
  SunriseIcon,
} from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import Screen from '../../ui/layout/Screen.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import TimePickerModal from '../../ui/pickers/TimePickerModal';
import SwitchRow from '../../ui/SwitchRow.js';
import PermissionBanner from '../notifications/PermissionBanner.js';
import { usePermission } from '../notifications/usePermission.js';
import { useReminderSettings } from './useReminderSettings.js';

const NOTICES = [
  { value: 10, title: '10 minutes before' },
  { value: 30, title: '30 minutes before' },
  { value: 60, title: '1 hour before' },
  { value: 120, title: '2 hours before' },
];

/** Opens `picker(close)`. */
function TimeRow({ name, text, picker }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        divider
        icon={ClockIcon}
        title={text}
        label={`${name}: ${text}`}
        chevron
        onPress={() => setIsPicking(true)}
      />
      {isPicking && picker(() => setIsPicking(false))}
    </>
  );
}

export default function RemindersScreen() {
  const [settings, change] = useReminderSettings();
  const hearsOfEvents = useSelector((state) => selectUser(state)?.notifyPrefs.event);
  const { permission, ask } = usePermission();
  if (!settings) return <Screen />;

  const switchFor = (name) => ({
    value: settings[name],
    onChange(isOn) {
      change({ [name]: isOn });
      if (isOn && permission === 'askable') ask();
    },
  });
  const timeFor = (field, name) => ({
    name,
    text: clockLabel(settings[field]),
    picker: (close) => (
      <TimePickerModal
        title={name}
        value={settings[field]}
        onPick={(time) => change({ [field]: time })}
        onClose={close}
      />
    ),
  });

  return (
    <Screen>
      <PermissionBanner permission={permission} ask={ask} text="This device can’t remind you." />
      {!remindsWhenClosed && (
        <Banner text="In a browser, reminders come only while Goal Rooms is open in a tab." />
      )}
      <Card flush>
        <SwitchRow
          icon={SunriseIcon}
          title="Morning"
          subtitle="Your day, and deadlines that are near"
          {...switchFor('morning')}
        />
        {(settings.morning || settings.waiting) && (
          <TimeRow {...timeFor('morningTime', 'Morning time')} />
        )}
        <SwitchRow
          divider
          icon={HourglassIcon}
          title="When I go quiet"
          subtitle="Two mornings say what is waiting"
          {...switchFor('waiting')}
        />
      </Card>
      <Card flush>
        <SwitchRow
          icon={MoonIcon}
          title="Evening"
          subtitle="What is still open, routines too"
          {...switchFor('evening')}
        />
        {settings.evening && <TimeRow {...timeFor('eveningTime', 'Evening time')} />}
      </Card>
      <Card flush>
        {hearsOfEvents ? (
          <SwitchRow icon={CalendarClockIcon} title="Before an event" {...switchFor('event')} />
        ) : (
          <ListRow
            icon={CalendarClockIcon}
            title="Before an event"
            subtitle="Off while Events is off in My"
          />
        )}
        {hearsOfEvents && settings.event && (
          <TimeRow
            name="Event reminder"
            text={NOTICES.find(({ value }) => value === settings.eventMinutes).title}
            picker={(close) => (
              <OptionSheet
                title="Event reminder"
                options={NOTICES}
                value={settings.eventMinutes}
                onSelect={(eventMinutes) => change({ eventMinutes })}
                onClose={close}
              />
            )}
          />
        )}
      </Card>
      <AppText variant="meta" tone="muted">
        These are for this device. Nothing comes on a day with nothing to do, or while you are away.
      </AppText>
    </Screen>
  );
}
