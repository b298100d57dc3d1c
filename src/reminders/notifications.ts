import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import pLimit from "p-limit";
import { i18n } from "@/src/i18n/i18n";

const CHANNEL_ID = "reminders";

export const CAN_SCHEDULE_NOTIFICATIONS: boolean = true;

export interface DatedNotification {
  date: Date;
  title: string;
  body: string;
}

// Two replacements that overlap would leave both sets scheduled.
const runExclusively = pLimit(1);

async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders.title"),
    importance: AndroidImportance.DEFAULT,
  });
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows its prompt only once the app has a channel.
  await createChannel();
  return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
}

export function replaceScheduledNotifications(notifications: DatedNotification[]): Promise<void> {
  return runExclusively(async () => {
    await cancelAllScheduledNotificationsAsync();
    if (notifications.length > 0) await createChannel();
    for (const { date, title, body } of notifications) {
      await scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  });
}
