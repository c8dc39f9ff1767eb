import type { AlertScheduler, PermissionStatus } from "@noonmark/platform";
import * as Notifications from "expo-notifications";

const CHANNEL_ID = "solar-alerts";

function toPermissionStatus({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    // On Android `granted` ignores the app's notification switch, which `status` includes.
    return status === "granted" ? "granted" : "denied";
  }
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain ? "undetermined" : "denied";
}

export function createAlertScheduler(): AlertScheduler {
  // Without a handler, an alert that fires while the app is open is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    },
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
        toPermissionStatus,
      ),
    async schedule(id, date, title, body) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a pending date trigger as an interval, so the fire time is kept in data.
        content: { title, body, sound: true, data: { fireMs: date.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireMs: Number(content.data?.fireMs),
        title: content.title ?? "",
        body: content.body ?? "",
      }));
    },
  };
}
