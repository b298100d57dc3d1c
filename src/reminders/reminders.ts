import { queryOptions, useQuery } from "@tanstack/react-query";
import { DEFAULT_REMINDER_TIME, listReminders, type Reminder } from "@tonada/core/rules/reminders";
import { useEffect } from "react";
import { queryClient } from "@/src/api/queryClient";
import { getDeviceTimeZone } from "@/src/clock/deviceTimeZone";
import { useToday } from "@/src/clock/useNow";
import { i18n } from "@/src/i18n/i18n";
import { usePreferences } from "@/src/settings/preferences";
import { updatePreferences } from "@/src/settings/updatePreferences";
import { useSyncStore } from "@/src/sync/syncSession";
import {
  hasNotificationPermission,
  replaceScheduledNotifications,
  requestNotificationPermission,
  type DatedNotification,
} from "./notifications";

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
const permissionQuery = queryOptions({
  queryKey: ["notificationPermission"],
  queryFn: hasNotificationPermission,
  persister: undefined,
  staleTime: 0,
});

function buildNotification({ at, dayNumber }: Reminder): DatedNotification {
  const messages = i18n.t("reminders.messages", { returnObjects: true });
  const mascots = i18n.t("reminders.mascots", { returnObjects: true });
  return {
    date: at,
    title: i18n.t("reminders.notificationTitle"),
    body: i18n.t("reminders.notificationBody", {
      message: messages[dayNumber % messages.length] ?? "",
      mascot: mascots[dayNumber % mascots.length] ?? "",
    }),
  };
}

/** Asks for permission, and returns whether it was given. A refusal leaves reminders off. */
export async function enableReminders(): Promise<boolean> {
  const isGranted = await requestNotificationPermission();
  queryClient.setQueryData(permissionQuery.queryKey, isGranted);
  const reminderTime = usePreferences.getState().reminderTime ?? DEFAULT_REMINDER_TIME;
  // `remindersOn` belongs to the account, so a refusal here must not turn another phone's off.
  updatePreferences(isGranted ? { reminderTime, remindersOn: true } : { reminderTime });
  return isGranted;
}

export function useReminderTime(): string {
  return usePreferences((preferences) => preferences.reminderTime ?? DEFAULT_REMINDER_TIME);
}

/** True when the account has `remindersOn` and this device allows them. */
export function useAreRemindersOn(): boolean {
  const hasPermission = useQuery(permissionQuery).data === true;
  return usePreferences((preferences) => preferences.remindersOn) && hasPermission;
}

/** Keeps the device's scheduled notifications equal to the signed-in learner's reminders. */
export function useReminderSchedule(isSignedIn: boolean): void {
  const isOn = useAreRemindersOn() && isSignedIn;
  const reminderTime = useReminderTime();
  const lastStudyDate = useSyncStore((store) => store.learnerState.lastStudyDate);
  const today = useToday();

  useEffect(() => {
    const input = { reminderTime, lastStudyDate, timeZone: getDeviceTimeZone() };
    const reminders = isOn ? listReminders(input, new Date()) : [];
    replaceScheduledNotifications(reminders.map(buildNotification)).catch((error: unknown) =>
      console.warn(`Scheduling reminders from ${today} failed`, error),
    );
  }, [isOn, reminderTime, lastStudyDate, today]);
}
