// The system's schedule, which fires with the app closed. reminderSchedule.web.js is its twin.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';
// iOS throws for a time that has passed when the call reaches it.
const SHORTEST_NOTICE_MS = 2000;

export const remindsWhenClosed = true;

async function createChannel() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance });
}

// The time is kept in the data too, because iOS gives a trigger back as a bare interval.
const requestFor = ({ id, at, roomId, title, text }) => ({
  identifier: `reminder/${id}`,
  content: {
    title,
    body: text,
    sound: true,
    data: { push: { type: 'reminder', at, ...(roomId && { roomId }) } },
  },
  trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
});

const isReminder = ({ identifier }) => identifier.startsWith('reminder/');
const summaryOf = ({ identifier, content: { title, body, data } }) =>
  JSON.stringify([identifier, title, body, data?.push?.at, data?.push?.roomId]);

function missingFrom(requests, others) {
  const summaries = new Set(others.map(summaryOf));
  return requests.filter((request) => !summaries.has(summaryOf(request)));
}

/** Makes the schedule hold exactly these reminders, and touches only those that differ. */
export async function matchSchedule(reminders) {
  const wanted = reminders.map(requestFor);
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).filter(isReminder);
  // First, so that the schedule never passes the system's limit.
  for (const { identifier } of missingFrom(scheduled, wanted)) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  const missing = missingFrom(wanted, scheduled);
  const isAhead = ({ trigger }) => trigger.date > Date.now() + SHORTEST_NOTICE_MS;
  if (missing.some(isAhead)) await createChannel();
  for (const request of missing) {
    if (isAhead(request)) await Notifications.scheduleNotificationAsync(request);
  }
}

/** The system keeps its schedule when the app stops following it. */
export function releaseSchedule() {}
