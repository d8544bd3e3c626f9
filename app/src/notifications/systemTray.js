// The phone's own notifications, all raised locally. systemTray.web.js has the same exports.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { dateOf } from '../../../core/dates.js';
import { pushWords } from '../../../core/nudges/nudgeWords.js';

const CHANNEL = 'team';
const hasChannels = Platform.OS === 'android';

// Without a handler, one raised just as the app comes to the front would not be shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (!hasChannels) return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Your team', importance });
}

/** 'granted', 'askable' or 'denied'. Android says "denied" before the first prompt as well. */
export async function readPermission(wasAsked) {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // The permission is held, but Android has the app's notifications switched off.
  if (granted) return 'denied';
  return canAskAgain && !(wasAsked && status === 'denied') ? 'askable' : 'denied';
}

export async function askPermission() {
  // Android shows its prompt only to an app that has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

export const openSettings = () => Linking.openSettings();

/** Resolves with whether the system was allowed to show it. */
export async function raise(push) {
  if ((await readPermission()) !== 'granted') return false;
  await createChannel();
  const { title, text } = pushWords(push, dateOf(Date.now()));
  await Notifications.scheduleNotificationAsync({
    identifier: push.id,
    content: { title, body: text, sound: true, data: { push } },
    trigger: hasChannels ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Takes back the raised notifications whose push `isOver`. */
export async function withdraw(isOver) {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const push = request.content.data?.push;
    if (push && isOver(push)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Calls listener(push) for each tap, the one that started the app included. */
export function onTap(listener) {
  function handleResponse(response) {
    const push = response?.notification.request.content.data?.push;
    if (!push) return;
    // Otherwise it would be opened again at the next sign-in.
    Notifications.clearLastNotificationResponse();
    listener(push);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
