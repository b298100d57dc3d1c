import { isRunningInExpoGo } from "expo";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { i18n } from "@/src/i18n/i18n";

const CHANNEL_ID = "reminders";

/** In Expo Go on Android, importing expo-notifications 55 throws. */
export const CAN_SCHEDULE_NOTIFICATIONS = !(Platform.OS === "android" && isRunningInExpoGo());

export interface DatedNotification {
  date: Date;
  title: string;
  body: string;
}

// Two replacements that overlap would leave both sets scheduled.
const runExclusively = pLimit(1);

function loadNotificationsModule(): typeof import("expo-notifications") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- see CAN_SCHEDULE_NOTIFICATIONS
  return require("expo-notifications");
}

async function createChannel(): Promise<void> {
  const { AndroidImportance, setNotificationChannelAsync } = loadNotificationsModule();
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminders.title"),
    importance: AndroidImportance.DEFAULT,
  });
}

export async function hasNotificationPermission(): Promise<boolean> {
  if (!CAN_SCHEDULE_NOTIFICATIONS) return false;
  return (await loadNotificationsModule().getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  if (!CAN_SCHEDULE_NOTIFICATIONS) return false;
  const { requestPermissionsAsync } = loadNotificationsModule();
  // Android 13 shows its prompt only once the app has a channel.
  await createChannel();
  return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
}

export async function replaceScheduledNotifications(
  notifications: DatedNotification[],
): Promise<void> {
  if (!CAN_SCHEDULE_NOTIFICATIONS) return;
  const {
    cancelAllScheduledNotificationsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
  } = loadNotificationsModule();
  await runExclusively(async () => {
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
