import { createTurns } from '../services/turns.js';
import { matchSchedule, releaseSchedule } from './reminderSchedule';
import { loadSettings } from './reminderSettings.js';
import { readPermission } from './systemTray';

const inTurn = createTurns();

/** One for the whole process, so that the app, the background task and a sign-out never race. */
export const reminders = {
  /** `plan(settings)` runs last, on the newest state. Null from it leaves the schedule alone. */
  schedule: (plan) =>
    inTurn(async () => {
      const [permission, settings] = await Promise.all([readPermission(), loadSettings()]);
      const wanted = permission === 'granted' ? plan(settings) : [];
      if (wanted) await matchSchedule(wanted);
    }),
  clear: () => inTurn(() => matchSchedule([])),
  release: () => inTurn(releaseSchedule),
};
