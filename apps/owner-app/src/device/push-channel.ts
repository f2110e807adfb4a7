import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PlannedPush, PushAccess, PushChannel } from './push-types';
import { translator } from '@/i18n';

const TOKEN_KEY = 'push-token';
const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither a notification nor its permission prompt until the app has a channel. */
async function openAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translator.t('reminders.notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function accessFrom({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

let lastChange = Promise.resolve();

/** A schedule takes many calls to write, and two written at once would both survive. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

async function replaceSchedule(pushes: PlannedPush[]): Promise<void> {
  await openAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { reminderId, title, body, at } of pushes) {
    // iOS refuses a moment that passed while this waited its turn.
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { reminderId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  }
}

/** The local channel: the phone itself keeps the schedule, and no push service takes part. */
export const pushChannel: PushChannel = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onReceive(handler) {
    function report({ request }: Notifications.Notification, wasTapped: boolean): void {
      const reminderId = request.content.data?.reminderId;
      if (typeof reminderId === 'string') handler({ reminderId, wasTapped });
    }
    function reportTap(tap: Notifications.NotificationResponse | null): void {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      report(tap.notification, true);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  readAccess: async () => accessFrom(await Notifications.getPermissionsAsync()),

  async askForAccess() {
    await openAndroidChannel();
    return accessFrom(await Notifications.requestPermissionsAsync());
  },

  schedule: (pushes) => inTurn(() => replaceSchedule(pushes)),

  clear: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
