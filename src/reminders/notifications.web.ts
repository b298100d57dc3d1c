// A browser cannot show a notification at a set time while the page is closed.

export const CAN_SCHEDULE_NOTIFICATIONS = false;

export async function hasNotificationPermission(): Promise<boolean> {
  return false;
}

export const requestNotificationPermission = hasNotificationPermission;

export async function replaceScheduledNotifications(): Promise<void> {
  // Nothing is ever scheduled, so there is nothing to replace.
}
