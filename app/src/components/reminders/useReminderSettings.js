import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadSettings, saveSettings } from '../../notifications/reminderSettings.js';
import { reportError } from '../../services/crashReports';
import { scheduleReminders } from '../../store/reminders/followReminders.js';
import { showToast } from '../../ui/feedback/toast.js';

/** [settings, change(some)]. The settings are null until they have been read. */
export function useReminderSettings() {
  const dispatch = useDispatch();
  const [settings, setSettings] = useState(null);
  useEffect(() => void loadSettings().then(setSettings, reportError), []);

  function change(some) {
    const next = { ...settings, ...some };
    setSettings(next);
    saveSettings(next)
      .then(
        () => dispatch(scheduleReminders()),
        () => {
          setSettings(settings);
          showToast({ type: 'error', title: 'Couldn’t save this. The device may be full.' });
        },
      )
      .catch(reportError);
  }

  return [settings, change];
}
