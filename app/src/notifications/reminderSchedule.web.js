// A browser has no schedule, so the page keeps one for as long as it is open.
import { LATEST_MS } from '../../../core/reminders/planReminders.js';
import { reportError } from '../services/crashReports';
import { raise } from './systemTray';

// A timer stands still while the computer sleeps, so the clock is read again this often.
const LONGEST_WAIT_MS = 60_000;

export const remindsWhenClosed = false;

let timer;
let waiting = [];

function showWhatIsDue() {
  clearTimeout(timer);
  const now = Date.now();
  const due = waiting.filter(({ at }) => at <= now && now - at <= LATEST_MS);
  waiting = waiting.filter(({ at }) => at > now);
  for (const { id, roomId, ...words } of due) {
    raise({ type: 'reminder', id, roomId }, words).catch(reportError);
  }
  if (waiting.length === 0) return;
  timer = setTimeout(showWhatIsDue, Math.min(waiting[0].at - now, LONGEST_WAIT_MS));
}

export async function matchSchedule(reminders) {
  // A hidden tab's timers run late, so one whose time has come may still be waiting.
  const isWaiting = ({ id, at }) => waiting.some((each) => each.id === id && each.at === at);
  waiting = reminders.filter((reminder) => reminder.at > Date.now() || isWaiting(reminder));
  showWhatIsDue();
}

/** Another tab takes over. */
export const releaseSchedule = () => matchSchedule([]);
